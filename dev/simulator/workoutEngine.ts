import type { Goal } from '../../src/domain/exercise';
import { getStep, JUST_ROW } from './program';
import {
  addCounters,
  createWorkoutState,
  isRunning,
  truncateToInteger,
  truncateCounters,
  ZERO_COUNTERS,
  type Counters,
  type Stage,
  type WorkoutState,
} from './workoutState';

export const STEP_MS = 100;
export const TERMINATION_MS = 1_600;
/** The counters run for about this long before the state leaves `waiting`. */
const START_DELAY_SEC = 0.8;
/** In a rest without strokes the clock runs for this long, and then steps back by as much. */
const FLYWHEEL_STOP_MS = 6_000;

/** What the athlete did in one step. */
interface StepInput {
  /** The increase of each counter; its `timeSec` is the length of the step. */
  increase: Counters;
  heartRate: number;
}

/** The result packets that a step causes. */
export type ResultEvent = { type: 'split'; index: number } | { type: 'summary' };

function enterStage(state: WorkoutState, stage: Stage): void {
  state.stage = stage;
  state.stageTimeMs = 0;
}

function getAmount(counters: Counters, type: Goal['type']): number {
  return type === 'time' ? counters.timeSec : counters.distanceM;
}

/** Returns the counters at the instant at which `goal` was passed, or null if it was not. */
function findCrossing(counters: Counters, increase: Counters, goal: Goal): Counters | null {
  const amount = getAmount(counters, goal.type);
  const stepAmount = getAmount(increase, goal.type);
  if (truncateToInteger(amount) < goal.value || stepAmount === 0) {
    return null;
  }
  const crossing = addCounters(counters, increase, (goal.value - amount) / stepAmount);
  return truncateCounters({ ...crossing, strokeCount: counters.strokeCount });
}

function closeSplit(state: WorkoutState, end: Counters, goal: Goal, workHr: number): ResultEvent {
  const counters = addCounters(end, state.splitStart, -1);
  state.results.push({
    ...counters,
    type: goal.type,
    restSec: 0,
    restDistanceM: 0,
    workHr,
    restHr: 0,
  });
  state.splitStart = state.program.split === null ? ZERO_COUNTERS : end;
  return { type: 'split', index: state.results.length - 1 };
}

/** Ends the current step and its rest. Only now does the monitor send the interval's result. */
function startNextStep(state: WorkoutState): ResultEvent[] {
  const split: ResultEvent = { type: 'split', index: state.results.length - 1 };
  if (getStep(state.program, state.stepIndex + 1) === null) {
    enterStage(state, 'finished');
    return [split, { type: 'summary' }];
  }
  state.stepIndex += 1;
  state.counters = ZERO_COUNTERS;
  enterStage(state, 'work');
  return [split];
}

function advanceWork(state: WorkoutState, { increase, heartRate }: StepInput): ResultEvent[] {
  const { split } = state.program;
  const step = getStep(state.program, state.stepIndex);
  // Only Just Row stops its clock when the athlete stops.
  if (step === null && increase.distanceM === 0) {
    return [];
  }
  state.counters = addCounters(state.counters, increase);

  const stepEnd = step && findCrossing(state.counters, increase, step);
  if (step && stepEnd) {
    closeSplit(state, stepEnd, step, heartRate);
    if (step.restSec > 0) {
      enterStage(state, 'rest');
      return [];
    }
    state.counters = stepEnd;
    return startNextStep(state);
  }
  if (split === null) {
    return [];
  }
  const splitGoal = { ...split, value: split.value * (state.results.length + 1) };
  const splitEnd = findCrossing(state.counters, increase, splitGoal);
  return splitEnd ? [closeSplit(state, splitEnd, split, heartRate)] : [];
}

function advanceRest(state: WorkoutState, { increase, heartRate }: StepInput): ResultEvent[] {
  const result = state.results[state.results.length - 1];
  if (increase.distanceM > 0 || state.stageTimeMs < FLYWHEEL_STOP_MS) {
    state.counters = addCounters(state.counters, { ...increase, calories: 0 });
  } else if (state.stageTimeMs === FLYWHEEL_STOP_MS) {
    state.counters = { ...state.counters, timeSec: result.timeSec };
  }
  result.restSec = truncateToInteger(state.stageTimeMs / 1000);
  result.restDistanceM += increase.distanceM;
  result.restHr = heartRate;
  const restSec = getStep(state.program, state.stepIndex)?.restSec ?? 0;
  return result.restSec >= restSec ? startNextStep(state) : [];
}

/** Advances `state` in place by `STEP_MS`. */
export function advanceWorkout(state: WorkoutState, input: StepInput): ResultEvent[] {
  state.stageTimeMs += STEP_MS;
  switch (state.stage) {
    case 'waiting':
      if (input.increase.distanceM > 0) {
        state.counters = addCounters(state.counters, input.increase);
      }
      if (state.counters.timeSec >= START_DELAY_SEC) {
        enterStage(state, 'work');
      }
      return [];
    case 'work':
      return advanceWork(state, input);
    case 'rest':
      return advanceRest(state, input);
    case 'terminated':
      if (state.stageTimeMs >= TERMINATION_MS) {
        Object.assign(state, createWorkoutState(JUST_ROW, state.counters));
      }
      return [];
    case 'finished':
      return [];
  }
}

/** Does what the Menu button and the terminate command do. */
export function terminateWorkout(state: WorkoutState, heartRate: number): ResultEvent[] {
  if (state.stage === 'terminated') {
    return [];
  }
  if (!isRunning(state)) {
    const lastCounters = state.stage === 'finished' ? state.counters : state.staleCounters;
    Object.assign(state, createWorkoutState(JUST_ROW, lastCounters));
    return [];
  }
  const { split, steps } = state.program;
  enterStage(state, 'terminated');
  // A partial interval other than the first is in no result packet.
  if (split === null && state.results.length > 0) {
    return [{ type: 'summary' }];
  }
  const partial = closeSplit(state, truncateCounters(state.counters), split ?? steps[0], heartRate);
  if (split === null) {
    state.program = JUST_ROW;
  }
  return [partial, { type: 'summary' }];
}
