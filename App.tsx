import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/navigation/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { createStores, type Stores } from './src/stores/createStores';

export function App({ services }: { services: Services }): ReactElement {
  const [stores, setStores] = useState<Stores | null>(null);
  useEffect(() => {
    createStores(services).then(setStores);
  }, [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {stores && (
          <AppProviders stores={stores}>
            <View testID="app-ready" />
            <NavigationContainer>
              <RootNavigator />
            </NavigationContainer>
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
