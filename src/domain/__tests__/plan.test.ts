import { buildInterval, buildIntervalPlan } from '../../../test/planBuilders';
import {
  buildPyramid,
  buildSteps,
  convertGoal,
  estimatePlanSec,
  hasEqualRepeats,
  isPyramid,
  repeatInterval,
} from '../plan';
import { findPlanViolation, getRaceTimeRange } from '../planLimits';

const FIVE_MINUTES = { type: 'time', value: 300 } as const;
const EASY_STEPS = { warmup: FIVE_MINUTES, cooldown: FIVE_MINUTES };

describe('buildSteps', () => {
  it('puts the intervals between the warm-up and the cool-down', () => {
    const steps = buildSteps(buildIntervalPlan(EASY_STEPS));
    expect(steps.map(step => step.role)).toEqual([
      'warmup',
      'work',
      'work',
      'work',
      'work',
      'cooldown',
    ]);
  });

  it('rests only between intervals', () => {
    const steps = buildSteps(buildIntervalPlan(EASY_STEPS));
    expect(steps.map(step => step.restSec)).toEqual([0, 60, 60, 60, 0, 0]);
  });
});

it('estimates a duration from the target pace, the rests and the easy steps', () => {
  const intervals = repeatInterval(buildInterval({ targetPace500Tenths: 1200 }), 4);
  expect(estimatePlanSec(buildIntervalPlan({ ...EASY_STEPS, intervals }))).toBe(21 * 60);
});

it('builds a pyramid from its first interval', () => {
  const values = buildPyramid(buildInterval({ value: 250 }), 4).map(interval => interval.value);
  expect(values).toEqual([250, 500, 750, 1000, 750, 500, 250]);
});

it.each([
  [[250, 500, 250], true],
  [[500], false],
  [[500, 500, 500], false],
  [[250, 500, 750], false],
  [[500, 250, 500], false],
  [[250, 500, 500, 250], false],
])('isPyramid of %j is %s', (values, expected) => {
  expect(isPyramid(values.map(value => buildInterval({ value })))).toBe(expected);
});

it('does not treat intervals with different targets as equal repeats', () => {
  expect(hasEqualRepeats([buildInterval(), buildInterval({ targetPace500Tenths: 1200 })])).toBe(
    false,
  );
});

it.each([
  ['distance', 500, 'time', 120],
  ['time', 300, 'distance', 1250],
  ['time', 20, 'distance', 100],
  ['distance', 999_999, 'time', 35_999],
] as const)('converts a %s goal of %i to a %s goal of %i', (type, value, nextType, expected) => {
  expect(convertGoal({ type, value }, nextType)).toEqual({ type: nextType, value: expected });
});

describe('findPlanViolation', () => {
  it.each([
    [{ value: 100 }, null],
    [{ value: 99 }, 'distance'],
    [{ type: 'time', value: 20 }, null],
    [{ type: 'time', value: 19 }, 'time'],
    [{ restSec: 595 }, null],
    [{ restSec: 596 }, 'rest'],
    [{ targetPace500Tenths: 0 }, 'pace'],
  ] as const)('reports the limit that a second interval with %j breaks: %s', (overrides, limit) => {
    const plan = buildIntervalPlan({ intervals: [buildInterval(), buildInterval(overrides)] });
    expect(findPlanViolation(plan)).toEqual(limit && { limit, step: 1 });
  });

  it('applies the minimum to the warm-up', () => {
    const plan = buildIntervalPlan({ warmup: { type: 'time', value: 19 } });
    expect(findPlanViolation(plan)).toEqual({ limit: 'time', step: 'warmup' });
  });

  it.each([
    [48, undefined],
    [49, 'stepCount'],
    [0, 'stepCount'],
  ])('with warm-up and cool-down, %i intervals break the limit %s', (repeatCount, limit) => {
    const intervals = repeatInterval(buildInterval(), repeatCount);
    expect(findPlanViolation(buildIntervalPlan({ ...EASY_STEPS, intervals }))?.limit).toBe(limit);
  });

  it.each([
    [100, undefined],
    [99, 'raceDistance'],
    [42_195, undefined],
    [42_196, 'raceDistance'],
  ])('a race of %i m breaks the limit %s', (distanceM, limit) => {
    const plan = { type: 'ghost', name: '', distanceM, targetTimeTenths: distanceM * 2 } as const;
    expect(findPlanViolation(plan)?.limit).toBe(limit);
  });

  it('accepts exactly the race times of getRaceTimeRange', () => {
    const { min, max } = getRaceTimeRange(1237);
    const limits = [min - 1, min, max, max + 1].map(
      targetTimeTenths =>
        findPlanViolation({ type: 'ghost', name: '', distanceM: 1237, targetTimeTenths })?.limit,
    );
    expect(limits).toEqual(['pace', undefined, undefined, 'pace']);
  });
});
