import type { ChartSeries } from '../../domain/chartSeries';
import type { Exercise, Goal } from '../../domain/exercise';
import type { GhostRace } from '../../domain/ghost';
import type { Projection } from '../../domain/projection';
import type { MachineType, Split, SplitRole, WorkoutStructure } from '../../domain/workout';
import { ZONE_COUNT } from '../../domain/zones';

/** `finished` lasts from the monitor's final state until its result packets have arrived. */
type LivePhase = 'idle' | 'work' | 'rest' | 'finished';

/** What is left of a goal: tenths of a second, metres or kilocalories. */
export interface Remainder {
  type: 'time' | 'distance' | 'calories';
  value: number;
}

/** Null is a value that is missing or stale. Totals cover the work of the whole workout. */
export interface LiveMetrics {
  elapsedTenths: number | null;
  distanceM: number | null;
  /** Per 500 m on every machine. It is not truncated, so that it converts to any pace unit. */
  pace500Tenths: number | null;
  /** Not truncated, like `pace500Tenths`. */
  avgPace500Tenths: number | null;
  watts: number | null;
  avgWatts: number | null;
  spm: number | null;
  hr: number | null;
  /** 0 for zone 1. */
  zoneIndex: number | null;
  calories: number | null;
  caloriesPerHour: number | null;
  strokeCount: number | null;
  dragFactor: number | null;
  speedMps: number | null;
  projection: Projection | null;
  /** Of the piece or the current interval; during a rest, of the rest. */
  remainder: Remainder | null;
  strokeDistanceM: number | null;
  driveLengthM: number | null;
  driveTimeSec: number | null;
  peakForceN: number | null;
}

export interface LiveStep {
  role: SplitRole;
  /** Position among the steps with the role `work`, from 1; null for a warm-up or cool-down. */
  workNumber: number | null;
  /** Null for a calorie interval. */
  goal: Goal | null;
  restSec: number;
  targetPace500Tenths: number | null;
}

export interface Guidance {
  /** From 0. During a rest it is the index of the step that has just ended. */
  stepIndex: number;
  step: LiveStep;
  /** Null after the last step, and in a workout that was set up on the monitor. */
  nextStep: LiveStep | null;
  /** Number of steps with the role `work`; null in a workout that was set up on the monitor. */
  workStepCount: number | null;
  /** Completed share of the step, or of its rest, from 0 to 1. */
  progress: number;
  stepTimeTenths: number;
  stepDistanceM: number;
  /** Not truncated. */
  stepAvgPace500Tenths: number | null;
  /** Follows the step's average pace; null without a target, and during a rest. */
  isOnTarget: boolean | null;
  /** Null during work. It counts up from 0 in a rest of undefined length. */
  restRemainingTenths: number | null;
  /** The last completed step. */
  lastResult: Split | null;
}

/** Force in newtons at equal steps of time. */
interface ForceCurves {
  current: number[];
  previous: number[] | null;
}

/** The four series start and end at the same `x`, so that their time axes agree. */
export interface LiveCharts {
  pace500Tenths: ChartSeries;
  watts: ChartSeries;
  spm: ChartSeries;
  hr: ChartSeries;
  /** Seconds on the `x` axis. */
  rests: { start: number; end: number }[];
}

/** Arrays, `forceCurves` and `charts` keep their identity until their content changes. */
export interface LiveState {
  phase: LivePhase;
  /** The workout that is being recorded. */
  workoutId: string | null;
  machineType: MachineType;
  /** Of the open workout, or else of what is set up on the monitor. */
  structure: WorkoutStructure;
  /** The goal of a single distance or time piece. */
  goal: Goal | null;
  /** The exercise that the monitor is running, or is ready to run. */
  exercise: Exercise | null;
  metrics: LiveMetrics;
  /** Seven values, zone 1 first. */
  zoneSeconds: number[];
  forceCurves: ForceCurves | null;
  /** Null unless `structure` is `intervals`. */
  guidance: Guidance | null;
  ghost: GhostRace | null;
  /** Completed rows: intervals and their rests, or else the splits at the chosen step. */
  splits: Split[];
  /** The row in progress; null during a rest. */
  currentSplit: Split | null;
  charts: LiveCharts;
  /** True from a failed write until a write succeeds; the data is held in memory meanwhile. */
  isSaveFailing: boolean;
  /** Set once a workout has ended and is stored. */
  finishedWorkoutId: string | null;
  /** Set at launch for a workout that was being recorded when the app stopped. */
  recoveredWorkoutId: string | null;
  /** Set when the athlete continues a workout that had been closed; it is `workoutId` again. */
  reopenedWorkoutId: string | null;
}

export const EMPTY_METRICS: LiveMetrics = {
  elapsedTenths: null,
  distanceM: null,
  pace500Tenths: null,
  avgPace500Tenths: null,
  watts: null,
  avgWatts: null,
  spm: null,
  hr: null,
  zoneIndex: null,
  calories: null,
  caloriesPerHour: null,
  strokeCount: null,
  dragFactor: null,
  speedMps: null,
  projection: null,
  remainder: null,
  strokeDistanceM: null,
  driveLengthM: null,
  driveTimeSec: null,
  peakForceN: null,
};

export const INITIAL_LIVE_STATE: LiveState = {
  phase: 'idle',
  workoutId: null,
  machineType: 'rower',
  structure: 'open',
  goal: null,
  exercise: null,
  metrics: EMPTY_METRICS,
  zoneSeconds: new Array(ZONE_COUNT).fill(0),
  forceCurves: null,
  guidance: null,
  ghost: null,
  splits: [],
  currentSplit: null,
  charts: { pace500Tenths: [], watts: [], spm: [], hr: [], rests: [] },
  isSaveFailing: false,
  finishedWorkoutId: null,
  recoveredWorkoutId: null,
  reopenedWorkoutId: null,
};
