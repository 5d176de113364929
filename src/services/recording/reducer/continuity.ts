import { isSameGoal } from '../../../domain/exercise';
import { STEP_TIME_RANGE_SEC } from '../../../domain/monitorLimits';
import type { MonitorStatus } from '../../monitor/monitorEvents';
import {
  getGapTenths,
  isReachable,
  isSpeedPossible,
  MAX_CONTINUOUS_GAP_TENTHS,
} from './plausibility';
import { convertToProgress, isGoalReached, ZERO_COUNTERS } from './totals';
import type { Position, WorkoutState } from './WorkoutState';

/**
 * `continues`: the same workout, at a position that fits the time that has passed.
 * `jumps`: the same workout, but further on than that time allows.
 * `differs`: another workout, or none.
 * `undecided`: the status lacks the interval count that would tell.
 */
type Continuity = 'continues' | 'jumps' | 'differs' | 'undecided';

/** The monitor's clock steps back by up to 6 s when the flywheel stops. */
const MAX_CLOCK_STEP_BACK_TENTHS = 100;
const MAX_DISTANCE_STEP_BACK_DM = 10;
/** 100 m at a sprint takes about half of the shortest time interval. */
const MIN_INTERVAL_TENTHS = (STEP_TIME_RANGE_SEC.min * 10) / 4;

/** Returns the position that `status` describes. A final state is mapped to work or rest. */
export function getPosition(
  { position, structure }: WorkoutState,
  status: MonitorStatus,
  offsetMs: number,
): Position {
  const { elapsedTenths, distanceDm } = status;
  // The monitor can keep the goal of the previous workout after it has changed to Just Row.
  const goal = structure === 'open' ? null : status.goal;
  const intervalCount = status.progress?.intervalCount ?? position.intervalCount;
  const next = { elapsedTenths, distanceDm, goal, intervalCount, offsetMs };
  if (status.phase === 'work' || status.phase === 'rest') {
    return { ...next, phase: status.phase };
  }
  if (structure !== 'intervals') {
    // The final split is counted too, although it can be shorter than the others.
    return { ...next, phase: 'work', intervalCount: position.intervalCount };
  }
  if (intervalCount === position.intervalCount) {
    return { ...next, phase: position.phase };
  }
  const isPastWork = status.phase === 'finished' || isGoalReached(goal, convertToProgress(status));
  return { ...next, phase: isPastWork ? 'rest' : 'work' };
}

/** Orders the phases of an interval workout: work 0, rest 0, work 1, and so on. */
function getPhaseOrdinal({ intervalCount, phase }: Position): number {
  return intervalCount * 2 - (phase === 'rest' ? 1 : 0);
}

function compareCounters(state: WorkoutState, next: Position): Continuity {
  const { position, machine } = state;
  const gapTenths = getGapTenths(state, next.offsetMs);
  const isRestarted =
    !isSameGoal(position.goal, next.goal) ||
    next.distanceDm < position.distanceDm - MAX_DISTANCE_STEP_BACK_DM ||
    next.elapsedTenths < position.elapsedTenths - MAX_CLOCK_STEP_BACK_TENTHS;
  // The counters of a rest are unverified for fixed intervals, and no work total depends on them.
  const isObservedRest = next.phase === 'rest' && gapTenths <= MAX_CONTINUOUS_GAP_TENTHS;
  if (isRestarted && !isObservedRest) {
    return 'differs';
  }
  return isReachable(position, next, gapTenths, machine.type) ? 'continues' : 'jumps';
}

function compareIntervals(state: WorkoutState, next: Position): Continuity {
  const previousOrdinal = getPhaseOrdinal(state.position);
  const nextOrdinal = getPhaseOrdinal(next);
  if (nextOrdinal < previousOrdinal) {
    return 'differs';
  }
  const resetCount = Math.floor(nextOrdinal / 2) - Math.floor(previousOrdinal / 2);
  if (resetCount === 0) {
    return compareCounters(state, next);
  }
  const availableTenths =
    getGapTenths(state, next.offsetMs) - (resetCount - 1) * MIN_INTERVAL_TENTHS;
  return isReachable(ZERO_COUNTERS, next, availableTenths, state.machine.type)
    ? 'continues'
    : 'jumps';
}

/** Decides whether `status` belongs to the workout of `state`. */
export function classifyStatus(
  state: WorkoutState,
  status: MonitorStatus,
  offsetMs: number,
): Continuity {
  // A termination can change the workout type that the monitor reports.
  const isSameStructure = status.structure === state.structure || status.phase === 'terminated';
  const hasCounters = ['work', 'rest', 'finished', 'terminated'].includes(status.phase);
  if (
    !isSameStructure ||
    !hasCounters ||
    !isSpeedPossible(convertToProgress(status), state.machine.type)
  ) {
    return 'differs';
  }
  const next = getPosition(state, status, offsetMs);
  if (state.structure !== 'intervals') {
    return next.phase === 'work' ? compareCounters(state, next) : 'differs';
  }
  if (status.progress !== null) {
    return compareIntervals(state, next);
  }
  const isSamePhase =
    next.phase === state.position.phase &&
    getGapTenths(state, offsetMs) <= MAX_CONTINUOUS_GAP_TENTHS;
  return isSamePhase && compareCounters(state, next) === 'continues' ? 'continues' : 'undecided';
}
