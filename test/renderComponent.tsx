import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../src/components';
import { createI18n } from '../src/i18n/createI18n';
import { FormatProvider } from '../src/i18n/format';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, bottom: 0, left: 0, right: 0 },
};

/** Renders a shared component in English, without the stores or the navigator. */
export async function renderComponent(element: ReactElement): Promise<void> {
  await render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <I18nextProvider i18n={await createI18n('en')}>
          <FormatProvider locale="en-GB" paceUnit="machine">
            <ToastProvider>{element}</ToastProvider>
          </FormatProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}
