import type { MachineType } from '../../../domain/workout';
import type {
  MonitorSplit,
  MonitorSplitDetail,
  MonitorSummary,
  MonitorSummaryDetail,
} from '../monitorEvents';
import {
  convertZeroToNull,
  decodeHeartRate,
  decodePace500Tenths,
  readTimeTenths,
  readUint16,
  readUint24,
} from './fields';

/** Decodes 0x0037. Its first six bytes are live counters, not the result. */
export function decodeSplit(bytes: Uint8Array): MonitorSplit {
  return {
    index: bytes[17] - 1,
    timeTenths: readUint24(bytes, 6),
    distanceM: readUint24(bytes, 9),
    restTimeTenths: readUint16(bytes, 12) * 10,
    restDistanceM: readUint16(bytes, 14),
  };
}

/** Decodes 0x0038. */
export function decodeSplitDetail(bytes: Uint8Array, machineType: MachineType): MonitorSplitDetail {
  return {
    index: bytes[17] - 1,
    spm: convertZeroToNull(bytes[3]),
    workHr: decodeHeartRate(bytes[4]),
    restHr: decodeHeartRate(bytes[5]),
    avgPace500Tenths: decodePace500Tenths(readUint16(bytes, 6) * 10, machineType),
    avgWatts: readUint16(bytes, 14),
    calories: readUint16(bytes, 8),
    dragFactor: convertZeroToNull(bytes[16]),
  };
}

/** Decodes 0x0039. Its heart rates are omitted: they read 0 even when a belt was worn. */
export function decodeSummary(bytes: Uint8Array, machineType: MachineType): MonitorSummary {
  return {
    totalTimeTenths: readTimeTenths(bytes, 4),
    distanceM: Math.floor(readUint24(bytes, 7) / 10),
    avgSpm: convertZeroToNull(bytes[10]),
    avgPace500Tenths: decodePace500Tenths(readUint16(bytes, 18) * 10, machineType),
    dragFactor: convertZeroToNull(bytes[15]),
  };
}

/** Decodes 0x003A. */
export function decodeSummaryDetail(bytes: Uint8Array): MonitorSummaryDetail {
  return {
    splitCount: bytes[7],
    calories: readUint16(bytes, 8),
    avgWatts: readUint16(bytes, 10),
    restDistanceM: readUint24(bytes, 12),
  };
}
