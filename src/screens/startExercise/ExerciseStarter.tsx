import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Ghost from 'lucide-react-native/icons/ghost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ErrorState, ProgressBar } from '../../components';
import type { Exercise } from '../../domain/exercise';
import type { MachineType } from '../../domain/workout';
import { useFormat } from '../../i18n/format';
import { spacing, useWindowClass } from '../../theme';
import { usePlanMachineType } from '../shared/plans/usePlanMachineType';
import { ExerciseHero } from './ExerciseHero';
import { useExerciseStart } from './useExerciseStart';

interface ExerciseStarterProps {
  exercise: Exercise;
  /** The machine on which a ghost's trace was recorded. */
  ghostMachineType?: MachineType;
}

export function ExerciseStarter({
  exercise,
  ghostMachineType,
}: ExerciseStarterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLandscape, isTablet } = useWindowClass();
  const { getMachineName } = useFormat();
  const machineType = usePlanMachineType();
  const { stage, progress, openConnect, acceptMachine, confirmStart, retry } = useExerciseStart(
    exercise,
    ghostMachineType,
  );

  const cancelButton = (
    <Button label={t('common.actions.cancel')} variant="secondary" onPress={navigation.goBack} />
  );

  function renderStage(): ReactElement {
    switch (stage) {
      case 'notConnected':
        return (
          <EmptyState
            icon={BluetoothOff}
            tone="warning"
            title={t('plans.start.notConnected')}
            message={t('plans.start.notConnectedMessage')}
          >
            <Button label={t('plans.start.connect')} onPress={openConnect} />
          </EmptyState>
        );
      case 'otherMachine':
        return (
          <EmptyState
            icon={Ghost}
            tone="warning"
            title={t('plans.start.otherMachine')}
            message={t('plans.start.otherMachineMessage', {
              ghostMachine: getMachineName(ghostMachineType ?? machineType),
              machine: getMachineName(machineType),
            })}
          >
            <Button label={t('plans.start.raceAnyway')} onPress={acceptMachine} />
            {cancelButton}
          </EmptyState>
        );
      case 'workoutRunning':
        return (
          <EmptyState
            icon={CircleStop}
            tone="warning"
            title={t('plans.start.running')}
            message={t('plans.start.runningMessage')}
          >
            <Button label={t('plans.start.endAndStart')} variant="danger" onPress={confirmStart} />
            {cancelButton}
          </EmptyState>
        );
      case 'sending':
        return (
          <EmptyState
            icon={Bluetooth}
            title={t('plans.start.sending')}
            message={t('plans.start.sendingHint')}
          >
            <ProgressBar progress={progress} label={t('plans.start.sending')} />
          </EmptyState>
        );
      default:
        return (
          <ErrorState
            title={t(`plans.start.failures.${stage}.title`)}
            message={t(`plans.start.failures.${stage}.message`)}
            onRetry={retry}
          />
        );
    }
  }

  return (
    <View
      style={[isTablet ? styles.tabletContent : styles.content, isLandscape && styles.sideBySide]}
    >
      <View style={isLandscape && styles.column}>
        <ExerciseHero exercise={exercise} />
      </View>
      <View style={isLandscape ? styles.column : styles.content}>{renderStage()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  tabletContent: { gap: spacing.xxl },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
});
