import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ConfirmDialog, ListCard, ListRow, SwitchRow } from '../../components';
import type { LogbookAccount } from '../../db/logbookAccount';
import { useFormat } from '../../i18n/format';
import type { LogbookStore } from '../../stores/logbookStore';
import { useSettings } from '../../stores/StoresContext';
import { spacing } from '../../theme';
import { useUpdateSettings } from '../shared/useUpdateSettings';
import { useLogbookAction } from './useLogbook';

interface SyncOptionsProps {
  account: LogbookAccount;
  /** Number of workouts that are only on this phone. */
  localCount: number;
}

export function SyncOptions({ account, localCount }: SyncOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const autoSync = useSettings(settings => settings.autoSync);
  const updateSettings = useUpdateSettings();
  const runAction = useLogbookAction();
  const [dialog, setDialog] = useState<'upload' | 'restore' | null>(null);
  const localTotal = t('logbook.upload.total', { total: formatNumber(localCount) });
  const canUpload = !account.hasUploadQuestion && localCount > 0;
  const canRestore = account.restoreStatus === 'idle';

  function closeDialog(): void {
    setDialog(null);
  }

  function confirmAction(action: (logbook: LogbookStore) => Promise<void>): void {
    closeDialog();
    runAction(action);
  }

  return (
    <>
      <Card style={styles.switchCard}>
        <SwitchRow
          label={t('logbook.autoSync')}
          description={t('logbook.autoSyncHint')}
          value={autoSync}
          onChange={value => updateSettings({ autoSync: value })}
        />
      </Card>
      {(canUpload || canRestore) && (
        <ListCard>
          {canUpload && (
            <ListRow
              icon={CloudUpload}
              title={t('logbook.upload.title')}
              subtitle={localTotal}
              onPress={() => setDialog('upload')}
            />
          )}
          {canRestore && (
            <ListRow
              icon={CloudDownload}
              title={t('logbook.restore.title')}
              subtitle={t('logbook.restore.hint')}
              onPress={() => setDialog('restore')}
            />
          )}
        </ListCard>
      )}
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
    </>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: spacing.xs },
});
