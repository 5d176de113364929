import { isActivePhase, type MonitorStatus } from '../../monitor/monitorEvents';
import { applyStatus } from './applyStatus';
import { classifyStatus, getPosition } from './continuity';
import { getGapTenths, isReachable } from './plausibility';
import { addSample } from './sampling';
import { getWorkTotals, ZERO_COUNTERS } from './totals';
import type { WorkoutState } from './WorkoutState';

/** A status that contradicts the workout is accepted only if none continues it for this long. */
const MISMATCH_TIMEOUT_MS = 2500;
/** After a longer time without a status, the end of the workout counts as missed. */
const MAX_SILENCE_MS = 20_000;
/** The summary can precede the final state, but not by more than this. */
const MAX_SUMMARY_LEAD_MS = 3000;
/** An active status this long after a final one cannot be a late packet. */
const MAX_REORDER_DELAY_MS = 1500;

function advanceToStatus(
  state: WorkoutState,
  status: MonitorStatus,
  offsetMs: number,
): WorkoutState {
  const next = getPosition(state, status, offsetMs);
  return applyStatus(state, { status, next, gapTenths: getGapTenths(state, offsetMs) });
}

/** Adds one row in each second of the offset. */
export function sampleStatus(state: WorkoutState, offsetMs: number): WorkoutState {
  const sampledSecond = Math.floor(offsetMs / 1000);
  return sampledSecond > state.sampledSecond
    ? { ...addSample(state, getWorkTotals(state), offsetMs, false), sampledSecond }
    : state;
}

/** Advances the workout to a status that belongs to it, and samples it. */
export function acceptStatus(
  previous: WorkoutState,
  status: MonitorStatus,
  offsetMs: number,
): WorkoutState {
  const state = advanceToStatus(previous, status, offsetMs);
  if (isActivePhase(status.phase)) {
    const { summary } = state;
    const isSummaryStale = summary !== null && offsetMs - summary.offsetMs > MAX_SUMMARY_LEAD_MS;
    return sampleStatus(
      { ...state, end: null, summary: isSummaryStale ? null : summary },
      offsetMs,
    );
  }
  const cause = status.phase === 'finished' ? 'finished' : 'terminated';
  const ended: WorkoutState = { ...state, end: state.end ?? { cause, offsetMs } };
  const totals = getWorkTotals(ended);
  const sampled = ended.lastSample ?? ZERO_COUNTERS;
  const hasAdvanced =
    totals.distanceDm > sampled.distanceDm || totals.elapsedTenths > sampled.elapsedTenths;
  return hasAdvanced ? addSample(ended, totals, offsetMs, false) : ended;
}

function rejectStatus(state: WorkoutState, status: MonitorStatus, offsetMs: number): WorkoutState {
  // A monitor that leaves a workout holds its counters or clears them; a corrupt packet does neither.
  const hasLeftWorkout =
    ['idle', 'terminated', 'resetting'].includes(status.phase) &&
    isReachable(state.position, status, getGapTenths(state, offsetMs), state.machine.type);
  const isObserved = !state.isAfterOutage && offsetMs - state.position.offsetMs <= MAX_SILENCE_MS;
  if (hasLeftWorkout && isObserved) {
    return { ...state, end: { cause: 'terminated', offsetMs } };
  }
  if (status.progress === null) {
    return state;
  }
  return { ...state, mismatchOffsetMs: state.mismatchOffsetMs ?? offsetMs };
}

export function reduceStatus(
  state: WorkoutState,
  status: MonitorStatus,
  offsetMs: number,
): WorkoutState {
  const continuity = classifyStatus(state, status, offsetMs);
  if (state.end !== null) {
    // If the monitor goes on in the same workout, the final state was a corrupt packet.
    const isContinued =
      isActivePhase(status.phase) && offsetMs - state.end.offsetMs >= MAX_REORDER_DELAY_MS;
    const isAccepted = status.phase === state.end.cause || isContinued;
    return continuity === 'continues' && isAccepted ? acceptStatus(state, status, offsetMs) : state;
  }
  if (continuity === 'continues') {
    return acceptStatus(state, status, offsetMs);
  }
  const isMismatchConfirmed =
    status.progress !== null &&
    state.mismatchOffsetMs !== null &&
    offsetMs - state.mismatchOffsetMs >= MISMATCH_TIMEOUT_MS;
  if (!isMismatchConfirmed) {
    return rejectStatus(state, status, offsetMs);
  }
  return continuity === 'jumps'
    ? acceptStatus(state, status, offsetMs)
    : { ...state, isReplaced: true };
}
