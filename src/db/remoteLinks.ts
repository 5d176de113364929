import { getLocalDate } from '../domain/localTime';
import type { Workout, WorkoutData } from '../domain/workout';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import type { RemoteLink } from './syncQueue';
import { queryWorkouts } from './workouts';

/** Marks `workout` as in the logbook and dequeues it, unless it has changed since it was read. */
export function buildLinkWorkout(workout: WorkoutData, link: RemoteLink): SqlStatement[] {
  const rowIdSql = '(SELECT row_id FROM workouts WHERE id = ? AND updated_at = ?)';
  const version = [workout.id, workout.updatedAt];
  return [
    {
      sql: `UPDATE workouts SET sync_state = ?, remote_id = ? WHERE row_id = ${rowIdSql}`,
      params: [link.syncState, link.remoteId, ...version],
    },
    { sql: `DELETE FROM sync_queue WHERE workout_row_id = ${rowIdSql}`, params: version },
  ];
}

/**
 * Fails its transaction, by violating a NOT NULL constraint, unless the stored workout has the
 * version `updatedAt`. Null requires that no workout has the id.
 */
export function buildRequireVersion(workoutId: string, updatedAt: string | null): SqlStatement {
  return {
    sql: `INSERT INTO deleted_workouts (workout_id) SELECT NULL
      WHERE (SELECT updated_at FROM workouts WHERE id = ?) IS NOT ?`,
    params: [workoutId, updatedAt],
  };
}

/** Also true if the deleted workout was a duplicate of the result `remoteId`. */
export async function wasWorkoutDeleted(
  database: SqlDatabase,
  workoutId: string,
  remoteId: string,
): Promise<boolean> {
  const rows = await database.executeQuery(
    'SELECT 1 FROM deleted_workouts WHERE workout_id = ? OR remote_id = ? LIMIT 1',
    [workoutId, remoteId],
  );
  return rows.length > 0;
}

/** Returns the real workouts with the local date and machine type of `workout`. */
export function listWorkoutsOfSameDay(
  database: SqlDatabase,
  workout: WorkoutData,
): Promise<Workout[]> {
  return queryWorkouts(database, "WHERE machine_type = ? AND local_date = ? AND kind <> 'demo'", [
    workout.machineType,
    getLocalDate(workout),
  ]);
}
