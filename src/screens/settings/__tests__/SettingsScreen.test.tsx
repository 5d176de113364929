import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryStore } from '../../../../dev/node/memoryStore';
import { renderApp } from '../../../../test/renderApp';

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function typeThreshold(zoneNumber, digits) {
  await pressButton(new RegExp(`^Start of zone ${zoneNumber}`));
  for (const digit of digits) {
    await pressButton(digit);
  }
  await pressButton('Done');
}

describe('Settings', () => {
  it('stores a chosen theme', async () => {
    const { services } = await renderApp({ route: { name: 'Settings' } });
    await userEvent.press(screen.getByRole('radio', { name: 'Slate' }));
    expect(JSON.parse(await services.keyValueStore.getItem('settings')).theme).toBe('slate');
  });

  it('says so when a change cannot be stored', async () => {
    const keyValueStore = {
      ...createMemoryStore(),
      setItem: () => Promise.reject(new Error('Disk full')),
    };
    await renderApp({ route: { name: 'Settings' }, services: { keyValueStore } });
    await userEvent.press(screen.getByRole('radio', { name: 'Slate' }));
    expect(await screen.findByText('That could not be saved. Try again.')).toBeOnTheScreen();
  });
});

describe('zone thresholds', () => {
  it('accepts a value between its neighbours', async () => {
    const { stores } = await renderApp({ route: { name: 'HeartRateSettings' } });
    await typeThreshold(3, '65');
    expect(stores.settings.getState().zoneThresholdsPct).toEqual([50, 65, 70, 80, 88, 95]);
  });

  it.each([
    ['50', 'Must be above 50%, where zone 2 starts.'],
    ['70', 'Must be below 70%, where zone 4 starts.'],
  ])('rejects %s with the reason', async (digits, reason) => {
    const { stores } = await renderApp({ route: { name: 'HeartRateSettings' } });
    await typeThreshold(3, digits);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(stores.settings.getState().zoneThresholdsPct[1]).toBe(60);
  });
});
