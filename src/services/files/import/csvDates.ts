import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';
import { MAX_UTC_OFFSET_MINUTES } from '../../../domain/workoutSchema';
import type { Clock } from '../../platform/Clock';
import { mapInSlices, type Checkpoint } from '../checkpoint';
import { HISTORY_COLUMNS } from '../csvColumns';
import { createValueError } from '../FileError';
import type { CsvCells } from './csvCells';
import type { CsvRow } from './csvTable';
import { resolveWallClock, type Start } from './importedWorkout';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

// Leading zeros are removed before parsing, so that no format needs a zero-padded variant.
const DATE_FORMATS = [
  'YYYY/M/D',
  'YYYY.M.D',
  'D/M/YYYY',
  'M/D/YYYY',
  'D/M/YY',
  'M/D/YY',
  'D-M-YYYY',
  'M-D-YYYY',
  'D.M.YYYY',
  'D.M.YY',
  'D MMM YYYY',
  'D-MMM-YYYY',
  'D-MMM-YY',
  'MMM D, YYYY',
];
const ISO_DATE = /^([1-9]\d{3})-([1-9]|1[0-2])-([1-3]?\d)$/;
const TIME_OF_DAY = /^(1?\d|2[0-3]):([1-5]?\d)(?::([1-5]?\d))?(?: ([AP])M)?$/;
const LEADING_ZERO = /(^|\D)0(?=\d)/g;
const TIME_SUFFIX = /,?[\sT](\d{1,2}:\d.*)$/;

export interface WallClockTime {
  /** The local date and time, as if they were UTC. */
  wallClockMs: number;
  hasTime: boolean;
}

interface DateCell {
  row: CsvRow;
  dateText: string;
  /** Since midnight; NaN if the time is invalid, and null if the cell has none. */
  timeMs: number | null;
}

function splitDateCell(row: CsvRow, text: string): DateCell {
  const unpadded = text.replace(/\s+/g, ' ').replace(LEADING_ZERO, '$1');
  const match = TIME_SUFFIX.exec(unpadded);
  return { row, dateText: unpadded.slice(0, match?.index), timeMs: match && parseTime(match[1]) };
}

/** Returns NaN unless `text` has exactly that format. */
function parseDate(text: string, format: string): number {
  return dayjs.utc(text, format, true).valueOf();
}

// The Logbook's own date format and the time of day are read without Day.js, whose strict parsing
// costs more than all the other cells of a row.

/** Returns NaN unless `text` is an existing date as `YYYY-M-D`. */
function parseIsoDate(text: string): number {
  const [, year, month, day] = ISO_DATE.exec(text) ?? [];
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return date.getUTCDate() === Number(day) ? date.getTime() : NaN;
}

/** Returns milliseconds since midnight, or NaN. */
function parseTime(text: string): number {
  const [, hourText, minute, second = 0, halfDay] = TIME_OF_DAY.exec(text.toUpperCase()) ?? [];
  const hour = Number(hourText);
  if (halfDay !== undefined && (hour < 1 || hour > 12)) {
    return NaN;
  }
  const hourOfDay = halfDay === undefined ? hour : (hour % 12) + (halfDay === 'P' ? 12 : 0);
  return Date.UTC(1970, 0, 1, hourOfDay, Number(minute), Number(second));
}

function memoizeParser(parse: (text: string) => number): (text: string) => number {
  const results = new Map<string, number>();
  return text => {
    const result = results.get(text) ?? parse(text);
    results.set(text, result);
    return result;
  };
}

/**
 * Reads `column` of all `rows` in the one format that fits them all. A single day above 12 settles
 * the order of day and month for the whole file; without one, the file is refused as ambiguous.
 */
export async function readDateColumn(
  cells: CsvCells,
  rows: CsvRow[],
  column: string,
  checkpoint: Checkpoint,
): Promise<WallClockTime[]> {
  let parsers = [
    parseIsoDate,
    ...DATE_FORMATS.map(format => (text: string) => parseDate(text, format)),
  ].map(memoizeParser);

  const dateCells = await mapInSlices(rows, checkpoint, row => {
    const cell = splitDateCell(row, cells.readText(row, column));
    parsers = parsers.filter(parse => !Number.isNaN(parse(cell.dateText)));
    if (parsers.length === 0 || Number.isNaN(cell.timeMs)) {
      throw cells.createError(row, column, 'is not a date such as 2024-01-31 18:30:00');
    }
    return cell;
  });

  return mapInSlices(dateCells, checkpoint, ({ row, dateText, timeMs }) => {
    const dateMs = parsers[0](dateText);
    if (parsers.some(parse => parse(dateText) !== dateMs)) {
      throw createValueError('ambiguousDate', 'is an ambiguous date; write it as YYYY-MM-DD', {
        rowNumber: row.rowNumber,
        column,
        value: cells.readText(row, column),
      });
    }
    return { wallClockMs: dateMs + (timeMs ?? 0), hasTime: timeMs !== null };
  });
}

/** Combines the `Start` and UTC offset columns of one of the app's own files. */
export function resolveExportedStart(
  cells: CsvCells,
  row: CsvRow,
  { wallClockMs, hasTime }: WallClockTime,
  clock: Clock,
): Start & { hasTimeOfDay: boolean } {
  const offset = cells.readNumber(row, HISTORY_COLUMNS.utcOffset, -MAX_UTC_OFFSET_MINUTES);
  if (offset !== null && (offset > MAX_UTC_OFFSET_MINUTES || !Number.isInteger(offset))) {
    throw cells.createError(row, HISTORY_COLUMNS.utcOffset, 'is not a UTC offset in minutes');
  }
  return { ...resolveWallClock(clock, wallClockMs, offset ?? undefined), hasTimeOfDay: hasTime };
}
