import type { WorkoutDetail } from '../domain/workout';
import { buildDeleteEfforts, generateInsertEfforts } from './efforts';
import { buildDeleteSamples, buildInsertSamples, getSamples } from './samples';
import { buildDeleteSplits, buildUpsertSplits, getSplits } from './splits';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { mapWorkoutData, SELECT_WORKOUTS, type WorkoutRow } from './workoutRow';
import { buildUpsertRecording, buildUpsertWorkouts } from './workouts';

const SAMPLES_PER_STATEMENT = 2000;

/**
 * Stores workouts whose ids are not in the database yet, with their personal-best efforts. Each
 * statement is computed on demand, so that the caller can let the UI run between two.
 */
export function* generateInsertDetails(details: WorkoutDetail[]): Generator<SqlStatement> {
  yield buildUpsertWorkouts(details.map(({ workout }) => workout));
  for (const { workout, splits, samples } of details) {
    yield* buildUpsertSplits(workout.id, splits);
    for (let start = 0; start < samples.length; start += SAMPLES_PER_STATEMENT) {
      yield buildInsertSamples(
        workout.id,
        start,
        samples.slice(start, start + SAMPLES_PER_STATEMENT),
      );
    }
  }
  yield* generateInsertEfforts(details);
}

/** Like `generateInsertDetails`, but replaces whatever is stored under the workout's id. */
export function* generateReplaceDetail(detail: WorkoutDetail): Generator<SqlStatement> {
  const { id } = detail.workout;
  yield* [buildDeleteSplits(id), buildDeleteSamples(id), buildDeleteEfforts(id)];
  yield* generateInsertDetails([detail]);
}

export function buildInsertDetail(detail: WorkoutDetail): SqlStatement[] {
  return [...generateInsertDetails([detail])];
}

export function buildReplaceDetail(detail: WorkoutDetail): SqlStatement[] {
  return [...generateReplaceDetail(detail)];
}

/** Like `buildReplaceDetail`, for a recorded workout whose `samples` are stored already. */
export function buildCloseRecording(detail: WorkoutDetail): SqlStatement[] {
  const { workout, splits } = detail;
  return [
    buildDeleteSplits(workout.id),
    buildDeleteEfforts(workout.id),
    buildUpsertRecording(workout),
    ...buildUpsertSplits(workout.id, splits),
    ...generateInsertEfforts([detail]),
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
