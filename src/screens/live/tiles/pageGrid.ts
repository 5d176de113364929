import type { TileSize } from '../../../domain/layouts';
import { spacing } from '../../../theme';
import { computeTileFrames, type Frame, type Size } from './tileGrid';

const MIN_TILE_SIZES = { small: { width: 100, height: 64 }, large: { width: 140, height: 88 } };
const LARGE_WEIGHTS = { vertical: 1.75, horizontal: 2.3 };
/** Sections run side by side in an area that is wider than its height by this factor. */
const MIN_HORIZONTAL_ASPECT_RATIO = 1.3;

/** A label over a value needs this height; in a narrow tile the label takes a second line. */
const MIN_LEGIBLE_HEIGHTS = { regular: 58, narrow: 72 };
const MAX_NARROW_WIDTH = 88;
const HEIGHT_STEP = 20;

export function computePageFrames(sizes: readonly TileSize[], size: Size): Frame[] {
  const axis = size.width > size.height * MIN_HORIZONTAL_ASPECT_RATIO ? 'horizontal' : 'vertical';
  return computeTileFrames(
    sizes,
    { start: 0, top: 0, ...size },
    { axis, gap: spacing.gap, largeWeight: LARGE_WEIGHTS[axis], minTileSizes: MIN_TILE_SIZES },
  );
}

function isLegible({ width, height }: Size, textScale: number): boolean {
  const isNarrow = width <= MAX_NARROW_WIDTH * textScale;
  return height >= MIN_LEGIBLE_HEIGHTS[isNarrow ? 'narrow' : 'regular'] * textScale;
}

/** Returns the least height, from that of `size`, at which every tile is legible. */
export function findLegibleHeight(
  sizes: readonly TileSize[],
  size: Size,
  textScale: number,
): number {
  let { height } = size;
  while (
    !computePageFrames(sizes, { ...size, height }).every(frame => isLegible(frame, textScale))
  ) {
    height += HEIGHT_STEP;
  }
  return height;
}
