import type {
  BluetoothState,
  ConnectOptions,
  MonitorConnection,
  MonitorLink,
} from '../../src/services/monitor/MonitorLink';
import { CHARACTERISTIC, getShortId } from '../../src/services/monitor/pm5/characteristics';
import { MAX_WRITE_LENGTH } from '../../src/services/monitor/pm5/csafe';
import { waitFor, type Clock } from '../../src/services/platform/Clock';
import { createEmitter } from '../../src/utils/emitter';
import { listMonitorAdvertisements, OTHER_DEVICE } from './advertisements';
import type { CommandResponder } from './commandResponder';
import { MACHINE_PROFILES } from './machines';
import type { Notification } from './packetFields';
import type { SimulatorSettings } from './settings';

const ADVERTISING_INTERVAL_MS = 250;
const RESPONSE_LATENCY_MS = 150;
const FIRMWARE_REVISION = '8200-000372-178.069';
const ALL_CHARACTERISTICS: string[] = Object.values(CHARACTERISTIC);
const MISSING_ON_OLD_FIRMWARE: string[] = [CHARACTERISTIC.forceCurve];

interface LinkOptions {
  clock: Clock;
  getSettings(): SimulatorSettings;
  respondToCommand: CommandResponder;
}

/** What the app has done with the link. */
export interface LinkActivity {
  connectedMonitorId: string | null;
  connectAttemptCount: number;
  isScanning: boolean;
  scanCount: number;
  promptCount: number;
  /** The byte that the app last wrote to the status interval characteristic. */
  requestedStatusInterval: number | null;
  /** The state for which the app last opened the system settings. */
  openedSettingsFor: BluetoothState | null;
}

interface SimulatedLink {
  link: MonitorLink;
  activity: LinkActivity;
  notify(notification: Notification): void;
  /** Reports a new Bluetooth state, and drops a connection that the settings no longer allow. */
  handleSettingsChange(): void;
}

interface Client {
  listeners: Map<string, (bytes: Uint8Array) => void>;
  onLinkLost(): void;
}

export function createSimulatedLink(options: LinkOptions): SimulatedLink {
  const { clock, getSettings, respondToCommand } = options;
  const bluetoothStates = createEmitter<BluetoothState>();
  const activity: LinkActivity = {
    connectedMonitorId: null,
    connectAttemptCount: 0,
    isScanning: false,
    scanCount: 0,
    promptCount: 0,
    requestedStatusInterval: null,
    openedSettingsFor: null,
  };
  let client: Client | null = null;

  function isInRange(monitorId: string | null): boolean {
    return listMonitorAdvertisements(getSettings()).some(({ id }) => id === monitorId);
  }

  function removeClient(): void {
    client = null;
    activity.connectedMonitorId = null;
  }

  function createConnection(owner: Client): MonitorConnection {
    function sendResponse(chunk: Uint8Array): void {
      if (client === owner) {
        owner.listeners.get(CHARACTERISTIC.response)?.(chunk);
      }
    }

    return {
      hasCharacteristic: uuid =>
        ALL_CHARACTERISTICS.includes(getShortId(uuid)) &&
        !(getSettings().isOldFirmware && MISSING_ON_OLD_FIRMWARE.includes(getShortId(uuid))),
      read: async uuid =>
        getShortId(uuid) === CHARACTERISTIC.machineType
          ? Uint8Array.of(MACHINE_PROFILES[getSettings().model].modelCode)
          : Uint8Array.from([...FIRMWARE_REVISION].map(character => character.charCodeAt(0))),
      write: async (uuid, bytes) => {
        if (client !== owner) {
          throw new Error('The monitor is not connected');
        }
        if (bytes.length > MAX_WRITE_LENGTH) {
          throw new Error(`A write of ${bytes.length} bytes exceeds ${MAX_WRITE_LENGTH}`);
        }
        if (getShortId(uuid) === CHARACTERISTIC.statusInterval) {
          activity.requestedStatusInterval = bytes[0];
          return;
        }
        const chunks = respondToCommand(bytes);
        clock.startTimer(() => chunks.forEach(sendResponse), RESPONSE_LATENCY_MS);
      },
      subscribe: (uuid, listener) => owner.listeners.set(getShortId(uuid), listener),
      disconnect: async () => {
        if (client === owner) {
          removeClient();
        }
      },
    };
  }

  async function connect(id: string, connectOptions: ConnectOptions): Promise<MonitorConnection> {
    const deadlineMs = clock.getMonotonicMs() + connectOptions.timeoutMs;
    activity.connectAttemptCount += 1;
    while (getSettings().bluetoothState === 'ready') {
      // A monitor accepts one app at a time.
      if (isInRange(id) && client === null) {
        client = { listeners: new Map(), onLinkLost: connectOptions.onLinkLost };
        activity.connectedMonitorId = id;
        return createConnection(client);
      }
      if (clock.getMonotonicMs() >= deadlineMs) {
        throw new Error(`No connection within ${connectOptions.timeoutMs} ms`);
      }
      await waitFor(clock, ADVERTISING_INTERVAL_MS);
    }
    throw new Error(`Bluetooth is ${getSettings().bluetoothState}`);
  }

  const startScan: MonitorLink['startScan'] = (onAdvertisement, onError) => {
    let cancelTimer = clock.startTimer(sendAdvertisements, ADVERTISING_INTERVAL_MS);
    function sendAdvertisements(): void {
      if (getSettings().isScanFailing) {
        onError(new Error('The scan could not be started'));
        return;
      }
      cancelTimer = clock.startTimer(sendAdvertisements, ADVERTISING_INTERVAL_MS);
      [OTHER_DEVICE, ...listMonitorAdvertisements(getSettings())]
        .filter(({ id }) => id !== activity.connectedMonitorId)
        .forEach(onAdvertisement);
    }
    activity.isScanning = true;
    activity.scanCount += 1;
    return () => {
      activity.isScanning = false;
      cancelTimer();
    };
  };

  return {
    activity,
    link: {
      getState: async () => getSettings().bluetoothState,
      requestAccess: async () => {
        activity.promptCount += 1;
        return getSettings().bluetoothState;
      },
      subscribeToState: bluetoothStates.subscribe,
      openSystemSettings: async state => {
        activity.openedSettingsFor = state;
      },
      startScan,
      connect,
    },
    notify: ({ characteristic, bytes }) =>
      client?.listeners.get(characteristic)?.(Uint8Array.from(bytes)),
    handleSettingsChange: () => {
      const { bluetoothState } = getSettings();
      bluetoothStates.emit(bluetoothState);
      if (
        client !== null &&
        (bluetoothState !== 'ready' || !isInRange(activity.connectedMonitorId))
      ) {
        const { onLinkLost } = client;
        removeClient();
        onLinkLost();
      }
    },
  };
}
