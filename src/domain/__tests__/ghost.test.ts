import { computeGhostRace } from '../ghost';

const target = { distanceM: 1000, targetTimeTenths: 2400 };
const EVEN_GHOST = { target, trace: null };

test('an athlete 12 m ahead of an even ghost is 2.88 s ahead', () => {
  const race = computeGhostRace(EVEN_GHOST, { elapsedTenths: 1200, distanceDm: 5120 });

  expect(race).toMatchObject({ ghostDistanceM: 500, gapM: 12 });
  expect(race.gapSec).toBeCloseTo(2.88);
});

test('the ghost stops at the finish while the gap in seconds keeps growing', () => {
  const race = computeGhostRace(EVEN_GHOST, { elapsedTenths: 2500, distanceDm: 10_000 });

  expect(race).toMatchObject({ ghostDistanceM: 1000, gapM: 0, gapSec: -10 });
});

test('a recorded ghost follows its trace', () => {
  const trace = [
    { elapsedTenths: 0, distanceDm: 0 },
    { elapsedTenths: 1000, distanceDm: 5000 },
    { elapsedTenths: 2400, distanceDm: 10_000 },
  ];
  const race = computeGhostRace({ target, trace }, { elapsedTenths: 1700, distanceDm: 5000 });

  expect(race).toMatchObject({ ghostDistanceM: 750, gapM: -250, gapSec: -70 });
});
