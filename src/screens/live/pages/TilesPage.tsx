import type { ReactElement } from 'react';
import type { TilePage } from '../../../domain/layouts';
import type { SetSheet } from '../editor/liveSheet';
import { findLegibleHeight } from '../tiles/pageGrid';
import { TileArea } from '../tiles/TileArea';
import { TileGridView } from '../tiles/TileGridView';
import { useDisplay } from '../useDisplay';
import { useLayouts } from '../useLayouts';
import { EmptyPage } from './EmptyPage';

interface TilesPageProps {
  page: TilePage;
  setSheet: SetSheet;
}

export function TilesPage({ page, setSheet }: TilesPageProps): ReactElement {
  const tiles = useLayouts().tiles[page];
  const { textScale } = useDisplay();
  if (tiles.length === 0) {
    return <EmptyPage onAddTile={() => setSheet({ type: 'addTile', page })} />;
  }
  const sizes = tiles.map(tile => tile.size);
  return (
    <TileArea getMinHeight={size => findLegibleHeight(sizes, size, textScale)}>
      {size => (
        <TileGridView
          tiles={tiles}
          size={size}
          onEditTile={tileIndex => setSheet({ type: 'editTile', page, tileIndex })}
        />
      )}
    </TileArea>
  );
}
