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

/** Repeats the reads of the screen in focus that a write outdated while the screen was covered. */
export function refetchOutdatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: query => query.state.isInvalidated },
    { cancelRefetch: false },
  );
}
