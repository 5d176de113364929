import { expect, test } from '../../../test/e2e/fixtures';

const MONITOR_NAME = 'PM5 430000001 Row';

test('Connect on first use', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await app.setTimeScale(0);
  await app.simulator.update({ nearbyMonitorCount: 0 });
  await page
    .getByRole('button', { name: `${t('home.workout')}.` })
    .first()
    .click();
  await expect(page.getByText(t('connect.scanning'))).toBeVisible();
  await captureScreen('connect-scanning');

  await app.advance(31);
  await captureScreen('connect-none-found');

  await app.simulator.update({ isScanFailing: true });
  await app.pressButton(t('connect.searchAgain'));
  await app.advance(1);
  await captureScreen('connect-scan-failed');

  await app.simulator.update({ isScanFailing: false, nearbyMonitorCount: 3 });
  await app.pressButton(t('connect.searchAgain'));
  await app.advance(1);
  await captureScreen('connect-list');

  for (const bluetoothState of ['off', 'denied', 'blocked', 'unsupported'] as const) {
    await app.simulator.update({ bluetoothState });
    await captureScreen(`connect-bluetooth-${bluetoothState}`);
  }

  await app.pressButton(t('connect.demo.title'));
  await captureScreen('connect-demo-machines');
});

test('Connect with a known monitor, and Help', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await app.setTimeScale(0);
  await app.pressButton(t('home.help'));
  await captureScreen('help');
  await app.pressButton(t('common.actions.back'));

  await app.pressButton(t('home.status.disconnected'));
  await expect(page.getByText(t('connect.scanning'))).toBeVisible();
  await app.advance(1);
  await app.pressButton(MONITOR_NAME);
  await app.advance(1);
  await captureScreen('connect-connected');

  await app.simulator.update({ statusIntervalMs: null });
  await app.advance(6);
  await captureScreen('connect-no-data');

  await app.simulator.update({ statusIntervalMs: 500, isLinkUp: false });
  await captureScreen('connect-searching');

  await app.simulator.update({ isLinkUp: true });
  await app.advance(4);
  await app.pressButton(t('connect.disconnect'));
  await captureScreen('connect-disconnected');

  await app.pressButton(t('connect.forget'));
  await captureScreen('connect-forget');
  await app.pressButton(t('common.actions.cancel'));

  await app.pressButton(t('connect.demo.title'));
  await app.pressButton(t('common.machines.bike'));
  await app.advance(1);
  await captureScreen('connect-demo');

  await app.pressButton(t('connect.trouble'));
  await app.pressButton(t('help.showDetails'));
  await captureScreen('help-events');

  await app.pressButton(t('common.actions.back'));
  await app.simulator.startRowing();
  await app.advance(5);
  await captureScreen('connect-workout-running');
});
