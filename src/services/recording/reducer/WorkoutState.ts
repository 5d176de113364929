import type { Exercise } from '../../../domain/exercise';
import type { Progress } from '../../../domain/projection';
import type { WeightedSum } from '../../../domain/weightedSum';
import type { Sample, WorkoutStructure } from '../../../domain/workout';
import type {
  Machine,
  MonitorGoal,
  MonitorStroke,
  MonitorSummary,
  MonitorSummaryDetail,
  StatusReadings,
} from '../../monitor/monitorEvents';

// Every `offsetMs` is monotonic time since the start of the workout. The state is plain JSON, so
// that a checkpoint of it is valid in a later launch.

export interface Counters {
  elapsedTenths: number;
  distanceDm: number;
}

/** The last accepted status. Its counters are the monitor's: they reset at each interval. */
export interface Position extends Counters {
  offsetMs: number;
  phase: 'work' | 'rest';
  goal: MonitorGoal | null;
  intervalCount: number;
}

/** The interval in progress, or the whole of a continuous piece. */
export interface OpenInterval extends Counters {
  goal: MonitorGoal | null;
  calories: number | null;
  strokeCount: number | null;
  spmSum: WeightedSum;
  hr: number | null;
  programmedRestTenths: number | null;
}

export interface SplitValues extends Progress {
  spm: number | null;
  /** At the end of the work, as the monitor logs it. */
  hr: number | null;
}

export interface ClosedInterval extends SplitValues {
  /** `estimate` is an interval that ended during an outage and of which no result is known. */
  origin: 'result' | 'status' | 'estimate';
  goal: MonitorGoal | null;
  calories: number | null;
  strokeCount: number | null;
  programmedRestTenths: number | null;
  restTimeTenths: number;
  restDistanceM: number;
  restHr: number | null;
}

/** What is known of one of the monitor's splits of a continuous piece. */
export interface SplitRecord {
  result: SplitValues | null;
  /** From the status: the time of a distance split, or the distance of a time split. */
  reportedValue: number | null;
}

export interface WorkoutState {
  structure: WorkoutStructure;
  machine: Machine;
  exercise: Exercise | null;
  position: Position;
  /** Empty in a continuous piece. */
  intervals: ClosedInterval[];
  /** Null from the end of an interval until the next one starts. */
  current: OpenInterval | null;
  /** Empty in an interval workout. */
  splitRecords: SplitRecord[];
  readings: StatusReadings | null;
  isRestProgrammed: boolean;
  dragFactor: number | null;
  lastStroke: { stroke: MonitorStroke; offsetMs: number } | null;
  /** When the distance last advanced. */
  activityOffsetMs: number;
  /** The latest row of the sample series. An event adds at most one. */
  lastSample: Sample | null;
  /** The whole second of the offset for which the last status row was made. */
  sampledSecond: number;
  summary: { values: MonitorSummary; detail: MonitorSummaryDetail | null; offsetMs: number } | null;
  /** Set once the monitor has left the workout; result packets can still follow. */
  end: { cause: 'finished' | 'terminated'; offsetMs: number } | null;
  /** True from a link loss until a status shows that the monitor is still in this workout. */
  isAfterOutage: boolean;
  /** Since when no status has continued `position`. */
  mismatchOffsetMs: number | null;
  /** True once the monitor is known to have left this workout unobserved. */
  isReplaced: boolean;
}
