import { sum } from 'd3-array';
import { computeSplitAverage } from './weightedSum';
import type { Split } from './workout';

interface SplitTotals {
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

export function computeMainSetTotals(splits: readonly Split[]): SplitTotals {
  const mainSet = getMainSet(splits);
  return {
    timeTenths: sum(mainSet, split => split.timeTenths),
    distanceM: sum(mainSet, split => split.distanceM),
    spm: computeSplitAverage(mainSet, 'spm'),
    hr: computeSplitAverage(mainSet, 'hr'),
  };
}
