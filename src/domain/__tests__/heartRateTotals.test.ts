import { buildSample, buildSplit } from '../../../test/builders';
import { computeHeartRateSummary, fillSplitHeartRates } from '../heartRateTotals';
import { DEFAULT_ZONE_THRESHOLDS_PCT } from '../zones';

const ZONES = { maxHr: 200, zoneThresholdsPct: DEFAULT_ZONE_THRESHOLDS_PCT };
const MAX_GAP_TENTHS = 40;

test('the average and the zone times are weighted by time', () => {
  const samples = [
    buildSample({ offsetTenths: 30, hr: 120 }),
    buildSample({ offsetTenths: 40, hr: 160 }),
  ];

  expect(computeHeartRateSummary(samples, ZONES, MAX_GAP_TENTHS)).toEqual({
    avgHr: 130,
    maxHr: 160,
    zoneSeconds: [0, 0, 3, 0, 1, 0, 0],
  });
});

test('a gap in the series counts towards no zone', () => {
  const samples = [10, 610, 620].map(offsetTenths => buildSample({ offsetTenths, hr: 120 }));

  expect(computeHeartRateSummary(samples, ZONES, MAX_GAP_TENTHS).zoneSeconds[2]).toBe(2);
});

test('samples without a heart rate give no average and no maximum', () => {
  const summary = computeHeartRateSummary(
    [buildSample({ offsetTenths: 10 })],
    ZONES,
    MAX_GAP_TENTHS,
  );

  expect(summary).toMatchObject({ avgHr: null, maxHr: null });
});

describe('the heart rates of splits', () => {
  const samples = [
    buildSample({ offsetTenths: 10, elapsedTenths: 10, hr: 140 }),
    buildSample({ offsetTenths: 20, elapsedTenths: 20, hr: 150 }),
    buildSample({ offsetTenths: 30, elapsedTenths: 20, hr: 110, isRest: true }),
    buildSample({ offsetTenths: 40, elapsedTenths: 30, hr: 170, intervalIndex: 1 }),
  ];

  test('come from the samples of each work and rest', () => {
    const splits = [false, true, false].map(isRest => buildSplit({ timeTenths: 20, isRest }));

    expect(fillSplitHeartRates(splits, samples, MAX_GAP_TENTHS).map(split => split.hr)).toEqual([
      145, 110, 170,
    ]);
  });

  test('are kept where a split has one', () => {
    expect(fillSplitHeartRates([buildSplit({ hr: 99 })], samples, MAX_GAP_TENTHS)[0].hr).toBe(99);
  });
});
