import { AppState, Linking, Platform } from 'react-native';
import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import type {
  Advertisement,
  BluetoothState,
  MonitorLink,
} from '../../services/monitor/MonitorLink';
import { createEmitter } from '../../utils/emitter';
import { openBleConnection } from './bleConnection';
import { checkBluetoothPermission, requestBluetoothPermission } from './bluetoothPermission';

const STATE_BY_ADAPTER_STATE: Record<Exclude<State, State.Unknown>, BluetoothState> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'blocked',
  [State.Unsupported]: 'unsupported',
};

/** A new iOS manager reports `Unknown` until the system has answered. */
function waitForAdapterState(manager: BleManager): Promise<BluetoothState> {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown) {
        subscription.remove();
        resolve(STATE_BY_ADAPTER_STATE[state]);
      }
    }, true);
  });
}

function convertToAdvertisement(device: Device): Advertisement {
  return {
    id: device.id,
    // iOS caches `name`; `localName` is what the device advertises now.
    name: device.localName ?? device.name,
    serviceUuids: (device.serviceUUIDs ?? []).map(uuid => uuid.toLowerCase()),
    rssi: device.rssi,
  };
}

export function createBleMonitorLink(): MonitorLink {
  const stateChanges = createEmitter<BluetoothState>();
  let manager: BleManager | null = null;
  let lastState: BluetoothState | null = null;
  // Android reveals a blocked permission only in the result of a request.
  let isRequestBlocked = false;

  /** Created on first use, because creating it shows the permission prompt on iOS. */
  function getManager(): BleManager {
    if (!manager) {
      manager = new BleManager();
      manager.onStateChange(refreshState);
    }
    return manager;
  }

  async function readState(): Promise<BluetoothState> {
    const permission = await checkBluetoothPermission();
    if (permission === 'granted') {
      return waitForAdapterState(getManager());
    }
    return isRequestBlocked ? 'blocked' : permission;
  }

  async function refreshState(): Promise<BluetoothState> {
    const state = await readState();
    if (state !== lastState) {
      lastState = state;
      stateChanges.emit(state);
    }
    return state;
  }

  return {
    getState: refreshState,
    requestAccess: async () => {
      if ((await checkBluetoothPermission()) === 'denied') {
        isRequestBlocked = (await requestBluetoothPermission()) === 'blocked';
      }
      return refreshState();
    },
    subscribeToState: listener => {
      const unsubscribe = stateChanges.subscribe(listener);
      // A permission granted in the system settings raises no event of its own.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void refreshState();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
    // iOS has no public link to its Bluetooth page.
    openSystemSettings: state =>
      state === 'off' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : Linking.openSettings(),
    startScan: (onAdvertisement, onError) => {
      // Without duplicates, iOS reports neither a later scan response nor a change of signal.
      const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
      getManager()
        .startDeviceScan(null, options, (error, device) => {
          if (error) {
            onError(error);
          } else if (device) {
            onAdvertisement(convertToAdvertisement(device));
          }
        })
        .catch(onError);
      return () => {
        getManager().stopDeviceScan().catch(onError);
      };
    },
    connect: (id, options) => openBleConnection(getManager(), id, options),
  };
}
