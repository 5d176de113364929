import { Linking } from 'react-native';
import { createBleMonitorLink } from '../bluetooth/bleMonitorLink';
import {
  adapter,
  CHARACTERISTIC_UUID,
  dropLink,
  resetAdapter,
  setAdapterState,
} from './fakeBlePlx';
import { permissionState, resetPermissions } from './fakePermissions';
import { flushPromises, setAppState, setPlatform } from './fakePlatform';

jest.mock('react-native-ble-plx', () => require('./fakeBlePlx'));
jest.mock('react-native-permissions', () => require('./fakePermissions'));
jest.useFakeTimers();

let link;

beforeEach(() => {
  jest.clearAllTimers();
  setPlatform('ios');
  resetAdapter();
  resetPermissions('granted');
  link = createBleMonitorLink();
});

describe('permission', () => {
  beforeEach(() => resetPermissions('denied'));

  it('reads the state on iOS without a prompt or a manager', async () => {
    link.subscribeToState(jest.fn());
    expect(await link.getState()).toBe('denied');
    expect(permissionState.prompts).toEqual([]);
    expect(adapter.managerCount).toBe(0);
  });

  it.each([
    [30, ['ACCESS_FINE_LOCATION', 'notifications']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'notifications']],
  ])('requests on Android API %i only %j', async (version, expectedPrompts) => {
    setPlatform('android', version);
    expect(await link.requestAccess()).toBe('ready');
    expect(permissionState.prompts).toEqual(expectedPrompts);
  });

  it('remembers a block that an Android check does not report', async () => {
    setPlatform('android');
    permissionState.answer = 'blocked';
    await link.requestAccess();
    expect(await link.getState()).toBe('blocked');
  });

  it('reports off, not unsupported, after an iOS grant with the adapter off', async () => {
    adapter.state = 'PoweredOff';
    permissionState.requestResult = 'unavailable';
    expect(await link.requestAccess()).toBe('off');
  });

  it('reports a grant from the system settings when the app returns', async () => {
    const listener = jest.fn();
    await link.getState();
    link.subscribeToState(listener);
    permissionState.status = 'granted';
    await setAppState('active');
    expect(listener.mock.calls).toEqual([['ready']]);
  });
});

describe('adapter state', () => {
  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unauthorized', 'blocked'],
    ['Unsupported', 'unsupported'],
  ])('waits while it is Unknown, then maps %s to %s', async (adapterState, expectedState) => {
    adapter.state = 'Unknown';
    const state = link.getState();
    await flushPromises();
    setAdapterState(adapterState);
    expect(await state).toBe(expectedState);
  });

  it('reports a change once', async () => {
    const listener = jest.fn();
    await link.getState();
    link.subscribeToState(listener);
    setAdapterState('Resetting');
    setAdapterState('PoweredOff');
    await flushPromises();
    expect(listener.mock.calls).toEqual([['off']]);
  });

  it('opens the Bluetooth settings on Android when the adapter is off', async () => {
    setPlatform('android');
    await link.openSystemSettings('off');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });
});

describe('scan', () => {
  it('prefers the advertised name and lowers the case of UUIDs', () => {
    const listener = jest.fn();
    link.startScan(listener, jest.fn());
    const device = { id: 'a', name: 'cached', localName: 'PM5 1', serviceUUIDs: ['CE'], rssi: -60 };
    adapter.scanListener(null, device);
    expect(listener).toHaveBeenCalledWith({
      id: 'a',
      name: 'PM5 1',
      serviceUuids: ['ce'],
      rssi: -60,
    });
  });

  it('reports an error', () => {
    const onError = jest.fn();
    const error = new Error('Location services are disabled');
    link.startScan(jest.fn(), onError);
    adapter.scanListener(error, null);
    expect(onError).toHaveBeenCalledWith(error);
  });

  it('stops when the returned function is called', () => {
    link.startScan(jest.fn(), jest.fn())();
    expect(adapter.scanListener).toBeNull();
  });
});

describe('connection', () => {
  let onLinkLost;
  const connect = () => link.connect('a', { timeoutMs: 3000, onLinkLost });

  beforeEach(() => {
    onLinkLost = jest.fn();
  });

  it('writes and reads bytes as Base64', async () => {
    const connection = await connect();
    await connection.write(CHARACTERISTIC_UUID, Uint8Array.of(0xf1, 0x00, 0xff, 0xf2));
    expect(adapter.value).toBe('8QD/8g==');
    expect([...(await connection.read(CHARACTERISTIC_UUID))]).toEqual([0xf1, 0x00, 0xff, 0xf2]);
  });

  it('delivers notifications until the link is lost', async () => {
    const listener = jest.fn();
    (await connect()).subscribe(CHARACTERISTIC_UUID, listener);
    adapter.notificationListener(null, { value: 'AQI=' });
    dropLink();
    adapter.notificationListener(null, { value: 'AwQ=' });
    expect(listener.mock.calls).toEqual([[Uint8Array.of(1, 2)]]);
  });

  it('names a characteristic that the device lacks', async () => {
    const connection = await connect();
    expect(connection.hasCharacteristic('absent')).toBe(false);
    await expect(connection.read('absent')).rejects.toThrow('no characteristic absent');
  });

  it.each(['connectDelayMs', 'discoveryDelayMs'])(
    'cancels an attempt whose %s exceeds the timeout',
    async delayName => {
      adapter[delayName] = 60_000;
      const outcome = connect().catch(error => error.message);
      await jest.advanceTimersByTimeAsync(3000);
      expect(await outcome).toContain('timed out after 3000 ms');
      expect(adapter.link).toBe('none');
      expect(onLinkLost).not.toHaveBeenCalled();
    },
  );

  it('keeps an attempt pending while the iOS app is in the background', async () => {
    await setAppState('background');
    adapter.connectDelayMs = 60_000;
    const connection = connect();
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await connection).hasCharacteristic(CHARACTERISTIC_UUID)).toBe(true);
  });

  it('reports one loss when the adapter turns off and the device then disconnects', async () => {
    await connect();
    setAdapterState('PoweredOff');
    expect(onLinkLost).toHaveBeenCalledTimes(1);
    dropLink();
    expect(onLinkLost).toHaveBeenCalledTimes(1);
  });

  it('reports no loss after disconnect()', async () => {
    await (await connect()).disconnect();
    expect(adapter.link).toBe('none');
    expect(onLinkLost).not.toHaveBeenCalled();
  });

  it('leaves a newer connection open when a lost one is disconnected', async () => {
    const lostConnection = await connect();
    dropLink();
    await connect();
    await lostConnection.disconnect();
    expect(adapter.link).toBe('connected');
  });
});
