import type { Locator, Page } from '@playwright/test';
import { THEMES } from '../../src/theme/themes';
import { buildDetail, buildSample } from '../builders';
import type { PlansDriver } from './PlansDriver';
import { expect, test } from './fixtures';

function convertHexToRgb(hex: string) {
  const channels = [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));
  return `rgb(${channels.join(', ')})`;
}

const GREEN = convertHexToRgb(THEMES.dark.colors.success);
const RED = convertHexToRgb(THEMES.dark.colors.danger);

/** Returns the last cell that shows `pace` in the splits table on screen. */
function getPaceCell(page: Page, pace: string): Locator {
  return page.getByRole('row').getByText(pace, { exact: true }).last();
}

async function removeEasySteps(plans: PlansDriver) {
  await plans.toggleSwitch('Warm-up');
  await plans.toggleSwitch('Cool-down');
}

async function startOnMonitor(plans: PlansDriver, buttonName = 'Start') {
  await plans.press(buttonName);
  await plans.chooseMonitor();
  await plans.waitForLive();
}

test('acceptance check 8: each 500 m is green or red against 2:00, live and in the table', async ({
  app,
  page,
  plans,
}) => {
  await app.launch();
  await app.simulator.update({ isPaceExact: true, intervalPacesSec: [118, 122, 120, 125] });
  await plans.openNewPlan('intervals');
  await removeEasySteps(plans);
  await plans.toggleSwitch('Target');
  await startOnMonitor(plans);
  await app.setTimeScale(0);
  await app.simulator.startRowing();

  await app.advance(60);
  await expect(page.getByRole('img', { name: 'Target 2:00.0, On target' }).first()).toBeVisible();
  await app.advance(58 + 60 + 60);
  await expect(
    page.getByRole('img', { name: 'Target 2:00.0, Behind target' }).first(),
  ).toBeVisible();
  await app.advance(62 + 30);
  await page.getByRole('tab', { name: 'Intervals' }).click();
  await expect(getPaceCell(page, '1:58.0')).toHaveCSS('color', GREEN);
  await expect(getPaceCell(page, '2:02.0')).toHaveCSS('color', RED);

  await app.advance(30 + 120 + 60 + 125 + 20);
  await expect(page.getByText('2 of 4 on target')).toBeVisible();
  await expect(getPaceCell(page, '1:58.0')).toHaveCSS('color', GREEN);
  await expect(getPaceCell(page, '2:02.0')).toHaveCSS('color', RED);
  await expect(getPaceCell(page, '2:00.0')).toHaveCSS('color', GREEN);
  await expect(getPaceCell(page, '2:05.0')).toHaveCSS('color', RED);
});

