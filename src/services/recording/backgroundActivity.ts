import type { BackgroundNotice, BackgroundService } from '../platform/device';
import type { LiveState } from './LiveState';

export interface BackgroundActivity {
  update(state: LiveState): void;
  stop(): void;
}

/**
 * Runs the background service from the start of a workout until it is stored. A started exercise
 * counts from before its first stroke, because Android starts no service once the phone is locked.
 */
export function createBackgroundActivity(
  service: BackgroundService,
  getNotice: () => BackgroundNotice,
): BackgroundActivity {
  let isRunning = false;

  function setRunning(shouldRun: boolean): void {
    if (shouldRun !== isRunning) {
      isRunning = shouldRun;
      (shouldRun ? service.start(getNotice()) : service.stop()).catch(error =>
        console.warn(`Could not ${shouldRun ? 'start' : 'stop'} the background service`, error),
      );
    }
  }

  return {
    update: ({ workoutId, exercise }) => setRunning(workoutId !== null || exercise !== null),
    stop: () => setRunning(false),
  };
}
