import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import type { LogbookAccount } from '../../db/logbookAccount';

/** Confirms a restore that finishes while the screen is open, unless it had nothing to bring. */
export function useRestoreToast(account: LogbookAccount): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { restoreStatus, restoreTotalCount, invalidResultCount } = account;
  const isComplete = restoreStatus === 'idle' && Boolean(restoreTotalCount) && !invalidResultCount;
  const wasComplete = useRef(isComplete);
  useEffect(() => {
    if (isComplete && !wasComplete.current) {
      showToast(t('logbook.restore.finished'), 'success');
    }
    wasComplete.current = isComplete;
  }, [isComplete, showToast, t]);
}
