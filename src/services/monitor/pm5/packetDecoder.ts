import type { MonitorEvent, StatusProgress, StatusReadings } from '../monitorEvents';
import { CHARACTERISTIC } from './characteristics';
import { decodeMachine } from './enums';
import { readTimeTenths } from './fields';
import {
  decodeSplit,
  decodeSplitDetail,
  decodeSummary,
  decodeSummaryDetail,
} from './resultPackets';
import {
  decodeGeneralStatus,
  decodeProgress,
  decodeReadings,
  readModelCode,
  type GeneralStatus,
} from './statusPackets';
import {
  createForceCurveAssembler,
  decodeStroke,
  decodeStrokeDrive,
  type CountedDrive,
} from './strokePackets';

/** The packets of one status update carry the same elapsed time, within this tolerance. */
const STATUS_TOLERANCE_TENTHS = 1;

type SkipReason = 'unknownCharacteristic' | 'tooShort' | 'invalidValue';

interface SkippedPacket {
  characteristic: string;
  byteCount: number;
  reason: SkipReason;
}

interface PacketHandler {
  /** Firmware versions differ in length, so further bytes are ignored. */
  minLength: number;
  /** Returns null for a packet whose content is invalid. */
  decode(bytes: Uint8Array): MonitorEvent[] | null;
}

/** Takes the short id of a characteristic and its value; returns the events that it completes. */
type PacketDecoder = (characteristic: string, bytes: Uint8Array) => MonitorEvent[];

/** Creates the decoder for one connection. It does no I/O and never throws. */
export function createPacketDecoder(onSkip: (packet: SkippedPacket) => void): PacketDecoder {
  const assembleForceCurve = createForceCurveAssembler();
  let machine = decodeMachine(null);
  let readings: StatusReadings | null = null;
  let pending: { general: GeneralStatus; isEmitted: boolean } | null = null;
  let lastDrive: CountedDrive | null = null;

  function createStatus(general: GeneralStatus, progress: StatusProgress | null): MonitorEvent {
    return { type: 'status', status: { ...general, machine, readings, progress } };
  }

  function flushPendingStatus(): MonitorEvent[] {
    const events = pending && !pending.isEmitted ? [createStatus(pending.general, null)] : [];
    pending = null;
    return events;
  }

  function decodeGeneralPacket(bytes: Uint8Array): MonitorEvent[] | null {
    const general = decodeGeneralStatus(bytes);
    if (general.phase === 'unknown') {
      return null;
    }
    const events = flushPendingStatus();
    // A final state often arrives without the other two packets, so it is not held back.
    const isFinal = ['finished', 'terminated', 'resetting'].includes(general.phase);
    pending = { general, isEmitted: isFinal };
    return isFinal ? [...events, createStatus(general, null)] : events;
  }

  function decodeReadingsPacket(bytes: Uint8Array): MonitorEvent[] {
    machine = decodeMachine(readModelCode(bytes) ?? machine.modelCode);
    readings = decodeReadings(bytes, machine.type);
    return [];
  }

  function decodeProgressPacket(bytes: Uint8Array): MonitorEvent[] {
    const general = pending?.general;
    const elapsedTenths = readTimeTenths(bytes, 0);
    if (!general || Math.abs(general.elapsedTenths - elapsedTenths) > STATUS_TOLERANCE_TENTHS) {
      return flushPendingStatus();
    }
    pending = null;
    return [createStatus(general, decodeProgress(bytes))];
  }

  const handlers: Record<string, PacketHandler> = {
    [CHARACTERISTIC.machineType]: {
      minLength: 1,
      decode: bytes => {
        machine = decodeMachine(machine.modelCode ?? bytes[0]);
        return [];
      },
    },
    [CHARACTERISTIC.generalStatus]: { minLength: 19, decode: decodeGeneralPacket },
    [CHARACTERISTIC.readingsStatus]: { minLength: 16, decode: decodeReadingsPacket },
    [CHARACTERISTIC.progressStatus]: { minLength: 20, decode: decodeProgressPacket },
    // Sent twice per stroke, so the stroke event waits for the power packet.
    [CHARACTERISTIC.strokeDrive]: {
      minLength: 20,
      decode: bytes => {
        lastDrive = decodeStrokeDrive(bytes);
        return [];
      },
    },
    [CHARACTERISTIC.strokePower]: {
      minLength: 15,
      decode: bytes => {
        const stroke = decodeStroke(bytes, lastDrive);
        return stroke.strokeCount === 0 ? [] : [{ type: 'stroke', stroke }];
      },
    },
    [CHARACTERISTIC.forceCurve]: {
      minLength: 2,
      decode: bytes => {
        const forcesN = assembleForceCurve(bytes);
        return forcesN === null ? [] : [{ type: 'forceCurve', forcesN }];
      },
    },
    [CHARACTERISTIC.split]: {
      minLength: 18,
      decode: bytes => {
        const split = decodeSplit(bytes);
        return split.index < 0 ? null : [{ type: 'split', split }];
      },
    },
    [CHARACTERISTIC.splitDetail]: {
      minLength: 18,
      decode: bytes => {
        const detail = decodeSplitDetail(bytes, machine.type);
        return detail.index < 0 ? null : [{ type: 'splitDetail', detail }];
      },
    },
    [CHARACTERISTIC.summary]: {
      minLength: 20,
      decode: bytes => [{ type: 'summary', summary: decodeSummary(bytes, machine.type) }],
    },
    [CHARACTERISTIC.summaryDetail]: {
      minLength: 19,
      decode: bytes => [{ type: 'summaryDetail', detail: decodeSummaryDetail(bytes) }],
    },
  };
  const handlersById = new Map(Object.entries(handlers));

  return (characteristic, bytes) => {
    function skipPacket(reason: SkipReason): MonitorEvent[] {
      onSkip({ characteristic, byteCount: bytes.length, reason });
      return [];
    }
    const handler = handlersById.get(characteristic);
    if (handler === undefined) {
      return skipPacket('unknownCharacteristic');
    }
    if (bytes.length < handler.minLength) {
      return skipPacket('tooShort');
    }
    return handler.decode(bytes) ?? skipPacket('invalidValue');
  };
}
