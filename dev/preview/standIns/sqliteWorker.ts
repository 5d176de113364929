import initSqlite, { type Database, type PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlStatement } from '../../../src/db/SqlDatabase';
import type { DatabaseRequest, DatabaseResponse } from './workerDatabase';

/** The file pool admits one owner; the lock is released when this worker ends. */
function acquirePoolLock(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request('sqlite-pool', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function openDatabase(): Promise<Database> {
  const [sqlite] = await Promise.all([initSqlite(), acquirePoolLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  const database = new pool.OpfsSAHPoolDb('/splitline.db');
  // This file system supports a write-ahead log, as on the phone, only with an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  return database;
}

function runStatements(database: Database, statements: SqlStatement[]): void {
  const preparedBySql = new Map<string, PreparedStatement>();
  try {
    for (const { sql, params } of statements) {
      const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
      preparedBySql.set(sql, prepared);
      if (params?.length) {
        prepared.bind(params);
      }
      prepared.stepReset();
    }
  } finally {
    preparedBySql.forEach(prepared => prepared.finalize());
  }
}

function handleRequest(database: Database, request: DatabaseRequest): unknown[] {
  if ('batch' in request) {
    database.transaction(() => runStatements(database, request.batch));
    return [];
  }
  const { sql, params } = request.query;
  return database.selectObjects(sql, params?.length ? params : undefined);
}

const databasePromise = openDatabase();

self.onmessage = async (event: MessageEvent<DatabaseRequest>) => {
  let response: DatabaseResponse;
  try {
    response = { rows: handleRequest(await databasePromise, event.data) };
  } catch (error) {
    response = { error: String(error) };
  }
  self.postMessage(response);
};
