import { CONFIGURATION_WRAPPER } from '../../src/services/monitor/pm5/commandFrames';
import {
  createFrameAssembler,
  encodeFrame,
  splitIntoWrites,
} from '../../src/services/monitor/pm5/csafe';
import { createCommandInterpreter, parseCommands } from './commandParser';
import { MACHINE_PROFILES } from './machines';
import type { SimulatorSettings } from './settings';
import type { SimulatedErg } from './simulatedErg';

const RESPONSE_STATUS = { ready: 0x01, rejected: 0x11, badFrame: 0x21 };
const TOGGLE_BIT = 0x80;

/** Takes one write to the command characteristic, and returns the notifications in response. */
export type CommandResponder = (chunk: Uint8Array) => Uint8Array[];

export function createCommandResponder(
  erg: SimulatedErg,
  getSettings: () => SimulatorSettings,
): CommandResponder {
  const assembleFrames = createFrameAssembler();
  const interpretCommands = createCommandInterpreter();
  let toggle = 0;

  function executeFrame(contents: number[]): number[] {
    const { commandMode, model } = getSettings();
    const commands = parseCommands(contents);
    if (commands === null) {
      return [RESPONSE_STATUS.badFrame];
    }
    const outcome = interpretCommands(commands, MACHINE_PROFILES[model]);
    if (commandMode === 'reject' || outcome.type === 'rejected') {
      return [RESPONSE_STATUS.rejected];
    }
    if (outcome.type === 'terminate') {
      erg.terminate();
    } else if (outcome.type === 'load' && commandMode !== 'discard') {
      erg.load(outcome.program);
    }
    const ids = commands.map(({ id }) => id);
    return [RESPONSE_STATUS.ready, CONFIGURATION_WRAPPER, ids.length, ...ids];
  }

  function respondToFrame(contents: number[]): Uint8Array[] {
    const [status, ...data] = executeFrame(contents);
    toggle ^= TOGGLE_BIT;
    const frame = encodeFrame([status | toggle, ...data]);
    return getSettings().isOldFirmware ? splitIntoWrites(frame) : [frame];
  }

  return chunk =>
    getSettings().commandMode === 'ignore' ? [] : assembleFrames(chunk).flatMap(respondToFrame);
}
