import { buildDetail } from '../builders';
import { expect, test } from './fixtures';

const startedAt = new Date().toISOString();
const best = buildDetail({ startedAt, totalTimeTenths: 4324, name: 'Test day' });
const older = buildDetail({ startedAt: '2020-03-01T09:00:00.000Z', totalTimeTenths: 4500 });
const demo = buildDetail({ startedAt, kind: 'demo', distanceM: 3000, totalTimeTenths: 6000 });
const ride = buildDetail({
  startedAt: '2020-03-02T09:00:00.000Z',
  machineType: 'bike',
  distanceM: 20_000,
  totalTimeTenths: 24_000,
});

test.beforeEach(({ app }) => app.launch({ workouts: [best, older, demo, ride] }));

test('Home shows this week without demo workouts', async ({ page }) => {
  await expect(page.getByText('1 workout · 7 min')).toBeVisible();
});

test('Progress totals each machine apart', async ({ page }) => {
  await page.getByRole('button', { name: 'Progress.' }).click();
  await expect(page.getByText('4,000').filter({ visible: true })).toBeVisible();
  await page.getByText('Bike', { exact: true }).click();
  await expect(page.getByText('20,000').filter({ visible: true })).toBeVisible();
});

test('Summary celebrates a best with the previous one', async ({ page }) => {
  await page.getByRole('button', { name: 'History.' }).click();
  await page.getByRole('button', { name: 'Test day' }).click();
  await expect(page.getByRole('group', { name: /^2,000\sm 7:12.4.*Was 7:30.0/ })).toBeVisible();
});

test('the second best takes over when the best is deleted', async ({ page, t }) => {
  await page.getByRole('button', { name: 'Progress.' }).click();
  await page.getByRole('button', { name: /^2,000\sm.*7:12.4/ }).click();
  await page.getByRole('button', { name: /7:12.4$/ }).click();
  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await page.getByRole('button', { name: t('common.actions.delete') }).click();
  await page.getByRole('button', { name: t('common.actions.delete'), exact: true }).click();
  await expect(page.getByText('Personal best · 1 Mar 2020')).toBeVisible();
});

test('a best can be raced as a ghost', async ({ page }) => {
  await page.getByRole('button', { name: 'Progress.' }).click();
  await page.getByRole('button', { name: /^Race your 2,000\sm best/ }).click();
  await page.getByRole('button', { name: /PM5 430000001/ }).click();
  await expect(page.getByRole('button', { name: /^End|^Close/ })).toBeVisible();
  await expect(page.getByText(/2,000\sm in 7:12.4/)).toBeVisible();
});
