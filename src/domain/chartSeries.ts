export interface ChartPoint {
  /** Seconds since the start of the workout. */
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

export type ChartSeries = ChartPoint[];

/** The lowest and the highest point of a span of time; both are null points if it has no value. */
interface Bucket {
  low: ChartPoint;
  high: ChartPoint;
}

export interface BoundedSeries {
  bucketWidth: number;
  buckets: Bucket[];
}

export const MAX_BUCKET_COUNT = 120;
export const EMPTY_BOUNDED_SERIES: BoundedSeries = { bucketWidth: 1, buckets: [] };

function mergeBuckets(first: Bucket, second: Bucket): Bucket {
  return {
    low: (second.low.y ?? Infinity) < (first.low.y ?? Infinity) ? second.low : first.low,
    high: (second.high.y ?? -Infinity) > (first.high.y ?? -Infinity) ? second.high : first.high,
  };
}

function pushBucket(buckets: Bucket[], bucket: Bucket, bucketWidth: number): void {
  const last = buckets.at(-1);
  if (last && Math.floor(last.low.x / bucketWidth) === Math.floor(bucket.low.x / bucketWidth)) {
    buckets[buckets.length - 1] = mergeBuckets(last, bucket);
  } else {
    buckets.push(bucket);
  }
}

/** Adds `point`, whose `x` must not decrease. The bucket width doubles to keep the size bounded. */
export function appendChartPoint(series: BoundedSeries, point: ChartPoint): BoundedSeries {
  let { bucketWidth } = series;
  let buckets = [...series.buckets];
  pushBucket(buckets, { low: point, high: point }, bucketWidth);
  while (buckets.length > MAX_BUCKET_COUNT) {
    const widerBuckets: Bucket[] = [];
    bucketWidth *= 2;
    for (const bucket of buckets) {
      pushBucket(widerBuckets, bucket, bucketWidth);
    }
    buckets = widerBuckets;
  }
  return { bucketWidth, buckets };
}

/** Returns at most two points for each bucket, in the order of time. */
export function getChartPoints({ buckets }: BoundedSeries): ChartSeries {
  return buckets.flatMap(({ low, high }) => {
    if (low === high) {
      return [low];
    }
    return low.x <= high.x ? [low, high] : [high, low];
  });
}
