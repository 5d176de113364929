import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { isActivePhase } from '../../services/monitor/monitorEvents';
import { useStores } from '../../stores/StoresContext';
import { spacing, useWindowClass } from '../../theme';
import { HeroLayout } from '../shared/HeroLayout';
import { BluetoothActions } from './BluetoothActions';
import { ConnectedActions } from './ConnectedActions';
import { DemoButton } from './DemoButton';
import { LastMonitorCard } from './LastMonitorCard';
import { MonitorList } from './MonitorList';
import { StatusHero } from './StatusHero';
import { useConnectView } from './useConnectView';
import { useStatusDisplay } from './useStatusDisplay';

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>): ReactElement {
  const { t } = useTranslation();
  const { connection } = useStores();
  const { status, nearbyMonitors, lastMonitor, phase } = useStore(connection);
  const { view, showList, chooseMonitor } = useConnectView();
  const statusDisplay = useStatusDisplay(view);
  const { isLandscape } = useWindowClass();
  const isFocused = useIsFocused();
  const next = route.params?.next;
  const isWorkoutRunning = isActivePhase(phase);
  const isListingMonitors = view === 'list' && nearbyMonitors.length > 0;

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
    <Screen title={t('connect.title')} onBack={navigation.goBack} isWide={isLandscape}>
      <HeroLayout hero={<StatusHero {...statusDisplay} />} isTopAligned={isListingMonitors}>
        {view === 'bluetooth' && <BluetoothActions />}
        {view === 'list' && <MonitorList onChoose={chooseMonitor} />}
        {view === 'connected' && (
          <ConnectedActions
            onOpenWorkout={() => navigation.popTo('Live')}
            onChangeMonitor={showList}
          />
        )}
        {view === 'disconnected' && (
          <Button label={t('connect.title')} onPress={() => connection.connect()} />
        )}
        {(view === 'searching' || view === 'disconnected') && (
          <Button label={t('connect.change')} variant="secondary" onPress={showList} />
        )}
        {lastMonitor !== null && !isWorkoutRunning && <LastMonitorCard monitor={lastMonitor} />}
        <View style={[styles.alternatives, isListingMonitors && styles.belowList]}>
          {!isWorkoutRunning && <DemoButton />}
          <Button
            label={t('connect.trouble')}
            variant="text"
            onPress={() => navigation.navigate('Help')}
          />
        </View>
      </HeroLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  alternatives: { gap: spacing.xs },
  belowList: { marginTop: 'auto' },
});
