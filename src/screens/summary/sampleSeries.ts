import type { ChartMetric, ChartRange } from '../../components';
import type { ChartPoint } from '../../domain/chartSeries';
import type { GhostTarget, Sample } from '../../domain/workout';

const SAMPLE_FIELDS = {
  pace: 'pace500Tenths',
  power: 'watts',
  rate: 'spm',
  heartRate: 'hr',
} as const;

/** Returns the points that have a value, with a null between two that are over `maxGapTenths` apart. */
function selectPoints(
  samples: readonly Sample[],
  maxGapTenths: number,
  getPoint: (sample: Sample) => ChartPoint,
): ChartPoint[] {
  const points: ChartPoint[] = [];
  let previousTenths = Infinity;
  for (const sample of samples) {
    const point = getPoint(sample);
    if (point.y === null) {
      continue;
    }
    if (sample.offsetTenths - previousTenths > maxGapTenths) {
      points.push({ x: (points[points.length - 1].x + point.x) / 2, y: null });
    }
    points.push(point);
    previousTenths = sample.offsetTenths;
  }
  return points;
}

/** Returns a metric over seconds. Only heart rate continues through a rest. */
export function selectMetricPoints(
  samples: readonly Sample[],
  metric: ChartMetric,
  maxGapTenths: number,
): ChartPoint[] {
  const field = SAMPLE_FIELDS[metric];
  return selectPoints(samples, maxGapTenths, sample => ({
    x: sample.offsetTenths / 10,
    y: sample.isRest && metric !== 'heartRate' ? null : sample[field],
  }));
}

/**
 * Returns the gap to the ghost over the athlete's distance, both in metres, until the first of the
 * two finishes. After that the ghost stands still, and the gap would shrink to 0.
 */
export function selectGhostGapPoints(
  samples: readonly Sample[],
  ghost: GhostTarget,
  maxGapTenths: number,
): ChartPoint[] {
  const raceSamples = samples.filter(sample => sample.elapsedTenths <= ghost.targetTimeTenths);
  return selectPoints(raceSamples, maxGapTenths, ({ distanceDm, ghostGapDm }) => ({
    x: distanceDm / 10,
    y: ghostGapDm === null ? null : ghostGapDm / 10,
  }));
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
