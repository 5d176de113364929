import { sum } from 'd3-array';
import type { Exercise } from '../../../domain/exercise';
import type { MonitorEvent, MonitorStatus } from '../../monitor/monitorEvents';
import { applyStatus } from './applyStatus';
import { getPosition } from './continuity';
import {
  reduceSplit,
  reduceSplitDetail,
  reduceSummary,
  reduceSummaryDetail,
} from './reduceResults';
import { reduceStatus } from './reduceStatus';
import { reduceStroke } from './reduceStroke';
import { getWorkTotals, ZERO_COUNTERS } from './totals';
import type { WorkoutState } from './WorkoutState';

export type WorkoutEvent = MonitorEvent | { type: 'linkLost' };

/** Result packets follow the final state within about 2 s, and can be lost. */
export const RESULT_TIMEOUT_MS = 5000;

/**
 * Returns the state of the workout that `status` shows, which may have begun long before.
 * `position.offsetMs` is the time since it began. The state has no sample yet.
 */
export function createWorkoutState(status: MonitorStatus, exercise: Exercise | null): WorkoutState {
  const empty: WorkoutState = {
    structure: status.structure ?? 'open',
    machine: status.machine,
    exercise,
    position: { ...ZERO_COUNTERS, offsetMs: 0, phase: 'work', goal: status.goal, intervalCount: 0 },
    intervals: [],
    current: null,
    splitRecords: [],
    readings: null,
    isRestProgrammed: false,
    dragFactor: null,
    lastStroke: null,
    activityOffsetMs: 0,
    lastSample: null,
    sampledSecond: -1,
    summary: null,
    end: null,
    isAfterOutage: false,
    mismatchOffsetMs: null,
    isReplaced: false,
  };
  const next = getPosition(empty, status, 0);
  const state = applyStatus(empty, { status, next, gapTenths: Infinity });
  const restTenths = sum(state.intervals, interval => interval.restTimeTenths);
  const offsetMs = (getWorkTotals(state).elapsedTenths + restTenths) * 100;
  return { ...state, position: { ...next, offsetMs }, activityOffsetMs: offsetMs };
}

/** Returns the state after `event`, which arrived `offsetMs` after the start of the workout. */
export function reduceWorkout(
  state: WorkoutState,
  event: WorkoutEvent,
  offsetMs: number,
): WorkoutState {
  if (event.type === 'status') {
    return reduceStatus(state, event.status, offsetMs);
  }
  // Until a status has identified the monitor's workout, other packets may belong to another.
  if (state.isAfterOutage) {
    return state;
  }
  switch (event.type) {
    case 'linkLost':
      return { ...state, isAfterOutage: true, mismatchOffsetMs: null };
    case 'stroke':
      return reduceStroke(state, event.stroke, offsetMs);
    case 'split':
      return reduceSplit(state, event.split, offsetMs);
    case 'splitDetail':
      return reduceSplitDetail(state, event.detail);
    case 'summary':
      return reduceSummary(state, event.summary, offsetMs);
    case 'summaryDetail':
      return reduceSummaryDetail(state, event.detail);
    case 'forceCurve':
      return state;
  }
}

/** Returns true once the monitor has ended the workout and no further result is expected. */
export function isResultFinal({ end, summary }: WorkoutState, offsetMs: number): boolean {
  return end !== null && (Boolean(summary?.detail) || offsetMs - end.offsetMs >= RESULT_TIMEOUT_MS);
}
