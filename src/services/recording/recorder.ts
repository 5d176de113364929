import { buildDeleteCheckpoint } from '../../db/recordingCheckpoints';
import type { SqlDatabase } from '../../db/SqlDatabase';
import type { Exercise } from '../../domain/exercise';
import type { WorkoutData } from '../../domain/workout';
import type { ZoneSettings } from '../../domain/zones';
import type { ConnectionEvent, DisconnectReason } from '../monitor/connectionTypes';
import type { MonitorStatus, MonitorStroke } from '../monitor/monitorEvents';
import { getIsoTimestamp, type CancelTimer, type Clock } from '../platform/Clock';
import { getMatchingExercise, updateArmedExercise, type ArmedExercise } from './exerciseArming';
import type { LiveState } from './LiveState';
import {
  applyEvent,
  getOffsetMs,
  startRecording,
  type Recording,
  type RecordingSource,
} from './Recording';
import { buildRecordingTransaction } from './recordingTransactions';
import { recoverLastLaunch } from './recovery';
import { isResultFinal, RESULT_TIMEOUT_MS, type WorkoutEvent } from './reducer/workoutReducer';
import { tryReopenRecording } from './reopening';
import { isWorkoutStarting, type TimedStatus } from './startDetection';
import { createWriteQueue } from './writeQueue';

/** A new sample is written at once, and any other change after this time. */
const WRITE_INTERVAL_MS = 500;

export type RecorderNotice = Partial<
  Pick<
    LiveState,
    'isSaveFailing' | 'finishedWorkoutId' | 'recoveredWorkoutId' | 'reopenedWorkoutId'
  >
>;

interface RecorderOptions {
  database: SqlDatabase;
  clock: Clock;
  getZoneSettings(): ZoneSettings;
  getSource(): RecordingSource;
  /** Called after each change of the snapshot, with the notices that are new. */
  onChange(snapshot: RecorderSnapshot, notice: RecorderNotice): void;
}

export interface RecorderSnapshot {
  /** The open recording, or a closed one until its final write is committed. */
  recording: Recording | null;
  isClosed: boolean;
  /** The latest status; null while the link is down. */
  status: MonitorStatus | null;
  /** The armed exercise, if the monitor is ready to run it. */
  readyExercise: Exercise | null;
}

interface Recorder {
  getSnapshot(): RecorderSnapshot;
  handleEvent(event: ConnectionEvent): void;
  armExercise(exercise: Exercise): void;
  /**
   * Closes the workout once the monitor has ended it, or without the monitor if `termination`
   * fails or has no effect. Resolves when it is stored: to its id, or null if it has no distance.
   */
  endWorkout(termination: Promise<void>): Promise<string | null>;
  dispose(): void;
}

