import { buildLinkWorkout, listWorkoutsOfSameDay, wasWorkoutDeleted } from '../../db/remoteLinks';
import type { SqlDatabase } from '../../db/SqlDatabase';
import { getWorkout } from '../../db/workouts';
import type { Workout } from '../../domain/workout';
import { hasMoreData } from '../../domain/workoutVersions';
import type { ResultSummary } from './ApiClient';
import { hasOutdatedSamples, isSamePiece } from './resultMatching';

function hasRemoteChanges(result: ResultSummary, local: Workout): boolean {
  if (local.state === 'recording') {
    return false;
  }
  if (result.workout.updatedAt < local.updatedAt) {
    return hasMoreData(result, { workout: local, sampleCount: local.sampleCount });
  }
  // A result is listed before its samples have arrived, and again afterwards.
  const hasNewSamples =
    result.sampleCount !== local.sampleCount &&
    !hasOutdatedSamples(result, local.updatedAt, local.sampleCount);
  return result.workout.updatedAt > local.updatedAt || hasNewSamples;
}

/** Links a workout that is not being uploaded, if the logbook turns out to have all of it. */
async function linkLocalWorkout(
  database: SqlDatabase,
  local: Workout,
  result: ResultSummary,
): Promise<void> {
  const isOwnResult = result.workout.id === local.id;
  const isOutdated =
    result.workout.updatedAt < local.updatedAt ||
    hasOutdatedSamples(result, local.updatedAt, local.sampleCount);
  if (local.syncState === 'local' && local.state !== 'recording' && !(isOwnResult && isOutdated)) {
    const syncState = isOwnResult ? 'synced' : 'duplicate';
    await database.executeBatch(buildLinkWorkout(local, { syncState, remoteId: result.id }));
  }
}

/** Returns whether `result` has to be downloaded; if the phone has it already, links the two. */
export async function reconcileResult(
  database: SqlDatabase,
  result: ResultSummary,
): Promise<boolean> {
  const { workout } = result;
  const ownWorkout = await getWorkout(database, workout.id);
  if (ownWorkout && hasRemoteChanges(result, ownWorkout)) {
    return true;
  }
  const local =
    ownWorkout ??
    (await listWorkoutsOfSameDay(database, workout)).find(other => isSamePiece(other, workout));
  if (local) {
    await linkLocalWorkout(database, local, result);
    return false;
  }
  return !(await wasWorkoutDeleted(database, workout.id, result.id));
}
