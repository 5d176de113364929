import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../../i18n/createI18n';
import { RenderErrorBoundary } from '../RenderErrorBoundary';

describe('RenderErrorBoundary', () => {
  it('renders the screens again after Try again', async () => {
    // React reports the caught error on the console.
    console.error.mockImplementation(() => undefined);
    let shouldThrow = true;
    function ThrowingScreen() {
      if (shouldThrow) {
        throw new Error('Render failed');
      }
      return <Text>Recovered</Text>;
    }
    await render(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <I18nextProvider i18n={await createI18n('en')}>
          <RenderErrorBoundary>
            <ThrowingScreen />
          </RenderErrorBoundary>
        </I18nextProvider>
      </SafeAreaInsetsContext>,
    );
    shouldThrow = false;
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
