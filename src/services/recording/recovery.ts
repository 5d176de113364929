import { getCheckpoint } from '../../db/recordingCheckpoints';
import { getSamples } from '../../db/samples';
import type { SqlDatabase } from '../../db/SqlDatabase';
import { getWorkoutDetail } from '../../db/workoutDetails';
import { queryWorkouts } from '../../db/workouts';
import { getIsoTimestamp, type Clock } from '../platform/Clock';
import { decodeCheckpoint } from './checkpoint';
import type { Recording } from './Recording';
import { buildCloseStatements } from './recordingTransactions';
import { isWithinReopenPeriod } from './reopening';
import type { WriteQueue } from './writeQueue';

/** Returns the last recording if the monitor may still be in its piece. */
export async function loadContinuableRecording(
  database: SqlDatabase,
  clock: Clock,
): Promise<Recording | null> {
  const stored = await getCheckpoint(database);
  const recording = stored && decodeCheckpoint(stored);
  if (
    recording === null ||
    recording.state.end !== null ||
    !isWithinReopenPeriod(recording, clock)
  ) {
    return null;
  }
  for (const sample of await getSamples(database, recording.header.id)) {
    recording.log.samples.push(sample);
  }
  return recording;
}

/** Closes as interrupted each workout that was being recorded when the app stopped. */
export async function recoverOpenWorkouts(
  database: SqlDatabase,
  queue: WriteQueue,
  clock: Clock,
  onRecovered: (workoutId: string) => void,
): Promise<void> {
  const workouts = await queryWorkouts(database, "WHERE state = 'recording'");
  for (const { id } of workouts) {
    const detail = await getWorkoutDetail(database, id);
    if (detail !== null) {
      const updatedAt = getIsoTimestamp(clock);
      const workout = { ...detail.workout, state: 'interrupted' as const, updatedAt };
      await queue.enqueue(id, () => ({
        statements: buildCloseStatements({ ...detail, workout }),
        onCommit: () => onRecovered(id),
      }));
    }
  }
}
