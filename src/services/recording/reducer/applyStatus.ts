import { shallow } from 'zustand/shallow';
import { addReading } from '../../../domain/weightedSum';
import { matchesExercise } from '../../monitor/exerciseMatch';
import { closeCountedIntervals, createOpenInterval, type Boundary } from './closeIntervals';
import { filterCalories, filterReadings, MAX_CONTINUOUS_GAP_TENTHS } from './plausibility';
import { isAthleteStopped } from './sampling';
import { updateSplitRecord } from './splitRecords';
import type { ClosedInterval, OpenInterval, WorkoutState } from './WorkoutState';

function advanceWork(state: WorkoutState, { status, next, gapTenths }: Boundary): OpenInterval {
  const open = state.current ?? createOpenInterval(next.goal);
  const { goal } = open;
  const elapsedTenths = Math.min(
    Math.max(open.elapsedTenths, next.elapsedTenths),
    goal?.type === 'time' ? Math.round(goal.value * 10) : Infinity,
  );
  const distanceDm = Math.min(
    Math.max(open.distanceDm, next.distanceDm),
    goal?.type === 'distance' ? goal.value * 10 : Infinity,
  );
  const observedTenths =
    gapTenths <= MAX_CONTINUOUS_GAP_TENTHS ? elapsedTenths - open.elapsedTenths : 0;
  // The monitor's average rate covers all the time that its clock runs, also a stop.
  const spm = isAthleteStopped(state, next.offsetMs) ? 0 : (state.readings?.spm ?? null);
  const calories = filterCalories(status.progress?.calories ?? null, elapsedTenths);
  return {
    ...open,
    elapsedTenths,
    distanceDm,
    calories: calories === null ? open.calories : Math.max(calories, open.calories ?? 0),
    spmSum: addReading(open.spmSum, spm, observedTenths),
    hr: state.readings?.hr ?? open.hr,
    programmedRestTenths: state.readings?.restRemainingTenths ?? open.programmedRestTenths,
  };
}

function advanceRest(
  state: WorkoutState,
  interval: ClosedInterval,
  { status, next, gapTenths }: Boundary,
): ClosedInterval {
  const restM = Math.floor(next.distanceDm / 10) - interval.distanceM;
  const advanced = {
    ...interval,
    restDistanceM: Math.max(interval.restDistanceM, restM),
    restHr: state.readings?.hr ?? interval.restHr,
  };
  if (!status.isInProgrammedRest) {
    const isResting = state.position.phase === 'rest' && Number.isFinite(gapTenths);
    const restTimeTenths = interval.restTimeTenths + (isResting ? Math.round(gapTenths) : 0);
    return { ...advanced, programmedRestTenths: null, restTimeTenths };
  }
  const remainingTenths = state.readings?.restRemainingTenths ?? 0;
  const programmedRestTenths = interval.programmedRestTenths ?? remainingTenths;
  const restTimeTenths = Math.max(interval.restTimeTenths, programmedRestTenths - remainingTenths);
  return { ...advanced, programmedRestTenths, restTimeTenths };
}

/** Gives each rest before the interval `index` its full length, unless a result has set it. */
function completeRests(intervals: ClosedInterval[], index: number): ClosedInterval[] {
  const getFullRestTenths = (interval: ClosedInterval, intervalIndex: number): number =>
    intervalIndex < index && interval.origin !== 'result'
      ? (interval.programmedRestTenths ?? interval.restTimeTenths)
      : interval.restTimeTenths;
  return intervals.map((interval, intervalIndex) => ({
    ...interval,
    restTimeTenths: getFullRestTenths(interval, intervalIndex),
  }));
}

function applyIntervalStatus(previous: WorkoutState, boundary: Boundary): WorkoutState {
  const { status, next } = boundary;
  const stepIndex = next.intervalCount - (next.phase === 'rest' ? 1 : 0);
  const isOtherExercise =
    previous.exercise !== null &&
    status.phase === 'work' &&
    !matchesExercise(previous.exercise, status, stepIndex);
  const state = closeCountedIntervals(
    isOtherExercise ? { ...previous, exercise: null } : previous,
    boundary,
  );

  const isNewPhase = state.current === null && next.phase === 'work';
  const hasClosedIntervals = state.intervals !== previous.intervals;
  const intervals =
    isNewPhase || hasClosedIntervals ? completeRests(state.intervals, stepIndex) : state.intervals;
  if (next.phase === 'work') {
    // A result can close the interval up to a second before the status counts it.
    const isClosed = stepIndex < intervals.length;
    return { ...state, intervals, current: isClosed ? null : advanceWork(state, boundary) };
  }
  const last = intervals[stepIndex];
  if (status.phase !== 'rest' || last === undefined || last.origin === 'result') {
    return { ...state, intervals };
  }
  const resting = advanceRest(state, last, boundary);
  if (shallow(resting, last)) {
    return { ...state, intervals };
  }
  return { ...state, intervals: intervals.map(other => (other === last ? resting : other)) };
}

function applyContinuousStatus(state: WorkoutState, boundary: Boundary): WorkoutState {
  const { status, next, gapTenths } = boundary;
  const advanced = { ...state, current: advanceWork(state, boundary) };
  // After a longer gap the last-split fields may have been written by a stop instead.
  const isSplitCounted =
    next.intervalCount === state.position.intervalCount + 1 &&
    gapTenths <= MAX_CONTINUOUS_GAP_TENTHS;
  if (status.progress === null || !isSplitCounted) {
    return advanced;
  }
  const { lastSplitTimeTenths, lastSplitDistanceM } = status.progress;
  const reportedValue = state.structure === 'distance' ? lastSplitTimeTenths : lastSplitDistanceM;
  return updateSplitRecord(advanced, next.intervalCount - 1, { reportedValue });
}

/** Advances the workout to a status that is known to belong to it. */
export function applyStatus(previous: WorkoutState, boundary: Boundary): WorkoutState {
  const { status, next } = boundary;
  const { position } = previous;
  const hasMoved = next.distanceDm !== position.distanceDm && next.distanceDm > 0;
  const state: WorkoutState = {
    ...previous,
    readings: status.readings && filterReadings(status.readings, previous.machine.type),
    isRestProgrammed: status.isInProgrammedRest,
    dragFactor: status.dragFactor ?? previous.dragFactor,
    activityOffsetMs: hasMoved ? next.offsetMs : previous.activityOffsetMs,
    isAfterOutage: false,
    mismatchOffsetMs: null,
  };
  const advanced =
    state.structure === 'intervals'
      ? applyIntervalStatus(state, boundary)
      : applyContinuousStatus(state, boundary);
  return { ...advanced, position: next };
}
