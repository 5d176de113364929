import { readPlansBackup } from '../../../db/plansBackup';
import type { SqlDatabase } from '../../../db/SqlDatabase';
import { getWorkoutDetail } from '../../../db/workoutDetails';
import { getIsoTimestamp, getToday, type Clock } from '../../platform/Clock';
import type { OutgoingFile } from '../../platform/FileAccess';
import type { Checkpoint } from '../checkpoint';
import { forEachWorkoutPage } from '../export/workoutPages';
import { createTextBuffer, type AppendChunk } from '../export/WorkoutWriter';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  type BackupTrailer,
  type Preferences,
} from './backupFormat';

interface BackupSource extends Preferences {
  database: SqlDatabase;
  clock: Clock;
  checkpoint: Checkpoint;
}

/** Holds one workout in memory at a time. */
async function writeBackup(
  { database, clock, checkpoint, settings, layouts }: BackupSource,
  append: AppendChunk,
): Promise<void> {
  const buffer = createTextBuffer(append);
  const writeLine = (value: object): Promise<void> => buffer.write(`${JSON.stringify(value)}\n`);
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: getIsoTimestamp(clock),
    settings,
    layouts,
    training: await readPlansBackup(database),
  };
  const trailer: BackupTrailer = { workoutCount: 0 };

  await writeLine(header);
  await forEachWorkoutPage(database, checkpoint, async (workouts, pageCheckpoint) => {
    for (const [index, { id }] of workouts.entries()) {
      await pageCheckpoint(index / workouts.length);
      const detail = await getWorkoutDetail(database, id);
      // The workout may have been deleted or reopened since its page was read.
      if (detail !== null && detail.workout.state !== 'recording') {
        await writeLine(detail);
        trailer.workoutCount++;
      }
    }
  });
  await writeLine(trailer);
  await buffer.flush();
}

export function createBackupFile(source: BackupSource): OutgoingFile {
  return {
    name: `${BACKUP_FORMAT}-${getToday(source.clock)}.jsonl`,
    mimeType: 'application/octet-stream',
    write: append => writeBackup(source, append),
  };
}
