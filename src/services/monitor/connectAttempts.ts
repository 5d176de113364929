import type { CancelTimer, Clock } from '../platform/Clock';
import { RETRY_INTERVAL_MS } from './connectionTypes';
import type { MonitorSession } from './pm5/session';

interface ConnectAttemptsOptions {
  clock: Clock;
  /** Monotonic time at which the attempts stop. */
  deadlineMs: number;
  openSession(): Promise<MonitorSession>;
  onSuccess(session: MonitorSession): void;
  onFirstFailure(error: unknown): void;
  onExpiry(): void;
}

/**
 * Starts an attempt every `RETRY_INTERVAL_MS`, one at a time, until one succeeds or the deadline
 * passes. Returns a function that cancels the attempts.
 */
export function startConnectAttempts(options: ConnectAttemptsOptions): CancelTimer {
  const { clock, deadlineMs } = options;
  let isActive = true;
  let hasFailed = false;
  let cancelRetry: CancelTimer | null = null;
  const cancelDeadline = clock.startTimer(handleDeadline, deadlineMs - clock.getMonotonicMs());

  function cancelAttempts(): void {
    isActive = false;
    cancelRetry?.();
    cancelDeadline();
  }

  function handleDeadline(): void {
    cancelAttempts();
    options.onExpiry();
  }

  function handleSuccess(session: MonitorSession): void {
    if (!isActive) {
      session.close();
      return;
    }
    cancelAttempts();
    // A pending attempt can wake a suspended app long after the deadline. The period is then
    // over, and the connection counts as a new one.
    if (clock.getMonotonicMs() >= deadlineMs) {
      options.onExpiry();
    }
    options.onSuccess(session);
  }

  function handleFailure(error: unknown, startMs: number): void {
    if (!isActive) {
      return;
    }
    if (!hasFailed) {
      hasFailed = true;
      options.onFirstFailure(error);
    }
    const delayMs = Math.max(0, startMs + RETRY_INTERVAL_MS - clock.getMonotonicMs());
    cancelRetry = clock.startTimer(startAttempt, delayMs);
  }

  function startAttempt(): void {
    const startMs = clock.getMonotonicMs();
    // After the phone has suspended the timers, this one can run before the deadline's.
    if (startMs >= deadlineMs) {
      handleDeadline();
    } else {
      options.openSession().then(handleSuccess, error => handleFailure(error, startMs));
    }
  }

  startAttempt();
  return cancelAttempts;
}
