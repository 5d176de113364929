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
  'YYYY-M-D',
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
const TIME_FORMATS = ['H:m:s', 'H:m', 'h:m:s A', 'h:m A'];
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
  timeText: string | null;
}

function splitDateCell(row: CsvRow, text: string): DateCell {
  const unpadded = text.replace(/\s+/g, ' ').replace(LEADING_ZERO, '$1');
  const match = TIME_SUFFIX.exec(unpadded);
  return { row, dateText: unpadded.slice(0, match?.index), timeText: match?.[1] ?? null };
}

/** Returns NaN unless `text` has exactly that format. */
function parseDate(text: string, format: string): number {
  return dayjs.utc(text, format, true).valueOf();
}

/** Returns milliseconds since midnight, or NaN. */
function parseTime(text: string): number {
  for (const format of TIME_FORMATS) {
    const timeMs = parseDate(`1970-1-1 ${text.toUpperCase()}`, `YYYY-M-D ${format}`);
    if (!Number.isNaN(timeMs)) {
      return timeMs;
    }
  }
  return NaN;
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
  let parsers = DATE_FORMATS.map(format => memoizeParser(text => parseDate(text, format)));
  const parseMemoizedTime = memoizeParser(parseTime);

  const dateCells = await mapInSlices(rows, checkpoint, row => {
    const cell = splitDateCell(row, cells.readText(row, column));
    parsers = parsers.filter(parse => !Number.isNaN(parse(cell.dateText)));
    if (parsers.length === 0 || Number.isNaN(parseMemoizedTime(cell.timeText ?? '0:0'))) {
      throw cells.createError(row, column, 'is not a date such as 2024-01-31 18:30:00');
    }
    return cell;
  });

  return mapInSlices(dateCells, checkpoint, ({ row, dateText, timeText }) => {
    const dateMs = parsers[0](dateText);
    if (parsers.some(parse => parse(dateText) !== dateMs)) {
      throw createValueError('ambiguousDate', 'is an ambiguous date; write it as YYYY-MM-DD', {
        rowNumber: row.rowNumber,
        column,
        value: cells.readText(row, column),
      });
    }
    const timeMs = timeText === null ? 0 : parseMemoizedTime(timeText);
    return { wallClockMs: dateMs + timeMs, hasTime: timeText !== null };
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
