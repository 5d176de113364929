import { sum } from 'd3-array';
import { apportionTotal, clampValue } from '../../../domain/arithmetic';
import type { Sample, WorkoutDetail } from '../../../domain/workout';
import { createLap, type Lap, type Readings } from '../laps';

/** Splits fall short of the totals by up to this much through the monitor's rounding alone. */
const ROUNDING_TOLERANCE = { timeTenths: 10, distanceM: 5 };

export const NO_READINGS: Readings = { pace500Tenths: null, watts: null, spm: null, hr: null };

export interface ExportLap extends Lap {
  /** Pauses make this more than `startOffsetTenths + timeTenths`. */
  endOffsetTenths: number;
  /** Work and rest distance before this lap. */
  startDistanceDm: number;
}

/** A point with the distance since the start of the workout, rest distance included. */
export interface ExportPoint extends Readings {
  offsetTenths: number;
  distanceDm: number;
}

/** Returns the splits as laps that add up to the workout's work totals exactly. */
function buildBalancedLaps({ workout, splits }: WorkoutDetail): Lap[] {
  const laps = splits.map(({ timeTenths, distanceM, isRest, role, spm, hr }) =>
    createLap({ timeTenths, distanceM, isRest, role, spm, hr }),
  );
  const workLaps = laps.filter(lap => !lap.isRest);
  const timeTenths = workout.totalTimeTenths - sum(workLaps, lap => lap.timeTenths);
  const distanceM = workout.distanceM - sum(workLaps, lap => lap.distanceM);
  const lastLap = workLaps.at(-1);

  if (lastLap === undefined) {
    laps.unshift(createLap({ timeTenths, distanceM, spm: workout.avgSpm, hr: workout.avgHr }));
  } else if (
    timeTenths > ROUNDING_TOLERANCE.timeTenths &&
    distanceM > ROUNDING_TOLERANCE.distanceM
  ) {
    laps.push(createLap({ timeTenths, distanceM }));
  } else {
    lastLap.timeTenths = Math.max(0, lastLap.timeTenths + timeTenths);
    lastLap.distanceM = Math.max(0, lastLap.distanceM + distanceM);
  }
  if (workout.restTimeTenths > 0 && !laps.some(lap => lap.isRest)) {
    const { restTimeTenths, restDistanceM } = workout;
    laps.push(createLap({ isRest: true, timeTenths: restTimeTenths, distanceM: restDistanceM }));
  }
  return laps;
}

/** Returns the samples of each lap. */
function groupSamples({ workout, samples }: WorkoutDetail, laps: Lap[]): Sample[][] {
  const samplesByLap = laps.map((): Sample[] => []);
  const workLapIndexes = [...laps.keys()].filter(index => !laps[index].isRest);
  let workIndex = 0;
  let workEndTenths = laps[workLapIndexes[0]].timeTenths;

  for (const sample of samples) {
    while (
      workIndex < workLapIndexes.length - 1 &&
      (workout.structure === 'intervals'
        ? sample.intervalIndex > workIndex
        : sample.elapsedTenths > workEndTenths)
    ) {
      workIndex++;
      workEndTenths += laps[workLapIndexes[workIndex]].timeTenths;
    }
    const lapIndex = workLapIndexes[workIndex];
    samplesByLap[sample.isRest && laps[lapIndex + 1]?.isRest ? lapIndex + 1 : lapIndex].push(
      sample,
    );
  }
  return samplesByLap;
}

/** Places the splits on the workout's monotonic clock, each with its samples as points. */
export function buildExportLaps(detail: WorkoutDetail): ExportLap[] {
  const laps = buildBalancedLaps(detail);
  const samplesByLap = groupSamples(detail, laps);
  let previousEndTenths = 0;
  let totalDm = 0;
  let workTenths = 0;
  let workDm = 0;

  return laps.map((lap, index) => {
    const samples = samplesByLap[index];
    const first = samples.at(0);
    const last = samples.at(-1);
    const lapDm = lap.distanceM * 10;
    const startOffsetTenths =
      first === undefined || lap.isRest || index === 0
        ? previousEndTenths
        : Math.max(previousEndTenths, first.offsetTenths - (first.elapsedTenths - workTenths));
    const remainingTenths = lap.isRest
      ? 0
      : Math.max(0, workTenths + lap.timeTenths - (last?.elapsedTenths ?? 0));
    const endOffsetTenths = Math.max(
      startOffsetTenths + lap.timeTenths,
      last === undefined ? 0 : last.offsetTenths + remainingTenths,
    );

    const points = samples.map(sample => {
      const offsetTenths = Math.max(sample.offsetTenths, startOffsetTenths);
      // Samples have no rest distance, so the rest's total is spread over its duration.
      const distanceDm = lap.isRest
        ? (lapDm * (offsetTenths - startOffsetTenths)) / (endOffsetTenths - startOffsetTenths || 1)
        : sample.distanceDm - workDm;
      return {
        offsetTenths,
        distanceDm: clampValue(Math.round(distanceDm), 0, lapDm),
        lapTimeTenths: lap.isRest ? 0 : sample.elapsedTenths - workTenths,
        isStroke: sample.isStroke,
        pace500Tenths: sample.pace500Tenths,
        watts: sample.watts,
        spm: sample.spm,
        hr: sample.hr,
      };
    });
    const startDistanceDm = totalDm;
    previousEndTenths = endOffsetTenths;
    totalDm += lapDm;
    workTenths += lap.isRest ? 0 : lap.timeTenths;
    workDm += lap.isRest ? 0 : lapDm;
    return { ...lap, startOffsetTenths, endOffsetTenths, startDistanceDm, points };
  });
}

/**
 * Yields each lap's index and its points for TCX and FIT, at most one per `resolutionTenths`, with
 * distances that never decrease. The first is 0 m at the start and the last is the total at the
 * finish, because Strava and Garmin Connect count only from the first point to the last.
 */
export function* generateTracks(
  laps: ExportLap[],
  resolutionTenths: number,
): Generator<[number, ExportPoint[]]> {
  const lastLap = laps[laps.length - 1];
  const finishSlot = Math.max(1, Math.round(lastLap.endOffsetTenths / resolutionTenths));
  let previousSlot = 0;
  let previousDm = 0;
  let finishReadings = NO_READINGS;

  for (const [index, lap] of laps.entries()) {
    const track: ExportPoint[] =
      index === 0 ? [{ ...NO_READINGS, offsetTenths: 0, distanceDm: 0 }] : [];
    for (const { offsetTenths, distanceDm, pace500Tenths, watts, spm, hr } of lap.points) {
      const slot = Math.round(offsetTenths / resolutionTenths);
      if (slot >= finishSlot) {
        finishReadings = { pace500Tenths, watts, spm, hr };
      } else if (slot > previousSlot) {
        previousSlot = slot;
        previousDm = Math.max(previousDm, lap.startDistanceDm + distanceDm);
        track.push({
          offsetTenths: slot * resolutionTenths,
          distanceDm: previousDm,
          pace500Tenths,
          watts,
          spm,
          hr,
        });
      }
    }
    if (lap === lastLap) {
      track.push({
        ...finishReadings,
        offsetTenths: finishSlot * resolutionTenths,
        distanceDm: lap.startDistanceDm + lap.distanceM * 10,
      });
    }
    yield [index, track];
  }
}

/** Divides a total that the workout has only as a whole among the work laps, by distance. */
export function apportionToLaps(total: number | null, laps: Lap[]): number[] {
  return apportionTotal(
    total ?? 0,
    laps.map(lap => (lap.isRest ? 0 : lap.distanceM)),
  );
}
