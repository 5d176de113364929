import { writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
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
import { resolveArgumentPath, runScript } from '../node/commandLine';
import { loadFile } from '../node/loadFile';
import { collectFileContent } from '../node/memoryFiles';
import { createMigratedDatabase } from '../node/nodeDatabase';

const USAGE = 'Usage: npm run -s convert -- FILE [--to json|csv|tcx|fit] [--output PATH]';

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

async function convertFile(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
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
    await pipeline(Readable.from([content]), process.stdout);
  } else {
    await writeFile(resolveArgumentPath(values.output), content);
  }
}

runScript(convertFile);
