import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Digits } from '../../components';
import { parseLocalDate } from '../../domain/localTime';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii } from '../../theme';

interface CalendarDayProps {
  /** Null for a cell before or after the month. */
  date: string | null;
  isToday: boolean;
  /** Null on a day without a workout. */
  distanceM: number | null;
}

export const CalendarDay = memo(function CalendarDayContent({
  date,
  isToday,
  distanceM,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatDistance } = useFormat();
  if (date === null) {
    return <View style={styles.day} />;
  }
  const hasWorkout = distanceM !== null;
  const dateText = formatDate(date, 'weekdayDayMonth');
  return (
    <View
      accessible
      role="img"
      aria-label={hasWorkout ? `${dateText}: ${formatDistance(distanceM)}` : dateText}
      style={[styles.day, hasWorkout && styles.trainingDay, isToday && styles.today]}
    >
      <Digits
        value={String(parseLocalDate(date).date())}
        size={17}
        color={hasWorkout ? 'onAccent' : 'textSecondary'}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  trainingDay: { backgroundColor: colors.accent, borderColor: colors.accent },
  today: { borderColor: colors.textPrimary },
}));
