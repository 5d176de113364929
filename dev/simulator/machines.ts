import { getPaceDistanceM } from '../../src/domain/pace';
import type { MachineType } from '../../src/domain/workout';
import type { MachineModel } from '../../src/services/monitor/DemoMonitor';

export interface MachineProfile {
  type: MachineType;
  modelCode: number;
  nameSuffix: string;
  dragFactor: number;
  /** The stroke rate is `baseSpm + watts * spmPerWatt`. */
  baseSpm: number;
  spmPerWatt: number;
  driveLengthM: number;
  /** The part of a stroke's duration that the drive takes. */
  driveFraction: number;
}

const ROWER: MachineProfile = {
  type: 'rower',
  modelCode: 0,
  nameSuffix: 'Row',
  dragFactor: 118,
  baseSpm: 16,
  spmPerWatt: 0.045,
  driveLengthM: 1.4,
  driveFraction: 0.33,
};

export const MACHINE_PROFILES: Record<MachineModel, MachineProfile> = {
  rower: ROWER,
  dynamicRower: { ...ROWER, modelCode: 8, dragFactor: 112, baseSpm: 19 },
  ski: {
    type: 'ski',
    modelCode: 128,
    nameSuffix: 'Ski',
    dragFactor: 85,
    baseSpm: 29,
    spmPerWatt: 0.05,
    driveLengthM: 1.2,
    driveFraction: 0.4,
  },
  bike: {
    type: 'bike',
    modelCode: 192,
    nameSuffix: 'Bike',
    dragFactor: 130,
    baseSpm: 65,
    spmPerWatt: 0.1,
    driveLengthM: 1.07,
    driveFraction: 0.5,
  },
};

/** Converts seconds per 500 m (per 1000 m on the bike) to metres per second, and back. */
export function invertPace(value: number, machine: MachineProfile): number {
  return value > 0 ? getPaceDistanceM('machine', machine.type) / value : 0;
}

export function convertSpeedToWatts(speedMps: number, machine: MachineProfile): number {
  return (machine.type === 'bike' ? 0.35 : 2.8) * speedMps ** 3;
}
