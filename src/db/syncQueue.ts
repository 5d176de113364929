import type { SyncState } from '../domain/workout';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { WORKOUT_ROW_ID } from './workoutRow';

export interface QueueEntry {
  entryId: number;
  workoutId: string;
  /** The user asked to sync a workout that was in the logbook already. */
  isRecheck: boolean;
}

/** The result in the logbook that stands for a workout. */
export interface RemoteLink {
  syncState: 'synced' | 'duplicate';
  remoteId: string;
}

interface SyncFailure {
  reason: 'rejected' | 'signInExpired';
  /** The server's explanation of a rejection, in English. */
  detail: string | null;
}

export type SyncCounts = Record<SyncState, number>;

export const IS_LOCAL_WORKOUT = "sync_state = 'local' AND state <> 'recording'";
const ROW_ID_OF_ENTRY = '(SELECT workout_row_id FROM sync_queue WHERE entry_id = ?)';

export function buildSetQueuedStates(fromState: SyncState, toState: SyncState): SqlStatement {
  return {
    sql: `UPDATE workouts SET sync_state = ?
      WHERE row_id IN (SELECT workout_row_id FROM sync_queue) AND sync_state = ?`,
    params: [toState, fromState],
  };
}

/** Grows whenever a workout is enqueued. */
export async function getLastEntryId(database: SqlDatabase): Promise<number> {
  const [row] = await database.executeQuery<{ entry_id: number }>(
    'SELECT coalesce(max(entry_id), 0) AS entry_id FROM sync_queue',
  );
  return row.entry_id;
}

/** Prefers the entry with the fewest attempts, so that none blocks the queue, and then the newest. */
export async function getNextEntry(database: SqlDatabase): Promise<QueueEntry | null> {
  // CROSS JOIN makes SQLite walk the queue's index and stop at the first match.
  const [row] = await database.executeQuery<{ entry_id: number; id: string; is_recheck: number }>(
    `SELECT entry_id, id, is_recheck FROM sync_queue CROSS JOIN workouts ON row_id = workout_row_id
      WHERE sync_state = 'pending' AND state <> 'recording'
      ORDER BY attempt_count, entry_id DESC LIMIT 1`,
  );
  return row ? { entryId: row.entry_id, workoutId: row.id, isRecheck: row.is_recheck === 1 } : null;
}

/** Puts one workout at the head of the queue, whatever the auto-sync setting. */
export function enqueueWorkout(database: SqlDatabase, workoutId: string): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO sync_queue (workout_row_id, is_recheck)
        SELECT row_id, sync_state IN ('synced', 'duplicate') FROM workouts
        WHERE id = ? AND kind <> 'demo'`,
      params: [workoutId],
    },
    {
      sql: "UPDATE workouts SET sync_state = 'pending' WHERE id = ? AND kind <> 'demo'",
      params: [workoutId],
    },
  ]);
}

export function buildEnqueueLocalWorkouts(): SqlStatement[] {
  return [
    {
      sql: `INSERT OR IGNORE INTO sync_queue (workout_row_id)
        SELECT row_id FROM workouts WHERE ${IS_LOCAL_WORKOUT} ORDER BY started_at`,
    },
    buildSetQueuedStates('local', 'pending'),
  ];
}

/** Makes the held and the failed entries due. */
export function releaseEntries(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    buildSetQueuedStates('local', 'pending'),
    buildSetQueuedStates('failed', 'pending'),
  ]);
}

export function releaseEntriesAfterSignIn(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE workouts SET sync_state = 'pending' WHERE sync_state = 'failed' AND row_id IN
        (SELECT workout_row_id FROM sync_queue WHERE failure_reason = 'signInExpired')`,
    },
  ]);
}

/** A workout that changed during its upload has a new entry, and so stays pending. */
export function completeEntry(
  database: SqlDatabase,
  { entryId, workoutId }: QueueEntry,
  { syncState, remoteId }: RemoteLink,
): Promise<void> {
  return database.executeBatch([
    { sql: 'UPDATE workouts SET remote_id = ? WHERE id = ?', params: [remoteId, workoutId] },
    {
      sql: `UPDATE workouts SET sync_state = ? WHERE row_id = ${ROW_ID_OF_ENTRY}`,
      params: [syncState, entryId],
    },
    { sql: 'DELETE FROM sync_queue WHERE entry_id = ?', params: [entryId] },
  ]);
}

export function recordAttempt(database: SqlDatabase, { entryId }: QueueEntry): Promise<void> {
  return database.executeBatch([
    {
      sql: 'UPDATE sync_queue SET attempt_count = attempt_count + 1 WHERE entry_id = ?',
      params: [entryId],
    },
  ]);
}

export function rejectEntry(
  database: SqlDatabase,
  { entryId }: QueueEntry,
  detail: string | null,
): Promise<void> {
  return database.executeBatch([
    {
      sql: "UPDATE sync_queue SET failure_reason = 'rejected', failure_detail = ? WHERE entry_id = ?",
      params: [detail, entryId],
    },
    {
      sql: `UPDATE workouts SET sync_state = 'failed' WHERE row_id = ${ROW_ID_OF_ENTRY}`,
      params: [entryId],
    },
  ]);
}

export function failEntriesForExpiredSignIn(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE sync_queue SET failure_reason = 'signInExpired', failure_detail = NULL
        WHERE (SELECT sync_state FROM workouts WHERE row_id = workout_row_id) = 'pending'`,
    },
    buildSetQueuedStates('pending', 'failed'),
  ]);
}

/** Returns null unless the workout's state is `failed`. */
export async function getSyncFailure(
  database: SqlDatabase,
  workoutId: string,
): Promise<SyncFailure | null> {
  const [failure] = await database.executeQuery<SyncFailure>(
    `SELECT failure_reason AS reason, failure_detail AS detail
      FROM sync_queue JOIN workouts ON row_id = workout_row_id
      WHERE row_id = ${WORKOUT_ROW_ID} AND sync_state = 'failed'`,
    [workoutId],
  );
  return failure ?? null;
}

export async function countSyncStates(database: SqlDatabase): Promise<SyncCounts> {
  const rows = await database.executeQuery<{ sync_state: SyncState; workout_count: number }>(
    `SELECT sync_state, count(*) AS workout_count FROM workouts WHERE state <> 'recording'
      GROUP BY sync_state`,
  );
  const counts = { local: 0, pending: 0, synced: 0, failed: 0, duplicate: 0, never: 0 };
  for (const row of rows) {
    counts[row.sync_state] = row.workout_count;
  }
  return counts;
}
