import type { Goal } from './exercise';
import type { Progress } from './projection';
import type { TargetType } from './workout';

export interface Target {
  type: TargetType;
  /** Tenths for `time`, metres for `distance`. */
  value: number;
}

/** A pace gives a distance interval a target time, and a time interval a target distance. */
export function computeTarget(goal: Goal, targetPace500Tenths: number): Target {
  return goal.type === 'distance'
    ? { type: 'time', value: Math.floor((goal.value * targetPace500Tenths) / 500) }
    : { type: 'distance', value: Math.floor((goal.value * 10 * 500) / targetPace500Tenths) };
}

/** Compares displayed tenths and whole metres; an equal result meets the target. */
export function isTargetMet(target: Target, result: Progress): boolean {
  return target.type === 'time'
    ? result.timeTenths <= target.value
    : result.distanceM >= target.value;
}

/** Compares displayed tenths; an equal pace is on target. */
export function isPaceOnTarget(pace500Tenths: number, targetPace500Tenths: number): boolean {
  return Math.floor(pace500Tenths) <= targetPace500Tenths;
}
