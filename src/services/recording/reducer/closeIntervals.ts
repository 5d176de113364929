import { range } from 'd3-array';
import { isSameGoal } from '../../../domain/exercise';
import { STEP_TIME_RANGE_SEC } from '../../../domain/monitorLimits';
import { computePaceTenths } from '../../../domain/pace';
import type { Progress } from '../../../domain/projection';
import { EMPTY_WEIGHTED_SUM, getWeightedAverage } from '../../../domain/weightedSum';
import { getExerciseStep } from '../../monitor/exerciseMatch';
import type { MonitorGoal, MonitorStatus, StatusProgress } from '../../monitor/monitorEvents';
import { fitEstimatesToPace, hasUnknownGoal } from './estimates';
import { isReachable, isSpeedPossible, MAX_CONTINUOUS_GAP_TENTHS } from './plausibility';
import { convertToCounters, convertToProgress, getWorkTotals, ZERO_COUNTERS } from './totals';
import type { ClosedInterval, OpenInterval, Position, WorkoutState } from './WorkoutState';

/** Used only if neither the monitor nor the workout so far gives a pace. */
const FALLBACK_PACE_500_TENTHS = 1500;
/** An interval whose goal is unknown counts as the shortest possible, so no metre is invented. */
const SHORTEST_GOAL: MonitorGoal = { type: 'time', value: STEP_TIME_RANGE_SEC.min };
/** The relative difference from the estimate beyond which an ambiguous report is rejected. */
const MAX_AMBIGUOUS_DEVIATION = 0.2;

export interface Boundary {
  status: MonitorStatus;
  next: Position;
  /** Time since the previous status; infinite for the first status of a recording. */
  gapTenths: number;
}

export function createOpenInterval(goal: MonitorGoal | null): OpenInterval {
  return {
    ...ZERO_COUNTERS,
    goal,
    calories: null,
    strokeCount: null,
    spmSum: EMPTY_WEIGHTED_SUM,
    hr: null,
    programmedRestTenths: null,
  };
}

export function closeInterval(
  open: OpenInterval,
  values: Progress,
  origin: ClosedInterval['origin'],
): ClosedInterval {
  return {
    timeTenths: values.timeTenths,
    distanceM: values.distanceM,
    origin,
    goal: open.goal,
    calories: open.calories,
    strokeCount: open.strokeCount,
    spm: getWeightedAverage(open.spmSum),
    hr: open.hr,
    programmedRestTenths: open.programmedRestTenths,
    restTimeTenths: 0,
    restDistanceM: 0,
    restHr: null,
  };
}

/** Returns what was observed of the interval `index`, or else what is known of its programming. */
function findOpenInterval(state: WorkoutState, index: number, boundary: Boundary): OpenInterval {
  if (state.current !== null && index === state.intervals.length) {
    return state.current;
  }
  const { next, status } = boundary;
  const step = getExerciseStep(state.exercise, index);
  if (step !== null) {
    const goal = { type: step.type, value: step.value };
    return { ...createOpenInterval(goal), programmedRestTenths: step.restSec * 10 };
  }
  // Equal goals before and after the outage are taken as equal repeats.
  const previous = state.current ?? state.intervals.at(-1);
  if (previous !== undefined && isSameGoal(previous.goal, status.goal)) {
    const { goal, programmedRestTenths } = previous;
    return { ...createOpenInterval(goal), programmedRestTenths };
  }
  const isGoalOnDisplay = next.phase === 'rest' && index === next.intervalCount - 1;
  return createOpenInterval(isGoalOnDisplay ? status.goal : null);
}

/** Extends what was observed of an interval to `goal`, at `pace500Tenths`. */
function estimateResult(
  open: OpenInterval,
  goal: MonitorGoal | null,
  pace500Tenths: number,
): Progress {
  const observed = convertToProgress(open);
  if (goal?.type === 'distance') {
    const missingTenths = (Math.max(0, goal.value - observed.distanceM) * pace500Tenths) / 500;
    return { timeTenths: observed.timeTenths + Math.floor(missingTenths), distanceM: goal.value };
  }
  if (goal?.type === 'time') {
    const timeTenths = Math.round(goal.value * 10);
    const missingM = (Math.max(0, timeTenths - observed.timeTenths) * 500) / pace500Tenths;
    return { timeTenths, distanceM: observed.distanceM + Math.floor(missingM) };
  }
  return observed;
}

/** Returns the result that the last-split fields give, or null if they cannot be its result. */
function readReportedResult(
  state: WorkoutState,
  open: OpenInterval,
  estimate: Progress,
  { status, next, gapTenths }: Boundary,
  progress: StatusProgress,
): Progress | null {
  if (open.goal === null || open.goal.type === 'calories') {
    return null;
  }
  const [dimension, value] =
    open.goal.type === 'distance'
      ? (['timeTenths', progress.lastSplitTimeTenths] as const)
      : (['distanceM', progress.lastSplitDistanceM] as const);
  const result = { ...estimate, [dimension]: value };
  // The monitor also writes the field when the athlete stops in a later interval of that type.
  const canBeFromStop =
    next.phase === 'work' &&
    status.goal?.type === open.goal.type &&
    value <= convertToProgress(next)[dimension] + 1 &&
    Math.abs(value - estimate[dimension]) > estimate[dimension] * MAX_AMBIGUOUS_DEVIATION;
  const isPossible =
    value >= convertToProgress(open)[dimension] - 1 &&
    isSpeedPossible(result, state.machine.type) &&
    isReachable(open, convertToCounters(result), gapTenths, state.machine.type);
  return isPossible && !canBeFromStop ? result : null;
}

/**
 * Closes every interval that the monitor has counted and `state` has not. The last-split fields
 * give the latest distance interval and the latest time interval; any other is estimated.
 */
export function closeCountedIntervals(state: WorkoutState, boundary: Boundary): WorkoutState {
  const { status, next, gapTenths } = boundary;
  const { progress } = status;
  if (progress === null || next.intervalCount <= state.intervals.length) {
    return state;
  }
  const totals = getWorkTotals(state);
  const monitorPace = state.readings?.avgPace500Tenths ?? null;
  const pace500Tenths =
    monitorPace ??
    computePaceTenths(totals.elapsedTenths, totals.distanceDm / 10) ??
    FALLBACK_PACE_500_TENTHS;
  const openIntervals = range(state.intervals.length, next.intervalCount).map(index =>
    findOpenInterval(state, index, boundary),
  );
  const closed = openIntervals.map((open, index) => {
    const isUnknown = open.goal === null && open.elapsedTenths === 0;
    const estimate = estimateResult(open, isUnknown ? SHORTEST_GOAL : open.goal, pace500Tenths);
    const isLatestOfType = openIntervals
      .slice(index + 1)
      .every(({ goal }) => goal !== null && goal.type !== open.goal?.type);
    const reported = isLatestOfType
      ? readReportedResult(state, open, estimate, boundary, progress)
      : null;
    const isObserved = reported !== null || gapTenths <= MAX_CONTINUOUS_GAP_TENTHS;
    return closeInterval(open, reported ?? estimate, isObserved ? 'status' : 'estimate');
  });

  const intervals = [...state.intervals, ...closed];
  const hasEstimate = closed.some(({ origin }) => origin === 'estimate');
  if (monitorPace === null || !hasEstimate || hasUnknownGoal(intervals)) {
    return { ...state, intervals, current: null };
  }
  const current = convertToProgress(next.phase === 'work' ? next : ZERO_COUNTERS);
  return {
    ...state,
    intervals: fitEstimatesToPace(intervals, current, monitorPace),
    current: null,
  };
}
