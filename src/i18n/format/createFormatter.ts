import type { TFunction } from 'i18next';
import type { PaceUnit } from '../../domain/pace';
import { createDateFormatter, type DateFormatter } from './dates';
import { createDurationFormatter, type DurationFormatter } from './durations';
import { createMeasureFormatter, type MeasureFormatter } from './measures';
import { createNumberFormatter, type NumberFormatter } from './numbers';
import { createTitleFormatter, type TitleFormatter } from './titles';

export type Formatter = NumberFormatter &
  DurationFormatter &
  DateFormatter &
  MeasureFormatter &
  TitleFormatter;

export interface FormatOptions {
  /** Language tag without extensions, such as `en-GB`. */
  locale: string;
  paceUnit: PaceUnit;
}

export function createFormatter({ locale, paceUnit }: FormatOptions, t: TFunction): Formatter {
  // The monitor shows Latin digits, and History groups workouts by Gregorian month.
  const intlLocale = `${locale}-u-ca-gregory-nu-latn`;
  const numbers = createNumberFormatter(intlLocale);
  const durations = createDurationFormatter(numbers.decimalSeparator, t);
  const measures = createMeasureFormatter({ ...numbers, ...durations }, paceUnit, t);
  return {
    ...numbers,
    ...durations,
    ...measures,
    ...createDateFormatter(intlLocale, t),
    ...createTitleFormatter({ ...durations, ...measures }, t),
  };
}
