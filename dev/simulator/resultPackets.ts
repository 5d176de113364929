import { sum } from 'd3-array';
import { computeCaloriesPerHour } from '../../src/domain/pace';
import { CHARACTERISTIC } from '../../src/services/monitor/pm5/characteristics';
import { INTERVAL_TYPE } from '../../src/services/monitor/pm5/enums';
import { decodeHeartRate } from '../../src/services/monitor/pm5/fields';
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
import { sumResults } from './workoutState';

/** The app ignores the monitor's calendar. */
const LOG_DATE_AND_TIME = [0, 0, 0, 0];
/** Ending, average, minimum and maximum: real monitors send 0 even when a belt was worn. */
const SUMMARY_HEART_RATES = [0, 0, 0, 0];

export function encodeSplit(source: PacketSource, index: number): Notification[] {
  const { workout, machine } = source;
  const result = workout.results[index];
  const averages = computeAverages(result, machine);
  const split = [
    ...encodeTimeAndDistance(workout.counters),
    ...encodeUint24(result.timeSec * 10),
    ...encodeUint24(result.distanceM),
    ...encodeUint16(result.restSec),
    ...encodeUint16(result.restDistanceM),
    INTERVAL_TYPE[result.type],
    ...encodeUint8(index + 1),
  ];
  const detail = [
    ...encodeElapsedTime(workout.counters),
    ...encodeUint8(averages.spm),
    ...encodeUint8(decodeHeartRate(result.workHr) ?? 0),
    ...encodeUint8(decodeHeartRate(result.restHr) ?? 0),
    ...encodeUint16(averages.paceSec * 10),
    ...encodeUint16(result.calories),
    ...encodeUint16(computeCaloriesPerHour(averages.watts)),
    ...encodeUint16(averages.speedMps * 1000),
    ...encodeUint16(averages.watts),
    machine.dragFactor,
    ...encodeUint8(index + 1),
    ...encodeModelCode(source),
  ];
  return [
    { characteristic: CHARACTERISTIC.split, bytes: split },
    { characteristic: CHARACTERISTIC.splitDetail, bytes: detail },
  ];
}

export function encodeSummary({ workout, machine, isOldFirmware }: PacketSource): Notification[] {
  const { program, results } = workout;
  const total = sumResults(workout);
  const averages = computeAverages(total, machine);
  const summary = [
    ...LOG_DATE_AND_TIME,
    ...encodeTimeAndDistance(total),
    ...encodeUint8(averages.spm),
    ...SUMMARY_HEART_RATES,
    isOldFirmware ? 0 : machine.dragFactor,
    ...encodeUint8(0),
    program.workoutType,
    ...encodeUint16(averages.paceSec * 10),
  ];
  const detail = [
    ...LOG_DATE_AND_TIME,
    INTERVAL_TYPE[program.split?.type ?? 'time'],
    ...encodeUint16(program.split?.value ?? 0),
    ...encodeUint8(results.length),
    ...encodeUint16(total.calories),
    ...encodeUint16(averages.watts),
    ...encodeUint24(sum(results, result => result.restDistanceM)),
    ...encodeUint16(0),
    ...encodeUint16(computeCaloriesPerHour(averages.watts)),
  ];
  return [
    { characteristic: CHARACTERISTIC.summary, bytes: summary },
    { characteristic: CHARACTERISTIC.summaryDetail, bytes: detail },
  ];
}
