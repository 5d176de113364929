import { buildLinkWorkout, listWorkoutsOfSameDay, wasWorkoutDeleted } from '../../db/remoteLinks';
import { getSamples } from '../../db/samples';
import type { SqlDatabase } from '../../db/SqlDatabase';
import { buildReplaceDetail } from '../../db/workoutDetails';
import { getWorkout } from '../../db/workouts';
import type { Workout, WorkoutDetail } from '../../domain/workout';
import { workoutDataSchema, workoutDetailSchema } from '../../domain/workoutSchema';
import { isApiError, type ResultDetail, type ResultSummary } from './ApiClient';
import { hasOutdatedSamples, isSamePiece } from './resultMatching';
import type { Session } from './session';

export type DownloadOutcome = 'stored' | 'skipped' | 'invalid';

function isAheadOfPhone(result: ResultSummary, local: Workout): boolean {
  if (local.state === 'recording' || result.workout.updatedAt < local.updatedAt) {
    return false;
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
async function reconcileResult(database: SqlDatabase, result: ResultSummary): Promise<boolean> {
  const { workout } = result;
  const ownWorkout = await getWorkout(database, workout.id);
  if (ownWorkout && isAheadOfPhone(result, ownWorkout)) {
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

async function storeResult(
  database: SqlDatabase,
  result: ResultDetail,
  detail: WorkoutDetail,
): Promise<void> {
  const local = await getWorkout(database, detail.workout.id);
  if (local && hasOutdatedSamples(result, local.updatedAt, local.sampleCount)) {
    // Another phone edited the workout before these samples arrived. The trigger enqueues them.
    const samples = await getSamples(database, local.id);
    return database.executeBatch(buildReplaceDetail({ ...detail, samples }));
  }
  return database.executeBatch([
    ...buildReplaceDetail(detail),
    ...buildLinkWorkout(detail.workout, { syncState: 'synced', remoteId: result.id }),
  ]);
}

/** Resolves to null if the result was deleted on the server after it was listed. */
async function fetchResult(session: Session, remoteId: string): Promise<ResultDetail | null> {
  try {
    return await session.sendRequest((client, token) => client.getResult(token, remoteId));
  } catch (error) {
    if (isApiError(error, 'notFound')) {
      return null;
    }
    throw error;
  }
}

export async function downloadResult(
  database: SqlDatabase,
  session: Session,
  summary: ResultSummary,
): Promise<DownloadOutcome> {
  if (!workoutDataSchema.safeParse(summary.workout).success) {
    return 'invalid';
  }
  const result = (await reconcileResult(database, summary))
    ? await fetchResult(session, summary.id)
    : null;
  if (result === null) {
    return 'skipped';
  }
  const { data: detail } = workoutDetailSchema.safeParse(result);
  if (detail === undefined) {
    return 'invalid';
  }
  // The user may have edited or deleted the workout during the request.
  if (!(await reconcileResult(database, result))) {
    return 'skipped';
  }
  await storeResult(database, result, detail);
  return 'stored';
}
