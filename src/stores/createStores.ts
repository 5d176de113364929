import type { QueryClient } from '@tanstack/react-query';
import { prepareDatabase } from '../db/prepareDatabase';
import { observeWrites } from '../db/SqlDatabase';
import type { Services } from '../services/Services';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createLayoutsStore, type LayoutsStore } from './layoutsStore';
import { createLiveStore, type LiveStore } from './liveStore';
import { createLocaleStore, type LocaleStore } from './localeStore';
import { createLogbookStore, type LogbookStore } from './logbookStore';
import { createQueryClient } from './queryClient';
import { createSettingsStore } from './settingsStore';
import type { StoreDependencies } from './StoreDependencies';

export interface Stores extends StoreDependencies {
  locale: LocaleStore;
  queryClient: QueryClient;
  connection: ConnectionStore;
  live: LiveStore;
  layouts: LayoutsStore;
  logbook: LogbookStore;
  dispose(): void;
}

/** Opens the stored data and starts everything that runs outside React. */
export async function createStores(services: Services): Promise<Stores> {
  const settings = await createSettingsStore(services.keyValueStore);
  const locale = await createLocaleStore(settings, services.deviceLocale);
  const database = observeWrites(await services.openDatabase());
  await prepareDatabase(database);

  const dependencies = { services, database, settings, i18n: locale.i18n };
  const queryClient = createQueryClient(database);
  const layouts = await createLayoutsStore(dependencies);
  const connection = await createConnectionStore(dependencies);
  const live = await createLiveStore(dependencies, connection);
  const logbook = await createLogbookStore(dependencies);

  return {
    ...dependencies,
    locale,
    queryClient,
    connection,
    live,
    layouts,
    logbook,
    dispose: () => {
      logbook.dispose();
      live.dispose();
      connection.dispose();
      queryClient.clear();
    },
  };
}
