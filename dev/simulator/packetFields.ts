import { clampValue } from '../../src/domain/arithmetic';
import type { Athlete } from './athlete';
import { convertSpeedToWatts, invertPace, type MachineProfile } from './machines';
import { truncateToInteger, type Counters, type WorkoutState } from './workoutState';

export interface Notification {
  /** Short id, such as `0031`. */
  characteristic: string;
  bytes: number[];
}

/** Everything that a packet can report. */
export interface PacketSource {
  workout: WorkoutState;
  athlete: Athlete;
  machine: MachineProfile;
  /** As transmitted in the status; 255 without a belt. */
  heartRate: number;
  isOldFirmware: boolean;
}

interface Averages {
  speedMps: number;
  /** In the machine's own unit. */
  paceSec: number;
  watts: number;
  spm: number;
}

function encodeLittleEndian(value: number, byteCount: number): number[] {
  const integer = clampValue(truncateToInteger(value), 0, 256 ** byteCount - 1);
  return Array.from({ length: byteCount }, (_, index) => (integer >> (8 * index)) & 0xff);
}

export function encodeUint8(value: number): number[] {
  return encodeLittleEndian(value, 1);
}

export function encodeUint16(value: number): number[] {
  return encodeLittleEndian(value, 2);
}

export function encodeUint24(value: number): number[] {
  return encodeLittleEndian(value, 3);
}

export function encodeElapsedTime({ timeSec }: Counters): number[] {
  return encodeUint24(timeSec * 100);
}

export function encodeTimeAndDistance(counters: Counters): number[] {
  return [...encodeElapsedTime(counters), ...encodeUint24(counters.distanceM * 10)];
}

export function encodeModelCode({ machine, isOldFirmware }: PacketSource): number[] {
  return isOldFirmware ? [] : [machine.modelCode];
}

export function computeAverages(counters: Counters, machine: MachineProfile): Averages {
  const perSecond = counters.timeSec > 0 ? 1 / counters.timeSec : 0;
  const speedMps = counters.distanceM * perSecond;
  return {
    speedMps,
    paceSec: invertPace(speedMps, machine),
    watts: Math.round(convertSpeedToWatts(speedMps, machine)),
    spm: Math.round(counters.strokeCount * 60 * perSecond),
  };
}
