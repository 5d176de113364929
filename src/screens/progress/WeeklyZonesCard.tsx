import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SectionLabel, ZoneBar } from '../../components';
import { groupIntoBuckets, sumZoneSeconds, type DayVolume } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { useRecentRange } from '../../stores/useRecentRange';
import { spacing, useTheme } from '../../theme';

const WEEK_COUNT = 6;

interface WeeklyZonesCardProps {
  /** The days of at least the last `WEEK_COUNT` weeks. */
  recentDays: DayVolume[];
}

/** Renders nothing if no recent workout has a heart rate. */
export function WeeklyZonesCard({ recentDays }: WeeklyZonesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatLongDuration, getZoneName } = useFormat();
  const range = useRecentRange('week', WEEK_COUNT);
  const weeks = groupIntoBuckets(recentDays, range).map(({ startDate, items }) => {
    const zoneSeconds = sumZoneSeconds(items);
    return { startDate, zoneSeconds, seconds: sum(zoneSeconds) };
  });
  if (weeks.every(week => week.seconds === 0)) {
    return null;
  }

  return (
    <>
      <SectionLabel title={t('progress.zonesByWeek')} />
      <Card style={styles.card}>
        {weeks.reverse().map(({ startDate, zoneSeconds, seconds }) => (
          <View key={startDate} style={styles.week}>
            <View style={styles.caption}>
              <AppText variant="captionStrong">{formatDate(startDate, 'dayMonth')}</AppText>
              <AppText variant="caption" color="textSecondary">
                {formatLongDuration(seconds * 10)}
              </AppText>
            </View>
            <ZoneBar zoneSeconds={zoneSeconds} />
          </View>
        ))}
        <View style={styles.legend}>
          {colors.zones.map((backgroundColor, zoneIndex) => (
            <View key={zoneIndex} style={styles.legendItem}>
              <View style={[styles.dot, { backgroundColor }]} />
              <AppText variant="small" color="textSecondary">
                {`${zoneIndex + 1} ${getZoneName(zoneIndex)}`}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  week: { gap: spacing.xs },
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
