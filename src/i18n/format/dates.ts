import type { TFunction } from 'i18next';
import { getWallClockStart, parseLocalDate, type LocalStart } from '../../domain/localTime';
import { MS_PER_MINUTE } from '../../domain/units';
import { convertToLatinDigits } from './latinDigits';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayDay: { weekday: 'short', day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** `localDate` is `YYYY-MM-DD` or `YYYY-MM`. */
  formatDate(localDate: string, style?: DateStyle): string;
  /** Formats the wall-clock time of `start` in its own time zone. */
  formatStart(start: LocalStart, style: DateStyle): string;
  /** Formats an instant in the phone's time zone. */
  formatInstant(epochMs: number, style: DateStyle): string;
  /** Today, Yesterday, a weekday within the last week, or else the date. Both are `YYYY-MM-DD`. */
  formatRelativeDay(localDate: string, today: string): string;
}

export function createDateFormatter(intlLocale: string, t: TFunction): DateFormatter {
  const formatsByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

  function formatUtcFields(date: Date, style: DateStyle): string {
    const format =
      formatsByStyle.get(style) ??
      new Intl.DateTimeFormat(intlLocale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatsByStyle.set(style, format);
    return convertToLatinDigits(format.format(date));
  }

  function formatDate(localDate: string, style: DateStyle = 'dayMonthYear'): string {
    return formatUtcFields(parseLocalDate(localDate).toDate(), style);
  }

  function formatInstant(epochMs: number, style: DateStyle): string {
    const offsetMs = new Date(epochMs).getTimezoneOffset() * MS_PER_MINUTE;
    return formatUtcFields(new Date(epochMs - offsetMs), style);
  }

  function formatRelativeDay(localDate: string, today: string): string {
    const date = parseLocalDate(localDate);
    const ageDays = parseLocalDate(today).diff(date, 'day');
    if (ageDays === 0) {
      return t('common.today');
    }
    if (ageDays === 1) {
      return t('common.yesterday');
    }
    if (ageDays > 1 && ageDays < 7) {
      return formatDate(localDate, 'weekday');
    }
    const isCurrentYear = date.year() === parseLocalDate(today).year();
    return formatDate(localDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  }

  return {
    formatDate,
    formatStart: (start, style) => formatUtcFields(getWallClockStart(start), style),
    formatInstant,
    formatRelativeDay,
  };
}
