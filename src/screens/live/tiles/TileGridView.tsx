import type { ReactElement } from 'react';
import type { Tile } from '../../../domain/layouts';
import { RestTile } from '../guidance/RestTile';
import { useLiveSelector } from '../useLiveSelector';
import { ForceCurveTile } from './ForceCurveTile';
import { MetricTile } from './MetricTile';
import { PaceTile } from './PaceTile';
import { computePageFrames } from './pageGrid';
import type { Size } from './tileGrid';

interface TileGridViewProps {
  tiles: Tile[];
  size: Size;
  onEditTile(tileIndex: number): void;
}

/** Fills `size` with `tiles`. The first large tile is the main one, which shows a rest. */
export function TileGridView({ tiles, size, onEditTile }: TileGridViewProps): ReactElement[] {
  const isResting = useLiveSelector(state => state.phase === 'rest');
  const sizes = tiles.map(tile => tile.size);
  const frames = computePageFrames(sizes, size);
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
