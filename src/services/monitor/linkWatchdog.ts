import type { Clock } from '../platform/Clock';
import type { MonitorStatus } from './monitorEvents';

const STATUS_TIMEOUT_MS = 5_000;
const CHECK_INTERVAL_MS = 1_000;

interface WatchdogOptions {
  clock: Clock;
  getInactivityTimeoutMs(): number;
  /** Called once for each silence. */
  onStatusOverdue(): void;
  onInactivity(): void;
}

export interface LinkWatchdog {
  recordStatus(status: MonitorStatus): void;
  recordActivity(): void;
  stop(): void;
}

/**
 * Watches one connection for silence and inactivity. It compares timestamps, on a timer and on
 * each status, because a phone in the background delivers packets but suspends timers.
 */
export function startLinkWatchdog(options: WatchdogOptions): LinkWatchdog {
  const { clock } = options;
  let lastStatusMs = clock.getMonotonicMs();
  let lastActivityMs = lastStatusMs;
  let lastDistanceDm: number | null = null;
  let isStatusOverdue = false;
  let cancelTimer = clock.startTimer(handleTimer, CHECK_INTERVAL_MS);

  function checkDeadlines(): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastActivityMs >= options.getInactivityTimeoutMs()) {
      options.onInactivity();
    } else if (nowMs - lastStatusMs >= STATUS_TIMEOUT_MS && !isStatusOverdue) {
      isStatusOverdue = true;
      options.onStatusOverdue();
    }
  }

  function handleTimer(): void {
    cancelTimer = clock.startTimer(handleTimer, CHECK_INTERVAL_MS);
    checkDeadlines();
  }

  return {
    recordStatus: ({ distanceDm, isInProgrammedRest }) => {
      lastStatusMs = clock.getMonotonicMs();
      isStatusOverdue = false;
      if (isInProgrammedRest || (lastDistanceDm !== null && distanceDm !== lastDistanceDm)) {
        lastActivityMs = lastStatusMs;
      }
      lastDistanceDm = distanceDm;
      checkDeadlines();
    },
    recordActivity: () => {
      lastActivityMs = clock.getMonotonicMs();
    },
    stop: () => cancelTimer(),
  };
}
