import type { SqlDatabase } from '../../../db/SqlDatabase';
import { computePaceTenths, getPaceDistanceM } from '../../../domain/pace';
import type { WorkoutData } from '../../../domain/workout';
import type { Checkpoint } from '../checkpoint';
import { HISTORY_COLUMNS, MACHINE_LABELS, SEASON_COLUMNS } from '../csvColumns';
import { BYTE_ORDER_MARK, formatCsvRows, formatLocalStart, type CsvValue } from './csvText';
import { forEachWorkoutPage } from './workoutPages';
import { createTextBuffer, type AppendChunk } from './WorkoutWriter';

/** Returns seconds per 500 m, or per 1000 m on the bike. */
function computePaceSeconds({ totalTimeTenths, distanceM, machineType }: WorkoutData): CsvValue {
  const paceDistanceM = getPaceDistanceM('machine', machineType);
  const paceTenths = computePaceTenths(totalTimeTenths, distanceM, paceDistanceM);
  return paceTenths && paceTenths / 10;
}

const COLUMNS: Record<string, (workout: WorkoutData) => CsvValue> = {
  [HISTORY_COLUMNS.start]: formatLocalStart,
  [SEASON_COLUMNS.machine]: workout => MACHINE_LABELS[workout.machineType],
  [HISTORY_COLUMNS.name]: workout => workout.name,
  [SEASON_COLUMNS.workDistance]: workout => workout.distanceM,
  [SEASON_COLUMNS.workTime]: workout => workout.totalTimeTenths / 10,
  [SEASON_COLUMNS.restDistance]: workout => workout.restDistanceM,
  [SEASON_COLUMNS.restTime]: workout => workout.restTimeTenths / 10,
  [HISTORY_COLUMNS.pace]: computePaceSeconds,
  [HISTORY_COLUMNS.watts]: workout => workout.avgWatts,
  [SEASON_COLUMNS.spm]: workout => workout.avgSpm,
  [SEASON_COLUMNS.strokeCount]: workout => workout.strokeCount,
  [SEASON_COLUMNS.calories]: workout => workout.calories,
  [SEASON_COLUMNS.avgHr]: workout => workout.avgHr,
  [HISTORY_COLUMNS.maxHr]: workout => workout.maxHr,
  [SEASON_COLUMNS.dragFactor]: workout => workout.dragFactor,
  [SEASON_COLUMNS.note]: workout => workout.note,
  [HISTORY_COLUMNS.kind]: workout => workout.kind,
  [HISTORY_COLUMNS.structure]: workout => workout.structure,
  [HISTORY_COLUMNS.state]: workout => workout.state,
  [HISTORY_COLUMNS.includesRest]: workout => (workout.includesRest ? 'Yes' : 'No'),
  [HISTORY_COLUMNS.utcOffset]: workout => workout.utcOffsetMinutes,
  [HISTORY_COLUMNS.timeZone]: workout => workout.timeZone,
  [SEASON_COLUMNS.logId]: workout => workout.externalId,
  [HISTORY_COLUMNS.workoutId]: workout => workout.id,
};

/** Writes one row per workout, newest first. */
export async function writeHistoryCsv(
  database: SqlDatabase,
  append: AppendChunk,
  checkpoint: Checkpoint,
): Promise<void> {
  const getters = Object.values(COLUMNS);
  const buffer = createTextBuffer(append);
  await buffer.write(BYTE_ORDER_MARK + formatCsvRows([Object.keys(COLUMNS)]));
  await forEachWorkoutPage(database, checkpoint, workouts =>
    buffer.write(
      formatCsvRows(workouts.map(workout => getters.map(getValue => getValue(workout)))),
    ),
  );
  await buffer.flush();
}
