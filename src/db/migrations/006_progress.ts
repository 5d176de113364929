/** Adds the trigger's `row` to its month with `sign` 1, or removes it with -1. */
function buildTotalsChange(row: 'old' | 'new', sign: 1 | -1): string {
  return `INSERT INTO month_totals
    SELECT ${row}.kind = 'demo', ${row}.machine_type, substr(${row}.local_date, 1, 7), ${sign},
      ${sign} * (${row}.distance_m + ${row}.rest_distance_m), ${sign} * ${row}.total_time_tenths
    WHERE ${row}.state <> 'recording'
    ON CONFLICT DO UPDATE SET
      workout_count = workout_count + excluded.workout_count,
      distance_m = distance_m + excluded.distance_m,
      time_tenths = time_tenths + excluded.time_tenths;`;
}

// Both tables are derived from the workouts, so that no screen has to read the whole history.
export const progressMigration: string[] = [
  `CREATE TABLE month_totals (
    is_demo INTEGER NOT NULL,
    machine_type TEXT NOT NULL,
    month TEXT NOT NULL,
    workout_count INTEGER NOT NULL,
    distance_m INTEGER NOT NULL,
    time_tenths INTEGER NOT NULL,
    PRIMARY KEY (is_demo, machine_type, month)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER month_totals_on_insert AFTER INSERT ON workouts
    BEGIN ${buildTotalsChange('new', 1)} END`,
  `CREATE TRIGGER month_totals_on_delete AFTER DELETE ON workouts
    BEGIN ${buildTotalsChange('old', -1)} END`,
  `CREATE TRIGGER month_totals_on_update
    AFTER UPDATE OF kind, machine_type, local_date, distance_m, rest_distance_m, total_time_tenths,
      state ON workouts
    BEGIN ${buildTotalsChange('old', -1)} ${buildTotalsChange('new', 1)} END`,
  `CREATE TABLE efforts (
    workout_row_id INTEGER NOT NULL REFERENCES workouts (row_id) ON DELETE CASCADE,
    length_id TEXT NOT NULL,
    is_demo INTEGER NOT NULL,
    machine_type TEXT NOT NULL,
    started_at TEXT NOT NULL,
    score INTEGER NOT NULL,
    start_elapsed_tenths INTEGER NOT NULL,
    time_tenths INTEGER NOT NULL,
    distance_m INTEGER NOT NULL,
    is_stretch INTEGER NOT NULL,
    PRIMARY KEY (workout_row_id, length_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX efforts_by_score ON efforts (is_demo, machine_type, length_id, score, started_at)',
];
