import { sum } from 'd3-array';
import { clampValue } from './arithmetic';
import { isSameGoal, type Exercise, type ExerciseStep, type Goal, type Interval } from './exercise';
import { STEP_DISTANCE_RANGE_M, STEP_TIME_RANGE_SEC } from './monitorLimits';
import type { GhostTarget } from './workout';

export interface IntervalPlanContent {
  type: 'intervals';
  /** Empty if unnamed; the app then displays a title derived from the intervals. */
  name: string;
  warmup: Goal | null;
  intervals: Interval[];
  cooldown: Goal | null;
}

export interface GhostPlanContent extends GhostTarget {
  type: 'ghost';
  name: string;
}

/** The part of a plan that is edited and shared. */
export type PlanContent = IntervalPlanContent | GhostPlanContent;
export type PlanType = PlanContent['type'];

export interface Plan<Content extends PlanContent = PlanContent> {
  id: string;
  content: Content;
  /** UTC instants, as `Date.prototype.toISOString` writes them. */
  createdAt: string;
  updatedAt: string;
}

/** Paces assumed when estimating the duration of a step without a target. */
const ASSUMED_WORK_PACE_500_TENTHS = 1300;
const ASSUMED_EASY_PACE_500_TENTHS = 1500;

function buildEasySteps(goal: Goal | null, role: 'warmup' | 'cooldown'): ExerciseStep[] {
  return goal === null ? [] : [{ ...goal, restSec: 0, targetPace500Tenths: null, role }];
}

/** Returns the steps to program. The last interval has no rest: a cool-down or the end follows. */
export function buildSteps({ warmup, intervals, cooldown }: IntervalPlanContent): ExerciseStep[] {
  const workSteps = intervals.map((interval, index): ExerciseStep => ({
    ...interval,
    restSec: index === intervals.length - 1 ? 0 : interval.restSec,
    role: 'work',
  }));
  return [
    ...buildEasySteps(warmup, 'warmup'),
    ...workSteps,
    ...buildEasySteps(cooldown, 'cooldown'),
  ];
}

/** Estimates the duration of `step` without its rest. */
export function estimateStepSec(step: ExerciseStep): number {
  if (step.type === 'time') {
    return step.value;
  }
  const assumedPaceTenths =
    step.role === 'work' ? ASSUMED_WORK_PACE_500_TENTHS : ASSUMED_EASY_PACE_500_TENTHS;
  return (step.value * (step.targetPace500Tenths ?? assumedPaceTenths)) / 5000;
}

export function estimatePlanSec(plan: IntervalPlanContent): number {
  return sum(buildSteps(plan), step => estimateStepSec(step) + step.restSec);
}

/** Sums the distance intervals and the time intervals separately. */
export function sumWork(intervals: Interval[]): { distanceM: number; timeSec: number } {
  const sumValues = (type: Goal['type']): number =>
    sum(intervals, interval => (interval.type === type ? interval.value : 0));
  return { distanceM: sumValues('distance'), timeSec: sumValues('time') };
}

/** Returns true if one interval and a repeat count describe `intervals`. */
export function hasEqualRepeats(intervals: Interval[]): boolean {
  const [first] = intervals;
  return intervals.every(
    interval =>
      isSameGoal(interval, first) &&
      interval.restSec === first.restSec &&
      interval.targetPace500Tenths === first.targetPace500Tenths,
  );
}

/** Returns true if the intervals are of one type, lengthen to a single peak and mirror back. */
export function isPyramid(intervals: Interval[]): boolean {
  const peakIndex = (intervals.length - 1) / 2;
  return (
    Number.isInteger(peakIndex) &&
    peakIndex > 0 &&
    intervals
      .slice(0, peakIndex)
      .every(
        (interval, index) =>
          isSameGoal(interval, intervals[intervals.length - 1 - index]) &&
          interval.type === intervals[index + 1].type &&
          interval.value < intervals[index + 1].value,
      )
  );
}

/** Returns a round goal of `type` and of about the same length: 250 m for each minute. */
export function convertGoal(goal: Goal, type: Goal['type']): Goal {
  if (goal.type === type) {
    return { type, value: goal.value };
  }
  const value =
    type === 'time' ? Math.round(goal.value / 125) * 30 : Math.round(goal.value / 12) * 50;
  const { min, max } = type === 'time' ? STEP_TIME_RANGE_SEC : STEP_DISTANCE_RANGE_M;
  return { type, value: clampValue(value, min, max) };
}

export function repeatInterval(interval: Interval, repeatCount: number): Interval[] {
  return Array.from({ length: repeatCount }, () => interval);
}

/** Returns 1, 2, ... `levelCount`, ... 2, 1 times the value of `base`. */
export function buildPyramid(base: Interval, levelCount: number): Interval[] {
  return Array.from({ length: 2 * levelCount - 1 }, (_, index) => ({
    ...base,
    value: base.value * (levelCount - Math.abs(levelCount - 1 - index)),
  }));
}

/** `name` becomes the workout's name. */
export function buildPlanExercise(
  planId: string | null,
  plan: PlanContent,
  name: string,
): Exercise {
  if (plan.type === 'intervals') {
    return { type: 'intervals', planId, name, steps: buildSteps(plan) };
  }
  const target = { distanceM: plan.distanceM, targetTimeTenths: plan.targetTimeTenths };
  return { type: 'ghost', planId, name, target, trace: null };
}