test('acceptance check 9: at 120 s of 1000 m in 4:00 the ghost is at 500 m, with the gap shown', async ({
  app,
  page,
  plans,
}) => {
  await app.launch();
  await app.simulator.update({ isPaceExact: true, paceSec: 100, statusIntervalMs: 100 });
  await plans.openNewPlan('ghost');
  await plans.enterValue('Distance', '1000');
  await plans.enterValue('Target time', '4000');
  await startOnMonitor(plans);
  await app.setTimeScale(0);
  await app.simulator.startRowing();
  await app.advance(120);

  // At 5 m/s the athlete is at 600 m, which the ghost reaches at 144 s.
  const strip = page.getByRole('group', { name: 'Ghost race' });
  await expect(strip.getByRole('progressbar', { name: 'Ghost' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await expect(strip.getByRole('progressbar', { name: 'You' })).toHaveAttribute(
    'aria-valuenow',
    '60',
  );
  await expect(strip.getByText('+100', { exact: true })).toHaveCSS('color', GREEN);
  await expect(strip.getByText('+24.0', { exact: true })).toBeVisible();
});

test('a pyramid takes two taps and the monitor runs its seven intervals', async ({
  app,
  page,
  plans,
}) => {
  await app.launch();
  await app.simulator.update({ isPaceExact: true, paceSec: 90, statusIntervalMs: 1000 });
  await plans.openNewPlan('intervals');
  await removeEasySteps(plans);
  await plans.press('Build a pyramid');
  await plans.press('Use this pyramid');
  await startOnMonitor(plans);
  await app.simulator.startRowing();
  await app.advance(720 + 6 * 60 + 20);

  await expect(page.getByRole('heading', { name: 'Pyramid to 1,000 m' })).toBeVisible();
  const splits = await app.queryDatabase<{ distance_m: number }>(
    'SELECT distance_m FROM splits WHERE NOT is_rest ORDER BY split_index',
  );
  expect(splits.map(split => split.distance_m)).toEqual([250, 500, 750, 1000, 750, 500, 250]);
});

test('the ghost of a past workout follows its fast start', async ({ app, page, plans }) => {
  // 300 m in the first minute and 200 m in the second.
  const samples = Array.from({ length: 120 }, (_, index) => {
    const seconds = index + 1;
    const distanceDm =
      seconds <= 60 ? seconds * 50 : 3000 + Math.round(((seconds - 60) * 2000) / 60);
    return buildSample({ elapsedTenths: seconds * 10, distanceDm });
  });
  const past = buildDetail({ name: 'Fast start', distanceM: 500, totalTimeTenths: 1200 });
  await app.launch({ workouts: [{ ...past, samples }] });
  await app.simulator.update({ isPaceExact: true, paceSec: 112.5, statusIntervalMs: 100 });
  await plans.openTile('history');
  await page.getByRole('button', { name: /^Fast start/ }).click();
  await page.getByRole('button', { name: /^Race this workout/ }).click();
  await plans.chooseMonitor();
  await plans.waitForLive();
  await app.setTimeScale(0);
  await app.simulator.startRowing();

  // An even-paced ghost would be 17 m behind.
  await app.advance(60);
  await expect(page.getByRole('group', { name: 'Ghost race' })).toContainText('−33');
  await app.advance(70);
  await expect(page.getByText('You beat the ghost')).toBeVisible();
});

test.describe('a shared plan', () => {
  test.beforeEach(async ({ app, plans }) => {
    await app.launch();
    await plans.openNewPlan('intervals');
    await plans.toggleSwitch('Target');
    await plans.press('Save');
    await plans.press('More actions for 4 × 500 m');
    await plans.press('Share');
  });

  test('is imported unchanged from a chat message', async ({ app, page, plans }) => {
    await plans.press('Share as text');
    const [sharedText] = await page.evaluate(() => window.preview.device.sharedTexts);
    await plans.press('Import a plan');
    await plans.importText(`Try this {today}:\r\n${sharedText}\r\nGood luck!`);
    await plans.press('Save');

    await expect(page.getByRole('button', { name: 'Start 4 × 500 m' })).toHaveCount(2);
    expect(await app.queryDatabase('SELECT DISTINCT content_json FROM plans')).toHaveLength(1);
  });

  test('is imported unchanged from a file', async ({ app, page, plans }) => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      plans.press('Share as a file'),
    ]);
    await plans.press('Import a plan');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      plans.press('Choose a file'),
    ]);
    await chooser.setFiles(await download.path());
    await plans.press('Save');

    await expect(page.getByRole('button', { name: 'Start 4 × 500 m' })).toHaveCount(2);
    expect(await app.queryDatabase('SELECT DISTINCT content_json FROM plans')).toHaveLength(1);
  });
});

test.describe('a programme session', () => {
  /** 3 x 4:00 with rests of 2:00, and a margin for the result. */
  const FIRST_SESSION_SEC = 16 * 60 + 20;

  test.beforeEach(async ({ app, plans }) => {
    await app.launch();
    await app.simulator.update({ statusIntervalMs: 1000 });
    await plans.openTile('programme');
    await plans.chooseProgramme('beginner');
  });

  test('is done once rowed, links its workout and moves Home on', async ({ app, page, plans }) => {
    await plans.press('Open');
    await startOnMonitor(plans);
    await app.simulator.startRowing();
    await app.advance(FIRST_SESSION_SEC);
    await expect(page.getByRole('heading', { name: '3 × 4 min' })).toBeVisible();
    await plans.press('Back');

    await expect(page.getByText('Week 1 · 4 × 500 m next')).toBeVisible();
    await plans.openTile('programme');
    await page.getByRole('button', { name: /^3 × 4 min Done/ }).click();
    await expect(page.getByRole('heading', { name: '3 × 4 min' })).toBeVisible();
  });

  test('rowed in demo mode is done only until demo mode ends', async ({ app, page, plans }) => {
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

  test('is open again after a restart of the programme', async ({ app, page, plans }) => {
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
});

test.describe('starting a piece', () => {
  test.beforeEach(async ({ app, plans }) => {
    await app.launch();
    await plans.openTile('exercises');
  });

  for (const [commandMode, message] of [
    ['reject', 'The monitor refused the workout'],
    ['discard', 'The monitor refused the workout'],
    ['ignore', 'The monitor did not answer'],
  ] as const) {
    test(`reports a monitor in ${commandMode} mode, and succeeds on a retry`, async ({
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

  test('reports a lost link, and succeeds on a retry once it is back', async ({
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

  test('asks before ending a running workout, and saves that workout', async ({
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
});
