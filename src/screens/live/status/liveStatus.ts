import type { ConnectionState } from '../../../services/monitor/connectionTypes';
import type { LiveState } from '../../../services/recording/LiveState';

export type LiveStatus =
  | 'recording'
  | 'waiting'
  | 'noData'
  | 'searching'
  | 'reconnecting'
  | 'disconnected'
  | 'saveFailing'
  | 'finishing';

/** Returns the state that most needs the athlete's attention. */
export function getLiveStatus(
  connection: Pick<ConnectionState, 'status' | 'isStatusOverdue'>,
  live: Pick<LiveState, 'phase' | 'isSaveFailing'>,
): LiveStatus {
  if (connection.status === 'reconnecting') {
    return 'reconnecting';
  }
  if (live.isSaveFailing) {
    return 'saveFailing';
  }
  if (live.phase === 'finished') {
    return 'finishing';
  }
  if (connection.status !== 'connected') {
    return connection.status;
  }
  if (connection.isStatusOverdue) {
    return 'noData';
  }
  return live.phase === 'idle' ? 'waiting' : 'recording';
}
