import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { KeyValueStore } from '../services/platform/KeyValueStore';
import { readStoredJson } from '../services/platform/storedJson';

const SETTINGS_KEY = 'settings';

export interface SettingsStore extends StoreApi<Settings> {
  /** Applies `changes` at once; rejects if they could not be written to storage. */
  update(changes: Partial<Settings>): Promise<void>;
}

export async function createSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const stored = await readStoredJson(keyValueStore, SETTINGS_KEY, settingsSchema);
  const store = createStore<Settings>(() => stored ?? DEFAULT_SETTINGS);
  return {
    ...store,
    update: changes => {
      store.setState(changes);
      return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(store.getState()));
    },
  };
}
