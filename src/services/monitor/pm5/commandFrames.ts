import type { Goal, Interval } from '../../../domain/exercise';
import { getPaceDistanceM } from '../../../domain/pace';
import type { MachineType } from '../../../domain/workout';
import { encodeFrame, MAX_FRAME_LENGTH } from './csafe';
import { DURATION_TYPE, INTERVAL_TYPE, WORKOUT_TYPE } from './enums';

export const CONFIGURATION_WRAPPER = 0x76;

export const COMMAND = {
  setWorkoutType: 0x01,
  setWorkoutDuration: 0x03,
  setRestDuration: 0x04,
  setSplitDuration: 0x05,
  setTargetPace: 0x06,
  setScreenState: 0x13,
  configureWorkout: 0x14,
  setIntervalType: 0x17,
  setIntervalIndex: 0x18,
} as const;

export const SCREEN_VALUE = { showWorkout: 1, terminate: 2 } as const;
const WORKOUT_SCREEN_TYPE = 1;

const PREFERRED_SPLIT_COUNT = 6;
/** Ascending, from the monitor's smallest split to one that suits its longest piece. */
const SPLIT_SIZES = {
  distance: [100, 200, 250, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000],
  time: [20, 30, 60, 120, 240, 300, 600, 1200, 1800, 3600, 5400],
};

function encodeCommand(id: number, data: number[]): number[] {
  return [id, data.length, ...data];
}

/** Command values are big-endian, unlike notifications. */
function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >>> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

function encodeDuration({ type, value }: Goal): number[] {
  return [DURATION_TYPE[type], ...encodeInteger(type === 'time' ? value * 100 : value, 4)];
}

function encodeScreenCommand(value: number): number[] {
  return encodeCommand(COMMAND.setScreenState, [WORKOUT_SCREEN_TYPE, value]);
}

function encodeCommandFrame(commands: number[]): Uint8Array {
  return encodeFrame(encodeCommand(CONFIGURATION_WRAPPER, commands));
}

export function buildTerminateFrame(): Uint8Array {
  return encodeCommandFrame(encodeScreenCommand(SCREEN_VALUE.terminate));
}

/** Returns a round split size, in the unit of `goal`, that the monitor accepts for it. */
export function chooseSplitSize({ type, value }: Goal): number {
  const sizes = SPLIT_SIZES[type];
  return sizes.find(size => value / size <= PREFERRED_SPLIT_COUNT) ?? sizes[sizes.length - 1];
}

export function buildPieceFrame(goal: Goal, splitSize: number): Uint8Array {
  return encodeCommandFrame([
    ...encodeCommand(COMMAND.setWorkoutType, [WORKOUT_TYPE[goal.type]]),
    ...encodeCommand(COMMAND.setWorkoutDuration, encodeDuration(goal)),
    ...encodeCommand(COMMAND.setSplitDuration, encodeDuration({ ...goal, value: splitSize })),
    ...encodeCommand(COMMAND.configureWorkout, [1]),
    ...encodeScreenCommand(SCREEN_VALUE.showWorkout),
  ]);
}

function encodeInterval(interval: Interval, index: number, machineType: MachineType): number[] {
  const targetPaceHundredths =
    ((interval.targetPace500Tenths ?? 0) * getPaceDistanceM('machine', machineType)) / 50;
  return [
    ...encodeCommand(COMMAND.setIntervalIndex, [index]),
    ...(index === 0 ? encodeCommand(COMMAND.setWorkoutType, [WORKOUT_TYPE.variableIntervals]) : []),
    ...encodeCommand(COMMAND.setIntervalType, [INTERVAL_TYPE[interval.type]]),
    ...encodeCommand(COMMAND.setWorkoutDuration, encodeDuration(interval)),
    ...encodeCommand(COMMAND.setRestDuration, encodeInteger(interval.restSec, 2)),
    ...encodeCommand(COMMAND.setTargetPace, encodeInteger(targetPaceHundredths, 4)),
    ...encodeCommand(COMMAND.configureWorkout, [1]),
  ];
}

/** Packs whole intervals into as few frames as their stuffed length allows. */
export function buildIntervalFrames(intervals: Interval[], machineType: MachineType): Uint8Array[] {
  const frames: Uint8Array[] = [];
  let commands: number[] = [];
  intervals.forEach((interval, index) => {
    const isLast = index === intervals.length - 1;
    const block = [
      ...encodeInterval(interval, index, machineType),
      ...(isLast ? encodeScreenCommand(SCREEN_VALUE.showWorkout) : []),
    ];
    if (encodeCommandFrame([...commands, ...block]).length > MAX_FRAME_LENGTH) {
      frames.push(encodeCommandFrame(commands));
      commands = [];
    }
    commands.push(...block);
  });
  return [...frames, encodeCommandFrame(commands)];
}
