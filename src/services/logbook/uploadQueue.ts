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
import { downloadResult } from './downloadResult';
import type { TransferContext } from './TransferContext';
import { isUploadable, uploadWorkout } from './uploadWorkout';

async function uploadEntry(context: TransferContext, entry: QueueEntry): Promise<void> {
  const { database, session } = context;
  const detail = await getWorkoutDetail(database, entry.workoutId);
  if (detail === null || !isUploadable(detail)) {
    // Deleted or reopened since `entry` was read.
    return;
  }
  try {
    const { needsDownload, ...link } = await uploadWorkout(session, detail, entry.isRecheck);
    if (needsDownload) {
      // The change cursor may have passed this result already.
      await downloadResult(database, session, link.remoteId);
    }
    await completeEntry(database, entry, link);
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

/** Uploads the due entries one by one, and rejects at the first failure that is retryable. */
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
