import { createRandom } from '../../dev/simulator/random';
import type { MonitorLink } from '../../src/services/monitor/MonitorLink';
import { getShortId } from '../../src/services/monitor/pm5/characteristics';

export const PACKET_FAULTS = ['truncated', 'repeated', 'reordered', 'random'] as const;
type PacketFault = (typeof PACKET_FAULTS)[number];

export interface FaultyLink extends MonitorLink {
  /** From now on, gives each notification one of `faults` with the probability `rate`. */
  injectFaults(faults: readonly PacketFault[], rate: number): void;
  /** From now on, loses every notification of these characteristics, given by their short ids. */
  dropCharacteristics(shortIds: string[]): void;
  getFaultCount(): number;
}

const MAX_PACKET_LENGTH = 24;
/** A reordered packet is overtaken by at most this many others. */
const MAX_DELAY_COUNT = 6;

export function createFaultyLink(link: MonitorLink, seed: number): FaultyLink {
  const getRandom = createRandom(seed);
  const getRandomIndex = (length: number): number => Math.floor(getRandom() * length);
  let injected = { faults: [] as readonly PacketFault[], rate: 0 };
  let droppedIds: string[] = [];
  let delayed: { remainingCount: number; deliver(): void }[] = [];
  let faultCount = 0;

  function deliverWithFault(bytes: Uint8Array, listener: (bytes: Uint8Array) => void): void {
    faultCount++;
    switch (injected.faults[getRandomIndex(injected.faults.length)]) {
      case 'truncated':
        return listener(bytes.slice(0, getRandomIndex(bytes.length)));
      case 'repeated':
        listener(bytes);
        return listener(bytes);
      case 'reordered':
        delayed.push({
          remainingCount: 1 + getRandomIndex(MAX_DELAY_COUNT),
          deliver: () => listener(bytes),
        });
        return;
      case 'random': {
        const length = getRandom() < 0.8 ? bytes.length : getRandomIndex(MAX_PACKET_LENGTH);
        return listener(Uint8Array.from({ length }, () => getRandomIndex(256)));
      }
    }
  }

  function deliverOvertaken(): void {
    const due = delayed.filter(packet => packet.remainingCount-- === 0);
    delayed = delayed.filter(packet => !due.includes(packet));
    due.forEach(packet => packet.deliver());
  }

  return {
    ...link,
    connect: async (id, options) => {
      const connection = await link.connect(id, options);
      return {
        ...connection,
        subscribe: (uuid, listener) =>
          connection.subscribe(uuid, bytes => {
            if (droppedIds.includes(getShortId(uuid))) {
              return;
            }
            if (getRandom() < injected.rate) {
              deliverWithFault(bytes, listener);
            } else {
              listener(bytes);
            }
            deliverOvertaken();
          }),
      };
    },
    injectFaults: (faults, rate) => {
      injected = { faults, rate };
    },
    dropCharacteristics: shortIds => {
      droppedIds = shortIds;
    },
    getFaultCount: () => faultCount,
  };
}
