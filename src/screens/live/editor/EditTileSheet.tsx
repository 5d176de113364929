import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ButtonRow, IconButton, Sheet } from '../../../components';
import {
  findAdjacentTileIndex,
  getGroupTileIndexes,
  getTileGroup,
  removeTile,
  replaceTile,
  swapTiles,
  type TilePage,
} from '../../../domain/layouts';
import { spacing } from '../../../theme';
import { useLayouts, useSaveLayouts } from '../useLayouts';
import type { SetSheet } from './liveSheet';
import { TileFields } from './TileFields';

interface EditTileSheetProps {
  page: TilePage;
  tileIndex: number;
  setSheet: SetSheet;
}

const MOVES = [
  { direction: -1, icon: ArrowUp, labelKey: 'live.editor.moveEarlier' },
  { direction: 1, icon: ArrowDown, labelKey: 'live.editor.moveLater' },
] as const;

/** Each change applies at once, so closing the sheet discards nothing. */
export function EditTileSheet({ page, tileIndex, setSheet }: EditTileSheetProps): ReactElement {
  const { t } = useTranslation();
  const layouts = useLayouts();
  const saveLayouts = useSaveLayouts();
  const tiles = layouts.tiles[page];
  const groupIndexes = getGroupTileIndexes(tiles, getTileGroup(tiles[tileIndex]));

  function closeSheet(): void {
    setSheet(null);
  }

  function moveTile(targetIndex: number): void {
    saveLayouts(swapTiles(layouts, page, tileIndex, targetIndex));
    setSheet({ type: 'editTile', page, tileIndex: targetIndex });
  }

  function deleteTile(): void {
    closeSheet();
    saveLayouts(removeTile(layouts, page, tileIndex));
  }

  const footer = (
    <ButtonRow>
      <Button variant="danger" label={t('live.editor.remove')} onPress={deleteTile} />
      <Button label={t('common.actions.done')} onPress={closeSheet} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title={t('live.editor.editTile')} onClose={closeSheet} footer={footer}>
      <View style={styles.position}>
        <AppText style={styles.positionText}>
          {t('live.editor.position', {
            number: groupIndexes.indexOf(tileIndex) + 1,
            total: groupIndexes.length,
          })}
        </AppText>
        {MOVES.map(({ direction, icon, labelKey }) => {
          const targetIndex = findAdjacentTileIndex(tiles, tileIndex, direction);
          return (
            <IconButton
              key={direction}
              variant="secondary"
              haptic="light"
              icon={icon}
              label={t(labelKey)}
              isDisabled={targetIndex === null}
              onPress={() => moveTile(targetIndex ?? tileIndex)}
            />
          );
        })}
      </View>
      <TileFields
        page={page}
        tile={tiles[tileIndex]}
        onChange={tile => saveLayouts(replaceTile(layouts, page, tileIndex, tile))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  positionText: { flex: 1 },
});
