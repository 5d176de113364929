import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BarChart, Card, Label, NumberText } from '../../components';
import { sumVolumes, sumVolumesByBucket, getWeekDays } from '../../domain/volume';
import { MISSING_VALUE, useFormat } from '../../i18n/format';
import { useStores } from '../../stores/StoresContext';
import { useDayVolumes } from '../../stores/useDayVolumes';
import { useRecentRange } from '../../stores/useRecentRange';
import { spacing, useWindowClass } from '../../theme';
import { VolumeCaption } from '../shared/progress/VolumeCaption';

export function WeekCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatNumber } = useFormat();
  const isDemo = useStore(useStores().connection, state => state.isDemo);
  const week = useRecentRange('week', 1);
  const { data } = useDayVolumes({ machineType: null, isDemo }, week);
  const days = sumVolumesByBucket(data ?? [], getWeekDays(week));
  const total = sumVolumes(days);
  const { isTablet, isLandscape } = useWindowClass();
  const title = t('home.thisWeek');

  return (
    <Card style={[styles.card, isTablet && styles.tabletCard]}>
      <View style={styles.figures}>
        <Label>{isDemo ? `${title} · ${t('common.demo')}` : title}</Label>
        <NumberText
          value={data ? formatNumber(total.distanceM) : MISSING_VALUE}
          unit={t('common.units.m')}
          size={isTablet ? 52 : 34}
        />
        <VolumeCaption volume={total} />
      </View>
      <View style={styles.chart}>
        <BarChart
          label={title}
          height={isTablet || isLandscape ? 90 : 50}
          highlightedIndex={days.findIndex(day => day.startDate === week.lastDate)}
          bars={days.map(({ startDate, distanceM }) => ({
            key: startDate,
            value: distanceM,
            label: formatDate(startDate, 'weekdayInitial'),
            description: `${formatDate(startDate, 'weekday')}: ${formatDistance(distanceM)}`,
          }))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingVertical: 14,
  },
  tabletCard: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xl },
  figures: { flex: 1, gap: 2 },
  chart: { width: '43%' },
});
