import type { SqlDatabase, SqlStatement } from '../../../src/db/SqlDatabase';

export type DatabaseRequest = { query: SqlStatement } | { batch: SqlStatement[] };
export type DatabaseResponse = { rows: unknown[] } | { error: string };

/** SQLite in a worker, stored in the origin private file system. */
export function createWorkerDatabase(): SqlDatabase {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  // The worker answers in the order of the requests.
  const responseHandlers: ((response: DatabaseResponse) => void)[] = [];
  worker.onmessage = (event: MessageEvent<DatabaseResponse>) =>
    responseHandlers.shift()?.(event.data);

  function sendRequest<Row>(request: DatabaseRequest): Promise<Row[]> {
    return new Promise((resolve, reject) => {
      responseHandlers.push(response =>
        'error' in response ? reject(new Error(response.error)) : resolve(response.rows as Row[]),
      );
      worker.postMessage(request);
    });
  }

  return {
    executeQuery: (sql, params) => sendRequest({ query: { sql, params } }),
    executeBatch: async batch => {
      await sendRequest({ batch });
    },
  };
}
