import { DEFAULT_ZONE_THRESHOLDS_PCT, getZoneIndex, getZoneLowerBounds } from '../zones';

describe('zones', () => {
  it.each([
    [99, 0],
    [100, 1],
    [159, 3],
    [160, 4],
    [189, 5],
    [190, 6],
  ])('puts %d bpm of a maximum of 200 at zone index %d', (hr, expected) => {
    expect(getZoneIndex(hr, { maxHr: 200, zoneThresholdsPct: DEFAULT_ZONE_THRESHOLDS_PCT })).toBe(
      expected,
    );
  });

  it('rounds a fractional lower bound up', () => {
    const settings = { maxHr: 190, zoneThresholdsPct: DEFAULT_ZONE_THRESHOLDS_PCT };
    expect(getZoneLowerBounds(settings)).toEqual([95, 114, 133, 152, 168, 181]);
  });
});
