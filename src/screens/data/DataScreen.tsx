import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, ListCard, ListRow, SectionLabel, Sheet } from '../../components';
import { countFinishedWorkouts } from '../../db/workouts';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { createBackupFile } from '../../services/files/backup/writeBackup';
import { createHistoryFile } from '../../services/files/export/outgoingFiles';
import { useStores } from '../../stores/StoresContext';
import { useDatabaseQuery } from '../../stores/useDatabaseQuery';
import { spacing } from '../../theme';
import { ExportFailureBanner } from '../shared/export/ExportFailureBanner';
import { useFileExport } from '../shared/export/useFileExport';
import { ImportHero } from '../shared/fileTasks/ImportHero';
import { TaskProgress } from '../shared/fileTasks/TaskProgress';
import { TwoPaneScreen } from '../shared/TwoPaneScreen';
import { RestoreSheet } from './RestoreSheet';
import { useRestore } from './useRestore';

export function DataScreen({ navigation }: ScreenProps<'Data'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { database, services, settings, layouts } = useStores();
  const { clock } = services;
  const { data: workoutCount } = useDatabaseQuery(['finishedWorkoutCount'], countFinishedWorkouts);
  const fileExport = useFileExport();
  const [exportName, setExportName] = useState<'history' | 'backup'>('history');
  const restore = useRestore();

  function exportHistory(): Promise<boolean> {
    setExportName('history');
    return fileExport.shareFile(async checkpoint => createHistoryFile(database, clock, checkpoint));
  }

  function saveBackup(): Promise<boolean> {
    setExportName('backup');
    const preferences = { settings: settings.getState(), layouts: layouts.getState().layouts };
    return fileExport.shareFile(async checkpoint =>
      createBackupFile({ ...preferences, database, clock, checkpoint }),
    );
  }

  const importCard = (
    <ImportHero message={t('files.data.importMessage')}>
      <Button
        icon={Download}
        label={t('files.import.title')}
        onPress={() => navigation.navigate('Import')}
        style={styles.importButton}
      />
    </ImportHero>
  );

  return (
    <TwoPaneScreen title={t('files.data.title')} onBack={navigation.goBack} overview={importCard}>
      <SectionLabel
        title={t('files.data.onThisPhone', { total: formatNumber(workoutCount ?? null) })}
      />
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title={t('files.data.history')}
          subtitle={t('files.data.historyHint')}
          isDisabled={workoutCount === 0}
          onPress={exportHistory}
        />
        <ListRow
          icon={Archive}
          title={t('files.data.backup')}
          subtitle={t('files.data.backupHint')}
          onPress={saveBackup}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('files.data.restore')}
          subtitle={t('files.data.restoreHint')}
          onPress={restore.chooseBackup}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('files.data.privacy')}
      </AppText>
      <Sheet
        isVisible={fileExport.progress !== null || fileExport.hasFailed}
        title={t(`files.data.${exportName}`)}
        onClose={fileExport.reset}
        footer={
          fileExport.hasFailed && (
            <Button
              label={t('common.actions.retry')}
              variant="secondary"
              onPress={exportName === 'history' ? exportHistory : saveBackup}
            />
          )
        }
      >
        {fileExport.hasFailed ? (
          <ExportFailureBanner />
        ) : (
          <TaskProgress
            label={t('files.export.preparing')}
            progress={fileExport.progress ?? 0}
            onCancel={fileExport.reset}
          />
        )}
      </Sheet>
      <RestoreSheet restore={restore} />
    </TwoPaneScreen>
  );
}

const styles = StyleSheet.create({
  importButton: { marginTop: spacing.sm },
});
