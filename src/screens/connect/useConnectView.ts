import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { ConnectionState, MonitorIdentity } from '../../services/monitor/connectionTypes';
import type { ConnectionStore } from '../../stores/connectionStore';
import { useStores } from '../../stores/StoresContext';

/** The last monitor has this long to answer before the others are listed. */
const LIST_DELAY_MS = 10_000;

export type ConnectView = 'bluetooth' | 'list' | 'searching' | 'connected' | 'disconnected';

interface ConnectViewState {
  view: ConnectView;
  showList(): void;
  chooseMonitor(monitor: MonitorIdentity): void;
}

export function hasScanEnded({ scanStatus }: ConnectionState): boolean {
  return scanStatus === 'finished' || scanStatus === 'failed';
}

function selectView(state: ConnectionState, isListRequested: boolean): ConnectView {
  const { status, bluetoothState } = state;
  if (state.isDemo && status !== 'disconnected') {
    return status === 'connected' ? 'connected' : 'searching';
  }
  if (bluetoothState !== null && bluetoothState !== 'ready') {
    return 'bluetooth';
  }
  if (isListRequested) {
    return 'list';
  }
  if (status === 'disconnected') {
    const hasNothingToTry = state.lastMonitor === null || state.disconnectReason === 'notFound';
    return hasNothingToTry ? 'list' : 'disconnected';
  }
  return status === 'connected' ? 'connected' : 'searching';
}

async function connectWithPermission(connection: ConnectionStore): Promise<void> {
  if (connection.getState().status !== 'disconnected') {
    return;
  }
  connection.connect();
  await connection.refreshBluetoothState();
  if (connection.getState().bluetoothState === 'denied') {
    await connection.requestBluetoothAccess();
  }
}

/** Tries the last monitor when the screen opens, and scans only while the list is in view. */
export function useConnectView(): ConnectViewState {
  const { connection, services } = useStores();
  const isFocused = useIsFocused();
  const [isListRequested, setIsListRequested] = useState(false);
  // Android suspends the timer that ends a scan while the app is in the background.
  const [isInBackground, setIsInBackground] = useState(false);
  const view = useStore(connection, state => selectView(state, isListRequested));
  const canScan = useStore(connection, state => state.bluetoothState === 'ready');

  useEffect(() => {
    void connectWithPermission(connection);
    const subscription = AppState.addEventListener('change', appState => {
      setIsInBackground(appState === 'background');
      // A permission that is granted in the system settings raises no event.
      void connection.refreshBluetoothState();
    });
    return () => subscription.remove();
  }, [connection]);

  useEffect(
    () =>
      connection.subscribeToEvents(({ type }) => {
        if (type === 'connected' || type === 'linkRestored') {
          setIsListRequested(false);
        }
      }),
    [connection],
  );

  useEffect(() => {
    if (view === 'searching') {
      return services.clock.startTimer(() => setIsListRequested(true), LIST_DELAY_MS);
    }
  }, [services.clock, view]);

  useEffect(() => {
    if (view === 'list' && isFocused && !isInBackground && canScan) {
      connection.startScan();
      return connection.stopScan;
    }
  }, [canScan, connection, isFocused, isInBackground, view]);

  return {
    view,
    showList: () => setIsListRequested(true),
    chooseMonitor: monitor => {
      setIsListRequested(false);
      connection.connect(monitor);
    },
  };
}
