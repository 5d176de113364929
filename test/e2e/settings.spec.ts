import { expect, test } from './fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'Settings.' }).click();
});

test('acceptance check 1: Settings show the defaults on a fresh install', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Auto-disconnect: 5' })).toBeVisible();
  await page.getByRole('button', { name: 'Maximum 190 bpm' }).click();
  await expect(page.getByRole('switch', { name: 'Beep when the zone changes' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'bpm' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Start of zone/ })).toHaveText(
    [50, 60, 70, 80, 88, 95].map(percent => new RegExp(`^${percent}\\s?%$`)),
  );
});

test('a setting survives a restart', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Light' }).click();
  await app.restart();
  await page.getByRole('button', { name: 'Settings.' }).click();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});
