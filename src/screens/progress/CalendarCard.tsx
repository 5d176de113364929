import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, SectionLabel, WeekdayHeader } from '../../components';
import { listDayVolumes, type VolumeScope } from '../../db/volumes';
import {
  listBucketBounds,
  listCalendarWeeks,
  sumVolumes,
  type DatedVolume,
} from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { useRecentRange } from '../../stores/useRecentRange';
import { spacing } from '../../theme';
import { VolumeCaption } from '../shared/progress/VolumeCaption';
import { CalendarDay } from './CalendarDay';

interface CalendarCardProps {
  scope: VolumeScope;
  /** The earliest month with a workout, as `YYYY-MM-01`. */
  firstMonth: string;
  /** Includes the current month, which therefore needs no query. */
  recentDays: DatedVolume[];
}

export function CalendarCard({ scope, firstMonth, recentDays }: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [monthsBack, setMonthsBack] = useState(0);
  const range = useRecentRange('month', monthsBack + 1);
  const [month, nextMonth] = listBucketBounds(range);
  const { data: loadedDays = recentDays } = useDatabaseQuery(
    ['calendarDays', scope, month],
    database => listDayVolumes(database, scope, { ...range, count: 1, lastDate: month }),
    { enabled: monthsBack > 0 },
  );
  const days = loadedDays.filter(day => day.startDate >= month && day.startDate < nextMonth);

  return (
    <>
      <SectionLabel title={t('progress.calendar')} />
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <AppText variant="heading">{formatDate(month, 'monthYear')}</AppText>
            <VolumeCaption volume={sumVolumes(days)} />
          </View>
          <IconButton
            isDirectional
            icon={ChevronLeft}
            variant="secondary"
            label={t('progress.previousMonth')}
            isDisabled={month <= firstMonth}
            onPress={() => setMonthsBack(monthsBack + 1)}
          />
          <IconButton
            isDirectional
            icon={ChevronRight}
            variant="secondary"
            label={t('progress.nextMonth')}
            isDisabled={monthsBack === 0}
            onPress={() => setMonthsBack(monthsBack - 1)}
          />
        </View>
        <WeekdayHeader range={range} />
        {listCalendarWeeks(month, range.firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) => (
              <CalendarDay
                key={dayIndex}
                date={date}
                isToday={date === range.lastDate}
                distanceM={days.find(day => day.startDate === date)?.distanceM ?? null}
              />
            ))}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  week: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
});
