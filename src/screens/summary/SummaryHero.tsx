import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FigureStrip, HeroCard, Label, NumberText, type Figure } from '../../components';
import { getWallClockStart } from '../../domain/localTime';
import type { Workout } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { useStores } from '../../stores/StoresContext';
import { NUMBER_METRICS, spacing } from '../../theme';
import { SyncBadge } from '../logbook/SyncBadge';

interface SummaryHeroProps {
  workout: Workout;
}

const MAX_TOTAL_SIZE = 52;
/** The gutters, the card's padding, the unit and the gap between the two totals. */
const RESERVED_WIDTH = 90;

export function SummaryHero({ workout }: SummaryHeroProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { services } = useStores();
  const { width } = useWindowDimensions();
  const { machineType, totalTimeTenths, distanceM } = workout;

  const distance = format.formatNumber(distanceM);
  const time = format.formatDuration(totalTimeTenths);
  const totalSize = Math.min(
    MAX_TOTAL_SIZE,
    Math.floor(
      (width - RESERVED_WIDTH) / (distance.length + time.length) / NUMBER_METRICS.digitWidth,
    ),
  );
  const isCurrentYear =
    getWallClockStart(workout).getUTCFullYear() ===
    new Date(services.clock.getEpochMs()).getFullYear();
  const facts = [
    format.getMachineName(machineType),
    format.formatStart(workout, isCurrentYear ? 'weekdayDayMonth' : 'full'),
    ...(workout.hasTimeOfDay ? [format.formatStart(workout, 'time')] : []),
  ];
  const figures: Figure[] = [
    {
      label: `${t('common.metrics.pace')} ${format.getPaceUnitLabel(machineType)}`,
      value: format.formatAveragePace(totalTimeTenths, distanceM, machineType),
    },
    {
      label: t('common.metrics.power'),
      value: format.formatNumber(workout.avgWatts),
      unit: t('common.units.watts'),
    },
    { label: format.getShortRateName(machineType), value: format.formatNumber(workout.avgSpm) },
    { label: t('summary.averageHeartRate'), value: format.formatNumber(workout.avgHr) },
  ];

  return (
    <HeroCard style={styles.card}>
      <View style={[styles.row, styles.wrappingRow]}>
        <Label color="textPrimary" style={styles.facts}>
          {facts.join(' · ')}
        </Label>
        <SyncBadge syncState={workout.syncState} variant="hero" />
      </View>
      <View style={styles.row}>
        <NumberText
          value={distance}
          unit={t('common.units.m')}
          unitColor="textPrimary"
          size={totalSize}
          testID="summary-distance"
        />
        <NumberText value={time} size={totalSize} testID="summary-time" />
      </View>
      <FigureStrip figures={figures} labelColor="textPrimary" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  facts: { flexShrink: 1 },
});
