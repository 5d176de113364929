import { least, max, range, sum } from 'd3-array';
import type { TileSize } from '../../../domain/layouts';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in dp. `start` is measured from the leading edge, so it mirrors right to left. */
export interface Frame extends Size {
  start: number;
  top: number;
}

type Axis = 'vertical' | 'horizontal';

export interface GridOptions {
  /** The direction in which runs of equally sized tiles follow one another. */
  axis: Axis;
  gap: number;
  /** Extent of a large tile along `axis`, relative to a small one. */
  largeWeight: number;
  /** The smallest tiles that read well. Their aspect ratios are the ideal ones at any size. */
  minTileSizes: Record<TileSize, Size>;
}

/** A block of the grid, filled row by row. `weight` is its share of the grid along the axis. */
interface Section {
  rows: TileSize[][];
  weight: number;
}

const MAX_TILES_PER_LINE = { large: 3, small: 4 };
const WIDTH_WEIGHTS = { large: 2, small: 1 };

/** Rows of mixed sizes blur large and small, so they must be better shaped by this factor. */
const MIXED_ROWS_PENALTY = 1.5;
/** A tile below the minimum size is much worse than a misshapen one. */
const SHORTFALL_EXPONENT = 3;

/** Divides `frame` along `axis` in proportion to `weights`. */
export function splitFrame(
  frame: Frame,
  axis: Axis,
  weights: readonly number[],
  gap: number,
): Frame[] {
  const isVertical = axis === 'vertical';
  const extent = (isVertical ? frame.height : frame.width) - gap * (weights.length - 1);
  const unit = Math.max(0, extent) / sum(weights);
  return weights.map((weight, index) => {
    const offset = sum(weights.slice(0, index)) * unit + gap * index;
    return isVertical
      ? { ...frame, top: frame.top + offset, height: weight * unit }
      : { ...frame, start: frame.start + offset, width: weight * unit };
  });
}

/** Distributes `sizes` evenly over `rowCount` rows; the later rows are the fuller ones. */
function distributeRows(sizes: readonly TileSize[], rowCount: number): TileSize[][] {
  const getBoundary = (rowIndex: number): number =>
    Math.floor((rowIndex * sizes.length) / rowCount);
  return range(rowCount).map(rowIndex =>
    sizes.slice(getBoundary(rowIndex), getBoundary(rowIndex + 1)),
  );
}

/** Splits `sizes` wherever the size changes. */
function splitIntoRuns(sizes: readonly TileSize[]): TileSize[][] {
  const runStarts = range(sizes.length).filter(index => sizes[index] !== sizes[index - 1]);
  return runStarts.map((start, runIndex) => sizes.slice(start, runStarts[runIndex + 1]));
}

function createRunSection(run: TileSize[], tilesPerLine: number, options: GridOptions): Section {
  const lineCount = Math.ceil(run.length / tilesPerLine);
  const rowCount = options.axis === 'vertical' ? lineCount : Math.ceil(run.length / lineCount);
  return {
    rows: distributeRows(run, rowCount),
    weight: lineCount * (run[0] === 'large' ? options.largeWeight : 1),
  };
}

function layOutSections(sections: Section[], area: Frame, { axis, gap }: GridOptions): Frame[] {
  const sectionWeights = sections.map(section => section.weight);
  return splitFrame(area, axis, sectionWeights, gap).flatMap((sectionFrame, sectionIndex) => {
    const { rows } = sections[sectionIndex];
    const rowWeights = rows.map(() => 1);
    return splitFrame(sectionFrame, 'vertical', rowWeights, gap).flatMap((rowFrame, rowIndex) => {
      const tileWeights = rows[rowIndex].map(size => WIDTH_WEIGHTS[size]);
      return splitFrame(rowFrame, 'horizontal', tileWeights, gap);
    });
  });
}

/** Returns the factor, at least 1, by which the worst of `frames` is misshapen or too small. */
function measureDistortion(frames: Frame[], minSizes: Size[]): number {
  const factors = frames.map(({ width, height }, index) => {
    const scales = [width / minSizes[index].width, height / minSizes[index].height];
    const minScale = Math.min(...scales);
    const shortfall = Math.max(1, 1 / minScale) ** SHORTFALL_EXPONENT;
    return minScale > 0 ? (Math.max(...scales) / minScale) * shortfall : Infinity;
  });
  return max(factors) ?? 1;
}

/**
 * Returns one frame per tile, in the order of `sizes`; together they fill `area`.
 * Tries each number of tiles per line and keeps the arrangement with the best shaped tiles.
 */
export function computeTileFrames(
  sizes: readonly TileSize[],
  area: Frame,
  options: GridOptions,
): Frame[] {
  const runs = splitIntoRuns(sizes);
  const runArrangements = range(1, MAX_TILES_PER_LINE.large + 1).flatMap(large =>
    range(large, MAX_TILES_PER_LINE.small + 1).map(small => ({
      sections: runs.map(run => createRunSection(run, { large, small }[run[0]], options)),
      penalty: 1,
    })),
  );
  const mixedArrangements = range(1, sizes.length + 1).map(rowCount => ({
    sections: [{ rows: distributeRows(sizes, rowCount), weight: 1 }],
    penalty: MIXED_ROWS_PENALTY,
  }));
  const minSizes = sizes.map(size => options.minTileSizes[size]);
  const candidates = [...runArrangements, ...mixedArrangements].map(({ sections, penalty }) => {
    const frames = layOutSections(sections, area, options);
    return { frames, cost: measureDistortion(frames, minSizes) * penalty };
  });
  return least(candidates, candidate => candidate.cost)?.frames ?? [];
}
