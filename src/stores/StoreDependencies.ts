import type { i18n } from 'i18next';
import type { ObservableDatabase } from '../db/SqlDatabase';
import type { Services } from '../services/Services';
import type { SettingsStore } from './settingsStore';

/** What every store is built on. */
export interface StoreDependencies {
  services: Services;
  database: ObservableDatabase;
  settings: SettingsStore;
  i18n: i18n;
}
