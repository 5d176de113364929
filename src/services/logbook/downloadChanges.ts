import {
  buildRemoveFailedDownload,
  listFailedDownloads,
  recordFailedDownload,
} from '../../db/downloadQueue';
import {
  advanceChangeCursor,
  buildAddInvalidResults,
  finishRestore,
  getLogbookAccount,
  setRestoreTotalCount,
  type LogbookAccount,
} from '../../db/logbookAccount';
import { workoutDataSchema } from '../../domain/workoutSchema';
import { ApiError, type ResultSummary } from './ApiClient';
import { downloadResult, type DownloadOutcome } from './downloadResult';
import { reconcileResult } from './reconcileResult';
import type { TransferContext } from './TransferContext';

/** Returns null if nothing may be downloaded now. */
async function getDownloadingAccount(context: TransferContext): Promise<LogbookAccount | null> {
  const account = await getLogbookAccount(context.database);
  const isRequested =
    account?.restoreStatus === 'running' ||
    (account?.restoreStatus === 'idle' && account.isAutoSync);
  return isRequested && context.isOnline() && context.session.isActive() ? account : null;
}

/** A failure rejects too, so that the backoff begins; the next run tries the other results first. */
async function attemptDownload(
  context: TransferContext,
  remoteId: string,
): Promise<DownloadOutcome> {
  try {
    const outcome = await downloadResult(context.database, context.session, remoteId);
    context.onProgress();
    return outcome;
  } catch (error) {
    await recordFailedDownload(context.database, remoteId);
    throw error;
  }
}

async function applyChange(
  context: TransferContext,
  summary: ResultSummary,
): Promise<DownloadOutcome> {
  if (!workoutDataSchema.safeParse(summary.workout).success) {
    return 'invalid';
  }
  const needsDownload = await reconcileResult(context.database, summary);
  return needsDownload ? attemptDownload(context, summary.id) : 'skipped';
}

/** Returns the cursor after the last page; null after any other, or if the page was interrupted. */
async function downloadPage(
  context: TransferContext,
  account: LogbookAccount,
): Promise<number | null> {
  const { database, session } = context;
  const previousCursor = account.changeCursor;
  const { results, cursor, hasMore, totalCount } = await session.sendRequest((client, token) =>
    client.listChanges(token, previousCursor),
  );
  if (hasMore && cursor <= previousCursor) {
    throw new ApiError('server', `cursor ${cursor} is not above ${previousCursor}`);
  }
  if (account.restoreStatus === 'running') {
    await setRestoreTotalCount(database, totalCount);
  }
  const failedIds = await listFailedDownloads(database);
  let invalidResultCount = 0;
  for (const summary of results.filter(({ id }) => !failedIds.includes(id))) {
    if ((await getDownloadingAccount(context)) === null) {
      return null;
    }
    if ((await applyChange(context, summary)) === 'invalid') {
      invalidResultCount++;
    }
  }
  if (results.length > 0) {
    await advanceChangeCursor(database, { previousCursor, cursor, invalidResultCount });
  }
  return hasMore ? null : cursor;
}

async function retryFailedDownloads(context: TransferContext): Promise<void> {
  const { database } = context;
  for (const remoteId of await listFailedDownloads(database)) {
    if ((await getDownloadingAccount(context)) === null) {
      return;
    }
    const isInvalid = (await attemptDownload(context, remoteId)) === 'invalid';
    await database.executeBatch([
      buildRemoveFailedDownload(remoteId),
      buildAddInvalidResults(isInvalid ? 1 : 0),
    ]);
  }
}

/**
 * Applies the logbook's changes after the stored cursor, and then retries the failed downloads.
 * The cursor advances after each page; a page that is read again downloads only what is missing.
 */
export async function downloadChanges(context: TransferContext): Promise<void> {
  let account = await getDownloadingAccount(context);
  while (account) {
    const finalCursor = await downloadPage(context, account);
    if (finalCursor !== null) {
      await retryFailedDownloads(context);
      if (account.restoreStatus === 'running') {
        await finishRestore(context.database, finalCursor);
      }
      return;
    }
    account = await getDownloadingAccount(context);
  }
}
