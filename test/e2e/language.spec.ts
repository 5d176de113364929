import { expect, test } from './fixtures';

test('a chosen language applies at once and survives a restart', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Settings.');
  await app.pressButton('Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
  await app.restart();
  await expect(page.getByRole('button', { name: 'Einstellungen.' })).toBeVisible();
});

test('Arabic mirrors the layout', async ({ app, page }) => {
  await app.launch({ settings: { locale: 'ar' } });
  const title = await page.getByRole('heading', { name: 'Splitline' }).boundingBox();
  expect(title.x).toBeGreaterThan(page.viewportSize().width / 2);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the app starts in German', async ({ app, page }) => {
    await app.launch();
    await expect(page.getByRole('button', { name: 'Einstellungen.' })).toBeVisible();
  });
});
