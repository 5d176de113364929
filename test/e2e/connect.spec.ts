import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

async function connectFromHome(app: AppDriver, page: Page): Promise<void> {
  await app.pressButton(/^Workout/);
  await app.pressButton(/^PM5 430000001.*signal/);
  await expect(page.getByRole('tab', { name: 'Essentials' })).toBeVisible();
}

async function rowFor(app: AppDriver, seconds: number): Promise<void> {
  await app.setTimeScale(0);
  await app.simulator.update({ paceSec: 125, isPaceExact: true });
  await app.simulator.startRowing();
  await app.advance(seconds);
}

test.beforeEach(({ app }) => app.launch());

test('acceptance check 3: the app connects to the last monitor without a list', async ({
  app,
  page,
}) => {
  await connectFromHome(app, page);

  await app.restart();

  await expect(page.getByRole('button', { name: 'PM5 430000001 · Connected' })).toBeVisible();
  const activity = await page.evaluate(() => window.preview.simulator.getLinkActivity());
  expect(activity).toMatchObject({ scanCount: 0, promptCount: 0 });
});

test('an old monitor without a name suffix is listed, and its tiles update', async ({
  app,
  page,
}) => {
  await app.simulator.update({ isOldFirmware: true, model: 'bike' });
  await connectFromHome(app, page);

  await rowFor(app, 20);

  await expect(page.getByText('2:05.0').first()).toBeAttached();
  await expect(page.getByText('rpm').first()).toBeAttached();
});

test('Live says that no status arrives, and shows no zeros', async ({ app, page }) => {
  await app.simulator.update({ statusIntervalMs: null });
  await connectFromHome(app, page);

  await app.advance(6);

  await expect(page.getByText('No data from the monitor')).toBeVisible();
  await expect(page.getByRole('tabpanel', { name: 'Essentials' })).not.toContainText(/(?<!\d)0/);
  await expect(page.getByRole('group', { name: 'Distance, – m' })).toBeVisible();
});

test('demo mode opens Live and starts rowing without the permission', async ({ app, page }) => {
  await app.simulator.update({ bluetoothState: 'blocked', paceSec: 130, isPaceExact: true });
  await app.pressButton(/^Workout/);

  await app.pressButton('Demo mode');
  await app.pressButton('Ski');
  await page.getByRole('button', { name: 'End', exact: true }).waitFor();
  await app.advance(10);

  await expect(page.getByText('2:10.0').first()).toBeAttached();
});

test('connection events are kept across a restart', async ({ app, page }) => {
  await connectFromHome(app, page);
  await app.simulator.update({ isLinkUp: false });
  await expect
    .poll(() => app.queryDatabase("SELECT id FROM connection_log WHERE type = 'linkLost'"))
    .toHaveLength(1);

  await app.restart();
  await app.pressButton(/^Help/);

  await expect(page.getByText('Connection lost')).toBeVisible();
});

test('the shared diagnostics replay to the same workout', async ({ app, page }) => {
  await connectFromHome(app, page);
  await app.simulator.setUpWorkout({
    type: 'piece',
    goal: { type: 'distance', value: 100 },
  });
  await rowFor(app, 35);
  await app.pressButton('Back');
  await app.pressButton(/^Help/);

  const download = page.waitForEvent('download');
  await app.pressButton('Share diagnostics');
  const path = await (await download).path();

  const output = execFileSync('npm', ['run', '-s', 'replay', '--', path], { encoding: 'utf8' });
  expect(JSON.parse(output)).toMatchObject([{ distanceM: 100, totalTimeTenths: 250 }]);
});
