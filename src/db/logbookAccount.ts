import { CLEAR_DOWNLOAD_QUEUE } from './downloadQueue';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { buildSetQueuedStates, IS_LOCAL_WORKOUT } from './syncQueue';

export interface AccountIdentity {
  serverUrl: string;
  userId: number;
  email: string;
}

type RestoreStatus = 'idle' | 'running' | 'paused';

/** The account to which every remote id and sync state in the database belongs. */
export interface LogbookAccount extends AccountIdentity {
  /** A copy of the setting, for the triggers. */
  isAutoSync: boolean;
  /** The user has not yet said whether to upload the workouts from before the sign-in. */
  hasUploadQuestion: boolean;
  changeCursor: number;
  restoreStatus: RestoreStatus;
  /** Number of results in the logbook; null until the server has reported it. */
  restoreTotalCount: number | null;
  /** Number of downloads that failed validation since the last restore began. */
  invalidResultCount: number;
}

interface AccountRow {
  server_url: string;
  user_id: number;
  email: string;
  is_auto_sync: number;
  has_upload_question: number;
  change_cursor: number;
  restore_status: RestoreStatus;
  restore_total_count: number | null;
  invalid_result_count: number;
}

const UNLINK_STATEMENTS: SqlStatement[] = [
  { sql: 'DELETE FROM logbook_account' },
  { sql: 'DELETE FROM sync_queue' },
  CLEAR_DOWNLOAD_QUEUE,
  { sql: "UPDATE workouts SET sync_state = 'local', remote_id = NULL WHERE kind <> 'demo'" },
];

export async function getLogbookAccount(database: SqlDatabase): Promise<LogbookAccount | null> {
  const [row] = await database.executeQuery<AccountRow>('SELECT * FROM logbook_account');
  if (!row) {
    return null;
  }
  return {
    serverUrl: row.server_url,
    userId: row.user_id,
    email: row.email,
    isAutoSync: row.is_auto_sync === 1,
    hasUploadQuestion: row.has_upload_question === 1,
    changeCursor: row.change_cursor,
    restoreStatus: row.restore_status,
    restoreTotalCount: row.restore_total_count,
    invalidResultCount: row.invalid_result_count,
  };
}

/** Replaces the previous account. With `isAutoSync`, the first download runs as a restore. */
export function linkAccount(
  database: SqlDatabase,
  { serverUrl, userId, email }: AccountIdentity,
  isAutoSync: boolean,
): Promise<void> {
  return database.executeBatch([
    ...UNLINK_STATEMENTS,
    {
      sql: `INSERT INTO logbook_account
        (singleton, server_url, user_id, email, is_auto_sync, restore_status, has_upload_question)
        VALUES (1, ?, ?, ?, ?, ?, EXISTS (SELECT 1 FROM workouts WHERE ${IS_LOCAL_WORKOUT}))`,
      params: [serverUrl, userId, email, Number(isAutoSync), isAutoSync ? 'running' : 'idle'],
    },
  ]);
}

export function unlinkAccount(database: SqlDatabase): Promise<void> {
  return database.executeBatch(UNLINK_STATEMENTS);
}

/** Also releases the held entries of the queue, or holds the due ones. */
export function setAutoSync(database: SqlDatabase, isAutoSync: boolean): Promise<void> {
  return database.executeBatch([
    { sql: 'UPDATE logbook_account SET is_auto_sync = ?', params: [Number(isAutoSync)] },
    isAutoSync
      ? buildSetQueuedStates('local', 'pending')
      : buildSetQueuedStates('pending', 'local'),
  ]);
}

export function buildCloseUploadQuestion(): SqlStatement {
  return { sql: 'UPDATE logbook_account SET has_upload_question = 0' };
}

/** Reads the change list from its start again, deleted workouts included. */
export function beginRestore(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM deleted_workouts' },
    CLEAR_DOWNLOAD_QUEUE,
    {
      sql: `UPDATE logbook_account SET change_cursor = 0, restore_status = 'running',
        restore_total_count = NULL, invalid_result_count = 0`,
    },
  ]);
}

/** Has no effect once the restore has finished. */
export function setRestorePaused(database: SqlDatabase, isPaused: boolean): Promise<void> {
  return database.executeBatch([
    {
      sql: "UPDATE logbook_account SET restore_status = ? WHERE restore_status <> 'idle'",
      params: [isPaused ? 'paused' : 'running'],
    },
  ]);
}

export function setRestoreTotalCount(database: SqlDatabase, totalCount: number): Promise<void> {
  return database.executeBatch([
    { sql: 'UPDATE logbook_account SET restore_total_count = ?', params: [totalCount] },
  ]);
}

export function buildAddInvalidResults(resultCount: number): SqlStatement {
  return {
    sql: 'UPDATE logbook_account SET invalid_result_count = invalid_result_count + ?',
    params: [resultCount],
  };
}

interface ProcessedPage {
  previousCursor: number;
  cursor: number;
  invalidResultCount: number;
}

/** Has no effect if a restore has reset the cursor since `previousCursor` was read. */
export function advanceChangeCursor(database: SqlDatabase, page: ProcessedPage): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE logbook_account SET change_cursor = ?,
        invalid_result_count = invalid_result_count + ? WHERE change_cursor = ?`,
      params: [page.cursor, page.invalidResultCount, page.previousCursor],
    },
  ]);
}

/** Has no effect while a download is queued, or if another restore has reset the cursor. */
export function finishRestore(database: SqlDatabase, finalCursor: number): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE logbook_account SET restore_status = 'idle'
        WHERE change_cursor = ? AND NOT EXISTS (SELECT 1 FROM download_queue)`,
      params: [finalCursor],
    },
  ]);
}
