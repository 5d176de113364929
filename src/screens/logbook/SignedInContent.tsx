import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Banner,
  Button,
  ConfirmDialog,
  Icon,
  ListCard,
  ListRow,
  SwitchRow,
  useToast,
} from '../../components';
import type { LogbookAccount } from '../../db/logbookAccount';
import type { SyncCounts } from '../../db/syncQueue';
import { useFormat } from '../../i18n/format';
import type { LogbookStore } from '../../stores/logbookStore';
import { useSettings } from '../../stores/StoresContext';
import { useUpdateSettings } from '../shared/useUpdateSettings';
import { RestoreProgressCard } from './RestoreProgressCard';
import { ServerRow } from './ServerRow';
import { StatusHero } from './StatusHero';
import { UploadQuestionCard } from './UploadQuestionCard';
import { useLogbookAction } from './useLogbook';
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
  const { showToast } = useToast();
  const autoSync = useSettings(settings => settings.autoSync);
  const updateSettings = useUpdateSettings();
  const runAction = useLogbookAction();
  const [dialog, setDialog] = useState<'upload' | 'restore' | 'signOut' | null>(null);
  useRestoreToast(account);
  const localTotal = t('logbook.upload.total', { total: formatNumber(counts.local) });

  function closeDialog(): void {
    setDialog(null);
  }

  function confirmAction(action: (logbook: LogbookStore) => Promise<void>): void {
    closeDialog();
    runAction(action);
  }

  function openWebLogbook(): void {
    Linking.openURL(`${account.serverUrl}/logbook`).catch(() =>
      showToast(t('logbook.openError'), 'danger'),
    );
  }

  return (
    <>
      {account.hasUploadQuestion && counts.local > 0 && (
        <UploadQuestionCard workoutCount={counts.local} />
      )}
      <StatusHero account={account} counts={counts} />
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
      <ListCard>
        <SwitchRow
          label={t('logbook.autoSync')}
          description={t('logbook.autoSyncHint')}
          value={autoSync}
          onChange={value => updateSettings({ autoSync: value })}
        />
        {!account.hasUploadQuestion && counts.local > 0 && (
          <ListRow
            icon={CloudUpload}
            title={t('logbook.upload.title')}
            subtitle={localTotal}
            onPress={() => setDialog('upload')}
          />
        )}
        {account.restoreStatus === 'idle' && (
          <ListRow
            icon={CloudDownload}
            title={t('logbook.restore.title')}
            subtitle={t('logbook.restore.hint')}
            onPress={() => setDialog('restore')}
          />
        )}
      </ListCard>
      <ListCard>
        <ListRow
          role="link"
          icon={UserRound}
          title={t('logbook.openInBrowserHint')}
          subtitle={account.email}
          trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" isDirectional />}
          onPress={openWebLogbook}
        />
        <ServerRow onPress={onEditServer} />
      </ListCard>
      <Button label={t('logbook.signOut')} variant="surface" onPress={() => setDialog('signOut')} />

      <ConfirmDialog
        isVisible={dialog === 'upload'}
        title={t('logbook.upload.title')}
        message={localTotal}
        confirmLabel={t('logbook.upload.confirm')}
        onConfirm={() => confirmAction(logbook => logbook.uploadLocalWorkouts())}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === 'restore'}
        title={t('logbook.restore.question')}
        message={t('logbook.restore.message')}
        confirmLabel={t('logbook.restore.title')}
        onConfirm={() => confirmAction(logbook => logbook.startRestore())}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === 'signOut'}
        title={t('logbook.signOutQuestion')}
        message={t('logbook.signOutMessage')}
        confirmLabel={t('logbook.signOut')}
        isDestructive
        onConfirm={() => confirmAction(logbook => logbook.signOut())}
        onCancel={closeDialog}
      />
    </>
  );
}
