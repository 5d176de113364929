import { expect, test } from './fixtures';

test.beforeEach(async ({ app, plans }) => {
  await app.launch();
  await plans.openTile('exercises');
});

for (const [commandMode, message] of [
  ['reject', 'The monitor refused the workout'],
  ['discard', 'The monitor refused the workout'],
  ['ignore', 'The monitor did not answer'],
] as const) {
  test(`starting a piece reports a monitor in ${commandMode} mode, and succeeds on a retry`, async ({
    app,
    page,
    plans,
  }) => {
    await app.setTimeScale(4);
    await app.simulator.update({ commandMode });
    await plans.press('Start 2,000 m');
    await plans.chooseMonitor();
    await expect(page.getByText(message)).toBeVisible();

    await app.simulator.update({ commandMode: 'accept' });
    await plans.press('Try again');
    await expect(page.getByText('Ready when you are')).toBeVisible();
  });
}

test('starting a piece reports a lost link, and succeeds on a retry once it is back', async ({
  app,
  page,
  plans,
}) => {
  await app.simulator.update({ commandMode: 'ignore' });
  await plans.press('Start 2,000 m');
  await plans.chooseMonitor();
  await page.getByText('The monitor did not answer').waitFor();
  await app.setTimeScale(0);
  await plans.press('Try again');
  await page.getByRole('progressbar').waitFor();
  await app.simulator.update({ isLinkUp: false });
  await app.setTimeScale(1);
  await expect(page.getByText('The connection was lost')).toBeVisible();

  await app.simulator.update({ isLinkUp: true, commandMode: 'accept' });
  await plans.press('Try again');
  await expect(page.getByText('Ready when you are')).toBeVisible();
});

test('starting a piece asks before ending a running workout, and saves that workout', async ({
  app,
  page,
  plans,
}) => {
  await app.simulator.startRowing();
  await app.advance(20);
  await plans.press('Start 2,000 m');
  await plans.chooseMonitor();
  await page.getByText('A workout is running').waitFor();
  await app.advance(10);
  await plans.press('End it and start');

  await expect(page.getByText('Ready when you are')).toBeVisible();
  expect(await app.queryDatabase('SELECT structure, state FROM workouts')).toEqual([
    { structure: 'open', state: 'complete' },
  ]);
});
