import type { Goal } from '../../domain/exercise';
import { computeCaloriesPerHour, computeWatts } from '../../domain/pace';
import { computeProjection } from '../../domain/projection';
import { getZoneIndex, type ZoneSettings } from '../../domain/zones';
import type { MonitorGoal, MonitorStatus } from '../monitor/monitorEvents';
import { EMPTY_METRICS, type LiveMetrics, type Remainder } from './LiveState';
import { filterHeartRate } from './reducer/plausibility';
import { getEffortReadings, NO_EFFORT } from './reducer/sampling';
import { convertToProgress, sumIntervalField, ZERO_COUNTERS } from './reducer/totals';
import type { Counters, WorkoutState } from './reducer/WorkoutState';

interface MetricsContext {
  totals: Counters;
  offsetMs: number;
  /** False while the link is down or silent. */
  isReceiving: boolean;
  zones: ZoneSettings;
}

/** Returns null for a calorie goal. */
export function convertToGoal(goal: MonitorGoal | null): Goal | null {
  return goal === null || goal.type === 'calories' ? null : { type: goal.type, value: goal.value };
}

/** Returns the pace without truncation. */
export function computeAveragePace({ elapsedTenths, distanceDm }: Counters): number | null {
  return elapsedTenths > 0 && distanceDm > 0 ? (elapsedTenths * 5000) / distanceDm : null;
}

/** The monitor sends 1.9 s during the last second of a rest, and displays whole seconds. */
export function getRestRemainingTenths({ readings }: WorkoutState): number {
  return Math.floor((readings?.restRemainingTenths ?? 0) / 10) * 10;
}

function computeRemainder(goal: MonitorGoal, counters: Counters, calories: number): Remainder {
  const { timeTenths, distanceM } = convertToProgress(counters);
  const remaining = {
    time: Math.round(goal.value * 10) - timeTenths,
    distance: goal.value - distanceM,
    calories: goal.value - calories,
  };
  return { type: goal.type, value: Math.max(0, remaining[goal.type]) };
}

function getRemainder(state: WorkoutState): Remainder | null {
  const { position, current } = state;
  if (position.phase === 'rest' && state.end === null) {
    return state.isRestProgrammed ? { type: 'time', value: getRestRemainingTenths(state) } : null;
  }
  if (position.goal === null) {
    return null;
  }
  return current === null
    ? { type: position.goal.type, value: 0 }
    : computeRemainder(position.goal, current, current.calories ?? 0);
}

function getHeartRateMetrics(
  hr: number | null,
  zones: ZoneSettings,
): Pick<LiveMetrics, 'hr' | 'zoneIndex'> {
  return { hr, zoneIndex: hr === null ? null : getZoneIndex(hr, zones) };
}

/** Returns what a monitor shows before the first stroke. */
export function getIdleMetrics(status: MonitorStatus | null, zones: ZoneSettings): LiveMetrics {
  if (status === null) {
    return EMPTY_METRICS;
  }
  const goal = status.phase === 'idle' && status.structure !== 'open' ? status.goal : null;
  return {
    ...EMPTY_METRICS,
    ...getHeartRateMetrics(filterHeartRate(status.readings?.hr ?? null), zones),
    dragFactor: status.dragFactor,
    remainder: goal && computeRemainder(goal, ZERO_COUNTERS, 0),
  };
}

export function getWorkoutMetrics(state: WorkoutState, context: MetricsContext): LiveMetrics {
  const { totals, offsetMs, zones } = context;
  const { current, machine } = state;
  const isReceiving = context.isReceiving && !state.isAfterOutage;
  const effort = isReceiving && state.end === null ? getEffortReadings(state, offsetMs) : NO_EFFORT;
  const { pace500Tenths, watts } = effort;
  const drive = pace500Tenths === null ? null : (state.lastStroke?.stroke.drive ?? null);
  return {
    elapsedTenths: totals.elapsedTenths,
    distanceM: Math.floor(totals.distanceDm / 10),
    ...effort,
    avgPace500Tenths: computeAveragePace(totals),
    avgWatts: computeWatts(totals.elapsedTenths, totals.distanceDm / 10, machine.type),
    ...getHeartRateMetrics(isReceiving ? (state.readings?.hr ?? null) : null, zones),
    calories: sumIntervalField(state, 'calories'),
    caloriesPerHour: watts === null ? null : computeCaloriesPerHour(watts),
    strokeCount: sumIntervalField(state, 'strokeCount'),
    dragFactor: state.dragFactor,
    speedMps: pace500Tenths === null ? null : 5000 / pace500Tenths,
    projection:
      pace500Tenths === null || current === null
        ? null
        : computeProjection(
            convertToGoal(current.goal),
            { timeTenths: current.elapsedTenths, distanceM: current.distanceDm / 10 },
            pace500Tenths,
          ),
    remainder: getRemainder(state),
    // A monitor reports 0 for a value that it has not measured, as on the first stroke.
    strokeDistanceM: drive?.strokeDistanceCm ? drive.strokeDistanceCm / 100 : null,
    driveLengthM: drive?.driveLengthCm ? drive.driveLengthCm / 100 : null,
    driveTimeSec: drive?.driveTimeMs ? drive.driveTimeMs / 1000 : null,
    peakForceN: drive?.peakForceN || null,
  };
}
