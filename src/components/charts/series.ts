import { bisector } from 'd3-array';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartRange {
  start: number;
  end: number;
}

/** Returns the first, lowest, highest and last point of `bucket`, in order and without repeats. */
function selectExtremes(bucket: readonly ChartPoint[]): ChartPoint[] {
  const lowest = bucket.reduce((best, point) => (point.y < best.y ? point : best));
  const highest = bucket.reduce((best, point) => (point.y > best.y ? point : best));
  const extremes = new Set([bucket[0], lowest, highest, bucket[bucket.length - 1]]);
  return [...extremes].sort((first, second) => first.x - second.x);
}

/**
 * Reduces `points`, which ascend in x, to at most four in each of `bucketCount` equal ranges of x,
 * keeping every range's extremes. A step longer than `maxGapX` between ranges starts a new segment.
 */
export function downsampleIntoSegments(
  points: readonly ChartPoint[],
  bucketCount: number,
  maxGapX: number,
): ChartPoint[][] {
  if (points.length === 0) {
    return [];
  }
  const firstX = points[0].x;
  const bucketWidth = (points[points.length - 1].x - firstX) / bucketCount || 1;
  const buckets = new Map<number, ChartPoint[]>();
  for (const point of points) {
    const bucketIndex = Math.min(Math.floor((point.x - firstX) / bucketWidth), bucketCount - 1);
    const bucket = buckets.get(bucketIndex) ?? [];
    bucket.push(point);
    buckets.set(bucketIndex, bucket);
  }

  const segments: ChartPoint[][] = [];
  let previousX = firstX;
  for (const bucket of buckets.values()) {
    if (segments.length === 0 || bucket[0].x - previousX > maxGapX) {
      segments.push([]);
    }
    segments[segments.length - 1].push(...selectExtremes(bucket));
    previousX = bucket[bucket.length - 1].x;
  }
  return segments;
}

const pointBisector = bisector((point: ChartPoint) => point.x);

/** Returns the point nearest to `x`, or null if none is within `maxGapX`. */
export function findNearestPoint(
  points: readonly ChartPoint[],
  x: number,
  maxGapX: number,
): ChartPoint | null {
  const point: ChartPoint | undefined = points[pointBisector.center(points, x)];
  return point !== undefined && Math.abs(point.x - x) <= maxGapX ? point : null;
}
