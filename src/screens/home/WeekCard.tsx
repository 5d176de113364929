import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BarChart, Card, Label, NumberText } from '../../components';
import { listDayVolumes } from '../../db/volumes';
import { getWeekDays, sumVolumes, sumVolumesByBucket } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { useStores } from '../../stores/StoresContext';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useRecentRange } from '../../stores/useRecentRange';
import { spacing, useWindowClass } from '../../theme';
import { VolumeCaption } from '../shared/progress/VolumeCaption';

export function WeekCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatNumber } = useFormat();
  const { isLandscape, isNarrow, isTablet } = useWindowClass();
  const isDemo = useStore(useStores().connection, state => state.isDemo);
  const week = useRecentRange('week', 1);
  const { data } = useDatabaseQuery(['weekVolumes', isDemo, week], database =>
    listDayVolumes(database, { machineType: null, isDemo }, week),
  );
  const days = sumVolumesByBucket(data ?? [], getWeekDays(week));
  const total = sumVolumes(days);
  const title = t('home.thisWeek');
  const bars = days.map(({ startDate, distanceM }) => ({
    key: startDate,
    value: distanceM,
    label: formatDate(startDate, 'weekdayInitial'),
    description: `${formatDate(startDate, 'weekday')}: ${formatDistance(distanceM)}`,
  }));
  // In some languages a weekday's initial has several characters and needs a wider column.
  const hasLongLabels = bars.some(bar => bar.label.length > 1);
  const isStacked = isLandscape || isTablet || isNarrow || hasLongLabels;

  return (
    <Card style={[styles.card, !isStacked && styles.sideBySide, isTablet && styles.tabletCard]}>
      <View style={!isStacked && styles.figuresBesideChart}>
        <Label>{isDemo ? `${title} · ${t('common.demo')}` : title}</Label>
        <View style={isStacked && styles.totalsRow}>
          <NumberText
            value={formatNumber(data ? total.distanceM : null)}
            unit={t('common.units.m')}
            size={isTablet ? 52 : 34}
          />
          <VolumeCaption volume={total} />
        </View>
      </View>
      <View style={isStacked ? styles.chartBelow : styles.chartBeside}>
        <BarChart
          label={title}
          bars={bars}
          highlightedIndex={days.findIndex(day => day.startDate === week.lastDate)}
          height={isTablet ? 120 : 36}
          hasTracks
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 14 },
  sideBySide: { flexDirection: 'row', gap: spacing.md },
  tabletCard: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xl },
  figuresBesideChart: { flex: 1, justifyContent: 'center', gap: 2 },
  totalsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  chartBelow: { flexGrow: 1 },
  chartBeside: { width: '43%' },
});
