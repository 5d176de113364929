import { convertToLatinDigits } from './latinDigits';

export const MISSING_VALUE = '–';
const MINUS_SIGN = '−';

export interface NumberFormatter {
  decimalSeparator: string;
  formatNumber(value: number | null, fractionDigits?: number): string;
  /** `ratio` is from 0 to 1. */
  formatPercent(ratio: number): string;
  /** Prefixes + or −; a value that rounds to zero has no sign. */
  formatSignedNumber(value: number | null, fractionDigits?: number): string;
}

export function createNumberFormatter(intlLocale: string): NumberFormatter {
  // Constructing an Intl formatter crosses to native code on Hermes and costs far more than a call.
  const formatsByFractionDigits = new Map<number, Intl.NumberFormat>();
  const percentFormat = new Intl.NumberFormat(intlLocale, { style: 'percent' });

  function formatNumber(value: number | null, fractionDigits: number = 0): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    const format =
      formatsByFractionDigits.get(fractionDigits) ??
      new Intl.NumberFormat(intlLocale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    formatsByFractionDigits.set(fractionDigits, format);
    return convertToLatinDigits(format.format(value));
  }

  function formatSignedNumber(value: number | null, fractionDigits: number = 0): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    const magnitude = Number(Math.abs(value).toFixed(fractionDigits));
    return (magnitude === 0 ? '' : getSign(value)) + formatNumber(magnitude, fractionDigits);
  }

  return {
    decimalSeparator: formatNumber(1.5, 1).charAt(1),
    formatNumber,
    formatSignedNumber,
    formatPercent: ratio => convertToLatinDigits(percentFormat.format(ratio)),
  };
}

export function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '+';
}

/** Joins with a no-break space, so that a line never ends between a number and its unit. */
export function joinUnit(value: string, unit: string): string {
  return `${value}\u00a0${unit}`;
}
