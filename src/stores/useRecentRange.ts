import { useStore } from 'zustand';
import type { BucketRange } from '../domain/volume';
import { useStores } from './StoresContext';
import { useToday } from './useToday';

/** Returns the range of `count` periods that ends with the current one. */
export function useRecentRange(period: BucketRange['period'], count: number): BucketRange {
  const firstWeekday = useStore(useStores().locale, state => state.firstWeekday);
  return { period, count, firstWeekday, lastDate: useToday() };
}
