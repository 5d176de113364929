import type { SqlDatabase, SqlStatement } from './SqlDatabase';

// Holds the results whose download has failed, so that the change cursor can advance past them.

export const CLEAR_DOWNLOAD_QUEUE: SqlStatement = { sql: 'DELETE FROM download_queue' };

/** Returns the remote ids, that with the fewest attempts first. */
export async function listFailedDownloads(database: SqlDatabase): Promise<string[]> {
  const rows = await database.executeQuery<{ remote_id: string }>(
    'SELECT remote_id FROM download_queue ORDER BY attempt_count',
  );
  return rows.map(row => row.remote_id);
}

export function recordFailedDownload(database: SqlDatabase, remoteId: string): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT INTO download_queue (remote_id) VALUES (?)
        ON CONFLICT (remote_id) DO UPDATE SET attempt_count = attempt_count + 1`,
      params: [remoteId],
    },
  ]);
}

export function buildRemoveFailedDownload(remoteId: string): SqlStatement {
  return { sql: 'DELETE FROM download_queue WHERE remote_id = ?', params: [remoteId] };
}
