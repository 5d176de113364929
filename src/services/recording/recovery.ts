import { getCheckpoint } from '../../db/recordingCheckpoints';
import { getSamples } from '../../db/samples';
import type { SqlDatabase } from '../../db/SqlDatabase';
import { getWorkoutDetail } from '../../db/workoutDetails';
import { queryWorkouts } from '../../db/workouts';
import type { WorkoutData } from '../../domain/workout';
import { getIsoTimestamp, type Clock } from '../platform/Clock';
import { decodeCheckpoint } from './checkpoint';
import type { Recording } from './Recording';
import { buildCloseStatements } from './recordingTransactions';
import { isWithinReopenPeriod } from './reopening';
import { buildWorkoutResult } from './workoutResult';
import type { WriteQueue } from './writeQueue';

/**
 * Closes each workout that was being recorded when the app stopped: as interrupted, unless the
 * monitor had already ended it. Returns the last recording if the monitor may still be in its piece.
 */
export async function recoverLastLaunch(
  database: SqlDatabase,
  queue: WriteQueue,
  clock: Clock,
  onRecovered: (workoutId: string) => void,
): Promise<Recording | null> {
  const checkpoint = await getCheckpoint(database);
  const last = checkpoint && decodeCheckpoint(checkpoint);
  const endedWorkoutId = last?.state.end ? last.header.id : null;

  for (const { id } of await queryWorkouts(database, "WHERE state = 'recording'")) {
    const detail = await getWorkoutDetail(database, id);
    if (detail !== null) {
      const result = last?.header.id === id ? buildWorkoutResult(last.state) : null;
      const splits = result?.splits ?? detail.splits;
      const workout: WorkoutData = {
        ...detail.workout,
        ...result?.totals,
        state: id === endedWorkoutId ? 'complete' : 'interrupted',
        updatedAt: getIsoTimestamp(clock),
      };
      await queue.enqueue(id, () => ({
        statements: buildCloseStatements({ ...detail, workout, splits }),
        onCommit: () => onRecovered(id),
      }));
    }
  }

  if (last === null || endedWorkoutId !== null || !isWithinReopenPeriod(last, clock)) {
    return null;
  }
  for (const sample of await getSamples(database, last.header.id)) {
    last.log.samples.push(sample);
  }
  return last;
}
