import { z } from 'zod';
import type { WorkoutDetail } from '../../../domain/workout';
import { MAX_SAMPLE_COUNT, sampleSchema, workoutDetailSchema } from '../../../domain/workoutSchema';
import type { PickedFile } from '../../platform/FileAccess';
import { mapInSlices, type Checkpoint } from '../checkpoint';
import { FileError } from '../FileError';
import { forEachTextChunk, readHead } from '../fileReading';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSignatureSchema,
  backupTrailerSchema,
  isBackupHead,
  type BackupHeader,
} from './backupFormat';

/** Above the longest workout that the schema permits. */
const MAX_LINE_CHARACTERS = MAX_SAMPLE_COUNT * 256;

const unvalidatedSamplesSchema = z.looseObject({
  samples: z.array(z.unknown()).max(MAX_SAMPLE_COUNT),
});

function createDamageError(rowNumber: number, problem: string): FileError {
  return new FileError('damagedBackup', `Line ${rowNumber} of the backup: ${problem}`, {
    rowNumber,
  });
}

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, lineNumber: number): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw createDamageError(lineNumber, `${path.join('.')}: ${message}`);
  }
  return result.data;
}

/** Calls `visit` with the JSON value of each line that is not blank. */
async function forEachJsonLine(
  file: PickedFile,
  checkpoint: Checkpoint,
  visit: (value: unknown, lineNumber: number) => Promise<void>,
): Promise<void> {
  let lineNumber = 0;
  let partialLine = '';

  async function visitLine(line: string): Promise<void> {
    lineNumber++;
    if (line.trim() === '') {
      return;
    }
    let value: unknown;
    try {
      value = JSON.parse(line);
    } catch {
      throw createDamageError(lineNumber, 'not valid JSON');
    }
    await checkpoint();
    await visit(value, lineNumber);
  }

  await forEachTextChunk(file, checkpoint, async chunk => {
    const [continuation, ...lineStarts] = chunk.split(/\r\n?|\n/);
    partialLine += continuation;
    for (const lineStart of lineStarts) {
      await visitLine(partialLine);
      partialLine = lineStart;
    }
    if (partialLine.length > MAX_LINE_CHARACTERS) {
      throw createDamageError(lineNumber + 1, `longer than ${MAX_LINE_CHARACTERS} characters`);
    }
  });
  await visitLine(partialLine);
}

function validateHeader(value: unknown, lineNumber: number): BackupHeader {
  const { version } = validateValue(backupSignatureSchema, value, lineNumber);
  if (version > BACKUP_VERSION) {
    throw new FileError('newerBackup', `Backup version ${version} is above ${BACKUP_VERSION}`);
  }
  return validateValue(backupHeaderSchema, value, lineNumber);
}

/** Validates the samples in slices, because those of a long workout would stall the UI. */
async function validateDetail(
  value: unknown,
  lineNumber: number,
  checkpoint: Checkpoint,
): Promise<WorkoutDetail> {
  const { samples, ...others } = validateValue(unvalidatedSamplesSchema, value, lineNumber);
  return {
    ...validateValue(workoutDetailSchema, { ...others, samples: [] }, lineNumber),
    samples: await mapInSlices(samples, checkpoint, sample =>
      validateValue(sampleSchema, sample, lineNumber),
    ),
  };
}

/** Streams the validated workouts to `visit`, and rejects unless the backup is whole. */
export async function readBackup(
  file: PickedFile,
  checkpoint: Checkpoint,
  visit: (detail: WorkoutDetail) => void | Promise<void>,
): Promise<BackupHeader> {
  if (!isBackupHead((await readHead(file)).text)) {
    throw new FileError('notBackup', `The file does not start with format "${BACKUP_FORMAT}"`);
  }
  let header: BackupHeader | undefined;
  let expectedCount: number | undefined;
  let workoutCount = 0;

  await forEachJsonLine(file, checkpoint, async (value, lineNumber) => {
    if (header === undefined) {
      header = validateHeader(value, lineNumber);
    } else if (typeof value === 'object' && value !== null && 'workoutCount' in value) {
      expectedCount = validateValue(backupTrailerSchema, value, lineNumber).workoutCount;
    } else {
      workoutCount++;
      await visit(await validateDetail(value, lineNumber, checkpoint));
    }
  });
  if (header === undefined || workoutCount !== expectedCount) {
    throw new FileError(
      'damagedBackup',
      `The backup has ${workoutCount} workouts, but its last line states ${expectedCount ?? 'no count'}`,
    );
  }
  return header;
}
