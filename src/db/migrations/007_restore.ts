// Working storage for the backup that is being restored, so that its index is not held in memory.
export const restoreMigration: string[] = [
  `CREATE TABLE restore_entries (
    entry_id INTEGER PRIMARY KEY,
    workout_id TEXT NOT NULL UNIQUE,
    workout_json TEXT NOT NULL,
    action TEXT,
    stored_id TEXT
  ) STRICT`,
  'CREATE INDEX restore_entries_by_stored_id ON restore_entries (stored_id)',
];
