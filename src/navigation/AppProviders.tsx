import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DirectionView, HapticsProvider, ToastProvider } from '../components';
import { FormatProvider } from '../i18n/format';
import type { Stores } from '../stores/createStores';
import { StoresContext } from '../stores/StoresContext';
import { ThemeProvider } from '../theme';

interface AppProvidersProps {
  stores: Stores;
  children: ReactNode;
}

export function AppProviders({ stores, children }: AppProvidersProps): ReactElement {
  const themeName = useStore(stores.settings, settings => settings.theme);
  const paceUnit = useStore(stores.settings, settings => settings.paceUnit);
  const { language, formatTag } = useStore(stores.locale);
  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>
        <I18nextProvider i18n={stores.i18n}>
          <ThemeProvider themeName={themeName}>
            <FormatProvider locale={formatTag} paceUnit={paceUnit}>
              <HapticsProvider haptics={stores.services.haptics}>
                <DirectionView
                  testID="app-ready"
                  direction={stores.i18n.dir(language)}
                  style={styles.root}
                >
                  <ToastProvider>{children}</ToastProvider>
                </DirectionView>
              </HapticsProvider>
            </FormatProvider>
          </ThemeProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </StoresContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
