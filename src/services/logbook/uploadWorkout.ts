import type { RemoteLink } from '../../db/syncQueue';
import { getLocalDate } from '../../domain/localTime';
import type { WorkoutDetail } from '../../domain/workout';
import { ApiError, type ResultUpload } from './ApiClient';
import { hasOutdatedSamples, isSamePiece } from './resultMatching';
import type { Session } from './session';

/** About 400 kB, which a slow mobile link sends within the timeout. */
export const SAMPLES_PER_REQUEST = 2000;

export type UploadableDetail = WorkoutDetail & ResultUpload;

export function isUploadable(detail: WorkoutDetail): detail is UploadableDetail {
  return detail.workout.kind !== 'demo' && detail.workout.state !== 'recording';
}

async function uploadSamples(
  session: Session,
  remoteId: string,
  { workout, samples }: WorkoutDetail,
): Promise<void> {
  let startIndex = 0;
  while (startIndex < samples.length) {
    const part = {
      updatedAt: workout.updatedAt,
      totalCount: samples.length,
      startIndex,
      samples: samples.slice(startIndex, startIndex + SAMPLES_PER_REQUEST),
    };
    const { nextIndex } = await session.sendRequest((client, token) =>
      client.uploadStrokes(token, remoteId, part),
    );
    if (!(nextIndex > startIndex)) {
      throw new ApiError('server', `nextIndex ${nextIndex} is not above startIndex ${startIndex}`);
    }
    startIndex = nextIndex;
  }
}

/**
 * Brings the logbook up to date with `detail`; it can be repeated after a failure at any step.
 * With `isRecheck`, a workout that needs no request besides the lookup is a `duplicate`.
 */
export async function uploadWorkout(
  session: Session,
  detail: UploadableDetail,
  isRecheck: boolean,
): Promise<RemoteLink> {
  const upload: ResultUpload = { workout: detail.workout, splits: detail.splits };
  const { workout } = upload;
  const matches = await session.sendRequest((client, token) =>
    client.findResults(token, {
      date: getLocalDate(workout),
      machine: workout.machineType,
      distance: workout.distanceM,
      time: workout.totalTimeTenths,
    }),
  );
  const ownMatch = matches.find(match => match.workout.id === workout.id);
  const otherMatch = matches.find(match => isSamePiece(match.workout, workout));
  if (!ownMatch && otherMatch) {
    return { syncState: 'duplicate', remoteId: otherMatch.id };
  }

  const result =
    ownMatch ?? (await session.sendRequest((client, token) => client.createResult(token, upload)));
  const needsUpdate = result.workout.updatedAt < workout.updatedAt;
  const needsSamples = hasOutdatedSamples(result, workout.updatedAt, detail.samples.length);
  if (needsUpdate) {
    await session.sendRequest((client, token) => client.updateResult(token, result.id, upload));
  }
  if (needsSamples) {
    await uploadSamples(session, result.id, detail);
  }
  const wasComplete = ownMatch !== undefined && !needsUpdate && !needsSamples;
  return { syncState: isRecheck && wasComplete ? 'duplicate' : 'synced', remoteId: result.id };
}
