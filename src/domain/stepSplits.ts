import type { Goal } from './exercise';
import { computePaceTenths, computeWatts } from './pace';
import {
  addReading,
  EMPTY_WEIGHTED_SUM,
  getWeightedAverage,
  type WeightedSum,
} from './weightedSum';
import type { MachineType, Sample, Split } from './workout';

type Point = Pick<Sample, 'elapsedTenths' | 'distanceDm'>;

/** The splits of a continuous workout at a chosen step, built one sample at a time. */
export interface StepSplits {
  step: Goal;
  machineType: MachineType;
  completed: Split[];
  /** The boundary at which the split in progress began. */
  start: Point;
  last: Point;
  spmSum: WeightedSum;
  hrSum: WeightedSum;
}

const ORIGIN: Point = { elapsedTenths: 0, distanceDm: 0 };

/** Returns a split without a target, whose pace and power follow from its time and distance. */
export function createWorkSplit(
  index: number,
  { timeTenths, distanceM, spm, hr }: Pick<Split, 'timeTenths' | 'distanceM' | 'spm' | 'hr'>,
  machineType: MachineType,
): Split {
  return {
    index,
    isRest: false,
    role: 'work',
    timeTenths,
    distanceM,
    avgPace500Tenths: computePaceTenths(timeTenths, distanceM),
    avgWatts: computeWatts(timeTenths, distanceM, machineType),
    spm,
    hr,
    targetType: null,
    targetValue: null,
    isTargetMet: null,
  };
}

export function createStepSplits(step: Goal, machineType: MachineType): StepSplits {
  const sums = { spmSum: EMPTY_WEIGHTED_SUM, hrSum: EMPTY_WEIGHTED_SUM };
  return { step, machineType, completed: [], start: ORIGIN, last: ORIGIN, ...sums };
}

/** Boundaries are truncated before they are subtracted, so that the splits add up to the total. */
function createSplitUntil(splits: StepSplits, end: Point): Split {
  const { completed, start, spmSum, hrSum, machineType } = splits;
  const values = {
    timeTenths: Math.floor(end.elapsedTenths) - Math.floor(start.elapsedTenths),
    distanceM: Math.floor(end.distanceDm / 10) - Math.floor(start.distanceDm / 10),
    spm: getWeightedAverage(spmSum),
    hr: getWeightedAverage(hrSum),
  };
  return createWorkSplit(completed.length, values, machineType);
}

function advanceTo(splits: StepSplits, point: Point, readings: Sample | null): StepSplits {
  const durationTenths = point.elapsedTenths - splits.last.elapsedTenths;
  return {
    ...splits,
    last: point,
    spmSum: addReading(splits.spmSum, readings?.spm ?? null, durationTenths),
    hrSum: addReading(splits.hrSum, readings?.hr ?? null, durationTenths),
  };
}

/** Adds a work sample, and interpolates each boundary between it and the sample before. */
export function addStepSample(
  previous: StepSplits,
  sample: Sample,
  isAfterGap: boolean,
): StepSplits {
  const axis = previous.step.type === 'distance' ? 'distanceDm' : 'elapsedTenths';
  const readings = isAfterGap ? null : sample;
  let splits = previous;
  while (sample[axis] >= splits.start[axis] + splits.step.value * 10) {
    const { last } = splits;
    const boundaryValue = splits.start[axis] + splits.step.value * 10;
    const share = (boundaryValue - last[axis]) / (sample[axis] - last[axis]);
    const boundary = {
      elapsedTenths: last.elapsedTenths + share * (sample.elapsedTenths - last.elapsedTenths),
      distanceDm: last.distanceDm + share * (sample.distanceDm - last.distanceDm),
      [axis]: boundaryValue,
    };
    const split = createSplitUntil(advanceTo(splits, boundary, readings), boundary);
    splits = {
      ...createStepSplits(splits.step, splits.machineType),
      completed: [...splits.completed, split],
      start: boundary,
      last: boundary,
    };
  }
  return advanceTo(splits, sample, readings);
}

/** Returns the split in progress at the last sample; null if it has no distance yet. */
export function getCurrentStepSplit(splits: StepSplits): Split | null {
  const split = createSplitUntil(splits, splits.last);
  return split.distanceM > 0 ? split : null;
}
