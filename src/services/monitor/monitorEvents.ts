import type { MachineType, WorkoutStructure } from '../../domain/workout';

/**
 * `finished`: the goal was reached, and the counters hold their final values.
 * `terminated`: ended by Menu or by command; the counters still hold.
 * `resetting`: between an end and `idle`. Ignore the counters here and in `idle`.
 * The monitor can skip any of these three.
 */
export type MonitorPhase =
  'idle' | 'work' | 'rest' | 'finished' | 'terminated' | 'resetting' | 'unknown';

export interface MonitorGoal {
  type: 'time' | 'distance' | 'calories';
  /** Seconds, metres or kilocalories. */
  value: number;
}

export interface Machine {
  type: MachineType;
  /** The monitor's erg machine type code; null on old firmware. */
  modelCode: number | null;
}

/** Pace, speed, power and rate hold their last values while the athlete is stopped. */
export interface StatusReadings {
  speedMps: number | null;
  /** Per 500 m on every machine, like every pace in this module. */
  pace500Tenths: number | null;
  /** Computed from the pace, for monitors that send no stroke events. */
  watts: number | null;
  spm: number | null;
  hr: number | null;
  /** Over the work of the whole workout; briefly null at each interval start. */
  avgPace500Tenths: number | null;
  /** Distance covered in the current rest. */
  restDistanceM: number;
  /** Counts down during a rest. During work it is the length of the coming rest. */
  restRemainingTenths: number;
}

export interface StatusProgress {
  /** Completed work intervals or splits. It increases at the start of a rest. */
  intervalCount: number;
  /** Resets at each interval, but not at a split. */
  calories: number;
  /** Time of the last completed distance interval or split. */
  lastSplitTimeTenths: number;
  /** Distance of the last completed time interval or split. */
  lastSplitDistanceM: number;
}

export interface MonitorStatus {
  phase: MonitorPhase;
  /** Null in a menu. A termination can change it to `open`, so store it at the start. */
  structure: WorkoutStructure | null;
  /** Of the current piece or interval; null in Just Row. */
  goal: MonitorGoal | null;
  /** True in a rest that has a set length. */
  isInProgrammedRest: boolean;
  /** Resets at each interval start, keeps counting in a rest, and can step back. */
  elapsedTenths: number;
  /** Resets at each interval start, and keeps counting in a rest. */
  distanceDm: number;
  dragFactor: number | null;
  machine: Machine;
  /** The latest received; null until the first arrives on this connection. */
  readings: StatusReadings | null;
  /**
   * Null if its packet was not received with these counters. An earlier value is never
   * substituted, because the counters may have been reset for a new interval since then.
   */
  progress: StatusProgress | null;
}

export interface StrokeDrive {
  /** The interval's distance counter at the end of the drive. */
  distanceDm: number;
  driveLengthCm: number;
  driveTimeMs: number;
  strokeDistanceCm: number;
  peakForceN: number;
  avgForceN: number;
}

export interface MonitorStroke {
  /** From 1; resets at each interval, but not at a split. */
  strokeCount: number;
  /** The interval's time counter at the end of the drive. */
  elapsedTenths: number;
  watts: number;
  caloriesPerHour: number;
  /** Null if its packet was lost. */
  drive: StrokeDrive | null;
}

/** The result of a split, or of an interval together with the rest that followed it. */
export interface MonitorSplit {
  /** From 0. */
  index: number;
  timeTenths: number;
  distanceM: number;
  restTimeTenths: number;
  restDistanceM: number;
}

export interface MonitorSplitDetail {
  /** From 0; equals the index of its `MonitorSplit`. */
  index: number;
  spm: number | null;
  /** Near the value at the end of the work; not an average. */
  workHr: number | null;
  restHr: number | null;
  avgPace500Tenths: number | null;
  avgWatts: number;
  calories: number;
  dragFactor: number | null;
}

/** Work only. After a termination it omits a partial interval other than the first. */
export interface MonitorSummary {
  totalTimeTenths: number;
  distanceM: number;
  /** Doubled by the monitor after a termination in the first interval. */
  avgSpm: number | null;
  avgPace500Tenths: number | null;
  dragFactor: number | null;
}

export interface MonitorSummaryDetail {
  splitCount: number;
  calories: number;
  avgWatts: number;
  restDistanceM: number;
}

/** Result events are sent once and can be lost; `summary` can repeat after a minute. */
export type MonitorEvent =
  | { type: 'status'; status: MonitorStatus }
  | { type: 'stroke'; stroke: MonitorStroke }
  | { type: 'forceCurve'; forcesN: number[] }
  | { type: 'split'; split: MonitorSplit }
  | { type: 'splitDetail'; detail: MonitorSplitDetail }
  | { type: 'summary'; summary: MonitorSummary }
  | { type: 'summaryDetail'; detail: MonitorSummaryDetail };

export function isActivePhase(phase: MonitorPhase | null): boolean {
  return phase === 'work' || phase === 'rest';
}
