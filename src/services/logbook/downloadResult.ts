import { buildLinkWorkout, buildRequireVersion } from '../../db/remoteLinks';
import type { SqlDatabase, SqlStatement } from '../../db/SqlDatabase';
import { buildReplaceDetail, getWorkoutDetail } from '../../db/workoutDetails';
import { getWorkout } from '../../db/workouts';
import type { WorkoutDetail } from '../../domain/workout';
import { workoutDetailSchema } from '../../domain/workoutSchema';
import { applyLaterText, hasMoreData } from '../../domain/workoutVersions';
import { isApiError, type ResultDetail, type ResultSummary } from './ApiClient';
import { reconcileResult } from './reconcileResult';
import { hasOutdatedSamples } from './resultMatching';
import type { Session } from './session';

export type DownloadOutcome = 'stored' | 'skipped' | 'invalid';

/** Returns null if `remote`, the content of `result`, replaces `local` without a loss. */
function mergeVersions(
  local: WorkoutDetail,
  remote: WorkoutDetail,
  result: ResultSummary,
): WorkoutDetail | null {
  const { workout, samples } = local;
  if (workout.updatedAt > remote.workout.updatedAt) {
    // `reconcileResult` accepts an older result only if it has more data.
    return applyLaterText(remote, workout);
  }
  if (hasMoreData({ workout, sampleCount: samples.length }, result)) {
    return applyLaterText(local, remote.workout);
  }
  // Another phone may have edited the workout before this phone's samples arrived.
  return hasOutdatedSamples(result, workout.updatedAt, samples.length)
    ? { ...remote, samples }
    : null;
}

function buildStoreResult(
  local: WorkoutDetail | null,
  remote: WorkoutDetail,
  result: ResultSummary,
): SqlStatement[] {
  const merged = local && mergeVersions(local, remote, result);
  if (merged) {
    // The trigger enqueues the upload of the merged version.
    return buildReplaceDetail(merged);
  }
  return [
    ...buildReplaceDetail(remote),
    ...buildLinkWorkout(remote.workout, { syncState: 'synced', remoteId: result.id }),
  ];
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

/** Starts again if the user or a concurrent download changes the workout before the write. */
async function storeResult(
  database: SqlDatabase,
  remote: WorkoutDetail,
  result: ResultSummary,
): Promise<DownloadOutcome> {
  const { id } = remote.workout;
  const local = await getWorkoutDetail(database, id);
  if (!(await reconcileResult(database, result))) {
    return 'skipped';
  }
  try {
    await database.executeBatch([
      buildRequireVersion(id, local?.workout.updatedAt ?? null),
      ...buildStoreResult(local, remote, result),
    ]);
    return 'stored';
  } catch (error) {
    const current = await getWorkout(database, id);
    if (current?.updatedAt === local?.workout.updatedAt) {
      throw error;
    }
    return storeResult(database, remote, result);
  }
}

export async function downloadResult(
  database: SqlDatabase,
  session: Session,
  remoteId: string,
): Promise<DownloadOutcome> {
  const result = await fetchResult(session, remoteId);
  if (result === null) {
    return 'skipped';
  }
  const { data: detail } = workoutDetailSchema.safeParse(result);
  return detail === undefined ? 'invalid' : storeResult(database, detail, result);
}
