import { KNOWN_WORKOUT_FIELDS, type KnownWorkout } from './knownWorkouts';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';

export type RestoreAction = 'add' | 'enrich' | 'skip';

/** What a restore does with one workout of the backup. */
export interface RestoreStep {
  workoutId: string;
  action: RestoreAction;
  /** The id under which the workout is stored. */
  storedId: string;
}

export const CLEAR_RESTORE_ENTRIES: SqlStatement = { sql: 'DELETE FROM restore_entries' };
export const CLEAR_RESTORE_STEPS: SqlStatement = {
  sql: 'UPDATE restore_entries SET action = NULL, stored_id = NULL',
};

export function insertRestoreEntries(
  database: SqlDatabase,
  workouts: KnownWorkout[],
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO restore_entries (workout_id, workout_json)
      SELECT value ->> 'id', value FROM json_each(?)`,
      params: [JSON.stringify(workouts, [...KNOWN_WORKOUT_FIELDS])],
    },
  ]);
}

/** Returns the next workouts of the backup that have no step yet. */
export async function listUnplannedWorkouts(
  database: SqlDatabase,
  limit: number,
): Promise<KnownWorkout[]> {
  const rows = await database.executeQuery<{ json: string }>(
    'SELECT workout_json AS json FROM restore_entries WHERE stored_id IS NULL ORDER BY entry_id LIMIT ?',
    [limit],
  );
  return rows.map(row => JSON.parse(row.json));
}

/** Returns those of `ids` that the backup has, or that one of its workouts is matched with. */
export async function filterClaimedIds(database: SqlDatabase, ids: string[]): Promise<string[]> {
  const rows = await database.executeQuery<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
      WHERE EXISTS (SELECT 1 FROM restore_entries WHERE workout_id = value OR stored_id = value)`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => row.id);
}

export function saveRestoreSteps(database: SqlDatabase, steps: RestoreStep[]): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE restore_entries SET action = value ->> 'action', stored_id = value ->> 'storedId'
      FROM json_each(?) WHERE workout_id = value ->> 'workoutId'`,
      params: [JSON.stringify(steps)],
    },
  ]);
}

export async function getRestoreStep(
  database: SqlDatabase,
  workoutId: string,
): Promise<RestoreStep | null> {
  const [step] = await database.executeQuery<RestoreStep>(
    `SELECT workout_id AS workoutId, action, stored_id AS storedId
      FROM restore_entries WHERE workout_id = ?`,
    [workoutId],
  );
  return step ?? null;
}
