import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePorts, ManagedProcess } from './ManagedProcess';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DROP_DATABASE_SCRIPT =
  'import sys, dev.environment; dev.environment.drop_database(sys.argv[1])';

/** The logins of server/dev/seed.py. */
export const SEEDED_PASSWORD = 'splitline-dev';
export const HISTORY_ACCOUNT_EMAIL = 'history@example.org';

/** The real server, as `npm run dev` runs it, on free ports and a database of its own. */
export interface LogbookServer {
  url: string;
  runner: ManagedProcess;
  /** Returns a seeded account that no other test of this server has used. */
  takeEmptyAccount(): string;
  /** Returns the first link of the newest mail to `email`. */
  findMailLink(email: string): Promise<string | undefined>;
  dispose(): Promise<void>;
}

/** `variables` can point the server at another PostgreSQL and Redis. */
export async function startLogbookServer(
  variables: Record<string, string> = {},
): Promise<LogbookServer> {
  const [port, mailboxPort] = await findFreePorts(2);
  const url = `http://localhost:${port}`;
  const databaseName = `splitline_e2e_${randomBytes(6).toString('hex')}`;
  const processOptions = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...variables } };
  const runner = new ManagedProcess(
    PYTHON_PATH,
    [
      '-m',
      'dev.run',
      `--port=${port}`,
      `--mailbox-port=${mailboxPort}`,
      `--database=${databaseName}`,
    ],
    {
      ...processOptions,
      isReady: () =>
        fetch(`${url}/health`).then(
          response => response.ok,
          () => false,
        ),
    },
  );
  await runner.start();
  let usedAccountCount = 0;

  return {
    url,
    runner,
    takeEmptyAccount: () => `athlete${++usedAccountCount}@example.org`,
    findMailLink: async email => {
      const query = new URLSearchParams({ to: email });
      const response = await fetch(`http://localhost:${mailboxPort}/messages?${query}`);
      const messages = (await response.json()) as { links: string[] }[];
      return messages[0]?.links[0];
    },
    dispose: async () => {
      await runner.stop('SIGKILL');
      const args = ['-c', DROP_DATABASE_SCRIPT, databaseName];
      await promisify(execFile)(PYTHON_PATH, args, processOptions);
    },
  };
}
