import Bluetooth from 'lucide-react-native/icons/bluetooth';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ListCard, SectionLabel } from '../../components';
import type { MonitorIdentity } from '../../services/monitor/connectionTypes';
import { useStores } from '../../stores/StoresContext';
import { NearbyMonitorRow } from './NearbyMonitorRow';
import { StatusHero } from './StatusHero';

interface MonitorListViewProps {
  onChoose(monitor: MonitorIdentity): void;
}

export function MonitorListView({ onChoose }: MonitorListViewProps): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { nearbyMonitors, scanStatus, lastMonitor } = useStore(connection);
  const hasScanEnded = scanStatus === 'finished' || scanStatus === 'failed';
  const hasMonitors = nearbyMonitors.length > 0;
  const problem = scanStatus === 'failed' ? 'scanFailed' : 'noneFound';

  return (
    <>
      {hasScanEnded && !hasMonitors ? (
        <StatusHero
          icon={SearchX}
          tone="warning"
          title={t(`connect.${problem}`)}
          message={t(`connect.${problem}Hint`)}
        />
      ) : (
        <StatusHero
          icon={Bluetooth}
          title={hasMonitors ? t('connect.choose') : t('connect.scanning')}
          message={hasMonitors ? t('connect.chooseHint') : t('connect.wakeHint')}
          isPulsing={!hasScanEnded}
        />
      )}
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
      {hasScanEnded && (
        <Button
          label={t('connect.searchAgain')}
          variant={hasMonitors ? 'secondary' : 'primary'}
          onPress={connection.startScan}
        />
      )}
    </>
  );
}
