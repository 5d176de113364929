import { parseLocalDate } from '../../../domain/localTime';
import { computeWatts, getPaceDistanceM } from '../../../domain/pace';
import type { MachineType, WorkoutDetail } from '../../../domain/workout';
import type { Clock } from '../../platform/Clock';
import { resolveInstant, resolveWallClock } from './importedWorkout';
import type { FileOrigin, ParsedFile } from './ParsedFile';

/** Converts a workout that was read as a rower's. A bike's file states pace per 1000 m. */
export function applyMachineType(detail: WorkoutDetail, machineType: MachineType): WorkoutDetail {
  const { workout, splits, samples } = detail;
  const paceScale =
    getPaceDistanceM('machine', workout.machineType) / getPaceDistanceM('machine', machineType);
  if (paceScale === 1) {
    return { ...detail, workout: { ...workout, machineType } };
  }
  const avgWatts = computeWatts(workout.totalTimeTenths, workout.distanceM, machineType);
  return {
    workout: { ...workout, machineType, avgWatts },
    splits: splits.map(split => ({
      ...split,
      avgWatts: split.avgWatts && computeWatts(split.timeTenths, split.distanceM, machineType),
    })),
    samples: samples.map(sample => ({
      ...sample,
      pace500Tenths: sample.pace500Tenths && Math.round(sample.pace500Tenths * paceScale),
    })),
  };
}

/** Replaces what the reader assumed with what the user answered. */
export function applyOrigin(
  assumed: WorkoutDetail,
  missing: ParsedFile['missing'],
  { machineType, localDate, startEpochMs }: FileOrigin,
  clock: Clock,
): WorkoutDetail {
  const detail =
    machineType && missing !== 'nothing' ? applyMachineType(assumed, machineType) : assumed;
  if (missing !== 'machineAndDate') {
    return detail;
  }
  if (startEpochMs !== undefined) {
    return { ...detail, workout: { ...detail.workout, ...resolveInstant(clock, startEpochMs) } };
  }
  if (localDate !== undefined) {
    const start = resolveWallClock(clock, parseLocalDate(localDate).valueOf());
    return { ...detail, workout: { ...detail.workout, ...start, hasTimeOfDay: false } };
  }
  return detail;
}
