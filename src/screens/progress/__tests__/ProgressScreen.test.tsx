import { screen, userEvent } from '@testing-library/react-native';
import { buildDetail } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

// The test clock's date is 15 July 2026.
function renderProgress(startDates: string[]) {
  return renderApp({
    route: { name: 'Progress' },
    workouts: startDates.map(date => buildDetail({ startedAt: `${date}T09:00:00.000Z` })),
  });
}

async function listSeasons() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Seasons' }));
  return screen.getByRole('img', { name: /^Seasons/ }).props['aria-label'].match(/\d{4}\/\d\d/g);
}

it("totals only the current month's workouts in the calendar", async () => {
  await renderProgress(['2026-06-30', '2026-07-01', '2026-07-02']);
  expect(await screen.findByText('2 workouts · 16 min')).toBeOnTheScreen();
});

it('marks a training day in a month before the recent weeks', async () => {
  await renderProgress(['2026-03-10']);
  for (let monthCount = 0; monthCount < 4; monthCount++) {
    await pressButton('Previous month');
  }
  expect(await screen.findByRole('img', { name: /10.*: 2,000\sm$/ })).toBeOnTheScreen();
});

it('starts the seasons at the first workout', async () => {
  await renderProgress(['2019-06-01']);
  expect((await listSeasons())[0]).toBe('2019/20');
});

it('shows five seasons for a short history', async () => {
  await renderProgress(['2026-07-01']);
  expect(await listSeasons()).toHaveLength(5);
});
