import type { TargetType } from '../../src/domain/workout';
import { JUST_ROW, type Program } from './program';

const FLOAT_TOLERANCE = 1e-6;

export interface Counters {
  timeSec: number;
  distanceM: number;
  calories: number;
  strokeCount: number;
}

interface SplitResult extends Counters {
  type: TargetType;
  restSec: number;
  restDistanceM: number;
  workHr: number;
  restHr: number;
}

export type Stage = 'waiting' | 'work' | 'rest' | 'finished' | 'terminated';

/** Plain data, so that it can be stored as JSON. */
export interface WorkoutState {
  program: Program;
  stage: Stage;
  stageTimeMs: number;
  stepIndex: number;
  /** Reset at the start of each interval; they keep counting in a rest. */
  counters: Counters;
  /** The counters at the start of the open split of a continuous workout. */
  splitStart: Counters;
  results: SplitResult[];
  /** The previous workout's counters, which the first status after programming still shows. */
  staleCounters: Counters;
}

export const ZERO_COUNTERS: Counters = { timeSec: 0, distanceM: 0, calories: 0, strokeCount: 0 };

export function createWorkoutState(
  program: Program = JUST_ROW,
  staleCounters: Counters = ZERO_COUNTERS,
): WorkoutState {
  return {
    program,
    stage: 'waiting',
    stageTimeMs: 0,
    stepIndex: 0,
    counters: ZERO_COUNTERS,
    splitStart: ZERO_COUNTERS,
    results: [],
    staleCounters,
  };
}

/** Rounds down, but not where only floating-point error keeps `value` below an integer. */
export function truncateToInteger(value: number): number {
  return Math.floor(value + FLOAT_TOLERANCE);
}

/** Returns `first + factor * second`. */
export function addCounters(first: Counters, second: Counters, factor: number = 1): Counters {
  return {
    timeSec: first.timeSec + factor * second.timeSec,
    distanceM: first.distanceM + factor * second.distanceM,
    calories: first.calories + factor * second.calories,
    strokeCount: first.strokeCount + factor * second.strokeCount,
  };
}

/** The monitor reports results in whole tenths and metres. */
export function truncateCounters(counters: Counters): Counters {
  return {
    ...counters,
    timeSec: truncateToInteger(counters.timeSec * 10) / 10,
    distanceM: truncateToInteger(counters.distanceM),
  };
}

export function sumResults({ results }: WorkoutState): Counters {
  return results.reduce<Counters>((sum, result) => addCounters(sum, result), ZERO_COUNTERS);
}

export function isRunning({ stage }: WorkoutState): boolean {
  return stage === 'work' || stage === 'rest';
}
