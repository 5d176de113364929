import { isSameGoal, type Exercise, type ExerciseStep, type Goal } from '../../../domain/exercise';
import type { MonitorStatus } from '../../monitor/monitorEvents';

export function getExerciseStep(exercise: Exercise | null, index: number): ExerciseStep | null {
  return exercise?.type === 'intervals' ? (exercise.steps[index] ?? null) : null;
}

/** Returns true if `status` shows `exercise`, at the step `stepIndex` if it has steps. */
export function matchesExercise(
  exercise: Exercise,
  status: MonitorStatus,
  stepIndex: number,
): boolean {
  if (exercise.type === 'intervals') {
    const step = getExerciseStep(exercise, stepIndex);
    return status.structure === 'intervals' && step !== null && isSameGoal(step, status.goal);
  }
  const goal: Goal =
    exercise.type === 'piece'
      ? exercise.goal
      : { type: 'distance', value: exercise.target.distanceM };
  return status.structure === goal.type && isSameGoal(goal, status.goal);
}
