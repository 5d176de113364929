import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, ListCard, ListRow, SectionLabel, useToast } from '../../components';
import type { MonitorIdentity } from '../../services/monitor/connectionTypes';
import { useStores } from '../../stores/StoresContext';

interface LastMonitorCardProps {
  monitor: MonitorIdentity;
}

export function LastMonitorCard({ monitor }: LastMonitorCardProps): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function forgetMonitor(): void {
    setIsConfirming(false);
    connection.forgetMonitor().catch(() => showToast(t('common.saveError'), 'danger'));
  }

  return (
    <>
      <SectionLabel title={t('connect.lastUsed')} />
      <ListCard>
        <ListRow
          title={monitor.name}
          trailing={
            <Button
              label={t('connect.forget')}
              variant="secondary"
              isCompact
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('connect.forgetTitle', { name: monitor.name })}
        message={t('connect.forgetMessage')}
        confirmLabel={t('connect.forget')}
        isDestructive
        onConfirm={forgetMonitor}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
