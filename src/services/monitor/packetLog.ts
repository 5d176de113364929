import type { CapturePacket } from './capture';

/** About 2 MB as a capture: an hour at the status rate of the recordings. */
export const MAX_PACKET_COUNT = 24_000;

interface PacketLog {
  append(packet: CapturePacket): void;
  /** Oldest first. */
  listPackets(): CapturePacket[];
  clear(): void;
}

/** A ring buffer of the latest packets. */
export function createPacketLog(): PacketLog {
  let packets: CapturePacket[] = [];
  let nextIndex = 0;
  return {
    append: packet => {
      packets[nextIndex] = packet;
      nextIndex = (nextIndex + 1) % MAX_PACKET_COUNT;
    },
    listPackets: () => [...packets.slice(nextIndex), ...packets.slice(0, nextIndex)],
    clear: () => {
      packets = [];
      nextIndex = 0;
    },
  };
}
