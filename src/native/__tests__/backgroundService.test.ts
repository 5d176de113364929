import notifee from 'react-native-notify-kit';
import validateChannel from 'react-native-notify-kit/src/validators/validateAndroidChannel';
import validateNotification from 'react-native-notify-kit/src/validators/validateAndroidNotification';
import { createBackgroundService } from '../backgroundService';
import wakeLock from '../specs/NativeWakeLock';
import { resetPermissions } from './fakePermissions';
import { flushPromises, setAppState, setPlatform } from './fakePlatform';

jest.mock('react-native-permissions', () => require('./fakePermissions'));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/src/types/NotificationAndroid'),
  default: {},
}));
jest.mock('../specs/NativeWakeLock', () => ({ __esModule: true, default: {} }));
jest.useFakeTimers();

const NOTICE = { channelName: 'Workouts', title: 'Recording', body: 'Tap to return' };

let notification;
let isTaskPending;
let isWakeLockHeld;

beforeEach(() => {
  setPlatform('android');
  resetPermissions('granted');
  notification = null;
  isTaskPending = false;
  isWakeLockHeld = false;
  Object.assign(wakeLock, {
    acquire: () => (isWakeLockHeld = true),
    release: () => (isWakeLockHeld = false),
  });
  let runTask;
  Object.assign(notifee, {
    registerForegroundService: runner => (runTask = runner),
    onBackgroundEvent: jest.fn(),
    createChannel: async channel => validateChannel(channel).id,
    displayNotification: jest.fn(async displayed => {
      notification = { ...displayed, android: validateNotification(displayed.android) };
      isTaskPending = true;
      runTask().then(() => (isTaskPending = false));
    }),
    stopForegroundService: async () => (notification = null),
  });
});

it('starts a connectedDevice service with the given text', async () => {
  await createBackgroundService().start(NOTICE);
  expect(notification).toMatchObject({
    title: 'Recording',
    body: 'Tap to return',
    android: { asForegroundService: true, foregroundServiceTypes: [16] },
  });
});

it('keeps the headless task pending until it is stopped', async () => {
  const service = createBackgroundService();
  await service.start(NOTICE);
  await setAppState('background');
  expect(isTaskPending).toBe(true);
  await service.stop();
  await flushPromises();
  expect({ isTaskPending, notification }).toEqual({ isTaskPending: false, notification: null });
});

it('holds the wake lock until it is stopped', async () => {
  const service = createBackgroundService();
  await service.start(NOTICE);
  expect(isWakeLockHeld).toBe(true);
  await service.stop();
  expect(isWakeLockHeld).toBe(false);
});

it('holds no wake lock after a failed start', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
  await expect(createBackgroundService().start(NOTICE)).rejects.toThrow('refused');
  expect(isWakeLockHeld).toBe(false);
});

it('stops a service whose start is still in progress', async () => {
  const service = createBackgroundService();
  const started = service.start(NOTICE);
  await Promise.resolve();
  await Promise.all([started, service.stop()]);
  await flushPromises();
  expect({ isTaskPending, notification }).toEqual({ isTaskPending: false, notification: null });
});

it('defers a start from the background until the app is in front', async () => {
  const service = createBackgroundService();
  await setAppState('background');
  await service.start(NOTICE);
  expect(notification).toBeNull();
  await setAppState('active');
  expect(notification.title).toBe('Recording');
});

it('starts after an earlier start failed', async () => {
  const service = createBackgroundService();
  notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
  await expect(service.start(NOTICE)).rejects.toThrow('refused');
  await service.start(NOTICE);
  expect(notification.title).toBe('Recording');
});

it('does not start without the Bluetooth permission', async () => {
  resetPermissions('denied');
  await createBackgroundService().start(NOTICE);
  expect(notification).toBeNull();
});

it('shows no notification on iOS', async () => {
  setPlatform('ios');
  await createBackgroundService().start(NOTICE);
  expect(notification).toBeNull();
});
