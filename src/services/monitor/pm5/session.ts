import type { ConnectionLogType } from '../../../db/connectionLog';
import type { Exercise } from '../../../domain/exercise';
import type { Clock } from '../../platform/Clock';
import type { CapturePacket } from '../capture';
import type { MonitorEvent } from '../monitorEvents';
import type { MonitorLink } from '../MonitorLink';
import { CHARACTERISTIC, getUuid, STATUS_INTERVALS_MS } from './characteristics';
import { createCommandChannel } from './commandChannel';
import { buildTerminateFrame } from './commandFrames';
import { createPacketDecoder } from './packetDecoder';
import { programExercise } from './programming';

/** Covers service discovery. A pending attempt succeeds as soon as the monitor advertises. */
const CONNECT_TIMEOUT_MS = 10_000;
const FASTEST_STATUS_INTERVAL = STATUS_INTERVALS_MS.length - 1;

/** The serial number is never read, so that no diagnostics file can contain it. */
const READ_CHARACTERISTICS = [CHARACTERISTIC.firmwareRevision, CHARACTERISTIC.machineType];
const NOTIFYING_CHARACTERISTICS = [
  CHARACTERISTIC.response,
  CHARACTERISTIC.generalStatus,
  CHARACTERISTIC.readingsStatus,
  CHARACTERISTIC.progressStatus,
  CHARACTERISTIC.strokeDrive,
  CHARACTERISTIC.strokePower,
  CHARACTERISTIC.split,
  CHARACTERISTIC.splitDetail,
  CHARACTERISTIC.summary,
  CHARACTERISTIC.summaryDetail,
  CHARACTERISTIC.forceCurve,
];

interface SessionOptions {
  link: MonitorLink;
  monitorId: string;
  clock: Clock;
  onPacket(packet: CapturePacket): void;
  log(type: ConnectionLogType, detail: string): void;
}

interface SessionListener {
  onEvent(event: MonitorEvent): void;
  onLinkLost(): void;
}

/** One connection to a PM5. Commands run one after another. */
export interface MonitorSession {
  /** Subscribes to the monitor's notifications. */
  start(listener: SessionListener): void;
  terminateWorkout(): Promise<void>;
  programExercise(exercise: Exercise, onProgress: (fraction: number) => void): Promise<void>;
  close(): void;
}

export async function openSession(options: SessionOptions): Promise<MonitorSession> {
  const { link, monitorId, clock, onPacket, log } = options;
  const channel = createCommandChannel(clock, chunk => writePacket(CHARACTERISTIC.command, chunk));
  const loggedSkips = new Set<string>();
  const decodePacket = createPacketDecoder(({ characteristic, byteCount, reason }) => {
    const key = `0x${characteristic} ${reason}`;
    if (!loggedSkips.has(key)) {
      loggedSkips.add(key);
      log('packetSkipped', `${key}, ${byteCount} bytes`);
    }
  });
  let listener: SessionListener | null = null;
  let isOpen = true;
  let lastCommand: Promise<unknown> = Promise.resolve();

  const connection = await link.connect(monitorId, {
    timeoutMs: CONNECT_TIMEOUT_MS,
    onLinkLost: () => {
      if (isOpen) {
        isOpen = false;
        channel.close();
        listener?.onLinkLost();
      }
    },
  });

  function hasCharacteristic(characteristic: string): boolean {
    return connection.hasCharacteristic(getUuid(characteristic));
  }

  function logFailure(error: unknown): void {
    log('commandFailed', String(error));
  }

  function writePacket(characteristic: string, bytes: Uint8Array): Promise<void> {
    onPacket({ timeMs: clock.getMonotonicMs(), characteristic, bytes, isWrite: true });
    return connection.write(getUuid(characteristic), bytes);
  }

  function receivePacket(characteristic: string, bytes: Uint8Array): void {
    if (!isOpen) {
      return;
    }
    onPacket({ timeMs: clock.getMonotonicMs(), characteristic, bytes, isWrite: false });
    if (characteristic === CHARACTERISTIC.response) {
      channel.receiveResponseChunk(bytes);
    } else if (characteristic !== CHARACTERISTIC.firmwareRevision) {
      decodePacket(characteristic, bytes).forEach(dispatchEvent);
    }
  }

  function dispatchEvent(event: MonitorEvent): void {
    if (event.type === 'status') {
      channel.receiveStatus(event.status);
    }
    // The listener can close the session between two events of one packet.
    if (isOpen) {
      listener?.onEvent(event);
    }
  }

  function enqueueCommand(runCommand: () => Promise<void>): Promise<void> {
    const command = lastCommand.then(runCommand);
    lastCommand = command.catch(logFailure);
    return command;
  }

  function close(): void {
    if (isOpen) {
      isOpen = false;
      channel.close();
      connection.disconnect().catch(logFailure);
    }
  }

  if (!hasCharacteristic(CHARACTERISTIC.generalStatus)) {
    close();
    throw new Error(`The device has no characteristic 0x${CHARACTERISTIC.generalStatus}`);
  }
  for (const characteristic of READ_CHARACTERISTICS.filter(hasCharacteristic)) {
    await connection
      .read(getUuid(characteristic))
      .then(bytes => receivePacket(characteristic, bytes), logFailure);
  }
  if (!isOpen) {
    throw new Error('The link was lost while the device information was read');
  }

  return {
    start: sessionListener => {
      listener = sessionListener;
      for (const characteristic of NOTIFYING_CHARACTERISTICS.filter(hasCharacteristic)) {
        connection.subscribe(getUuid(characteristic), bytes =>
          receivePacket(characteristic, bytes),
        );
      }
      if (hasCharacteristic(CHARACTERISTIC.statusInterval)) {
        writePacket(CHARACTERISTIC.statusInterval, Uint8Array.of(FASTEST_STATUS_INTERVAL)).catch(
          logFailure,
        );
      }
    },
    terminateWorkout: () => enqueueCommand(() => channel.sendFrame(buildTerminateFrame())),
    programExercise: (exercise, onProgress) =>
      enqueueCommand(() => programExercise(channel, exercise, onProgress)),
    close,
  };
}
