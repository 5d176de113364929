export const monitorsMigration: string[] = [
  `CREATE TABLE monitors (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    machine_type TEXT,
    drag_factor INTEGER,
    last_connected_at TEXT NOT NULL
  )`,
  `CREATE TABLE connection_log (
    id INTEGER PRIMARY KEY,
    occurred_at TEXT NOT NULL,
    type TEXT NOT NULL,
    detail TEXT
  )`,
];
