const IS_UPLOADABLE = `new.state <> 'recording' AND new.kind <> 'demo'
  AND EXISTS (SELECT 1 FROM logbook_account)`;

// Deleting first gives a changed workout a new `entry_id`, so that an upload of its previous
// version cannot complete the entry. An upsert would override `OR REPLACE` inside a trigger.
const ENQUEUE_WORKOUT = `DELETE FROM sync_queue WHERE workout_row_id = new.row_id;
  INSERT INTO sync_queue (workout_row_id) VALUES (new.row_id);
  UPDATE workouts SET sync_state =
    iif(sync_state = 'pending' OR (SELECT is_auto_sync FROM logbook_account), 'pending', 'local')
    WHERE row_id = new.row_id;`;

// Triggers fill the queue in the transaction that stores the workout, so no writer can forget it.
// The workout's `sync_state` says whether its entry is due (`pending`), is held because auto-sync
// is off (`local`), or waits for the user (`failed`).
export const logbookMigration: string[] = [
  `CREATE TABLE logbook_account (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    server_url TEXT NOT NULL,
    user_id INTEGER NOT NULL,
    email TEXT NOT NULL,
    is_auto_sync INTEGER NOT NULL,
    has_upload_question INTEGER NOT NULL,
    change_cursor INTEGER NOT NULL DEFAULT 0,
    restore_status TEXT NOT NULL,
    restore_total_count INTEGER,
    invalid_result_count INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE sync_queue (
    entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
    workout_row_id INTEGER NOT NULL UNIQUE REFERENCES workouts (row_id) ON DELETE CASCADE,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    is_recheck INTEGER NOT NULL DEFAULT 0,
    failure_reason TEXT,
    failure_detail TEXT
  ) STRICT`,
  'CREATE INDEX sync_queue_by_priority ON sync_queue (attempt_count, entry_id DESC)',
  "CREATE INDEX workouts_by_sync_state ON workouts (sync_state) WHERE state <> 'recording'",
  `CREATE TABLE download_queue (
    remote_id TEXT PRIMARY KEY,
    attempt_count INTEGER NOT NULL DEFAULT 1
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE deleted_workouts (
    workout_id TEXT PRIMARY KEY,
    remote_id TEXT
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX deleted_workouts_by_remote_id ON deleted_workouts (remote_id)',
  `CREATE TRIGGER enqueue_on_insert AFTER INSERT ON workouts WHEN ${IS_UPLOADABLE}
    BEGIN ${ENQUEUE_WORKOUT} END`,
  // Editing a workout that the user chose not to upload does not upload it.
  `CREATE TRIGGER enqueue_on_update AFTER UPDATE OF updated_at, state ON workouts
    WHEN ${IS_UPLOADABLE} AND (old.state = 'recording' OR (new.updated_at <> old.updated_at
      AND (old.sync_state <> 'local' OR old.remote_id IS NOT NULL)))
    BEGIN ${ENQUEUE_WORKOUT} END`,
  `CREATE TRIGGER record_deletion AFTER DELETE ON workouts WHEN old.kind <> 'demo'
    BEGIN INSERT OR REPLACE INTO deleted_workouts VALUES (old.id, old.remote_id); END`,
];
