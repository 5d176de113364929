import { greatest } from 'd3-array';
import { EFFORT_LENGTHS, type Effort, type EffortLengthId, type EffortResult } from './efforts';
import type { Goal } from './exercise';
import { getMaxSampleGapTenths } from './samples';
import type { MachineType, Sample, WorkoutDetail } from './workout';

/** Above every world record; a faster result comes from a defect in the data. */
const MAX_EFFORT_SPEED_MPS: Record<MachineType, number> = { rower: 9, ski: 9, bike: 19 };
/** In Just Row the monitor's clock stops with the athlete; a longer stop is a rest. */
const MAX_CLOCK_STOP_TENTHS = 30;

/** Consecutive positions with no rest, stop or link outage between them. */
interface Run {
  timesTenths: number[];
  distancesDm: number[];
}

function getClockLagTenths(sample: Sample): number {
  return sample.offsetTenths - sample.elapsedTenths;
}

function splitIntoRuns({ workout, samples }: WorkoutDetail): Run[] {
  const maxGapTenths = getMaxSampleGapTenths(workout.source);
  const runs: Run[] = [];
  let startLagTenths = 0;
  samples.forEach((sample, index) => {
    if (sample.isRest) {
      return;
    }
    const previous = samples[index - 1];
    const isContinuation =
      index > 0 &&
      !previous.isRest &&
      sample.intervalIndex === previous.intervalIndex &&
      sample.offsetTenths - previous.offsetTenths <= maxGapTenths &&
      getClockLagTenths(sample) - startLagTenths <= MAX_CLOCK_STOP_TENTHS;
    if (!isContinuation) {
      startLagTenths = getClockLagTenths(sample);
      runs.push({ timesTenths: [], distancesDm: [] });
    }
    const run = runs[runs.length - 1];
    run.timesTenths.push(sample.elapsedTenths);
    run.distancesDm.push(sample.distanceDm);
  });
  return runs;
}

function interpolateValue(values: number[], index: number, fraction: number): number {
  return values[index] + fraction * (values[index + 1] - values[index]);
}

/** Slides a window of length `goal` along a run, interpolating its start between two points. */
function findFastestStretch({ timesTenths, distancesDm }: Run, goal: Goal): EffortResult | null {
  const positions = goal.type === 'distance' ? distancesDm : timesTenths;
  const windowLength = goal.value * 10;
  let best: { startElapsedTenths: number; timeTenths: number; distanceDm: number } | null = null;
  let beforeIndex = 0;
  for (let endIndex = 0; endIndex < positions.length; endIndex++) {
    const windowStart = positions[endIndex] - windowLength;
    if (windowStart < positions[0]) {
      continue;
    }
    while (positions[beforeIndex + 1] <= windowStart) {
      beforeIndex++;
    }
    const before = positions[beforeIndex];
    const fraction = (windowStart - before) / (positions[beforeIndex + 1] - before);
    const startElapsedTenths = interpolateValue(timesTenths, beforeIndex, fraction);
    const timeTenths = timesTenths[endIndex] - startElapsedTenths;
    const distanceDm = distancesDm[endIndex] - interpolateValue(distancesDm, beforeIndex, fraction);
    if (best === null || distanceDm * best.timeTenths > best.distanceDm * timeTenths) {
      best = { startElapsedTenths, timeTenths, distanceDm };
    }
  }
  return (
    best && {
      startElapsedTenths: Math.round(best.startElapsedTenths),
      timeTenths: Math.round(best.timeTenths),
      distanceM: Math.floor(Math.round(best.distanceDm) / 10),
    }
  );
}

function hasLength(result: EffortResult, goal: Goal): boolean {
  return goal.type === 'distance'
    ? result.distanceM === goal.value
    : result.timeTenths === goal.value * 10;
}

/** Returns the results that the monitor measured: each interval, or the whole of a single piece. */
function listMeasuredResults({ workout, splits }: WorkoutDetail): EffortResult[] {
  if (workout.structure !== 'intervals') {
    const { totalTimeTenths, distanceM } = workout;
    return [{ startElapsedTenths: 0, timeTenths: totalTimeTenths, distanceM }];
  }
  let elapsedTenths = 0;
  return splits
    .filter(split => !split.isRest)
    .flatMap(({ timeTenths, distanceM, avgPace500Tenths }) => {
      const startElapsedTenths = elapsedTenths;
      elapsedTenths += timeTenths;
      // An interval that ended during a link outage is an estimate, and has no pace.
      return avgPace500Tenths === null ? [] : [{ startElapsedTenths, timeTenths, distanceM }];
    });
}

function computeSpeedMps({ distanceM, timeTenths }: EffortResult): number {
  return (distanceM * 10) / timeTenths;
}

/** Returns a function that finds the workout's fastest effort at one length, if it contains one. */
export function createEffortFinder(
  detail: WorkoutDetail,
): (lengthId: EffortLengthId) => Effort | null {
  const { workout } = detail;
  if (workout.state !== 'complete' || workout.includesRest) {
    return () => null;
  }
  const measuredResults = listMeasuredResults(detail);
  // Without splits, the samples of an interval workout do not tell rest from work.
  const hasUnmarkedRests = workout.structure === 'intervals' && detail.splits.length === 0;
  const runs = hasUnmarkedRests ? [] : splitIntoRuns(detail);
  const isPossible = (result: EffortResult): boolean =>
    result.distanceM > 0 && computeSpeedMps(result) <= MAX_EFFORT_SPEED_MPS[workout.machineType];

  return lengthId => {
    const goal = EFFORT_LENGTHS[lengthId];
    const candidates = measuredResults.filter(result => hasLength(result, goal));
    if (candidates.length === 0 && runs.length === 0) {
      return null;
    }
    const isStretch = workout.structure === 'intervals' || candidates.length === 0;
    if (isStretch) {
      candidates.push(...runs.flatMap(run => findFastestStretch(run, goal) ?? []));
    }
    const fastest = greatest(candidates.filter(isPossible), computeSpeedMps);
    return fastest ? { ...fastest, lengthId, isStretch } : null;
  };
}
