import type { RemoteLink } from '../../db/syncQueue';
import { getLocalDate } from '../../domain/localTime';
import type { WorkoutDetail } from '../../domain/workout';
import { hasMoreData } from '../../domain/workoutVersions';
import { ApiError, type ResultUpload } from './ApiClient';
import { hasOutdatedSamples, isSamePiece } from './resultMatching';
import type { Session } from './session';

/** About 400 kB, which a slow mobile link sends within the timeout. */
const SAMPLES_PER_REQUEST = 2000;

interface UploadOutcome extends RemoteLink {
  /** The logbook's version is later or has more data, so it was left unchanged. */
  needsDownload: boolean;
}

type UploadableDetail = WorkoutDetail & ResultUpload;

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
): Promise<UploadOutcome> {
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
    return { syncState: 'duplicate', remoteId: otherMatch.id, needsDownload: false };
  }

  const result =
    ownMatch ?? (await session.sendRequest((client, token) => client.createResult(token, upload)));
  const sampleCount = detail.samples.length;
  if (
    result.workout.updatedAt > workout.updatedAt ||
    hasMoreData(result, { workout, sampleCount })
  ) {
    return { syncState: 'synced', remoteId: result.id, needsDownload: true };
  }

  // Two imports of one file have the same `updatedAt`, but can differ in date or machine type.
  const needsUpdate =
    result.workout.updatedAt < workout.updatedAt || !isSamePiece(result.workout, workout);
  const needsSamples = hasOutdatedSamples(result, workout.updatedAt, sampleCount);
  if (needsUpdate) {
    await session.sendRequest((client, token) => client.updateResult(token, result.id, upload));
  }
  if (needsSamples) {
    await uploadSamples(session, result.id, detail);
  }
  const wasComplete = ownMatch !== undefined && !needsUpdate && !needsSamples;
  const syncState = isRecheck && wasComplete ? 'duplicate' : 'synced';
  return { syncState, remoteId: result.id, needsDownload: false };
}
