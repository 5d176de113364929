import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { SqlDatabase } from '../../src/db/SqlDatabase';
import type { WorkoutDetail } from '../../src/domain/workout';
import { createCheckpoint } from '../../src/services/files/checkpoint';
import {
  createHistoryFile,
  createWorkoutFile,
  EXPORT_FORMATS,
  type ExportFormat,
} from '../../src/services/files/export/outgoingFiles';
import { systemClock } from '../../src/services/platform/Clock';
import { loadFile } from '../node/loadFile';
import { collectFileContent } from '../node/memoryFiles';
import { createMigratedDatabase } from '../node/nodeDatabase';

const USAGE = 'Usage: npm run -s convert -- FILE [--to json|csv|tcx|fit] [--output PATH]';

/** npm runs a script in the project's root, and passes the caller's directory as INIT_CWD. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function formatJson(details: WorkoutDetail[]): string {
  const workouts = details.map(({ workout, splits, samples }) => ({
    ...workout,
    sampleCount: samples.length,
    splits,
  }));
  return `${JSON.stringify(workouts, null, 2)}\n`;
}

/** CSV is the stroke file of a single workout that has samples, and otherwise the history file. */
function exportDetails(
  details: WorkoutDetail[],
  format: ExportFormat,
  database: SqlDatabase,
): Promise<Buffer> {
  const checkpoint = createCheckpoint(systemClock);
  if (format === 'csv' && (details.length !== 1 || details[0].samples.length === 0)) {
    return collectFileContent(createHistoryFile(database, systemClock, checkpoint));
  }
  if (details.length !== 1) {
    throw new Error(`--to ${format} needs exactly 1 workout, but the file has ${details.length}`);
  }
  return collectFileContent(createWorkoutFile(details[0], format, checkpoint));
}

async function convertFile(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { to: { type: 'string', default: 'json' }, output: { type: 'string' } },
    allowPositionals: true,
  });
  const format = EXPORT_FORMATS.find(candidate => candidate === values.to);
  if (positionals.length !== 1 || (format === undefined && values.to !== 'json')) {
    throw new Error(USAGE);
  }
  const database = await createMigratedDatabase();
  const { details, skippedRows } = await loadFile(resolveArgumentPath(positionals[0]), database);
  for (const { rowNumber, reason } of skippedRows) {
    console.error(`Row ${rowNumber} was not imported: ${reason}`);
  }
  const content =
    format === undefined ? formatJson(details) : await exportDetails(details, format, database);
  if (values.output === undefined) {
    process.stdout.write(content);
  } else {
    await writeFile(resolveArgumentPath(values.output), content);
  }
}

convertFile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
