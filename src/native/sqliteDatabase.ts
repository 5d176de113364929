import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlDatabase, SqlValue } from '../db/SqlDatabase';

const DATABASE_NAME = 'splitline.sqlite';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // The bundled build defaults to NORMAL in WAL mode, which can lose commits when power fails.
  'PRAGMA synchronous = FULL',
  // Android has no temporary directory that SQLite can find for large sorts and journals.
  'PRAGMA temp_store = MEMORY',
];

/** The library queues asynchronous calls in order, and runs a batch in one transaction. */
function wrapConnection(connection: NitroSQLiteConnection): SqlDatabase {
  return {
    executeQuery: async <Row>(sql: string, params?: SqlValue[]) => {
      const result = await connection.executeAsync(sql, params);
      return result.rows._array as Row[];
    },
    executeBatch: async statements => {
      // The library rejects an empty batch.
      if (statements.length === 0) {
        return;
      }
      await connection.executeBatchAsync(
        // It can read `params: []` as zero parameter sets, and then skips the statement.
        statements.map(({ sql, params }) =>
          params?.length ? { query: sql, params } : { query: sql },
        ),
      );
    },
  };
}

/** The returned function can be called again after a failed start-up. */
export function createDatabaseOpener(): () => Promise<SqlDatabase> {
  let connection: NitroSQLiteConnection | null = null;
  return async () => {
    // The library throws if a name is opened twice.
    connection ??= open({ name: DATABASE_NAME });
    for (const pragma of PRAGMAS) {
      await connection.executeAsync(pragma);
    }
    return wrapConnection(connection);
  };
}
