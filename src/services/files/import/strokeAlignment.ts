import { apportionTotal } from '../../../domain/arithmetic';
import type { TargetType, WorkoutData } from '../../../domain/workout';
import type { Checkpoint } from '../checkpoint';
import { createLap, type Lap, type TrackPoint } from '../laps';
import { buildSeries, type Series } from './series';

/** The name of a season row with equal intervals: `8x500m/0:30r` or `10x0:30/1:00r`. */
const EQUAL_INTERVALS_NAME = /^(\d+)x(?:([\d,]+m)|\d+:[\d:]+)\//;

/** Returns the strokes of each block, with time and distance counted from the block's start. */
function listBlocks({ splits, samples }: Series): TrackPoint[][] {
  let startTenths = 0;
  let startDm = 0;
  return splits.map((split, index) => {
    const strokes = samples.filter(sample => splits.length === 1 || sample.intervalIndex === index);
    const block = strokes.map(sample => ({
      ...sample,
      offsetTenths: sample.elapsedTenths - startTenths,
      distanceDm: sample.distanceDm - startDm,
    }));
    startTenths += split.timeTenths;
    startDm = strokes.at(-1)?.distanceDm ?? startDm;
    return block;
  });
}

/**
 * Cuts each block at the interval's goal; the strokes beyond it were taken in the rest. What the
 * goal leaves open, time or distance, is the workout's total divided by each block's speed.
 */
function cutBlocks(blocks: TrackPoint[][], workout: WorkoutData, goalType: TargetType): Lap[] {
  const isWork = (point: TrackPoint): boolean =>
    goalType === 'time'
      ? point.offsetTenths <= workout.totalTimeTenths / blocks.length
      : point.distanceDm <= (workout.distanceM * 10) / blocks.length;
  const speeds = blocks.map(block => {
    const last = block.filter(isWork).at(-1);
    return (last?.distanceDm || 1) / (last?.offsetTenths || 1);
  });
  const equalWeights = blocks.map(() => 1);
  const times = apportionTotal(
    workout.totalTimeTenths,
    goalType === 'time' ? equalWeights : speeds.map(speed => 1 / speed),
  );
  const distances = apportionTotal(workout.distanceM, goalType === 'time' ? speeds : equalWeights);
  const restTimes = apportionTotal(workout.restTimeTenths, equalWeights);
  const restDistances = apportionTotal(
    workout.restDistanceM,
    blocks.map((block, index) =>
      Math.max(1, (block.at(-1)?.distanceDm ?? 0) - distances[index] * 10),
    ),
  );

  let nextStartTenths = 0;
  return blocks.flatMap((block, index) => {
    const startOffsetTenths = nextStartTenths;
    const movePoint = (point: TrackPoint): TrackPoint => ({
      ...point,
      offsetTenths: startOffsetTenths + point.offsetTenths,
      lapTimeTenths: point.offsetTenths,
    });
    const hasRest = restTimes[index] > 0;
    const work = createLap({
      startOffsetTenths,
      timeTenths: times[index],
      distanceM: distances[index],
      points: block.filter(point => isWork(point) || !hasRest).map(movePoint),
    });
    const rest = createLap({
      isRest: true,
      startOffsetTenths: startOffsetTenths + times[index],
      timeTenths: restTimes[index],
      distanceM: restDistances[index],
      points: block.filter(point => !isWork(point)).map(movePoint),
    });
    nextStartTenths += times[index] + restTimes[index];
    return hasRest ? [work, rest] : [work];
  });
}

/** Returns the series of a Logbook stroke file, given the true totals of its workout. */
export async function alignStrokesToWorkout(
  strokes: Series,
  workout: WorkoutData,
  checkpoint: Checkpoint,
): Promise<Series> {
  const blocks = listBlocks(strokes);
  await checkpoint();
  const { totalTimeTenths: timeTenths, distanceM, avgSpm: spm, machineType } = workout;
  if (workout.structure !== 'intervals' && blocks.length === 1) {
    const points = blocks[0].map(point => ({ ...point, lapTimeTenths: point.offsetTenths }));
    return buildSeries(
      [createLap({ timeTenths, distanceM, spm, points })],
      machineType,
      false,
      checkpoint,
    );
  }
  const [, intervalCount, distanceGoal] = EQUAL_INTERVALS_NAME.exec(workout.name) ?? [];
  if (Number(intervalCount) === blocks.length) {
    const laps = cutBlocks(blocks, workout, distanceGoal === undefined ? 'time' : 'distance');
    return buildSeries(laps, machineType, true, checkpoint);
  }
  // Nothing tells where the work of a variable interval ends, so its blocks are not splits.
  return { splits: [], samples: strokes.samples };
}
