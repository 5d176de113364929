import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { BucketRange } from '../domain/volume';
import { getToday } from '../services/platform/Clock';
import { useStores } from './StoresContext';

/** Returns the range of `count` periods that ends with the current one. */
export function useRecentRange(period: BucketRange['period'], count: number): BucketRange {
  const { services, locale } = useStores();
  const firstWeekday = useStore(locale, state => state.firstWeekday);
  // Rendering again on focus picks up a change of date.
  useIsFocused();
  return { period, count, firstWeekday, lastDate: getToday(services.clock) };
}
