import type { MachineType, WorkoutStructure } from '../../../domain/workout';
import type { Machine, MonitorPhase } from '../monitorEvents';

export const WORKOUT_TYPE = {
  justRowNoSplits: 0,
  justRow: 1,
  distanceNoSplits: 2,
  distance: 3,
  timeNoSplits: 4,
  time: 5,
  timeIntervals: 6,
  distanceIntervals: 7,
  variableIntervals: 8,
  undefinedRestIntervals: 9,
  calories: 10,
  wattMinutes: 11,
  calorieIntervals: 12,
} as const;

export const WORKOUT_STATE = {
  waiting: 0,
  row: 1,
  countdown: 2,
  rest: 3,
  timeWork: 4,
  distanceWork: 5,
  restToTimeWork: 6,
  restToDistanceWork: 7,
  timeWorkToRest: 8,
  distanceWorkToRest: 9,
  end: 10,
  terminate: 11,
  logged: 12,
  rearm: 13,
} as const;

export const INTERVAL_TYPE = { time: 0, distance: 1, rest: 2, undefinedRest: 5 } as const;

export const DURATION_TYPE = { time: 0x00, calories: 0x40, distance: 0x80 } as const;

const STRUCTURES: Partial<Record<number, WorkoutStructure>> = {
  [WORKOUT_TYPE.justRowNoSplits]: 'open',
  [WORKOUT_TYPE.justRow]: 'open',
  [WORKOUT_TYPE.distanceNoSplits]: 'distance',
  [WORKOUT_TYPE.distance]: 'distance',
  [WORKOUT_TYPE.timeNoSplits]: 'time',
  [WORKOUT_TYPE.time]: 'time',
  [WORKOUT_TYPE.timeIntervals]: 'intervals',
  [WORKOUT_TYPE.distanceIntervals]: 'intervals',
  [WORKOUT_TYPE.variableIntervals]: 'intervals',
  [WORKOUT_TYPE.undefinedRestIntervals]: 'intervals',
  [WORKOUT_TYPE.calories]: 'calories',
  [WORKOUT_TYPE.wattMinutes]: 'open',
  [WORKOUT_TYPE.calorieIntervals]: 'intervals',
};

const PHASES: Partial<Record<number, MonitorPhase>> = {
  [WORKOUT_STATE.waiting]: 'idle',
  [WORKOUT_STATE.row]: 'work',
  [WORKOUT_STATE.countdown]: 'idle',
  [WORKOUT_STATE.rest]: 'rest',
  [WORKOUT_STATE.timeWork]: 'work',
  [WORKOUT_STATE.distanceWork]: 'work',
  [WORKOUT_STATE.restToTimeWork]: 'rest',
  [WORKOUT_STATE.restToDistanceWork]: 'rest',
  // The interval count has already advanced in these two states.
  [WORKOUT_STATE.timeWorkToRest]: 'rest',
  [WORKOUT_STATE.distanceWorkToRest]: 'rest',
  [WORKOUT_STATE.end]: 'finished',
  [WORKOUT_STATE.terminate]: 'terminated',
  [WORKOUT_STATE.logged]: 'finished',
  [WORKOUT_STATE.rearm]: 'resetting',
};

const SKI_MODEL_CODES = [128, 143, 225];
const BIKE_MODEL_CODES = [192, 193, 194, 207, 226];

export function decodeStructure(workoutType: number): WorkoutStructure | null {
  return STRUCTURES[workoutType] ?? null;
}

export function decodePhase(workoutState: number): MonitorPhase {
  return PHASES[workoutState] ?? 'unknown';
}

function decodeMachineType(modelCode: number): MachineType {
  if (SKI_MODEL_CODES.includes(modelCode)) {
    return 'ski';
  }
  return BIKE_MODEL_CODES.includes(modelCode) ? 'bike' : 'rower';
}

export function decodeMachine(modelCode: number | null): Machine {
  return { type: modelCode === null ? 'rower' : decodeMachineType(modelCode), modelCode };
}
