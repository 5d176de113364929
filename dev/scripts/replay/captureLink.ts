import type { CapturePacket } from '../../../src/services/monitor/capture';
import type { MonitorLink } from '../../../src/services/monitor/MonitorLink';
import { CHARACTERISTIC, getShortId } from '../../../src/services/monitor/pm5/characteristics';

interface CaptureLink {
  link: MonitorLink;
  /** Delivers `packet` if the app is connected and has subscribed to its characteristic. */
  notify(packet: CapturePacket): void;
  /** Loses the link. It accepts only one connection, so it never returns. */
  loseLink(): void;
}

/** Creates a link to a monitor that has the characteristics which occur in `packets`. */
export function createCaptureLink(packets: CapturePacket[]): CaptureLink {
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  let hasConnected = false;
  let onLinkLost: (() => void) | null = null;

  function findPacket(uuid: string): CapturePacket | undefined {
    return packets.find(packet => !packet.isWrite && packet.characteristic === getShortId(uuid));
  }

  function closeConnection(): void {
    listeners.clear();
    onLinkLost = null;
  }

  const link: MonitorLink = {
    getState: async () => 'ready',
    requestAccess: async () => 'ready',
    subscribeToState: () => () => undefined,
    openSystemSettings: async () => undefined,
    startScan: () => () => undefined,
    connect: async (_id, options) => {
      if (hasConnected) {
        throw new Error('The capture has ended');
      }
      hasConnected = true;
      onLinkLost = options.onLinkLost;
      return {
        hasCharacteristic: uuid =>
          getShortId(uuid) === CHARACTERISTIC.generalStatus || findPacket(uuid) !== undefined,
        read: async uuid => findPacket(uuid)?.bytes ?? new Uint8Array(),
        write: async () => undefined,
        subscribe: (uuid, listener) => listeners.set(getShortId(uuid), listener),
        disconnect: async () => closeConnection(),
      };
    },
  };

  return {
    link,
    notify: packet => listeners.get(packet.characteristic)?.(packet.bytes),
    loseLink: () => {
      const notifyOfLoss = onLinkLost;
      closeConnection();
      notifyOfLoss?.();
    },
  };
}
