import { getLogbookAccount, setAutoSync } from '../../db/logbookAccount';
import type { ObservableDatabase, SqlDatabase } from '../../db/SqlDatabase';
import { getLastEntryId } from '../../db/syncQueue';
import type { Services } from '../Services';
import type { ApiClient } from './ApiClient';
import type { Credentials } from './credentials';
import { downloadChanges } from './downloadChanges';
import { createRetryingTask, type RetryingTask, type TaskStatus } from './retryingTask';
import { createSession } from './session';
import type { TransferContext } from './TransferContext';
import { uploadDueEntries } from './uploadQueue';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const RECONNECT_DELAYS_MS = [1000, 5000, ...RETRY_DELAYS_MS];

export interface SyncStatus {
  isOnline: boolean;
  isSignInExpired: boolean;
  upload: TaskStatus;
  download: TaskStatus;
}

export interface SyncEngine {
  /** Starts the due transfers without waiting for a backoff to end. */
  startTransfers(): void;
  /** Call after the auto-sync setting has changed. */
  applyAutoSync(): void;
  /** Afterwards the engine starts no request and writes nothing. */
  dispose(): void;
}

interface SyncEngineOptions {
  services: Pick<Services, 'clock' | 'secretStore' | 'networkMonitor'>;
  database: ObservableDatabase;
  client: ApiClient;
  /** Null if the sign-in has expired; due workouts then fail. */
  credentials: Credentials | null;
  isAutoSync(): boolean;
  onStatusChange(changes: Partial<SyncStatus>): void;
}

/** Runs the uploads, the downloads and the change socket of the linked account. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { services, client, credentials, isAutoSync, onStatusChange } = options;
  const { clock } = services;
  let isOnline = false;
  let isDisposed = false;
  let lastEntryId = 0;
  let socketController = new AbortController();

  // A reply that arrives after a sign-out must not store a remote id of the former account.
  const database: SqlDatabase = {
    executeQuery: options.database.executeQuery,
    executeBatch: statements =>
      isDisposed
        ? Promise.reject(new Error('The sync engine is disposed'))
        : options.database.executeBatch(statements),
  };

  const session = createSession({
    services,
    client,
    credentials,
    onExpire: () => {
      onStatusChange({ isSignInExpired: true });
      restartConnections();
    },
  });

  function createTransferTask(
    name: 'upload' | 'download',
    transfer: (context: TransferContext) => Promise<void>,
  ): RetryingTask {
    const task = createRetryingTask({
      clock,
      delaysMs: RETRY_DELAYS_MS,
      run: (): Promise<void> =>
        transfer({ database, session, isOnline: () => isOnline, onProgress: task.resetBackoff }),
      onStatusChange: status => onStatusChange({ [name]: status }),
    });
    return task;
  }

  const uploadTask = createTransferTask('upload', uploadDueEntries);
  const downloadTask = createTransferTask('download', downloadChanges);
  const socketTask = createRetryingTask({
    clock,
    delaysMs: RECONNECT_DELAYS_MS,
    run: watchLogbook,
  });
  const queueTask = createRetryingTask({ clock, delaysMs: RETRY_DELAYS_MS, run: detectNewEntries });
  const settingTask = createRetryingTask({ clock, delaysMs: RETRY_DELAYS_MS, run: storeAutoSync });

  async function watchLogbook(): Promise<void> {
    if (!isOnline || !isAutoSync() || !session.isActive()) {
      return;
    }
    socketController = new AbortController();
    const { signal } = socketController;
    const handleChange = (): void => {
      socketTask.resetBackoff();
      downloadTask.start();
    };
    await session.sendRequest((api, token) => api.watchChanges(token, handleChange, signal));
  }

  /** Runs after every database write, so it costs one index lookup. */
  async function detectNewEntries(): Promise<void> {
    const entryId = await getLastEntryId(database);
    if (entryId > lastEntryId) {
      lastEntryId = entryId;
      uploadTask.start();
    }
  }

  async function storeAutoSync(): Promise<void> {
    if ((await getLogbookAccount(database))?.isAutoSync !== isAutoSync()) {
      await setAutoSync(database, isAutoSync());
      restartConnections();
    }
  }

  function startTransfers(): void {
    for (const task of [uploadTask, downloadTask]) {
      task.resetBackoff();
      task.start();
    }
  }

  /** A socket that was opened on another network can stay silent without ever closing. */
  function restartConnections(): void {
    socketController.abort();
    socketTask.start();
    startTransfers();
  }

  onStatusChange({ isSignInExpired: credentials === null });
  settingTask.start();
  const unsubscribeFromWrites = options.database.subscribeToWrites(queueTask.start);
  const unsubscribeFromNetwork = services.networkMonitor.subscribe(isConnected => {
    isOnline = isConnected;
    onStatusChange({ isOnline });
    restartConnections();
  });

  return {
    startTransfers,
    applyAutoSync: settingTask.start,
    dispose: () => {
      isDisposed = true;
      unsubscribeFromWrites();
      unsubscribeFromNetwork();
      [uploadTask, downloadTask, socketTask, queueTask, settingTask].forEach(task =>
        task.dispose(),
      );
      socketController.abort();
      session.end();
    },
  };
}
