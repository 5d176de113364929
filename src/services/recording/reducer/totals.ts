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

/** Returns the work of the whole workout, given the `counters` of the interval in progress. */
export function addClosedWork(intervals: ClosedInterval[], counters: Counters | null): Counters {
  const closed = convertToCounters(sumProgress(intervals));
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
  const values = [...intervals.map(interval => interval[field]), current?.[field] ?? null];
  return values.every(value => value === null) ? null : sum(values);
}

export function isSameGoal(first: MonitorGoal | null, second: MonitorGoal | null): boolean {
  return first?.type === second?.type && first?.value === second?.value;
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
