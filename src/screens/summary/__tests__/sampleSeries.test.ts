import { buildSample } from '../../../../test/builders';
import { selectGhostGapPoints, selectMetricPoints, selectRestRanges } from '../sampleSeries';

const MAX_GAP_TENTHS = 40;
const GHOST = { distanceM: 1000, targetTimeTenths: 2400 };

it('leaves a gap where the link was down', () => {
  const samples = [10, 20, 620].map(offsetTenths => buildSample({ offsetTenths, watts: 200 }));
  expect(selectMetricPoints(samples, 'power', MAX_GAP_TENTHS).map(point => point.y)).toEqual([
    200,
    200,
    null,
    200,
  ]);
});

it.each([
  ['pace', 0],
  ['heartRate', 1],
] as const)('gives %s %d points for a sample in a rest', (metric, pointCount) => {
  expect(
    selectMetricPoints([buildSample({ isRest: true, hr: 140 })], metric, MAX_GAP_TENTHS),
  ).toHaveLength(pointCount);
});

it('plots the gap to the ghost over distance, in metres', () => {
  const samples = [buildSample({ distanceDm: 5000, ghostGapDm: -35 })];
  expect(selectGhostGapPoints(samples, GHOST, MAX_GAP_TENTHS)).toEqual([{ x: 500, y: -3.5 }]);
});

it('ends the gap when the ghost finishes', () => {
  const samples = [
    buildSample({ elapsedTenths: 2400, ghostGapDm: -80 }),
    buildSample({ elapsedTenths: 2410, ghostGapDm: -40 }),
  ];
  expect(selectGhostGapPoints(samples, GHOST, MAX_GAP_TENTHS).at(-1)?.y).toBe(-8);
});

it('ends a rest at the next work sample', () => {
  const samples = [false, true, true, false].map((isRest, index) =>
    buildSample({ offsetTenths: index * 10, isRest }),
  );
  expect(selectRestRanges(samples)).toEqual([{ start: 1, end: 3 }]);
});
