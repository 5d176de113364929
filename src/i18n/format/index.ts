export { createFormatter, type Formatter } from './createFormatter';
export type { DateStyle } from './dates';
export { MISSING_DURATION } from './durations';
export { FormatProvider, useFormat } from './FormatProvider';
export { MISSING_VALUE } from './numbers';
export { parseDurationTenths, parseNumber } from './parse';
