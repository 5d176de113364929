import { fromByteArray, toByteArray } from 'base64-js';
import { AppState, Platform } from 'react-native';
import { State, type BleManager, type Characteristic, type Device } from 'react-native-ble-plx';
import type { ConnectOptions, MonitorConnection } from '../../services/monitor/MonitorLink';

type CharacteristicsByUuid = Map<string, Characteristic>;

/**
 * iOS suspends a background app that has no link, and resumes it only when a pending connection
 * completes. An attempt that timed out there would be the last until the phone is unlocked.
 */
function mustKeepAttemptPending(): boolean {
  return Platform.OS === 'ios' && AppState.currentState === 'background';
}

function applyAttemptTimeout<Result>(attempt: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setInterval(() => {
      if (!mustKeepAttemptPending()) {
        clearInterval(timer);
        reject(new Error(`Connection attempt timed out after ${timeoutMs} ms`));
      }
    }, timeoutMs);
    attempt.finally(() => clearInterval(timer)).then(resolve, reject);
  });
}

async function discoverCharacteristics(device: Device): Promise<CharacteristicsByUuid> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map(service => service.characteristics()));
  return new Map(characteristics.flat().map(item => [item.uuid.toLowerCase(), item]));
}

/** Ends the link or the pending attempt. The library rejects if there is neither. */
async function cancelConnection(manager: BleManager, id: string): Promise<void> {
  await Promise.allSettled([manager.cancelDeviceConnection(id)]);
}

function createConnection(
  manager: BleManager,
  id: string,
  characteristics: CharacteristicsByUuid,
  onLinkLost: () => void,
): MonitorConnection {
  let isOpen = true;
  const subscriptions = [
    manager.onDeviceDisconnected(id, handleLinkLoss),
    // Core Bluetooth does not always report a disconnection when the adapter is turned off.
    manager.onStateChange(state => state !== State.PoweredOn && handleLinkLoss()),
  ];

  function closeConnection(): void {
    isOpen = false;
    subscriptions.forEach(subscription => subscription.remove());
  }

  function handleLinkLoss(): void {
    if (isOpen) {
      closeConnection();
      onLinkLost();
    }
  }

  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristics.get(uuid);
    if (!characteristic) {
      throw new Error(`The device has no characteristic ${uuid}`);
    }
    return characteristic;
  }

  return {
    hasCharacteristic: uuid => characteristics.has(uuid),
    read: async uuid => toByteArray((await getCharacteristic(uuid).read()).value ?? ''),
    write: async (uuid, bytes) => {
      await getCharacteristic(uuid).writeWithResponse(fromByteArray(bytes));
    },
    subscribe: (uuid, listener) => {
      // The library ends the subscription with an error when the link ends. An error on a live
      // link concerns this characteristic alone; the caller detects it by the missing packets.
      getCharacteristic(uuid).monitor((_error, notification) => {
        if (isOpen && notification?.value) {
          listener(toByteArray(notification.value));
        }
      });
    },
    disconnect: async () => {
      // After a link loss, `id` may already belong to a newer connection.
      if (isOpen) {
        closeConnection();
        await cancelConnection(manager, id);
      }
    },
  };
}

/** `options.timeoutMs` covers discovery too, which the library's own timeout does not. */
export async function openBleConnection(
  manager: BleManager,
  id: string,
  options: ConnectOptions,
): Promise<MonitorConnection> {
  try {
    const attempt = manager.connectToDevice(id).then(discoverCharacteristics);
    const characteristics = await applyAttemptTimeout(attempt, options.timeoutMs);
    return createConnection(manager, id, characteristics, options.onLinkLost);
  } catch (error) {
    await cancelConnection(manager, id);
    throw error;
  }
}
