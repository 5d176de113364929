import { buildDetail } from '../builders';
import type { LiveDriver } from './LiveDriver';
import { expect, test } from './logbook/fixtures';
import type { LogbookDriver } from './logbook/LogbookDriver';

const NEW_PASSWORD = 'a long new password';

/** Rows for a minute on the simulated monitor; starts on Home and ends on Summary. */
async function rowWorkout(live: LiveDriver) {
  await live.connect();
  await live.row(60);
  await live.endWorkout();
}

function getSyncCard({ page }: LogbookDriver) {
  return page.getByRole('group', { name: 'Logbook' });
}

/** Launches the app with one workout, uploads it and opens its Summary. */
async function openSyncedWorkout(phone: LogbookDriver, email: string) {
  const detail = buildDetail({ name: 'Morning row' });
  await phone.app.launch({ workouts: [detail] });
  await phone.signIn(email);
  await phone.pressButton('Upload');
  await phone.returnToHome();
  await phone.pressButton('History');
  await phone.pressButton('Morning row');
  await expect(getSyncCard(phone)).toContainText('Synced');
  return detail;
}

test('acceptance check 10: a workout finished offline is pending, and synced once online', async ({
  app,
  context,
  live,
  phone,
  server,
}) => {
  await app.launch();
  await phone.signIn(server.takeEmptyAccount());
  await phone.returnToHome();
  await context.setOffline(true);
  await rowWorkout(live);
  await expect(getSyncCard(phone)).toContainText('Waiting');
  expect(await phone.listSyncStates()).toEqual(['pending']);

  await context.setOffline(false);

  await expect(getSyncCard(phone)).toContainText('Synced');
  expect(await phone.listRemoteDetails()).toEqual(await phone.listLocalDetails());
});

test('acceptance check 11: syncing a workout again marks it duplicate and adds no record', async ({
  phone,
  server,
}) => {
  const detail = await openSyncedWorkout(phone, server.takeEmptyAccount());

  await phone.pressButton('Sync now');

  await expect(getSyncCard(phone)).toContainText('Already in your logbook');
  expect(await phone.listSyncStates()).toEqual(['duplicate']);
  expect(await phone.listRemoteDetails()).toEqual([detail]);
});

test('a new account restores its workout on an empty phone', async ({
  app,
  live,
  phone,
  otherPhone,
  server,
}) => {
  const email = `new-${server.takeEmptyAccount()}`;
  await app.launch();
  await phone.openScreen();
  await phone.enterAddress();
  const browserPage = await phone.openSignInPage();
  await browserPage.getByRole('link', { name: 'Create an account' }).click();
  await browserPage.getByLabel('Email', { exact: true }).fill(email);
  await browserPage.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await browserPage.getByRole('button', { name: 'Create account' }).click();
  await expect.poll(() => server.findMailLink(email), { timeout: 60_000 }).toBeDefined();
  await browserPage.goto((await server.findMailLink(email))!);
  await browserPage.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await browserPage.getByRole('button', { name: 'Confirm and sign in' }).click();
  await phone.grantConsent(browserPage, email);
  await phone.returnToHome();
  await rowWorkout(live);
  await expect(getSyncCard(phone)).toContainText('Synced');

  await otherPhone.signIn(email, NEW_PASSWORD);

  await expect.poll(() => otherPhone.listSyncStates()).toEqual(['synced']);
  const [original] = await phone.listLocalDetails();
  expect(original?.samples.length).toBeGreaterThan(50);
  expect(await otherPhone.listLocalDetails()).toEqual([original]);
});

test('a workout from another phone appears in History by itself', async ({
  app,
  page,
  phone,
  otherPhone,
  server,
}) => {
  const email = server.takeEmptyAccount();
  await app.launch();
  await phone.signIn(email);
  await phone.returnToHome();
  await phone.pressButton('History');
  await otherPhone.app.launch({ workouts: [buildDetail({ name: 'From the boathouse' })] });
  await otherPhone.signIn(email);

  await otherPhone.pressButton('Upload');

  await expect(page.getByText('From the boathouse')).toBeVisible();
});

test('Restore brings back a workout that was deleted on the phone', async ({
  app,
  phone,
  server,
}) => {
  const detail = await openSyncedWorkout(phone, server.takeEmptyAccount());
  await phone.pressButton('More actions');
  await phone.pressButton('Delete');
  await phone.pressButton('Delete');
  await expect.poll(() => phone.listSyncStates()).toEqual([]);

  await app.restart();
  await phone.openScreen();
  await phone.pressButton('Restore');
  await phone.pressButton('Restore');

  await expect.poll(() => phone.listLocalDetails()).toEqual([detail]);
});

test('an expired access token is refreshed without the user', async ({
  app,
  page,
  phone,
  server,
}) => {
  await app.launch({ workouts: [buildDetail()] });
  await phone.signIn(server.takeEmptyAccount());
  const refresh = page.waitForResponse(`${server.url}/oauth/token`, { timeout: 120_000 });
  await app.advance(16 * 60);

  await phone.pressButton('Upload');

  expect((await refresh).status()).toBe(200);
  await expect.poll(() => phone.listSyncStates()).toEqual(['synced']);
});

test('a sign-in that was revoked on the server is asked for again', async ({
  app,
  page,
  phone,
  server,
}) => {
  const email = server.takeEmptyAccount();
  await app.launch({ workouts: [buildDetail()] });
  await phone.signIn(email);
  await phone.revokeSignIn();
  await phone.pressButton('Upload');
  await expect(page.getByRole('status').getByText('Your sign-in has expired')).toBeVisible();
  await expect.poll(() => phone.listSyncStates()).toEqual(['failed']);

  await phone.grantConsent(await phone.openSignInPage('Sign in again'), email);

  await expect.poll(() => phone.listSyncStates()).toEqual(['synced']);
});

test('the app sends nothing to the server before Sign in is pressed', async ({
  app,
  page,
  phone,
  server,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));
  await app.launch({ workouts: [buildDetail()] });
  await phone.openScreen();
  await phone.enterAddress();
  await expect(page.getByText(server.url)).toBeVisible();
  await app.restart();
  await app.advance(60);

  expect(requestedUrls.filter(url => url.includes(new URL(server.url).host))).toEqual([]);
});
