import { v4 as createUuid } from 'uuid';
import type { Exercise } from '../../domain/exercise';
import type { WorkoutData } from '../../domain/workout';
import type { MonitorStatus, MonitorStroke } from '../monitor/monitorEvents';
import type { Clock } from '../platform/Clock';
import { sampleStatus } from './reducer/reduceStatus';
import { createWorkoutState, reduceWorkout, type WorkoutEvent } from './reducer/workoutReducer';
import type { WorkoutState } from './reducer/WorkoutState';
import { createSampleLog, type SampleLog } from './sampleLog';
import type { WorkoutResult } from './workoutResult';

export interface RecordingSource {
  monitorId: string;
  isDemo: boolean;
}

type RecordingHeader = RecordingSource &
  Pick<WorkoutData, 'id' | 'startedAt' | 'timeZone' | 'utcOffsetMinutes'>;

/** What the database is known to hold of a recording. */
interface StoredProgress {
  sampleCount: number;
  state: WorkoutState;
  result: WorkoutResult;
}

/** One workout in memory. It holds everything, so a failed write loses nothing. */
export interface Recording {
  header: RecordingHeader;
  /** The `Clock.getMonotonicMs()` value at offset 0. */
  originMs: number;
  /** Wall-clock time of the last status that the workout accepted. */
  lastStatusEpochMs: number;
  state: WorkoutState;
  log: SampleLog;
  /** Null until the first write. */
  stored: StoredProgress | null;
  /**
   * What happens if the monitor shows this piece after the workout was closed: `reopen` the
   * workout, or `ignore` the piece because the athlete ended it. Null once the monitor has left it.
   */
  continuation: 'reopen' | 'ignore' | null;
}

export function getOffsetMs(recording: Recording, clock: Clock): number {
  return clock.getMonotonicMs() - recording.originMs;
}

/** Makes `state` the recording's state, and logs its sample if that is new. */
export function setRecordingState(recording: Recording, state: WorkoutState, clock: Clock): void {
  if (state.lastSample !== null && state.lastSample !== recording.state.lastSample) {
    recording.log.samples.push(state.lastSample);
  }
  if (state.position !== recording.state.position) {
    recording.lastStatusEpochMs = clock.getEpochMs();
  }
  recording.state = state;
}

export function applyEvent(recording: Recording, event: WorkoutEvent, clock: Clock): void {
  const state = reduceWorkout(recording.state, event, getOffsetMs(recording, clock));
  setRecordingState(recording, state, clock);
}

interface RecordingStart {
  source: RecordingSource;
  status: MonitorStatus;
  exercise: Exercise | null;
  /** The first drive can end before the monitor enters its work state. */
  precedingStroke: MonitorStroke | null;
}

export function startRecording(
  { source, status, exercise, precedingStroke }: RecordingStart,
  clock: Clock,
): Recording {
  const state = createWorkoutState(status, exercise);
  const { offsetMs } = state.position;
  const startEpochMs = clock.getEpochMs() - offsetMs;
  const recording: Recording = {
    header: {
      ...source,
      id: createUuid(),
      startedAt: new Date(startEpochMs).toISOString(),
      timeZone: clock.getTimeZone(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(startEpochMs),
    },
    originMs: clock.getMonotonicMs() - offsetMs,
    lastStatusEpochMs: clock.getEpochMs(),
    state,
    log: createSampleLog([], state.machine.type),
    stored: null,
    continuation: 'reopen',
  };
  if (precedingStroke !== null) {
    applyEvent(recording, { type: 'stroke', stroke: precedingStroke }, clock);
  }
  setRecordingState(recording, sampleStatus(recording.state, offsetMs), clock);
  return recording;
}
