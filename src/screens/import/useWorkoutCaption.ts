import type { KnownWorkout } from '../../db/knownWorkouts';
import { useFormat } from '../../i18n/format';

type CaptionedWorkout = Omit<KnownWorkout, 'sampleCount'>;

export const CAPTION_SEPARATOR = ' · ';

/** Returns a function that writes `5 Mar 2026 · 07:42 · 2,000 m · 7:55.6`. */
export function useWorkoutCaption(): (workout: CaptionedWorkout, hasDate?: boolean) => string {
  const { formatStart, formatDistance, formatDuration } = useFormat();
  return (workout, hasDate = true) =>
    [
      hasDate && formatStart(workout, 'dayMonthYear'),
      hasDate && workout.hasTimeOfDay && formatStart(workout, 'time'),
      formatDistance(workout.distanceM),
      formatDuration(workout.totalTimeTenths),
    ]
      .filter(Boolean)
      .join(CAPTION_SEPARATOR);
}
