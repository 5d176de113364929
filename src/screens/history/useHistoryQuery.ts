import {
  infiniteQueryOptions,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listHistoryPage, type WorkoutWithSplits } from '../../db/history';
import type { MachineType, Workout } from '../../domain/workout';
import { useStores } from '../../stores/StoresContext';
import { useEnabledInFocus } from '../../stores/useDatabaseQuery';
import { createHistoryItems, type HistoryItem } from './historyItems';

const HISTORY_PAGE_SIZE = 40;

function selectItems(data: InfiniteData<WorkoutWithSplits[]>): HistoryItem[] {
  return createHistoryItems(data.pages.flat());
}

/** Pages by keyset, and reads at the same times as `useDatabaseQuery`. */
export function useHistoryQuery(
  machineType: MachineType | null,
): UseInfiniteQueryResult<HistoryItem[]> {
  const { database } = useStores();
  const options = infiniteQueryOptions({
    queryKey: ['history', machineType],
    queryFn: ({ pageParam }) =>
      listHistoryPage(database, { limit: HISTORY_PAGE_SIZE, machineType, after: pageParam }),
    initialPageParam: null as Workout | null,
    getNextPageParam: page =>
      page.length < HISTORY_PAGE_SIZE ? null : page[page.length - 1].workout,
  });
  usePrefetchInfiniteQuery(options);
  return useInfiniteQuery({ ...options, select: selectItems, enabled: useEnabledInFocus() });
}
