import { sum } from 'd3-array';
import type { Dayjs } from 'dayjs';
import { DATE_FORMAT, parseLocalDate } from './localTime';
import { ZONE_COUNT } from './zones';

export const VOLUME_PERIODS = ['week', 'month', 'season'] as const;
export type VolumePeriod = (typeof VOLUME_PERIODS)[number];

/** May, counted from 0. */
const SEASON_START_MONTH = 4;

/** Training volume. Distance includes the metres of rests; time is work only. */
export interface Volume {
  workoutCount: number;
  distanceM: number;
  timeTenths: number;
}

export interface DatedVolume extends Volume {
  /** First day of the day, week, month or season, as `YYYY-MM-DD`. */
  startDate: string;
}

export interface DayVolume extends DatedVolume {
  zoneSeconds: number[];
}

interface Bucket<Item> {
  startDate: string;
  items: Item[];
}

export interface BucketRange {
  period: VolumePeriod | 'day';
  count: number;
  /** A day in the last bucket, as `YYYY-MM-DD`. */
  lastDate: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}

function getPeriodStart({ period, lastDate, firstWeekday }: BucketRange): Dayjs {
  const date = parseLocalDate(lastDate);
  switch (period) {
    case 'day':
      return date;
    case 'week':
      return date.subtract((date.day() - firstWeekday + 7) % 7, 'day');
    case 'month':
      return date.startOf('month');
    case 'season':
      return date.startOf('month').subtract((date.month() - SEASON_START_MONTH + 12) % 12, 'month');
  }
}

/** Returns the first day of each bucket, oldest first, and then the day after the last bucket. */
export function listBucketBounds(range: BucketRange): string[] {
  const lastStart = getPeriodStart(range);
  const unit = range.period === 'season' ? 'year' : range.period;
  return Array.from({ length: range.count + 1 }, (_, index) =>
    lastStart.add(index + 1 - range.count, unit).format(DATE_FORMAT),
  );
}

/** Distributes `items` over the buckets of `range`, oldest first; a bucket can be empty. */
export function groupIntoBuckets<Item extends { startDate: string }>(
  items: Item[],
  range: BucketRange,
): Bucket<Item>[] {
  const bounds = listBucketBounds(range);
  return bounds.slice(0, -1).map((startDate, index) => ({
    startDate,
    items: items.filter(item => item.startDate >= startDate && item.startDate < bounds[index + 1]),
  }));
}

export function sumVolumes(volumes: Volume[]): Volume {
  return {
    workoutCount: sum(volumes, volume => volume.workoutCount),
    distanceM: sum(volumes, volume => volume.distanceM),
    timeTenths: sum(volumes, volume => volume.timeTenths),
  };
}

export function sumVolumesByBucket(volumes: DatedVolume[], range: BucketRange): DatedVolume[] {
  return groupIntoBuckets(volumes, range).map(({ startDate, items }) => ({
    startDate,
    ...sumVolumes(items),
  }));
}

export function sumZoneSeconds(days: DayVolume[]): number[] {
  return Array.from({ length: ZONE_COUNT }, (_, zoneIndex) =>
    sum(days, day => day.zoneSeconds[zoneIndex]),
  );
}

/** Returns the seven days of the last week of `range`. */
export function getWeekDays(range: BucketRange): BucketRange {
  const lastDate = getPeriodStart({ ...range, period: 'week' })
    .add(6, 'day')
    .format(DATE_FORMAT);
  return { ...range, period: 'day', count: 7, lastDate };
}

/** Returns the days of `month` (`YYYY-MM-01`) in rows of seven; null pads the first and last row. */
export function listCalendarWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const firstDay = parseLocalDate(month);
  const leadingCount = (firstDay.day() - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingCount + firstDay.daysInMonth()) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => {
      const date = firstDay.add(weekIndex * 7 + dayIndex - leadingCount, 'day');
      return date.month() === firstDay.month() ? date.format(DATE_FORMAT) : null;
    }),
  );
}
