import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Button, ButtonRow, MACHINE_ICONS } from '../../components';
import { isActivePhase } from '../../services/monitor/monitorEvents';
import { useStores } from '../../stores/StoresContext';
import { StatusHero } from './StatusHero';

interface ConnectedViewProps {
  onOpenWorkout(): void;
  onChangeMonitor(): void;
}

export function ConnectedView({
  onOpenWorkout,
  onChangeMonitor,
}: ConnectedViewProps): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { monitor, machineType, isDemo, isStatusOverdue, phase } = useStore(connection);
  const isWorkoutRunning = isActivePhase(phase) && !isStatusOverdue;

  return (
    <>
      {isStatusOverdue ? (
        <StatusHero
          icon={TriangleAlert}
          tone="warning"
          title={t('connect.noData')}
          message={t('connect.noDataHint')}
        />
      ) : (
        <StatusHero
          icon={machineType === null ? Check : MACHINE_ICONS[machineType]}
          title={isDemo ? t('connect.demoName') : t('connect.connected')}
          message={isDemo ? t('connect.demo.hint') : (monitor?.name ?? '')}
        />
      )}
      <Button label={t('connect.openWorkout')} onPress={onOpenWorkout} />
      {isWorkoutRunning ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('connect.workoutRunning')}
        </AppText>
      ) : (
        <ButtonRow>
          {!isDemo && (
            <Button label={t('connect.change')} variant="secondary" onPress={onChangeMonitor} />
          )}
          <Button
            label={isDemo ? t('connect.demo.leave') : t('connect.disconnect')}
            variant="secondary"
            onPress={connection.disconnect}
          />
        </ButtonRow>
      )}
    </>
  );
}
