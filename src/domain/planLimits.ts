import type { Goal, Interval } from './exercise';
import type { GhostPlanContent, IntervalPlanContent, PlanContent } from './plan';
import { MAX_NAME_LENGTH } from './workout';

export interface Range {
  min: number;
  max: number;
}

/** Units: metres, seconds, and tenths per 500 m for `pace`. Both ends are inclusive. */
export const PLAN_LIMITS = {
  distance: { min: 100, max: 50_000 },
  time: { min: 20, max: 35_999 },
  rest: { min: 0, max: 595 },
  stepCount: { min: 1, max: 50 },
  pace: { min: 300, max: 6000 },
  raceDistance: { min: 100, max: 42_195 },
  nameLength: { min: 0, max: MAX_NAME_LENGTH },
} satisfies Record<string, Range>;

export type PlanLimit = keyof typeof PLAN_LIMITS;

export interface LimitViolation {
  limit: PlanLimit;
  /** The step that breaks the limit, an interval by its index; null for the plan as a whole. */
  step: 'warmup' | 'cooldown' | number | null;
}

export function isWithinLimit(limit: PlanLimit, value: number): boolean {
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
  step: LimitViolation['step'],
): LimitViolation[] {
  return value === null || isWithinLimit(limit, value) ? [] : [{ limit, step }];
}

function checkGoal(goal: Goal | null, step: LimitViolation['step']): LimitViolation[] {
  return goal === null ? [] : checkValue(goal.type, goal.value, step);
}

function checkInterval(interval: Interval, index: number): LimitViolation[] {
  return [
    ...checkGoal(interval, index),
    ...checkValue('rest', interval.restSec, index),
    ...checkValue('pace', interval.targetPace500Tenths, index),
  ];
}

function checkIntervalPlan(plan: IntervalPlanContent): LimitViolation[] {
  if (plan.intervals.length === 0 || plan.intervals.length > getMaxIntervalCount(plan)) {
    return [{ limit: 'stepCount', step: null }];
  }
  return [
    ...checkGoal(plan.warmup, 'warmup'),
    ...plan.intervals.flatMap(checkInterval),
    ...checkGoal(plan.cooldown, 'cooldown'),
  ];
}

function checkGhostPlan({ distanceM, targetTimeTenths }: GhostPlanContent): LimitViolation[] {
  return [
    ...checkValue('raceDistance', distanceM, null),
    ...checkValue('pace', (targetTimeTenths * 500) / distanceM, null),
  ];
}

/** Returns the first limit that `plan` breaks, or null. */
export function findLimitViolation(plan: PlanContent): LimitViolation | null {
  const violations = [
    ...checkValue('nameLength', plan.name.length, null),
    ...(plan.type === 'intervals' ? checkIntervalPlan(plan) : checkGhostPlan(plan)),
  ];
  return violations[0] ?? null;
}
