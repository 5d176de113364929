import type { MonitorStatus } from '../monitor/monitorEvents';
import { isReachable, isSpeedPossible } from './reducer/plausibility';
import { convertToProgress, ZERO_COUNTERS } from './reducer/totals';

export interface TimedStatus {
  status: MonitorStatus;
  /** `Clock.getMonotonicMs()` at its arrival. */
  receivedAtMs: number;
}

/**
 * Returns true if the monitor has entered a work state, or was found in one and distance advances.
 * A piece that was left standing on the monitor does not start a recording.
 */
export function isWorkoutStarting(previous: TimedStatus | null, current: TimedStatus): boolean {
  const { status } = current;
  if (
    previous === null ||
    status.phase !== 'work' ||
    status.structure === null ||
    status.progress === null ||
    status.readings === null ||
    !isSpeedPossible(convertToProgress(status), status.machine.type)
  ) {
    return false;
  }
  const gapTenths = (current.receivedAtMs - previous.receivedAtMs) / 100;
  if (previous.status.phase === 'idle') {
    // The counters of an idle monitor can be those of the previous workout.
    return (
      status.progress.intervalCount === 0 &&
      isReachable(ZERO_COUNTERS, status, gapTenths, status.machine.type)
    );
  }
  return (
    previous.status.phase === 'work' &&
    status.distanceDm > previous.status.distanceDm &&
    isReachable(previous.status, status, gapTenths, status.machine.type)
  );
}
