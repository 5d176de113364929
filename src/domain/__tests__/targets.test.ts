import { computeTarget, isPaceOnTarget, isTargetMet } from '../targets';

test('a pace gives a distance interval a target time', () => {
  expect(computeTarget({ type: 'distance', value: 750 }, 1205)).toEqual({
    type: 'time',
    value: 1807,
  });
});

test('a pace gives a time interval a target distance', () => {
  expect(computeTarget({ type: 'time', value: 60 }, 1520)).toEqual({
    type: 'distance',
    value: 197,
  });
});

test.each([
  [{ type: 'time', value: 1200 }, true],
  [{ type: 'time', value: 1199 }, false],
  [{ type: 'distance', value: 500 }, true],
  [{ type: 'distance', value: 501 }, false],
] as const)('500 m in 2:00.0 against %j is met: %s', (target, expected) => {
  expect(isTargetMet(target, { timeTenths: 1200, distanceM: 500 })).toBe(expected);
});

test('a pace is compared as it is displayed', () => {
  expect([1200.9, 1201].map(pace => isPaceOnTarget(pace, 1200))).toEqual([true, false]);
});
