import { sum } from 'd3-array';
import fc from 'fast-check';
import { MAX_TILE_COUNTS, TILE_SIZES, type TileSize } from '../../../../domain/layouts';
import { computeTileFrames, type Frame, type GridOptions } from '../tileGrid';

const PORTRAIT: Frame = { start: 0, top: 0, width: 360, height: 600 };
const LANDSCAPE: Frame = { start: 0, top: 0, width: 720, height: 300 };
const VERTICAL: GridOptions = {
  axis: 'vertical',
  gap: 0,
  largeWeight: 2,
  minTileSizes: { small: { width: 100, height: 64 }, large: { width: 140, height: 88 } },
};
const HORIZONTAL: GridOptions = { ...VERTICAL, axis: 'horizontal' };
const ESSENTIALS: TileSize[] = ['large', 'small', 'small', 'small', 'small'];

function computeOverlap(a: Frame, b: Frame) {
  const width = Math.min(a.start + a.width, b.start + b.width) - Math.max(a.start, b.start);
  const height = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

function assertForAnyTiles(check: (frames: Frame[], area: Frame, sizes: TileSize[]) => void) {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...TILE_SIZES), { minLength: 1, maxLength: MAX_TILE_COUNTS.custom }),
      fc.constantFrom([PORTRAIT, VERTICAL] as const, [LANDSCAPE, HORIZONTAL] as const),
      (sizes, [area, options]) => check(computeTileFrames(sizes, area, options), area, sizes),
    ),
    { seed: 1 },
  );
}

test('portrait stacks a large tile on two rows of small tiles', () => {
  expect(computeTileFrames(ESSENTIALS, PORTRAIT, VERTICAL)).toEqual([
    { start: 0, top: 0, width: 360, height: 300 },
    { start: 0, top: 300, width: 180, height: 150 },
    { start: 180, top: 300, width: 180, height: 150 },
    { start: 0, top: 450, width: 180, height: 150 },
    { start: 180, top: 450, width: 180, height: 150 },
  ]);
});

test('landscape puts a large tile beside two rows of small tiles', () => {
  expect(computeTileFrames(ESSENTIALS, LANDSCAPE, HORIZONTAL)).toEqual([
    { start: 0, top: 0, width: 360, height: 300 },
    { start: 360, top: 0, width: 180, height: 150 },
    { start: 540, top: 0, width: 180, height: 150 },
    { start: 360, top: 150, width: 180, height: 150 },
    { start: 540, top: 150, width: 180, height: 150 },
  ]);
});

test('the gap separates adjacent tiles', () => {
  const [upper, lower] = computeTileFrames(['small', 'small'], PORTRAIT, { ...VERTICAL, gap: 10 });

  expect(lower.top - (upper.top + upper.height)).toBe(10);
});

test('no tiles yield no frames', () => {
  expect(computeTileFrames([], PORTRAIT, VERTICAL)).toEqual([]);
});

test('every tile gets a frame', () => {
  assertForAnyTiles((frames, _, sizes) => expect(frames).toHaveLength(sizes.length));
});

test('any mix of tiles covers the whole area', () => {
  assertForAnyTiles((frames, area) =>
    expect(sum(frames, frame => computeOverlap(frame, area))).toBeCloseTo(area.width * area.height),
  );
});

test('no two tiles overlap', () => {
  assertForAnyTiles(frames => {
    const overlaps = frames.flatMap((a, index) =>
      frames.slice(index + 1).map(b => computeOverlap(a, b)),
    );
    expect(sum(overlaps)).toBeCloseTo(0);
  });
});

test('every tile is at least a touch target in both directions', () => {
  assertForAnyTiles(frames =>
    expect(Math.min(...frames.flatMap(frame => [frame.width, frame.height]))).toBeGreaterThan(48),
  );
});
