import { sum } from 'd3-array';
import type { Progress } from '../../../domain/projection';
import type { MonitorGoal } from '../../monitor/monitorEvents';
import type { ClosedInterval, Counters, WorkoutState } from './WorkoutState';

export const ZERO_COUNTERS: Counters = { elapsedTenths: 0, distanceDm: 0 };

export function convertToCounters({ timeTenths, distanceM }: Progress): Counters {
  return { elapsedTenths: timeTenths, distanceDm: distanceM * 10 };
}

/** Truncates to whole metres, as the monitor's display does. */
export function convertToProgress({ elapsedTenths, distanceDm }: Counters): Progress {
  return { timeTenths: elapsedTenths, distanceM: Math.floor(distanceDm / 10) };
}

export function sumProgress(rows: readonly Progress[]): Progress {
  return {
    timeTenths: sum(rows, row => row.timeTenths),
    distanceM: sum(rows, row => row.distanceM),
  };
}

/** Returns null if none of `counts` was reported. */
function sumCounts(counts: (number | null)[]): number | null {
  return counts.every(count => count === null) ? null : sum(counts);
}

type ClosedTotals = Progress & Pick<ClosedInterval, 'calories' | 'strokeCount'>;

/** Each packet needs these totals, and the array changes only when one of its intervals does. */
const closedTotalsCache = new WeakMap<ClosedInterval[], ClosedTotals>();

function getClosedTotals(intervals: ClosedInterval[]): ClosedTotals {
  const totals = closedTotalsCache.get(intervals) ?? {
    ...sumProgress(intervals),
    calories: sumCounts(intervals.map(interval => interval.calories)),
    strokeCount: sumCounts(intervals.map(interval => interval.strokeCount)),
  };
  closedTotalsCache.set(intervals, totals);
  return totals;
}

/** Returns the work of the whole workout, given the `counters` of the interval in progress. */
export function addClosedWork(intervals: ClosedInterval[], counters: Counters | null): Counters {
  const closed = convertToCounters(getClosedTotals(intervals));
  return {
    elapsedTenths: closed.elapsedTenths + (counters?.elapsedTenths ?? 0),
    distanceDm: closed.distanceDm + (counters?.distanceDm ?? 0),
  };
}

export function getWorkTotals({ intervals, current }: WorkoutState): Counters {
  return addClosedWork(intervals, current);
}

/** Returns null if the monitor has reported `field` for no interval. */
export function sumIntervalField(
  { intervals, current }: WorkoutState,
  field: 'calories' | 'strokeCount',
): number | null {
  return sumCounts([getClosedTotals(intervals)[field], current?.[field] ?? null]);
}

export function isGoalReached(goal: MonitorGoal | null, progress: Progress): boolean {
  return (
    (goal?.type === 'distance' && progress.distanceM >= goal.value) ||
    (goal?.type === 'time' && progress.timeTenths >= goal.value * 10)
  );
}

/** Returns the index of the interval that is being rowed, or whose rest is running. */
export function getIntervalIndex({ structure, position }: WorkoutState): number {
  if (structure !== 'intervals') {
    return 0;
  }
  return Math.max(0, position.intervalCount - (position.phase === 'rest' ? 1 : 0));
}
