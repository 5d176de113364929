import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SqlDatabase } from '../db/SqlDatabase';
import { useStores } from './StoresContext';

/**
 * Reads from the database, and again after each write. A screen that is covered by another reads
 * nothing until it is back in focus. `queryKey` must contain every value that `read` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: SqlDatabase) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { database } = useStores();
  const isFocused = useIsFocused();
  return useQuery({ queryKey, queryFn: () => read(database), subscribed: isFocused, ...options });
}
