import type { ComponentType } from 'react';
import type { SqlDatabase } from '../db/SqlDatabase';
import type { DemoMonitor, MachineModel } from './monitor/DemoMonitor';
import type { MonitorLink } from './monitor/MonitorLink';
import type { Clock } from './platform/Clock';
import type {
  AuthBrowser,
  BackgroundService,
  DeviceLocale,
  KeepAwake,
  NetworkMonitor,
} from './platform/device';
import type { AudioPlayer, Haptics } from './platform/feedback';
import type { FileAccess } from './platform/FileAccess';
import type { KeyValueStore } from './platform/KeyValueStore';
import type { PagerProps } from './platform/Pager';

interface BuildConfig {
  version: string;
  /** The logbook address that a fresh install starts with. */
  defaultServerUrl: string | null;
  /** Permits plain HTTP to a loopback logbook address. */
  isDevelopment: boolean;
}

/** Everything that the app needs from its platform. Each entry point supplies its own. */
export interface Services {
  buildConfig: BuildConfig;
  clock: Clock;
  openDatabase(): Promise<SqlDatabase>;
  keyValueStore: KeyValueStore;
  /** The platform's keystore. */
  secretStore: KeyValueStore;
  monitorLink: MonitorLink;
  createDemoMonitor(model: MachineModel, clock: Clock): DemoMonitor;
  audioPlayer: AudioPlayer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  backgroundService: BackgroundService;
  fileAccess: FileAccess;
  networkMonitor: NetworkMonitor;
  authBrowser: AuthBrowser;
  deviceLocale: DeviceLocale;
  Pager: ComponentType<PagerProps>;
}
