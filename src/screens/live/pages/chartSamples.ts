import type { ChartSample } from '../../../components';
import { MAX_BUCKET_COUNT, type ChartSeries } from '../../../domain/chartSeries';
import { getMaxSampleGapTenths } from '../../../domain/samples';
import type { LiveCharts } from '../../../services/recording/LiveState';

export type ChartField = keyof LiveCharts & keyof ChartSample;

const EMPTY_SAMPLE = { isRest: false, pace500Tenths: null, watts: null, spm: null, hr: null };

export function convertToChartSamples(series: ChartSeries, field: ChartField): ChartSample[] {
  return series.map(({ x, y }) => ({ ...EMPTY_SAMPLE, offsetTenths: x * 10, [field]: y }));
}

/**
 * Returns the longest step between two points of continuous data. A series has at least half of
 * `MAX_BUCKET_COUNT` buckets, and consecutive points are up to two buckets apart.
 */
export function getMaxPointGapTenths(series: ChartSeries): number {
  const maxBucketTenths = ((series.at(-1)?.x ?? 0) * 10) / (MAX_BUCKET_COUNT / 2);
  return Math.max(getMaxSampleGapTenths('monitor'), 2 * maxBucketTenths);
}
