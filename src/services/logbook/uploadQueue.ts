import type { SqlDatabase } from '../../db/SqlDatabase';
import {
  completeEntry,
  failEntriesForExpiredSignIn,
  getNextEntry,
  recordAttempt,
  rejectEntry,
  type QueueEntry,
} from '../../db/syncQueue';
import { getWorkoutDetail } from '../../db/workoutDetails';
import { isApiError } from './ApiClient';
import type { Session } from './session';
import { isUploadable, uploadWorkout } from './uploadWorkout';

export interface TransferContext {
  database: SqlDatabase;
  session: Session;
  isOnline(): boolean;
  /** Called after each workout that was transferred. */
  onProgress(): void;
}

async function uploadEntry(context: TransferContext, entry: QueueEntry): Promise<void> {
  const { database, session } = context;
  const detail = await getWorkoutDetail(database, entry.workoutId);
  if (detail === null || !isUploadable(detail)) {
    // Deleted or reopened since `entry` was read.
    return;
  }
  try {
    await completeEntry(database, entry, await uploadWorkout(session, detail, entry.isRecheck));
    context.onProgress();
  } catch (error) {
    if (isApiError(error, 'rejected')) {
      await rejectEntry(database, entry, error.detail);
    } else if (session.isActive()) {
      await recordAttempt(database, entry);
      throw error;
    }
  }
}

/** Uploads the due entries one by one, and rejects at the first failure that a retry can cure. */
export async function uploadDueEntries(context: TransferContext): Promise<void> {
  const { database, session } = context;
  for (let entry = await getNextEntry(database); entry; entry = await getNextEntry(database)) {
    if (!session.isActive()) {
      return failEntriesForExpiredSignIn(database);
    }
    if (!context.isOnline()) {
      return;
    }
    await uploadEntry(context, entry);
  }
}
