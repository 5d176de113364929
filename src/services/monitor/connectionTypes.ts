import type { Exercise } from '../../domain/exercise';
import type { MachineType } from '../../domain/workout';
import type { Unsubscribe } from '../../utils/emitter';
import type { MachineModel } from './DemoMonitor';
import type { MonitorEvent, MonitorPhase } from './monitorEvents';
import type { BluetoothState } from './MonitorLink';

export const RETRY_INTERVAL_MS = 3_000;
export const RETRY_PERIOD_MS = 180_000;

/** `searching` covers every attempt to connect that does not follow a link loss. */
export type ConnectionStatus = 'disconnected' | 'searching' | 'connected' | 'reconnecting';

export type DisconnectReason = 'user' | 'inactivity' | 'retryExpired';

export interface MonitorIdentity {
  id: string;
  name: string;
}

export interface NearbyMonitor extends MonitorIdentity {
  rssi: number | null;
}

export interface ConnectionState {
  status: ConnectionStatus;
  /** The monitor in use or being searched for, else the last one used; null on first use. */
  monitor: MonitorIdentity | null;
  /** The last real monitor, to which the app connects at launch. */
  lastMonitor: MonitorIdentity | null;
  /** True from the start of demo mode until it is left, also after a disconnection. */
  isDemo: boolean;
  /** Last reported by `monitor`; kept across restarts. */
  machineType: MachineType | null;
  dragFactor: number | null;
  /** Null unless connected and a status has arrived. */
  phase: MonitorPhase | null;
  /** True while connected with no status for 5 s. */
  isStatusOverdue: boolean;
  /** While reconnecting: the `Clock.getMonotonicMs()` value at which retries stop. */
  retryDeadlineMs: number | null;
  /** While disconnected: why. `notFound` ends a search that never connected. */
  disconnectReason: DisconnectReason | 'notFound' | null;
  /** Null until it has been read. */
  bluetoothState: BluetoothState | null;
  scanStatus: 'idle' | 'scanning' | 'finished' | 'failed';
  /** Strongest signal first. */
  nearbyMonitors: NearbyMonitor[];
}

/** After `linkLost` comes `linkRestored` or `disconnected`. */
type LinkEvent =
  | { type: 'connected' }
  | { type: 'linkLost' }
  | { type: 'linkRestored' }
  | { type: 'disconnected'; reason: DisconnectReason };

export type ConnectionEvent = MonitorEvent | LinkEvent;

export interface ConnectionActions {
  /** Delivers each event synchronously, after the state has been updated for it. */
  subscribeToEvents(listener: (event: ConnectionEvent) => void): Unsubscribe;
  /** Starts a search for `monitor`, by default the last one. Leaves demo mode. */
  connect(monitor?: MonitorIdentity): void;
  /** Also cancels a search and leaves demo mode. */
  disconnect(): void;
  forgetMonitor(): Promise<void>;
  startDemo(model: MachineModel): void;
  /** Makes the demo athlete row; does nothing outside demo mode. */
  startDemoRowing(): void;
  /** Shows the permission prompt if the system allows it. */
  requestBluetoothAccess(): Promise<void>;
  /** Reads the state again without a prompt, as after a visit to the system settings. */
  refreshBluetoothState(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  /** Fills `nearbyMonitors`, and stops by itself after 30 s. */
  startScan(): void;
  stopScan(): void;
  /** Returns the latest packets of this launch as a capture; empty if there are none. */
  exportCapture(): string;
  /** Ends the monitor's workout. Rejects with a `MonitorCommandError`. */
  terminateWorkout(): Promise<void>;
  /**
   * Ends any running workout, loads `exercise` and verifies it from the status.
   * `onProgress` receives a fraction from 0 to 1. Rejects with a `MonitorCommandError`.
   */
  programExercise(exercise: Exercise, onProgress?: (fraction: number) => void): Promise<void>;
}
