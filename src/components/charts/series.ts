import { bisector } from 'd3-array';
import type { ChartPoint } from '../../domain/chartSeries';

/** A point that has a value. */
export interface PlotPoint {
  x: number;
  y: number;
}

export interface ChartRange {
  start: number;
  end: number;
}

function hasValue(point: ChartPoint): point is PlotPoint {
  return point.y !== null;
}

/** Returns the first, lowest, highest and last point of `bucket`, in order and without repeats. */
function selectExtremes(bucket: PlotPoint[]): PlotPoint[] {
  if (bucket.length <= 2) {
    return bucket;
  }
  const lowest = bucket.reduce((best, point) => (point.y < best.y ? point : best));
  const highest = bucket.reduce((best, point) => (point.y > best.y ? point : best));
  const extremes = new Set([bucket[0], lowest, highest, bucket[bucket.length - 1]]);
  return [...extremes].sort((first, second) => first.x - second.x);
}

/**
 * Reduces `points`, which ascend in x, to at most four in each of `bucketCount` equal ranges of x,
 * keeping the extremes of every range. A null between two ranges starts a new segment; one inside
 * a range is too narrow to see.
 */
export function downsampleIntoSegments(
  points: readonly ChartPoint[],
  bucketCount: number,
): PlotPoint[][] {
  const firstX = points[0]?.x ?? 0;
  const bucketWidth = ((points[points.length - 1]?.x ?? 0) - firstX) / bucketCount || 1;
  const bucketsBySegment: PlotPoint[][][] = [];
  let bucket: PlotPoint[] = [];
  let bucketIndex = -1;
  let isAfterGap = true;
  for (const point of points) {
    if (!hasValue(point)) {
      isAfterGap = true;
      continue;
    }
    const pointBucketIndex = Math.min(
      Math.floor((point.x - firstX) / bucketWidth),
      bucketCount - 1,
    );
    if (pointBucketIndex !== bucketIndex) {
      if (isAfterGap) {
        bucketsBySegment.push([]);
      }
      bucket = [];
      bucketIndex = pointBucketIndex;
      bucketsBySegment[bucketsBySegment.length - 1].push(bucket);
    }
    bucket.push(point);
    isAfterGap = false;
  }
  return bucketsBySegment.map(buckets => buckets.flatMap(selectExtremes));
}

const pointBisector = bisector((point: ChartPoint) => point.x);

/** Returns the point nearest to `x`, or null if `x` lies in a gap or outside the series. */
export function findNearestPoint(points: readonly ChartPoint[], x: number): PlotPoint | null {
  const index = pointBisector.left(points, x);
  const after: ChartPoint | undefined = points[index];
  const before: ChartPoint | undefined = after?.x === x ? after : points[index - 1];
  if (before === undefined || after === undefined || !hasValue(before) || !hasValue(after)) {
    return null;
  }
  return x - before.x < after.x - x ? before : after;
}
