import { listKnownWorkouts, type KnownWorkout } from '../../../db/knownWorkouts';
import { buildMergePlansBackup } from '../../../db/plansBackup';
import type { SqlDatabase, SqlStatement } from '../../../db/SqlDatabase';
import { buildReplaceDetail } from '../../../db/workoutDetails';
import { getWorkout } from '../../../db/workouts';
import type { WorkoutDetail } from '../../../domain/workout';
import { applyLaterText } from '../../../domain/workoutVersions';
import type { PickedFile } from '../../platform/FileAccess';
import type { Checkpoint } from '../checkpoint';
import {
  convertToKnown,
  createWorkoutIndex,
  filterNearMatches,
  haveDistinctLogbookIds,
  type WorkoutIndex,
} from '../import/matching';
import type { BackupHeader } from './backupFormat';
import { readBackup } from './readBackup';

/** A transaction ends after this many workouts or samples, which bounds the memory in use. */
const BATCH_LIMITS = { workoutCount: 100, sampleCount: 10_000 };

export interface RestoreCounts {
  add: number;
  enrich: number;
  skip: number;
}

export interface InspectedBackup {
  file: PickedFile;
  header: BackupHeader;
  workouts: KnownWorkout[];
  counts: RestoreCounts;
}

interface RestoreStep {
  action: keyof RestoreCounts;
  /** The id under which the workout is stored. */
  id: string;
}

function findStored(
  workout: KnownWorkout,
  index: WorkoutIndex,
  claimedIds: Set<string>,
): KnownWorkout | undefined {
  const identical = index.findIdentical(workout);
  if (identical !== undefined && (identical.id === workout.id || !claimedIds.has(identical.id))) {
    return identical;
  }
  const comparables = index
    .listNearby(workout)
    .filter(
      known =>
        !claimedIds.has(known.id) &&
        known.machineType === workout.machineType &&
        !haveDistinctLogbookIds(known, workout),
    );
  const matches = filterNearMatches(workout, comparables);
  return matches.length === 1 ? matches[0] : undefined;
}

/** Samples are never given up for a copy without them; otherwise the later change wins. */
function shouldReplace(stored: KnownWorkout, workout: KnownWorkout): boolean {
  if (stored.state === 'recording') {
    return false;
  }
  const storedHasSamples = stored.sampleCount > 0;
  const backupHasSamples = workout.sampleCount > 0;
  if (storedHasSamples !== backupHasSamples) {
    return backupHasSamples;
  }
  return stored.id === workout.id && workout.updatedAt > stored.updatedAt;
}

/** Two workouts that the backup has separately stay separate, however alike they are. */
async function planRestore(
  workouts: KnownWorkout[],
  database: SqlDatabase,
): Promise<RestoreStep[]> {
  const index = createWorkoutIndex(await listKnownWorkouts(database));
  const claimedIds = new Set(workouts.map(workout => workout.id));
  return workouts.map(workout => {
    const stored = findStored(workout, index, claimedIds);
    if (stored === undefined) {
      return { action: 'add', id: workout.id };
    }
    claimedIds.add(stored.id);
    return { action: shouldReplace(stored, workout) ? 'enrich' : 'skip', id: stored.id };
  });
}

/** A stored version that is not older keeps its name and note, and its `updatedAt` advances. */
async function buildRestoredDetail(
  detail: WorkoutDetail,
  { action, id }: RestoreStep,
  database: SqlDatabase,
): Promise<WorkoutDetail> {
  const restored = { ...detail, workout: { ...detail.workout, id } };
  const stored = action === 'enrich' ? await getWorkout(database, id) : null;
  return stored && stored.updatedAt >= detail.workout.updatedAt
    ? applyLaterText(restored, stored)
    : restored;
}

function countSteps(steps: RestoreStep[]): RestoreCounts {
  const counts = { add: 0, enrich: 0, skip: 0 };
  steps.forEach(({ action }) => counts[action]++);
  return counts;
}

/** Validates the whole backup and stores nothing, so that a damaged one changes nothing. */
export async function inspectBackup(
  file: PickedFile,
  database: SqlDatabase,
  checkpoint: Checkpoint,
): Promise<InspectedBackup> {
  const workouts: KnownWorkout[] = [];
  const header = await readBackup(file, checkpoint, detail => {
    workouts.push(convertToKnown(detail));
  });
  return { file, header, workouts, counts: countSteps(await planRestore(workouts, database)) };
}

/**
 * Merges the workouts and plans into the database. Each workout is stored whole, and a restore
 * that was stopped completes when it is run again.
 */
export async function restoreBackup(
  { file, header, workouts }: InspectedBackup,
  database: SqlDatabase,
  checkpoint: Checkpoint,
): Promise<RestoreCounts> {
  const steps = await planRestore(workouts, database);
  const stepsById = new Map(workouts.map(({ id }, index) => [id, steps[index]]));
  let batch: SqlStatement[][] = [];
  let batchSampleCount = 0;

  async function commitBatch(): Promise<void> {
    await database.executeBatch(batch.flat());
    batch = [];
    batchSampleCount = 0;
  }

  await readBackup(file, checkpoint, async detail => {
    const step = stepsById.get(detail.workout.id);
    if (step === undefined || step.action === 'skip') {
      return;
    }
    batch.push(buildReplaceDetail(await buildRestoredDetail(detail, step, database)));
    batchSampleCount += detail.samples.length;
    if (batch.length >= BATCH_LIMITS.workoutCount || batchSampleCount >= BATCH_LIMITS.sampleCount) {
      await commitBatch();
    }
  });
  batch.push(buildMergePlansBackup(header.training));
  if (batch.flat().length > 0) {
    await commitBatch();
  }
  return countSteps(steps);
}
