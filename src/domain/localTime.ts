import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { MS_PER_MINUTE } from './units';
import type { WorkoutData } from './workout';

dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';

export type LocalStart = Pick<WorkoutData, 'startedAt' | 'utcOffsetMinutes'>;

/** Returns a date whose UTC fields are the wall-clock time at which the workout started. */
export function getWallClockStart({ startedAt, utcOffsetMinutes }: LocalStart): Date {
  return new Date(Date.parse(startedAt) + utcOffsetMinutes * MS_PER_MINUTE);
}

/** Returns the day on which the workout started in its own time zone, as `YYYY-MM-DD`. */
export function getLocalDate(start: LocalStart): string {
  return getWallClockStart(start).toISOString().slice(0, DATE_FORMAT.length);
}

/** Parses `YYYY-MM-DD` or `YYYY-MM` in UTC, where calendar arithmetic has no daylight saving. */
export function parseLocalDate(localDate: string): dayjs.Dayjs {
  return dayjs.utc(localDate);
}
