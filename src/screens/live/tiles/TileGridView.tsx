import type { ReactElement } from 'react';
import type { Tile } from '../../../domain/layouts';
import { spacing } from '../../../theme';
import { RestTile } from '../guidance/RestTile';
import { useLiveSelector } from '../useLiveSelector';
import { ForceCurveTile } from './ForceCurveTile';
import { MetricTile } from './MetricTile';
import { PaceTile } from './PaceTile';
import { computeTileFrames, type Size } from './tileGrid';

interface TileGridViewProps {
  tiles: Tile[];
  size: Size;
  onEditTile(tileIndex: number): void;
}

const MIN_TILE_SIZES = { small: { width: 100, height: 64 }, large: { width: 140, height: 88 } };
const LARGE_WEIGHTS = { vertical: 1.75, horizontal: 2.3 };
/** Sections run side by side in an area that is wider than its height by this factor. */
const MIN_HORIZONTAL_ASPECT_RATIO = 1.3;

/** Fills `size` with `tiles`. The first large tile is the main one, which shows a rest. */
export function TileGridView({ tiles, size, onEditTile }: TileGridViewProps): ReactElement[] {
  const isResting = useLiveSelector(state => state.phase === 'rest');
  const sizes = tiles.map(tile => tile.size);
  const axis = size.width > size.height * MIN_HORIZONTAL_ASPECT_RATIO ? 'horizontal' : 'vertical';
  const frames = computeTileFrames(
    sizes,
    { start: 0, top: 0, ...size },
    { axis, gap: spacing.gap, largeWeight: LARGE_WEIGHTS[axis], minTileSizes: MIN_TILE_SIZES },
  );
  return tiles.map((tile, index) => {
    const tileProps = { frame: frames[index], onEdit: () => onEditTile(index) };
    if (isResting && index === sizes.indexOf('large')) {
      return <RestTile key={index} {...tileProps} />;
    }
    switch (tile.metric) {
      case 'pace':
        return <PaceTile key={index} {...tileProps} size={tile.size} />;
      case 'forceCurve':
        return <ForceCurveTile key={index} {...tileProps} />;
      default:
        return <MetricTile key={index} {...tileProps} tile={tile} />;
    }
  });
}
