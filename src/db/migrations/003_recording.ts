// The exercise has its own table: a ghost's trace is large, and SQLite rewrites a whole row.
export const recordingMigration: string[] = [
  `CREATE TABLE recording_checkpoints (
    workout_row_id INTEGER PRIMARY KEY REFERENCES workouts (row_id) ON DELETE CASCADE,
    json TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE recording_exercises (
    workout_row_id INTEGER PRIMARY KEY
      REFERENCES recording_checkpoints (workout_row_id) ON DELETE CASCADE,
    json TEXT NOT NULL
  ) STRICT`,
];
