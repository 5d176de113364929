import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { WORKOUT_ROW_ID } from './workoutRow';

export interface StoredCheckpoint {
  workoutId: string;
  checkpointJson: string;
  detailsJson: string;
}

function buildUpsertJson(table: string, workoutId: string, json: string): SqlStatement {
  return {
    sql: `INSERT INTO ${table} (workout_row_id, json) VALUES (${WORKOUT_ROW_ID}, ?)
      ON CONFLICT (workout_row_id) DO UPDATE SET json = excluded.json`,
    params: [workoutId, json],
  };
}

/** Stores the checkpoint of a workout. Only the latest workout has one. */
export function buildSaveCheckpoint(workoutId: string, json: string): SqlStatement[] {
  return [
    {
      sql: `DELETE FROM recording_checkpoints WHERE workout_row_id <> ${WORKOUT_ROW_ID}`,
      params: [workoutId],
    },
    buildUpsertJson('recording_checkpoints', workoutId, json),
  ];
}

/** Must follow `buildSaveCheckpoint`. */
export function buildSaveCheckpointDetails(workoutId: string, json: string): SqlStatement {
  return buildUpsertJson('recording_details', workoutId, json);
}

export function buildDeleteCheckpoint(workoutId: string): SqlStatement {
  return {
    sql: `DELETE FROM recording_checkpoints WHERE workout_row_id = ${WORKOUT_ROW_ID}`,
    params: [workoutId],
  };
}

/** Removes the name that an exercise gave the workout, but not one that the athlete gave it. */
export function buildClearExerciseName(workoutId: string, exerciseName: string): SqlStatement {
  return {
    sql: "UPDATE workouts SET name = '' WHERE id = ? AND name = ?",
    params: [workoutId, exerciseName],
  };
}

/** Removes a recording that turned out to have no distance. */
export function buildDiscardRecording(workoutId: string): SqlStatement {
  return { sql: 'DELETE FROM workouts WHERE id = ?', params: [workoutId] };
}

export async function getCheckpoint(database: SqlDatabase): Promise<StoredCheckpoint | null> {
  const [row] = await database.executeQuery<StoredCheckpoint>(
    `SELECT workouts.id AS workoutId, recording_checkpoints.json AS checkpointJson,
      recording_details.json AS detailsJson
      FROM recording_checkpoints
      JOIN workouts ON workouts.row_id = recording_checkpoints.workout_row_id
      JOIN recording_details USING (workout_row_id)`,
  );
  return row ?? null;
}
