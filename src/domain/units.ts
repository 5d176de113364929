export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export const TENTHS_PER_SECOND = 10;
export const TENTHS_PER_MINUTE = 600;
export const TENTHS_PER_HOUR = 36_000;

/** Converts seconds to tenths, or metres to decimetres. */
export function convertToTenths(value: number): number {
  return Math.round(value * 10);
}
