import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Touchable } from '../../../components';
import type { Tile } from '../../../domain/layouts';
import { spacing } from '../../../theme';
import { GroupCell } from '../tiles/GroupCell';
import { computeTileFrames, type Frame } from '../tiles/tileGrid';
import { TileText } from '../tiles/TileText';
import { useDisplay } from '../useDisplay';

interface GroupFrameProps {
  name: string;
  tiles: Tile[];
  frame: Frame;
  onRename(): void;
  /** Receives an index into `tiles`. */
  onEditTile(index: number): void;
}

const HEADER_HEIGHT = 30;
const NAME_HIT_SLOP = 9;
const GRID_OPTIONS = {
  axis: 'vertical',
  gap: spacing.xs,
  largeWeight: 1.2,
  minTileSizes: { small: { width: 60, height: 44 }, large: { width: 130, height: 56 } },
} as const;

export function GroupFrame({
  name,
  tiles,
  frame,
  onRename,
  onEditTile,
}: GroupFrameProps): ReactElement {
  const { t } = useTranslation();
  const headerHeight = HEADER_HEIGHT * useDisplay().textScale;
  const cellFrames = computeTileFrames(
    tiles.map(tile => tile.size),
    {
      start: spacing.lg,
      top: headerHeight,
      width: frame.width - spacing.lg - spacing.xs,
      height: frame.height - headerHeight - spacing.gap,
    },
    GRID_OPTIONS,
  );
  return (
    <Card aria-label={name} style={[styles.card, frame]}>
      <Touchable
        aria-label={t('live.editor.renameGroup', { name })}
        hitSlop={NAME_HIT_SLOP}
        onPress={onRename}
        style={[styles.name, { height: headerHeight }]}
      >
        <TileText variant="label" color="accent">
          {name}
        </TileText>
      </Touchable>
      {tiles.map((tile, index) => (
        <GroupCell
          key={index}
          tile={tile}
          frame={cellFrames[index]}
          onEdit={() => onEditTile(index)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', padding: 0 },
  name: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
