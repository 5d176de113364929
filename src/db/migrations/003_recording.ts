// The large, rarely changed part of a checkpoint has its own table: SQLite rewrites whole rows.
export const recordingMigration: string[] = [
  `CREATE TABLE recording_checkpoints (
    workout_row_id INTEGER PRIMARY KEY REFERENCES workouts (row_id) ON DELETE CASCADE,
    json TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE recording_details (
    workout_row_id INTEGER PRIMARY KEY
      REFERENCES recording_checkpoints (workout_row_id) ON DELETE CASCADE,
    json TEXT NOT NULL
  ) STRICT`,
];
