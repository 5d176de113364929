import { groups, sum } from 'd3-array';
import { getPaceDistanceM } from '../../../domain/pace';
import { convertToTenths } from '../../../domain/units';
import {
  SPLIT_ROLES,
  WORKOUT_STRUCTURES,
  type MachineType,
  type WorkoutDetail,
} from '../../../domain/workout';
import { mapInSlices, type Checkpoint } from '../checkpoint';
import { REST_PHASE, STROKE_COLUMNS, STROKE_DETAIL_COLUMNS } from '../csvColumns';
import { FileError } from '../FileError';
import { createLap, type Lap, type TrackPoint } from '../laps';
import { createCsvCells, type CsvCells } from './csvCells';
import { readDateColumn, resolveExportedStart } from './csvDates';
import type { CsvRow, CsvTable } from './csvTable';
import { createImportId, resolveInstant } from './importedWorkout';
import { buildLapWorkout } from './lapWorkout';
import { findMachineType } from './machineLabels';
import type { ParsedFile, ReadContext } from './ParsedFile';

const ERGDATA_COLUMNS = { number: 'Stroke Number', pace: 'Pace (seconds per 500m' };

interface Stroke {
  row: CsvRow;
  number: number | null;
  /** `offsetTenths` and `distanceDm` are the time and distance as the row states them. */
  point: TrackPoint;
}

function readStroke(cells: CsvCells, row: CsvRow, machineType: MachineType): Stroke {
  const pace =
    cells.readNumber(row, STROKE_COLUMNS.pace) ?? cells.readNumber(row, ERGDATA_COLUMNS.pace);
  return {
    row,
    number:
      cells.readNumber(row, STROKE_COLUMNS.number) ?? cells.readNumber(row, ERGDATA_COLUMNS.number),
    point: {
      offsetTenths: convertToTenths(cells.requireNumber(row, STROKE_COLUMNS.time)),
      distanceDm: convertToTenths(cells.requireNumber(row, STROKE_COLUMNS.distance)),
      isStroke: true,
      pace500Tenths: pace && (pace * 10 * 500) / getPaceDistanceM('machine', machineType),
      watts: cells.readNumber(row, STROKE_COLUMNS.watts),
      spm: cells.readNumber(row, STROKE_COLUMNS.spm),
      hr: cells.readNumber(row, STROKE_COLUMNS.hr),
    },
  };
}

/** Rows that a spreadsheet has sorted would be read as many short intervals. */
function assertStrokeOrder(cells: CsvCells, strokes: Stroke[]): void {
  const isNumbered = [STROKE_COLUMNS.number, ERGDATA_COLUMNS.number].some(cells.hasColumn);
  const misplaced = strokes.find(({ number }, index) => {
    const previousNumber = strokes[index - 1]?.number ?? 0;
    return number === null ? isNumbered : number > 1 && number < previousNumber;
  });
  if (misplaced !== undefined) {
    const { rowNumber } = misplaced.row;
    throw new FileError('rowOrder', `Row ${rowNumber} does not continue the stroke numbers`, {
      rowNumber,
    });
  }
}

/** Returns one lap for each block: time and distance restart with each interval. */
function splitIntoBlocks(points: TrackPoint[]): Lap[] {
  const blocks: TrackPoint[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (
      index === 0 ||
      (point.offsetTenths < previous.offsetTenths && point.distanceDm < previous.distanceDm)
    ) {
      blocks.push([]);
    }
    blocks[blocks.length - 1].push(point);
  });

  let nextStartTenths = 0;
  return blocks.map(block => {
    const startOffsetTenths = nextStartTenths;
    const { offsetTenths: timeTenths, distanceDm } = block[block.length - 1];
    nextStartTenths += timeTenths;
    return createLap({
      startOffsetTenths,
      timeTenths,
      distanceM: distanceDm / 10,
      points: block.map(point => ({
        ...point,
        offsetTenths: startOffsetTenths + point.offsetTenths,
        lapTimeTenths: point.offsetTenths,
      })),
    });
  });
}

