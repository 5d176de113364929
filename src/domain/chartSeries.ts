import { greatest, least } from 'd3-array';

export interface ChartPoint {
  /** Seconds since the start of the workout. */
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

export type ChartSeries = ChartPoint[];

/** A series that keeps only the lowest and the highest point of each `bucketWidth` seconds. */
interface BoundedSeries {
  bucketWidth: number;
  points: ChartSeries;
}

export const MAX_CHART_POINT_COUNT = 240;
export const EMPTY_BOUNDED_SERIES: BoundedSeries = { bucketWidth: 1, points: [] };

/** Returns the lowest and the highest of `bucket` in their order, or its first if all are null. */
function selectExtremes(bucket: ChartSeries): ChartSeries {
  const measured = bucket.filter(point => point.y !== null);
  const extremes = [least(measured, point => point.y), greatest(measured, point => point.y)];
  return measured.length > 0 ? measured.filter(point => extremes.includes(point)) : [bucket[0]];
}

function pushPoint(points: ChartSeries, point: ChartPoint, bucketWidth: number): void {
  const bucketStart = Math.floor(point.x / bucketWidth) * bucketWidth;
  const bucket = points.slice(-2).filter(other => other.x >= bucketStart);
  points.splice(
    points.length - bucket.length,
    bucket.length,
    ...selectExtremes([...bucket, point]),
  );
}

/** Adds `point`, whose `x` must not decrease. The bucket width doubles to keep the size bounded. */
export function appendChartPoint(series: BoundedSeries, point: ChartPoint): BoundedSeries {
  let { bucketWidth } = series;
  let points = series.points.slice();
  pushPoint(points, point, bucketWidth);
  while (points.length > MAX_CHART_POINT_COUNT) {
    const narrowPoints = points;
    bucketWidth *= 2;
    points = [];
    for (const narrowPoint of narrowPoints) {
      pushPoint(points, narrowPoint, bucketWidth);
    }
  }
  return { bucketWidth, points };
}

/** Extends `points` with null points, so that they run from 0 to `endX`. */
export function padChartSeries(points: ChartSeries, endX: number): ChartSeries {
  const start: ChartSeries = points[0]?.x === 0 ? [] : [{ x: 0, y: null }];
  return start.concat(points, points.at(-1)?.x === endX ? [] : [{ x: endX, y: null }]);
}
