import { shallow } from 'zustand/shallow';
import type { Goal } from '../../domain/exercise';
import { computeGhostRace } from '../../domain/ghost';
import { addStepSample, getCurrentStepSplit } from '../../domain/stepSplits';
import type { MachineType, Split } from '../../domain/workout';
import type { ZoneSettings } from '../../domain/zones';
import { getGuidance, getReadyGuidance } from './guidance';
import { convertToGoal, getIdleMetrics, getWorkoutMetrics } from './liveMetrics';
import { INITIAL_LIVE_STATE, type LiveState } from './LiveState';
import type { RecorderNotice, RecorderSnapshot } from './recorder';
import type { Recording } from './Recording';
import { convertToCounters, getWorkTotals, ZERO_COUNTERS } from './reducer/totals';
import type { ClosedInterval, Counters, WorkoutState } from './reducer/WorkoutState';
import { buildIntervalSplits, buildPartialSplit, buildWorkoutResult } from './workoutResult';

type LiveView = Omit<LiveState, keyof RecorderNotice | 'forceCurves'>;

interface ViewContext {
  nowMs: number;
  zones: ZoneSettings;
  splitStep: Goal;
  isStatusOverdue: boolean;
  /** The monitor's last known machine, for the time without a workout. */
  machineType: MachineType;
}

function getIdleView(snapshot: RecorderSnapshot, context: ViewContext): LiveView {
  const { readyExercise: exercise } = snapshot;
  const status = context.isStatusOverdue ? null : snapshot.status;
  const ready = status?.phase === 'idle' ? status : null;
  const structure = ready?.structure ?? 'open';
  const isSinglePiece = structure === 'distance' || structure === 'time';
  const { zoneSeconds, splits, charts } = INITIAL_LIVE_STATE;
  return {
    phase: 'idle',
    workoutId: null,
    machineType: context.machineType,
    structure,
    goal: ready && isSinglePiece ? convertToGoal(ready.goal) : null,
    exercise,
    metrics: getIdleMetrics(status, context.zones),
    zoneSeconds,
    guidance: ready && structure === 'intervals' ? getReadyGuidance(ready, exercise) : null,
    ghost: exercise?.type === 'ghost' ? computeGhostRace(exercise, ZERO_COUNTERS) : null,
    splits,
    currentSplit: null,
    charts,
  };
}

/** The rows of the closed intervals, so that a packet during work rebuilds none of them. */
const closedRowsCache = new WeakMap<ClosedInterval[], Split[]>();

function getIntervalRows(state: WorkoutState): Pick<LiveView, 'splits' | 'currentSplit'> {
  const splits =
    closedRowsCache.get(state.intervals) ?? buildIntervalSplits(state, state.intervals);
  closedRowsCache.set(state.intervals, splits);
  return { splits, currentSplit: buildPartialSplit(state, splits.length) };
}

/** Extends the last sample to `totals`, which can be newer, so that the rows add up to them. */
function getStepRows(
  { log }: Recording,
  step: Goal,
  totals: Counters,
): Pick<LiveView, 'splits' | 'currentSplit'> {
  const sampled = log.getStepSplits(step);
  const lastSample = log.samples.at(-1);
  const isSampleBehind =
    lastSample !== undefined &&
    totals.elapsedTenths >= lastSample.elapsedTenths &&
    totals.distanceDm >= lastSample.distanceDm;
  // A stroke's sample can be ahead of the last status, from which the totals come.
  const stepSplits = isSampleBehind
    ? addStepSample(sampled, { ...lastSample, ...totals }, false)
    : { ...sampled, last: totals };
  return { splits: stepSplits.completed, currentSplit: getCurrentStepSplit(stepSplits) };
}

/** Once the monitor has sent its summary, the display shows the totals that are stored. */
function getDisplayedTotals(state: WorkoutState): Counters {
  if (state.summary === null) {
    return getWorkTotals(state);
  }
  const { totalTimeTenths, distanceM } = buildWorkoutResult(state).totals;
  return convertToCounters({ timeTenths: totalTimeTenths, distanceM });
}

function getWorkoutView(
  recording: Recording,
  { isClosed, status }: RecorderSnapshot,
  context: ViewContext,
): LiveView {
  const { state, log } = recording;
  const { exercise, structure, position } = state;
  const { zones } = context;
  const totals = getDisplayedTotals(state);
  const hasIntervals = structure === 'intervals';
  const rows = hasIntervals
    ? getIntervalRows(state)
    : getStepRows(recording, context.splitStep, totals);
  const isReceiving = status !== null && !context.isStatusOverdue && !isClosed;
  const offsetMs = context.nowMs - recording.originMs;
  return {
    phase: isClosed || state.end !== null ? 'finished' : position.phase,
    workoutId: recording.header.id,
    machineType: state.machine.type,
    structure,
    goal: hasIntervals ? null : convertToGoal(position.goal),
    exercise,
    metrics: getWorkoutMetrics(state, { totals, offsetMs, isReceiving, zones }),
    zoneSeconds: log.getHeartRateSummary(zones).zoneSeconds,
    guidance: hasIntervals ? getGuidance(state, rows.splits) : null,
    ghost: exercise?.type === 'ghost' ? computeGhostRace(exercise, totals) : null,
    ...rows,
    charts: log.getCharts(),
  };
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/**
 * From a split's end until the next sample, each packet closes that split again. The splits before
 * it keep their identity, so the comparison does not grow with the workout.
 */
function keepIfSameSplits(previous: Split[], next: Split[]): Split[] {
  const isSame =
    previous.length === next.length &&
    previous.at(-2) === next.at(-2) &&
    shallow(previous.at(-1), next.at(-1));
  return isSame ? previous : next;
}

/** Returns what Live displays. A part that equals that of `previous` keeps its identity. */
export function buildLiveView(
  snapshot: RecorderSnapshot,
  context: ViewContext,
  previous: LiveView,
): LiveView {
  const view =
    snapshot.recording === null
      ? getIdleView(snapshot, context)
      : getWorkoutView(snapshot.recording, snapshot, context);
  return {
    ...view,
    goal: keepIfEqual(previous.goal, view.goal),
    zoneSeconds: keepIfEqual(previous.zoneSeconds, view.zoneSeconds),
    splits: keepIfSameSplits(previous.splits, view.splits),
    currentSplit: keepIfEqual(previous.currentSplit, view.currentSplit),
  };
}
