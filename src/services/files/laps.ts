import type { Sample, SplitRole } from '../../domain/workout';

/** Identifies the app's own TCX and FIT files. */
export const PRODUCT_NAME = 'Splitline';

export type Readings = Pick<Sample, 'pace500Tenths' | 'watts' | 'spm' | 'hr'>;

export interface TrackPoint extends Readings {
  /** Since the start of the workout. */
  offsetTenths: number;
  /** Since the start of the lap. */
  distanceDm: number;
  /** Work time since the start of the lap; absent if the file has only timestamps. */
  lapTimeTenths?: number;
  isStroke: boolean;
}

/** A split or a rest with its points: the shape that TCX, FIT and stroke CSV files share. */
export interface Lap {
  startOffsetTenths: number;
  timeTenths: number;
  /** May be fractional in a file. */
  distanceM: number;
  isRest: boolean;
  role: SplitRole;
  spm: number | null;
  hr: number | null;
  points: TrackPoint[];
}

export function createLap(fields: Pick<Lap, 'timeTenths' | 'distanceM'> & Partial<Lap>): Lap {
  return {
    startOffsetTenths: 0,
    isRest: false,
    role: 'work',
    spm: null,
    hr: null,
    points: [],
    ...fields,
  };
}

/** Converts between tenths per 500 m and metres per second; the formula is its own inverse. */
export function invertPace(paceOrSpeed: number): number {
  return 5000 / paceOrSpeed;
}
