import { randomUUID } from 'node:crypto';
import { computePaceTenths, computeWatts } from '../src/domain/pace';
import type { Sample, Split, WorkoutData, WorkoutDetail } from '../src/domain/workout';
import { DEFAULT_MAX_HR, DEFAULT_ZONE_THRESHOLDS_PCT } from '../src/domain/zones';

/** Builds a complete 2000 m in 8:00; pace and power follow the totals. */
export function buildWorkout(overrides: Partial<WorkoutData> = {}): WorkoutData {
  const { totalTimeTenths = 4800, distanceM = 2000, machineType = 'rower' } = overrides;
  return {
    id: randomUUID(),
    startedAt: '2026-07-15T09:00:00.000Z',
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    hasTimeOfDay: true,
    machineType,
    machineModelCode: 0,
    kind: 'free',
    structure: 'distance',
    source: 'monitor',
    externalId: null,
    includesRest: false,
    planId: null,
    ghost: null,
    unreachedGoal: null,
    name: '',
    note: '',
    totalTimeTenths,
    distanceM,
    restTimeTenths: 0,
    restDistanceM: 0,
    strokeCount: 192,
    calories: 133,
    avgPace500Tenths: computePaceTenths(totalTimeTenths, distanceM),
    avgWatts: computeWatts(totalTimeTenths, distanceM, machineType),
    avgSpm: 24,
    avgHr: null,
    maxHr: null,
    dragFactor: 120,
    zoneSeconds: [0, 0, 0, 0, 0, 0, 0],
    zoneMaxHr: DEFAULT_MAX_HR,
    zoneThresholdsPct: DEFAULT_ZONE_THRESHOLDS_PCT,
    state: 'complete',
    updatedAt: '2026-07-15T09:08:00.000Z',
    ...overrides,
  };
}

export function buildSplit(overrides: Partial<Split> = {}): Split {
  const { timeTenths = 1200, distanceM = 500 } = overrides;
  return {
    index: 0,
    isRest: false,
    role: 'work',
    timeTenths,
    distanceM,
    avgPace500Tenths: computePaceTenths(timeTenths, distanceM),
    avgWatts: computeWatts(timeTenths, distanceM, 'rower'),
    spm: 24,
    hr: null,
    targetType: null,
    targetValue: null,
    isTargetMet: null,
    ...overrides,
  };
}

export function buildSample(overrides: Partial<Sample> = {}): Sample {
  return {
    offsetTenths: overrides.elapsedTenths ?? 0,
    elapsedTenths: 0,
    distanceDm: 0,
    intervalIndex: 0,
    isRest: false,
    isStroke: false,
    pace500Tenths: 1200,
    watts: 203,
    spm: 24,
    hr: null,
    ghostGapDm: null,
    ...overrides,
  };
}

/** Builds a workout at even pace with one split and a sample each second; every other is a stroke. */
export function buildDetail(overrides: Partial<WorkoutData> = {}): WorkoutDetail {
  const workout = buildWorkout(overrides);
  const { totalTimeTenths, distanceM } = workout;
  const samples = Array.from({ length: Math.floor(totalTimeTenths / 10) }, (_, index) => {
    const elapsedTenths = (index + 1) * 10;
    return buildSample({
      elapsedTenths,
      distanceDm: Math.floor((distanceM * 10 * elapsedTenths) / totalTimeTenths),
      isStroke: index % 2 === 1,
      pace500Tenths: workout.avgPace500Tenths,
      watts: workout.avgWatts,
      hr: workout.avgHr,
    });
  });
  return { workout, splits: [buildSplit({ timeTenths: totalTimeTenths, distanceM })], samples };
}
