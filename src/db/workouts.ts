import { getLocalDate } from '../domain/localTime';
import type { MachineType, Workout, WorkoutData } from '../domain/workout';
import type { SqlDatabase, SqlStatement, SqlValue } from './SqlDatabase';
import { mapWorkout, SELECT_WORKOUTS, WORKOUT_DATA_COLUMNS, type WorkoutRow } from './workoutRow';

const COLUMN_NAMES = Object.keys(WORKOUT_DATA_COLUMNS);
const COLUMN_GETTERS = Object.values(WORKOUT_DATA_COLUMNS);

const UPSERT_WORKOUT = `INSERT INTO workouts (${COLUMN_NAMES.join(', ')}, sync_state)
  VALUES (${COLUMN_NAMES.map(() => '?').join(', ')}, ?)
  ON CONFLICT (id) DO UPDATE SET
  ${COLUMN_NAMES.filter(name => name !== 'id')
    .map(name => `${name} = excluded.${name}`)
    .join(', ')}`;

/** Inserts `workout`, or updates its data and keeps its sync state and remote id. */
export function buildUpsertWorkout(workout: WorkoutData): SqlStatement {
  const initialSyncState = workout.kind === 'demo' ? 'never' : 'local';
  return {
    sql: UPSERT_WORKOUT,
    params: [...COLUMN_GETTERS.map(getValue => getValue(workout)), initialSyncState],
  };
}

/** Returns the workouts that `clauses` (`WHERE`, `ORDER BY`, `LIMIT`) select. */
export async function queryWorkouts(
  database: SqlDatabase,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Workout[]> {
  const rows = await database.executeQuery<WorkoutRow>(`${SELECT_WORKOUTS} ${clauses}`, params);
  return rows.map(mapWorkout);
}

export async function getWorkout(database: SqlDatabase, id: string): Promise<Workout | null> {
  const [workout] = await queryWorkouts(database, 'WHERE id = ?', [id]);
  return workout ?? null;
}

export interface WorkoutListOptions {
  limit: number;
  machineType?: MachineType | null;
  /** The last workout of the previous page. */
  after?: WorkoutData | null;
}

/** Returns one page of the workouts that are not being recorded, newest first. */
export function listWorkouts(
  database: SqlDatabase,
  { limit, machineType, after }: WorkoutListOptions,
): Promise<Workout[]> {
  const conditions = ["state <> 'recording'"];
  const params: SqlValue[] = [];
  if (machineType) {
    conditions.push('machine_type = ?');
    params.push(machineType);
  }
  if (after) {
    conditions.push('(local_date, started_at, id) < (?, ?, ?)');
    params.push(getLocalDate(after), after.startedAt, after.id);
  }
  return queryWorkouts(
    database,
    `WHERE ${conditions.join(' AND ')} ORDER BY local_date DESC, started_at DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}

/** Changes the name or the note. `updated_at` advances even if the phone's clock was set back. */
export function updateWorkoutText(
  database: SqlDatabase,
  id: string,
  { name, note }: { name?: string; note?: string },
  updatedAt: string,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE workouts SET name = coalesce(?, name), note = coalesce(?, note),
        updated_at = max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))
        WHERE id = ?`,
      params: [name ?? null, note ?? null, updatedAt, id],
    },
  ]);
}

export function deleteWorkout(database: SqlDatabase, id: string): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM workouts WHERE id = ?', params: [id] }]);
}
