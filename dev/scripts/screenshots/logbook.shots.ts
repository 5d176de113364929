import type { Route } from '@playwright/test';
import { buildDetail } from '../../../test/builders';
import { expect, test } from '../../../test/e2e/logbook/fixtures';
import { HISTORY_ACCOUNT_EMAIL } from '../../../test/e2e/logbook/LogbookServer';

const RESULT_URL_PATTERN = /\/results\/[0-9a-f-]{36}$/;

async function fulfillWithJson(route: Route, status: number, json: object) {
  await route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

test('signing in', async ({ app, page, phone, server, t, captureScreen }) => {
  await app.launch({ sampleWorkoutCount: 12 });
  await phone.openScreen();
  await captureScreen('logbook-no-address');
  await phone.enterAddress('http://logbook.example.org');
  await captureScreen('logbook-bad-address');
  await page.getByRole('textbox').fill(server.url);
  await phone.pressButton(t('common.actions.save'));
  await captureScreen('logbook-signed-out');

  await page.route('**/health', route => route.abort(), { times: 1 });
  await phone.pressButton(t('logbook.signIn'));
  await expect(page.getByText(t('logbook.signInProblems.unreachable'))).toBeVisible();
  await captureScreen('logbook-sign-in-failed');

  const signInPage = await phone.openSignInPage();
  await captureScreen('logbook-signing-in');
  await phone.submitSignInPage(signInPage, server.takeEmptyAccount());
  await captureScreen('logbook-upload-question');
  await phone.pressButton(t('logbook.upload.decline'));
  await phone.pressButton(t('logbook.signOut'));
  await captureScreen('logbook-sign-out');
});

test('restoring', async ({ app, page, phone, t, captureScreen }) => {
  const heldRoutes: Route[] = [];
  let downloadCount = 0;
  await page.route(RESULT_URL_PATTERN, async route => {
    downloadCount++;
    if (downloadCount === 10) {
      heldRoutes.push(route);
    } else if (downloadCount === 12) {
      await fulfillWithJson(route, 200, {});
    } else {
      await route.continue();
    }
  });
  await app.launch();
  await phone.signIn(HISTORY_ACCOUNT_EMAIL);
  await expect.poll(() => heldRoutes.length, { timeout: 60_000 }).toBe(1);
  await captureScreen('logbook-restoring');
  await phone.pressButton(t('logbook.restore.pause'));
  await captureScreen('logbook-restore-paused');
  await heldRoutes[0].continue();
  await phone.pressButton(t('logbook.restore.resume'));
  await expect(page.getByText(t('logbook.restore.invalidHint'))).toBeVisible({ timeout: 60_000 });
  await captureScreen('logbook-restore-incomplete');
  await phone.pressButton(t('logbook.restore.title'));
  await captureScreen('logbook-restore-question');
  await phone.pressButton(t('logbook.restore.title'));
  await expect(page.getByText(t('logbook.restore.finished'))).toBeVisible();
  await expect(page.getByText(t('logbook.restore.finished'))).toBeHidden();
  await captureScreen('logbook-up-to-date');
  await page.getByRole('switch').click();
  await captureScreen('logbook-auto-sync-off');
});

test('sync problems', async ({ app, context, page, phone, server, t, captureScreen }) => {
  const name = 'Morning row';
  const message = 'workout.distanceM: Input should be less than or equal to 10000000';
  await app.launch({ workouts: [buildDetail({ name })] });
  await phone.signIn(server.takeEmptyAccount());
  await context.setOffline(true);
  await phone.pressButton(t('logbook.upload.confirm'));
  await captureScreen('logbook-offline');

  await page.route('**/results', route => route.abort());
  await context.setOffline(false);
  await expect(page.getByText(t('logbook.status.unreachable'))).toBeVisible();
  await captureScreen('logbook-retrying');

  await page.route('**/results', route => fulfillWithJson(route, 422, { message }));
  await phone.pressButton(t('logbook.syncNow'));
  await expect(page.getByText(t('logbook.status.rejected'))).toBeVisible();
  await captureScreen('logbook-rejected');

  await phone.returnToHome();
  await phone.pressButton(t('home.history'));
  await captureScreen('history-not-synced');
  await app.pressButton(name);
  await page.getByRole('button', { name: t('logbook.syncNow') }).scrollIntoViewIfNeeded();
  await captureScreen('summary-sync-rejected');

  await phone.revokeSignIn();
  await phone.pressButton(t('logbook.syncNow'));
  await expect(page.getByText(t('logbook.status.expired')).filter({ visible: true })).toBeVisible();
  await captureScreen('summary-sign-in-expired');
  await phone.returnToHome();
  await phone.openScreen();
  await captureScreen('logbook-sign-in-expired');
});
