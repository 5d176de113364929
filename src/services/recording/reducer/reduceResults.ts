import { computePaceTenths } from '../../../domain/pace';
import type { Progress } from '../../../domain/projection';
import type {
  MonitorSplit,
  MonitorSplitDetail,
  MonitorSummary,
  MonitorSummaryDetail,
} from '../../monitor/monitorEvents';
import { closeInterval } from './closeIntervals';
import { hasUnknownGoal } from './estimates';
import {
  DELIVERY_JITTER_TENTHS,
  filterCalories,
  filterHeartRate,
  filterSpm,
  getGapTenths,
  isNear,
  isReachable,
  isSpeedPossible,
} from './plausibility';
import { updateSplitRecord } from './splitRecords';
import { addClosedWork, convertToCounters, getWorkTotals, sumProgress } from './totals';
import type { ClosedInterval, WorkoutState } from './WorkoutState';

// A result is taken only if it agrees with the status, because it can be corrupt or, in the case
// of the summary, a repeat from the previous workout.

const MAX_PACE_DEVIATION = 0.05;

function replaceInterval(
  state: WorkoutState,
  index: number,
  interval: ClosedInterval,
): WorkoutState {
  const intervals = [...state.intervals];
  intervals[index] = interval;
  return { ...state, intervals };
}

function reduceIntervalResult(
  state: WorkoutState,
  split: MonitorSplit,
  offsetMs: number,
): WorkoutState {
  const { index, ...values } = split;
  const { current, intervals, machine } = state;
  const rest = { timeTenths: split.restTimeTenths, distanceM: split.restDistanceM };
  const isWithinWorkout =
    split.timeTenths + rest.timeTenths <= offsetMs / 100 + DELIVERY_JITTER_TENTHS * 2;
  if (!isWithinWorkout || !isSpeedPossible(rest, machine.type)) {
    return state;
  }
  const counters = convertToCounters(split);
  const closed = intervals[index];
  if (closed !== undefined) {
    const isConsistent =
      closed.origin === 'estimate' || isNear(convertToCounters(closed), counters, 0, machine.type);
    return isConsistent
      ? replaceInterval(state, index, { ...closed, ...values, origin: 'result' })
      : state;
  }
  if (
    index !== intervals.length ||
    current === null ||
    !isNear(current, counters, getGapTenths(state, offsetMs), machine.type)
  ) {
    return state;
  }
  const interval = { ...closeInterval(current, split, 'result'), ...values };
  return { ...replaceInterval(state, index, interval), current: null };
}

function reduceSplitResult(
  state: WorkoutState,
  { index, timeTenths, distanceM }: MonitorSplit,
  offsetMs: number,
): WorkoutState {
  const result = { timeTenths, distanceM, spm: null, hr: null };
  const knownResults = state.splitRecords.flatMap(record => record.result ?? []);
  const covered = convertToCounters(sumProgress([...knownResults, result]));
  const isConsistent =
    index <= state.position.intervalCount + 1 &&
    !state.splitRecords[index]?.result &&
    isReachable(getWorkTotals(state), covered, getGapTenths(state, offsetMs), state.machine.type);
  return isConsistent ? updateSplitRecord(state, index, { result }) : state;
}

export function reduceSplit(
  state: WorkoutState,
  split: MonitorSplit,
  offsetMs: number,
): WorkoutState {
  if (split.timeTenths === 0 || !isSpeedPossible(split, state.machine.type)) {
    return state;
  }
  return state.structure === 'intervals'
    ? reduceIntervalResult(state, split, offsetMs)
    : reduceSplitResult(state, split, offsetMs);
}

function matchesPace({ timeTenths, distanceM }: Progress, pace500Tenths: number | null): boolean {
  const expectedPace = computePaceTenths(timeTenths, distanceM);
  return (
    expectedPace !== null &&
    pace500Tenths !== null &&
    Math.abs(pace500Tenths - expectedPace) <= expectedPace * MAX_PACE_DEVIATION
  );
}

export function reduceSplitDetail(state: WorkoutState, detail: MonitorSplitDetail): WorkoutState {
  const { index } = detail;
  const interval: ClosedInterval | undefined = state.intervals[index];
  const split = interval ?? state.splitRecords[index]?.result;
  if (!split || !matchesPace(split, detail.avgPace500Tenths)) {
    return state;
  }
  const readings = {
    spm: filterSpm(detail.spm) ?? split.spm,
    hr: filterHeartRate(detail.workHr) ?? split.hr,
  };
  if (interval === undefined) {
    return updateSplitRecord(state, index, { result: { ...split, ...readings } });
  }
  return replaceInterval(state, index, {
    ...interval,
    ...readings,
    restHr: filterHeartRate(detail.restHr) ?? interval.restHr,
    calories: filterCalories(detail.calories, interval.timeTenths) ?? interval.calories,
  });
}

export function reduceSummary(
  state: WorkoutState,
  values: MonitorSummary,
  offsetMs: number,
): WorkoutState {
  const totals = { timeTenths: values.totalTimeTenths, distanceM: values.distanceM };
  const estimates = state.intervals.filter(({ origin }) => origin === 'estimate');
  const estimatedTenths = hasUnknownGoal(estimates) ? Infinity : sumProgress(estimates).timeTenths;
  const toleranceTenths = getGapTenths(state, offsetMs) + estimatedTenths + state.intervals.length;
  // After a termination the summary omits the interval in progress.
  const isConsistent = [getWorkTotals(state), addClosedWork(state.intervals, null)].some(expected =>
    isNear(expected, convertToCounters(totals), toleranceTenths, state.machine.type),
  );
  if (!isConsistent || totals.distanceM === 0 || !isSpeedPossible(totals, state.machine.type)) {
    return state;
  }
  return { ...state, summary: { values, detail: state.summary?.detail ?? null, offsetMs } };
}

export function reduceSummaryDetail(
  state: WorkoutState,
  detail: MonitorSummaryDetail,
): WorkoutState {
  const { summary, position, machine } = state;
  if (summary === null) {
    return state;
  }
  const { totalTimeTenths } = summary.values;
  const maxRestTenths = position.offsetMs / 100;
  const isConsistent =
    filterCalories(detail.calories, totalTimeTenths) !== null &&
    isSpeedPossible({ timeTenths: maxRestTenths, distanceM: detail.restDistanceM }, machine.type);
  return isConsistent ? { ...state, summary: { ...summary, detail } } : state;
}
