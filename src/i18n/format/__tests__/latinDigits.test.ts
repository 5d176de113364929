import { createI18n } from '../../createI18n';
import { createDateFormatter } from '../dates';
import { createNumberFormatter } from '../numbers';

// Each locale has the numbering system that Hermes on iOS uses in place of the requested one.
const LOCALES = ['ar-EG-u-nu-arab', 'fa-IR-u-nu-arabext', 'bn-BD-u-nu-beng'];

it.each(LOCALES)('formats a number with Latin digits and separators in %s', locale => {
  expect(createNumberFormatter(locale).formatNumber(12_345.6, 1)).toBe('12,345.6');
});

it.each(LOCALES)('formats a percentage with Latin digits in %s', locale => {
  expect(createNumberFormatter(locale).formatPercent(0.78)).toContain('78%');
});

it.each(LOCALES)('formats a date with Latin digits in %s', async locale => {
  const { t } = await createI18n('en');
  const { formatDate } = createDateFormatter(`${locale}-ca-gregory`, t);
  expect(formatDate('2026-03-19')).toMatch(/19.*2026/);
});
