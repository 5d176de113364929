import { validate as isUuid } from 'uuid';
import { convertToTenths, MS_PER_DAY } from '../../../domain/units';
import {
  WORKOUT_KINDS,
  WORKOUT_STRUCTURES,
  type WorkoutData,
  type WorkoutDetail,
} from '../../../domain/workout';
import { mapInSlices } from '../checkpoint';
import { HISTORY_COLUMNS, SEASON_COLUMNS } from '../csvColumns';
import { createCsvCells, type CsvCells } from './csvCells';
import { readDateColumn, resolveExportedStart, type WallClockTime } from './csvDates';
import type { CsvRow, CsvTable } from './csvTable';
import {
  createImportedWorkout,
  createImportId,
  inferStructure,
  isPlausibleWorkout,
  resolveWallClock,
  type ImportedFields,
} from './importedWorkout';
import { findMachineType } from './machineLabels';
import type { ParsedFile, ReadContext, SkippedRow } from './ParsedFile';

/** `8x500m/0:30r row` or `v500m/2:00r...5 row`. */
const INTERVALS_DESCRIPTION = /^(\d+x|v)\d\S*/i;
const DISTANCE_DESCRIPTION = /^[\d,]+m\b/i;
const CALORIES_DESCRIPTION = /^[\d,]+c(al)?\b/i;

type RowTotals = Pick<WorkoutData, 'totalTimeTenths' | 'distanceM' | 'restTimeTenths'>;
type RowIdentity = Omit<ImportedFields, 'totalTimeTenths' | 'distanceM' | 'machineType' | 'source'>;

function getLogIdColumn(cells: CsvCells): string {
  return cells.hasColumn(SEASON_COLUMNS.logId) ? SEASON_COLUMNS.logId : SEASON_COLUMNS.legacyLogId;
}

function readLogId(cells: CsvCells, row: CsvRow): string | null {
  const column = getLogIdColumn(cells);
  const id = cells.readNumber(row, column);
  // A spreadsheet that writes an id as 1.19E+08 has dropped its last digits.
  if (id !== null && (!Number.isInteger(id) || /e/i.test(cells.readText(row, column)))) {
    throw cells.createError(row, column, 'is not a whole Logbook id');
  }
  return id === null ? null : String(id);
}

function readStructure(description: string, totals: RowTotals): WorkoutData['structure'] {
  if (totals.restTimeTenths > 0 || INTERVALS_DESCRIPTION.test(description)) {
    return 'intervals';
  }
  if (DISTANCE_DESCRIPTION.test(description)) {
    return 'distance';
  }
  return CALORIES_DESCRIPTION.test(description) ? 'calories' : inferStructure(totals);
}

/** The Logbook's `Date` is the local end of the workout; midnight means no time of day. */
function readLogbookIdentity(
  cells: CsvCells,
  row: CsvRow,
  { wallClockMs: endMs }: WallClockTime,
  totals: RowTotals,
  { clock }: ReadContext,
): RowIdentity {
  const description = cells.readText(row, SEASON_COLUMNS.description);
  const hasTimeOfDay = endMs % MS_PER_DAY !== 0;
  const durationMs = Math.round((totals.totalTimeTenths + totals.restTimeTenths) / 10) * 1000;
  const externalId = readLogId(cells, row);
  const identity = `season/${row.rowNumber}/${endMs}/${totals.totalTimeTenths}/${totals.distanceM}`;
  const start = resolveWallClock(clock, hasTimeOfDay ? endMs - durationMs : endMs);
  return {
    startedAt: start.startedAt,
    timeZone: start.timeZone,
    utcOffsetMinutes: start.utcOffsetMinutes,
    id: externalId === null ? createImportId(identity) : undefined,
    externalId,
    hasTimeOfDay,
    structure: readStructure(description, totals),
    // Without splits, only the description tells what the intervals were.
    name: INTERVALS_DESCRIPTION.exec(description)?.[0],
    note: cells.readText(row, SEASON_COLUMNS.note),
  };
}

/** Removes the apostrophe with which the export keeps a spreadsheet from running a formula. */
function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[=+\-@\t\n])/, '');
}

