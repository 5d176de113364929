import { test } from '../../../test/e2e/fixtures';

test.beforeEach(async ({ app, page, t }) => {
  await app.launch();
  await page.getByRole('button', { name: `${t('home.settings')}.` }).click();
});

test('Settings and heart rate', async ({ page, t, captureScreen }) => {
  await captureScreen('settings');
  await page.getByRole('button', { name: '190' }).click();
  await captureScreen('settings-heart-rate');
  await page
    .getByRole('button', { name: t('settings.heartRate.threshold', { number: 3 }) })
    .click();
  await page.getByRole('button', { name: '4', exact: true }).click();
  await page.getByRole('button', { name: '5', exact: true }).click();
  await page.getByRole('button', { name: t('common.actions.done'), exact: true }).click();
  await captureScreen('settings-threshold-error');
});

test('language', async ({ page, t, captureScreen }) => {
  await page.getByText(t('settings.language'), { exact: true }).click();
  await captureScreen('settings-language');
});

test('About', async ({ page, t, captureScreen }) => {
  await page.getByText(t('settings.about.title'), { exact: true }).click();
  await captureScreen('settings-about');
  await page.getByRole('button', { name: 'axios' }).click();
  await captureScreen('settings-licence');
});
