import { median } from 'd3-array';
import { clampValue } from '../../../domain/arithmetic';
import { fillSplitHeartRates } from '../../../domain/heartRateTotals';
import { computePaceTenths, computeWatts, convertWattsToPace500Tenths } from '../../../domain/pace';
import { getMaxSampleGapTenths } from '../../../domain/samples';
import { TENTHS_PER_MINUTE } from '../../../domain/units';
import { addReading, EMPTY_WEIGHTED_SUM, getWeightedAverage } from '../../../domain/weightedSum';
import type { MachineType, Sample, Split, WorkoutDetail } from '../../../domain/workout';
import { MAX_TIME_TENTHS } from '../../../domain/workoutSchema';
import { mapInSlices, type Checkpoint } from '../checkpoint';
import type { Lap, TrackPoint } from '../laps';
import { normalizeReading, READING_LIMITS } from './importedWorkout';

export const MAX_IMPORT_GAP_TENTHS = getMaxSampleGapTenths('tcx');
/** How far a point may lie beyond the end of its lap before it counts as a spike. */
const MAX_OVERSHOOT_DM = 500;
/** Timestamps are whole seconds. */
const TIMESTAMP_TOLERANCE_TENTHS = 10;

export type Series = Pick<WorkoutDetail, 'splits' | 'samples'>;

/** Some Logbook files have about 700 times the real power, of which a few values look possible. */
function hasCorruptPower({ points }: Lap): boolean {
  const isImpossible = (watts: number | null | undefined): boolean =>
    (watts ?? 0) > READING_LIMITS.watts;
  // The first test spares nearly every lap the cost of a median.
  return (
    points.some(point => isImpossible(point.watts)) &&
    isImpossible(median(points, point => point.watts))
  );
}

/** Removes impossible readings, and derives pace from power or power from pace. */
function normalizePoint(
  point: TrackPoint,
  machineType: MachineType,
  isPowerCorrupt: boolean,
): TrackPoint {
  const pace = normalizeReading(point.pace500Tenths, READING_LIMITS.pace500Tenths);
  const watts = normalizeReading(
    (isPowerCorrupt ? null : point.watts) ?? (pace && computeWatts(pace, 500, machineType)),
    READING_LIMITS.watts,
  );
  return {
    offsetTenths: point.offsetTenths,
    distanceDm: point.distanceDm,
    lapTimeTenths: point.lapTimeTenths,
    isStroke: point.isStroke,
    pace500Tenths: pace ?? (watts && Math.round(convertWattsToPace500Tenths(watts, machineType))),
    watts,
    spm: normalizeReading(point.spm, READING_LIMITS.spm[machineType]),
    hr: normalizeReading(point.hr, READING_LIMITS.hr),
  };
}

/**
 * Returns the work time of each point since the start of `lap`. Timestamps that span more than
 * the lap's time contain pauses: the excess is taken from gaps and standstills, and what remains
 * from all steps alike, so that no stretch appears much faster than it was.
 */
function computeLapTimes({ points, startOffsetTenths, timeTenths }: Lap): number[] {
  let excessTenths = (points.at(-1)?.offsetTenths ?? 0) - startOffsetTenths - timeTenths;
  let pausedTenths = 0;
  const times = points.map((point, index) => {
    const previous: TrackPoint | undefined = points[index - 1];
    const stepTenths = point.offsetTenths - (previous?.offsetTenths ?? startOffsetTenths);
    const isPause = stepTenths > MAX_IMPORT_GAP_TENTHS || point.distanceDm === previous?.distanceDm;
    if (isPause && excessTenths > TIMESTAMP_TOLERANCE_TENTHS && stepTenths > 0) {
      const removedTenths = Math.min(excessTenths, stepTenths);
      pausedTenths += removedTenths;
      excessTenths -= removedTenths;
    }
    return point.offsetTenths - startOffsetTenths - pausedTenths;
  });
  const scale =
    excessTenths > TIMESTAMP_TOLERANCE_TENTHS ? timeTenths / (timeTenths + excessTenths) : 1;
  return times.map(time => time * scale);
}

/**
 * A stroke always adds distance, but the Logbook can repeat one value for several strokes and then
 * catch up, which would look like a sprint. Such distances are interpolated over `times`.
 */
function interpolateStaleDistances(points: TrackPoint[], times: number[]): void {
  let freshIndex = 0;
  points.forEach(({ distanceDm, isStroke }, index) => {
    const freshDm = points[freshIndex].distanceDm;
    if (isStroke && distanceDm === freshDm) {
      return;
    }
    const spanTenths = times[index] - times[freshIndex];
    for (let staleIndex = freshIndex + 1; staleIndex < index && spanTenths > 0; staleIndex++) {
      const fraction = clampValue((times[staleIndex] - times[freshIndex]) / spanTenths, 0, 1);
      points[staleIndex].distanceDm = Math.round(freshDm + fraction * (distanceDm - freshDm));
    }
    freshIndex = index;
  });
}

/**
 * The Logbook truncates the time of a stroke to whole seconds, so the fastest 100 m would gain up
 * to 0.9 s. Within its second, each stroke is put where its pace says that it was.
 */
