import fc from 'fast-check';
import { DEFAULT_LAYOUTS, MAX_TILE_COUNTS, TILE_SIZES } from '../../../../domain/layouts';
import { computePageFrames, findLegibleHeight } from '../pageGrid';

const SMALL_PHONE_PAGE = { width: 288, height: 330 };

test('the default tiles fit a small phone without scrolling', () => {
  const sizes = DEFAULT_LAYOUTS.tiles.essentials.map(tile => tile.size);

  expect(findLegibleHeight(sizes, SMALL_PHONE_PAGE, 1)).toBe(SMALL_PHONE_PAGE.height);
});

test('at the legible height, any tile on any page is taller than a touch target', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...TILE_SIZES), { minLength: 1, maxLength: MAX_TILE_COUNTS.custom }),
      fc.record({
        width: fc.integer({ min: 1, max: 1200 }),
        height: fc.integer({ min: 0, max: 1200 }),
      }),
      (sizes, page) => {
        const frames = computePageFrames(sizes, {
          ...page,
          height: findLegibleHeight(sizes, page, 1),
        });

        expect(Math.min(...frames.map(frame => frame.height))).toBeGreaterThan(48);
      },
    ),
    { seed: 1 },
  );
});
