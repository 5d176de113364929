import { QueryClient } from '@tanstack/react-query';
import type { ObservableDatabase } from '../db/SqlDatabase';

/** Caches database reads until the next write. */
export function createQueryClient(database: ObservableDatabase): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribeToWrites(() => queryClient.invalidateQueries());
  return queryClient;
}
