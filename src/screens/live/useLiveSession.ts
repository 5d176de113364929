import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';
import { useLayouts } from './useLayouts';

/** The effects of an open Live screen on the phone, the demo athlete and the recorder. */
export function useLiveSession(): void {
  const { services, connection, live } = useStores();
  const isFocused = useIsFocused();
  const status = useStore(connection, state => state.status);
  const { intervalStep } = useLayouts();

  // After the inactivity disconnect the phone may sleep as well.
  const isSessionActive = isFocused && status !== 'disconnected';
  useEffect(() => {
    if (!isSessionActive) {
      return undefined;
    }
    services.keepAwake.activate();
    live.setAwaitingWorkout(true);
    return () => {
      services.keepAwake.deactivate();
      live.setAwaitingWorkout(false);
    };
  }, [services, live, isSessionActive]);

  const isConnected = status === 'connected';
  useEffect(() => {
    if (isConnected) {
      connection.startDemoRowing();
    }
  }, [connection, isConnected]);

  useEffect(() => live.setSplitStep(intervalStep), [live, intervalStep]);
}
