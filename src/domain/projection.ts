import type { Goal } from './exercise';
import { TENTHS_PER_MINUTE } from './units';

export type Projection =
  | { type: 'finishTime'; timeTenths: number }
  | { type: 'finalDistance' | 'distanceIn30Min'; distanceM: number };

export interface Progress {
  timeTenths: number;
  distanceM: number;
}

const OPEN_PROJECTION_TENTHS = 30 * TENTHS_PER_MINUTE;

/**
 * Returns the result of holding `pace500Tenths` from `progress` on. Without a goal it is the
 * distance after 30 minutes; once those have passed, the distance of 30 minutes at that pace.
 */
export function computeProjection(
  goal: Goal | null,
  { timeTenths, distanceM }: Progress,
  pace500Tenths: number,
): Projection {
  const getDistanceM = (durationTenths: number): number =>
    (Math.max(0, durationTenths) * 500) / pace500Tenths;

  if (goal?.type === 'distance') {
    const remainingTenths = (Math.max(0, goal.value - distanceM) * pace500Tenths) / 500;
    return { type: 'finishTime', timeTenths: Math.floor(timeTenths + remainingTenths) };
  }
  if (goal?.type === 'time') {
    const finalDistanceM = distanceM + getDistanceM(goal.value * 10 - timeTenths);
    return { type: 'finalDistance', distanceM: Math.floor(finalDistanceM) };
  }
  const openDistanceM =
    timeTenths < OPEN_PROJECTION_TENTHS
      ? distanceM + getDistanceM(OPEN_PROJECTION_TENTHS - timeTenths)
      : getDistanceM(OPEN_PROJECTION_TENTHS);
  return { type: 'distanceIn30Min', distanceM: Math.floor(openDistanceM) };
}
