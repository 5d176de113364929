import { CHARACTERISTIC } from '../../src/services/monitor/pm5/characteristics';
import { DURATION_TYPE, INTERVAL_TYPE, WORKOUT_STATE } from '../../src/services/monitor/pm5/enums';
import { getStrokeDurationSec } from './athlete';
import { invertPace } from './machines';
import {
  computeAverages,
  encodeElapsedTime,
  encodeModelCode,
  encodeTimeAndDistance,
  encodeUint16,
  encodeUint24,
  encodeUint8,
  type Notification,
  type PacketSource,
} from './packetFields';
import { getStep, JUST_ROW } from './program';
import { TERMINATION_MS } from './workoutEngine';
import { addCounters, sumResults, type Counters, type WorkoutState } from './workoutState';

/** Shorter than the usual status interval, so that the state is sometimes skipped. */
const WORK_TO_REST_MS = 300;
const END_STATE_MS = 1_500;
const STALE_COUNTERS_MS = 600;
/** Real monitors transmit a current pace that is this much slower than their speed. */
const CURRENT_PACE_BIAS_SEC = 0.45;
const STROKE_STATE = { stopped: 0, drive: 2, recovery: 4 };

function getStateCode({ program, stage, stageTimeMs, stepIndex }: WorkoutState): number {
  const goalType = getStep(program, stepIndex)?.type ?? 'time';
  switch (stage) {
    case 'waiting':
      return WORKOUT_STATE.waiting;
    case 'work':
      return program.split === null ? WORKOUT_STATE[`${goalType}Work`] : WORKOUT_STATE.row;
    case 'rest':
      return WORKOUT_STATE[
        stageTimeMs < WORK_TO_REST_MS ? (`${goalType}WorkToRest` as const) : 'rest'
      ];
    case 'finished':
      return stageTimeMs < END_STATE_MS ? WORKOUT_STATE.end : WORKOUT_STATE.logged;
    case 'terminated':
      return stageTimeMs < TERMINATION_MS / 2 ? WORKOUT_STATE.terminate : WORKOUT_STATE.rearm;
  }
}

function getDisplayedCounters(workout: WorkoutState): Counters {
  const isJustProgrammed =
    workout.stage === 'waiting' &&
    workout.stageTimeMs < STALE_COUNTERS_MS &&
    workout.program.workoutType !== JUST_ROW.workoutType;
  return isJustProgrammed ? workout.staleCounters : workout.counters;
}

function getStrokeState({ athlete, machine }: PacketSource): number {
  if (athlete.strokeTimeSec === null) {
    return STROKE_STATE.stopped;
  }
  const driveTimeSec = getStrokeDurationSec(athlete) * machine.driveFraction;
  return athlete.strokeTimeSec < driveTimeSec ? STROKE_STATE.drive : STROKE_STATE.recovery;
}

function encodeGeneralStatus(source: PacketSource, counters: Counters): number[] {
  const { workout, athlete, machine } = source;
  const goal = getStep(workout.program, workout.stepIndex) ?? { type: 'distance', value: 0 };
  const isDragMeasured = workout.counters.strokeCount > 1 || workout.results.length > 0;
  return [
    ...encodeTimeAndDistance(counters),
    workout.program.workoutType,
    workout.stage === 'rest' ? INTERVAL_TYPE.rest : INTERVAL_TYPE[goal.type],
    getStateCode(workout),
    athlete.strokeTimeSec === null ? 0 : 1,
    getStrokeState(source),
    ...encodeUint24(sumResults(workout).distanceM),
    ...encodeUint24(goal.type === 'time' ? goal.value * 100 : goal.value),
    DURATION_TYPE[goal.type],
    isDragMeasured ? machine.dragFactor : 0,
  ];
}

function encodeReadings(source: PacketSource, counters: Counters): number[] {
  const { workout, athlete, machine } = source;
  const { speedMps, spm } = workout.stage === 'waiting' ? { speedMps: 0, spm: 0 } : athlete;
  const paceBiasSec = machine.type === 'bike' || speedMps === 0 ? 0 : CURRENT_PACE_BIAS_SEC;
  const openSplit = addCounters(workout.counters, workout.splitStart, -1);
  const workTotal = addCounters(sumResults(workout), openSplit, workout.stage === 'work' ? 1 : 0);
  const rest = workout.stage === 'rest' ? workout.results[workout.results.length - 1] : null;
  const restSec = getStep(workout.program, workout.stepIndex)?.restSec ?? 0;
  return [
    ...encodeElapsedTime(counters),
    ...encodeUint16(Math.round(speedMps * 1000)),
    ...encodeUint8(Math.round(spm)),
    ...encodeUint8(source.heartRate),
    ...encodeUint16((invertPace(speedMps, machine) + paceBiasSec) * 100),
    ...encodeUint16(computeAverages(workTotal, machine).paceSec * 100),
    ...encodeUint16(rest?.restDistanceM ?? 0),
    ...encodeUint24((restSec - (rest?.restSec ?? 0)) * 100),
    ...encodeModelCode(source),
  ];
}

function encodeProgress({ workout, machine }: PacketSource, counters: Counters): number[] {
  const openSplit = addCounters(workout.counters, workout.splitStart, -1);
  const splitAverages = computeAverages(openSplit, machine);
  const latestResults = [...workout.results].reverse();
  return [
    ...encodeElapsedTime(counters),
    ...encodeUint8(workout.results.length),
    ...encodeUint16(computeAverages(workout.counters, machine).watts),
    ...encodeUint16(workout.counters.calories),
    ...encodeUint16(splitAverages.paceSec * 100),
    ...encodeUint16(splitAverages.watts),
    ...encodeUint16(openSplit.calories),
    ...encodeUint24((latestResults.find(({ type }) => type === 'distance')?.timeSec ?? 0) * 100),
    ...encodeUint24(latestResults.find(({ type }) => type === 'time')?.distanceM ?? 0),
  ];
}

export function encodeStatusUpdate(source: PacketSource): Notification[] {
  const { workout, isOldFirmware } = source;
  const counters = getDisplayedCounters(workout);
  const general = {
    characteristic: CHARACTERISTIC.generalStatus,
    bytes: encodeGeneralStatus(source, counters),
  };
  const isGeneralAlone =
    workout.stage === 'terminated' ||
    (isOldFirmware && getStateCode(workout) === WORKOUT_STATE.end);
  if (isGeneralAlone) {
    return [general];
  }
  return [
    general,
    { characteristic: CHARACTERISTIC.readingsStatus, bytes: encodeReadings(source, counters) },
    { characteristic: CHARACTERISTIC.progressStatus, bytes: encodeProgress(source, counters) },
  ];
}
