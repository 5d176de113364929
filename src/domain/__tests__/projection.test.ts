import { computeProjection } from '../projection';

const PROGRESS = { timeTenths: 2500, distanceM: 1000 };

test('a distance goal projects the finish time at the current pace', () => {
  expect(computeProjection({ type: 'distance', value: 2000 }, PROGRESS, 1200)).toEqual({
    type: 'finishTime',
    timeTenths: 4900,
  });
});

test('a time goal projects the final distance', () => {
  expect(computeProjection({ type: 'time', value: 490 }, PROGRESS, 1200)).toEqual({
    type: 'finalDistance',
    distanceM: 2000,
  });
});

test('without a goal the projection is the distance after 30 minutes', () => {
  expect(computeProjection(null, PROGRESS, 1000)).toEqual({
    type: 'distanceIn30Min',
    distanceM: 8750,
  });
});

test('past 30 minutes it is the distance of 30 minutes at the current pace', () => {
  expect(computeProjection(null, { timeTenths: 36_000, distanceM: 14_000 }, 1200)).toEqual({
    type: 'distanceIn30Min',
    distanceM: 7500,
  });
});
