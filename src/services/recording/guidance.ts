import type { Exercise } from '../../domain/exercise';
import { isPaceOnTarget } from '../../domain/targets';
import type { Split } from '../../domain/workout';
import { getExerciseStep } from '../monitor/exerciseMatch';
import type { MonitorGoal, MonitorStatus } from '../monitor/monitorEvents';
import { computeAveragePace, convertToGoal, getRestRemainingTenths } from './liveMetrics';
import type { Guidance, LiveStep } from './LiveState';
import { convertToCounters, getIntervalIndex, ZERO_COUNTERS } from './reducer/totals';
import type { Counters, WorkoutState } from './reducer/WorkoutState';

function countWorkSteps(exercise: Exercise | null, endIndex?: number): number | null {
  return exercise?.type === 'intervals'
    ? exercise.steps.slice(0, endIndex).filter(step => step.role === 'work').length
    : null;
}

function getPlannedStep(exercise: Exercise | null, index: number): LiveStep | null {
  const step = getExerciseStep(exercise, index);
  return (
    step && {
      role: step.role,
      workNumber: step.role === 'work' ? countWorkSteps(exercise, index + 1) : null,
      goal: { type: step.type, value: step.value },
      restSec: step.restSec,
      targetPace500Tenths: step.targetPace500Tenths,
    }
  );
}

function getGoalShare({ goal }: LiveStep, { elapsedTenths, distanceDm }: Counters): number {
  const done = goal?.type === 'time' ? elapsedTenths : distanceDm;
  return goal === null ? 0 : Math.min(1, done / (goal.value * 10));
}

interface StepState {
  stepIndex: number;
  /** The goal and the rest as the monitor reports them. */
  goal: MonitorGoal | null;
  restTenths: number;
  counters: Counters;
}

function getWorkGuidance(exercise: Exercise | null, stepState: StepState): Guidance {
  const { stepIndex, goal, restTenths, counters } = stepState;
  const step = getPlannedStep(exercise, stepIndex) ?? {
    role: 'work',
    workNumber: stepIndex + 1,
    goal: convertToGoal(goal),
    restSec: Math.round(restTenths / 10),
    targetPace500Tenths: null,
  };
  const pace = computeAveragePace(counters);
  const target = step.targetPace500Tenths;
  return {
    stepIndex,
    step,
    nextStep: getPlannedStep(exercise, stepIndex + 1),
    workStepCount: countWorkSteps(exercise),
    progress: getGoalShare(step, counters),
    stepTimeTenths: counters.elapsedTenths,
    stepDistanceM: Math.floor(counters.distanceDm / 10),
    stepAvgPace500Tenths: pace,
    isOnTarget: pace === null || target === null ? null : isPaceOnTarget(pace, target),
    restRemainingTenths: null,
    lastResult: null,
  };
}

/** Returns the guidance for an interval workout that waits for its first stroke. */
export function getReadyGuidance(status: MonitorStatus, exercise: Exercise | null): Guidance {
  const restTenths = status.readings?.restRemainingTenths ?? 0;
  const stepState = { stepIndex: 0, goal: status.goal, restTenths, counters: ZERO_COUNTERS };
  return getWorkGuidance(exercise, stepState);
}

/** `splits` are the rows of the closed intervals. */
export function getGuidance(state: WorkoutState, splits: Split[]): Guidance {
  const { exercise, position, current } = state;
  const stepIndex = getIntervalIndex(state);
  const closed = state.intervals.at(stepIndex);
  const guidance = {
    ...getWorkGuidance(exercise, {
      stepIndex,
      goal: position.goal,
      restTenths: (closed ?? current)?.programmedRestTenths ?? 0,
      counters: closed ? convertToCounters(closed) : (current ?? ZERO_COUNTERS),
    }),
    // At most one rest row follows the last interval.
    lastResult:
      splits
        .slice(-2)
        .filter(split => !split.isRest)
        .at(-1) ?? null,
  };
  if (position.phase === 'work' || state.end !== null) {
    return guidance;
  }
  const restTenths = guidance.step.restSec * 10;
  const remainingTenths = getRestRemainingTenths(state);
  const hasCountdown = state.isRestProgrammed && restTenths > 0;
  return {
    ...guidance,
    progress: hasCountdown ? Math.max(0, 1 - remainingTenths / restTenths) : 0,
    isOnTarget: null,
    restRemainingTenths: state.isRestProgrammed ? remainingTenths : (closed?.restTimeTenths ?? 0),
  };
}
