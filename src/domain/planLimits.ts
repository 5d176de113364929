import type { Goal, Interval } from './exercise';
import {
  MAX_STEP_COUNT,
  REST_RANGE_SEC,
  STEP_DISTANCE_RANGE_M,
  STEP_TIME_RANGE_SEC,
} from './monitorLimits';
import type { GhostPlanContent, IntervalPlanContent, PlanContent } from './plan';
import { MAX_NAME_LENGTH } from './workout';

interface Range {
  min: number;
  max: number;
}

/**
 * The monitor's limits and the app's own, in metres, seconds, and tenths per 500 m for `pace`.
 * Both ends are inclusive.
 */
export const PLAN_LIMITS = {
  distance: STEP_DISTANCE_RANGE_M,
  time: STEP_TIME_RANGE_SEC,
  rest: REST_RANGE_SEC,
  stepCount: { min: 1, max: MAX_STEP_COUNT },
  pace: { min: 300, max: 6000 },
  raceDistance: { min: 100, max: 42_195 },
  nameLength: { min: 0, max: MAX_NAME_LENGTH },
} satisfies Record<string, Range>;

export type PlanLimit = keyof typeof PLAN_LIMITS;

export interface PlanViolation {
  limit: PlanLimit;
  /** The step that breaks the limit, an interval by its index; null for the plan as a whole. */
  step: 'warmup' | 'cooldown' | number | null;
}

function isWithinLimit(limit: PlanLimit, value: number): boolean {
  return value >= PLAN_LIMITS[limit].min && value <= PLAN_LIMITS[limit].max;
}

/** Returns how many intervals fit beside the plan's warm-up and cool-down. */
export function getMaxIntervalCount({ warmup, cooldown }: IntervalPlanContent): number {
  return PLAN_LIMITS.stepCount.max - Number(warmup !== null) - Number(cooldown !== null);
}

/** Returns the target times, in tenths, at which the pace over `distanceM` is within its limit. */
export function getRaceTimeRange(distanceM: number): Range {
  return {
    min: Math.ceil((PLAN_LIMITS.pace.min * distanceM) / 500),
    max: Math.floor((PLAN_LIMITS.pace.max * distanceM) / 500),
  };
}

function checkValue(
  limit: PlanLimit,
  value: number | null,
  step: PlanViolation['step'],
): PlanViolation[] {
  return value === null || isWithinLimit(limit, value) ? [] : [{ limit, step }];
}

function checkGoal(goal: Goal | null, step: PlanViolation['step']): PlanViolation[] {
  return goal === null ? [] : checkValue(goal.type, goal.value, step);
}

function checkInterval(interval: Interval, index: number): PlanViolation[] {
  return [
    ...checkGoal(interval, index),
    ...checkValue('rest', interval.restSec, index),
    ...checkValue('pace', interval.targetPace500Tenths, index),
  ];
}

function checkIntervalPlan(plan: IntervalPlanContent): PlanViolation[] {
  if (plan.intervals.length === 0 || plan.intervals.length > getMaxIntervalCount(plan)) {
    return [{ limit: 'stepCount', step: null }];
  }
  return [
    ...checkGoal(plan.warmup, 'warmup'),
    ...plan.intervals.flatMap(checkInterval),
    ...checkGoal(plan.cooldown, 'cooldown'),
  ];
}

function checkGhostPlan({ distanceM, targetTimeTenths }: GhostPlanContent): PlanViolation[] {
  return [
    ...checkValue('raceDistance', distanceM, null),
    ...checkValue('pace', (targetTimeTenths * 500) / distanceM, null),
  ];
}

/** Returns the first limit that `plan` breaks, or null. */
export function findPlanViolation(plan: PlanContent): PlanViolation | null {
  const violations = [
    ...checkValue('nameLength', plan.name.length, null),
    ...(plan.type === 'intervals' ? checkIntervalPlan(plan) : checkGhostPlan(plan)),
  ];
  return violations[0] ?? null;
}
