import type { Locator, Page } from '@playwright/test';
import { THEMES } from '../../src/theme/themes';
import { pickFiles, receiveSharedFile } from './fileActions';
import type { PlansDriver } from './PlansDriver';
import { expect, test } from './fixtures';
import { applyViewport, waitForStableLayout } from './viewports';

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
  await plans.startOnMonitor();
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
  await plans.startOnMonitor();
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
  await plans.startOnMonitor();
  await app.simulator.startRowing();
  await app.advance(720 + 6 * 60 + 20);

  await expect(page.getByRole('heading', { name: 'Pyramid to 1,000 m' })).toBeVisible();
  const splits = await app.queryDatabase<{ distance_m: number }>(
    'SELECT distance_m FROM splits WHERE NOT is_rest ORDER BY split_index',
  );
  expect(splits.map(split => split.distance_m)).toEqual([250, 500, 750, 1000, 750, 500, 250]);
});

test('the editor keeps an open keypad and its digits when the phone rotates', async ({
  app,
  page,
  plans,
}) => {
  await app.launch();
  await plans.openNewPlan('intervals');
  await app.pressButton('Repeats: 4');
  await plans.press('9');

  await applyViewport(page, 'landscape');
  await waitForStableLayout(page);
  await plans.press('Done');

  await expect(page.getByText('9 × 500 m')).toBeVisible();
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
    const { name, content } = await receiveSharedFile(page, () => plans.press('Share as a file'));
    await plans.press('Import a plan');
    await pickFiles(page, () => plans.press('Choose a file'), { [name]: content });
    await plans.press('Save');

    await expect(page.getByRole('button', { name: 'Start 4 × 500 m' })).toHaveCount(2);
    expect(await app.queryDatabase('SELECT DISTINCT content_json FROM plans')).toHaveLength(1);
  });
});
