import { EFFORT_LENGTH_IDS, EFFORT_LENGTHS, type Effort, type EffortResult } from './efforts';
import type { GhostPoint, Goal } from './exercise';
import { getMaxSampleGapTenths } from './samples';
import type { MachineType, Sample, WorkoutDetail } from './workout';

/** Above every world record; a faster result comes from a defect in the data. */
const MAX_EFFORT_SPEED_MPS: Record<MachineType, number> = { rower: 9, ski: 9, bike: 19 };
/** In Just Row the monitor's clock stops with the athlete; a longer stop is a rest. */
const MAX_CLOCK_STOP_TENTHS = 30;

/** Consecutive positions with no rest, stop or link outage between them. */
type Run = GhostPoint[];

function getClockLagTenths(sample: Sample): number {
  return sample.offsetTenths - sample.elapsedTenths;
}

function splitIntoRuns({ workout, samples }: WorkoutDetail): Run[] {
  const maxGapTenths = getMaxSampleGapTenths(workout.source);
  const runs: Sample[][] = [];
  let run: Sample[] = [];
  for (const sample of samples) {
    if (sample.isRest) {
      run = [];
      continue;
    }
    const previous = run.at(-1);
    const isContinuation =
      previous !== undefined &&
      sample.intervalIndex === previous.intervalIndex &&
      sample.offsetTenths - previous.offsetTenths <= maxGapTenths &&
      getClockLagTenths(sample) - getClockLagTenths(run[0]) <= MAX_CLOCK_STOP_TENTHS;
    if (!isContinuation) {
      run = [];
      runs.push(run);
    }
    run.push(sample);
  }
  return runs;
}

/** Slides a window of length `goal` along `run`, interpolating its start between two points. */
function findFastestStretch(run: Run, goal: Goal): EffortResult | null {
  const axis = goal.type === 'distance' ? 'distanceDm' : 'elapsedTenths';
  const windowLength = goal.value * 10;
  let best: { startElapsedTenths: number; timeTenths: number; distanceDm: number } | null = null;
  let beforeIndex = 0;
  for (const end of run) {
    const windowStart = end[axis] - windowLength;
    if (windowStart < run[0][axis]) {
      continue;
    }
    while (run[beforeIndex + 1][axis] <= windowStart) {
      beforeIndex++;
    }
    const before = run[beforeIndex];
    const after = run[beforeIndex + 1];
    const fraction = (windowStart - before[axis]) / (after[axis] - before[axis]);
    const startElapsedTenths =
      before.elapsedTenths + fraction * (after.elapsedTenths - before.elapsedTenths);
    const startDistanceDm = before.distanceDm + fraction * (after.distanceDm - before.distanceDm);
    const timeTenths = end.elapsedTenths - startElapsedTenths;
    const distanceDm = end.distanceDm - startDistanceDm;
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

/** Returns the workout's fastest effort at each personal-best length that it contains. */
export function computeEfforts(detail: WorkoutDetail): Effort[] {
  const { workout } = detail;
  if (workout.state !== 'complete' || workout.includesRest) {
    return [];
  }
  const measuredResults = listMeasuredResults(detail);
  // Without splits, the samples of an interval workout do not tell rest from work.
  const hasUnmarkedRests = workout.structure === 'intervals' && detail.splits.length === 0;
  const runs = hasUnmarkedRests ? [] : splitIntoRuns(detail);
  const efforts: Effort[] = [];
  for (const lengthId of EFFORT_LENGTH_IDS) {
    const goal = EFFORT_LENGTHS[lengthId];
    const candidates = measuredResults.filter(result => hasLength(result, goal));
    const isStretch = workout.structure === 'intervals' || candidates.length === 0;
    if (isStretch) {
      candidates.push(...runs.flatMap(run => findFastestStretch(run, goal) ?? []));
    }
    const [fastest] = candidates
      .filter(result => result.distanceM > 0)
      .filter(result => computeSpeedMps(result) <= MAX_EFFORT_SPEED_MPS[workout.machineType])
      .sort((first, second) => computeSpeedMps(second) - computeSpeedMps(first));
    if (fastest) {
      efforts.push({ ...fastest, lengthId, isStretch });
    }
  }
  return efforts;
}
