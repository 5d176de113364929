import { LIVE_PAGES } from '../../../src/domain/layouts';
import { test } from '../../../test/e2e/liveFixtures';

test('Live pages', async ({ app, live, captureScreen }) => {
  await app.launch({ settings: { hrMode: 'both' } });
  await live.connect();
  await captureScreen('live-waiting');

  await live.row(920);
  for (const page of LIVE_PAGES) {
    await live.showPage(page);
    await captureScreen(`live-${page}`);
  }
});

test('Live without a link', async ({ app, live, captureScreen }) => {
  await app.launch({ settings: { inactivityMin: 1 } });
  await live.connect({ model: 'bike' });
  await live.updateSimulator({ statusIntervalMs: null });
  await app.advance(6);
  await captureScreen('live-no-data');

  await live.updateSimulator({ statusIntervalMs: 500 });
  await app.advance(70);
  await live.showPage('charts');
  await captureScreen('live-disconnected');
});

test('Live in a piece', async ({ app, live, t, captureScreen }) => {
  await app.launch();
  await live.connect();
  await live.setUpWorkout({ type: 'piece', goal: { type: 'distance', value: 2000 } });
  await live.row(290);
  await captureScreen('live-piece');

  await live.showPage('intervals');
  await live.updateSimulator({ isLinkUp: false });
  await app.advance(19);
  await captureScreen('live-reconnecting');

  await live.updateSimulator({ isLinkUp: true });
  await app.advance(5);
  await live.pressButton(t('live.end'));
  await captureScreen('live-end');
});

test('Live in intervals that were set up on the monitor', async ({ app, live, captureScreen }) => {
  await app.launch();
  await live.connect();
  await live.setUpWorkout({
    type: 'fixedIntervals',
    interval: { type: 'time', value: 60, restSec: 30 },
  });
  await live.row(160);
  await captureScreen('live-monitor-rest');

  await app.advance(45);
  await live.showPage('all');
  await captureScreen('live-monitor-interval');
});

test('Live editors', async ({ app, live, page, t, captureScreen }) => {
  await app.launch();
  await live.connect();
  await live.row(30);
  await live.showPage('all');
  await live.pressButton(t('common.actions.more'));
  await captureScreen('live-menu');

  await live.pressButton(t('common.metrics.distance'));
  await captureScreen('live-edit-tile');
  await live.pressButton(t('common.actions.done'));

  await live.showPage('intervals');
  await page.getByRole('tabpanel').getByRole('button').first().click();
  await captureScreen('live-split-length');
  await live.pressButton(t('common.actions.done'));

  await live.showPage('custom');
  for (const size of ['large', 'small', 'small', 'small', 'large', 'small', 'small'] as const) {
    await live.pressButton(t('live.editor.addTile'));
    await page.getByRole('radio', { name: t(`live.editor.sizes.${size}`) }).click();
    await live.pressButton(t('live.editor.addTile'));
  }
  await captureScreen('live-custom-full');
});
