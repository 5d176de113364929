import {
  listBucketBounds,
  type BucketRange,
  type DatedVolume,
  type DayVolume,
} from '../domain/volume';
import { MACHINE_TYPES, type MachineType } from '../domain/workout';
import { ZONE_COUNT } from '../domain/zones';
import type { SqlDatabase } from './SqlDatabase';

export interface VolumeScope {
  /** Null selects all machines. */
  machineType: MachineType | null;
  isDemo: boolean;
}

const IN_SCOPE_MACHINES = 'machine_type IN (SELECT value FROM json_each(?))';

const ZONE_SUMS = Array.from(
  { length: ZONE_COUNT },
  (_, index) => `sum(zone_seconds ->> ${index})`,
);

function encodeMachines({ machineType }: VolumeScope): string {
  return JSON.stringify(machineType ? [machineType] : MACHINE_TYPES);
}

/** Returns each month that has a workout, oldest first. */
export function listMonthVolumes(
  database: SqlDatabase,
  scope: VolumeScope,
): Promise<DatedVolume[]> {
  return database.executeQuery<DatedVolume>(
    `SELECT month || '-01' AS startDate, sum(workout_count) AS workoutCount,
      sum(distance_m) AS distanceM, sum(time_tenths) AS timeTenths
      FROM month_totals WHERE is_demo = ? AND ${IN_SCOPE_MACHINES} AND workout_count > 0
      GROUP BY month ORDER BY month`,
    [Number(scope.isDemo), encodeMachines(scope)],
  );
}

/** Returns each day of `range` that has a workout, oldest first. */
export async function listDayVolumes(
  database: SqlDatabase,
  scope: VolumeScope,
  range: BucketRange,
): Promise<DayVolume[]> {
  const bounds = listBucketBounds(range);
  const rows = await database.executeQuery<DatedVolume & { zoneSeconds: string }>(
    `SELECT local_date AS startDate, count(*) AS workoutCount,
      sum(distance_m + rest_distance_m) AS distanceM, sum(total_time_tenths) AS timeTenths,
      json_array(${ZONE_SUMS.join(', ')}) AS zoneSeconds
      FROM workouts
      WHERE (kind = 'demo') = ? AND ${IN_SCOPE_MACHINES} AND state <> 'recording'
        AND local_date >= ? AND local_date < ?
      GROUP BY local_date ORDER BY local_date`,
    [Number(scope.isDemo), encodeMachines(scope), bounds[0], bounds[range.count]],
  );
  return rows.map(row => ({ ...row, zoneSeconds: JSON.parse(row.zoneSeconds) }));
}
