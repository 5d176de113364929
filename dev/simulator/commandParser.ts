import type { Goal, Interval } from '../../src/domain/exercise';
import { findStepsViolation } from '../../src/domain/monitorLimits';
import {
  COMMAND,
  CONFIGURATION_WRAPPER,
  SCREEN_VALUE,
} from '../../src/services/monitor/pm5/commandFrames';
import { encodeFrame, MAX_FRAME_LENGTH } from '../../src/services/monitor/pm5/csafe';
import { DURATION_TYPE, WORKOUT_TYPE } from '../../src/services/monitor/pm5/enums';
import { invertPace, type MachineProfile } from './machines';
import { JUST_ROW, type Program } from './program';

const MAX_SPLIT_COUNT = 50;
const SPLIT_RANGES = { distance: { min: 100, max: 60_000 }, time: { min: 20, max: 5400 } };

interface Command {
  id: number;
  data: number[];
}

type CommandOutcome =
  { type: 'accepted' | 'rejected' | 'terminate' } | { type: 'load'; program: Program };

/** Takes the commands of consecutive frames, which together can define one workout. */
type CommandInterpreter = (commands: Command[], machine: MachineProfile) => CommandOutcome;

interface Draft extends Program {
  intervalIndex: number;
  step: Interval;
}

/** Returns the commands inside the wrapper, or null if the frame is too long or malformed. */
export function parseCommands(contents: number[]): Command[] | null {
  const [wrapper, length, ...bytes] = contents;
  const isTooLong = encodeFrame(contents).length > MAX_FRAME_LENGTH;
  if (isTooLong || wrapper !== CONFIGURATION_WRAPPER || length !== bytes.length) {
    return null;
  }
  const commands: Command[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const end = offset + 2 + bytes[offset + 1];
    commands.push({ id: bytes[offset], data: bytes.slice(offset + 2, end) });
    offset = end;
  }
  return offset === bytes.length ? commands : null;
}

function readBigEndian(bytes: number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function readDuration([durationType, ...bytes]: number[]): Goal {
  return durationType === DURATION_TYPE.time
    ? { type: 'time', value: readBigEndian(bytes) / 100 }
    : { type: 'distance', value: readBigEndian(bytes) };
}

function readTargetPace(bytes: number[], machine: MachineProfile): number | null {
  const speedMps = invertPace(readBigEndian(bytes) / 100, machine);
  return speedMps === 0 ? null : Math.round(5000 / speedMps);
}

function createDraft(): Draft {
  return {
    workoutType: WORKOUT_TYPE.justRow,
    steps: [],
    split: null,
    intervalIndex: 0,
    step: { type: 'time', value: 0, restSec: 0, targetPace500Tenths: null },
  };
}

function isSplitValid({ split, step }: Draft): boolean {
  if (split === null) {
    return true;
  }
  const { min, max } = SPLIT_RANGES[split.type];
  return (
    split.type === step.type &&
    split.value >= Math.max(min, step.value / MAX_SPLIT_COUNT) &&
    split.value <= Math.min(max, step.value)
  );
}

function applyCommand(
  draft: Draft,
  { id, data }: Command,
  machine: MachineProfile,
): CommandOutcome {
  switch (id) {
    case COMMAND.setWorkoutType:
      draft.workoutType = data[0];
      break;
    case COMMAND.setIntervalIndex:
      draft.intervalIndex = data[0];
      return { type: data[0] <= draft.steps.length ? 'accepted' : 'rejected' };
    case COMMAND.setIntervalType:
      break;
    case COMMAND.setWorkoutDuration:
      draft.step = { ...draft.step, ...readDuration(data) };
      break;
    case COMMAND.setRestDuration:
      draft.step = { ...draft.step, restSec: readBigEndian(data) };
      break;
    case COMMAND.setTargetPace:
      draft.step = { ...draft.step, targetPace500Tenths: readTargetPace(data, machine) };
      break;
    case COMMAND.setSplitDuration:
      draft.split = readDuration(data);
      break;
    case COMMAND.configureWorkout:
      draft.steps[draft.intervalIndex] = draft.step;
      return {
        type:
          findStepsViolation(draft.steps) === null && isSplitValid(draft) ? 'accepted' : 'rejected',
      };
    case COMMAND.setScreenState: {
      const { workoutType, steps, split } = draft;
      return data[1] === SCREEN_VALUE.terminate
        ? { type: 'terminate' }
        : { type: 'load', program: steps.length > 0 ? { workoutType, steps, split } : JUST_ROW };
    }
    default:
      return { type: 'rejected' };
  }
  return { type: 'accepted' };
}

export function createCommandInterpreter(): CommandInterpreter {
  let draft = createDraft();
  return (commands, machine) => {
    for (const command of commands) {
      const outcome = applyCommand(draft, command, machine);
      if (outcome.type !== 'accepted') {
        draft = createDraft();
        return outcome;
      }
    }
    return { type: 'accepted' };
  };
}
