import { getLocalDate } from '../../domain/localTime';
import type { WorkoutData } from '../../domain/workout';
import type { ResultSummary } from './ApiClient';

const DISTANCE_TOLERANCE_M = 1;
const TIME_TOLERANCE_TENTHS = 10;
const START_TOLERANCE_MS = 60_000;

/** Whether two workouts with different UUIDs record the same piece. */
export function isSamePiece(first: WorkoutData, second: WorkoutData): boolean {
  const startGapMs = Math.abs(Date.parse(first.startedAt) - Date.parse(second.startedAt));
  return (
    first.machineType === second.machineType &&
    getLocalDate(first) === getLocalDate(second) &&
    Math.abs(first.distanceM - second.distanceM) <= DISTANCE_TOLERANCE_M &&
    Math.abs(first.totalTimeTenths - second.totalTimeTenths) <= TIME_TOLERANCE_TENTHS &&
    !(first.hasTimeOfDay && second.hasTimeOfDay && startGapMs > START_TOLERANCE_MS)
  );
}

/** Whether the phone's series of `sampleCount` samples at `updatedAt` supersedes the result's. */
export function hasOutdatedSamples(
  result: ResultSummary,
  updatedAt: string,
  sampleCount: number,
): boolean {
  const storedAt = result.samplesUpdatedAt ?? '';
  // A recording's series only grows, but a second file can realign the series of an import.
  if (result.workout.source !== 'monitor' && storedAt < updatedAt) {
    return sampleCount > 0;
  }
  return storedAt <= updatedAt && result.sampleCount < sampleCount;
}
