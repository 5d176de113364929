import { listBucketBounds, sumVolumesByBucket } from '../volume';

describe('listBucketBounds', () => {
  it.each([
    ['week', '2027-01-10', 1, ['2027-01-04', '2027-01-11']],
    ['week', '2027-01-10', 0, ['2027-01-10', '2027-01-17']],
    ['month', '2027-01-31', 1, ['2027-01-01', '2027-02-01']],
    ['season', '2027-04-30', 1, ['2026-05-01', '2027-05-01']],
    ['season', '2027-05-01', 1, ['2027-05-01', '2028-05-01']],
  ])(
    'bounds the %s of %s when weeks start on day %d',
    (period, lastDate, firstWeekday, expected) => {
      expect(listBucketBounds({ period, lastDate, firstWeekday, count: 1 })).toEqual(expected);
    },
  );
});

describe('sumVolumesByBucket', () => {
  it('sums each week and keeps the empty ones', () => {
    const days = ['2026-12-21', '2026-12-27', '2027-01-04'].map(startDate => ({
      startDate,
      workoutCount: 1,
      distanceM: 5000,
      timeTenths: 12_000,
    }));
    const range = { period: 'week', count: 3, lastDate: '2027-01-10', firstWeekday: 1 };
    expect(sumVolumesByBucket(days, range).map(week => week.distanceM)).toEqual([10_000, 0, 5000]);
  });
});