/** Recovers what the last launch left open, then turns connection events into stored workouts. */
export async function createRecorder(options: RecorderOptions): Promise<Recorder> {
  const { database, clock } = options;
  let openRecording: Recording | null = null;
  /** The last closed recording, while the monitor may still be in its piece. */
  let continuableRecording: Recording | null = null;
  let unstoredRecording: Recording | null = null;
  let latestStatus: TimedStatus | null = null;
  let precedingStroke: MonitorStroke | null = null;
  let armedExercise: ArmedExercise | null = null;
  let lastWriteMs = -Infinity;
  let cancelEndTimer: CancelTimer | null = null;
  const endRequests = new Map<Recording, ((workoutId: string | null) => void)[]>();
  const queue = createWriteQueue(database, clock, isSaveFailing =>
    publishSnapshot({ isSaveFailing }),
  );

  function getSnapshot(): RecorderSnapshot {
    const status = latestStatus?.status ?? null;
    const readyExercise = getMatchingExercise(armedExercise, status);
    return {
      recording: openRecording ?? unstoredRecording,
      isClosed: openRecording === null,
      status,
      readyExercise,
    };
  }

  function publishSnapshot(notice: RecorderNotice = {}): void {
    options.onChange(getSnapshot(), notice);
  }

  function enqueueWrite(
    recording: Recording,
    state: WorkoutData['state'],
    onStored?: () => void,
  ): void {
    lastWriteMs = clock.getMonotonicMs();
    void queue.enqueue(recording.header.id, () => {
      const context = {
        state,
        zones: options.getZoneSettings(),
        updatedAt: getIsoTimestamp(clock),
      };
      const { statements, onCommit } = buildRecordingTransaction(recording, context);
      return {
        statements,
        onCommit: () => {
          onCommit?.();
          onStored?.();
        },
      };
    });
  }

  function handleStored(recording: Recording): void {
    const workoutId = recording.stored === null ? null : recording.header.id;
    unstoredRecording = unstoredRecording === recording ? null : unstoredRecording;
    publishSnapshot(
      workoutId === null || openRecording === recording ? {} : { finishedWorkoutId: workoutId },
    );
    endRequests.get(recording)?.forEach(resolve => resolve(workoutId));
    endRequests.delete(recording);
  }

  /** `state` applies if neither the monitor nor the athlete has ended the workout. */
  function closeRecording(recording: Recording, state: 'complete' | 'interrupted'): void {
    const { end, summary, isReplaced } = recording.state;
    const isEndedOnMonitor = end !== null || summary !== null;
    const isEndedByAthlete = endRequests.has(recording);
    if (isEndedOnMonitor || isReplaced) {
      recording.continuation = null;
    } else if (isEndedByAthlete) {
      recording.continuation = 'ignore';
    }
    cancelEndTimer?.();
    cancelEndTimer = null;
    openRecording = null;
    unstoredRecording = recording;
    continuableRecording = recording.continuation === null ? null : recording;
    const finalState = isEndedOnMonitor || isEndedByAthlete ? 'complete' : state;
    enqueueWrite(recording, finalState, () => handleStored(recording));
  }

  function closeIfOpen(recording: Recording): void {
    if (openRecording === recording) {
      closeRecording(recording, 'complete');
      publishSnapshot();
    }
  }

  function closeOrWrite(recording: Recording, isWriteUrgent: boolean): void {
    const { state } = recording;
    if (state.isReplaced || isResultFinal(state, getOffsetMs(recording, clock))) {
      closeRecording(recording, 'interrupted');
      return;
    }
    if (state.end === null) {
      cancelEndTimer?.();
      cancelEndTimer = null;
    } else {
      cancelEndTimer ??= clock.startTimer(() => closeIfOpen(recording), RESULT_TIMEOUT_MS);
    }
    if (isWriteUrgent || clock.getMonotonicMs() - lastWriteMs >= WRITE_INTERVAL_MS) {
      enqueueWrite(recording, 'recording');
    }
  }

  function discardCheckpoint(recording: Recording): void {
    const { id } = recording.header;
    recording.continuation = null;
    continuableRecording = null;
    void queue.enqueue(`${id} checkpoint`, () => ({ statements: [buildDeleteCheckpoint(id)] }));
  }

  /** Returns false if `status` is not of the piece of the last closed recording. */
  function continuePiece(recording: Recording, status: MonitorStatus): boolean {
    if (recording.header.monitorId !== options.getSource().monitorId) {
      return false;
    }
    const outcome = tryReopenRecording(recording, status, clock);
    if (outcome === 'otherPiece') {
      discardCheckpoint(recording);
    } else if (outcome === 'reopened') {
      openRecording = recording;
      continuableRecording = null;
      unstoredRecording = null;
      closeOrWrite(recording, true);
      publishSnapshot({ reopenedWorkoutId: recording.header.id });
    }
    return outcome !== 'otherPiece';
  }

  function handleStatusWithoutRecording(previous: TimedStatus | null, current: TimedStatus): void {
    const { status } = current;
    armedExercise = updateArmedExercise(armedExercise, status);
    if (
      status.progress === null ||
      (continuableRecording !== null && continuePiece(continuableRecording, status))
    ) {
      return;
    }
    if (isWorkoutStarting(previous, current)) {
      const exercise = getMatchingExercise(armedExercise, status);
      const source = options.getSource();
      openRecording = startRecording({ source, status, exercise, precedingStroke }, clock);
      armedExercise = null;
      continuableRecording = null;
      enqueueWrite(openRecording, 'recording');
    }
    precedingStroke = null;
  }

  function handleWorkoutEvent(event: WorkoutEvent): void {
    const previous = latestStatus;
    if (event.type === 'status') {
      latestStatus = { status: event.status, receivedAtMs: clock.getMonotonicMs() };
    } else if (event.type === 'linkLost') {
      latestStatus = null;
    }
    if (openRecording !== null) {
      const { lastSample } = openRecording.state;
      applyEvent(openRecording, event, clock);
      closeOrWrite(
        openRecording,
        openRecording.state.lastSample !== lastSample || event.type === 'linkLost',
      );
    } else if (event.type === 'status' && latestStatus !== null) {
      handleStatusWithoutRecording(previous, latestStatus);
    } else if (event.type === 'stroke') {
      precedingStroke = event.stroke;
    }
  }

  function handleDisconnection(reason: DisconnectReason): void {
    latestStatus = null;
    armedExercise = null;
    if (openRecording !== null) {
      closeRecording(openRecording, reason === 'inactivity' ? 'complete' : 'interrupted');
    }
  }

  continuableRecording = await recoverLastLaunch(database, queue, clock, recoveredWorkoutId =>
    publishSnapshot({ recoveredWorkoutId }),
  );

  return {
    getSnapshot,
    handleEvent: event => {
      if (event.type === 'disconnected') {
        handleDisconnection(event.reason);
      } else if (event.type !== 'connected' && event.type !== 'linkRestored') {
        handleWorkoutEvent(event);
      }
      publishSnapshot();
    },
    armExercise: exercise => {
      armedExercise = updateArmedExercise(
        { exercise, isLoaded: false },
        latestStatus?.status ?? null,
      );
      publishSnapshot();
    },
    endWorkout: termination =>
      new Promise(resolve => {
        const recording = openRecording ?? unstoredRecording;
        armedExercise = null;
        publishSnapshot();
        const closeWithoutMonitor = (): void => {
          if (recording?.state.end === null) {
            closeIfOpen(recording);
          }
        };
        termination.then(
          () => recording && clock.startTimer(closeWithoutMonitor, RESULT_TIMEOUT_MS),
          closeWithoutMonitor,
        );
        if (recording === null) {
          resolve(null);
        } else {
          endRequests.set(recording, [...(endRequests.get(recording) ?? []), resolve]);
        }
      }),
    dispose: () => {
      openRecording = null;
      cancelEndTimer?.();
      queue.dispose();
    },
  };
}
