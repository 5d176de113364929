import type { CancelTimer, Clock } from '../platform/Clock';
import { ApiError } from './ApiClient';

export type TaskStatus =
  | { type: 'idle' }
  | { type: 'running' }
  | { type: 'waiting'; cause: 'unreachable' | 'server' | 'storage'; retryAtMs: number };

export interface RetryingTask {
  /** Runs the task now, or once more after the current run. */
  start(): void;
  /** Makes the next failure wait for the first delay again. */
  resetBackoff(): void;
  dispose(): void;
}

interface TaskOptions {
  clock: Clock;
  /** The wait after each consecutive failure; the last value repeats. */
  delaysMs: readonly number[];
  run(): Promise<void>;
  onStatusChange?(status: TaskStatus): void;
}

function buildWaitingStatus(error: unknown, retryAtMs: number): TaskStatus {
  if (error instanceof ApiError) {
    const cause = error.kind === 'unreachable' ? 'unreachable' : 'server';
    return { type: 'waiting', cause, retryAtMs };
  }
  return { type: 'waiting', cause: 'storage', retryAtMs };
}

/** Never runs `run` concurrently, and repeats it with backoff until it resolves. */
export function createRetryingTask(options: TaskOptions): RetryingTask {
  const { clock, delaysMs, run, onStatusChange } = options;
  let failureCount = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isDisposed = false;
  let cancelRetry: CancelTimer | null = null;

  function finishRun(failure: { error: unknown } | null): void {
    isRunning = false;
    if (isDisposed) {
      return;
    }
    if (isRerunRequested) {
      startRun();
    } else if (failure) {
      const delayMs = delaysMs[Math.min(failureCount++, delaysMs.length - 1)];
      cancelRetry = clock.startTimer(startRun, delayMs);
      onStatusChange?.(buildWaitingStatus(failure.error, clock.getEpochMs() + delayMs));
    } else {
      failureCount = 0;
      onStatusChange?.({ type: 'idle' });
    }
  }

  function startRun(): void {
    isRerunRequested = isRunning;
    if (isRunning || isDisposed) {
      return;
    }
    isRunning = true;
    cancelRetry?.();
    onStatusChange?.({ type: 'running' });
    run().then(
      () => finishRun(null),
      error => finishRun({ error }),
    );
  }

  return {
    start: startRun,
    resetBackoff: () => {
      failureCount = 0;
    },
    dispose: () => {
      isDisposed = true;
      cancelRetry?.();
    },
  };
}
