import type { TFunction } from 'i18next';
import type { Goal } from '../../domain/exercise';
import { getMainSet } from '../../domain/mainSet';
import type { GhostTarget, Split, WorkoutData } from '../../domain/workout';
import type { DurationFormatter } from './durations';
import type { MeasureFormatter } from './measures';
import { joinUnit } from './numbers';

type TitledWorkout = Pick<
  WorkoutData,
  | 'name'
  | 'structure'
  | 'ghost'
  | 'unreachedGoal'
  | 'machineType'
  | 'distanceM'
  | 'totalTimeTenths'
  | 'calories'
>;

export interface TitleFormatter {
  /** `500 m`, `30 min` or `1:30`. */
  formatGoal(goal: Goal): string;
  /** `4 × 500 m` for equal repeats, the goal alone for one, and otherwise Intervals. */
  formatIntervalsTitle(goals: readonly Goal[]): string;
  /** `2,000 m in 8:00.0`. */
  formatRaceTitle(target: GhostTarget): string;
  /** The workout's name, or a title from its structure. An interval title needs `splits`. */
  formatWorkoutTitle(workout: TitledWorkout, splits?: readonly Split[]): string;
}

/** A split does not record whether it was set by distance or by time; the equal column tells. */
function inferGoals(mainSet: readonly Split[]): Goal[] {
  const [first] = mainSet;
  const isByTime = mainSet.every(
    split => split.timeTenths === first.timeTenths && split.timeTenths % 10 === 0,
  );
  const isByDistance = mainSet.every(
    split => split.distanceM === first.distanceM && split.distanceM % 50 === 0,
  );
  return mainSet.map(split =>
    isByTime && !isByDistance
      ? { type: 'time', value: split.timeTenths / 10 }
      : { type: 'distance', value: split.distanceM },
  );
}

export function createTitleFormatter(
  { formatClock, formatDistance, formatDuration }: DurationFormatter & MeasureFormatter,
  t: TFunction,
): TitleFormatter {
  function formatGoal({ type, value }: Goal): string {
    if (type === 'distance') {
      return formatDistance(value);
    }
    return value % 60 === 0
      ? t('common.durations.minutes', { minutes: value / 60 })
      : formatClock(value * 10);
  }

  function formatIntervalsTitle(goals: readonly Goal[]): string {
    const goalTitles = new Set(goals.map(formatGoal));
    if (goalTitles.size !== 1) {
      return t('common.titles.intervals');
    }
    return goals.length === 1 ? formatGoal(goals[0]) : `${goals.length} × ${formatGoal(goals[0])}`;
  }

  function formatRaceTitle({ distanceM, targetTimeTenths }: GhostTarget): string {
    return t('plans.titles.race', {
      distance: formatDistance(distanceM),
      time: formatDuration(targetTimeTenths),
    });
  }

  function formatWorkoutTitle(workout: TitledWorkout, splits: readonly Split[] = []): string {
    if (workout.name !== '') {
      return workout.name;
    }
    if (workout.ghost !== null) {
      return t('common.titles.ghost');
    }
    if (workout.unreachedGoal !== null) {
      return formatGoal(workout.unreachedGoal);
    }
    const openTitle = t(`common.titles.${workout.machineType}`);
    switch (workout.structure) {
      case 'intervals': {
        const mainSet = getMainSet(splits);
        return formatIntervalsTitle(mainSet.length > 1 ? inferGoals(mainSet) : []);
      }
      case 'distance':
        return formatDistance(workout.distanceM);
      case 'time':
        return formatGoal({ type: 'time', value: Math.floor(workout.totalTimeTenths / 10) });
      case 'calories':
        return workout.calories === null
          ? openTitle
          : joinUnit(String(workout.calories), t('common.units.kcal'));
      case 'open':
        return openTitle;
    }
  }

  return { formatGoal, formatIntervalsTitle, formatRaceTitle, formatWorkoutTitle };
}
