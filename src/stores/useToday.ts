import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../services/platform/Clock';
import { useStores } from './StoresContext';

/** Returns the date as `YYYY-MM-DD`, and checks it again when the screen or the app comes to the front. */
export function useToday(): string {
  const { clock } = useStores().services;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (checkDate: () => void) => {
      const removeFocusListener = navigation.addListener('focus', checkDate);
      const appStateSubscription = AppState.addEventListener('change', checkDate);
      return () => {
        removeFocusListener();
        appStateSubscription.remove();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => getToday(clock));
}
