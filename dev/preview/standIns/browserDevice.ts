import type { KeyValueStore } from '../../../src/services/platform/KeyValueStore';
import type { Services } from '../../../src/services/Services';
import type { DeviceLog } from '../PreviewApi';

const SOUND_URLS = import.meta.glob<string>('../../../assets/sounds/*.wav', {
  eager: true,
  import: 'default',
});

type DeviceServices = Pick<
  Services,
  'audioPlayer' | 'haptics' | 'keepAwake' | 'backgroundService' | 'networkMonitor' | 'deviceLocale'
>;

export function createLocalStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

export function createBrowserDevice(log: DeviceLog): DeviceServices {
  return {
    audioPlayer: {
      play: name => {
        log.playedSounds.push(name);
        // A browser refuses to play before the first click.
        new Audio(SOUND_URLS[`../../../assets/sounds/${name}.wav`]).play().catch(console.warn);
      },
    },
    haptics: { trigger: () => undefined },
    keepAwake: {
      activate: () => {
        log.isKeptAwake = true;
      },
      deactivate: () => {
        log.isKeptAwake = false;
      },
    },
    backgroundService: {
      start: async () => {
        log.isBackgroundServiceRunning = true;
      },
      stop: async () => {
        log.isBackgroundServiceRunning = false;
      },
    },
    networkMonitor: {
      subscribe: listener => {
        const controller = new AbortController();
        for (const eventName of ['online', 'offline']) {
          addEventListener(eventName, () => listener(navigator.onLine), controller);
        }
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
    deviceLocale: { getLanguageTags: () => [...navigator.languages] },
  };
}
