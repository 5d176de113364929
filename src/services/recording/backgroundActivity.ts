import type { BackgroundNotice, BackgroundService } from '../platform/device';
import type { LiveState } from './LiveState';

interface BackgroundActivity {
  update(state: LiveState): void;
  setAwaitingWorkout(isAwaiting: boolean): void;
  stop(): void;
}

/**
 * Runs the background service until a workout is stored. A started exercise or an awaited workout
 * counts from before its first stroke, because Android starts no service once the phone is locked.
 */
export function createBackgroundActivity(
  service: BackgroundService,
  getNotice: () => BackgroundNotice,
): BackgroundActivity {
  let isRunning = false;
  let hasWorkout = false;
  let isAwaitingWorkout = false;

  function setRunning(shouldRun: boolean): void {
    if (shouldRun !== isRunning) {
      isRunning = shouldRun;
      (shouldRun ? service.start(getNotice()) : service.stop()).catch(error =>
        console.warn(`Could not ${shouldRun ? 'start' : 'stop'} the background service`, error),
      );
    }
  }

  return {
    update: ({ workoutId, exercise }) => {
      hasWorkout = workoutId !== null || exercise !== null;
      setRunning(hasWorkout || isAwaitingWorkout);
    },
    setAwaitingWorkout: isAwaiting => {
      isAwaitingWorkout = isAwaiting;
      setRunning(hasWorkout || isAwaitingWorkout);
    },
    stop: () => setRunning(false),
  };
}
