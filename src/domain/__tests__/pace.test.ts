import {
  computeCaloriesPerHour,
  computePaceTenths,
  computeWatts,
  convertWattsToPace500Tenths,
} from '../pace';

describe('pace and power', () => {
  it('truncates pace to tenths', () => {
    expect(computePaceTenths(49_102, 20_000)).toBe(1227);
  });

  it('has no pace without distance', () => {
    expect(computePaceTenths(600, 0)).toBeNull();
  });

  it.each([
    ['rower', 900, 500, 480],
    ['ski', 1500, 500, 104],
    ['bike', 17_543, 12_000, 112],
  ])('computes the power of the %s', (machineType, timeTenths, distanceM, expected) => {
    expect(computeWatts(timeTenths, distanceM, machineType)).toBe(expected);
  });

  it('halves the pace of the bike at equal power', () => {
    expect(convertWattsToPace500Tenths(202.5, 'bike')).toBeCloseTo(600, 0);
  });

  it('derives calories per hour from power', () => {
    expect(computeCaloriesPerHour(202.5)).toBe(997);
  });
});
