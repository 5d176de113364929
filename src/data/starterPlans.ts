import type { Goal, Interval } from '../domain/exercise';
import {
  buildPyramid,
  repeatInterval,
  type GhostPlanContent,
  type IntervalPlanContent,
  type PlanContent,
} from '../domain/plan';
import { TENTHS_PER_MINUTE } from '../domain/units';
import { toMetres, toMinutes } from './goals';

export const STANDARD_PIECES: Goal[] = [
  ...[500, 1000, 2000, 5000, 10_000].map(toMetres),
  ...[30, 60].map(toMinutes),
];

export const DEFAULT_EASY_STEP: Goal = toMinutes(5);

function buildInterval(goal: Goal, restSec: number): Interval {
  return { ...goal, restSec, targetPace500Tenths: null };
}

function buildIntervalPlan(intervals: Interval[]): IntervalPlanContent {
  return {
    type: 'intervals',
    name: '',
    warmup: DEFAULT_EASY_STEP,
    intervals,
    cooldown: DEFAULT_EASY_STEP,
  };
}

function buildGhostPlan(distanceM: number, targetTimeMin: number): GhostPlanContent {
  return {
    type: 'ghost',
    name: '',
    distanceM,
    targetTimeTenths: targetTimeMin * TENTHS_PER_MINUTE,
  };
}

/** What a new plan starts from. */
export const DEFAULT_INTERVAL_PLAN = buildIntervalPlan(
  repeatInterval(buildInterval(toMetres(500), 60), 4),
);
export const DEFAULT_GHOST_PLAN = buildGhostPlan(2000, 8);

/** Offered below the athlete's own plans. */
export const STARTER_PLANS: PlanContent[] = [
  buildIntervalPlan(repeatInterval(buildInterval(toMetres(500), 120), 6)),
  buildIntervalPlan(repeatInterval(buildInterval(toMinutes(1), 60), 10)),
  buildIntervalPlan(buildPyramid(buildInterval(toMetres(250), 90), 4)),
  buildGhostPlan(1000, 4),
  buildGhostPlan(2000, 8),
  buildGhostPlan(5000, 22),
];
