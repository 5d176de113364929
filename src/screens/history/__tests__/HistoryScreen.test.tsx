import { screen, userEvent } from '@testing-library/react-native';

import { buildDetail, buildSplit } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import type { WorkoutData } from '../../../domain/workout';

function renderHistory(workouts: Partial<WorkoutData>[]) {
  return renderApp({
    route: { name: 'History' },
    workouts: workouts.map(overrides => buildDetail(overrides)),
  });
}

async function selectMachine(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

it('shows the empty message without workouts', async () => {
  await renderHistory([]);
  expect(
    await screen.findByText('No workouts yet — connect a monitor or try demo mode.'),
  ).toBeOnTheScreen();
});

it('files a workout under the month of its own time zone', async () => {
  await renderHistory([
    {
      startedAt: '2026-08-01T03:00:00.000Z',
      timeZone: 'America/Los_Angeles',
      utcOffsetMinutes: -420,
    },
  ]);
  expect(await screen.findByRole('heading', { name: 'July 2026' })).toBeOnTheScreen();
});

it("counts rest distance in a month's total", async () => {
  await renderHistory([{ restDistanceM: 45 }, {}]);
  expect(await screen.findByText('4,045 m · 16 min')).toBeOnTheScreen();
});

it("leaves a demo workout out of a month's total", async () => {
  await renderHistory([{ kind: 'demo' }, {}]);
  expect(await screen.findByText('2,000 m · 8 min')).toBeOnTheScreen();
});

it.each([
  [{ kind: 'demo' }, 'Demo'],
  [{ state: 'interrupted' }, 'Interrupted'],
  [{ unreachedGoal: { type: 'distance', value: 5000 } }, 'Ended early'],
  [{}, 'Personal best'],
] as const)('tags a workout with %j as %s', async (overrides, tag) => {
  await renderHistory([overrides]);
  expect(await screen.findByText(tag)).toBeOnTheScreen();
});

it('titles an unnamed interval workout from its splits', async () => {
  const splits = [0, 1, 2].map(index => buildSplit({ index }));
  await renderApp({
    route: { name: 'History' },
    workouts: [{ ...buildDetail({ structure: 'intervals' }), splits }],
  });
  expect(await screen.findByText('3 × 500 m')).toBeOnTheScreen();
});

it('lists only the chosen machine', async () => {
  await renderHistory([{ name: 'Steady row' }, { name: 'Easy ride', machineType: 'bike' }]);
  await selectMachine('Bike');
  expect(await screen.findByText('Easy ride')).toBeOnTheScreen();
  expect(screen.queryByText('Steady row')).toBeNull();
});

it('offers all workouts when the chosen machine has none', async () => {
  await renderHistory([{ name: 'Steady row' }]);
  await selectMachine('Ski');
  await userEvent.press(await screen.findByRole('button', { name: 'Show all workouts' }));
  expect(await screen.findByText('Steady row')).toBeOnTheScreen();
});

it('recovers from a failed read on retry', async () => {
  const { stores } = await renderHistory([{ name: 'Steady row' }]);
  await screen.findByText('Steady row');
  const executeQuery = jest
    .spyOn(stores.database, 'executeQuery')
    .mockRejectedValue(new Error('disk I/O error'));
  await selectMachine('Rower');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  executeQuery.mockRestore();
  await userEvent.press(retryButton);

  expect(await screen.findByText('Steady row')).toBeOnTheScreen();
});
