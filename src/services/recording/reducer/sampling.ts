import { computeGhostRace } from '../../../domain/ghost';
import type { Sample } from '../../../domain/workout';
import { getIntervalIndex } from './totals';
import type { Counters, WorkoutState } from './WorkoutState';

/** The monitor repeats pace, power and rate after the athlete has stopped. */
const ACTIVITY_TIMEOUT_MS = 4000;
/** One stroke at 10 strokes a minute. */
const STROKE_TIMEOUT_MS = 6000;

type EffortReadings = Pick<Sample, 'pace500Tenths' | 'watts' | 'spm'>;

export const NO_EFFORT: EffortReadings = { pace500Tenths: null, watts: null, spm: null };

export function isAthleteStopped(state: WorkoutState, offsetMs: number): boolean {
  return offsetMs - state.activityOffsetMs > ACTIVITY_TIMEOUT_MS;
}

/** Returns pace, power and rate, or nulls once the distance has stopped advancing. */
export function getEffortReadings(state: WorkoutState, offsetMs: number): EffortReadings {
  const { readings, lastStroke } = state;
  if (readings === null || isAthleteStopped(state, offsetMs)) {
    return NO_EFFORT;
  }
  const isStrokeRecent = lastStroke !== null && offsetMs - lastStroke.offsetMs <= STROKE_TIMEOUT_MS;
  return {
    pace500Tenths: readings.pace500Tenths,
    watts: isStrokeRecent ? lastStroke.stroke.watts : readings.watts,
    spm: readings.spm,
  };
}

/** Makes the next row of the sample series. No column that is cumulative ever decreases. */
export function addSample(
  state: WorkoutState,
  totals: Counters,
  offsetMs: number,
  isStroke: boolean,
): WorkoutState {
  const { lastSample, exercise } = state;
  const counters = {
    elapsedTenths: Math.max(totals.elapsedTenths, lastSample?.elapsedTenths ?? 0),
    distanceDm: Math.max(totals.distanceDm, lastSample?.distanceDm ?? 0),
  };
  const sample: Sample = {
    offsetTenths: Math.max(Math.round(offsetMs / 100), lastSample?.offsetTenths ?? 0),
    ...counters,
    intervalIndex: getIntervalIndex(state),
    isRest: state.position.phase === 'rest' && state.end === null,
    isStroke,
    ...getEffortReadings(state, offsetMs),
    hr: state.readings?.hr ?? null,
    ghostGapDm:
      exercise?.type === 'ghost'
        ? Math.round(computeGhostRace(exercise, counters).gapM * 10)
        : null,
  };
  return { ...state, lastSample: sample };
}
