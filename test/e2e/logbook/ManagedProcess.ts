import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';
export const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

interface ProcessOptions extends SpawnOptions {
  /** Receives the output since the last start. */
  isReady(output: string): boolean | Promise<boolean>;
}

/** Returns distinct loopback ports that the system assigned and that are free now. */
export async function findFreePorts(portCount: number): Promise<number[]> {
  const probes = Array.from({ length: portCount }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(probes.map(probe => once(probe, 'listening')));
  const ports = probes.map(probe => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map(probe => once(probe.close(), 'close')));
  return ports;
}

/** A restartable child process in its own process group. */
export class ManagedProcess {
  private child: ChildProcess | null = null;

  constructor(
    private readonly command: string,
    private readonly args: string[],
    private readonly options: ProcessOptions,
  ) {}

  /** Rejects with the process's output if it exits or does not become ready. */
  async start(): Promise<void> {
    const { isReady, ...spawnOptions } = this.options;
    const child = spawn(this.command, this.args, { ...spawnOptions, detached: true });
    let output = '';
    child.stdout?.on('data', chunk => (output += chunk));
    child.stderr?.on('data', chunk => (output += chunk));
    await once(child, 'spawn');
    this.child = child;
    child.once('close', () => (this.child = null));

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady(output))) {
      if (this.child === null || Date.now() > deadlineMs) {
        await this.stop('SIGKILL');
        throw new Error(`${this.command} did not start:\n${output}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Sends `signal` to the process and its children, and waits for their exit. */
  async stop(signal: NodeJS.Signals): Promise<void> {
    const { child } = this;
    if (child?.pid !== undefined) {
      const closed = once(child, 'close');
      process.kill(-child.pid, signal);
      await closed;
    }
  }
}
