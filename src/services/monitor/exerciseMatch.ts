import {
  isSameGoal,
  type Exercise,
  type ExerciseStep,
  type Goal,
  type IntervalExercise,
} from '../../domain/exercise';
import type { MonitorStatus } from './monitorEvents';

export function getExerciseStep(exercise: Exercise | null, index: number): ExerciseStep | null {
  return exercise?.type === 'intervals' ? (exercise.steps[index] ?? null) : null;
}

/** The monitor runs a ghost race as a piece of its distance. */
export function getPieceGoal(exercise: Exclude<Exercise, IntervalExercise>): Goal {
  return exercise.type === 'piece'
    ? exercise.goal
    : { type: 'distance', value: exercise.target.distanceM };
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
  const goal = getPieceGoal(exercise);
  return status.structure === goal.type && isSameGoal(goal, status.goal);
}