async function readLogbookStrokes(
  cells: CsvCells,
  rows: CsvRow[],
  context: ReadContext,
): Promise<WorkoutDetail> {
  const { clock, externalId, checkpoint } = context;
  const strokes = await mapInSlices(rows, checkpoint, row => readStroke(cells, row, 'rower'));
  assertStrokeOrder(cells, strokes);
  const points = strokes.map(stroke => stroke.point);
  const laps = splitIntoBlocks(points);
  // Truncated as on the monitor, so that a last stroke at 1999.6 m is not taken for 2000 m.
  const distanceM = Math.floor(sum(laps, lap => Math.round(lap.distanceM * 10)) / 10);
  if (laps.length === 1) {
    laps[0].distanceM = distanceM;
  }
  // The file has no date, so its strokes identify it.
  const fingerprint = [
    points.length,
    sum(points, point => point.offsetTenths),
    sum(points, point => point.distanceDm),
  ];
  return buildLapWorkout(
    laps,
    {
      ...resolveInstant(clock, clock.getEpochMs()),
      id: externalId === null ? createImportId(`strokes/${fingerprint.join('/')}`) : undefined,
      externalId,
      source: 'strokeCsv',
      machineType: 'rower',
      distanceM,
      structure: laps.length > 1 ? 'intervals' : 'open',
      includesRest: laps.length > 1,
    },
    context,
  );
}

/** Each row of the app's own file repeats the totals of its split and of the rest after it. */
async function buildExportedLaps(
  cells: CsvCells,
  strokes: Stroke[],
  checkpoint: Checkpoint,
): Promise<Lap[]> {
  const columns = STROKE_DETAIL_COLUMNS;
  let workTenths = 0;
  let workDm = 0;
  const strokesBySplit = groups(strokes, ({ row }) =>
    cells.requireNumber(row, columns.splitNumber),
  );

  const laps: Lap[] = [];
  for (const [, splitStrokes] of strokesBySplit) {
    const [{ row: firstRow }] = splitStrokes;
    const work = createLap({
      timeTenths: convertToTenths(cells.requireNumber(firstRow, columns.splitTime)),
      distanceM: cells.requireNumber(firstRow, columns.splitDistance),
    });
    const rest = createLap({
      isRest: true,
      timeTenths: convertToTenths(cells.readNumber(firstRow, columns.restTime) ?? 0),
      distanceM: cells.readNumber(firstRow, columns.restDistance) ?? 0,
    });
    await mapInSlices(splitStrokes, checkpoint, ({ row, number, point }) => {
      const phase = cells.readKeyword(row, columns.phase, [...SPLIT_ROLES, REST_PHASE]) ?? 'work';
      if (phase !== REST_PHASE) {
        work.role = phase;
        rest.role = phase;
      }
      (phase === REST_PHASE ? rest : work).points.push({
        ...point,
        offsetTenths: convertToTenths(cells.requireNumber(row, columns.offset)),
        lapTimeTenths: point.offsetTenths - workTenths,
        distanceDm: point.distanceDm - workDm,
        isStroke: number !== null,
      });
    });
    workTenths += work.timeTenths;
    workDm += convertToTenths(work.distanceM);
    laps.push(work, rest);
  }
  return laps;
}

async function readExportedStrokes(
  cells: CsvCells,
  rows: CsvRow[],
  context: ReadContext,
): Promise<WorkoutDetail> {
  const { machine, start, structure } = STROKE_DETAIL_COLUMNS;
  cells.requireColumns(Object.values(STROKE_DETAIL_COLUMNS));
  const [firstRow] = rows;
  const machineType = findMachineType(cells.readText(firstRow, machine));
  if (machineType === undefined) {
    throw cells.createError(firstRow, machine, 'is not RowErg, SkiErg or BikeErg');
  }
  const [date] = await readDateColumn(cells, [firstRow], start, context.checkpoint);
  const strokes = await mapInSlices(rows, context.checkpoint, row =>
    readStroke(cells, row, machineType),
  );
  return buildLapWorkout(
    await buildExportedLaps(cells, strokes, context.checkpoint),
    {
      ...resolveExportedStart(cells, firstRow, date, context.clock),
      source: 'strokeCsv',
      machineType,
      structure: cells.readKeyword(firstRow, structure, WORKOUT_STRUCTURES),
    },
    context,
  );
}

/** Reads a stroke file of the Logbook, of ErgData or of the app. */
export async function readStrokeCsv(table: CsvTable, context: ReadContext): Promise<ParsedFile> {
  const { time, distance, pace, spm } = STROKE_COLUMNS;
  const cells = createCsvCells(table, [time, distance, pace]);
  // Logs of other sports and devices have a time and a distance too, but no stroke rate.
  cells.requireColumns([time, distance, spm]);
  if (table.rows.length === 0) {
    throw new FileError('emptyFile', 'The stroke file has a header but no rows');
  }
  const isOwnExport = cells.hasColumn(STROKE_DETAIL_COLUMNS.splitTime);
  const readStrokes = isOwnExport ? readExportedStrokes : readLogbookStrokes;
  return {
    format: 'strokeCsv',
    details: [await readStrokes(cells, table.rows, context)],
    skippedRows: [],
    missing: isOwnExport ? 'nothing' : 'machineAndDate',
  };
}
