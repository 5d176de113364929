import type { MonitorStroke, StrokeDrive } from '../monitorEvents';
import { NEWTONS_PER_POUND_FORCE, readTimeTenths, readUint16, readUint24 } from './fields';

export interface CountedDrive {
  strokeCount: number;
  drive: StrokeDrive;
}

function convertToNewtons(poundsForce: number): number {
  return Math.round(poundsForce * NEWTONS_PER_POUND_FORCE);
}

/** Decodes 0x0035. */
export function decodeStrokeDrive(bytes: Uint8Array): CountedDrive {
  return {
    strokeCount: readUint16(bytes, 18),
    drive: {
      distanceDm: readUint24(bytes, 3),
      driveLengthCm: bytes[6],
      driveTimeMs: bytes[7] * 10,
      strokeDistanceCm: readUint16(bytes, 10),
      peakForceN: convertToNewtons(readUint16(bytes, 12) / 10),
      avgForceN: convertToNewtons(readUint16(bytes, 14) / 10),
    },
  };
}

/** Decodes 0x0036 and joins `lastDrive` if that belongs to the same stroke. */
export function decodeStroke(bytes: Uint8Array, lastDrive: CountedDrive | null): MonitorStroke {
  const strokeCount = readUint16(bytes, 7);
  return {
    strokeCount,
    elapsedTenths: readTimeTenths(bytes, 0),
    watts: readUint16(bytes, 3),
    caloriesPerHour: readUint16(bytes, 5),
    drive: lastDrive?.strokeCount === strokeCount ? lastDrive.drive : null,
  };
}

/** Returns a function that takes each 0x003D packet and returns the curve that it completes. */
export function createForceCurveAssembler(): (bytes: Uint8Array) => number[] | null {
  let forcesN: number[] = [];
  let expectedSequenceNumber = 0;

  return bytes => {
    const packetCount = bytes[0] >> 4;
    const sampleCount = bytes[0] & 0x0f;
    const sequenceNumber = bytes[1];
    if (sequenceNumber === 0) {
      forcesN = [];
      expectedSequenceNumber = 0;
    }
    if (sequenceNumber !== expectedSequenceNumber || bytes.length < 2 + sampleCount * 2) {
      expectedSequenceNumber = 0;
      return null;
    }
    for (let index = 0; index < sampleCount; index += 1) {
      forcesN.push(convertToNewtons(readUint16(bytes, 2 + index * 2)));
    }
    const isComplete = sequenceNumber === packetCount - 1;
    expectedSequenceNumber = isComplete ? 0 : sequenceNumber + 1;
    return isComplete ? forcesN : null;
  };
}
