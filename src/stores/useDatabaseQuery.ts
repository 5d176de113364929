import { useNavigation } from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SqlDatabase } from '../db/SqlDatabase';
import { useStores } from './StoresContext';

type IsQueryEnabled = (query: { state: { data: unknown } }) => boolean;

/**
 * Returns an `enabled` option with which a covered screen does not read its data again. It is a
 * function, because `useIsFocused` would render that screen while the next one is opening.
 */
export function useEnabledInFocus(): IsQueryEnabled {
  const navigation = useNavigation();
  return query => query.state.data === undefined || navigation.isFocused();
}

interface DatabaseQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'staleTime' | 'gcTime' | 'placeholderData'
> {
  enabled?: boolean;
}

/**
 * Reads from the database, and again after each write, or else when the screen is back in focus.
 * `queryKey` must contain every value that `read` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: SqlDatabase) => Promise<Data>,
  { enabled = true, ...options }: DatabaseQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const { database, queryClient } = useStores();
  const isEnabledInFocus = useEnabledInFocus();
  const queryOptions = { queryKey, queryFn: () => read(database), ...options };
  // `useQuery` starts after the commit. SQLite has its own thread, and can work during the render.
  if (enabled && queryClient.getQueryState(queryKey) === undefined) {
    void queryClient.prefetchQuery(queryOptions);
  }
  return useQuery({ ...queryOptions, enabled: enabled && isEnabledInFocus });
}
