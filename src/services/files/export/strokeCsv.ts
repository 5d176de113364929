import { computeCaloriesPerHour, getPaceDistanceM } from '../../../domain/pace';
import type { WorkoutDetail } from '../../../domain/workout';
import { forEachSlice, type Checkpoint } from '../checkpoint';
import { MACHINE_LABELS, REST_PHASE, STROKE_COLUMNS, STROKE_DETAIL_COLUMNS } from '../csvColumns';
import type { Lap, TrackPoint } from '../laps';
import { formatCsvRows, formatLocalStart, type CsvValue } from './csvText';
import { buildExportLaps, NO_READINGS, type ExportLap } from './workoutLaps';
import { createTextBuffer, SAMPLE_SLICE_LENGTH, type AppendChunk } from './WorkoutWriter';

const HEADER = [...Object.values(STROKE_COLUMNS), ...Object.values(STROKE_DETAIL_COLUMNS)];

/** Stands in for the strokes of a split that has none, so that its totals are not lost. */
function createEndPoint(lap: ExportLap): TrackPoint {
  return {
    ...NO_READINGS,
    offsetTenths: lap.endOffsetTenths,
    lapTimeTenths: lap.timeTenths,
    distanceDm: lap.distanceM * 10,
    isStroke: false,
  };
}

/**
 * Writes one row per stroke. If the monitor reported no strokes, it writes the row of each second
 * instead, without a stroke number. Time and distance are cumulative work.
 */
export async function writeStrokeCsv(
  detail: WorkoutDetail,
  append: AppendChunk,
  checkpoint: Checkpoint,
): Promise<void> {
  const { workout, samples } = detail;
  const hasStrokes = samples.some(sample => sample.isStroke);
  const paceScale = getPaceDistanceM('machine', workout.machineType) / 500;
  const workoutCells = [
    MACHINE_LABELS[workout.machineType],
    workout.structure,
    formatLocalStart(workout),
    workout.utcOffsetMinutes,
  ];
  const buffer = createTextBuffer(append);
  const laps = buildExportLaps(detail);
  let strokeCount = 0;
  let splitNumber = 0;
  let workTenths = 0;
  let workDm = 0;

  function selectPoints(lap: Lap | undefined): TrackPoint[] {
    return lap?.points.filter(point => point.isStroke || !hasStrokes) ?? [];
  }

  function writePoints(points: TrackPoint[], phase: string, splitCells: CsvValue[]): Promise<void> {
    const isRest = phase === REST_PHASE;
    const buildRow = (point: TrackPoint): CsvValue[] => [
      point.isStroke ? ++strokeCount : null,
      (workTenths + (point.lapTimeTenths ?? 0)) / 10,
      (workDm + (isRest ? 0 : point.distanceDm)) / 10,
      point.pace500Tenths && (point.pace500Tenths * paceScale) / 10,
      point.watts,
      point.watts && computeCaloriesPerHour(point.watts),
      point.spm,
      point.hr,
      point.offsetTenths / 10,
      phase,
      ...splitCells,
    ];
    return forEachSlice(points, SAMPLE_SLICE_LENGTH, checkpoint, slice =>
      buffer.write(formatCsvRows(slice.map(buildRow))),
    );
  }

  await buffer.write(formatCsvRows([HEADER]));
  for (const [index, lap] of laps.entries()) {
    if (lap.isRest) {
      continue;
    }
    const rest = laps[index + 1]?.isRest ? laps[index + 1] : undefined;
    const splitCells = [
      ++splitNumber,
      lap.timeTenths / 10,
      lap.distanceM,
      rest === undefined ? null : rest.timeTenths / 10,
      rest?.distanceM ?? null,
      ...workoutCells,
    ];
    const points = selectPoints(lap);
    await writePoints(points.length > 0 ? points : [createEndPoint(lap)], lap.role, splitCells);
    workTenths += lap.timeTenths;
    workDm += lap.distanceM * 10;
    await writePoints(selectPoints(rest), REST_PHASE, splitCells);
  }
  await buffer.flush();
}
