import type { SqlDatabase } from '../../../src/db/SqlDatabase';
import type { MonitorLink } from '../../../src/services/monitor/MonitorLink';
import type { Clock } from '../../../src/services/platform/Clock';
import type { Services } from '../../../src/services/Services';
import { createMemoryStore } from '../../node/memoryStore';

function rejectCall(): never {
  throw new Error('This service is not available in a replay');
}

function ignoreCall(): void {}

/** Returns services without a screen, sound or network. */
export function createReplayServices(
  clock: Clock,
  database: SqlDatabase,
  monitorLink: MonitorLink,
): Services {
  return {
    buildConfig: { version: 'replay', defaultServerUrl: null, isDevelopment: true },
    clock,
    openDatabase: async () => database,
    keyValueStore: createMemoryStore(),
    secretStore: createMemoryStore(),
    monitorLink,
    createDemoMonitor: rejectCall,
    audioPlayer: { play: ignoreCall },
    haptics: { trigger: ignoreCall },
    keepAwake: { activate: ignoreCall, deactivate: ignoreCall },
    backgroundService: { start: async () => undefined, stop: async () => undefined },
    fileAccess: { pickFiles: rejectCall, shareFile: rejectCall, shareText: rejectCall },
    networkMonitor: { subscribe: () => ignoreCall },
    authBrowser: { redirectUri: '', authorize: rejectCall },
    deviceLocale: { getLanguageTags: () => ['en'] },
    Pager: rejectCall,
  };
}
