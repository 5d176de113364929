import type { StoredCheckpoint } from '../../db/recordingCheckpoints';
import type { Recording } from './Recording';
import type { WorkoutState } from './reducer/WorkoutState';
import { createSampleLog } from './sampleLog';

/** Increase it when `WorkoutState` changes. A workout with another version cannot be reopened. */
const CHECKPOINT_VERSION = 1;

interface Checkpoint extends Pick<
  Recording,
  'header' | 'lastStatusEpochMs' | 'state' | 'continuation'
> {
  version: number;
}

/** The parts of the state that are large and change rarely. They are stored on their own. */
type CheckpointDetails = Pick<WorkoutState, 'exercise' | 'intervals' | 'splitRecords'>;

export function selectDetails({
  exercise,
  intervals,
  splitRecords,
}: WorkoutState): CheckpointDetails {
  return { exercise, intervals, splitRecords };
}

/** Leaves out the `CheckpointDetails`. */
export function encodeCheckpoint(recording: Recording): string {
  const { header, lastStatusEpochMs, state, continuation } = recording;
  const checkpoint: Checkpoint = {
    version: CHECKPOINT_VERSION,
    header,
    lastStatusEpochMs,
    state: { ...state, exercise: null, intervals: [], splitRecords: [] },
    continuation,
  };
  return JSON.stringify(checkpoint);
}

/** Returns a closed recording without its samples, or null for a checkpoint of another version. */
export function decodeCheckpoint(stored: StoredCheckpoint): Recording | null {
  const { version, state, ...fields }: Checkpoint = JSON.parse(stored.checkpointJson);
  if (version !== CHECKPOINT_VERSION) {
    return null;
  }
  return {
    ...fields,
    // Reopening sets the origin, because monotonic time does not carry over from the last launch.
    originMs: 0,
    state: { ...state, ...JSON.parse(stored.detailsJson) },
    log: createSampleLog([], state.machine.type),
    stored: null,
  };
}
