import { appendChartPoint, EMPTY_BOUNDED_SERIES, padChartSeries } from '../../domain/chartSeries';
import type { Goal } from '../../domain/exercise';
import {
  addHeartRate,
  EMPTY_HEART_RATE_TOTALS,
  getSampleDurationTenths,
  summarizeHeartRate,
  type HeartRateSummary,
} from '../../domain/heartRateTotals';
import { getMaxSampleGapTenths } from '../../domain/samples';
import { addStepSample, createStepSplits, type StepSplits } from '../../domain/stepSplits';
import type { MachineType, Sample } from '../../domain/workout';
import type { ZoneSettings } from '../../domain/zones';
import { INITIAL_LIVE_STATE, type LiveCharts } from './LiveState';

export const MAX_SAMPLE_GAP_TENTHS = getMaxSampleGapTenths('monitor');

const CHART_FIELDS = ['pace500Tenths', 'watts', 'spm', 'hr'] as const;

/**
 * The samples of one recording and the figures that follow from them. Each getter processes only
 * the samples added since its last call, and starts again only if its setting has changed.
 */
export interface SampleLog {
  /** Append-only. */
  samples: Sample[];
  getHeartRateSummary(zones: ZoneSettings): HeartRateSummary;
  getStepSplits(step: Goal): StepSplits;
  getCharts(): LiveCharts;
}

/** Returns a function that folds the samples that it has not seen yet into its last result. */
function createSampleFold<Value>(
  samples: readonly Sample[],
  initialValue: Value,
  addSample: (value: Value, sample: Sample, previous: Sample | undefined) => Value,
): () => Value {
  let value = initialValue;
  let index = 0;
  return () => {
    for (; index < samples.length; index++) {
      value = addSample(value, samples[index], samples[index - 1]);
    }
    return value;
  };
}

function isAfterGap(sample: Sample, previous: Sample | undefined): boolean {
  return sample.offsetTenths - (previous?.offsetTenths ?? 0) > MAX_SAMPLE_GAP_TENTHS;
}

function extendRests(
  rests: LiveCharts['rests'],
  sample: Sample,
  previous: Sample | undefined,
): LiveCharts['rests'] {
  if (!sample.isRest) {
    return rests;
  }
  const end = sample.offsetTenths / 10;
  const isSameRest = previous?.isRest && previous.intervalIndex === sample.intervalIndex;
  return isSameRest
    ? [...rests.slice(0, -1), { start: rests[rests.length - 1].start, end }]
    : [...rests, { start: end, end }];
}

function createChartsFold(samples: readonly Sample[]): () => LiveCharts {
  const bounded = {
    pace500Tenths: EMPTY_BOUNDED_SERIES,
    watts: EMPTY_BOUNDED_SERIES,
    spm: EMPTY_BOUNDED_SERIES,
    hr: EMPTY_BOUNDED_SERIES,
  };
  return createSampleFold(samples, INITIAL_LIVE_STATE.charts, (charts, sample, previous) => {
    const next = { ...charts, rests: extendRests(charts.rests, sample, previous) };
    for (const field of CHART_FIELDS) {
      if (previous !== undefined && isAfterGap(sample, previous)) {
        const gapMiddleSec = (previous.offsetTenths + sample.offsetTenths) / 20;
        bounded[field] = appendChartPoint(bounded[field], { x: gapMiddleSec, y: null });
      }
      const point = { x: sample.offsetTenths / 10, y: sample[field] };
      bounded[field] = appendChartPoint(bounded[field], point);
      next[field] = padChartSeries(bounded[field].points, point.x);
    }
    return next;
  });
}

/** Caches the value that `create` returns until `getKey` of the setting changes. */
function cacheBySetting<Setting, Value>(
  getKey: (setting: Setting) => string,
  create: (setting: Setting) => Value,
): (setting: Setting) => Value {
  let cached: { key: string; value: Value } | null = null;
  return setting => {
    const key = getKey(setting);
    if (cached?.key !== key) {
      cached = { key, value: create(setting) };
    }
    return cached.value;
  };
}

export function createSampleLog(samples: Sample[], machineType: MachineType): SampleLog {
  const getHeartRateFold = cacheBySetting(
    (zones: ZoneSettings) => `${zones.maxHr} ${zones.zoneThresholdsPct}`,
    zones =>
      createSampleFold(samples, EMPTY_HEART_RATE_TOTALS, (totals, sample, previous) => {
        const durationTenths = getSampleDurationTenths(previous, sample, MAX_SAMPLE_GAP_TENTHS);
        return addHeartRate(totals, sample.hr, durationTenths, zones);
      }),
  );
  const getStepFold = cacheBySetting(
    (step: Goal) => `${step.type} ${step.value}`,
    step =>
      createSampleFold(samples, createStepSplits(step, machineType), (splits, sample, previous) =>
        addStepSample(splits, sample, isAfterGap(sample, previous)),
      ),
  );
  return {
    samples,
    getHeartRateSummary: zones => summarizeHeartRate(getHeartRateFold(zones)()),
    getStepSplits: step => getStepFold(step)(),
    getCharts: createChartsFold(samples),
  };
}
