import { sum } from 'd3-array';
import { MS_PER_MINUTE } from '../../domain/units';
import type { MonitorStatus } from '../monitor/monitorEvents';
import type { Clock } from '../platform/Clock';
import { setRecordingState, type Recording } from './Recording';
import { classifyStatus } from './reducer/continuity';
import { acceptStatus } from './reducer/reduceStatus';
import { getWorkTotals } from './reducer/totals';
import type { WorkoutState } from './reducer/WorkoutState';

const REOPEN_PERIOD_MS = 30 * MS_PER_MINUTE;

/**
 * `samePiece`: the monitor is in the closed workout's piece, and nothing is to be recorded.
 * `otherPiece`: the monitor has left that piece, or too much time has passed to tell.
 */
type ReopenOutcome = 'reopened' | 'samePiece' | 'otherPiece';

/** Wall-clock time is used because monotonic time stops while the phone sleeps. */
function getTimeSinceLastStatusMs(recording: Recording, clock: Clock): number {
  return Math.abs(clock.getEpochMs() - recording.lastStatusEpochMs);
}

export function isWithinReopenPeriod(recording: Recording, clock: Clock): boolean {
  return getTimeSinceLastStatusMs(recording, clock) <= REOPEN_PERIOD_MS;
}

function getCoveredMetres(state: WorkoutState): number {
  const restM = sum(state.intervals, interval => interval.restDistanceM);
  return Math.floor(getWorkTotals(state).distanceDm / 10) + restM;
}

/** Continues the closed `recording` with `status` if distance has advanced in the same piece. */
export function tryReopenRecording(
  recording: Recording,
  status: MonitorStatus,
  clock: Clock,
): ReopenOutcome {
  const { state } = recording;
  const offsetMs = state.position.offsetMs + getTimeSinceLastStatusMs(recording, clock);
  const continuity = classifyStatus(state, status, offsetMs);
  if (continuity === 'differs' || !isWithinReopenPeriod(recording, clock)) {
    return 'otherPiece';
  }
  const continued = acceptStatus(state, status, offsetMs);
  if (recording.continuation === 'ignore') {
    // Following the piece keeps it identifiable for as long as the athlete rows on.
    recording.state = { ...state, position: continued.position };
    recording.lastStatusEpochMs = clock.getEpochMs();
    return 'samePiece';
  }
  if (getCoveredMetres(continued) <= getCoveredMetres(state)) {
    return 'samePiece';
  }
  recording.originMs = clock.getMonotonicMs() - offsetMs;
  // The athlete may have deleted the workout meanwhile, so all of it is written again.
  recording.stored = null;
  setRecordingState(recording, continued, clock);
  return 'reopened';
}
