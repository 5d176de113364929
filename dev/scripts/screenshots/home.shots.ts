import { test } from '../../../test/e2e/fixtures';

test('Home and Progress without workouts', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await captureScreen('home-first-use');
  await app.pressButton(`${t('home.progress')}.`);
  await page.getByText(t('progress.emptyTitle')).waitFor();
  await captureScreen('progress-empty');
});

test('Home and Progress with a history', async ({ app, page, t, captureScreen }) => {
  await app.launch({ sampleWorkoutCount: 300 });
  await captureScreen('home');
  await app.pressButton(`${t('home.progress')}.`);
  await page.getByText(t('progress.bests')).waitFor();
  await captureScreen('progress');
  await page.getByText(t('progress.periods.season'), { exact: true }).click();
  await captureScreen('progress-seasons');
  await page.getByText(t('progress.calendar')).evaluate(label => label.scrollIntoView());
  await captureScreen('progress-calendar');
  await page
    .getByRole('button', { name: /^\D?2\D?000/ })
    .first()
    .click();
  await page.getByText(t('progress.raceBest')).waitFor();
  await captureScreen('progress-efforts');
});

test('Home with a connected monitor', async ({ app, page, live, t, captureScreen }) => {
  await app.launch({ sampleWorkoutCount: 12 });
  await live.connect();
  await app.restart();
  await page.getByText(t('home.workoutHints.ready')).waitFor();
  await captureScreen('home-connected');
});

test('start-up failure', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.queryDatabase('PRAGMA user_version = 9999');
  await page.reload();
  await page.getByRole('button').waitFor();
  await captureScreen('startup-failure');
});
