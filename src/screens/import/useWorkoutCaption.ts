import type { KnownWorkout } from '../../db/knownWorkouts';
import { useFormat } from '../../i18n/format';
import { joinFacts } from '../shared/joinFacts';

type CaptionedWorkout = Omit<KnownWorkout, 'sampleCount'>;

/** Returns a function that writes `5 Mar 2026 · 07:42 · 2,000 m · 7:55.6`. */
export function useWorkoutCaption(): (workout: CaptionedWorkout, hasDate?: boolean) => string {
  const { formatStart, formatDistance, formatDuration } = useFormat();
  return (workout, hasDate = true) =>
    joinFacts([
      hasDate && formatStart(workout, 'dayMonthYear'),
      hasDate && workout.hasTimeOfDay && formatStart(workout, 'time'),
      formatDistance(workout.distanceM),
      formatDuration(workout.totalTimeTenths),
    ]);
}
