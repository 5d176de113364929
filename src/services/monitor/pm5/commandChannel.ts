import { createEmitter, type Emitter } from '../../../utils/emitter';
import { waitFor, type Clock } from '../../platform/Clock';
import { MonitorCommandError } from '../MonitorCommandError';
import type { MonitorStatus } from '../monitorEvents';
import { createFrameAssembler, RESPONSE_ERROR_MASK, splitIntoWrites } from './csafe';

/** The first response after connecting can take 1.9 s. */
const RESPONSE_TIMEOUT_MS = 5_000;
const FRAME_GAP_MS = 50;

/** The caller awaits each frame before it sends the next. Closing rejects every pending call. */
export interface CommandChannel {
  /** Resolves when the monitor has acknowledged `frame`. */
  sendFrame(frame: Uint8Array): Promise<void>;
  /** Resolves to the next status that matches, or to null after `timeoutMs`. */
  waitForStatus(
    isMatch: (status: MonitorStatus) => boolean,
    timeoutMs: number,
  ): Promise<MonitorStatus | null>;
  receiveResponseChunk(chunk: Uint8Array): void;
  receiveStatus(status: MonitorStatus): void;
  close(): void;
}

export function createCommandChannel(
  clock: Clock,
  write: (chunk: Uint8Array) => Promise<void>,
): CommandChannel {
  const assembleFrames = createFrameAssembler();
  const responses = createEmitter<number[]>();
  const statuses = createEmitter<MonitorStatus>();
  const failures = createEmitter<MonitorCommandError>();
  let closeError: MonitorCommandError | null = null;

  function waitForEvent<Event>(
    source: Emitter<Event>,
    isMatch: (event: Event) => boolean,
    timeoutMs: number,
  ): Promise<Event | null> {
    if (closeError !== null) {
      return Promise.reject(closeError);
    }
    const cleanups: (() => void)[] = [];
    return new Promise<Event | null>((resolve, reject) => {
      cleanups.push(
        source.subscribe(event => isMatch(event) && resolve(event)),
        failures.subscribe(reject),
        clock.startTimer(() => resolve(null), timeoutMs),
      );
    }).finally(() => cleanups.forEach(cleanUp => cleanUp()));
  }

  async function writeFrame(frame: Uint8Array): Promise<void> {
    try {
      for (const chunk of splitIntoWrites(frame)) {
        await write(chunk);
      }
    } catch (error) {
      failures.emit(new MonitorCommandError('linkLost', `Write failed: ${String(error)}`));
    }
  }

  return {
    sendFrame: async frame => {
      await waitFor(clock, FRAME_GAP_MS);
      const pendingResponse = waitForEvent(responses, () => true, RESPONSE_TIMEOUT_MS);
      if (closeError === null) {
        void writeFrame(frame);
      }
      const response = await pendingResponse;
      if (response === null) {
        throw new MonitorCommandError('timeout', `No response within ${RESPONSE_TIMEOUT_MS} ms`);
      }
      if ((response[0] & RESPONSE_ERROR_MASK) !== 0) {
        throw new MonitorCommandError('rejected', `Response status 0x${response[0].toString(16)}`);
      }
    },
    waitForStatus: (isMatch, timeoutMs) => waitForEvent(statuses, isMatch, timeoutMs),
    receiveResponseChunk: chunk => assembleFrames(chunk).forEach(responses.emit),
    receiveStatus: statuses.emit,
    close: () => {
      closeError = new MonitorCommandError('linkLost', 'The connection has ended');
      failures.emit(closeError);
    },
  };
}
