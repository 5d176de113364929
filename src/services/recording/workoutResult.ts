import { sum } from 'd3-array';
import type { ExerciseStep } from '../../domain/exercise';
import { computePaceTenths, computeWatts } from '../../domain/pace';
import type { Progress } from '../../domain/projection';
import { createWorkSplit } from '../../domain/stepSplits';
import { computeTarget, isTargetMet } from '../../domain/targets';
import {
  computeSplitAverage,
  EMPTY_WEIGHTED_SUM,
  getWeightedAverage,
} from '../../domain/weightedSum';
import type { MachineType, Split, WorkoutData } from '../../domain/workout';
import { getExerciseStep } from '../monitor/exerciseMatch';
import type { MonitorSummaryDetail } from '../monitor/monitorEvents';
import { closeInterval } from './reducer/closeIntervals';
import { fitEstimatesToTotals } from './reducer/estimates';
import { filterSpm } from './reducer/plausibility';
import { buildContinuousSplits } from './reducer/splitRecords';
import {
  convertToProgress,
  getWorkTotals,
  isGoalReached,
  sumIntervalField,
  sumProgress,
} from './reducer/totals';
import type { ClosedInterval, SplitValues, WorkoutState } from './reducer/WorkoutState';

const MAX_POWER_ROUNDING_WATTS = 2;

export type WorkoutTotals = Pick<
  WorkoutData,
  | 'totalTimeTenths'
  | 'distanceM'
  | 'restTimeTenths'
  | 'restDistanceM'
  | 'strokeCount'
  | 'calories'
  | 'avgPace500Tenths'
  | 'avgWatts'
  | 'avgSpm'
  | 'dragFactor'
>;

export interface WorkoutResult {
  totals: WorkoutTotals;
  splits: Split[];
}

/** An estimated split shows no pace or power, because nobody measured them. */
function createSplit(values: SplitValues, isEstimate: boolean, machineType: MachineType): Split {
  const split = createWorkSplit(0, values, machineType);
  return isEstimate ? { ...split, avgPace500Tenths: null, avgWatts: null } : split;
}

function createIntervalSplit(
  interval: ClosedInterval,
  step: ExerciseStep | null,
  machineType: MachineType,
): Split {
  const isEstimate = interval.origin === 'estimate';
  const split = { ...createSplit(interval, isEstimate, machineType), role: step?.role ?? 'work' };
  if (!step?.targetPace500Tenths) {
    return split;
  }
  const target = computeTarget(step, step.targetPace500Tenths);
  const hasResult = !isEstimate && isGoalReached(step, interval);
  return {
    ...split,
    targetType: target.type,
    targetValue: target.value,
    isTargetMet: hasResult ? isTargetMet(target, interval) : null,
  };
}

/** Returns a row for each of `intervals`, and one for each rest that took time. */
export function buildIntervalSplits(state: WorkoutState, intervals: ClosedInterval[]): Split[] {
  const { exercise, machine } = state;
  return intervals
    .flatMap((interval, index) => {
      const work = createIntervalSplit(interval, getExerciseStep(exercise, index), machine.type);
      const { restTimeTenths: timeTenths, restDistanceM: distanceM, restHr: hr } = interval;
      const rest = createSplit({ timeTenths, distanceM, hr, spm: null }, true, machine.type);
      return timeTenths > 0 ? [work, { ...rest, isRest: true, role: work.role }] : [work];
    })
    .map((split, index) => ({ ...split, index }));
}

/** Returns the interval in progress as a row; null if it has no distance. */
function getPartialInterval({ current }: WorkoutState): ClosedInterval | null {
  return current !== null && current.distanceDm >= 10
    ? closeInterval(current, convertToProgress(current), 'status')
    : null;
}

/** Returns the row of the interval in progress, which follows `closedRowCount` rows. */
export function buildPartialSplit(state: WorkoutState, closedRowCount: number): Split | null {
  const partial = getPartialInterval(state);
  const step = getExerciseStep(state.exercise, state.intervals.length);
  return (
    partial && { ...createIntervalSplit(partial, step, state.machine.type), index: closedRowCount }
  );
}

function getSummaryTotals({ summary }: WorkoutState): Progress | null {
  return (
    summary && { timeTenths: summary.values.totalTimeTenths, distanceM: summary.values.distanceM }
  );
}

/** Gives the rest distance that no row accounts for to the last rest without a result. */
function addMissedRestDistance(intervals: ClosedInterval[], totalM: number): ClosedInterval[] {
  const missedM = totalM - sum(intervals, interval => interval.restDistanceM);
  const unreported = intervals
    .filter(({ origin, restTimeTenths }) => origin !== 'result' && restTimeTenths > 0)
    .at(-1);
  return intervals.map(interval =>
    interval === unreported && missedM > 0
      ? { ...interval, restDistanceM: interval.restDistanceM + missedM }
      : interval,
  );
}

interface Work {
  progress: Progress;
  splits: Split[];
  /** The part of the workout that the monitor's summary leaves out. */
  omitted: ClosedInterval | null;
}

