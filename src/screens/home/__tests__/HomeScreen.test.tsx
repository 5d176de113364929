import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

const EXPIRED_NOTICE = { name: /^Your sign-in has expired/ };

it('does not mention the logbook sign-in on a fresh install', async () => {
  await renderApp();

  await screen.findByRole('heading', { name: 'Splitline' });
  expect(screen.queryByRole('button', EXPIRED_NOTICE)).toBeNull();
});

it('leads to Logbook when the sign-in has expired', async () => {
  const { stores } = await renderApp();
  await act(() => stores.logbook.setState({ isSignInExpired: true }));

  await userEvent.press(screen.getByRole('button', EXPIRED_NOTICE));

  expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
});
