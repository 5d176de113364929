import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  DEFAULT_LAYOUTS,
  layoutsSchema,
  LIVE_PAGES,
  type Layouts,
  type LivePage,
} from '../domain/layouts';
import type { KeyValueStore } from '../services/platform/KeyValueStore';
import { readStoredJson } from '../services/platform/storedJson';

export const LAYOUTS_KEY = 'layouts';
const LAST_PAGE_KEY = 'lastLivePage';

interface LayoutsState {
  layouts: Layouts;
  lastPage: LivePage;
}

/** Each action applies at once, and rejects if the change could not be written to storage. */
export interface LayoutsStore extends StoreApi<LayoutsState> {
  replaceLayouts(layouts: Layouts): Promise<void>;
  selectPage(page: LivePage): Promise<void>;
}

export async function createLayoutsStore({
  services: { keyValueStore },
}: {
  services: { keyValueStore: KeyValueStore };
}): Promise<LayoutsStore> {
  const [storedLayouts, storedPage] = await Promise.all([
    readStoredJson(keyValueStore, LAYOUTS_KEY, layoutsSchema),
    readStoredJson(keyValueStore, LAST_PAGE_KEY, z.enum(LIVE_PAGES)),
  ]);
  const store = createStore<LayoutsState>(() => ({
    layouts: storedLayouts ?? DEFAULT_LAYOUTS,
    lastPage: storedPage ?? 'essentials',
  }));
  return {
    ...store,
    replaceLayouts: layouts => {
      store.setState({ layouts });
      return keyValueStore.setItem(LAYOUTS_KEY, JSON.stringify(layouts));
    },
    selectPage: lastPage => {
      store.setState({ lastPage });
      return keyValueStore.setItem(LAST_PAGE_KEY, JSON.stringify(lastPage));
    },
  };
}
