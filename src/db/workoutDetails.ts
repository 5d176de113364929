import type { WorkoutDetail } from '../domain/workout';
import { buildDeleteEfforts, buildInsertEfforts } from './efforts';
import { buildDeleteSamples, buildInsertSamples, getSamples } from './samples';
import { buildDeleteSplits, buildUpsertSplits, getSplits } from './splits';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { mapWorkoutData, SELECT_WORKOUTS, type WorkoutRow } from './workoutRow';
import { buildUpsertRecording, buildUpsertWorkouts } from './workouts';

/** Stores workouts whose ids are not in the database yet, with their personal-best efforts. */
export function buildInsertDetails(details: WorkoutDetail[]): SqlStatement[] {
  return [
    buildUpsertWorkouts(details.map(({ workout }) => workout)),
    ...details.flatMap(({ workout, splits, samples }) => [
      ...buildUpsertSplits(workout.id, splits),
      ...(samples.length > 0 ? [buildInsertSamples(workout.id, 0, samples)] : []),
    ]),
    buildInsertEfforts(details),
  ];
}

export function buildInsertDetail(detail: WorkoutDetail): SqlStatement[] {
  return buildInsertDetails([detail]);
}

/** Like `buildInsertDetail`, but replaces whatever is stored under the workout's id. */
export function buildReplaceDetail(detail: WorkoutDetail): SqlStatement[] {
  const { id } = detail.workout;
  return [
    buildDeleteSplits(id),
    buildDeleteSamples(id),
    buildDeleteEfforts(id),
    ...buildInsertDetail(detail),
  ];
}

/** Like `buildReplaceDetail`, for a recorded workout whose `samples` are stored already. */
export function buildCloseRecording(detail: WorkoutDetail): SqlStatement[] {
  const { workout, splits } = detail;
  return [
    buildDeleteSplits(workout.id),
    buildDeleteEfforts(workout.id),
    buildUpsertRecording(workout),
    ...buildUpsertSplits(workout.id, splits),
    buildInsertEfforts([detail]),
  ];
}

export async function getWorkoutDetail(
  database: SqlDatabase,
  id: string,
): Promise<WorkoutDetail | null> {
  // The three reads are queued together, so that no write falls between them.
  const [[row], splits, samples] = await Promise.all([
    database.executeQuery<WorkoutRow>(`${SELECT_WORKOUTS} WHERE id = ?`, [id]),
    getSplits(database, id),
    getSamples(database, id),
  ]);
  return row ? { workout: mapWorkoutData(row), splits, samples } : null;
}
