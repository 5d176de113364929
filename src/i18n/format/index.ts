export { createFormatter, type Formatter } from './createFormatter';
export { FormatProvider, useFormat } from './FormatProvider';
export { MISSING_VALUE } from './numbers';
export { parseDurationTenths, parseNumber } from './parse';
