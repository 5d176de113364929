import type { SqlDatabase, SqlStatement } from '../../db/SqlDatabase';
import type { CancelTimer, Clock } from '../platform/Clock';

const RETRY_DELAY_MS = 1000;

export interface Transaction {
  statements: SqlStatement[];
  onCommit?(): void;
}

/** Called for each attempt, so that it writes what is current then. */
type BuildTransaction = () => Transaction;

export interface WriteQueue {
  /** Replaces a waiting write with the same `key`. Resolves once the write has been attempted. */
  enqueue(key: string, build: BuildTransaction): Promise<void>;
  dispose(): void;
}

/** Runs one transaction at a time, and repeats a failed one until it is committed. */
export function createWriteQueue(
  database: SqlDatabase,
  clock: Clock,
  onFailingChange: (isFailing: boolean) => void,
): WriteQueue {
  const pendingWrites = new Map<string, BuildTransaction>();
  let lastPass = Promise.resolve();
  let isPassScheduled = false;
  let isFailing = false;
  let isDisposed = false;
  let cancelRetry: CancelTimer | null = null;

  async function attemptWrite(key: string, build: BuildTransaction): Promise<boolean> {
    let transaction: Transaction;
    try {
      transaction = build();
      await database.executeBatch(transaction.statements);
    } catch (error) {
      if (!isFailing) {
        console.warn(`Could not store the recording ${key}`, error);
      }
      return false;
    }
    if (pendingWrites.get(key) === build) {
      pendingWrites.delete(key);
    }
    transaction.onCommit?.();
    return true;
  }

  async function runPass(): Promise<void> {
    isPassScheduled = false;
    let hasFailed = false;
    for (const [key, build] of pendingWrites) {
      hasFailed = !(await attemptWrite(key, build)) || hasFailed;
    }
    cancelRetry?.();
    cancelRetry = hasFailed && !isDisposed ? clock.startTimer(schedulePass, RETRY_DELAY_MS) : null;
    if (hasFailed !== isFailing) {
      isFailing = hasFailed;
      onFailingChange(isFailing);
    }
  }

  function schedulePass(): Promise<void> {
    if (!isPassScheduled) {
      isPassScheduled = true;
      lastPass = lastPass.then(runPass, runPass);
    }
    return lastPass;
  }

  return {
    enqueue: (key, build) => {
      pendingWrites.set(key, build);
      return schedulePass();
    },
    dispose: () => {
      isDisposed = true;
      pendingWrites.clear();
      cancelRetry?.();
    },
  };
}
