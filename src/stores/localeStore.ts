import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { createI18n } from '../i18n/createI18n';
import { resolveLocale, type AppLocale } from '../i18n/resolveLocale';
import type { DeviceLocale } from '../services/platform/device';
import type { SettingsStore } from './settingsStore';

export interface LocaleStore extends StoreApi<AppLocale> {
  i18n: i18n;
}

/** Follows the language setting; the state changes once the language's messages are loaded. */
export async function createLocaleStore(
  settings: SettingsStore,
  deviceLocale: DeviceLocale,
): Promise<LocaleStore> {
  function getConfiguredLocale(): AppLocale {
    return resolveLocale(settings.getState().locale, deviceLocale.getLanguageTags());
  }

  const store = createStore(getConfiguredLocale);
  const instance = await createI18n(store.getState().language);
  settings.subscribe(async (current, previous) => {
    if (current.locale !== previous.locale) {
      await instance.changeLanguage(getConfiguredLocale().language);
      store.setState(getConfiguredLocale());
    }
  });
  return { ...store, i18n: instance };
}
