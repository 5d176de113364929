import { DATE_FORMAT, getLocalDate, parseLocalDate } from '../domain/localTime';
import type { Workout } from '../domain/workout';
import type { SqlDatabase, SqlValue } from './SqlDatabase';

/** The fields by which an import or a restore recognises a workout that is already stored. */
export const KNOWN_WORKOUT_FIELDS = [
  'id',
  'externalId',
  'source',
  'state',
  'machineType',
  'structure',
  'startedAt',
  'utcOffsetMinutes',
  'hasTimeOfDay',
  'includesRest',
  'totalTimeTenths',
  'distanceM',
  'restTimeTenths',
  'restDistanceM',
  'sampleCount',
  'updatedAt',
] as const;

export type KnownWorkout = Pick<Workout, (typeof KNOWN_WORKOUT_FIELDS)[number]>;

type KnownWorkoutRow = Omit<KnownWorkout, 'hasTimeOfDay' | 'includesRest'> & {
  rowId: number;
  hasTimeOfDay: number;
  includesRest: number;
};

const PAGE_LENGTH = 1000;
/** Time zones are up to 26 hours apart, so one instant can have local dates two days apart. */
const NEARBY_DAY_OFFSETS = [-2, -1, 0, 1, 2];

async function queryKnownWorkouts(
  database: SqlDatabase,
  clauses: string,
  params: SqlValue[],
): Promise<(KnownWorkout & { rowId: number })[]> {
  const rows = await database.executeQuery<KnownWorkoutRow>(
    `SELECT row_id AS rowId, id, external_id AS externalId, source, state,
      machine_type AS machineType, structure, started_at AS startedAt,
      utc_offset_minutes AS utcOffsetMinutes, has_time_of_day AS hasTimeOfDay,
      includes_rest AS includesRest, total_time_tenths AS totalTimeTenths, distance_m AS distanceM,
      rest_time_tenths AS restTimeTenths, rest_distance_m AS restDistanceM, updated_at AS updatedAt,
      (SELECT coalesce(max(sample_index) + 1, 0) FROM samples
        WHERE workout_row_id = workouts.row_id) AS sampleCount
      FROM workouts ${clauses}`,
    params,
  );
  return rows.map(row => ({
    ...row,
    hasTimeOfDay: row.hasTimeOfDay === 1,
    includesRest: row.includesRest === 1,
  }));
}

/** Reads in pages, so that no single result keeps the UI waiting. */
export async function listKnownWorkouts(database: SqlDatabase): Promise<KnownWorkout[]> {
  const workouts: KnownWorkout[] = [];
  let lastRowId = 0;
  for (;;) {
    const page = await queryKnownWorkouts(database, 'WHERE row_id > ? ORDER BY row_id LIMIT ?', [
      lastRowId,
      PAGE_LENGTH,
    ]);
    workouts.push(...page);
    if (page.length < PAGE_LENGTH) {
      return workouts;
    }
    lastRowId = page[PAGE_LENGTH - 1].rowId;
  }
}

/** Returns the stored workouts that share an id with one of `workouts` or start near it. */
export function listRelatedWorkouts(
  database: SqlDatabase,
  workouts: KnownWorkout[],
): Promise<KnownWorkout[]> {
  const nearbyDates = [...new Set(workouts.map(getLocalDate))].flatMap(date =>
    NEARBY_DAY_OFFSETS.map(offset => parseLocalDate(date).add(offset, 'day').format(DATE_FORMAT)),
  );
  const valueLists = [
    workouts.map(({ id }) => id),
    workouts.map(({ externalId }) => externalId),
    nearbyDates,
  ];
  return queryKnownWorkouts(
    database,
    `WHERE id IN (SELECT value FROM json_each(?)) OR external_id IN (SELECT value FROM json_each(?))
      OR local_date IN (SELECT value FROM json_each(?))`,
    valueLists.map(values => JSON.stringify(values)),
  );
}
