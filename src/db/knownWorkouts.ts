import type { Workout } from '../domain/workout';
import type { SqlDatabase } from './SqlDatabase';

/** The fields by which an import or a restore recognises a workout that is already stored. */
export type KnownWorkout = Pick<
  Workout,
  | 'id'
  | 'externalId'
  | 'source'
  | 'state'
  | 'machineType'
  | 'structure'
  | 'startedAt'
  | 'utcOffsetMinutes'
  | 'hasTimeOfDay'
  | 'includesRest'
  | 'totalTimeTenths'
  | 'distanceM'
  | 'restTimeTenths'
  | 'restDistanceM'
  | 'sampleCount'
  | 'updatedAt'
>;

type KnownWorkoutRow = Omit<KnownWorkout, 'hasTimeOfDay' | 'includesRest'> & {
  rowId: number;
  hasTimeOfDay: number;
  includesRest: number;
};

const PAGE_LENGTH = 1000;

/** Reads in pages, so that no single result keeps the UI waiting. */
export async function listKnownWorkouts(database: SqlDatabase): Promise<KnownWorkout[]> {
  const rows: KnownWorkoutRow[] = [];
  let page: KnownWorkoutRow[];
  do {
    page = await database.executeQuery<KnownWorkoutRow>(
      `SELECT row_id AS rowId, id, external_id AS externalId, source, state,
        machine_type AS machineType, structure, started_at AS startedAt,
        utc_offset_minutes AS utcOffsetMinutes, has_time_of_day AS hasTimeOfDay,
        includes_rest AS includesRest, total_time_tenths AS totalTimeTenths, distance_m AS distanceM,
        rest_time_tenths AS restTimeTenths, rest_distance_m AS restDistanceM, updated_at AS updatedAt,
        (SELECT coalesce(max(sample_index) + 1, 0) FROM samples
          WHERE workout_row_id = workouts.row_id) AS sampleCount
        FROM workouts WHERE row_id > ? ORDER BY row_id LIMIT ?`,
      [rows.at(-1)?.rowId ?? 0, PAGE_LENGTH],
    );
    rows.push(...page);
  } while (page.length === PAGE_LENGTH);
  return rows.map(row => ({
    ...row,
    hasTimeOfDay: row.hasTimeOfDay === 1,
    includesRest: row.includesRest === 1,
  }));
}

export async function countFinishedWorkouts(database: SqlDatabase): Promise<number> {
  const [{ count }] = await database.executeQuery<{ count: number }>(
    "SELECT count(*) AS count FROM workouts WHERE state <> 'recording'",
  );
  return count;
}
