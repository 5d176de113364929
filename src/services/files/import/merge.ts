import type { KnownWorkout } from '../../../db/knownWorkouts';
import { computeHeartRateSummary } from '../../../domain/heartRateTotals';
import type { WorkoutData, WorkoutDetail } from '../../../domain/workout';
import { getNextUpdatedAt } from '../../../domain/workoutVersions';
import type { Checkpoint } from '../checkpoint';
import { alignStrokesToWorkout } from './strokeAlignment';
import { hasStrokeTotals } from './matching';
import { applyMachineType } from './origin';
import { MAX_IMPORT_GAP_TENTHS, type Series } from './series';

type Totals = Pick<
  KnownWorkout,
  'source' | 'structure' | 'includesRest' | 'totalTimeTenths' | 'distanceM'
>;

/** True if `stored` came from a stroke file, and `incoming` knows where the workout finished. */
function hasBetterTotals(stored: Totals, incoming: Totals): boolean {
  return (
    hasStrokeTotals(stored) &&
    !hasStrokeTotals(incoming) &&
    (stored.distanceM !== incoming.distanceM || stored.totalTimeTenths !== incoming.totalTimeTenths)
  );
}

/** An import never changes a workout that the app recorded. */
export function canEnrich(stored: KnownWorkout, incoming: KnownWorkout): boolean {
  const addsSamples = stored.sampleCount === 0 && incoming.sampleCount > 0;
  return stored.source !== 'monitor' && (addsSamples || hasBetterTotals(stored, incoming));
}

/** Returns what duplicate detection will know of `stored` after `mergeDetails`. */
export function projectEnrichment(stored: KnownWorkout, incoming: KnownWorkout): KnownWorkout {
  return {
    ...(hasBetterTotals(stored, incoming) ? incoming : stored),
    id: stored.id,
    externalId: stored.externalId ?? incoming.externalId,
    sampleCount: incoming.sampleCount || stored.sampleCount,
  };
}

async function adaptSeries(
  detail: WorkoutDetail,
  workout: WorkoutData,
  checkpoint: Checkpoint,
): Promise<Series> {
  return hasStrokeTotals(detail.workout)
    ? alignStrokesToWorkout(applyMachineType(detail, workout.machineType), workout, checkpoint)
    : detail;
}

/** Combines the better totals with the better series, and keeps the user's name and note. */
export async function mergeDetails(
  stored: WorkoutDetail,
  incoming: WorkoutDetail,
  checkpoint: Checkpoint,
): Promise<WorkoutDetail> {
  const [primary, secondary] = hasBetterTotals(stored.workout, incoming.workout)
    ? [incoming.workout, stored.workout]
    : [stored.workout, incoming.workout];
  const { splits, samples } = await adaptSeries(
    incoming.samples.length > 0 ? incoming : stored,
    primary,
    checkpoint,
  );
  const { zoneMaxHr, zoneThresholdsPct } = incoming.workout;
  const zones = { maxHr: zoneMaxHr, zoneThresholdsPct };
  const heartRate = computeHeartRateSummary(samples, zones, MAX_IMPORT_GAP_TENTHS);

  const workout: WorkoutData = {
    ...primary,
    id: stored.workout.id,
    externalId: primary.externalId ?? secondary.externalId,
    name: stored.workout.name || incoming.workout.name,
    note: stored.workout.note || incoming.workout.note,
    strokeCount: primary.strokeCount ?? (secondary.includesRest ? null : secondary.strokeCount),
    calories: primary.calories ?? secondary.calories,
    avgSpm: primary.avgSpm ?? secondary.avgSpm,
    avgHr: heartRate.avgHr ?? primary.avgHr,
    maxHr: heartRate.maxHr ?? primary.maxHr,
    zoneSeconds: heartRate.zoneSeconds,
    zoneMaxHr,
    zoneThresholdsPct,
    // Not the current time, which would override a name or note from another phone.
    updatedAt: getNextUpdatedAt(stored.workout),
  };
  return { workout, splits, samples };
}
