import { createRandom } from '../dev/simulator/random';
import { generateWorkout, type WorkoutTemplate } from '../dev/sampleData/sampleWorkout';
import { computeGhostRace } from '../src/domain/ghost';
import { MS_PER_DAY } from '../src/domain/units';
import type { Split, WorkoutData, WorkoutDetail } from '../src/domain/workout';

const NO_TARGET = { targetType: null, targetValue: null, isTargetMet: null };

/** Generates a rowing workout with realistic samples; the start time seeds its noise. */
export function generateDetail(
  startedAt: string,
  template: Partial<WorkoutTemplate>,
  overrides: Partial<WorkoutData> = {},
): WorkoutDetail {
  const startEpochMs = Date.parse(startedAt);
  const detail = generateWorkout({
    template: {
      name: '',
      machineType: 'rower',
      pace500Tenths: 1180,
      spm: 28,
      partsM: [2000],
      ...template,
    },
    startEpochMs,
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    hasSamples: true,
    random: createRandom(Math.floor(startEpochMs / MS_PER_DAY)),
  });
  return { ...detail, workout: { ...detail.workout, ...overrides } };
}

/** Generates 4 x 500 m between a warm-up and a cool-down. */
export function generatePlanWorkout(startedAt: string, pace500Tenths: number): WorkoutDetail {
  const template = { partsM: [1000, 500, 500, 500, 500, 750], restSec: 60, pace500Tenths };
  const detail = generateDetail(startedAt, template, { planId: 'plan-1' });
  const splits = detail.splits.map((split): Split => {
    if (split.index < 2) {
      return { ...split, ...NO_TARGET, role: 'warmup' };
    }
    return split.index === detail.splits.length - 1
      ? { ...split, ...NO_TARGET, role: 'cooldown' }
      : split;
  });
  return { ...detail, splits };
}

/** Generates 2000 m in about 7:52 against a ghost at even pace. */
export function generateGhostRace(startedAt: string, targetTimeTenths: number): WorkoutDetail {
  const ghost = { distanceM: 2000, targetTimeTenths };
  const detail = generateDetail(startedAt, {}, { kind: 'ghost', ghost });
  const samples = detail.samples.map(sample => ({
    ...sample,
    ghostGapDm: Math.round(computeGhostRace({ target: ghost, trace: null }, sample).gapM * 10),
  }));
  return { ...detail, samples };
}
