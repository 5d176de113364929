const START_FLAG = 0xf1;
const STOP_FLAG = 0xf2;
const STUFFING_FLAG = 0xf3;
const FIRST_RESERVED_BYTE = 0xf0;

/** Including both flags, the checksum and stuffing. */
export const MAX_FRAME_LENGTH = 120;
export const MAX_WRITE_LENGTH = 20;
/** The bits of a response's first byte that are 0 on success. */
export const RESPONSE_ERROR_MASK = 0x30;

function computeChecksum(contents: number[]): number {
  return contents.reduce((checksum, byte) => checksum ^ byte, 0);
}

function stuffByte(byte: number): number[] {
  const isReserved = byte >= FIRST_RESERVED_BYTE && byte <= STUFFING_FLAG;
  return isReserved ? [STUFFING_FLAG, byte - FIRST_RESERVED_BYTE] : [byte];
}

export function encodeFrame(contents: number[]): Uint8Array {
  const stuffedBytes = [...contents, computeChecksum(contents)].flatMap(stuffByte);
  return Uint8Array.from([START_FLAG, ...stuffedBytes, STOP_FLAG]);
}

export function splitIntoWrites(frame: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(frame.length / MAX_WRITE_LENGTH) }, (_, index) =>
    frame.slice(index * MAX_WRITE_LENGTH, (index + 1) * MAX_WRITE_LENGTH),
  );
}

/**
 * Returns a function that takes consecutive chunks and returns the contents of the frames that
 * each completes. A frame with a wrong checksum is discarded.
 */
export function createFrameAssembler(): (chunk: Uint8Array) => number[][] {
  let unstuffedBytes: number[] | null = null;
  let isAfterStuffingFlag = false;

  return chunk => {
    const frames: number[][] = [];
    for (const byte of chunk) {
      if (byte === START_FLAG) {
        unstuffedBytes = [];
      } else if (byte === STOP_FLAG) {
        // The XOR of the contents and a correct checksum is 0.
        if (unstuffedBytes && unstuffedBytes.length > 1 && computeChecksum(unstuffedBytes) === 0) {
          frames.push(unstuffedBytes.slice(0, -1));
        }
        unstuffedBytes = null;
      } else if (byte !== STUFFING_FLAG) {
        unstuffedBytes?.push(isAfterStuffingFlag ? FIRST_RESERVED_BYTE + byte : byte);
      }
      isAfterStuffingFlag = byte === STUFFING_FLAG;
    }
    return frames;
  };
}
