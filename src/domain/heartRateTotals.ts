import {
  addReading,
  EMPTY_WEIGHTED_SUM,
  getWeightedAverage,
  type WeightedSum,
} from './weightedSum';
import type { Sample, Split, WorkoutData } from './workout';
import { getZoneIndex, ZONE_COUNT, type ZoneSettings } from './zones';

interface HeartRateTotals extends WeightedSum {
  maxHr: number | null;
  zoneTenths: number[];
}

export type HeartRateSummary = Pick<WorkoutData, 'avgHr' | 'maxHr' | 'zoneSeconds'>;

export const EMPTY_HEART_RATE_TOTALS: HeartRateTotals = {
  ...EMPTY_WEIGHTED_SUM,
  maxHr: null,
  zoneTenths: new Array(ZONE_COUNT).fill(0),
};

/** Returns the time that `sample` stands for: since the sample before it, or 0 after a gap. */
export function getSampleDurationTenths(
  previous: Sample | undefined,
  sample: Sample,
  maxGapTenths: number,
): number {
  const durationTenths = sample.offsetTenths - (previous?.offsetTenths ?? 0);
  return durationTenths > 0 && durationTenths <= maxGapTenths ? durationTenths : 0;
}

export function addHeartRate(
  totals: HeartRateTotals,
  hr: number | null,
  durationTenths: number,
  zones: ZoneSettings,
): HeartRateTotals {
  if (hr === null) {
    return totals;
  }
  const zoneIndex = getZoneIndex(hr, zones);
  return {
    ...addReading(totals, hr, durationTenths),
    maxHr: Math.max(totals.maxHr ?? hr, hr),
    zoneTenths: totals.zoneTenths.map((tenths, index) =>
      index === zoneIndex ? tenths + durationTenths : tenths,
    ),
  };
}

export function summarizeHeartRate(totals: HeartRateTotals): HeartRateSummary {
  return {
    avgHr: getWeightedAverage(totals),
    maxHr: totals.maxHr,
    zoneSeconds: totals.zoneTenths.map(tenths => Math.round(tenths / 10)),
  };
}

/** Returns the time-weighted average, the maximum and the zone times, rests included. */
export function computeHeartRateSummary(
  samples: readonly Sample[],
  zones: ZoneSettings,
  maxGapTenths: number,
): HeartRateSummary {
  // Thousands of samples have few distinct heart rates, so each rate is added once.
  const tenthsByHr = new Map<number | null, number>();
  samples.forEach((sample, index) => {
    const durationTenths = getSampleDurationTenths(samples[index - 1], sample, maxGapTenths);
    tenthsByHr.set(sample.hr, (tenthsByHr.get(sample.hr) ?? 0) + durationTenths);
  });
  const totals = [...tenthsByHr].reduce(
    (sum, [hr, durationTenths]) => addHeartRate(sum, hr, durationTenths, zones),
    EMPTY_HEART_RATE_TOTALS,
  );
  return summarizeHeartRate(totals);
}

/**
 * Gives each split without a heart rate the time-weighted average of its samples. A work sample
 * belongs to the split that contains its work time, a rest sample to the rest after its interval.
 */
export function fillSplitHeartRates(
  splits: readonly Split[],
  samples: readonly Sample[],
  maxGapTenths: number,
): Split[] {
  const workSplits = splits.filter(split => !split.isRest);
  const workSums = workSplits.map(() => EMPTY_WEIGHTED_SUM);
  const restSums = workSplits.map(() => EMPTY_WEIGHTED_SUM);
  let workIndex = 0;
  let workEndTenths = workSplits[0]?.timeTenths ?? 0;

  samples.forEach((sample, sampleIndex) => {
    while (sample.elapsedTenths > workEndTenths && workIndex < workSplits.length - 1) {
      workIndex++;
      workEndTenths += workSplits[workIndex].timeTenths;
    }
    const sums = sample.isRest ? restSums : workSums;
    const index = sample.isRest ? sample.intervalIndex : workIndex;
    if (index < sums.length) {
      const previous = samples[sampleIndex - 1];
      const durationTenths = getSampleDurationTenths(previous, sample, maxGapTenths);
      sums[index] = addReading(sums[index], sample.hr, durationTenths);
    }
  });

  let intervalIndex = -1;
  return splits.map(split => {
    intervalIndex += split.isRest ? 0 : 1;
    const sum = (split.isRest ? restSums : workSums)[intervalIndex] ?? EMPTY_WEIGHTED_SUM;
    return { ...split, hr: split.hr ?? getWeightedAverage(sum) };
  });
}
