const DECIMAL_PATTERN = /^\d+([.,]\d+)?$/;
const DURATION_PATTERN = /^(\d+(?::\d{1,2}){0,2})(?:[.,](\d))?$/;

/** Parses a non-negative number with a decimal point or comma; returns null if `text` is not one. */
export function parseNumber(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}

/**
 * Parses `[[h:]m:]s[.t]` into tenths; returns null if `text` is not a duration.
 * Only the first non-zero field may exceed 59, so `0:90` is 90 seconds and `1:90` is invalid.
 */
export function parseDurationTenths(text: string): number | null {
  const match = DURATION_PATTERN.exec(text.trim());
  if (match === null) {
    return null;
  }
  let seconds = 0;
  for (const field of match[1].split(':').map(Number)) {
    if (seconds > 0 && field > 59) {
      return null;
    }
    seconds = seconds * 60 + field;
  }
  return seconds * 10 + Number(match[2] ?? 0);
}
