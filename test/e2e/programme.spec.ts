import { expect, test } from './fixtures';

/** 3 x 4:00 with rests of 2:00, and a margin for the result. */
const FIRST_SESSION_SEC = 16 * 60 + 20;

test.beforeEach(async ({ app, plans }) => {
  await app.launch();
  await app.simulator.update({ statusIntervalMs: 1000 });
  await plans.openTile('programme');
  await plans.chooseProgramme('beginner');
});

test('a rowed session is done, links to its workout, and Home shows the next one', async ({
  app,
  page,
  plans,
}) => {
  await plans.press('Open');
  await plans.startOnMonitor();
  await app.simulator.startRowing();
  await app.advance(FIRST_SESSION_SEC);
  await expect(page.getByRole('heading', { name: '3 × 4 min' })).toBeVisible();
  await plans.press('Back');

  await expect(page.getByText('Week 1 · 4 × 500 m next')).toBeVisible();
  await plans.openTile('programme');
  await page.getByRole('button', { name: /^3 × 4 min Done/ }).click();
  await expect(page.getByRole('heading', { name: '3 × 4 min' })).toBeVisible();
});

test('a session rowed in demo mode is done only until demo mode ends', async ({
  app,
  page,
  plans,
}) => {
  await plans.press('Open');
  await plans.press('Start');
  await plans.chooseDemo();
  await page.getByRole('tab', { name: 'Essentials' }).waitFor();
  await app.advance(FIRST_SESSION_SEC);
  await expect(page.getByRole('heading', { name: '3 × 4 min' })).toBeVisible();
  await plans.press('Back');
  await expect(page.getByText('Week 1 · 4 × 500 m next')).toBeVisible();

  await app.restart();
  await expect(page.getByText('Week 1 · 3 × 4 min next')).toBeVisible();
});

test('a restart makes the first session the next one', async ({ app, page, plans }) => {
  await page.getByText('Week 1 of 8').waitFor();
  await plans.storeDoneSessions('beginner', 4);
  await app.restart();
  await plans.openTile('programme');
  await page.getByText('Week 2 of 8').waitFor();
  await plans.press('More actions');
  await plans.press('Restart');
  await plans.press('Restart');
  await expect(page.getByRole('group', { name: 'Up next' })).toContainText('3 × 4 min');
});
