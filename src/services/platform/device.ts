import type { Unsubscribe } from '../../utils/emitter';

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface BackgroundNotice {
  channelName: string;
  title: string;
  body: string;
}

/** Keeps the app running while the screen is locked: Android's foreground service. */
export interface BackgroundService {
  start(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AuthBrowser {
  redirectUri: string;
  /** Opens `url` in the system browser. Resolves to the redirect URL, or null if dismissed. */
  authorize(url: string): Promise<string | null>;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}