function readHistoryIdentity(
  cells: CsvCells,
  row: CsvRow,
  date: WallClockTime,
  totals: RowTotals,
  { clock }: ReadContext,
): RowIdentity {
  const id = cells.readText(row, HISTORY_COLUMNS.workoutId).toLowerCase();
  if (!isUuid(id)) {
    throw cells.createError(row, HISTORY_COLUMNS.workoutId, 'is not a UUID');
  }
  const start = resolveExportedStart(cells, row, date, clock);
  return {
    ...start,
    id,
    externalId: readLogId(cells, row),
    timeZone: cells.readText(row, HISTORY_COLUMNS.timeZone) || start.timeZone,
    kind: cells.readKeyword(row, HISTORY_COLUMNS.kind, WORKOUT_KINDS),
    structure:
      cells.readKeyword(row, HISTORY_COLUMNS.structure, WORKOUT_STRUCTURES) ??
      readStructure('', totals),
    state: cells.readKeyword(row, HISTORY_COLUMNS.state, ['complete', 'interrupted']),
    includesRest: cells.readKeyword(row, HISTORY_COLUMNS.includesRest, ['Yes', 'No']) === 'Yes',
    maxHr: cells.readNumber(row, HISTORY_COLUMNS.maxHr),
    name: unescapeFormula(cells.readText(row, HISTORY_COLUMNS.name)),
    note: unescapeFormula(cells.readText(row, SEASON_COLUMNS.note)),
  };
}

/** Reads a Logbook season file or the app's history CSV: one workout per row, without samples. */
export async function readSeasonCsv(table: CsvTable, context: ReadContext): Promise<ParsedFile> {
  const { workTime, workDistance, restTime, restDistance, machine } = SEASON_COLUMNS;
  const cells = createCsvCells(table, [workTime, restTime, workDistance]);
  const isHistory = cells.hasColumn(HISTORY_COLUMNS.workoutId);
  const dateColumn = isHistory ? HISTORY_COLUMNS.start : SEASON_COLUMNS.endDate;
  const readIdentity = isHistory ? readHistoryIdentity : readLogbookIdentity;
  cells.requireColumns([dateColumn, workTime, workDistance, machine]);
  const dates = await readDateColumn(cells, table.rows, dateColumn, context.checkpoint);

  function readRow(row: CsvRow, date: WallClockTime): WorkoutData | SkippedRow['reason'] {
    const machineType = findMachineType(cells.readText(row, machine));
    if (machineType === undefined) {
      return 'otherMachine';
    }
    const totals = {
      totalTimeTenths: convertToTenths(cells.requireNumber(row, workTime)),
      distanceM: Math.round(cells.requireNumber(row, workDistance)),
      restTimeTenths: convertToTenths(cells.readNumber(row, restTime) ?? 0),
    };
    if (totals.distanceM === 0) {
      return 'noDistance';
    }
    const identity = readIdentity(cells, row, date, totals, context);
    const fields: ImportedFields = {
      machineType,
      source: 'seasonCsv',
      totalTimeTenths: totals.totalTimeTenths,
      distanceM: totals.distanceM,
      restTimeTenths: totals.restTimeTenths,
      restDistanceM: Math.round(cells.readNumber(row, restDistance) ?? 0),
      avgSpm: cells.readNumber(row, SEASON_COLUMNS.spm),
      strokeCount: cells.readNumber(row, SEASON_COLUMNS.strokeCount),
      calories: cells.readNumber(row, SEASON_COLUMNS.calories),
      avgHr: cells.readNumber(row, SEASON_COLUMNS.avgHr),
      dragFactor: cells.readNumber(row, SEASON_COLUMNS.dragFactor),
      // Properties that follow a spread make an object several times slower to build.
      ...identity,
    };
    const workout = createImportedWorkout(fields, context);
    return isPlausibleWorkout(workout) ? workout : 'implausible';
  }

  const details: WorkoutDetail[] = [];
  const skippedRows: SkippedRow[] = [];
  const workoutsById = new Map<string, WorkoutData>();

  function addRow(row: CsvRow, index: number): void {
    const workout = readRow(row, dates[index]);
    if (typeof workout === 'string') {
      skippedRows.push({ rowNumber: row.rowNumber, reason: workout });
      return;
    }
    const earlier = workoutsById.get(workout.id) ?? workout;
    if (earlier.startedAt !== workout.startedAt || earlier.distanceM !== workout.distanceM) {
      const idColumn = isHistory ? HISTORY_COLUMNS.workoutId : getLogIdColumn(cells);
      throw cells.createError(row, idColumn, 'is already the id of another workout');
    }
    workoutsById.set(workout.id, workout);
    details.push({ workout, splits: [], samples: [] });
  }

  await mapInSlices(table.rows, context.checkpoint, addRow);
  return {
    format: isHistory ? 'historyCsv' : 'seasonCsv',
    details,
    skippedRows,
    missing: 'nothing',
  };
}
