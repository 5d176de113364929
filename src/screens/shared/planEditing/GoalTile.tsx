import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GridTile, NumberText, type GridTileProps } from '../../../components';
import type { Goal } from '../../../domain/exercise';
import { useFormat } from '../../../i18n/format';

interface GoalTileProps extends Omit<GridTileProps, 'children'> {
  goal: Goal;
}

/** A standard distance, or a time in whole minutes, in a `TileGrid`. */
export function GoalTile({ goal, ...tileProps }: GoalTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { isSelected } = tileProps;
  const isDistance = goal.type === 'distance';
  return (
    <GridTile {...tileProps}>
      <View style={styles.content}>
        <NumberText
          value={formatNumber(isDistance ? goal.value : goal.value / 60)}
          size={20}
          isScalable={false}
          color={isSelected ? 'onAccent' : 'textPrimary'}
        />
        <AppText variant="small" color={isSelected ? 'onAccent' : 'textSecondary'}>
          {t(isDistance ? 'common.units.m' : 'plans.piece.minutes')}
        </AppText>
      </View>
    </GridTile>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: 2 },
});
