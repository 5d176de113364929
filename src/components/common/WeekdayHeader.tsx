import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getWeekDays, listBucketBounds, type BucketRange } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { AppText } from './AppText';

interface WeekdayHeaderProps {
  /** Determines the first day of the week. */
  range: BucketRange;
}

/** The seven initials above a month's grid. */
export function WeekdayHeader({ range }: WeekdayHeaderProps): ReactElement {
  const { formatDate } = useFormat();
  const weekdays = listBucketBounds(getWeekDays(range)).slice(0, -1);
  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map(date => (
        <AppText
          key={date}
          variant="small"
          color="textSecondary"
          align="center"
          style={styles.cell}
        >
          {formatDate(date, 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
