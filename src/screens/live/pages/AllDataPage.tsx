import { max, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { getGroupTileIndexes, TILE_GROUPS } from '../../../domain/layouts';
import { spacing } from '../../../theme';
import type { SetSheet } from '../editor/liveSheet';
import { TileArea } from '../tiles/TileArea';
import { splitFrame } from '../tiles/tileGrid';
import { useDisplay } from '../useDisplay';
import { useGroupNames, useLayouts } from '../useLayouts';
import { EmptyPage } from './EmptyPage';
import { GroupFrame } from './GroupFrame';

interface AllDataPageProps {
  setSheet: SetSheet;
}

/** A frame's share of the page grows with its tiles. */
const WEIGHTS = { frame: 1.2, large: 1, small: 0.4 };
/** The least height per unit of weight, in dp, at which labels and values remain legible. */
const MIN_HEIGHT_PER_WEIGHT = 36;
/** Keeps a frame with few tiles wide enough when frames stand side by side. */
const MIN_COLUMN_SHARE = 0.7;

export function AllDataPage({ setSheet }: AllDataPageProps): ReactElement {
  const { isLandscape, textScale } = useDisplay();
  const tiles = useLayouts().tiles.all;
  const groupNames = useGroupNames();
  if (tiles.length === 0) {
    return <EmptyPage onAddTile={() => setSheet({ type: 'addTile', page: 'all' })} />;
  }

  const groups = TILE_GROUPS.map(group => ({
    group,
    tileIndexes: getGroupTileIndexes(tiles, group),
  })).filter(({ tileIndexes }) => tileIndexes.length > 0);
  const weights = groups.map(
    ({ tileIndexes }) => WEIGHTS.frame + sum(tileIndexes, index => WEIGHTS[tiles[index].size]),
  );
  const maxWeight = max(weights) ?? 0;
  const columnWeights = weights.map(weight => Math.max(weight, maxWeight * MIN_COLUMN_SHARE));
  const minHeight = (isLandscape ? maxWeight : sum(weights)) * MIN_HEIGHT_PER_WEIGHT * textScale;
  return (
    <TileArea getMinHeight={() => minHeight}>
      {size => {
        const area = { start: 0, top: 0, ...size };
        const frames = isLandscape
          ? splitFrame(area, 'horizontal', columnWeights, spacing.gap)
          : splitFrame(area, 'vertical', weights, spacing.gap);
        return groups.map(({ group, tileIndexes }, groupIndex) => (
          <GroupFrame
            key={group}
            name={groupNames[group]}
            tiles={tileIndexes.map(index => tiles[index])}
            frame={frames[groupIndex]}
            onRename={() => setSheet({ type: 'renameGroup', group })}
            onEditTile={index =>
              setSheet({ type: 'editTile', page: 'all', tileIndex: tileIndexes[index] })
            }
          />
        ));
      }}
    </TileArea>
  );
}
