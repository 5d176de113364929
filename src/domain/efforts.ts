import type { Goal } from './exercise';

/** The lengths at which personal bests are kept. */
export const EFFORT_LENGTHS = {
  '100m': { type: 'distance', value: 100 },
  '500m': { type: 'distance', value: 500 },
  '1000m': { type: 'distance', value: 1000 },
  '2000m': { type: 'distance', value: 2000 },
  '5000m': { type: 'distance', value: 5000 },
  '6000m': { type: 'distance', value: 6000 },
  '10000m': { type: 'distance', value: 10_000 },
  halfMarathon: { type: 'distance', value: 21_097 },
  marathon: { type: 'distance', value: 42_195 },
  '1min': { type: 'time', value: 60 },
  '4min': { type: 'time', value: 240 },
  '30min': { type: 'time', value: 1800 },
  '60min': { type: 'time', value: 3600 },
} as const satisfies Record<string, Goal>;

export type EffortLengthId = keyof typeof EFFORT_LENGTHS;

export const EFFORT_LENGTH_IDS = Object.keys(EFFORT_LENGTHS) as EffortLengthId[];

/** A part of a workout, or all of it, on the workout's work clock. */
export interface EffortResult {
  startElapsedTenths: number;
  timeTenths: number;
  distanceM: number;
}

export interface Effort extends EffortResult {
  lengthId: EffortLengthId;
  /** True if the effort is a part of a longer workout. */
  isStretch: boolean;
}

/** Returns a value that is lower for the better of two efforts at one length. */
export function getEffortScore(effort: Effort): number {
  return EFFORT_LENGTHS[effort.lengthId].type === 'distance'
    ? effort.timeTenths
    : -effort.distanceM;
}
