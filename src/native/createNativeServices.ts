import { version } from '../../package.json';
import { systemClock } from '../services/platform/Clock';
import type { Services } from '../services/Services';
import { createAudioPlayer } from './audioPlayer';
import { authBrowser } from './authBrowser';
import { createBackgroundService } from './backgroundService';
import { createBleMonitorLink } from './bluetooth/bleMonitorLink';
import { defaultServerUrl } from './buildSettings.json';
import { deviceLocale } from './deviceLocale';
import { createFileAccess } from './fileAccess';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createKeyValueStore } from './keyValueStore';
import { NativePager } from './NativePager';
import { createNetworkMonitor } from './networkMonitor';
import { secretStore } from './secretStore';
import { createDatabaseOpener } from './sqliteDatabase';

/** Call once, outside React: Android's foreground task must be registered at start-up. */
export function createNativeServices(createDemoMonitor: Services['createDemoMonitor']): Services {
  return {
    buildConfig: { version, defaultServerUrl, isDevelopment: __DEV__ },
    clock: systemClock,
    openDatabase: createDatabaseOpener(),
    keyValueStore: createKeyValueStore(),
    secretStore,
    monitorLink: createBleMonitorLink(),
    createDemoMonitor,
    audioPlayer: createAudioPlayer(),
    haptics,
    keepAwake,
    backgroundService: createBackgroundService(),
    fileAccess: createFileAccess(),
    networkMonitor: createNetworkMonitor(),
    authBrowser,
    deviceLocale,
    Pager: NativePager,
  };
}
