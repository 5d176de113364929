import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconTile, MACHINE_ICONS, NumberText, Touchable } from '../../components';
import { isEndedEarly } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii, spacing, useWindowClass } from '../../theme';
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
  const { isNarrow } = useWindowClass();
  const navigation = useNavigation();

  const isDemo = workout.kind === 'demo';
  const machineIcon = MACHINE_ICONS[workout.machineType];
  const machineTone = isDemo ? 'textSecondary' : 'accent';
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
      <Touchable
        accessibilityHint={format.getMachineName(workout.machineType)}
        onPress={() => navigation.navigate('Summary', { workoutId: workout.id })}
        style={[styles.row, !isFirstInMonth && styles.dividedRow]}
      >
        {!isNarrow && <IconTile icon={machineIcon} tone={machineTone} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {format.formatWorkoutTitle(workout, splits)}
          </AppText>
          <View style={styles.facts}>
            {isNarrow && <Icon icon={machineIcon} size={18} color={machineTone} />}
            <AppText variant="caption" color="textSecondary" style={styles.day}>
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
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
  text: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  day: { flexShrink: 1 },
  totals: { alignItems: 'flex-end' },
}));
