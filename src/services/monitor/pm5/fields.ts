import { getPaceDistanceM } from '../../../domain/pace';
import type { MachineType } from '../../../domain/workout';

export const NEWTONS_PER_POUND_FORCE = 4.448222;
export const NO_HEART_RATE = 255;

/** Notifications are little-endian. */
export function readUint16(bytes: Uint8Array, offset: number): number {
  return bytes[offset] | (bytes[offset + 1] << 8);
}

export function readUint24(bytes: Uint8Array, offset: number): number {
  return readUint16(bytes, offset) | (bytes[offset + 2] << 16);
}

/** Reads a 24-bit time in hundredths of a second, truncated to tenths as on the display. */
export function readTimeTenths(bytes: Uint8Array, offset: number): number {
  return Math.floor(readUint24(bytes, offset) / 10);
}

export function convertZeroToNull(value: number): number | null {
  return value === 0 ? null : value;
}

export function decodeHeartRate(value: number): number | null {
  return value === NO_HEART_RATE ? null : convertZeroToNull(value);
}

/** The monitor transmits pace per 500 m, or per 1000 m on the bike. */
export function decodePace500Tenths(
  paceHundredths: number,
  machineType: MachineType,
): number | null {
  const paceDistanceM = getPaceDistanceM('machine', machineType);
  return convertZeroToNull(Math.floor((paceHundredths * 50) / paceDistanceM));
}
