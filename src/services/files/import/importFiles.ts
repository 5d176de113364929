import { listKnownWorkouts } from '../../../db/knownWorkouts';
import type { SqlDatabase, SqlStatement } from '../../../db/SqlDatabase';
import {
  generateInsertDetails,
  generateReplaceDetail,
  getWorkoutDetail,
} from '../../../db/workoutDetails';
import type { Clock } from '../../platform/Clock';
import type { PickedFile } from '../../platform/FileAccess';
import {
  CancellationError,
  collectWithCheckpoints,
  forEachSlice,
  scopeCheckpoint,
  type Checkpoint,
} from '../checkpoint';
import { FileError } from '../FileError';
import { planImport, type AnsweredFile, type FilePlan } from './importPlan';
import { mergeDetails } from './merge';
import type { ImportFormat, ParsedFile, ReadContext } from './ParsedFile';
import { parseFile } from './parseFile';

export interface ReadableFile {
  name: string;
  parsed: ParsedFile;
}

export interface RefusedFile {
  name: string;
  error: FileError;
}

export interface ReadFiles {
  /** In the order in which to import them. */
  readable: ReadableFile[];
  refused: RefusedFile[];
}

export interface FileResult {
  plan: FilePlan;
  /** Only `stored` has changed the database. */
  status: 'stored' | 'unanswered' | 'cancelled' | 'failed';
}

/** Files with exact totals come first, so that the others add their detail to them. */
const IMPORT_ORDER: ImportFormat[] = ['historyCsv', 'seasonCsv', 'fit', 'tcx', 'strokeCsv'];

const INSERT_SLICE_LENGTH = 100;

/** Parses `files` and stores nothing. One bad file does not affect the others. */
export async function readFiles(
  files: PickedFile[],
  context: Omit<ReadContext, 'externalId'>,
): Promise<ReadFiles> {
  const readable: ReadableFile[] = [];
  const refused: RefusedFile[] = [];
  for (const [index, file] of files.entries()) {
    const checkpoint = scopeCheckpoint(context.checkpoint, index, files.length);
    try {
      readable.push({ name: file.name, parsed: await parseFile(file, { ...context, checkpoint }) });
    } catch (error) {
      if (!(error instanceof FileError)) {
        throw error;
      }
      refused.push({ name: file.name, error });
    }
  }
  const getRank = (file: ReadableFile): number => IMPORT_ORDER.indexOf(file.parsed.format);
  return { readable: readable.sort((first, second) => getRank(first) - getRank(second)), refused };
}

/** Stores the whole file in one transaction. */
async function storeFile(
  { workouts }: FilePlan,
  database: SqlDatabase,
  checkpoint: Checkpoint,
): Promise<void> {
  const added = workouts.filter(({ action }) => action === 'add').map(({ detail }) => detail);
  const statements: SqlStatement[][] = [];
  await forEachSlice(added, INSERT_SLICE_LENGTH, checkpoint, async slice => {
    statements.push(await collectWithCheckpoints(generateInsertDetails(slice), checkpoint));
  });
  for (const { action, target, detail } of workouts) {
    if (action === 'enrich' && target !== null) {
      const stored = await getWorkoutDetail(database, target.id);
      const merged = stored ? await mergeDetails(stored, detail, checkpoint) : detail;
      statements.push(await collectWithCheckpoints(generateReplaceDetail(merged), checkpoint));
    }
  }
  await checkpoint(0.5);
  if (statements.length > 0) {
    await database.executeBatch(statements.flat());
  }
}

/**
 * Returns a result for each of `files`. It stops at a cancellation or a failed write, because the
 * plans of the later files assume that the earlier ones are stored.
 */
export async function importFiles(
  files: AnsweredFile[],
  { database, clock, checkpoint }: { database: SqlDatabase; clock: Clock; checkpoint: Checkpoint },
): Promise<FileResult[]> {
  const plans = await planImport(files, await listKnownWorkouts(database), { clock, checkpoint });
  const results: FileResult[] = [];
  let stopStatus: FileResult['status'] | null = null;

  for (const [index, plan] of plans.entries()) {
    if (plan.isReady && stopStatus === null) {
      try {
        await storeFile(plan, database, scopeCheckpoint(checkpoint, index, plans.length));
      } catch (error) {
        stopStatus = error instanceof CancellationError ? 'cancelled' : 'failed';
      }
    }
    results.push({ plan, status: plan.isReady ? (stopStatus ?? 'stored') : 'unanswered' });
  }
  return results;
}
