import { StackActions, useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, ListRow, Sheet } from '../../../components';
import { TILE_GROUPS, type LivePage } from '../../../domain/layouts';
import { useWindowClass } from '../../../theme';
import { useGroupNames, useLayouts } from '../useLayouts';
import { useLiveSelector } from '../useLiveSelector';
import { ChipGroup } from './ChipGroup';
import type { SetSheet } from './liveSheet';
import { useMetricLabels } from './useMetricLabels';

interface PageMenuProps {
  page: LivePage;
  setSheet: SetSheet;
}

/** Offers every edit without a long press, and the way out during a workout. */
export function PageMenu({ page, setSheet }: PageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layouts = useLayouts();
  const groupNames = useGroupNames();
  const getMetricLabel = useMetricLabels();
  // A narrow header has no room for its button that adds a tile.
  const { isNarrow } = useWindowClass();
  const isRecording = useLiveSelector(state => state.phase !== 'idle');

  function goHome(): void {
    setSheet(null);
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Sheet isVisible title={t(`live.pages.${page}`)} onClose={() => setSheet(null)}>
      {page !== 'charts' && layouts.tiles[page].length > 0 && (
        <View>
          <ChipGroup role="group" label={t('live.editor.editTiles')}>
            {layouts.tiles[page].map((tile, tileIndex) => (
              <Chip
                key={tileIndex}
                label={getMetricLabel(tile.metric)}
                onPress={() => setSheet({ type: 'editTile', page, tileIndex })}
              />
            ))}
          </ChipGroup>
          <AppText variant="caption" color="textSecondary">
            {t('live.editor.hint')}
          </AppText>
        </View>
      )}
      {page === 'all' && (
        <ChipGroup role="group" label={t('common.actions.rename')}>
          {TILE_GROUPS.map(group => (
            <Chip
              key={group}
              icon={Pencil}
              label={groupNames[group]}
              onPress={() => setSheet({ type: 'renameGroup', group })}
            />
          ))}
        </ChipGroup>
      )}
      <View>
        {page !== 'charts' && isNarrow && (
          <ListRow
            icon={Plus}
            title={t('live.editor.addTile')}
            trailing={null}
            onPress={() => setSheet({ type: 'addTile', page })}
          />
        )}
        {page !== 'charts' && (
          <ListRow
            icon={RotateCcw}
            title={t('live.editor.reset')}
            trailing={null}
            onPress={() => setSheet({ type: 'resetPage', page })}
          />
        )}
        <ListRow
          icon={House}
          title={t('live.editor.goHome')}
          subtitle={isRecording ? t('live.editor.goHomeHint') : undefined}
          trailing={null}
          onPress={goHome}
        />
      </View>
    </Sheet>
  );
}
