import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { enterDigits, pressButton } from '../../../../test/userActions';

const route = { name: 'GhostEditor' } as const;

it('shows the pace that a target time implies', async () => {
  await renderApp({ route });
  await pressButton(/^Target time:/);
  await enterDigits('7124');
  expect(screen.getByText('1:48.1 /500 m · 277 W')).toBeOnTheScreen();
});

it('keeps the pace when the distance changes', async () => {
  await renderApp({ route });
  await fireEvent.press(await screen.findByRole('radio', { name: '21,097 m' }));
  expect(screen.getByRole('button', { name: 'Target pace: 2:00.0 /500 m' })).toBeOnTheScreen();
});

it('moves a pace per mile by a whole second with each press', async () => {
  const { stores } = await renderApp({ route });
  await act(() => stores.settings.update({ paceUnit: 'perMile' }));
  await pressButton('Increase Target pace');
  await pressButton('Increase Target pace');
  expect(screen.getByRole('button', { name: 'Target pace: 6:28.0 /mi' })).toBeOnTheScreen();
});

it('names the limit of a race beyond the marathon', async () => {
  await renderApp({ route });
  await pressButton(/^Distance:/);
  await enterDigits('42196');
  expect(screen.getByText('A race must be from 100 m to 42,195 m.')).toBeOnTheScreen();
});
