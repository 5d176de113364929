import { range } from 'd3-array';
import {
  appendChartPoint,
  EMPTY_BOUNDED_SERIES,
  MAX_CHART_POINT_COUNT,
  padChartSeries,
} from '../chartSeries';

function buildPoints(durationSec: number, getY: (x: number) => number | null) {
  return range(durationSec)
    .map(x => ({ x, y: getY(x) }))
    .reduce(appendChartPoint, EMPTY_BOUNDED_SERIES).points;
}

test('four hours of points stay within the bound and in order', () => {
  const xs = buildPoints(14_400, Math.sin).map(point => point.x);

  expect(xs.length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  expect(xs).toEqual([...xs].sort((first, second) => first - second));
});

test('a peak and a dip of one second survive', () => {
  const spikes: Record<number, number> = { 1234: 900, 5678: 10 };
  const points = buildPoints(14_400, x => spikes[x] ?? 200);

  expect(points).toEqual(
    expect.arrayContaining([
      { x: 1234, y: 900 },
      { x: 5678, y: 10 },
    ]),
  );
});

test('a long stretch without values still breaks the line', () => {
  const points = buildPoints(3600, x => (x >= 1000 && x < 1200 ? null : 200));

  expect(points.some(point => point.y === null)).toBe(true);
});

test('padding adds a null point at each end that has no point', () => {
  expect(padChartSeries([{ x: 2, y: 5 }], 3)).toEqual([
    { x: 0, y: null },
    { x: 2, y: 5 },
    { x: 3, y: null },
  ]);
});
