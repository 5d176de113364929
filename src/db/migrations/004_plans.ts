export const plansMigration: string[] = [
  `CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    content_json TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE programme_enrolment (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    programme_id TEXT NOT NULL,
    time_2000_tenths INTEGER
  ) STRICT`,
  // No foreign key on plan_id: a session stays done after its plan is deleted.
  `CREATE TABLE session_links (
    plan_id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    work_distance_m INTEGER NOT NULL,
    work_time_sec INTEGER NOT NULL
  ) STRICT`,
];
