/** `rejected` also covers a workout that was acknowledged but not loaded. */
export type CommandFailure = 'rejected' | 'timeout' | 'linkLost';

export class MonitorCommandError extends Error {
  constructor(
    readonly reason: CommandFailure,
    message: string,
  ) {
    super(message);
    this.name = 'MonitorCommandError';
  }
}
