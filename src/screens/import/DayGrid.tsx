import { range as listIntegers } from 'd3-array';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, NumberText, Touchable, WeekdayHeader } from '../../components';
import { parseLocalDate } from '../../domain/localTime';
import { listCalendarWeeks, type BucketRange } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface DayGridProps {
  label: string;
  /** The month's first day. Dates are `YYYY-MM-DD`. */
  month: string;
  /** Gives the first weekday, and today as `lastDate`. */
  range: BucketRange;
  selectedDate: string | undefined;
  onSelect(date: string): void;
}

/** Every month takes this many rows, so that the buttons above them do not move. */
const ROW_COUNT = 6;
const WEEK_WIDTH = 7 * sizes.touchTarget;
/** The sheet's padding and border, on each side. */
const SHEET_INSET = spacing.lg + 1;

/**
 * A month's days in weeks. A window that is too narrow for seven touch targets gets six columns, and
 * each day then names its weekday.
 */
export function DayGrid({
  label,
  month,
  range,
  selectedDate,
  onSelect,
}: DayGridProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { width } = useWindowDimensions();
  const hasWeekRows = width >= WEEK_WIDTH + 2 * spacing.xs;
  const today = range.lastDate;
  const weekCells = listCalendarWeeks(month, range.firstWeekday).flat();
  const cells = hasWeekRows ? weekCells : weekCells.filter(date => date !== null);
  const columnCount = hasWeekRows ? 7 : 6;
  // Negative where the columns need part of the sheet's padding.
  const marginHorizontal = Math.min(0, (width - columnCount * sizes.touchTarget) / 2 - SHEET_INSET);

  function renderDay(date: string): ReactElement {
    const isSelected = date === selectedDate;
    return (
      <Touchable
        role="radio"
        aria-label={formatDate(date, 'full')}
        aria-checked={isSelected}
        isDisabled={date > today}
        haptic="light"
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
      >
        {!hasWeekRows && (
          <AppText variant="small" color={isSelected ? 'onAccent' : 'textSecondary'}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        )}
        <NumberText
          value={String(parseLocalDate(date).date())}
          size={19}
          color={isSelected ? 'onAccent' : 'textPrimary'}
        />
      </Touchable>
    );
  }

  return (
    <View style={[styles.grid, { marginHorizontal }]}>
      {hasWeekRows && <WeekdayHeader range={range} />}
      <View role="radiogroup" aria-label={label}>
        {listIntegers(ROW_COUNT).map(rowIndex => (
          <View key={rowIndex} style={styles.row}>
            {listIntegers(columnCount).map(columnIndex => {
              const date = cells.at(rowIndex * columnCount + columnIndex);
              return (
                <View key={columnIndex} style={styles.cell}>
                  {date && renderDay(date)}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row' },
  cell: { flex: 1 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.surfaceRaised },
  selectedDay: { backgroundColor: colors.accent },
}));
