import { listRelatedWorkouts, type KnownWorkout } from '../../../db/knownWorkouts';
import {
  CLEAR_RESTORE_STEPS,
  filterClaimedIds,
  listUnplannedWorkouts,
  saveRestoreSteps,
  type RestoreAction,
  type RestoreStep,
} from '../../../db/restoreEntries';
import type { SqlDatabase } from '../../../db/SqlDatabase';
import type { Checkpoint } from '../checkpoint';
import {
  createWorkoutIndex,
  filterNearMatches,
  haveDistinctLogbookIds,
  type WorkoutIndex,
} from '../import/matching';

const PAGE_LENGTH = 200;

export type RestoreCounts = Record<RestoreAction, number>;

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
async function planPage(workouts: KnownWorkout[], database: SqlDatabase): Promise<RestoreStep[]> {
  const related = await listRelatedWorkouts(database, workouts);
  const index = createWorkoutIndex(related);
  const claimedIds = new Set(
    await filterClaimedIds(
      database,
      related.map(({ id }) => id),
    ),
  );
  return workouts.map(workout => {
    const stored = findStored(workout, index, claimedIds);
    if (stored === undefined) {
      return { workoutId: workout.id, action: 'add', storedId: workout.id };
    }
    claimedIds.add(stored.id);
    const action = shouldReplace(stored, workout) ? 'enrich' : 'skip';
    return { workoutId: workout.id, action, storedId: stored.id };
  });
}

/** Stores a step for each restore entry, against the workouts that are stored now. */
export async function planRestore(
  database: SqlDatabase,
  checkpoint: Checkpoint,
): Promise<RestoreCounts> {
  const counts = { add: 0, enrich: 0, skip: 0 };
  await database.executeBatch([CLEAR_RESTORE_STEPS]);
  for (;;) {
    await checkpoint();
    const workouts = await listUnplannedWorkouts(database, PAGE_LENGTH);
    if (workouts.length === 0) {
      return counts;
    }
    const steps = await planPage(workouts, database);
    await saveRestoreSteps(database, steps);
    steps.forEach(({ action }) => counts[action]++);
  }
}
