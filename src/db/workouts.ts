import { getLocalDate } from '../domain/localTime';
import type { MachineType, Workout, WorkoutData } from '../domain/workout';
import { JSON_ROWS, selectJsonColumns } from './jsonRows';
import type { SqlDatabase, SqlStatement, SqlValue } from './SqlDatabase';
import { mapWorkout, SELECT_WORKOUTS, WORKOUT_DATA_COLUMNS, type WorkoutRow } from './workoutRow';

const COLUMN_NAMES = Object.keys(WORKOUT_DATA_COLUMNS);
const COLUMN_GETTERS = Object.values(WORKOUT_DATA_COLUMNS);

/** Advances `updated_at` to `timestampSql`, or by 1 ms if the phone's clock was set back. */
function buildUpdatedAtAssignment(timestampSql: string): string {
  return `updated_at =
    max(${timestampSql}, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))`;
}

function buildAssignments(excludedColumns: string[]): string {
  return COLUMN_NAMES.filter(name => !excludedColumns.includes(name))
    .map(name => `${name} = excluded.${name}`)
    .join(', ');
}

// Without a WHERE clause, SQLite would parse the ON of an upsert as that of a join.
const INSERT_WORKOUT = `INSERT INTO workouts (${COLUMN_NAMES.join(', ')}, sync_state)
  SELECT ${selectJsonColumns(COLUMN_NAMES.length + 1)} FROM ${JSON_ROWS} WHERE true`;
const UPSERT_WORKOUT = `${INSERT_WORKOUT} ON CONFLICT (id) DO UPDATE SET ${buildAssignments(['id'])}`;
const UPSERT_RECORDING = `${INSERT_WORKOUT} ON CONFLICT (id) DO UPDATE SET
  ${buildAssignments(['id', 'name', 'note', 'updated_at'])},
  ${buildUpdatedAtAssignment('excluded.updated_at')}`;

function encodeWorkout(workout: WorkoutData): SqlValue[] {
  const initialSyncState = workout.kind === 'demo' ? 'never' : 'local';
  return [...COLUMN_GETTERS.map(getValue => getValue(workout)), initialSyncState];
}

/** Inserts each of `workouts`, or updates its data and keeps its sync state and remote id. */
export function buildUpsertWorkouts(workouts: WorkoutData[]): SqlStatement {
  return { sql: UPSERT_WORKOUT, params: [JSON.stringify(workouts.map(encodeWorkout))] };
}

/** Like `buildUpsertWorkouts`, but also keeps a name or note that the user has set meanwhile. */
export function buildUpsertRecording(workout: WorkoutData): SqlStatement {
  return { sql: UPSERT_RECORDING, params: [JSON.stringify([encodeWorkout(workout)])] };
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

export async function countFinishedWorkouts(database: SqlDatabase): Promise<number> {
  const [{ count }] = await database.executeQuery<{ count: number }>(
    "SELECT count(*) AS count FROM workouts WHERE state <> 'recording'",
  );
  return count;
}

export function updateWorkoutText(
  database: SqlDatabase,
  id: string,
  { name, note }: { name?: string; note?: string },
  updatedAt: string,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE workouts SET name = coalesce(?, name), note = coalesce(?, note),
        ${buildUpdatedAtAssignment('?')} WHERE id = ?`,
      params: [name ?? null, note ?? null, updatedAt, id],
    },
  ]);
}

export function deleteWorkout(database: SqlDatabase, id: string): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM workouts WHERE id = ?', params: [id] }]);
}
