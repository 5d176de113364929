import type { ChartPoint } from '../../domain/chartSeries';
import type { Sample } from '../../domain/workout';
import type { ChartMetric, ChartRange } from '../../components';

const SAMPLE_FIELDS = {
  pace: 'pace500Tenths',
  power: 'watts',
  rate: 'spm',
  heartRate: 'hr',
} as const;

/**
 * Returns a metric over seconds, with a null wherever two readings are more than `maxGapTenths`
 * apart. Only heart rate continues through a rest.
 */
export function selectMetricPoints(
  samples: readonly Sample[],
  metric: ChartMetric,
  maxGapTenths: number,
): ChartPoint[] {
  const field = SAMPLE_FIELDS[metric];
  const points: ChartPoint[] = [];
  let previousTenths = Infinity;
  for (const sample of samples) {
    const value = sample[field];
    if (value === null || (sample.isRest && metric !== 'heartRate')) {
      continue;
    }
    if (sample.offsetTenths - previousTenths > maxGapTenths) {
      points.push({ x: (previousTenths + sample.offsetTenths) / 20, y: null });
    }
    points.push({ x: sample.offsetTenths / 10, y: value });
    previousTenths = sample.offsetTenths;
  }
  return points;
}

/** Returns each rest in seconds, from its first sample to the next work sample. */
export function selectRestRanges(samples: readonly Sample[]): ChartRange[] {
  const ranges: ChartRange[] = [];
  let wasResting = false;
  for (const { offsetTenths, isRest } of samples) {
    const seconds = offsetTenths / 10;
    if (wasResting) {
      ranges[ranges.length - 1].end = seconds;
    } else if (isRest) {
      ranges.push({ start: seconds, end: seconds });
    }
    wasResting = isRest;
  }
  return ranges;
}