function refineStrokeTimes(points: TrackPoint[], times: number[]): number[] {
  let timeTenths = 0;
  return points.map(({ distanceDm, pace500Tenths, isStroke }, index) => {
    const stepM = (distanceDm - (points[index - 1]?.distanceDm ?? 0)) / 10;
    const expectedTenths = timeTenths + (stepM * (pace500Tenths ?? 0)) / 500;
    const maxFractionTenths = isStroke ? TIMESTAMP_TOLERANCE_TENTHS - 1 : 0;
    timeTenths = clampValue(expectedTenths, times[index], times[index] + maxFractionTenths);
    return Math.round(timeTenths);
  });
}

/** A track starts and ends with a point without readings. The first stroke can lack them too. */
function isBoundaryMarker(point: TrackPoint, lap: Lap): boolean {
  const hasReadings = (point.pace500Tenths ?? point.spm ?? point.hr) !== null;
  const isWithinLap = point.distanceDm > 0 && point.distanceDm < lap.distanceM * 10;
  return !hasReadings && !(point.isStroke && isWithinLap);
}

async function buildSamples(
  laps: Lap[],
  machineType: MachineType,
  isIntervals: boolean,
  checkpoint: Checkpoint,
): Promise<Sample[]> {
  const samples: Sample[] = [];
  let intervalIndex = -1;
  let offsetTenths = 0;
  let elapsedTenths = 0;
  let distanceDm = 0;

  for (const lap of laps) {
    intervalIndex += lap.isRest ? 0 : 1;
    const isPowerCorrupt = hasCorruptPower(lap);
    const points = await mapInSlices(lap.points, checkpoint, point =>
      normalizePoint(point, machineType, isPowerCorrupt),
    );
    const statedTimes = computeLapTimes(lap);
    interpolateStaleDistances(points, statedTimes);
    await checkpoint();
    const lapTimes = refineStrokeTimes(points, statedTimes);
    const lapStart = { elapsedTenths, distanceDm };
    const lapDistanceDm = lap.isRest ? 0 : Math.round(lap.distanceM * 10);
    const endTenths = lapStart.elapsedTenths + (lap.isRest ? 0 : lap.timeTenths);
    const endDm = lapStart.distanceDm + lapDistanceDm;

    await mapInSlices(points, checkpoint, (point, index) => {
      if (isBoundaryMarker(point, lap)) {
        return;
      }
      offsetTenths = clampValue(point.offsetTenths, offsetTenths, MAX_TIME_TENTHS);
      elapsedTenths = clampValue(
        lapStart.elapsedTenths + (point.lapTimeTenths ?? lapTimes[index]),
        elapsedTenths,
        endTenths,
      );
      if (point.distanceDm <= lapDistanceDm + MAX_OVERSHOOT_DM) {
        distanceDm = clampValue(lapStart.distanceDm + point.distanceDm, distanceDm, endDm);
      }
      samples.push({
        offsetTenths,
        elapsedTenths,
        distanceDm,
        intervalIndex: isIntervals ? Math.max(intervalIndex, 0) : 0,
        isRest: lap.isRest,
        isStroke: point.isStroke,
        pace500Tenths: point.pace500Tenths,
        watts: point.watts,
        spm: point.spm,
        hr: point.hr,
        ghostGapDm: null,
      });
    });
    elapsedTenths = endTenths;
    distanceDm = endDm;
  }
  return samples;
}

/**
 * Returns the time-weighted mean of the stroke rates that are not spikes. A row per stroke is
 * weighted by that stroke's duration; other rows are evenly spaced.
 */
export function computeMeanSpm(
  points: Pick<Sample, 'spm' | 'isStroke'>[],
  machineType: MachineType,
): number | null {
  const spmSum = points.reduce((total, point) => {
    const spm = normalizeReading(point.spm, READING_LIMITS.spm[machineType]);
    const durationTenths = point.isStroke && spm !== null ? TENTHS_PER_MINUTE / spm : 1;
    return addReading(total, spm, durationTenths);
  }, EMPTY_WEIGHTED_SUM);
  return getWeightedAverage(spmSum);
}

function buildSplit(lap: Lap, index: number, machineType: MachineType): Split {
  const { isRest, role, timeTenths } = lap;
  const distanceM = Math.round(lap.distanceM);
  const spm = normalizeReading(lap.spm, READING_LIMITS.spm[machineType]);
  return {
    index,
    isRest,
    role,
    timeTenths,
    distanceM,
    avgPace500Tenths: isRest ? null : computePaceTenths(timeTenths, distanceM),
    avgWatts: isRest
      ? null
      : normalizeReading(computeWatts(timeTenths, distanceM, machineType), READING_LIMITS.watts),
    spm: isRest ? null : (spm ?? computeMeanSpm(lap.points, machineType)),
    hr: normalizeReading(lap.hr, READING_LIMITS.hr),
    targetType: null,
    targetValue: null,
    isTargetMet: null,
  };
}

/** Converts laps to splits and to samples whose offset, time and distance never decrease. */
export async function buildSeries(
  laps: Lap[],
  machineType: MachineType,
  isIntervals: boolean,
  checkpoint: Checkpoint,
): Promise<Series> {
  const samples = await buildSamples(laps, machineType, isIntervals, checkpoint);
  const splits = laps.map((lap, index) => buildSplit(lap, index, machineType));
  await checkpoint();
  return { splits: fillSplitHeartRates(splits, samples, MAX_IMPORT_GAP_TENTHS), samples };
}
