import { DeviceEventEmitter } from 'react-native';
import { createNetworkMonitor } from '../networkMonitor';
import { flushPromises } from './fakePlatform';

// The library's JavaScript, which contains the reachability check, runs on a fake native module.
jest.mock(
  '../../../node_modules/@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    __esModule: true,
    default: {
      configure: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
  }),
);
jest.useFakeTimers();

beforeEach(() => {
  global.fetch = jest.fn(async () => ({ status: 204 }));
});

it('makes no network request', async () => {
  const unsubscribe = createNetworkMonitor().subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(120_000);
  unsubscribe();
  expect(global.fetch).not.toHaveBeenCalled();
});

it('reports the current state and then a change', async () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});
