import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import { createManualClock, type ManualClock } from '../dev/node/manualClock';
import { createMemoryStore } from '../dev/node/memoryStore';
import { createMigratedDatabase } from '../dev/node/nodeDatabase';
import { createDemoMonitor } from '../dev/simulator/createDemoMonitor';
import type { MonitorLink } from '../src/services/monitor/MonitorLink';
import type { PagerProps } from '../src/services/platform/Pager';
import type { Services } from '../src/services/Services';

export interface TestServices extends Services {
  clock: ManualClock;
}

function TestPager({ children, onPageSelected, ref }: PagerProps): ReactElement {
  useImperativeHandle(ref, () => ({ setPage: onPageSelected }));
  return <View>{children}</View>;
}

function createLinkWithoutMonitors(): MonitorLink {
  return {
    getState: async () => 'ready',
    requestAccess: async () => 'ready',
    subscribeToState: () => jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    startScan: () => jest.fn(),
    connect: id => Promise.reject(new Error(`No monitor has the id ${id}`)),
  };
}

/** Returns stand-ins for every service; the device's outputs are Jest mocks. */
export async function createTestServices(
  overrides: Partial<TestServices> = {},
): Promise<TestServices> {
  const database = await createMigratedDatabase();
  return {
    buildConfig: { version: '1.2.3', defaultServerUrl: null, isDevelopment: false },
    clock: createManualClock(),
    openDatabase: async () => database,
    keyValueStore: createMemoryStore(),
    secretStore: createMemoryStore(),
    monitorLink: createLinkWithoutMonitors(),
    createDemoMonitor,
    audioPlayer: { play: jest.fn() },
    haptics: { trigger: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    backgroundService: {
      start: jest.fn(async () => undefined),
      stop: jest.fn(async () => undefined),
    },
    fileAccess: {
      pickFiles: jest.fn(async () => []),
      shareFile: jest.fn(async () => 'shared' as const),
      shareText: jest.fn(async () => 'shared' as const),
    },
    networkMonitor: {
      subscribe: listener => {
        listener(true);
        return jest.fn();
      },
    },
    authBrowser: {
      redirectUri: 'app.splitline:/oauth/callback',
      authorize: jest.fn(async () => null),
    },
    deviceLocale: { getLanguageTags: () => ['en-GB'] },
    Pager: TestPager,
    ...overrides,
  };
}
