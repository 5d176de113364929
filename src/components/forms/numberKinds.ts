import { parseDurationTenths, parseNumber, type Formatter } from '../../i18n/format';

/** `seconds` shows as `1:30`; `tenths` shows as `2:00.0`, for a pace or a finish time. */
export type NumberKind = 'integer' | 'seconds' | 'tenths';

export const MAX_DIGIT_COUNT = 6;

export function formatKindValue(value: number, kind: NumberKind, formatter: Formatter): string {
  switch (kind) {
    case 'integer':
      return formatter.formatNumber(value);
    case 'seconds':
      return formatter.formatClock(value * 10);
    case 'tenths':
      return formatter.formatDuration(value);
  }
}

function maskClockDigits(digits: string): string {
  const padded = digits.padStart(3, '0');
  return [padded.slice(0, -4), padded.slice(-4, -2), padded.slice(-2)]
    .filter(field => field !== '')
    .join(':');
}

/** Digits fill a duration from the right: `130` is 1:30 in seconds and 0:13.0 in tenths. */
export function maskDigits(digits: string, kind: NumberKind, decimalSeparator: string): string {
  switch (kind) {
    case 'integer':
      return digits;
    case 'seconds':
      return maskClockDigits(digits);
    case 'tenths':
      return maskClockDigits(digits.slice(0, -1)) + decimalSeparator + digits.slice(-1);
  }
}

/** Parses the output of `maskDigits`; returns null for an invalid duration. */
export function parseKindValue(text: string, kind: NumberKind): number | null {
  if (kind === 'integer') {
    return parseNumber(text);
  }
  const tenths = parseDurationTenths(text);
  return tenths !== null && kind === 'seconds' ? tenths / 10 : tenths;
}
