import { LIVE_PAGES } from '../../../src/domain/layouts';
import { test } from '../../../test/e2e/fixtures';

test('Live pages', async ({ app, live, captureScreen }) => {
  await app.launch({ settings: { hrMode: 'both' } });
  await live.connect({ statusIntervalMs: 1000 });
  await captureScreen('live-waiting');

  await live.row(540);
  for (const page of LIVE_PAGES) {
    await live.showPage(page);
    await captureScreen(`live-${page}`);
  }
});

test('Live without a link', async ({ app, live, captureScreen }) => {
  await app.launch({ settings: { inactivityMin: 1 } });
  await live.connect({ model: 'bike' });
  await app.simulator.update({ statusIntervalMs: null });
  await app.advance(6);
  await captureScreen('live-no-data');

  await app.simulator.update({ statusIntervalMs: 500 });
  await app.advance(70);
  await live.showPage('charts');
  await captureScreen('live-disconnected');
});

test('Live in a piece', async ({ app, live, t, captureScreen }) => {
  await app.launch();
  await live.connect();
  await app.simulator.setUpWorkout({ type: 'piece', goal: { type: 'distance', value: 2000 } });
  await live.row(290);
  await captureScreen('live-piece');

  await live.showPage('intervals');
  await app.simulator.update({ isLinkUp: false });
  await app.advance(19);
  await captureScreen('live-reconnecting');

  await app.simulator.update({ isLinkUp: true });
  await app.advance(5);
  await app.pressButton(t('live.end'));
  await captureScreen('live-end');
});

test('Live while finishing, and while saving fails', async ({
  app,
  live,
  page,
  t,
  captureScreen,
}) => {
  await app.launch();
  await live.connect({ paceSec: 120, isPaceExact: true });
  await app.simulator.setUpWorkout({ type: 'piece', goal: { type: 'time', value: 30 } });
  await live.row(10);
  await app.queryDatabase(
    "CREATE TRIGGER fail_writes BEFORE INSERT ON samples BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  await app.advance(5);
  await page.getByText(t('live.status.saveFailing.title')).waitFor();
  await captureScreen('live-save-failing');

  await app.queryDatabase('DROP TRIGGER fail_writes');
  await app.advance(14);
  for (let stepCount = 0; stepCount < 30; stepCount++) {
    if (await page.getByText(t('live.status.finishing.title')).isVisible()) {
      break;
    }
    await app.advance(0.1);
  }
  await page.getByText(t('live.status.finishing.title')).waitFor();
  await captureScreen('live-finishing');
});

test('Live editors', async ({ app, live, page, t, captureScreen }) => {
  await app.launch();
  await live.connect();
  await live.row(30);
  await live.showPage('all');
  await app.pressButton(t('common.actions.more'));
  await captureScreen('live-menu');

  await app.pressButton(t('common.metrics.distance'));
  await captureScreen('live-edit-tile');
  await app.pressButton(t('common.actions.done'));

  await live.showPage('intervals');
  await page.getByRole('tabpanel').getByRole('button').first().click();
  await captureScreen('live-split-length');
  await app.pressButton(t('common.actions.done'));

  await live.showPage('custom');
  for (const size of ['large', 'small', 'small', 'small', 'large', 'small', 'small'] as const) {
    await app.pressButton(t('live.editor.addTile'));
    await page.getByRole('radio', { name: t(`live.editor.sizes.${size}`) }).click();
    await app.pressButton(t('live.editor.addTile'));
  }
  await captureScreen('live-custom-full');
});

test('Live in demo mode, with an empty page', async ({ app, live, page, t, captureScreen }) => {
  await app.launch();
  await page.evaluate(() => localStorage.setItem('app.layouts', '{"tiles":{"custom":[]}}'));
  await app.restart();
  await live.openWorkout();
  await app.pressButton(t('connect.demo.title'));
  await app.pressButton(t('common.machines.ski'));
  await live.showPage('custom');
  await app.setTimeScale(0);
  await app.advance(10);
  await captureScreen('live-demo-empty');
});
