import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.pressButton('Settings.');
});

test('acceptance check 1: Settings show the defaults on a fresh install', async ({ app, page }) => {
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Auto-disconnect: 5' })).toBeVisible();
  await app.pressButton('Maximum 190 bpm');
  await expect(page.getByRole('switch', { name: 'Beep when the zone changes' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'bpm' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Start of zone/ })).toHaveText(
    [50, 60, 70, 80, 88, 95].map(percent => new RegExp(`^${percent}\\s?%$`)),
  );
});

test('a setting survives a restart', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Light' }).click();
  await app.restart();
  await app.pressButton('Settings.');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});
