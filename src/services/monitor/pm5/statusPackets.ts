import { computeWatts } from '../../../domain/pace';
import type { MachineType } from '../../../domain/workout';
import type { MonitorGoal, MonitorStatus, StatusProgress, StatusReadings } from '../monitorEvents';
import { decodePhase, decodeStructure, DURATION_TYPE, INTERVAL_TYPE } from './enums';
import {
  convertZeroToNull,
  decodeHeartRate,
  decodePace500Tenths,
  readTimeTenths,
  readUint16,
  readUint24,
} from './fields';

export type GeneralStatus = Omit<MonitorStatus, 'machine' | 'readings' | 'progress'>;

function decodeGoal(duration: number, durationType: number): MonitorGoal | null {
  if (duration === 0) {
    return null;
  }
  switch (durationType) {
    case DURATION_TYPE.time:
      return { type: 'time', value: duration / 100 };
    case DURATION_TYPE.distance:
      return { type: 'distance', value: duration };
    case DURATION_TYPE.calories:
      return { type: 'calories', value: duration };
    default:
      return null;
  }
}

/** Decodes 0x0031. */
export function decodeGeneralStatus(bytes: Uint8Array): GeneralStatus {
  const phase = decodePhase(bytes[8]);
  return {
    phase,
    structure: decodeStructure(bytes[6]),
    goal: decodeGoal(readUint24(bytes, 14), bytes[17]),
    isInProgrammedRest: phase === 'rest' && bytes[7] !== INTERVAL_TYPE.undefinedRest,
    elapsedTenths: readTimeTenths(bytes, 0),
    distanceDm: readUint24(bytes, 3),
    dragFactor: convertZeroToNull(bytes[18]),
  };
}

/** Reads the machine type of 0x0032, which old firmware omits. */
export function readModelCode(bytes: Uint8Array): number | null {
  return bytes.length > 16 ? bytes[16] : null;
}

/** The transmitted pace is about 0.45 s too slow; the bike's speed field is unverified. */
function decodeCurrentPace(bytes: Uint8Array, machineType: MachineType): number | null {
  const transmittedPace = decodePace500Tenths(readUint16(bytes, 7), machineType);
  const speedMmPerSec = readUint16(bytes, 3);
  if (transmittedPace === null || speedMmPerSec === 0 || machineType === 'bike') {
    return transmittedPace;
  }
  return Math.round(5_000_000 / speedMmPerSec);
}

/** Decodes 0x0032. */
export function decodeReadings(bytes: Uint8Array, machineType: MachineType): StatusReadings {
  const pace500Tenths = decodeCurrentPace(bytes, machineType);
  return {
    speedMps: convertZeroToNull(readUint16(bytes, 3) / 1000),
    pace500Tenths,
    watts: pace500Tenths === null ? null : computeWatts(pace500Tenths, 500, machineType),
    spm: convertZeroToNull(bytes[5]),
    hr: decodeHeartRate(bytes[6]),
    avgPace500Tenths: decodePace500Tenths(readUint16(bytes, 9), machineType),
    restDistanceM: readUint16(bytes, 11),
    restRemainingTenths: readTimeTenths(bytes, 13),
  };
}

/** Decodes 0x0033. */
export function decodeProgress(bytes: Uint8Array): StatusProgress {
  return {
    intervalCount: bytes[3],
    calories: readUint16(bytes, 6),
    lastSplitTimeTenths: readTimeTenths(bytes, 14),
    lastSplitDistanceM: readUint24(bytes, 17),
  };
}
