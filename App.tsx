import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionView } from './src/components';
import { AppNavigation } from './src/navigation/AppNavigation';
import { AppProviders } from './src/navigation/AppProviders';
import { FailureScreen } from './src/screens/startup/FailureScreen';
import { RenderErrorBoundary } from './src/screens/startup/RenderErrorBoundary';
import type { Services } from './src/services/Services';
import { startApp, type Startup } from './src/stores/startApp';
import { THEMES } from './src/theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [startup, setStartup] = useState<Startup | null>(null);
  const attemptStartup = useCallback(() => {
    setStartup(null);
    void startApp(services).then(setStartup);
  }, [services]);
  useEffect(attemptStartup, [attemptStartup]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {startup?.status === 'ready' && (
          <AppProviders stores={startup.stores}>
            <RenderErrorBoundary>
              <AppNavigation />
            </RenderErrorBoundary>
          </AppProviders>
        )}
        {startup?.status === 'failed' && (
          <I18nextProvider i18n={startup.i18n}>
            <DirectionView direction={startup.i18n.dir()} style={styles.root}>
              <FailureScreen cause={startup.cause} onRetry={attemptStartup} />
            </DirectionView>
          </I18nextProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's colour, until the stored theme is known.
  root: { flex: 1, backgroundColor: THEMES.dark.colors.background },
});
