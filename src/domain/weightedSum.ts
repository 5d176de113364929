import type { Split } from './workout';

/** A time-weighted sum of readings. */
export interface WeightedSum {
  weightedTotal: number;
  durationTenths: number;
}

export const EMPTY_WEIGHTED_SUM: WeightedSum = { weightedTotal: 0, durationTenths: 0 };

export function addReading(
  sum: WeightedSum,
  reading: number | null,
  durationTenths: number,
): WeightedSum {
  if (reading === null) {
    return sum;
  }
  return {
    weightedTotal: sum.weightedTotal + reading * durationTenths,
    durationTenths: sum.durationTenths + durationTenths,
  };
}

export function getWeightedAverage({ weightedTotal, durationTenths }: WeightedSum): number | null {
  return durationTenths > 0 ? Math.round(weightedTotal / durationTenths) : null;
}

/** Returns the time-weighted average of `field` over the splits that have a reading. */
export function computeSplitAverage(splits: readonly Split[], field: 'spm' | 'hr'): number | null {
  return getWeightedAverage(
    splits.reduce(
      (sum, split) => addReading(sum, split[field], split.timeTenths),
      EMPTY_WEIGHTED_SUM,
    ),
  );
}
