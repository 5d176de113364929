import { Database, type Statement } from 'node-sqlite3-wasm';
import { prepareDatabase } from '../../src/db/prepareDatabase';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../src/db/SqlDatabase';

export interface NodeDatabase extends SqlDatabase {
  close(): void;
}

function runStatements(database: Database, statements: SqlStatement[]): void {
  const preparedBySql = new Map<string, Statement>();
  try {
    for (const { sql, params } of statements) {
      const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
      preparedBySql.set(sql, prepared);
      prepared.run(params);
    }
  } finally {
    preparedBySql.forEach(prepared => prepared.finalize());
  }
}

/** Opens real SQLite for scripts and tests. */
export function openNodeDatabase(path: string = ':memory:'): NodeDatabase {
  const database = new Database(path);
  return {
    executeQuery: async <Row>(sql: string, params?: SqlValue[]) =>
      database.all(sql, params) as Row[],
    executeBatch: async statements => {
      database.exec('BEGIN');
      try {
        runStatements(database, statements);
        database.exec('COMMIT');
      } finally {
        if (database.inTransaction) {
          database.exec('ROLLBACK');
        }
      }
    },
    close: () => database.close(),
  };
}

export async function createMigratedDatabase(): Promise<NodeDatabase> {
  const database = openNodeDatabase();
  await prepareDatabase(database);
  return database;
}
