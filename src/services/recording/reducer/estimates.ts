import { apportionTotal } from '../../../domain/arithmetic';
import type { Progress } from '../../../domain/projection';
import { sumProgress } from './totals';
import type { ClosedInterval } from './WorkoutState';

type Dimension = keyof Progress;

/** Returns true if an interval was missed of which not even the length is known. */
export function hasUnknownGoal(intervals: ClosedInterval[]): boolean {
  return intervals.some(({ origin, goal }) => origin === 'estimate' && goal === null);
}

/** Returns the estimated intervals whose goal does not fix `dimension`. */
function findAdjustable(intervals: ClosedInterval[], dimension: Dimension): ClosedInterval[] {
  const fixingGoalType = dimension === 'timeTenths' ? 'time' : 'distance';
  return intervals.filter(
    ({ origin, goal }) => origin === 'estimate' && goal?.type !== fixingGoalType,
  );
}

function fitDimension(
  intervals: ClosedInterval[],
  dimension: Dimension,
  total: number,
): ClosedInterval[] {
  const adjustable = findAdjustable(intervals, dimension);
  const residual = total - sumProgress(intervals)[dimension] + sumProgress(adjustable)[dimension];
  if (adjustable.length === 0 || residual <= 0) {
    return intervals;
  }
  const values = apportionTotal(
    residual,
    adjustable.map(interval => interval[dimension]),
  );
  return intervals.map(interval => {
    const index = adjustable.indexOf(interval);
    return index < 0 ? interval : { ...interval, [dimension]: values[index] };
  });
}

/** Adjusts the estimated intervals so that all intervals add up to `totals`. */
export function fitEstimatesToTotals(
  intervals: ClosedInterval[],
  totals: Progress,
): ClosedInterval[] {
  const withTimes = fitDimension(intervals, 'timeTenths', totals.timeTenths);
  return fitDimension(withTimes, 'distanceM', totals.distanceM);
}

/** Adjusts the estimated intervals so that they and `current` give the monitor's average pace. */
export function fitEstimatesToPace(
  intervals: ClosedInterval[],
  current: Progress,
  avgPace500Tenths: number,
): ClosedInterval[] {
  const { timeTenths, distanceM } = sumProgress([...intervals, current]);
  if (findAdjustable(intervals, 'timeTenths').length > 0) {
    const totalTenths = Math.floor((distanceM * avgPace500Tenths) / 500);
    return fitDimension(intervals, 'timeTenths', totalTenths - current.timeTenths);
  }
  const totalM = Math.floor((timeTenths * 500) / avgPace500Tenths);
  return fitDimension(intervals, 'distanceM', totalM - current.distanceM);
}
