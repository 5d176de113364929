import type { TFunction } from 'i18next';
import { TENTHS_PER_MINUTE } from '../../domain/units';
import { getSign } from './numbers';

const MISSING_DURATION = '–:––';

/** Every duration is in tenths of a second, and is truncated as on the monitor. */
export interface DurationFormatter {
  /** `7:55.6` or `1:02:03.4`. */
  formatDuration(tenths: number | null): string;
  /** `7:55` or `1:02:03`. */
  formatClock(tenths: number | null): string;
  /** `+2.9` or `−1:02.5`. */
  formatSignedDuration(tenths: number): string;
  /** `2 h 44 min`, `21 min` or `45 s`. */
  formatLongDuration(tenths: number): string;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitDuration(tenths: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.floor(Math.max(0, tenths) / 10);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function formatClock(tenths: number | null): string {
  if (tenths === null) {
    return MISSING_DURATION;
  }
  const { hours, minutes, seconds } = splitDuration(tenths);
  const leadingFields = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes;
  return `${leadingFields}:${padToTwoDigits(seconds)}`;
}

export function createDurationFormatter(decimalSeparator: string, t: TFunction): DurationFormatter {
  function formatFraction(tenths: number): string {
    return decimalSeparator + (Math.floor(Math.max(0, tenths)) % 10);
  }

  function formatDuration(tenths: number | null): string {
    return tenths === null ? MISSING_DURATION : formatClock(tenths) + formatFraction(tenths);
  }

  function formatSignedDuration(tenths: number): string {
    const magnitude = Math.floor(Math.abs(tenths));
    const wholePart =
      magnitude < TENTHS_PER_MINUTE ? Math.floor(magnitude / 10) : formatClock(magnitude);
    return (magnitude === 0 ? '' : getSign(tenths)) + wholePart + formatFraction(magnitude);
  }

  function formatLongDuration(tenths: number): string {
    const { hours, minutes, seconds } = splitDuration(tenths);
    if (hours > 0) {
      return t('common.durations.hours', { hours, minutes });
    }
    if (minutes === 0 && seconds > 0) {
      return t('common.durations.seconds', { seconds });
    }
    return t('common.durations.minutes', { minutes });
  }

  return { formatDuration, formatClock, formatSignedDuration, formatLongDuration };
}
