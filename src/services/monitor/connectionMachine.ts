import type { ConnectionLogType } from '../../db/connectionLog';
import type { Exercise } from '../../domain/exercise';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { CapturePacket } from './capture';
import { startConnectAttempts } from './connectAttempts';
import {
  RETRY_PERIOD_MS,
  type ConnectionEvent,
  type ConnectionState,
  type MonitorIdentity,
} from './connectionTypes';
import { startLinkWatchdog, type LinkWatchdog } from './linkWatchdog';
import { MonitorCommandError } from './MonitorCommandError';
import type { MonitorEvent } from './monitorEvents';
import type { MonitorLink } from './MonitorLink';
import { openSession, type MonitorSession } from './pm5/session';

/** How long the app tries to reach a monitor to which it was not yet connected. */
const SEARCH_PERIOD_MS = 40_000;

type LinkState = Pick<
  ConnectionState,
  'status' | 'phase' | 'isStatusOverdue' | 'retryDeadlineMs' | 'disconnectReason'
>;

export const INITIAL_LINK_STATE: LinkState = {
  status: 'disconnected',
  phase: null,
  isStatusOverdue: false,
  retryDeadlineMs: null,
  disconnectReason: null,
};

interface ConnectionMachineOptions {
  clock: Clock;
  getInactivityTimeoutMs(): number;
  onStateChange(state: LinkState): void;
  onEvent(event: ConnectionEvent): void;
  onPacket(packet: CapturePacket): void;
  log(type: ConnectionLogType, detail?: string): void;
}

interface ConnectionMachine {
  /** Ends the current connection or search, and searches for `monitor`. */
  connect(link: MonitorLink, monitor: MonitorIdentity): void;
  disconnect(reason: ConnectionState['disconnectReason']): void;
  terminateWorkout(): Promise<void>;
  programExercise(exercise: Exercise, onProgress: (fraction: number) => void): Promise<void>;
  /** Releases the link and the timers without an event. */
  dispose(): void;
}

interface Target {
  link: MonitorLink;
  monitor: MonitorIdentity;
}

/**
 * disconnected -> searching -> connected <-> reconnecting. A deadline or `disconnect` leads from
 * any state to disconnected, which only `connect` leaves.
 */
export function createConnectionMachine(options: ConnectionMachineOptions): ConnectionMachine {
  const { clock, onEvent, onPacket, log } = options;
  let state = INITIAL_LINK_STATE;
  let active: { session: MonitorSession; watchdog: LinkWatchdog } | null = null;
  let cancelAttempts: CancelTimer | null = null;

  function setState(nextState: LinkState): void {
    state = nextState;
    options.onStateChange(state);
  }

  function releaseLink(): void {
    cancelAttempts?.();
    cancelAttempts = null;
    active?.watchdog.stop();
    active?.session.close();
    active = null;
  }

  function disconnect(reason: ConnectionState['disconnectReason']): void {
    const wasLinked = state.status === 'connected' || state.status === 'reconnecting';
    releaseLink();
    setState({ ...INITIAL_LINK_STATE, disconnectReason: reason });
    if (reason === 'notFound') {
      log(reason);
    } else if (wasLinked && reason !== null) {
      log(reason);
      onEvent({ type: 'disconnected', reason });
    }
  }

  function startAttempts(target: Target, deadlineMs: number): void {
    cancelAttempts = startConnectAttempts({
      clock,
      deadlineMs,
      openSession: () =>
        openSession({ link: target.link, monitorId: target.monitor.id, clock, onPacket, log }),
      onSuccess: session => handleConnection(target, session),
      onFirstFailure: error => log('connectFailed', String(error)),
      onExpiry: () => disconnect(state.status === 'reconnecting' ? 'retryExpired' : 'notFound'),
    });
  }

  function handleConnection(target: Target, session: MonitorSession): void {
    const type = state.status === 'reconnecting' ? 'linkRestored' : 'connected';
    const watchdog = startLinkWatchdog({
      clock,
      getInactivityTimeoutMs: options.getInactivityTimeoutMs,
      onStatusOverdue: () => {
        setState({ ...state, isStatusOverdue: true });
        log('statusOverdue');
      },
      onInactivity: () => disconnect('inactivity'),
    });
    active = { session, watchdog };
    setState({ ...INITIAL_LINK_STATE, status: 'connected' });
    log(type, target.monitor.name);
    onEvent({ type });
    session.start({ onEvent: handleMonitorEvent, onLinkLost: () => handleLinkLoss(target) });
  }

  function handleMonitorEvent(event: MonitorEvent): void {
    if (event.type !== 'status') {
      onEvent(event);
      return;
    }
    if (state.phase !== event.status.phase || state.isStatusOverdue) {
      setState({ ...state, phase: event.status.phase, isStatusOverdue: false });
    }
    onEvent(event);
    active?.watchdog.recordStatus(event.status);
  }

  function handleLinkLoss(target: Target): void {
    const retryDeadlineMs = clock.getMonotonicMs() + RETRY_PERIOD_MS;
    releaseLink();
    startAttempts(target, retryDeadlineMs);
    setState({ ...INITIAL_LINK_STATE, status: 'reconnecting', retryDeadlineMs });
    log('linkLost');
    onEvent({ type: 'linkLost' });
  }

  function runCommand(command: (session: MonitorSession) => Promise<void>): Promise<void> {
    if (active === null) {
      return Promise.reject(new MonitorCommandError('linkLost', `The link is ${state.status}`));
    }
    active.watchdog.recordActivity();
    return command(active.session);
  }

  return {
    connect: (link, monitor) => {
      if (state.status !== 'disconnected') {
        disconnect('user');
      }
      startAttempts({ link, monitor }, clock.getMonotonicMs() + SEARCH_PERIOD_MS);
      setState({ ...INITIAL_LINK_STATE, status: 'searching' });
    },
    disconnect,
    terminateWorkout: () => runCommand(session => session.terminateWorkout()),
    programExercise: (exercise, onProgress) =>
      runCommand(session => session.programExercise(exercise, onProgress)),
    dispose: releaseLink,
  };
}
