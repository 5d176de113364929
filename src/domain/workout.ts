export const MACHINE_TYPES = ['rower', 'ski', 'bike'] as const;
export type MachineType = (typeof MACHINE_TYPES)[number];

export const WORKOUT_KINDS = ['free', 'intervals', 'ghost', 'demo'] as const;
export type WorkoutKind = (typeof WORKOUT_KINDS)[number];

/** `open` has no goal (Just Row, or an import that states none). Only `intervals` has rests. */
export const WORKOUT_STRUCTURES = ['open', 'distance', 'time', 'calories', 'intervals'] as const;
export type WorkoutStructure = (typeof WORKOUT_STRUCTURES)[number];

export const WORKOUT_SOURCES = ['monitor', 'seasonCsv', 'strokeCsv', 'tcx', 'fit'] as const;
export type WorkoutSource = (typeof WORKOUT_SOURCES)[number];

export const WORKOUT_STATES = ['recording', 'interrupted', 'complete'] as const;
export type WorkoutState = (typeof WORKOUT_STATES)[number];

export type SyncState = 'local' | 'pending' | 'synced' | 'failed' | 'duplicate' | 'never';

export const SPLIT_ROLES = ['warmup', 'work', 'cooldown'] as const;
export type SplitRole = (typeof SPLIT_ROLES)[number];

export const TARGET_TYPES = ['time', 'distance'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;

export interface Goal {
  type: TargetType;
  /** Seconds for `time`, metres for `distance`. */
  value: number;
}

export interface GhostTarget {
  distanceM: number;
  targetTimeTenths: number;
}

/**
 * The fields of a workout that are equal on every device; sync and backup transfer exactly these.
 * Time, distance, pace and power cover work only. All numbers are integers; null means unknown.
 */
export interface WorkoutData {
  id: string;
  /** UTC instant, as `Date.prototype.toISOString` writes it. */
  startedAt: string;
  /** IANA name of the zone in which the workout took place. */
  timeZone: string;
  /** Offset of `timeZone` at `startedAt`, positive east of Greenwich. */
  utcOffsetMinutes: number;
  /** False for an imported entry that has only a date. */
  hasTimeOfDay: boolean;
  machineType: MachineType;
  /** The monitor's erg machine type code. */
  machineModelCode: number | null;
  kind: WorkoutKind;
  structure: WorkoutStructure;
  source: WorkoutSource;
  /** Id of the result in the Concept2 Logbook, for an imported workout. */
  externalId: string | null;
  /** True if the source does not separate rest from work, so the work totals include rest. */
  includesRest: boolean;
  planId: string | null;
  ghost: GhostTarget | null;
  /** The goal of a distance or time piece whose totals fall short of it; otherwise null. */
  unreachedGoal: Goal | null;
  /** Empty if unnamed; the app then displays a title derived from the structure. */
  name: string;
  note: string;
  totalTimeTenths: number;
  distanceM: number;
  restTimeTenths: number;
  restDistanceM: number;
  strokeCount: number | null;
  calories: number | null;
  /** Per 500 m on every machine, the bike included. */
  avgPace500Tenths: number | null;
  avgWatts: number | null;
  avgSpm: number | null;
  avgHr: number | null;
  maxHr: number | null;
  dragFactor: number | null;
  /** Seven values, zone 1 first. */
  zoneSeconds: number[];
  /** The maximum heart rate and six thresholds from which `zoneSeconds` was computed. */
  zoneMaxHr: number;
  zoneThresholdsPct: number[];
  state: WorkoutState;
  /** UTC instant of the last change, to splits and samples too; in 1970 for an unedited import. */
  updatedAt: string;
}

/** A stored workout: its data and the state that belongs to this phone. */
export interface Workout extends WorkoutData {
  sampleCount: number;
  syncState: SyncState;
  remoteId: string | null;
}

/** A split or interval, or the rest that follows one. */
export interface Split {
  /** Position among all splits of the workout, rests included, from 0. */
  index: number;
  isRest: boolean;
  /** A rest has the role of the interval before it. */
  role: SplitRole;
  timeTenths: number;
  distanceM: number;
  avgPace500Tenths: number | null;
  avgWatts: number | null;
  spm: number | null;
  hr: number | null;
  /** Unit of `targetValue`: tenths for `time`, metres for `distance`. */
  targetType: TargetType | null;
  targetValue: number | null;
  isTargetMet: boolean | null;
}

/** One row per stroke, plus one row per second from status packets. */
export interface Sample {
  /** Monotonic time since the start of the workout, rests and pauses included. */
  offsetTenths: number;
  /** Cumulative work time; constant during a rest. */
  elapsedTenths: number;
  /** Cumulative work distance; constant during a rest. */
  distanceDm: number;
  /** Work interval, from 0; a rest has the index of the interval before it. 0 if continuous. */
  intervalIndex: number;
  isRest: boolean;
  isStroke: boolean;
  pace500Tenths: number | null;
  watts: number | null;
  spm: number | null;
  hr: number | null;
  /** Athlete's distance minus the ghost's, in a ghost race. */
  ghostGapDm: number | null;
}

/** Everything that is stored about one workout. */
export interface WorkoutDetail {
  workout: WorkoutData;
  splits: Split[];
  samples: Sample[];
}

/** True for a piece that the athlete stopped short of its goal; an interruption does not count. */
export function isEndedEarly({ state, unreachedGoal }: WorkoutData): boolean {
  return state === 'complete' && unreachedGoal !== null;
}
