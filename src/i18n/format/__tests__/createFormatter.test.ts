import type { TFunction } from 'i18next';
import { buildSplit, buildWorkout } from '../../../../test/builders';
import type { PaceUnit } from '../../../domain/pace';
import { createI18n } from '../../createI18n';
import { createFormatter } from '../createFormatter';

let t: TFunction;

beforeAll(async () => {
  t = (await createI18n('en')).t;
});

function getFormatter(locale = 'en-GB', paceUnit: PaceUnit = 'machine') {
  return createFormatter({ locale, paceUnit }, t);
}

describe('numbers', () => {
  it('uses the separators of the locale', () => {
    expect(getFormatter('de').formatNumber(12_345.6, 1)).toBe('12.345,6');
  });

  it('keeps Latin digits in a locale that has its own', () => {
    expect(getFormatter('fa').formatNumber(205)).toBe('205');
  });

  it('shows a dash for a missing value', () => {
    expect(getFormatter().formatNumber(null)).toBe('–');
  });

  it.each([
    [12.4, '+12'],
    [-12.6, '−13'],
    [-0.2, '0'],
  ])('signs %d as %s', (value, expected) => {
    expect(getFormatter().formatSignedNumber(value)).toBe(expected);
  });
});

describe('durations', () => {
  it.each([
    [0, '0:00.0'],
    [599, '0:59.9'],
    [4756, '7:55.6'],
    [36_000, '1:00:00.0'],
    [null, '–:––'],
  ])('formats %s tenths as %s', (tenths, expected) => {
    expect(getFormatter().formatDuration(tenths)).toBe(expected);
  });

  it('truncates a clock to whole seconds', () => {
    expect(getFormatter().formatClock(599)).toBe('0:59');
  });

  it('uses a decimal comma where the locale does', () => {
    expect(getFormatter('fr').formatDuration(4756)).toBe('7:55,6');
  });

  it.each([
    [29, '+2.9'],
    [-625, '−1:02.5'],
    [0, '0.0'],
  ])('signs %d tenths as %s', (tenths, expected) => {
    expect(getFormatter().formatSignedDuration(tenths)).toBe(expected);
  });

  it.each([
    [450, '45\u00a0s'],
    [12_600, '21\u00a0min'],
    [98_400, '2\u00a0h 44\u00a0min'],
  ])('spells %d tenths as %s', (tenths, expected) => {
    expect(getFormatter().formatLongDuration(tenths)).toBe(expected);
  });
});

describe('pace', () => {
  it.each([
    ['machine', 'rower', '2:00.0 /500\u00a0m'],
    ['machine', 'bike', '4:00.0 /km'],
    ['per500m', 'bike', '2:00.0 /500\u00a0m'],
    ['perMile', 'ski', '6:26.2 /mi'],
  ] as const)('with the unit %s on the %s is %s', (paceUnit, machineType, expected) => {
    const { formatPace, getPaceUnitLabel } = getFormatter('en-GB', paceUnit);
    expect(`${formatPace(1200, machineType)} ${getPaceUnitLabel(machineType)}`).toBe(expected);
  });

  it('computes an average from time and distance, without losing a tenth to the 500 m pace', () => {
    expect(getFormatter().formatAveragePace(1201, 1000, 'bike')).toBe('2:00.1');
  });

  it('is a dash without distance', () => {
    expect(getFormatter().formatAveragePace(100, 0, 'rower')).toBe('–:––');
  });
});

describe('dates', () => {
  it("shows a start in the workout's own time zone", () => {
    const start = { startedAt: '2026-07-15T17:15:00.000Z', utcOffsetMinutes: -420 };
    expect(getFormatter().formatStart(start, 'time')).toBe('10:15');
  });

  it('keeps Gregorian years in a locale with another calendar', () => {
    expect(getFormatter('th').formatDate('2027-01', 'monthYear')).toContain('2027');
  });

  it.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-04', 'Monday'],
    ['2027-01-03', '3 Jan'],
    ['2026-12-30', '30 Dec 2026'],
  ])('on 10 January 2027 calls %s %s', (localDate, expected) => {
    expect(getFormatter().formatRelativeDay(localDate, '2027-01-10')).toBe(expected);
  });
});

describe('the title of a workout', () => {
  it.each([
    [{ name: 'Club trial' }, 'Club trial'],
    [{ structure: 'distance' }, '2,000\u00a0m'],
    [{ structure: 'time', totalTimeTenths: 18_000 }, '30\u00a0min'],
    [{ structure: 'distance', unreachedGoal: { type: 'distance', value: 5000 } }, '5,000\u00a0m'],
    [{ structure: 'calories', calories: 100 }, '100\u00a0kcal'],
    [{ structure: 'open', machineType: 'bike' }, 'Free ride'],
    [{ ghost: { distanceM: 2000, targetTimeTenths: 4800 } }, 'Ghost race'],
    [{ structure: 'intervals' }, 'Intervals'],
  ] as const)('with %j is %s', (overrides, expected) => {
    expect(getFormatter().formatWorkoutTitle(buildWorkout(overrides))).toBe(expected);
  });

  it.each([
    [
      '2 × 500\u00a0m',
      [
        { role: 'warmup', distanceM: 900 },
        { timeTenths: 1180 },
        { isRest: true },
        { timeTenths: 1195 },
      ],
    ],
    [
      '2 × 1:30',
      [
        { timeTenths: 900, distanceM: 381 },
        { timeTenths: 900, distanceM: 375 },
      ],
    ],
    ['Intervals', [{ timeTenths: 580, distanceM: 250 }, { timeTenths: 1190 }]],
  ] as const)('is %s from the main set of its splits', (expected, splits) => {
    const workout = buildWorkout({ structure: 'intervals' });
    expect(
      getFormatter().formatWorkoutTitle(
        workout,
        splits.map(split => buildSplit(split)),
      ),
    ).toBe(expected);
  });
});
