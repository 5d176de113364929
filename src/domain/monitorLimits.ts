import type { Exercise, Goal, Interval } from './exercise';

export const STEP_DISTANCE_RANGE_M = { min: 100, max: 999_999 };
/** The maximum is 9:59:59, the longest fixed-time piece. */
export const STEP_TIME_RANGE_SEC = { min: 20, max: 35_999 };
export const REST_RANGE_SEC = { min: 0, max: 595 };
/** Warm-up and cool-down each count as one step; rests do not count. */
export const MAX_STEP_COUNT = 50;

type LimitViolation =
  | 'distanceTooShort'
  | 'distanceTooLong'
  | 'timeTooShort'
  | 'timeTooLong'
  | 'restOutOfRange'
  | 'noSteps'
  | 'tooManySteps';

export function findGoalViolation({ type, value }: Goal): LimitViolation | null {
  const range = type === 'distance' ? STEP_DISTANCE_RANGE_M : STEP_TIME_RANGE_SEC;
  if (value > range.max) {
    return `${type}TooLong`;
  }
  return value >= range.min ? null : `${type}TooShort`;
}

function findIntervalViolation(interval: Interval): LimitViolation | null {
  const isRestValid =
    interval.restSec >= REST_RANGE_SEC.min && interval.restSec <= REST_RANGE_SEC.max;
  return findGoalViolation(interval) ?? (isRestValid ? null : 'restOutOfRange');
}

/** Returns the first limit that `steps` break, or null if the monitor accepts them. */
export function findStepsViolation(steps: Interval[]): LimitViolation | null {
  if (steps.length === 0) {
    return 'noSteps';
  }
  if (steps.length > MAX_STEP_COUNT) {
    return 'tooManySteps';
  }
  return steps.map(findIntervalViolation).find(violation => violation !== null) ?? null;
}

export function findExerciseViolation(exercise: Exercise): LimitViolation | null {
  switch (exercise.type) {
    case 'intervals':
      return findStepsViolation(exercise.steps);
    case 'piece':
      return findGoalViolation(exercise.goal);
    case 'ghost':
      return findGoalViolation({ type: 'distance', value: exercise.target.distanceM });
  }
}
