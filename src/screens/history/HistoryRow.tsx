import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Divider, IconTile, MACHINE_ICONS, NumberText, Touchable } from '../../components';
import { isEndedEarly } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii, spacing } from '../../theme';
import { SyncBadge } from '../logbook/SyncBadge';
import type { WorkoutItem } from './historyItems';

interface HistoryRowProps {
  item: WorkoutItem;
  isPersonalBest: boolean;
}

/** The rows of a month join into one card. */
export const HistoryRow = memo(function HistoryRowContent({
  item,
  isPersonalBest,
}: HistoryRowProps): ReactElement {
  const { workout, splits, isFirstInMonth, isLastInMonth } = item;
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const isDemo = workout.kind === 'demo';
  const day = format.formatStart(workout, 'weekdayDay');
  const tags = [
    { key: 'common.demo', color: 'textPrimary', applies: isDemo },
    {
      key: 'summary.notices.interrupted',
      color: 'textPrimary',
      applies: workout.state === 'interrupted',
    },
    {
      key: 'summary.notices.endedEarly',
      color: 'textPrimary',
      applies: isEndedEarly(workout),
    },
    { key: 'history.personalBest', color: 'warning', applies: isPersonalBest },
  ] as const;

  return (
    <View
      style={[styles.cell, isFirstInMonth && styles.firstCell, isLastInMonth && styles.lastCell]}
    >
      {!isFirstInMonth && <Divider />}
      <Touchable
        accessibilityHint={format.getMachineName(workout.machineType)}
        onPress={() => navigation.navigate('Summary', { workoutId: workout.id })}
        style={styles.row}
      >
        <IconTile
          icon={MACHINE_ICONS[workout.machineType]}
          tone={isDemo ? 'textSecondary' : 'accent'}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {format.formatWorkoutTitle(workout, splits)}
          </AppText>
          <View style={styles.facts}>
            <AppText variant="caption" color="textSecondary">
              {workout.hasTimeOfDay ? `${day} · ${format.formatStart(workout, 'time')}` : day}
            </AppText>
            {workout.syncState !== 'never' && <SyncBadge syncState={workout.syncState} />}
            {tags
              .filter(tag => tag.applies)
              .map(({ key, color }) => (
                <AppText key={key} variant="captionStrong" color={color}>
                  {t(key)}
                </AppText>
              ))}
          </View>
        </View>
        <View style={styles.totals}>
          <NumberText value={format.formatNumber(workout.distanceM)} unit={t('common.units.m')} />
          <AppText variant="caption" color="textSecondary">
            {format.formatDuration(workout.totalTimeTenths)}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    paddingHorizontal: spacing.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  lastCell: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  totals: { alignItems: 'flex-end' },
}));
