import { rollup } from 'd3-array';
import type { Split } from '../domain/workout';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';
import { WORKOUT_ROW_ID } from './workoutRow';

type SplitRow = Omit<Split, 'isRest' | 'isTargetMet'> & {
  workoutId: string;
  isRest: number;
  isTargetMet: number | null;
};

/** Inserts `splits`, replacing any stored split with the same index. */
export function buildUpsertSplits(workoutId: string, splits: Split[]): SqlStatement[] {
  return splits.map(split => ({
    sql: `INSERT OR REPLACE INTO splits (workout_row_id, split_index, is_rest, role, time_tenths,
      distance_m, avg_pace_500_tenths, avg_watts, spm, hr, target_type, target_value, is_target_met)
      VALUES (${WORKOUT_ROW_ID}, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      workoutId,
      split.index,
      Number(split.isRest),
      split.role,
      split.timeTenths,
      split.distanceM,
      split.avgPace500Tenths,
      split.avgWatts,
      split.spm,
      split.hr,
      split.targetType,
      split.targetValue,
      split.isTargetMet === null ? null : Number(split.isTargetMet),
    ],
  }));
}

export function buildDeleteSplits(workoutId: string, firstIndex: number = 0): SqlStatement {
  return {
    sql: `DELETE FROM splits WHERE workout_row_id = ${WORKOUT_ROW_ID} AND split_index >= ?`,
    params: [workoutId, firstIndex],
  };
}

function mapSplit(row: SplitRow): Split {
  return {
    index: row.index,
    isRest: row.isRest === 1,
    role: row.role,
    timeTenths: row.timeTenths,
    distanceM: row.distanceM,
    avgPace500Tenths: row.avgPace500Tenths,
    avgWatts: row.avgWatts,
    spm: row.spm,
    hr: row.hr,
    targetType: row.targetType,
    targetValue: row.targetValue,
    isTargetMet: row.isTargetMet === null ? null : row.isTargetMet === 1,
  };
}

/** Returns the splits by workout id. A workout without splits has no entry. */
export async function getSplitsByWorkout(
  database: SqlDatabase,
  workoutIds: string[],
): Promise<Map<string, Split[]>> {
  const rows = await database.executeQuery<SplitRow>(
    `SELECT id AS workoutId, split_index AS "index", is_rest AS isRest, role,
      time_tenths AS timeTenths, splits.distance_m AS distanceM,
      splits.avg_pace_500_tenths AS avgPace500Tenths, splits.avg_watts AS avgWatts, spm, hr,
      target_type AS targetType, target_value AS targetValue, is_target_met AS isTargetMet
      FROM workouts JOIN splits ON workout_row_id = row_id
      WHERE id IN (SELECT value FROM json_each(?)) ORDER BY split_index`,
    [JSON.stringify(workoutIds)],
  );
  return rollup(
    rows,
    workoutRows => workoutRows.map(mapSplit),
    row => row.workoutId,
  );
}

export async function getSplits(database: SqlDatabase, workoutId: string): Promise<Split[]> {
  return (await getSplitsByWorkout(database, [workoutId])).get(workoutId) ?? [];
}
