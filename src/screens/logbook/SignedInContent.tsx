import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import type { LogbookAccount } from '../../db/logbookAccount';
import type { SyncCounts } from '../../db/syncQueue';
import { useFormat } from '../../i18n/format';
import { AccountSection } from './AccountSection';
import { RestoreProgressCard } from './RestoreProgressCard';
import { SyncOptions } from './SyncOptions';
import { SyncStatusCard } from './SyncStatusCard';
import { UploadQuestionCard } from './UploadQuestionCard';
import { useRestoreToast } from './useRestoreToast';

interface SignedInContentProps {
  account: LogbookAccount;
  counts: SyncCounts;
  onEditServer(): void;
}

export function SignedInContent({
  account,
  counts,
  onEditServer,
}: SignedInContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  useRestoreToast(account);

  return (
    <>
      {account.hasUploadQuestion && counts.local > 0 && (
        <UploadQuestionCard workoutCount={counts.local} />
      )}
      <SyncStatusCard account={account} counts={counts} />
      {account.restoreStatus !== 'idle' && (
        <RestoreProgressCard
          isPaused={account.restoreStatus === 'paused'}
          linkedCount={counts.synced + counts.duplicate}
          totalCount={account.restoreTotalCount}
        />
      )}
      {account.invalidResultCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('logbook.restore.invalid', { total: formatNumber(account.invalidResultCount) })}
          message={t('logbook.restore.invalidHint')}
        />
      )}
      <SyncOptions account={account} localCount={counts.local} />
      <AccountSection account={account} onEditServer={onEditServer} />
    </>
  );
}
