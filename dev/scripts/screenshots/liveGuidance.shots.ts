import { test } from '../../../test/e2e/fixtures';

test('Live in a planned interval workout', async ({ app, live, plans, t, captureScreen }) => {
  await app.launch();
  await app.simulator.update({ intervalPacesSec: [135, 117, 123, 118], statusIntervalMs: 1000 });
  await plans.openNewPlan('intervals');
  await plans.toggleSwitch(t('plans.editor.target'));
  await plans.press(t('common.actions.start'));
  await plans.chooseMonitor();
  await plans.waitForLive();
  await app.setTimeScale(0);
  await captureScreen('live-plan-waiting');

  await live.row(375);
  await captureScreen('live-plan-on-target');

  await app.advance(60);
  await captureScreen('live-plan-rest');

  await app.advance(110);
  await captureScreen('live-plan-off-target');

  await app.advance(170);
  await live.showPage('intervals');
  await captureScreen('live-plan-intervals');
});

test('Live in a ghost race', async ({ app, live, plans, t, captureScreen }) => {
  await app.launch();
  await app.simulator.update({ paceSec: 116 });
  await plans.openNewPlan('ghost');
  await plans.press(t('common.actions.start'));
  await plans.chooseMonitor();
  await plans.waitForLive();
  await app.setTimeScale(0);
  await live.row(150);
  await live.showPage('charts');
  await captureScreen('live-ghost-ahead');

  await app.simulator.update({ paceSec: 135 });
  await app.advance(120);
  await live.showPage('essentials');
  await captureScreen('live-ghost-behind');
});

test('Live in intervals that were set up on the monitor', async ({ app, live, captureScreen }) => {
  await app.launch();
  await live.connect();
  await app.simulator.setUpWorkout({
    type: 'fixedIntervals',
    interval: { type: 'time', value: 60, restSec: 30 },
  });
  await live.row(160);
  await captureScreen('live-monitor-rest');

  await app.advance(45);
  await live.showPage('all');
  await captureScreen('live-monitor-interval');
});
