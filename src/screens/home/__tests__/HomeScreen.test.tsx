import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildDetail } from '../../../../test/builders';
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

it('shows Yesterday after the app returns on the next day', async () => {
  const { mock } = jest.mocked(AppState.addEventListener).mockClear();
  const workout = buildDetail({ startedAt: '2026-07-15T09:00:00.000Z' });
  const { services } = await renderApp({ workouts: [workout] });
  await screen.findByRole('button', { name: /^History. Today/ });

  services.clock.setEpochMs(Date.parse('2026-07-16T08:00:00Z'));
  await act(() => mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByRole('button', { name: /^History. Yesterday/ })).toBeOnTheScreen();
});
