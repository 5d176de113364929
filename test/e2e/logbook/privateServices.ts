import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePorts, LOOPBACK_HOST, ManagedProcess } from './ManagedProcess';

/** A PostgreSQL and a Redis in a temporary directory, which a test may stop at will. */
export interface PrivateServices {
  postgres: ManagedProcess;
  redis: ManagedProcess;
  /** Points the development server at the two. */
  variables: Record<string, string>;
  dispose(): Promise<void>;
}

/** Makes PostgreSQL exit without a checkpoint, so its next start runs crash recovery. */
export const POSTGRES_CRASH_SIGNAL = 'SIGQUIT';

function readOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedUser(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) {
    return null;
  }
  return {
    uid: Number(readOutput('id', '-u', 'postgres')),
    gid: Number(readOutput('id', '-g', 'postgres')),
  };
}

export async function startPrivateServices(): Promise<PrivateServices> {
  const [postgresPort, redisPort] = await findFreePorts(2);
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = mkdtempSync(path.join(tmpdir(), 'splitline-services-'));
  const user = findUnprivilegedUser();
  if (user) {
    chownSync(directory, user.uid, user.gid);
  }
  const processOptions = { ...user, cwd: directory };
  execFileSync(
    path.join(binaryDirectory, 'initdb'),
    [
      '--pgdata=data',
      '--username=splitline',
      '--auth=trust',
      '--locale=C',
      '--encoding=UTF8',
      '--no-sync',
    ],
    processOptions,
  );
  const postgres = new ManagedProcess(
    path.join(binaryDirectory, 'postgres'),
    ['-D', 'data', '-h', LOOPBACK_HOST, '-p', String(postgresPort), '-k', directory],
    { ...processOptions, isReady: output => output.includes('ready to accept connections') },
  );
  const redis = new ManagedProcess(
    'redis-server',
    ['--bind', LOOPBACK_HOST, '--port', String(redisPort), '--save', ''],
    { ...processOptions, isReady: output => output.includes('Ready to accept connections') },
  );

  async function dispose(): Promise<void> {
    await Promise.all([postgres.stop(POSTGRES_CRASH_SIGNAL), redis.stop('SIGKILL')]);
    rmSync(directory, { recursive: true });
  }

  try {
    await postgres.start();
    await redis.start();
  } catch (error) {
    await dispose();
    throw error;
  }
  const variables = {
    LOGBOOK_DEV_POSTGRES_URL: `postgresql://splitline@${LOOPBACK_HOST}:${postgresPort}/postgres`,
    LOGBOOK_DEV_REDIS_URL: `redis://${LOOPBACK_HOST}:${redisPort}/0`,
  };
  return { postgres, redis, variables, dispose };
}
