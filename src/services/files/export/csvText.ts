import Papa from 'papaparse';
import { getLocalDate, getWallClockStart } from '../../../domain/localTime';
import type { WorkoutData } from '../../../domain/workout';

export type CsvValue = string | number | null;

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern does not match a text that has a line break. */
const FORMULA_START = /^[=+\-@\t\r\n]/;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: CsvValue[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** Returns `YYYY-MM-DD HH:mm:ss` in the workout's own time zone, or only the date. */
export function formatLocalStart(workout: WorkoutData): string {
  return workout.hasTimeOfDay
    ? getWallClockStart(workout).toISOString().slice(0, 19).replace('T', ' ')
    : getLocalDate(workout);
}
