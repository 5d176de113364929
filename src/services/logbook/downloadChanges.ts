import {
  advanceChangeCursor,
  getLogbookAccount,
  setRestoreTotalCount,
  type LogbookAccount,
} from '../../db/logbookAccount';
import { ApiError } from './ApiClient';
import { downloadResult } from './downloadResult';
import type { TransferContext } from './uploadQueue';

/** Returns null if nothing may be downloaded now. */
async function getDownloadingAccount(context: TransferContext): Promise<LogbookAccount | null> {
  const account = await getLogbookAccount(context.database);
  const isRequested =
    account?.restoreStatus === 'running' ||
    (account?.restoreStatus === 'idle' && account.isAutoSync);
  return isRequested && context.isOnline() && context.session.isActive() ? account : null;
}

/** Returns whether another page follows. */
async function downloadPage(context: TransferContext, account: LogbookAccount): Promise<boolean> {
  const { database, session } = context;
  const previousCursor = account.changeCursor;
  const isRestoring = account.restoreStatus === 'running';
  const { results, cursor, hasMore, totalCount } = await session.sendRequest((client, token) =>
    client.listChanges(token, previousCursor),
  );
  if (hasMore && cursor <= previousCursor) {
    throw new ApiError('server', `cursor ${cursor} is not above ${previousCursor}`);
  }
  if (isRestoring) {
    await setRestoreTotalCount(database, totalCount);
  }
  let invalidResultCount = 0;
  for (const summary of results) {
    if ((await getDownloadingAccount(context)) === null) {
      return false;
    }
    const outcome = await downloadResult(database, session, summary);
    if (outcome === 'invalid') {
      invalidResultCount++;
    } else if (outcome === 'stored') {
      context.onProgress();
    }
  }
  if (isRestoring || results.length > 0) {
    await advanceChangeCursor(database, { previousCursor, cursor, hasMore, invalidResultCount });
  }
  return hasMore;
}

/**
 * Applies the logbook's changes after the stored cursor. The cursor advances after each page, and
 * a page that is read again downloads only what is still missing.
 */
export async function downloadChanges(context: TransferContext): Promise<void> {
  let account = await getDownloadingAccount(context);
  while (account && (await downloadPage(context, account))) {
    account = await getDownloadingAccount(context);
  }
}
