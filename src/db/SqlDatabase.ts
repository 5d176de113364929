import { createEmitter, type Unsubscribe } from '../utils/emitter';

export type SqlValue = string | number | null;

/** One SQL statement with `?` placeholders. */
export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection that runs calls in the order in which they were made. */
export interface SqlDatabase {
  /** Runs a statement outside a transaction; use it only to read, or for a pragma. */
  executeQuery<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls it back if any fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface ObservableDatabase extends SqlDatabase {
  /** Calls `listener` after each committed batch. */
  subscribeToWrites(listener: () => void): Unsubscribe;
}

export function observeWrites(database: SqlDatabase): ObservableDatabase {
  const writes = createEmitter();
  return {
    executeQuery: (sql, params) => database.executeQuery(sql, params),
    executeBatch: async statements => {
      await database.executeBatch(statements);
      writes.emit();
    },
    subscribeToWrites: writes.subscribe,
  };
}
