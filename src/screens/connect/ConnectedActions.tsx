import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Button, ButtonRow } from '../../components';
import { isActivePhase } from '../../services/monitor/monitorEvents';
import { useStores } from '../../stores/StoresContext';

interface ConnectedActionsProps {
  onOpenWorkout(): void;
  onChangeMonitor(): void;
}

export function ConnectedActions({
  onOpenWorkout,
  onChangeMonitor,
}: ConnectedActionsProps): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { isDemo, isStatusOverdue, phase } = useStore(connection);
  const isWorkoutRunning = isActivePhase(phase) && !isStatusOverdue;

  return (
    <>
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
