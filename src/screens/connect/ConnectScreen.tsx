import { useIsFocused } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { isActivePhase } from '../../services/monitor/monitorEvents';
import { useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme';
import { BluetoothView } from './BluetoothView';
import { ConnectedView } from './ConnectedView';
import { DemoButton } from './DemoButton';
import { LastMonitorCard } from './LastMonitorCard';
import { MonitorListView } from './MonitorListView';
import { StatusHero } from './StatusHero';
import { useConnectView } from './useConnectView';

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { status, monitor, lastMonitor, phase } = useStore(connection);
  const { view, showList, chooseMonitor } = useConnectView();
  const isFocused = useIsFocused();
  const next = route.params?.next;
  const isWorkoutRunning = isActivePhase(phase);
  const name = monitor?.name ?? '';

  useEffect(() => {
    if (status === 'connected' && isFocused) {
      if (next === 'live') {
        navigation.replace('Live');
      } else if (next === 'back') {
        navigation.goBack();
      }
    }
  }, [isFocused, navigation, next, status]);

  return (
    <Screen title={t('connect.title')} onBack={navigation.goBack}>
      {view === 'bluetooth' && <BluetoothView />}
      {view === 'list' && <MonitorListView onChoose={chooseMonitor} />}
      {view === 'connected' && (
        <ConnectedView onOpenWorkout={() => navigation.popTo('Live')} onChangeMonitor={showList} />
      )}
      {view === 'searching' && (
        <StatusHero
          icon={Bluetooth}
          title={t('connect.searching', { name })}
          message={t('connect.wakeHint')}
          isPulsing
        />
      )}
      {view === 'disconnected' && (
        <>
          <StatusHero
            icon={Unplug}
            tone="textSecondary"
            title={t('connect.disconnected')}
            message={name}
          />
          <Button label={t('connect.title')} onPress={() => connection.connect()} />
        </>
      )}
      {(view === 'searching' || view === 'disconnected') && (
        <Button label={t('connect.change')} variant="secondary" onPress={showList} />
      )}
      {lastMonitor !== null && !isWorkoutRunning && <LastMonitorCard monitor={lastMonitor} />}
      <View style={styles.alternatives}>
        {!isWorkoutRunning && <DemoButton />}
        <Button
          label={t('connect.trouble')}
          variant="text"
          onPress={() => navigation.navigate('Help')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  alternatives: { marginTop: 'auto', paddingTop: spacing.lg, gap: spacing.xs },
});
