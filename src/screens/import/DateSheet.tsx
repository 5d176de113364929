import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, NumberText, Sheet, Touchable, WeekdayHeader } from '../../components';
import { DATE_FORMAT, parseLocalDate } from '../../domain/localTime';
import { listCalendarWeeks } from '../../domain/volume';
import { useFormat } from '../../i18n/format';
import { useRecentRange } from '../../stores/useRecentRange';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

/** Every month takes this many rows, so that the buttons above them do not move. */
const WEEK_ROW_COUNT = 6;
const EARLIEST_MONTH = '2000-01-01';

const MONTH_STEPS = [
  { monthCount: -12, icon: ChevronsLeft, labelKey: 'files.questions.previousYear' },
  { monthCount: -1, icon: ChevronLeft, labelKey: 'progress.previousMonth' },
  { monthCount: 1, icon: ChevronRight, labelKey: 'progress.nextMonth' },
  { monthCount: 12, icon: ChevronsRight, labelKey: 'files.questions.nextYear' },
] as const;

interface DateSheetProps {
  /** `YYYY-MM-DD`. */
  value: string | undefined;
  onSelect(date: string): void;
  onClose(): void;
}

function addMonths(date: string, monthCount: number): string {
  return parseLocalDate(date).startOf('month').add(monthCount, 'month').format(DATE_FORMAT);
}

/** Chooses today or an earlier day. */
export function DateSheet({ value, onSelect, onClose }: DateSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const range = useRecentRange('month', 1);
  const today = range.lastDate;
  const [month, setMonth] = useState(addMonths(value ?? today, 0));

  function renderStep({ monthCount, icon, labelKey }: (typeof MONTH_STEPS)[number]): ReactElement {
    const target = addMonths(month, monthCount);
    return (
      <IconButton
        key={labelKey}
        isDirectional
        icon={icon}
        variant="secondary"
        label={t(labelKey)}
        isDisabled={target > today || target < EARLIEST_MONTH}
        onPress={() => setMonth(target)}
      />
    );
  }

  function renderDay(date: string): ReactElement {
    return (
      <Touchable
        role="radio"
        aria-label={formatDate(date, 'full')}
        aria-checked={date === value}
        isDisabled={date > today}
        haptic="light"
        onPress={() => {
          onSelect(date);
          onClose();
        }}
        style={[styles.day, date === today && styles.today, date === value && styles.selectedDay]}
      >
        <NumberText
          value={String(parseLocalDate(date).date())}
          size={19}
          color={date === value ? 'onAccent' : 'textPrimary'}
        />
      </Touchable>
    );
  }

  return (
    <Sheet isVisible title={t('files.questions.date')} onClose={onClose}>
      <View style={styles.row}>
        {MONTH_STEPS.slice(0, 2).map(renderStep)}
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.cell}>
          {formatDate(month, 'monthYear')}
        </AppText>
        {MONTH_STEPS.slice(2).map(renderStep)}
      </View>
      <WeekdayHeader range={range} />
      <View role="radiogroup" aria-label={t('files.questions.date')} style={styles.weeks}>
        {listCalendarWeeks(month, range.firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, paddingHorizontal: spacing.xs / 2 },
  weeks: { minHeight: WEEK_ROW_COUNT * sizes.touchTarget },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.surfaceRaised },
  selectedDay: { backgroundColor: colors.accent },
}));
