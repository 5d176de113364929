import type { MachineType } from './workout';

/** `machine` is the monitor's own unit: 500 m, or 1000 m on the bike. */
export const PACE_UNITS = ['machine', 'per500m', 'perKm', 'perMile'] as const;
export type PaceUnit = (typeof PACE_UNITS)[number];

const METRES_PER_MILE = 1609.344;
const POWER_COEFFICIENT = 2.8;

/** Returns the distance in metres to which a displayed pace refers. */
export function getPaceDistanceM(unit: PaceUnit, machineType: MachineType): number {
  const machineDistanceM = machineType === 'bike' ? 1000 : 500;
  return { machine: machineDistanceM, per500m: 500, perKm: 1000, perMile: METRES_PER_MILE }[unit];
}

/**
 * Returns tenths of a second per `paceDistanceM`, truncated as on the monitor.
 * Display an average with this function: doubling a truncated 500 m pace can lose a tenth.
 */
export function computePaceTenths(
  timeTenths: number,
  distanceM: number,
  paceDistanceM: number = 500,
): number | null {
  if (timeTenths <= 0 || distanceM <= 0) {
    return null;
  }
  return Math.floor((timeTenths * paceDistanceM) / distanceM);
}

/** Returns the power that the monitor reports for covering `distanceM` in `timeTenths`. */
export function computeWatts(
  timeTenths: number,
  distanceM: number,
  machineType: MachineType,
): number | null {
  if (timeTenths <= 0 || distanceM <= 0) {
    return null;
  }
  const paceSeconds = ((timeTenths / 10) * getPaceDistanceM('machine', machineType)) / distanceM;
  return Math.round(POWER_COEFFICIENT / (paceSeconds / 500) ** 3);
}

/** Returns the unrounded pace per 500 m that needs `watts`. */
export function convertWattsToPace500Tenths(watts: number, machineType: MachineType): number {
  const machinePaceTenths = 5000 * Math.cbrt(POWER_COEFFICIENT / watts);
  return (machinePaceTenths * 500) / getPaceDistanceM('machine', machineType);
}

export function computeCaloriesPerHour(watts: number): number {
  return Math.round(watts * 4 * 0.8604 + 300);
}
