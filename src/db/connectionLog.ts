import type { SqlDatabase } from './SqlDatabase';

const MAX_LOG_ENTRY_COUNT = 100;

export type ConnectionLogType =
  | 'connected'
  | 'connectFailed'
  | 'notFound'
  | 'linkLost'
  | 'linkRestored'
  | 'retryExpired'
  | 'inactivity'
  | 'user'
  | 'statusOverdue'
  | 'packetSkipped'
  | 'commandFailed'
  | 'scanFailed'
  | 'bluetoothUnavailable';

export interface ConnectionLogEntry {
  id: number;
  occurredAt: string;
  type: ConnectionLogType;
  /** Technical and untranslated: a monitor's name or an error message. */
  detail: string | null;
}

/** Appends `entry` and deletes the entries beyond `MAX_LOG_ENTRY_COUNT`. */
export function appendConnectionLog(
  database: SqlDatabase,
  entry: Omit<ConnectionLogEntry, 'id'>,
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT INTO connection_log (occurred_at, type, detail) VALUES (?, ?, ?)',
      params: [entry.occurredAt, entry.type, entry.detail],
    },
    {
      sql: 'DELETE FROM connection_log WHERE id <= (SELECT max(id) FROM connection_log) - ?',
      params: [MAX_LOG_ENTRY_COUNT],
    },
  ]);
}

/** Returns the entries, newest first. */
export function listConnectionLog(database: SqlDatabase): Promise<ConnectionLogEntry[]> {
  return database.executeQuery<ConnectionLogEntry>(
    'SELECT id, occurred_at AS occurredAt, type, detail FROM connection_log ORDER BY id DESC',
  );
}
