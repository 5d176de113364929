import type { i18n } from 'i18next';
import { NewerSchemaError } from '../db/prepareDatabase';
import { createI18n } from '../i18n/createI18n';
import { resolveLocale } from '../i18n/resolveLocale';
import type { Services } from '../services/Services';
import { createStores, type Stores } from './createStores';
import { createSettingsStore } from './settingsStore';

export type Startup =
  | { status: 'ready'; stores: Stores }
  | { status: 'failed'; cause: 'storage' | 'newerData'; i18n: i18n };

// Android can destroy the activity, and with it the React tree, while a workout is being recorded
// in the background. The stores outlive the tree, and a new tree takes them over.
const startupsByServices = new WeakMap<Services, Promise<Startup>>();

/** Returns null also if the settings cannot be read, which may be why the start-up failed. */
function readChosenLocale({ keyValueStore }: Services): Promise<string | null> {
  return createSettingsStore(keyValueStore).then(
    settings => settings.getState().locale,
    () => null,
  );
}

async function runStartup(services: Services): Promise<Startup> {
  try {
    return { status: 'ready', stores: await createStores(services) };
  } catch (error) {
    console.warn('Start-up failed', error);
    startupsByServices.delete(services);
    const chosenTag = await readChosenLocale(services);
    const { language } = resolveLocale(chosenTag, services.deviceLocale.getLanguageTags());
    const cause = error instanceof NewerSchemaError ? 'newerData' : 'storage';
    return { status: 'failed', cause, i18n: await createI18n(language) };
  }
}

/** Starts the app once; after a failure, the next call tries again. */
export function startApp(services: Services): Promise<Startup> {
  const startup = startupsByServices.get(services) ?? runStartup(services);
  startupsByServices.set(services, startup);
  return startup;
}
