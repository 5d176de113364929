import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/format';
import type { LiveState } from '../../services/recording/LiveState';

type TitleState = Pick<LiveState, 'exercise' | 'goal' | 'structure' | 'machineType'>;

export function getWorkoutTitle(
  { exercise, goal, structure, machineType }: TitleState,
  format: Formatter,
  t: TFunction,
): string {
  if (exercise !== null && exercise.name !== '') {
    return exercise.name;
  }
  if (exercise?.type === 'ghost') {
    return format.formatRaceTitle(exercise.target);
  }
  if (structure === 'intervals') {
    const steps = exercise?.type === 'intervals' ? exercise.steps : [];
    return format.formatIntervalsTitle(steps.filter(step => step.role === 'work'));
  }
  return goal === null ? t(`common.titles.${machineType}`) : format.formatGoal(goal);
}
