import type { Unsubscribe } from '../../utils/emitter';

/** `denied` can still be requested; `blocked` can be changed only in the system settings. */
export type BluetoothState = 'ready' | 'off' | 'denied' | 'blocked' | 'unsupported';

export interface Advertisement {
  id: string;
  name: string | null;
  /** Full UUIDs in lower case. */
  serviceUuids: string[];
  rssi: number | null;
}

/** Characteristics are identified by their full UUID in lower case. */
export interface MonitorConnection {
  hasCharacteristic(uuid: string): boolean;
  read(uuid: string): Promise<Uint8Array>;
  /** Writes with response. */
  write(uuid: string, bytes: Uint8Array): Promise<void>;
  /** Delivers notifications until the connection ends. */
  subscribe(uuid: string, listener: (bytes: Uint8Array) => void): void;
  disconnect(): Promise<void>;
}

export interface ConnectOptions {
  timeoutMs: number;
  /** Called at most once, when an established link is lost; not after `disconnect()`. */
  onLinkLost(): void;
}

/** A Bluetooth LE central that transports bytes and knows nothing of the monitor's protocol. */
export interface MonitorLink {
  /** Never shows a permission prompt. */
  getState(): Promise<BluetoothState>;
  /** Shows the permission prompt if the system allows it. */
  requestAccess(): Promise<BluetoothState>;
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Opens the system settings page on which the user can fix `state`. */
  openSystemSettings(state: BluetoothState): Promise<void>;
  /** Scans without a filter until the returned function is called. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Connects by id and discovers the services; rejects after `timeoutMs`. */
  connect(id: string, options: ConnectOptions): Promise<MonitorConnection>;
}
