import type { Page } from '@playwright/test';
import { AppDriver } from './AppDriver';
import type { LiveDriver } from './LiveDriver';
import { expect, test } from './fixtures';

/** Exactly 250 m a minute. */
const EVEN_PACE = { paceSec: 120, isPaceExact: true };
const ZONE_4_FILL = 'rgb(141, 194, 138)';
const ZONE_5_FILL = 'rgb(250, 204, 21)';

async function readDistanceM(live: LiveDriver) {
  return Number((await live.getTile('Distance').innerText()).replace(/\D/g, ''));
}

function listWorkouts(app: AppDriver) {
  return app.queryDatabase<{ id: string; state: string; distance_m: number }>(
    'SELECT * FROM workouts',
  );
}

function listPlayedSounds(page: Page) {
  return page.evaluate(() => window.preview.device.playedSounds);
}

/** Kills the renderer, so that no unload handler runs, and launches the app in a new page. */
async function killAndRelaunch(page: Page) {
  // The simulated monitor dies with the page, but a real one would lose none of its state.
  await page.evaluate(() => window.preview.simulator.saveSnapshot());
  const session = await page.context().newCDPSession(page);
  // The command never gets a response: it rejects once the page is gone.
  const command = expect(session.send('Page.crash')).rejects.toThrow();
  await page.waitForEvent('crash');
  const nextPage = await page.context().newPage();
  await page.close();
  await command;
  const nextApp = new AppDriver(nextPage);
  await nextApp.restart();
  return { nextPage, nextApp };
}

test('acceptance check 1: on a fresh install Live opens on Essentials, with heart rate in bpm', async ({
  app,
  live,
  page,
}) => {
  await app.launch();

  await live.connect({ heartRate: 120 });

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Essentials');
  await expect(live.getTile('Heart rate')).toHaveAccessibleName('Heart rate, 120 bpm, Zone 3');
});

test('acceptance check 2: a demo workout updates the tiles and is saved as never synced', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await app.setTimeScale(0);
  await live.openWorkout();
  await app.pressButton('Demo mode');
  await page.getByRole('button', { name: 'Rower', exact: true }).click();
  await app.advance(2);
  await expect(page.getByText('Demo · Free row')).toBeVisible();

  await app.advance(60);
  const firstDistanceM = await readDistanceM(live);
  await app.advance(60);
  expect(await readDistanceM(live)).toBeGreaterThan(firstDistanceM + 150);
  await live.endWorkout();

  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  expect(await listWorkouts(app)).toMatchObject([
    { kind: 'demo', sync_state: 'never', state: 'complete' },
  ]);
});

test('acceptance check 4: the banner counts down, then distance continues from the monitor', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await live.connect(EVEN_PACE);
  await live.row(60);

  await app.simulator.update({ isLinkUp: false });
  await expect(page.getByRole('timer')).toHaveText('3:00');
  await app.advance(60);
  await expect(page.getByRole('timer')).toHaveText('2:00');
  await app.simulator.update({ isLinkUp: true });
  await app.advance(12);

  await expect(page.getByRole('timer')).toBeHidden();
  expect(await readDistanceM(live)).toBeCloseTo(550, -1);
  expect(await listWorkouts(app)).toMatchObject([{ state: 'recording' }]);
});

test('acceptance check 5: after 200 s without the link the workout is saved as interrupted', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await live.connect(EVEN_PACE);
  await live.row(60);
  const distanceM = await readDistanceM(live);

  await app.simulator.update({ isLinkUp: false });
  await app.advance(200);

  await expect(page.getByText('Interrupted', { exact: true })).toBeVisible();
  expect(await listWorkouts(app)).toMatchObject([{ state: 'interrupted', distance_m: distanceM }]);
});

test('acceptance check 6: after a kill, Summary opens with the samples up to 1 s before', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await live.connect(EVEN_PACE);
  await live.row(60);
  await app.setTimeScale(1);
  await expect(live.getTile('Time')).toContainText('1:03');
  await page.evaluate(() => {
    window.preview.clock.setTimeScale(0);
    window.preview.simulator.stopRowing();
  });
  const displayedDistanceM = await readDistanceM(live);

  const { nextPage, nextApp } = await killAndRelaunch(page);

  await expect(nextPage.getByText('Interrupted', { exact: true })).toBeVisible();
  const [{ distanceDm }] = await nextApp.queryDatabase<{ distanceDm: number }>(
    'SELECT MAX(distance_dm) AS distanceDm FROM samples',
  );
  const lostSeconds = ((displayedDistanceM - distanceDm / 10) * EVEN_PACE.paceSec) / 500;
  expect(lostSeconds).toBeLessThanOrEqual(1.5);
});

test('acceptance check 6: rowing on after a kill reopens the same workout', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await live.connect(EVEN_PACE);
  await live.row(60);
  const [{ id }] = await listWorkouts(app);

  const { nextPage, nextApp } = await killAndRelaunch(page);
  await nextApp.advance(30);
  await nextPage.getByRole('button', { name: 'Back to Live' }).click();

  await expect(nextPage.getByRole('group', { name: /^Time, 1:[3-5]\d/ })).toBeVisible();
  expect(await listWorkouts(nextApp)).toMatchObject([{ id, state: 'recording' }]);
});

test('acceptance check 7: at 161 of 200 bpm the tile has the colour of zone 5, with a beep', async ({
  app,
  live,
  page,
}) => {
  await app.launch({ settings: { maxHr: 200 } });
  await live.connect({ heartRate: 159 });
  await live.row(20);
  await expect(live.getTile('Heart rate')).toHaveCSS('background-color', ZONE_4_FILL);
  expect(await listPlayedSounds(page)).toEqual([]);

  await app.simulator.update({ heartRate: 161 });
  await app.advance(1);

  await expect(live.getTile('Heart rate')).toHaveCSS('background-color', ZONE_5_FILL);
  await expect(live.getTile('Heart rate')).toContainText('Z5');
  expect(await listPlayedSounds(page)).toEqual(['zone_up']);
});

test('acceptance check 12: a large power tile on Custom persists across a restart', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await live.connect();
  await live.showPage('custom');
  await app.pressButton('Add tile');
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('radio', { name: 'Power', exact: true }).click();
  await app.pressButton('Add tile');

  await app.restart();
  await app.advance(3);
  await live.openWorkout();

  await live.longPressTile('Power');
  await expect(page.getByRole('radio', { name: 'Large' })).toBeChecked();
});

test('a swipe turns to the next page', async ({ app, live, page }) => {
  await app.launch();
  await live.connect();

  await live.getTile('Pace').hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Intervals');
});

test('a piece that finishes on the monitor leads to Summary, with Home beneath it', async ({
  app,
  live,
  page,
}) => {
  await app.launch();
  await live.connect(EVEN_PACE);
  await app.simulator.setUpWorkout({ type: 'piece', goal: { type: 'distance', value: 100 } });

  await live.row(40);
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  await app.pressButton('Back');

  await expect(page.getByRole('button', { name: /^Exercises/ })).toBeVisible();
});
