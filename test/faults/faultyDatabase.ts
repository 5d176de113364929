import type { SqlDatabase, SqlStatement } from '../../src/db/SqlDatabase';

const FAILING_STATEMENT: SqlStatement = { sql: 'SELECT * FROM injected_fault' };

export interface FaultyDatabase extends SqlDatabase {
  /** While the disk is full, each transaction fails after its last statement and is rolled back. */
  setDiskFull(isFull: boolean): void;
  /**
   * Stops the app after `statementCount` further statements, also inside a transaction. From then
   * on no call settles, as in a killed process. Resolves at the stop.
   */
  stopAfter(statementCount: number): Promise<void>;
  /** Returns the number of statements in the transactions that were committed. */
  getStatementCount(): number;
}

/** Wraps `database`, whose own rollback undoes an interrupted transaction. */
export function createFaultyDatabase(database: SqlDatabase): FaultyDatabase {
  let isDiskFull = false;
  let isStopped = false;
  let remainingCount = Infinity;
  let committedCount = 0;
  let onStop: (() => void) | null = null;

  function suspendForever<Result>(): Promise<Result> {
    return new Promise(() => undefined);
  }

  async function runAndRollBack(statements: SqlStatement[]): Promise<void> {
    await expect(database.executeBatch([...statements, FAILING_STATEMENT])).rejects.toThrow(
      'injected_fault',
    );
  }

  return {
    executeQuery: (sql, params) =>
      isStopped ? suspendForever() : database.executeQuery(sql, params),
    executeBatch: async statements => {
      if (isStopped) {
        return suspendForever();
      }
      if (statements.length > remainingCount) {
        isStopped = true;
        await runAndRollBack(statements.slice(0, remainingCount));
        onStop?.();
        return suspendForever();
      }
      remainingCount -= statements.length;
      if (isDiskFull) {
        await runAndRollBack(statements);
        throw new Error('database or disk is full');
      }
      await database.executeBatch(statements);
      committedCount += statements.length;
    },
    getStatementCount: () => committedCount,
    setDiskFull: isFull => {
      isDiskFull = isFull;
    },
    stopAfter: statementCount =>
      new Promise(resolve => {
        remainingCount = statementCount;
        onStop = resolve;
      }),
  };
}
