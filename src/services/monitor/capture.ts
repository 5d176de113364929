import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** One Bluetooth packet of a capture, which is a JSON Lines file with one packet per line. */
export interface CapturePacket {
  timeMs: number;
  /** Short id, such as `0031`. */
  characteristic: string;
  bytes: Uint8Array;
  /** True from the app to the monitor. */
  isWrite: boolean;
}

const lineSchema = z.object({
  time_ms: z.number().nonnegative(),
  characteristic: z.string().regex(/^[0-9a-f]{4}$/i),
  hex: z.string().regex(/^([0-9a-f]{2})*$/i),
  direction: z.string().optional(),
});

function parseLine(line: string, lineNumber: number): CapturePacket {
  try {
    const fields = lineSchema.parse(JSON.parse(line));
    return {
      timeMs: fields.time_ms,
      characteristic: fields.characteristic.toLowerCase(),
      bytes: hexToBytes(fields.hex),
      isWrite: fields.direction === 'write',
    };
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? `invalid ${error.issues[0].path.join('.') || 'value'}`
        : 'not JSON';
    throw new Error(`Line ${lineNumber} is not a capture packet: ${cause}`);
  }
}

/** Throws an error that names the first invalid line. */
export function parseCapture(text: string): CapturePacket[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .flatMap((line, index) => (line === '' ? [] : [parseLine(line, index + 1)]));
}

/** Writes times relative to the first packet. */
export function formatCapture(packets: CapturePacket[]): string {
  return packets
    .map(packet => {
      const fields = {
        time_ms: Math.round(packet.timeMs - packets[0].timeMs),
        characteristic: packet.characteristic,
        hex: bytesToHex(packet.bytes),
        direction: packet.isWrite ? 'write' : undefined,
      };
      return `${JSON.stringify(fields)}\n`;
    })
    .join('');
}
