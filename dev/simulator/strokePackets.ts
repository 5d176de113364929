import { computeCaloriesPerHour } from '../../src/domain/pace';
import { CHARACTERISTIC } from '../../src/services/monitor/pm5/characteristics';
import { NEWTONS_PER_POUND_FORCE } from '../../src/services/monitor/pm5/fields';
import { getStrokeDurationSec, type StrokeEvent } from './athlete';
import { convertSpeedToWatts } from './machines';
import {
  encodeElapsedTime,
  encodeTimeAndDistance,
  encodeUint16,
  encodeUint24,
  encodeUint8,
  type Notification,
  type PacketSource,
} from './packetFields';

const PEAK_TO_AVERAGE_FORCE = 1.6;
const CURVE_SAMPLE_COUNT = 32;
const SAMPLES_PER_PACKET = 9;

function encodeForceCurve(peakForceLbf: number, strokeCount: number): Notification[] {
  // An exponent below 1 moves the peak towards the catch; it varies a little between strokes.
  const skew = 0.8 + 0.06 * Math.sin(strokeCount * 1.7);
  const samples = Array.from({ length: CURVE_SAMPLE_COUNT }, (_, index) => {
    const position = index / (CURVE_SAMPLE_COUNT - 1);
    return peakForceLbf * Math.abs(Math.sin(Math.PI * position ** skew)) ** 1.2;
  });
  const packetCount = Math.ceil(CURVE_SAMPLE_COUNT / SAMPLES_PER_PACKET);
  return Array.from({ length: packetCount }, (_, index) => {
    const part = samples.slice(index * SAMPLES_PER_PACKET, (index + 1) * SAMPLES_PER_PACKET);
    return {
      characteristic: CHARACTERISTIC.forceCurve,
      bytes: [(packetCount << 4) | part.length, index, ...part.flatMap(encodeUint16)],
    };
  });
}

/** The drive packet is sent at both events of a stroke; the others only after the drive. */
export function encodeStroke(source: PacketSource, strokeEvent: StrokeEvent): Notification[] {
  const { workout, athlete, machine, isOldFirmware } = source;
  const { counters } = workout;
  const durationSec = getStrokeDurationSec(athlete);
  const watts = Math.round(convertSpeedToWatts(athlete.speedMps, machine));
  const workJ = watts * durationSec;
  const averageForceLbf = workJ / machine.driveLengthM / NEWTONS_PER_POUND_FORCE;
  const peakForceLbf = averageForceLbf * PEAK_TO_AVERAGE_FORCE;

  const drive = {
    characteristic: CHARACTERISTIC.strokeDrive,
    bytes: [
      ...encodeTimeAndDistance(counters),
      ...encodeUint8(machine.driveLengthM * 100),
      ...encodeUint8(durationSec * machine.driveFraction * 100),
      ...encodeUint16(durationSec * (1 - machine.driveFraction) * 100),
      ...encodeUint16(durationSec * athlete.speedMps * 100),
      ...encodeUint16(peakForceLbf * 10),
      ...encodeUint16(averageForceLbf * 10),
      ...encodeUint16(workJ * 10),
      ...encodeUint16(counters.strokeCount),
    ],
  };
  if (strokeEvent === 'recoveryEnd') {
    return [drive];
  }
  const power = {
    characteristic: CHARACTERISTIC.strokePower,
    bytes: [
      ...encodeElapsedTime(counters),
      ...encodeUint16(watts),
      ...encodeUint16(computeCaloriesPerHour(watts)),
      ...encodeUint16(counters.strokeCount),
      // The projections, which the app computes itself; recent firmware has a third.
      ...(isOldFirmware ? [0, 0] : [0, 0, 0]).flatMap(encodeUint24),
    ],
  };
  const hasForceCurve = !isOldFirmware && machine.type !== 'bike';
  const curve = hasForceCurve ? encodeForceCurve(peakForceLbf, counters.strokeCount) : [];
  return [drive, power, ...curve];
}
