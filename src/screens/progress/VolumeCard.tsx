import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Label, NumberText, SegmentedControl } from '../../components';
import { parseLocalDate } from '../../domain/localTime';
import {
  sumVolumesByBucket,
  VOLUME_PERIODS,
  type DatedVolume,
  type VolumePeriod,
} from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { useRecentRange } from '../../stores/useRecentRange';
import { spacing } from '../../theme';
import { VolumeCaption } from '../shared/progress/VolumeCaption';
import { SelectableBars } from './SelectableBars';

export const BAR_COUNT = 12;
const MIN_SEASON_COUNT = 5;
const METRIC_FIELDS = { distance: 'distanceM', time: 'timeTenths' } as const;

interface VolumeCardProps {
  months: DatedVolume[];
  /** The days of the last `BAR_COUNT` weeks. */
  recentDays: DatedVolume[];
}

/** Drops the seasons before the first workout, as far as `MIN_SEASON_COUNT` allows. */
function trimEmptySeasons(seasons: DatedVolume[]): DatedVolume[] {
  const lastStartIndex = seasons.length - MIN_SEASON_COUNT;
  return seasons.slice(
    seasons.findIndex((season, index) => season.workoutCount > 0 || index === lastStartIndex),
  );
}

export function VolumeCard({ months, recentDays }: VolumeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatLongDuration, formatNumber } = useFormat();
  const [period, setPeriod] = useState<VolumePeriod>('week');
  const [metric, setMetric] = useState<keyof typeof METRIC_FIELDS>('distance');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const range = useRecentRange(period, BAR_COUNT);

  const allBuckets = sumVolumesByBucket(period === 'week' ? recentDays : months, range);
  const buckets = period === 'season' ? trimEmptySeasons(allBuckets) : allBuckets;
  const lastIndex = buckets.length - 1;
  const shownIndex = selectedIndex ?? lastIndex;
  const shown = buckets[shownIndex];
  const labelledIndexes = [0, Math.round(lastIndex / 2), lastIndex];

  function formatPeriod({ startDate }: DatedVolume): string {
    if (period === 'season') {
      const start = parseLocalDate(startDate);
      return `${start.year()}/${start.add(1, 'year').format('YY')}`;
    }
    return formatDate(startDate, period === 'week' ? 'dayMonth' : 'monthYear');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <View aria-live="polite" style={styles.figures}>
          <Label>
            {shownIndex === lastIndex
              ? t(`progress.currentPeriods.${period}`)
              : formatPeriod(shown)}
          </Label>
          <NumberText value={formatNumber(shown.distanceM)} unit={t('common.units.m')} size={38} />
          <VolumeCaption volume={shown} />
        </View>
        <Chip
          icon={ArrowLeftRight}
          label={t(`common.metrics.${metric}`)}
          aria-label={`${t('progress.barMetric')}: ${t(`common.metrics.${metric}`)}`}
          onPress={() => setMetric(metric === 'distance' ? 'time' : 'distance')}
        />
      </View>
      <SelectableBars
        label={t(`progress.periods.${period}`)}
        selectedIndex={shownIndex}
        onSelect={setSelectedIndex}
        bars={buckets.map((bucket, index) => ({
          key: bucket.startDate,
          value: bucket[METRIC_FIELDS[metric]],
          label: labelledIndexes.includes(index) ? formatPeriod(bucket) : undefined,
          description: `${formatPeriod(bucket)}: ${formatDistance(bucket.distanceM)}, ${formatLongDuration(bucket.timeTenths)}`,
        }))}
      />
      <SegmentedControl
        isRaised
        label={t('progress.period')}
        options={VOLUME_PERIODS.map(value => ({ value, label: t(`progress.periods.${value}`) }))}
        value={period}
        onChange={value => {
          setPeriod(value);
          setSelectedIndex(null);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  figures: { flexShrink: 1, gap: 2 },
});
