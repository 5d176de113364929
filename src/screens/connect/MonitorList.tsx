import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ListCard, SectionLabel } from '../../components';
import type { MonitorIdentity } from '../../services/monitor/connectionTypes';
import { useStores } from '../../stores/StoresContext';
import { NearbyMonitorRow } from './NearbyMonitorRow';
import { hasScanEnded } from './useConnectView';

interface MonitorListProps {
  onChoose(monitor: MonitorIdentity): void;
}

export function MonitorList({ onChoose }: MonitorListProps): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const state = useStore(connection);
  const { nearbyMonitors, lastMonitor } = state;
  const hasMonitors = nearbyMonitors.length > 0;

  return (
    <>
      {hasMonitors && (
        <>
          <SectionLabel title={t('connect.nearby')} />
          <ListCard aria-label={t('connect.nearby')}>
            {nearbyMonitors.map(monitor => (
              <NearbyMonitorRow
                key={monitor.id}
                monitor={monitor}
                isLastUsed={monitor.id === lastMonitor?.id}
                onPress={() => onChoose(monitor)}
              />
            ))}
          </ListCard>
        </>
      )}
      {hasScanEnded(state) && (
        <Button
          label={t('connect.searchAgain')}
          variant={hasMonitors ? 'secondary' : 'primary'}
          onPress={connection.startScan}
        />
      )}
    </>
  );
}
