import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedText, IconButton, Sheet } from '../../components';
import { DATE_FORMAT, parseLocalDate } from '../../domain/localTime';
import { useFormat } from '../../i18n/format';
import { useRecentRange } from '../../stores/useRecentRange';
import { DayGrid } from './DayGrid';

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

/** Returns the first day of the month that is `monthCount` months after that of `date`. */
function addMonths(date: string, monthCount: number): string {
  return parseLocalDate(date).startOf('month').add(monthCount, 'month').format(DATE_FORMAT);
}

/** Chooses today or an earlier day. */
export function DateSheet({ value, onSelect, onClose }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const range = useRecentRange('month', 1);
  const today = range.lastDate;
  const [month, setMonth] = useState(addMonths(value ?? today, 0));

  function renderStep({ monthCount, icon, labelKey }: (typeof MONTH_STEPS)[number]): ReactElement {
    const targetMonth = addMonths(month, monthCount);
    return (
      <IconButton
        key={labelKey}
        isDirectional
        icon={icon}
        variant="secondary"
        label={t(labelKey)}
        isDisabled={targetMonth > today || targetMonth < EARLIEST_MONTH}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  return (
    <Sheet isVisible title={t('files.questions.date')} onClose={onClose}>
      <View style={styles.row}>
        {MONTH_STEPS.slice(0, 2).map(renderStep)}
        <FittedText variant="bodyStrong" align="center" aria-live="polite" style={styles.month}>
          {formatDate(month, 'monthYear')}
        </FittedText>
        {MONTH_STEPS.slice(2).map(renderStep)}
      </View>
      <DayGrid
        label={t('files.questions.date')}
        month={month}
        range={range}
        selectedDate={value}
        onSelect={date => {
          onSelect(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
