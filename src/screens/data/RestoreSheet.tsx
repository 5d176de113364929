import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, CardHeader, Divider, Sheet, SwitchRow } from '../../components';
import { useFormat } from '../../i18n/format';
import { CountFigures } from '../shared/fileTasks/CountFigures';
import { describeFileError } from '../shared/fileTasks/describeFileError';
import { TaskProgress } from '../shared/fileTasks/TaskProgress';
import type { Restore } from './useRestore';

interface RestoreSheetProps {
  restore: Restore;
}

export function RestoreSheet({ restore }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormat();
  const [includesPreferences, setIncludesPreferences] = useState(true);
  const { state, progress, dismiss } = restore;

  function renderContent(): ReactElement | null {
    switch (state.phase) {
      case 'idle':
        return null;
      case 'checking':
      case 'restoring':
        return (
          <TaskProgress
            label={t(`files.restore.${state.phase}`)}
            progress={progress}
            onCancel={dismiss}
          />
        );
      case 'refused':
        return (
          <Banner
            tone="danger"
            icon={TriangleAlert}
            title={t('files.restore.refused')}
            message={describeFileError(state.error, t)}
          />
        );
      case 'preview':
        return (
          <>
            <CardHeader
              title={t('files.restore.createdOn', {
                date: formatInstant(Date.parse(state.backup.header.createdAt), 'dayMonthYear'),
              })}
              detail={t('files.restore.plans', {
                total: formatNumber(state.backup.header.training.plans.length),
              })}
            />
            <CountFigures counts={state.backup.counts} />
            <Divider />
            <SwitchRow
              label={t('files.restore.preferences')}
              description={t('files.restore.preferencesHint')}
              value={includesPreferences}
              onChange={setIncludesPreferences}
            />
          </>
        );
      case 'incomplete':
        return (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('files.restore.incomplete')}
            message={t('files.restore.incompleteHint')}
          />
        );
      case 'done':
        return (
          <>
            <Banner tone="success" icon={CircleCheck} title={t('files.restore.done')} />
            <CountFigures counts={state.counts} />
          </>
        );
    }
  }

  function renderAction(): ReactElement | null {
    switch (state.phase) {
      case 'refused':
        return (
          <Button
            label={t('common.actions.retry')}
            variant="secondary"
            onPress={restore.chooseBackup}
          />
        );
      case 'preview':
      case 'incomplete':
        return (
          <Button
            label={t('files.restore.confirm')}
            onPress={() => restore.confirmRestore(state.backup, includesPreferences)}
          />
        );
      case 'done':
        return <Button label={t('common.actions.done')} onPress={dismiss} />;
      default:
        return null;
    }
  }

  return (
    <Sheet
      isVisible={state.phase !== 'idle'}
      title={t('files.data.restore')}
      onClose={dismiss}
      footer={renderAction()}
    >
      {renderContent()}
    </Sheet>
  );
}
