import type { Progress } from '../../../domain/projection';
import { TENTHS_PER_MINUTE } from '../../../domain/units';
import type { MachineType } from '../../../domain/workout';
import type { StatusReadings } from '../../monitor/monitorEvents';
import type { Counters, WorkoutState } from './WorkoutState';

/** Well above the peak speed of world-record sprints. */
const MAX_SPEED_MPS: Record<MachineType, number> = { rower: 10, ski: 10, bike: 22 };
const MAX_PACE_500_TENTHS = 12_000;
const MAX_WATTS = 3000;
const MAX_SPM = 200;
const HR_RANGE = { min: 25, max: 240 };
const MAX_REST_TENTHS = 6000;

/** How far the monitor's clock can run ahead of the arrival times of its packets. */
export const DELIVERY_JITTER_TENTHS = 30;
/** A longer time between two statuses can hide an interval boundary. */
export const MAX_CONTINUOUS_GAP_TENTHS = 80;

function filterRange(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

export function filterHeartRate(hr: number | null): number | null {
  return filterRange(hr, HR_RANGE.min, HR_RANGE.max);
}

export function filterSpm(spm: number | null): number | null {
  return filterRange(spm, 1, MAX_SPM);
}

export function filterWatts(watts: number | null): number | null {
  return filterRange(watts, 1, MAX_WATTS);
}

/** Allows for 3600 kcal an hour. */
export function filterCalories(calories: number | null, timeTenths: number): number | null {
  return filterRange(calories, 0, (timeTenths + DELIVERY_JITTER_TENTHS) / 10);
}

export function isStrokeCountPossible(strokeCount: number, timeTenths: number): boolean {
  return strokeCount <= (MAX_SPM * (timeTenths + DELIVERY_JITTER_TENTHS)) / TENTHS_PER_MINUTE;
}

export function isSpeedPossible({ timeTenths, distanceM }: Progress, type: MachineType): boolean {
  return distanceM <= (MAX_SPEED_MPS[type] * (timeTenths + 10)) / 10;
}

/** Replaces each reading that no athlete can produce with null. */
export function filterReadings(readings: StatusReadings, type: MachineType): StatusReadings {
  const filterPace = (pace: number | null): number | null =>
    filterRange(pace, 5000 / MAX_SPEED_MPS[type], MAX_PACE_500_TENTHS);
  const pace500Tenths = filterPace(readings.pace500Tenths);
  return {
    ...readings,
    pace500Tenths,
    speedMps: filterRange(readings.speedMps, 0, MAX_SPEED_MPS[type]),
    watts: pace500Tenths === null ? null : filterWatts(readings.watts),
    spm: filterSpm(readings.spm),
    hr: filterHeartRate(readings.hr),
    avgPace500Tenths: filterPace(readings.avgPace500Tenths),
    restRemainingTenths: filterRange(readings.restRemainingTenths, 0, MAX_REST_TENTHS) ?? 0,
  };
}

/** Returns the time since the last accepted status. */
export function getGapTenths({ position }: WorkoutState, offsetMs: number): number {
  return (offsetMs - position.offsetMs) / 100;
}

/** Returns true if the counters can have advanced from `from` to `to` within `gapTenths`. */
export function isReachable(
  from: Counters,
  to: Counters,
  gapTenths: number,
  type: MachineType,
): boolean {
  const timeTenths = gapTenths + DELIVERY_JITTER_TENTHS;
  const distanceM = (to.distanceDm - from.distanceDm) / 10;
  return (
    to.elapsedTenths - from.elapsedTenths <= timeTenths &&
    isSpeedPossible({ timeTenths, distanceM }, type)
  );
}

/** Returns true if each of the two can be reached from the other within `gapTenths`. */
export function isNear(
  first: Counters,
  second: Counters,
  gapTenths: number,
  type: MachineType,
): boolean {
  return isReachable(first, second, gapTenths, type) && isReachable(second, first, gapTenths, type);
}
