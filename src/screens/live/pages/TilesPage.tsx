import type { ReactElement } from 'react';
import type { TilePage } from '../../../domain/layouts';
import type { SetSheet } from '../editor/liveSheet';
import { TileArea } from '../tiles/TileArea';
import { TileGridView } from '../tiles/TileGridView';
import { useLayouts } from '../useLayouts';
import { EmptyPage } from './EmptyPage';

interface TilesPageProps {
  page: TilePage;
  setSheet: SetSheet;
}

export function TilesPage({ page, setSheet }: TilesPageProps): ReactElement {
  const tiles = useLayouts().tiles[page];
  if (tiles.length === 0) {
    return <EmptyPage onAddTile={() => setSheet({ type: 'addTile', page })} />;
  }
  return (
    <TileArea>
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