/** A termination omits the partial interval from the summary, unless it is the first. */
function isOmittedFromSummary(state: WorkoutState, partial: ClosedInterval): boolean {
  const { intervals, end } = state;
  const summary = getSummaryTotals(state);
  if (end !== null || summary === null) {
    return end?.cause !== 'finished' && intervals.length > 0;
  }
  // The final state was lost, so only the summary's time tells how the workout ended.
  return summary.timeTenths < sumProgress(intervals).timeTenths + partial.timeTenths / 2;
}

function buildIntervalWork(state: WorkoutState): Work {
  const partial = getPartialInterval(state);
  const summary = getSummaryTotals(state);
  const isOmitted = partial !== null && isOmittedFromSummary(state, partial);
  const omitted = isOmitted ? partial : null;
  const summarized =
    partial === null || isOmitted ? state.intervals : [...state.intervals, partial];
  const fitted = addMissedRestDistance(
    summary === null ? summarized : fitEstimatesToTotals(summarized, summary),
    state.summary?.detail?.restDistanceM ?? 0,
  );
  const intervals = omitted === null ? fitted : [...fitted, omitted];
  return {
    progress: summary !== null && omitted === null ? summary : sumProgress(intervals),
    splits: buildIntervalSplits(state, intervals),
    omitted,
  };
}

function buildContinuousWork(state: WorkoutState): Work {
  const progress = getSummaryTotals(state) ?? convertToProgress(getWorkTotals(state));
  const splits = buildContinuousSplits(state, progress).map((values, index) => ({
    ...createSplit(values, values.isEstimate, state.machine.type),
    index,
  }));
  return { progress, splits, omitted: null };
}

/** The summary's stroke rate is taken only from a finished workout: a termination can double it. */
function getAverageSpm({ end, summary, current }: WorkoutState, splits: Split[]): number | null {
  const summarySpm = end?.cause === 'finished' ? filterSpm(summary?.values.avgSpm ?? null) : null;
  return (
    summarySpm ??
    computeSplitAverage(splits, 'spm') ??
    getWeightedAverage(current?.spmSum ?? EMPTY_WEIGHTED_SUM)
  );
}

/** The monitor computes power from unrounded totals, so its figure can be a watt or two away. */
function selectAverageWatts(
  computedWatts: number | null,
  detail: MonitorSummaryDetail | null,
): number | null {
  const isConsistent =
    computedWatts !== null &&
    detail !== null &&
    Math.abs(detail.avgWatts - computedWatts) <= MAX_POWER_ROUNDING_WATTS;
  return isConsistent ? detail.avgWatts : computedWatts;
}

function getRunningTotals(
  state: WorkoutState,
  { timeTenths, distanceM }: Progress,
): Omit<WorkoutTotals, 'restTimeTenths' | 'restDistanceM' | 'avgSpm'> {
  return {
    totalTimeTenths: timeTenths,
    distanceM,
    strokeCount: sumIntervalField(state, 'strokeCount'),
    calories: sumIntervalField(state, 'calories'),
    avgPace500Tenths: computePaceTenths(timeTenths, distanceM),
    avgWatts: computeWatts(timeTenths, distanceM, state.machine.type),
    dragFactor: state.summary?.values.dragFactor ?? state.dragFactor,
  };
}

/** A rest that passed before the app connected has no row, but the summary counts its metres. */
function getRestDistanceM({ intervals, summary }: WorkoutState, rowTotalM: number): number {
  const hasMissedInterval = intervals.some(({ origin }) => origin === 'estimate');
  return Math.max(rowTotalM, hasMissedInterval ? (summary?.detail?.restDistanceM ?? 0) : 0);
}

/** Returns the totals and splits to store for the workout as it stands. */
export function buildWorkoutResult(state: WorkoutState): WorkoutResult {
  const { progress, splits, omitted } =
    state.structure === 'intervals' ? buildIntervalWork(state) : buildContinuousWork(state);
  const running = getRunningTotals(state, progress);
  const rest = sumProgress(splits.filter(split => split.isRest));
  const detail = state.summary?.detail ?? null;
  return {
    splits,
    totals: {
      ...running,
      restTimeTenths: rest.timeTenths,
      restDistanceM: getRestDistanceM(state, rest.distanceM),
      calories: detail === null ? running.calories : detail.calories + (omitted?.calories ?? 0),
      avgWatts: selectAverageWatts(running.avgWatts, omitted === null ? detail : null),
      avgSpm: getAverageSpm(state, splits),
    },
  };
}

/**
 * Returns `previous` with the work totals of `state`, at a cost that does not depend on the number
 * of splits. The row of the split in progress stays as it was.
 */
export function advanceWorkoutResult(previous: WorkoutResult, state: WorkoutState): WorkoutResult {
  const progress = convertToProgress(getWorkTotals(state));
  return { ...previous, totals: { ...previous.totals, ...getRunningTotals(state, progress) } };
}
