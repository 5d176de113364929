import { sum } from 'd3-array';
import { computeHeartRateSummary } from '../../../domain/heartRateTotals';
import type { WorkoutDetail } from '../../../domain/workout';
import { MAX_SAMPLE_COUNT, MAX_SPLIT_COUNT } from '../../../domain/workoutSchema';
import { FileError } from '../FileError';
import type { Lap } from '../laps';
import {
  createImportedWorkout,
  inferStructure,
  isPlausibleWorkout,
  type ImportedFields,
} from './importedWorkout';
import type { ReadContext } from './ParsedFile';
import { buildSeries, computeMeanSpm, MAX_IMPORT_GAP_TENTHS } from './series';

/** Totals that are left out are the sums of the laps. */
type LapWorkoutFields = Omit<ImportedFields, 'totalTimeTenths' | 'distanceM' | 'structure'> &
  Partial<ImportedFields>;

/** How far the first point of a lap may lie before the lap's start in a cumulative track. */
const LAP_START_TOLERANCE_DM = 300;
/** How far the flywheel may run on after the last stroke of a rest. */
const MAX_COASTING_M = 60;

/**
 * Makes the points' distances relative to their lap. In a file they are cumulative, except in the
 * Logbook's TCX, where they restart in every lap.
 */
export function rebaseDistances(laps: Lap[]): void {
  const trackedLaps = laps.filter(lap => lap.points.length > 0);
  const restartsInEachLap = trackedLaps.some((lap, index) => {
    const previousEndDm = trackedLaps[index - 1]?.points.at(-1)?.distanceDm ?? 0;
    return lap.points[0].distanceDm < previousEndDm / 2 - LAP_START_TOLERANCE_DM / 2;
  });
  if (restartsInEachLap) {
    return;
  }
  let lapStartDm = 0;
  let previousPointDm = 0;
  for (const { points, distanceM } of laps) {
    // The sum of the laps runs ahead of the track after a rest with a false distance.
    if (points.length > 0 && points[0].distanceDm < lapStartDm - LAP_START_TOLERANCE_DM) {
      lapStartDm = previousPointDm;
    }
    for (const point of points) {
      previousPointDm = point.distanceDm;
      point.distanceDm -= lapStartDm;
    }
    lapStartDm += Math.round(distanceM * 10);
  }
}

/** The Logbook gives some rests the next interval's distance, so only points can confirm one. */
export function discardUnconfirmedRestDistances(laps: Lap[]): void {
  for (const lap of laps.filter(({ isRest }) => isRest)) {
    const trackedM = Math.max(0, lap.points.at(-1)?.distanceDm ?? 0) / 10;
    if (lap.points.length === 0 || lap.distanceM > trackedM + MAX_COASTING_M) {
      lap.distanceM = trackedM;
    }
  }
}

function assertWithinLimits(laps: Lap[]): void {
  const pointCount = sum(laps, lap => lap.points.length);
  if (laps.length > MAX_SPLIT_COUNT || pointCount > MAX_SAMPLE_COUNT) {
    throw new FileError(
      'implausibleWorkout',
      `${laps.length} laps and ${pointCount} points exceed ${MAX_SPLIT_COUNT} or ${MAX_SAMPLE_COUNT}`,
    );
  }
}

/** Builds a workout with its splits and samples from the laps of a TCX, FIT or stroke CSV file. */
export async function buildLapWorkout(
  fileLaps: Lap[],
  fields: LapWorkoutFields,
  context: ReadContext,
): Promise<WorkoutDetail> {
  const laps = fileLaps.filter(lap => lap.timeTenths > 0 || (!lap.isRest && lap.distanceM > 0));
  assertWithinLimits(laps);
  const workLaps = laps.filter(lap => !lap.isRest);
  const restLaps = laps.filter(lap => lap.isRest);
  const totals = {
    totalTimeTenths: fields.totalTimeTenths ?? sum(workLaps, lap => lap.timeTenths),
    distanceM: fields.distanceM ?? Math.round(sum(workLaps, lap => lap.distanceM)),
  };
  const structure =
    restLaps.length > 0 ? 'intervals' : (fields.structure ?? inferStructure(totals));

  const isIntervals = structure === 'intervals';
  const { splits, samples } = await buildSeries(
    laps,
    fields.machineType,
    isIntervals,
    context.checkpoint,
  );
  await context.checkpoint();
  const heartRate = computeHeartRateSummary(samples, context.zones, MAX_IMPORT_GAP_TENTHS);
  await context.checkpoint();
  const workSamples = samples.filter(sample => !sample.isRest);

  const workout = createImportedWorkout(
    {
      ...fields,
      ...totals,
      structure,
      restTimeTenths: sum(restLaps, lap => lap.timeTenths),
      restDistanceM: Math.round(sum(restLaps, lap => lap.distanceM)),
      strokeCount: fields.strokeCount || sum(workSamples, sample => Number(sample.isStroke)),
      avgSpm: computeMeanSpm(workSamples, fields.machineType) ?? splits[0]?.spm,
      avgHr: heartRate.avgHr ?? splits[0]?.hr,
      maxHr: heartRate.maxHr,
      zoneSeconds: heartRate.zoneSeconds,
    },
    context,
  );
  const hasPlausibleLaps = isPlausibleWorkout({
    ...workout,
    totalTimeTenths: sum(workLaps, lap => lap.timeTenths),
    distanceM: sum(workLaps, lap => lap.distanceM),
  });
  if (!isPlausibleWorkout(workout) || !hasPlausibleLaps) {
    throw new FileError(
      'implausibleWorkout',
      `${workout.distanceM} m in ${workout.totalTimeTenths / 10} s at ${workout.startedAt} is not a plausible workout`,
    );
  }
  return { workout, splits, samples };
}
