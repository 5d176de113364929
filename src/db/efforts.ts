import { createEffortFinder } from '../domain/bestEfforts';
import {
  EFFORT_LENGTH_IDS,
  getEffortScore,
  type Effort,
  type EffortLengthId,
} from '../domain/efforts';
import type { LocalStart } from '../domain/localTime';
import {
  MACHINE_TYPES,
  type MachineType,
  type WorkoutData,
  type WorkoutDetail,
} from '../domain/workout';
import { JSON_ROWS, selectJsonColumns } from './jsonRows';
import type { SqlDatabase, SqlStatement, SqlValue } from './SqlDatabase';
import { WORKOUT_ROW_ID } from './workoutRow';

export interface StoredEffort extends Effort, LocalStart {
  workoutId: string;
}

/** Demo workouts are ranked apart from real ones. */
export interface EffortScope {
  machineType: MachineType;
  isDemo: boolean;
}

export interface EffortListOptions extends EffortScope {
  lengthId: EffortLengthId;
  order: 'best' | 'newest';
  limit: number;
}

/** Of two equal efforts, the earlier is the best. */
const ORDER_CLAUSES = { best: 'score, efforts.started_at', newest: 'efforts.started_at DESC' };

async function queryEfforts(
  database: SqlDatabase,
  clauses: string,
  params: SqlValue[],
): Promise<StoredEffort[]> {
  const rows = await database.executeQuery<Omit<StoredEffort, 'isStretch'> & { isStretch: number }>(
    `SELECT length_id AS lengthId, start_elapsed_tenths AS startElapsedTenths,
      time_tenths AS timeTenths, efforts.distance_m AS distanceM, is_stretch AS isStretch,
      id AS workoutId, efforts.started_at AS startedAt, utc_offset_minutes AS utcOffsetMinutes
      FROM efforts JOIN workouts ON row_id = workout_row_id ${clauses}`,
    params,
  );
  return rows.map(row => ({ ...row, isStretch: row.isStretch === 1 }));
}

const EFFORT_COLUMNS = [
  'length_id',
  'score',
  'start_elapsed_tenths',
  'time_tenths',
  'distance_m',
  'is_stretch',
];

// CROSS JOIN makes SQLite look each workout up by its id, and not scan the workouts.
const INSERT_EFFORTS = `INSERT INTO efforts
  (${EFFORT_COLUMNS.join(', ')}, workout_row_id, is_demo, machine_type, started_at)
  SELECT ${selectJsonColumns(EFFORT_COLUMNS.length)}, row_id, kind = 'demo', machine_type, started_at
  FROM ${JSON_ROWS} CROSS JOIN workouts ON workouts.id = value ->> ${EFFORT_COLUMNS.length}`;

/** Returns the values of `EFFORT_COLUMNS`, and then the workout's id. */
function encodeEffort(effort: Effort, workoutId: string): SqlValue[] {
  return [
    effort.lengthId,
    getEffortScore(effort),
    effort.startElapsedTenths,
    effort.timeTenths,
    effort.distanceM,
    Number(effort.isStretch),
    workoutId,
  ];
}

/** Yields a statement for each length at which one of `details` has an effort. */
export function* generateInsertEfforts(details: WorkoutDetail[]): Generator<SqlStatement> {
  const finders = details.map(createEffortFinder);
  for (const lengthId of EFFORT_LENGTH_IDS) {
    const rows = finders
      .map((findEffort, index) => {
        const effort = findEffort(lengthId);
        return effort && encodeEffort(effort, details[index].workout.id);
      })
      .filter(row => row !== null);
    if (rows.length > 0) {
      yield { sql: INSERT_EFFORTS, params: [JSON.stringify(rows)] };
    }
  }
}

export function buildDeleteEfforts(workoutId: string): SqlStatement {
  return {
    sql: `DELETE FROM efforts WHERE workout_row_id = ${WORKOUT_ROW_ID}`,
    params: [workoutId],
  };
}

export function listEfforts(
  database: SqlDatabase,
  { isDemo, machineType, lengthId, order, limit }: EffortListOptions,
): Promise<StoredEffort[]> {
  return queryEfforts(
    database,
    `WHERE is_demo = ? AND efforts.machine_type = ? AND length_id = ?
      ORDER BY ${ORDER_CLAUSES[order]} LIMIT ?`,
    [Number(isDemo), machineType, lengthId, limit],
  );
}

interface WorkoutBest {
  effort: StoredEffort;
  /** The second-best effort at the same length. */
  runnerUp: StoredEffort | null;
}

/** Returns the best two efforts at each length that has one, in the order of `EFFORT_LENGTH_IDS`. */
async function listBests(
  database: SqlDatabase,
  { isDemo, machineType }: EffortScope,
): Promise<WorkoutBest[]> {
  const efforts = await queryEfforts(
    database,
    `WHERE (workout_row_id, length_id) IN (
      SELECT leaders.workout_row_id, leaders.length_id
      FROM json_each(?) AS lengths CROSS JOIN efforts AS leaders
      WHERE leaders.length_id = lengths.value AND leaders.workout_row_id IN (
        SELECT workout_row_id FROM efforts
        WHERE is_demo = ? AND machine_type = ? AND length_id = lengths.value
        ORDER BY ${ORDER_CLAUSES.best} LIMIT 2))
      ORDER BY ${ORDER_CLAUSES.best}, workout_row_id`,
    [JSON.stringify(EFFORT_LENGTH_IDS), Number(isDemo), machineType],
  );
  return EFFORT_LENGTH_IDS.flatMap(lengthId => {
    const [effort, runnerUp = null] = efforts.filter(other => other.lengthId === lengthId);
    return effort ? [{ effort, runnerUp }] : [];
  });
}

/** Returns the best effort at each length that has one, in the order of `EFFORT_LENGTH_IDS`. */
export async function listBestEfforts(
  database: SqlDatabase,
  scope: EffortScope,
): Promise<StoredEffort[]> {
  return (await listBests(database, scope)).map(best => best.effort);
}

/** Returns the athlete's real best at one length. */
export async function getBestEffort(
  database: SqlDatabase,
  machineType: MachineType,
  lengthId: EffortLengthId,
): Promise<StoredEffort | null> {
  const options = { machineType, lengthId, isDemo: false, order: 'best', limit: 1 } as const;
  const [best] = await listEfforts(database, options);
  return best ?? null;
}

/** A stretch needs a runner-up, because a first workout is the best at every length inside it. */
function isNotableBest({ effort, runnerUp }: WorkoutBest): boolean {
  return !effort.isStretch || runnerUp !== null;
}

/** Returns the ids of the real workouts for which `listWorkoutBests` is not empty. */
export async function listBestWorkoutIds(database: SqlDatabase): Promise<string[]> {
  const bests = await Promise.all(
    MACHINE_TYPES.map(machineType => listBests(database, { machineType, isDemo: false })),
  );
  const notableBests = bests.flat().filter(isNotableBest);
  return [...new Set(notableBests.map(best => best.effort.workoutId))];
}

/** Returns the notable personal bests that `workout` holds. */
export async function listWorkoutBests(
  database: SqlDatabase,
  workout: WorkoutData,
): Promise<WorkoutBest[]> {
  const scope = { machineType: workout.machineType, isDemo: workout.kind === 'demo' };
  const bests = await listBests(database, scope);
  return bests.filter(best => best.effort.workoutId === workout.id && isNotableBest(best));
}
