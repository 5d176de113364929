import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryStore } from '../../../../dev/node/memoryStore';
import { renderApp } from '../../../../test/renderApp';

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
