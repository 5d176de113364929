import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import type { SqlDatabase } from '../../src/db/SqlDatabase';
import { getWorkoutDetail } from '../../src/db/workoutDetails';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { WorkoutDetail } from '../../src/domain/workout';
import { isBackupHead } from '../../src/services/files/backup/backupFormat';
import { inspectBackup, restoreBackup } from '../../src/services/files/backup/restoreBackup';
import { createCheckpoint } from '../../src/services/files/checkpoint';
import { readHead } from '../../src/services/files/fileReading';
import { importFiles } from '../../src/services/files/import/importFiles';
import type { SkippedRow } from '../../src/services/files/import/ParsedFile';
import { parseFile } from '../../src/services/files/import/parseFile';
import { systemClock, type Clock } from '../../src/services/platform/Clock';
import type { PickedFile } from '../../src/services/platform/FileAccess';

interface LoadedFile {
  details: WorkoutDetail[];
  skippedRows: SkippedRow[];
}

async function storeFile(
  file: PickedFile,
  database: SqlDatabase,
  clock: Clock,
): Promise<SkippedRow[]> {
  const checkpoint = createCheckpoint(clock);
  if (isBackupHead((await readHead(file)).text)) {
    await restoreBackup(await inspectBackup(file, database, checkpoint), database, checkpoint);
    return [];
  }
  const parsed = await parseFile(file, { clock, zones: DEFAULT_SETTINGS, checkpoint });
  const answers = { startEpochMs: clock.getEpochMs() };
  const [{ status }] = await importFiles([{ parsed, answers }], { database, clock, checkpoint });
  if (status !== 'stored') {
    throw new Error(`The import ended with status "${status}"`);
  }
  return parsed.skippedRows;
}

/**
 * Imports or restores the file at `path` into the empty `database`, and reads the workouts back in
 * the file's order. The import takes place at the file's modification time, which therefore is
 * the start of a stroke file's workout; its machine is a rower.
 */
export async function loadFile(path: string, database: SqlDatabase): Promise<LoadedFile> {
  const handle = await open(path);
  try {
    const { size, mtimeMs } = await handle.stat();
    const file: PickedFile = {
      name: basename(path),
      sizeBytes: size,
      readBytes: async (position, length) => {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle.read(bytes, 0, length, position);
        return bytes.subarray(0, bytesRead);
      },
    };
    const clock = { ...systemClock, getEpochMs: () => Math.floor(mtimeMs / 1000) * 1000 };
    const skippedRows = await storeFile(file, database, clock);
    const rows = await database.executeQuery<{ id: string }>(
      'SELECT id FROM workouts ORDER BY row_id',
    );
    const details = await Promise.all(rows.map(({ id }) => getWorkoutDetail(database, id)));
    return { details: details.filter(detail => detail !== null), skippedRows };
  } finally {
    await handle.close();
  }
}
