import { sum } from 'd3-array';
import type { Split } from './workout';

export interface SplitTotals {
  timeTenths: number;
  distanceM: number;
  /** Time-weighted over the splits that have a reading. */
  spm: number | null;
  hr: number | null;
}

/** Returns the work splits, without warm-up, cool-down and rests. */
export function getMainSet(splits: readonly Split[]): Split[] {
  return splits.filter(split => split.role === 'work' && !split.isRest);
}

function computeTimeWeightedMean(splits: readonly Split[], field: 'spm' | 'hr'): number | null {
  const measured = splits.filter(split => split[field] !== null);
  const timeTenths = sum(measured, split => split.timeTenths);
  const weightedSum = sum(measured, split => (split[field] ?? 0) * split.timeTenths);
  return timeTenths > 0 ? Math.round(weightedSum / timeTenths) : null;
}

export function computeMainSetTotals(splits: readonly Split[]): SplitTotals {
  const mainSet = getMainSet(splits);
  return {
    timeTenths: sum(mainSet, split => split.timeTenths),
    distanceM: sum(mainSet, split => split.distanceM),
    spm: computeTimeWeightedMean(mainSet, 'spm'),
    hr: computeTimeWeightedMean(mainSet, 'hr'),
  };
}
