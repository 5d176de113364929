import { buildDetail, buildSample } from '../../../test/builders';
import { buildGhostTrace, buildWorkoutRace } from '../ghostTrace';

const TARGET = { distanceM: 100, targetTimeTenths: 300 };

function buildSamples(points: number[][]) {
  return points.map(([elapsedTenths, distanceDm]) => buildSample({ elapsedTenths, distanceDm }));
}

function buildTracePairs(points: number[][], startElapsedTenths = 0) {
  const trace = buildGhostTrace(buildSamples(points), TARGET, startElapsedTenths);
  return trace?.map(point => [point.elapsedTenths, point.distanceDm]);
}

it('follows the samples from the origin to the exact result', () => {
  expect(
    buildTracePairs([
      [100, 500],
      [200, 800],
      [300, 998],
    ]),
  ).toEqual([
    [0, 0],
    [100, 500],
    [200, 800],
    [300, 1000],
  ]);
});

it('starts a stretch at the distance interpolated between two samples', () => {
  const points = [
    [100, 400],
    [200, 800],
    [300, 1300],
    [500, 1700],
  ];
  expect(buildTracePairs(points, 150)).toEqual([
    [0, 0],
    [50, 200],
    [150, 700],
    [300, 1000],
  ]);
});

it('stands still where the athlete stopped', () => {
  expect(
    buildTracePairs([
      [100, 500],
      [200, 500],
    ]),
  ).toEqual([
    [0, 0],
    [100, 500],
    [200, 500],
    [300, 1000],
  ]);
});

it('drops a sample that steps back', () => {
  expect(
    buildTracePairs([
      [100, 500],
      [100, 510],
      [150, 490],
    ]),
  ).toEqual([
    [0, 0],
    [100, 500],
    [300, 1000],
  ]);
});

it('races a workout without samples at even pace', () => {
  expect(buildGhostTrace([], TARGET, 0)).toBeNull();
});

it('races a stretch of a workout to the distance and time of that stretch', () => {
  const race = buildWorkoutRace(buildDetail(), {
    startElapsedTenths: 600,
    timeTenths: 1200,
    distanceM: 500,
  });
  expect(race.trace?.at(-1)).toEqual({ elapsedTenths: 1200, distanceDm: 5000 });
});
