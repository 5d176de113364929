import { range } from 'd3-array';
import { apportionTotal } from '../../../domain/arithmetic';
import type { Progress } from '../../../domain/projection';
import { getWeightedAverage } from '../../../domain/weightedSum';
import { isSpeedPossible } from './plausibility';
import { sumProgress } from './totals';
import type { SplitRecord, SplitValues, WorkoutState } from './WorkoutState';

interface ContinuousSplit extends SplitValues {
  /** True if the split ended during an outage, and has only a share of what the others leave. */
  isEstimate: boolean;
}

const EMPTY_RECORD: SplitRecord = { result: null, reportedValue: null };

export function updateSplitRecord(
  state: WorkoutState,
  index: number,
  changes: Partial<SplitRecord>,
): WorkoutState {
  const splitRecords = range(Math.max(index + 1, state.splitRecords.length)).map(recordIndex => {
    const record = state.splitRecords[recordIndex] ?? EMPTY_RECORD;
    return recordIndex === index ? { ...record, ...changes } : record;
  });
  return { ...state, splitRecords };
}

/** Returns the splits that are known; null stands for one that is not. */
function listKnownSplits(state: WorkoutState, size: Progress | null): (SplitValues | null)[] {
  const splitCount = Math.max(state.splitRecords.length, state.position.intervalCount);
  const reportedDimension = state.structure === 'distance' ? 'timeTenths' : 'distanceM';
  return range(splitCount).map(index => {
    const { result, reportedValue } = state.splitRecords[index] ?? EMPTY_RECORD;
    if (result !== null || size === null || !reportedValue || state.structure === 'calories') {
      return result;
    }
    const split = { ...size, [reportedDimension]: reportedValue, spm: null, hr: null };
    return isSpeedPossible(split, state.machine.type) ? split : null;
  });
}

/**
 * Returns the monitor's splits of a continuous piece. What they leave of `totals` goes to the
 * splits whose results were lost, and to the split in progress.
 */
export function buildContinuousSplits(state: WorkoutState, totals: Progress): ContinuousSplit[] {
  const size =
    state.splitRecords.slice(0, state.position.intervalCount).find(({ result }) => result !== null)
      ?.result ?? null;
  const slots = listKnownSplits(state, size);
  const known = slots.flatMap(split => (split === null ? [] : [{ ...split, isEstimate: false }]));
  const knownTotals = sumProgress(known);
  const residual = {
    timeTenths: totals.timeTenths - knownTotals.timeTenths,
    distanceM: totals.distanceM - knownTotals.distanceM,
  };
  // The monitor rounds each split, so their sum can be off by a tenth and a metre for each.
  if (residual.timeTenths <= known.length || residual.distanceM <= 0) {
    return known;
  }
  const lostCount = slots.length - known.length;
  const spm = state.current && getWeightedAverage(state.current.spmSum);
  const remainder = { ...residual, spm, hr: state.current?.hr ?? null, isEstimate: false };
  if (lostCount === 0) {
    return [...known, remainder];
  }
  if (size === null) {
    return [{ ...remainder, hr: known.length > 0 ? null : remainder.hr }, ...known];
  }

  const sizeDimension = state.structure === 'distance' ? 'distanceM' : 'timeTenths';
  const excess = residual[sizeDimension] - lostCount * size[sizeDimension];
  const hasOpenSplit = excess > known.length;
  const weights = [...new Array(lostCount).fill(size[sizeDimension]), hasOpenSplit ? excess : 0];
  const times = apportionTotal(residual.timeTenths, weights);
  const distances = apportionTotal(residual.distanceM, weights);
  const isEstimate = lostCount > 1 || hasOpenSplit;
  let shareIndex = -1;
  return [...slots, ...(hasOpenSplit ? [null] : [])].map(split => {
    if (split !== null) {
      return { ...split, isEstimate: false };
    }
    shareIndex++;
    const share = { timeTenths: times[shareIndex], distanceM: distances[shareIndex] };
    return { ...share, spm: null, hr: null, isEstimate };
  });
}
