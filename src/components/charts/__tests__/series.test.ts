import fc from 'fast-check';
import { computeLineGeometry, computeYDomain } from '../lineGeometry';
import { downsampleIntoSegments, findNearestPoint } from '../series';

const BUCKET_COUNT = 10;
const RUN_OPTIONS = { seed: 1, numRuns: 50 };

function createPoints(values: (number | null)[]) {
  return values.map((y, x) => ({ x, y }));
}

describe('downsampleIntoSegments', () => {
  const valuesArbitrary = fc.array(fc.option(fc.nat(500)), { minLength: 100, maxLength: 400 });

  it('returns at most four points for each bucket', () => {
    fc.assert(
      fc.property(valuesArbitrary, values => {
        expect(
          downsampleIntoSegments(createPoints(values), BUCKET_COUNT).flat().length,
        ).toBeLessThanOrEqual(4 * BUCKET_COUNT);
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps the highest and the lowest value', () => {
    fc.assert(
      fc.property(valuesArbitrary, values => {
        const readings = values.filter(value => value !== null);
        const kept = downsampleIntoSegments(createPoints(values), BUCKET_COUNT)
          .flat()
          .map(point => point.y);
        expect(kept).toEqual(
          expect.arrayContaining([Math.min(...readings), Math.max(...readings)]),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('starts a new segment after a gap', () => {
    const segments = downsampleIntoSegments(createPoints([1, 2, null, 4, 5]), BUCKET_COUNT);
    expect(segments.map(segment => segment.map(point => point.y))).toEqual([
      [1, 2],
      [4, 5],
    ]);
  });
});

describe('findNearestPoint', () => {
  const points = createPoints([10, 20, null, 40]);

  it.each([
    [0, 10],
    [0.4, 10],
    [0.6, 20],
    [3, 40],
  ])('at x %d finds the value %d', (x, expected) => {
    expect(findNearestPoint(points, x)?.y).toBe(expected);
  });

  it.each([-1, 1.5, 2.5, 4])('finds nothing at x %d, in a gap or outside the series', x => {
    expect(findNearestPoint(points, x)).toBeNull();
  });
});

describe('computeYDomain', () => {
  const steadyPaces = Array.from({ length: 50 }, (_, index) => 1200 + index);

  it('puts the faster pace at the top of an inverted axis', () => {
    const [bottom, top] = computeYDomain(steadyPaces, { isInverted: true });
    expect(top).toBeLessThan(bottom);
  });

  it('cuts off one very slow stroke', () => {
    const [bottom] = computeYDomain([5990, ...steadyPaces], { isInverted: true });
    expect(bottom).toBeLessThan(1400);
  });

  it('keeps one very fast stroke', () => {
    const [, top] = computeYDomain([850, ...steadyPaces], { isInverted: true });
    expect(top).toBeLessThanOrEqual(850);
  });

  it('centres a constant value in the least span', () => {
    expect(computeYDomain([24, 24], { minSpanY: 10 })).toEqual([19, 29]);
  });

  it('includes the baseline', () => {
    const [bottom] = computeYDomain([30, 40], { baselineY: 0 });
    expect(bottom).toBeLessThanOrEqual(0);
  });
});

it('gives a low plot at least two y ticks', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(3000), (first, second) => {
      const points = createPoints([first, second]);
      const { yTicks } = computeLineGeometry({ points }, { width: 300, height: 50 });
      expect(new Set(yTicks).size).toBeGreaterThanOrEqual(2);
    }),
    RUN_OPTIONS,
  );
});
