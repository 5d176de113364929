import { test } from '../../../test/e2e/fixtures';

test.beforeEach(async ({ app, t }) => {
  await app.launch();
  await app.pressButton(`${t('home.settings')}.`);
});

test('Settings and heart rate', async ({ app, t, captureScreen }) => {
  await captureScreen('settings');
  await app.pressButton('190');
  await captureScreen('settings-heart-rate');
  await app.pressButton(t('settings.heartRate.threshold', { number: 3 }));
  await app.pressButton('4', { exact: true });
  await app.pressButton('5', { exact: true });
  await app.pressButton(t('common.actions.done'), { exact: true });
  await captureScreen('settings-threshold-error');
});

test('language', async ({ page, t, captureScreen }) => {
  await page.getByText(t('settings.language'), { exact: true }).click();
  await captureScreen('settings-language');
});

test('About', async ({ app, page, t, captureScreen }) => {
  await page.getByText(t('settings.about.title'), { exact: true }).click();
  await captureScreen('settings-about');
  await app.pressButton('axios');
  await captureScreen('settings-licence');
});
