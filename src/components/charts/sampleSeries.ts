import type { Sample } from '../../domain/workout';
import type { ChartPoint, ChartRange } from './series';

export const SAMPLE_METRICS = ['pace', 'power', 'rate', 'heartRate'] as const;
export type SampleMetric = (typeof SAMPLE_METRICS)[number];

export type ChartSample = Pick<
  Sample,
  'offsetTenths' | 'isRest' | 'pace500Tenths' | 'watts' | 'spm' | 'hr'
>;

const SAMPLE_FIELDS = {
  pace: 'pace500Tenths',
  power: 'watts',
  rate: 'spm',
  heartRate: 'hr',
} as const;

/** Only heart rate continues through a rest. A pace is converted to tenths per `paceDistanceM`. */
export function selectMetricPoints(
  samples: readonly ChartSample[],
  metric: SampleMetric,
  paceDistanceM: number,
): ChartPoint[] {
  const field = SAMPLE_FIELDS[metric];
  const factor = metric === 'pace' ? paceDistanceM / 500 : 1;
  const points: ChartPoint[] = [];
  for (const sample of samples) {
    const value = sample[field];
    if (value !== null && value > 0 && (metric === 'heartRate' || !sample.isRest)) {
      points.push({ x: sample.offsetTenths, y: value * factor });
    }
  }
  return points;
}

/** A rest runs from its first sample to the next work sample. */
export function selectRestRanges(samples: readonly ChartSample[]): ChartRange[] {
  const ranges: ChartRange[] = [];
  let wasResting = false;
  for (const { offsetTenths, isRest } of samples) {
    if (wasResting) {
      ranges[ranges.length - 1].end = offsetTenths;
    } else if (isRest) {
      ranges.push({ start: offsetTenths, end: offsetTenths });
    }
    wasResting = isRest;
  }
  return ranges;
}
