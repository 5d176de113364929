import { getLocalDate } from '../domain/localTime';
import type { SyncState, TargetType, Workout, WorkoutData } from '../domain/workout';
import type { SqlValue } from './SqlDatabase';

/** Selects a workout's `row_id`; its one parameter is the workout's UUID. */
export const WORKOUT_ROW_ID = '(SELECT row_id FROM workouts WHERE id = ?)';

/** The value of each column that `WorkoutData` determines. */
export const WORKOUT_DATA_COLUMNS: Record<string, (workout: WorkoutData) => SqlValue> = {
  id: workout => workout.id,
  started_at: workout => workout.startedAt,
  time_zone: workout => workout.timeZone,
  utc_offset_minutes: workout => workout.utcOffsetMinutes,
  local_date: getLocalDate,
  has_time_of_day: workout => Number(workout.hasTimeOfDay),
  machine_type: workout => workout.machineType,
  machine_model_code: workout => workout.machineModelCode,
  kind: workout => workout.kind,
  structure: workout => workout.structure,
  source: workout => workout.source,
  external_id: workout => workout.externalId,
  includes_rest: workout => Number(workout.includesRest),
  plan_id: workout => workout.planId,
  ghost_distance_m: workout => workout.ghost?.distanceM ?? null,
  ghost_target_time_tenths: workout => workout.ghost?.targetTimeTenths ?? null,
  unreached_goal_type: workout => workout.unreachedGoal?.type ?? null,
  unreached_goal_value: workout => workout.unreachedGoal?.value ?? null,
  name: workout => workout.name,
  note: workout => workout.note,
  total_time_tenths: workout => workout.totalTimeTenths,
  distance_m: workout => workout.distanceM,
  rest_time_tenths: workout => workout.restTimeTenths,
  rest_distance_m: workout => workout.restDistanceM,
  stroke_count: workout => workout.strokeCount,
  calories: workout => workout.calories,
  avg_pace_500_tenths: workout => workout.avgPace500Tenths,
  avg_watts: workout => workout.avgWatts,
  avg_spm: workout => workout.avgSpm,
  avg_hr: workout => workout.avgHr,
  max_hr: workout => workout.maxHr,
  drag_factor: workout => workout.dragFactor,
  zone_seconds: workout => JSON.stringify(workout.zoneSeconds),
  zone_max_hr: workout => workout.zoneMaxHr,
  zone_thresholds_pct: workout => JSON.stringify(workout.zoneThresholdsPct),
  state: workout => workout.state,
  updated_at: workout => workout.updatedAt,
};

/** Yields a `WorkoutRow` for each row; append the conditions and the order. */
export const SELECT_WORKOUTS = `SELECT workouts.*,
  (SELECT coalesce(max(sample_index) + 1, 0) FROM samples WHERE workout_row_id = workouts.row_id)
    AS sample_count
  FROM workouts`;

export interface WorkoutRow {
  id: string;
  started_at: string;
  time_zone: string;
  utc_offset_minutes: number;
  has_time_of_day: number;
  machine_type: Workout['machineType'];
  machine_model_code: number | null;
  kind: Workout['kind'];
  structure: Workout['structure'];
  source: Workout['source'];
  external_id: string | null;
  includes_rest: number;
  plan_id: string | null;
  ghost_distance_m: number | null;
  ghost_target_time_tenths: number | null;
  unreached_goal_type: TargetType | null;
  unreached_goal_value: number | null;
  name: string;
  note: string;
  total_time_tenths: number;
  distance_m: number;
  rest_time_tenths: number;
  rest_distance_m: number;
  stroke_count: number | null;
  calories: number | null;
  avg_pace_500_tenths: number | null;
  avg_watts: number | null;
  avg_spm: number | null;
  avg_hr: number | null;
  max_hr: number | null;
  drag_factor: number | null;
  zone_seconds: string;
  zone_max_hr: number;
  zone_thresholds_pct: string;
  state: Workout['state'];
  updated_at: string;
  sample_count: number;
  sync_state: SyncState;
  remote_id: string | null;
}

export function mapWorkoutData(row: WorkoutRow): WorkoutData {
  return {
    id: row.id,
    startedAt: row.started_at,
    timeZone: row.time_zone,
    utcOffsetMinutes: row.utc_offset_minutes,
    hasTimeOfDay: row.has_time_of_day === 1,
    machineType: row.machine_type,
    machineModelCode: row.machine_model_code,
    kind: row.kind,
    structure: row.structure,
    source: row.source,
    externalId: row.external_id,
    includesRest: row.includes_rest === 1,
    planId: row.plan_id,
    ghost:
      row.ghost_distance_m === null || row.ghost_target_time_tenths === null
        ? null
        : { distanceM: row.ghost_distance_m, targetTimeTenths: row.ghost_target_time_tenths },
    unreachedGoal:
      row.unreached_goal_type === null || row.unreached_goal_value === null
        ? null
        : { type: row.unreached_goal_type, value: row.unreached_goal_value },
    name: row.name,
    note: row.note,
    totalTimeTenths: row.total_time_tenths,
    distanceM: row.distance_m,
    restTimeTenths: row.rest_time_tenths,
    restDistanceM: row.rest_distance_m,
    strokeCount: row.stroke_count,
    calories: row.calories,
    avgPace500Tenths: row.avg_pace_500_tenths,
    avgWatts: row.avg_watts,
    avgSpm: row.avg_spm,
    avgHr: row.avg_hr,
    maxHr: row.max_hr,
    dragFactor: row.drag_factor,
    zoneSeconds: JSON.parse(row.zone_seconds),
    zoneMaxHr: row.zone_max_hr,
    zoneThresholdsPct: JSON.parse(row.zone_thresholds_pct),
    state: row.state,
    updatedAt: row.updated_at,
  };
}

export function mapWorkout(row: WorkoutRow): Workout {
  return {
    ...mapWorkoutData(row),
    sampleCount: row.sample_count,
    syncState: row.sync_state,
    remoteId: row.remote_id,
  };
}
