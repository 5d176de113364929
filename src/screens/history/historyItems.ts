import type { WorkoutWithSplits } from '../../db/history';
import { getLocalDate } from '../../domain/localTime';

interface MonthItem {
  type: 'month';
  /** First day of the month, as `YYYY-MM-DD`. */
  startDate: string;
}

export interface WorkoutItem extends WorkoutWithSplits {
  type: 'workout';
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
}

export type HistoryItem = MonthItem | WorkoutItem;

/** Puts a heading before the first workout of each month, in the workout's own time zone. */
export function createHistoryItems(entries: readonly WorkoutWithSplits[]): HistoryItem[] {
  const monthStarts = entries.map(
    ({ workout }) => `${getLocalDate(workout).slice(0, 'YYYY-MM'.length)}-01`,
  );
  return entries.flatMap((entry, index): HistoryItem[] => {
    const startDate = monthStarts[index];
    const isFirstInMonth = startDate !== monthStarts[index - 1];
    const isLastInMonth = startDate !== monthStarts[index + 1];
    const item: WorkoutItem = { type: 'workout', ...entry, isFirstInMonth, isLastInMonth };
    return isFirstInMonth ? [{ type: 'month', startDate }, item] : [item];
  });
}
