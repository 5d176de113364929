import type { KnownWorkout } from '../../../db/knownWorkouts';
import { buildMergePlansBackup } from '../../../db/plansBackup';
import {
  CLEAR_RESTORE_ENTRIES,
  getRestoreStep,
  insertRestoreEntries,
  type RestoreStep,
} from '../../../db/restoreEntries';
import type { SqlDatabase, SqlStatement } from '../../../db/SqlDatabase';
import { generateReplaceDetail } from '../../../db/workoutDetails';
import { getWorkout } from '../../../db/workouts';
import type { WorkoutDetail } from '../../../domain/workout';
import { applyLaterText } from '../../../domain/workoutVersions';
import type { PickedFile } from '../../platform/FileAccess';
import { collectWithCheckpoints, type Checkpoint } from '../checkpoint';
import { convertToKnown } from '../import/matching';
import type { BackupHeader } from './backupFormat';
import { planRestore, type RestoreCounts } from './planRestore';
import { readBackup } from './readBackup';

/** A transaction ends after this many workouts or samples, which bounds the memory in use. */
const BATCH_LIMITS = { workoutCount: 100, sampleCount: 10_000 };

/** Only the backup that was inspected last can be restored: the restore entries are its index. */
export interface InspectedBackup {
  file: PickedFile;
  header: BackupHeader;
  counts: RestoreCounts;
}

/** A stored version that is not older keeps its name and note, and its `updatedAt` advances. */
async function buildRestoredDetail(
  detail: WorkoutDetail,
  { action, storedId: id }: RestoreStep,
  database: SqlDatabase,
): Promise<WorkoutDetail> {
  const restored = { ...detail, workout: { ...detail.workout, id } };
  const stored = action === 'enrich' ? await getWorkout(database, id) : null;
  return stored && stored.updatedAt >= detail.workout.updatedAt
    ? applyLaterText(restored, stored)
    : restored;
}

/** Validates the whole backup and stores no workout, so that a damaged one changes nothing. */
export async function inspectBackup(
  file: PickedFile,
  database: SqlDatabase,
  checkpoint: Checkpoint,
): Promise<InspectedBackup> {
  const batch: KnownWorkout[] = [];
  await database.executeBatch([CLEAR_RESTORE_ENTRIES]);
  const header = await readBackup(file, checkpoint, async detail => {
    batch.push(convertToKnown(detail));
    if (batch.length >= BATCH_LIMITS.workoutCount) {
      await insertRestoreEntries(database, batch.splice(0));
    }
  });
  await insertRestoreEntries(database, batch);
  return { file, header, counts: await planRestore(database, checkpoint) };
}

/**
 * Merges the workouts and plans into the database. Each workout is stored whole, and a restore
 * that was stopped completes when it is run again.
 */
export async function restoreBackup(
  { file, header }: InspectedBackup,
  database: SqlDatabase,
  checkpoint: Checkpoint,
): Promise<RestoreCounts> {
  const counts = await planRestore(database, checkpoint);
  let batch: SqlStatement[][] = [];
  let batchSampleCount = 0;

  async function commitBatch(): Promise<void> {
    await database.executeBatch(batch.flat());
    batch = [];
    batchSampleCount = 0;
  }

  await readBackup(file, checkpoint, async detail => {
    const step = await getRestoreStep(database, detail.workout.id);
    if (step === null || step.action === 'skip') {
      return;
    }
    const restored = await buildRestoredDetail(detail, step, database);
    batch.push(await collectWithCheckpoints(generateReplaceDetail(restored), checkpoint));
    batchSampleCount += detail.samples.length;
    if (batch.length >= BATCH_LIMITS.workoutCount || batchSampleCount >= BATCH_LIMITS.sampleCount) {
      await commitBatch();
    }
  });
  batch.push(buildMergePlansBackup(header.training), [CLEAR_RESTORE_ENTRIES]);
  await commitBatch();
  return counts;
}
