import type { WorkoutData, WorkoutDetail } from './workout';

interface WorkoutVersion {
  workout: WorkoutData;
  sampleCount: number;
}

/** Returns the `updatedAt` of the smallest change to `workout`, whatever the phone's clock says. */
export function getNextUpdatedAt(workout: WorkoutData): string {
  return new Date(Date.parse(workout.updatedAt) + 1).toISOString();
}

/**
 * Whether `first` has measurements that `second`, a version of the same workout, lacks: a
 * recording was reopened, or an import gained samples. No edit removes them.
 */
export function hasMoreData(first: WorkoutVersion, second: WorkoutVersion): boolean {
  const isExtended =
    first.workout.source === 'monitor'
      ? first.workout.distanceM > second.workout.distanceM
      : second.sampleCount === 0;
  return isExtended && first.sampleCount > second.sampleCount;
}

/** Returns the data of `detail` with the name and note of `later`, as a successor of both. */
export function applyLaterText(detail: WorkoutDetail, later: WorkoutData): WorkoutDetail {
  const { name, note } = later;
  const workout = { ...detail.workout, name, note, updatedAt: getNextUpdatedAt(later) };
  return { ...detail, workout };
}
