// A fake of react-native-ble-plx with one device, which has one characteristic.

export const { State, ScanMode } = jest.requireActual('react-native-ble-plx/src/TypeDefinition');

export const CHARACTERISTIC_UUID = 'ce060031-43e5-11e4-916c-0800200c9a66';

export const adapter = {};

export function resetAdapter() {
  Object.assign(adapter, {
    state: State.PoweredOn,
    managerCount: 0,
    stateListeners: new Set(),
    disconnectionListeners: new Set(),
    scanListener: null,
    notificationListener: null,
    link: 'none',
    connectDelayMs: 0,
    discoveryDelayMs: 0,
    value: null,
  });
}

export function setAdapterState(state) {
  adapter.state = state;
  [...adapter.stateListeners].forEach(listener => listener(state));
}

export function dropLink() {
  adapter.link = 'none';
  adapter.notificationListener?.(new Error('Device was disconnected'), null);
  [...adapter.disconnectionListeners].forEach(listener => listener(null));
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

async function waitForDelay(delayMs) {
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
}

const characteristic = {
  uuid: CHARACTERISTIC_UUID.toUpperCase(),
  read: async () => ({ value: adapter.value }),
  writeWithResponse: async value => (adapter.value = value),
  monitor: listener => (adapter.notificationListener = listener),
};

const device = {
  discoverAllServicesAndCharacteristics: () => waitForDelay(adapter.discoveryDelayMs),
  services: async () => [{ characteristics: async () => [characteristic] }],
};

export class BleManager {
  constructor() {
    adapter.managerCount++;
  }

  onStateChange(listener, emitCurrentState) {
    if (emitCurrentState) {
      void Promise.resolve(adapter.state).then(listener);
    }
    return addListener(adapter.stateListeners, listener);
  }

  onDeviceDisconnected(_id, listener) {
    return addListener(adapter.disconnectionListeners, listener);
  }

  async startDeviceScan(_uuids, _options, listener) {
    adapter.scanListener = listener;
  }

  async stopDeviceScan() {
    adapter.scanListener = null;
  }

  async connectToDevice() {
    adapter.link = 'pending';
    await waitForDelay(adapter.connectDelayMs);
    if (adapter.link !== 'pending') {
      throw new Error('Operation was cancelled');
    }
    adapter.link = 'connected';
    return device;
  }

  async cancelDeviceConnection() {
    if (adapter.link === 'none') {
      throw new Error('Device is not connected');
    }
    dropLink();
  }
}
