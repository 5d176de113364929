import { act, screen } from '@testing-library/react-native';
import { buildDetail } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { buildInsertDetail } from '../../db/workoutDetails';

async function coverHistory() {
  const { stores } = await renderApp({ route: { name: 'History' }, workouts: [buildDetail()] });
  await screen.findByText('July 2026');
  await pressButton('Import and export');
  return stores;
}

function storeWorkout(stores, name) {
  return act(() => stores.database.executeBatch(buildInsertDetail(buildDetail({ name }))));
}

it('does not read for a covered screen after a write', async () => {
  const stores = await coverHistory();
  await storeWorkout(stores, 'Evening row');
  expect(stores.queryClient.getQueryState(['history', null])).toMatchObject({
    dataUpdateCount: 1,
    fetchStatus: 'idle',
  });
});

it('shows a write that happened while the screen was covered', async () => {
  await storeWorkout(await coverHistory(), 'Evening row');
  await pressButton('Back');
  expect(await screen.findByText('Evening row')).toBeOnTheScreen();
});
