import { AppState, Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type { BackgroundNotice, BackgroundService } from '../services/platform/device';
import { checkBluetoothPermission } from './bluetooth/bluetoothPermission';
import wakeLock from './specs/NativeWakeLock';

const NOTIFICATION_ID = 'recording';
const CHANNEL_ID = 'recording';

async function displayServiceNotification(notice: BackgroundNotice): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: notice.channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: notice.title,
    body: notice.body,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  });
}

function createForegroundService(): BackgroundService {
  let requestedNotice: BackgroundNotice | null = null;
  let displayedNotice: BackgroundNotice | null = null;
  let finishTask: (() => void) | null = null;
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function canStartService(): Promise<boolean> {
    // Android 14 throws inside a connectedDevice service that lacks the Bluetooth permission (as
    // in demo mode), and Android 12 refuses to start a service from the background.
    return (await checkBluetoothPermission()) === 'granted' && AppState.currentState === 'active';
  }

  async function applyRequest(): Promise<void> {
    const notice = requestedNotice;
    if (notice === displayedNotice) {
      return;
    }
    if (notice === null) {
      displayedNotice = null;
      wakeLock?.release();
      await notifee.stopForegroundService();
      finishTask?.();
    } else if (await canStartService()) {
      await displayServiceNotification(notice);
      displayedNotice = notice;
      // The service alone lets the CPU suspend, which stops monotonic time and the retry timers.
      wakeLock?.acquire();
    }
  }

  /** Updates run one at a time, so that a stop cannot overtake a start. */
  function queueUpdate(): Promise<void> {
    const update = lastUpdate.then(applyRequest, applyRequest);
    lastUpdate = update;
    return update;
  }

  // JavaScript timers run in the background for as long as this task is pending.
  notifee.registerForegroundService(async () => {
    if (requestedNotice !== null) {
      await new Promise<void>(resolve => (finishTask = resolve));
    }
  });
  // The library requires a handler. A press opens the app without one.
  notifee.onBackgroundEvent(() => Promise.resolve());
  AppState.addEventListener('change', () => {
    queueUpdate().catch(error => console.warn('Cannot update the foreground service', error));
  });

  return {
    start: notice => {
      requestedNotice = notice;
      return queueUpdate();
    },
    stop: () => {
      requestedNotice = null;
      return queueUpdate();
    },
  };
}

/** iOS needs no service: its Bluetooth background mode resumes the app for each packet. */
export function createBackgroundService(): BackgroundService {
  return Platform.OS === 'android'
    ? createForegroundService()
    : { start: () => Promise.resolve(), stop: () => Promise.resolve() };
}
