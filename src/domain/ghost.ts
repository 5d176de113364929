import { bisector } from 'd3-array';
import { START_POINT, type GhostExercise, type GhostPoint } from './exercise';

export interface GhostRace {
  raceDistanceM: number;
  userDistanceM: number;
  ghostDistanceM: number;
  /** Positive when the athlete is ahead. Not rounded. */
  gapM: number;
  /** The ghost's time at the athlete's position minus the athlete's; positive when ahead. */
  gapSec: number;
}

type Ghost = Pick<GhostExercise, 'target' | 'trace'>;
type Axis = keyof GhostPoint;

/** Returns `outputAxis` where the trace first reaches `value` on `inputAxis`, or at its end. */
function interpolateTrace(
  trace: GhostPoint[],
  inputAxis: Axis,
  outputAxis: Axis,
  value: number,
): number {
  const index = bisector((point: GhostPoint) => point[inputAxis]).left(trace, value);
  const before = trace[index - 1] ?? START_POINT;
  const after = trace[index];
  if (after === undefined || after[inputAxis] === before[inputAxis]) {
    return before[outputAxis];
  }
  const share = (value - before[inputAxis]) / (after[inputAxis] - before[inputAxis]);
  return before[outputAxis] + share * (after[outputAxis] - before[outputAxis]);
}

/** Places the ghost at the athlete's time on the monitor's clock. The ghost stops at the finish. */
export function computeGhostRace({ target, trace }: Ghost, user: GhostPoint): GhostRace {
  const finish = { elapsedTenths: target.targetTimeTenths, distanceDm: target.distanceM * 10 };
  const points = trace ?? [finish];
  const userDistanceDm = Math.min(user.distanceDm, finish.distanceDm);
  const ghostDm = interpolateTrace(points, 'elapsedTenths', 'distanceDm', user.elapsedTenths);
  const ghostTenths = interpolateTrace(points, 'distanceDm', 'elapsedTenths', userDistanceDm);
  return {
    raceDistanceM: target.distanceM,
    userDistanceM: userDistanceDm / 10,
    ghostDistanceM: ghostDm / 10,
    gapM: (userDistanceDm - ghostDm) / 10,
    gapSec: (ghostTenths - user.elapsedTenths) / 10,
  };
}
