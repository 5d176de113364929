import type { Exercise } from '../../domain/exercise';
import { matchesExercise } from '../monitor/exerciseMatch';
import type { MonitorStatus } from '../monitor/monitorEvents';

export interface ArmedExercise {
  exercise: Exercise;
  /** True once the monitor has shown the exercise. */
  isLoaded: boolean;
}

/** Returns null once an idle monitor has dropped the exercise, as after a press on Menu. */
export function updateArmedExercise(
  armed: ArmedExercise | null,
  status: MonitorStatus | null,
): ArmedExercise | null {
  if (armed === null || status?.phase !== 'idle' || status.progress === null) {
    return armed;
  }
  if (matchesExercise(armed.exercise, status, 0)) {
    return { ...armed, isLoaded: true };
  }
  // The goal can read 0 for one update while the workout type stays.
  const isGoalMissing = status.goal === null && status.structure !== 'open';
  return armed.isLoaded && !isGoalMissing ? null : armed;
}

/** Returns the armed exercise if it is the workout that `status` shows. */
export function getMatchingExercise(
  armed: ArmedExercise | null,
  status: MonitorStatus | null,
): Exercise | null {
  if (armed === null || status === null) {
    return null;
  }
  const isInInterval = status.phase === 'work' && status.structure === 'intervals';
  const stepIndex = isInInterval ? (status.progress?.intervalCount ?? 0) : 0;
  return matchesExercise(armed.exercise, status, stepIndex) ? armed.exercise : null;
}
