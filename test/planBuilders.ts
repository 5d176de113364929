import type { Interval } from '../src/domain/exercise';
import { repeatInterval, type IntervalPlanContent } from '../src/domain/plan';

/** Builds 500 m with a rest of 1:00 and no target. */
export function buildInterval(overrides: Partial<Interval> = {}): Interval {
  return { type: 'distance', value: 500, restSec: 60, targetPace500Tenths: null, ...overrides };
}

/** Builds 4 x 500 m without a warm-up or a cool-down. */
export function buildIntervalPlan(
  overrides: Partial<IntervalPlanContent> = {},
): IntervalPlanContent {
  return {
    type: 'intervals',
    name: '',
    warmup: null,
    intervals: repeatInterval(buildInterval(), 4),
    cooldown: null,
    ...overrides,
  };
}
