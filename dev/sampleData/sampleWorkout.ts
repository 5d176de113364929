import { sum } from 'd3-array';
import { v4 as createUuid } from 'uuid';
import { computeHeartRateSummary, fillSplitHeartRates } from '../../src/domain/heartRateTotals';
import { computeCaloriesPerHour, computePaceTenths, computeWatts } from '../../src/domain/pace';
import { getMaxSampleGapTenths } from '../../src/domain/samples';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { TENTHS_PER_HOUR, TENTHS_PER_MINUTE } from '../../src/domain/units';
import type { MachineType, Sample, Split, WorkoutDetail } from '../../src/domain/workout';

const DEFAULT_SPLIT_COUNT = 5;
const RESTING_HR = 95;

export interface WorkoutTemplate {
  name: string;
  machineType: MachineType;
  pace500Tenths: number;
  spm: number;
  /** One distance for a single piece, or one for each interval. */
  partsM: number[];
  restSec?: number;
  /** The number of splits of a single piece; it must divide the distance. */
  splitCount?: number;
}

interface SampleWorkoutOptions {
  template: WorkoutTemplate;
  startEpochMs: number;
  timeZone: string;
  utcOffsetMinutes: number;
  hasSamples: boolean;
  random(): number;
}

function generateSplits({ template, random }: SampleWorkoutOptions): Split[] {
  const { partsM, restSec, machineType, pace500Tenths, spm } = template;
  const { splitCount = DEFAULT_SPLIT_COUNT } = template;
  const distancesM: number[] = restSec
    ? partsM
    : new Array(splitCount).fill(partsM[0] / splitCount);
  const splits = distancesM.flatMap((distanceM, partIndex) => {
    const timeTenths = Math.round(((pace500Tenths * distanceM) / 500) * (0.985 + 0.03 * random()));
    const targetValue = restSec ? Math.round((pace500Tenths * 1.005 * distanceM) / 500) : null;
    const work: Omit<Split, 'index'> = {
      isRest: false,
      role: 'work',
      timeTenths,
      distanceM,
      avgPace500Tenths: computePaceTenths(timeTenths, distanceM),
      avgWatts: computeWatts(timeTenths, distanceM, machineType),
      spm: spm + Math.round(random() * 2 - 1),
      hr: null,
      targetType: targetValue === null ? null : 'time',
      targetValue,
      isTargetMet: targetValue === null ? null : timeTenths <= targetValue,
    };
    if (!restSec || partIndex === distancesM.length - 1) {
      return [work];
    }
    const noReadings = { avgPace500Tenths: null, avgWatts: null, spm: null };
    const noTarget = { targetType: null, targetValue: null, isTargetMet: null };
    const rest = { isRest: true, timeTenths: restSec * 10, distanceM: 0 };
    return [work, { ...work, ...noReadings, ...noTarget, ...rest }];
  });
  return splits.map((split, index) => ({ ...split, index }));
}

/** Generates a row for each second and a row for each stroke, as the recorder does. */
function generateSamples(splits: Split[], { template, random }: SampleWorkoutOptions): Sample[] {
  const samples: Sample[] = [];
  const start = { offsetTenths: 0, elapsedTenths: 0, distanceDm: 0, intervalIndex: 0 };
  const workHr = template.machineType === 'rower' && template.spm > 22 ? 174 : 150;
  let hr = RESTING_HR;
  let strokePhase = 0;
  let paceDrift = 0;
  for (const { isRest, timeTenths, distanceM, spm } of splits) {
    for (let tenths = 10; tenths <= timeTenths; tenths += 10) {
      hr += ((isRest ? RESTING_HR : workHr) - hr) / 55 + random() - 0.5;
      paceDrift = paceDrift * 0.9 + (random() - 0.5) * 0.008;
      const pace500Tenths = Math.round(((timeTenths * 500) / distanceM) * (1 + paceDrift));
      const sample: Sample = {
        offsetTenths: start.offsetTenths + tenths,
        elapsedTenths: start.elapsedTenths + (isRest ? 0 : tenths),
        distanceDm: start.distanceDm + Math.floor((distanceM * 10 * tenths) / timeTenths),
        intervalIndex: start.intervalIndex,
        isRest,
        isStroke: false,
        pace500Tenths: isRest ? null : pace500Tenths,
        watts: isRest ? null : computeWatts(pace500Tenths, 500, template.machineType),
        spm: spm && Math.round(spm * (1 - paceDrift * 3)),
        hr: Math.round(hr),
        ghostGapDm: null,
      };
      samples.push(sample);
      for (strokePhase += (spm ?? 0) / 60; strokePhase >= 1; strokePhase--) {
        samples.push({ ...sample, isStroke: true });
      }
    }
    start.offsetTenths += timeTenths;
    start.elapsedTenths += isRest ? 0 : timeTenths;
    start.distanceDm += distanceM * 10;
    start.intervalIndex += isRest ? 1 : 0;
  }
  return samples;
}

function sumTimeTenths(splits: Split[]): number {
  return sum(splits, split => split.timeTenths);
}

export function generateWorkout(options: SampleWorkoutOptions): WorkoutDetail {
  const { template, startEpochMs, timeZone, utcOffsetMinutes, hasSamples } = options;
  const splits = generateSplits(options);
  const samples = hasSamples ? generateSamples(splits, options) : [];
  const totalTimeTenths = sumTimeTenths(splits.filter(split => !split.isRest));
  const distanceM = sum(template.partsM);
  const avgWatts = computeWatts(totalTimeTenths, distanceM, template.machineType);
  const maxGapTenths = getMaxSampleGapTenths('monitor');
  return {
    workout: {
      id: createUuid(),
      startedAt: new Date(startEpochMs).toISOString(),
      timeZone,
      utcOffsetMinutes,
      hasTimeOfDay: true,
      machineType: template.machineType,
      machineModelCode: null,
      kind: template.restSec ? 'intervals' : 'free',
      structure: template.restSec ? 'intervals' : 'distance',
      source: 'monitor',
      externalId: null,
      includesRest: false,
      planId: null,
      ghost: null,
      unreachedGoal: null,
      name: template.name,
      note: '',
      totalTimeTenths,
      distanceM,
      restTimeTenths: sumTimeTenths(splits) - totalTimeTenths,
      restDistanceM: 0,
      strokeCount: Math.round((totalTimeTenths * template.spm) / TENTHS_PER_MINUTE),
      calories: Math.round(
        (computeCaloriesPerHour(avgWatts ?? 0) * totalTimeTenths) / TENTHS_PER_HOUR,
      ),
      avgPace500Tenths: computePaceTenths(totalTimeTenths, distanceM),
      avgWatts,
      avgSpm: template.spm,
      dragFactor: 124,
      ...computeHeartRateSummary(samples, DEFAULT_SETTINGS, maxGapTenths),
      zoneMaxHr: DEFAULT_SETTINGS.maxHr,
      zoneThresholdsPct: DEFAULT_SETTINGS.zoneThresholdsPct,
      state: 'complete',
      updatedAt: new Date(startEpochMs + sumTimeTenths(splits) * 100).toISOString(),
    },
    splits: fillSplitHeartRates(splits, samples, maxGapTenths),
    samples,
  };
}
