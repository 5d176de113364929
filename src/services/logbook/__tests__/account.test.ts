import { buildDetail } from '../../../../test/builders';
import {
  buildDailyDetails,
  createLogbookHarness,
  SERVER_URL,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import { getLogbookAccount } from '../../../db/logbookAccount';
import { getWorkout } from '../../../db/workouts';
import { waitFor } from '../../platform/Clock';
import { computeCodeChallenge } from '../authorization';
import { CREDENTIALS_KEY } from '../credentials';

const OTHER_SERVER_URL = 'https://other.example.org';
const UNLINKED = { syncState: 'local', remoteId: null };

let app: LogbookHarness;
const detail = buildDetail();
const signIn = () => app.runAction(app.logbook.signIn());
const readStoredCredentials = () => app.services.secretStore.getItem(CREDENTIALS_KEY);
const getStoredWorkout = () => getWorkout(app.database, detail.workout.id);

beforeEach(async () => {
  app = await createLogbookHarness();
});

it('makes no request before the sign-in', async () => {
  await app.runAction(app.logbook.setServerUrl(OTHER_SERVER_URL));
  await app.storeWorkouts(detail);
  await app.relaunch();
  await app.clock.advance(3_600_000);

  expect(app.server.requests).toEqual([]);
});

describe('signing in', () => {
  it('computes the code challenge of the example in RFC 7636', () => {
    expect(computeCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
      'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    );
  });

  it('lasts across a restart', async () => {
    await signIn();
    await app.relaunch();

    expect(app.logbook.getState()).toMatchObject({
      identity: { serverUrl: SERVER_URL, email: 'athlete1@example.org' },
      isSignInExpired: false,
    });
  });

  it('does not redeem a code that comes with a foreign state', async () => {
    app.server.authBrowser.authorize = async () => 'app.splitline:/oauth/callback?code=a&state=b';
    await signIn();

    expect(app.logbook.getState()).toMatchObject({ identity: null, signInProblem: 'failed' });
    expect(app.server.countRequests('requestTokens')).toBe(0);
  });

  it.each([
    ['dismisses the browser', async () => null],
    [
      'declines',
      async (url: string) =>
        `a:/b?error=access_denied&state=${new URL(url).searchParams.get('state')}`,
    ],
  ])('reports no problem if the user %s', async (_, authorize) => {
    app.server.authBrowser.authorize = authorize;
    await signIn();

    expect(app.logbook.getState()).toMatchObject({
      identity: null,
      isSigningIn: false,
      signInProblem: null,
    });
  });

  it('reports an unreachable server', async () => {
    app.server.switches.isOffline = true;
    await signIn();

    expect(app.logbook.getState().signInProblem).toBe('unreachable');
  });

  it('reports an address that has no logbook', async () => {
    app.server.client.identifyServer = async () => false;
    await signIn();

    expect(app.logbook.getState().signInProblem).toBe('notLogbook');
  });

  it('is abandoned if the address changes meanwhile', async () => {
    app.server.switches.delayMs = 1000;
    void app.logbook.signIn();
    await app.logbook.setServerUrl(OTHER_SERVER_URL);
    await app.clock.advance(10_000);

    expect(app.logbook.getState().identity).toBeNull();
    expect(await readStoredCredentials()).toBeNull();
  });

  it('is undone if the address changes while the tokens are being stored', async () => {
    const { secretStore } = app.services;
    const { setItem } = secretStore;
    secretStore.setItem = (key, value) => waitFor(app.clock, 1000).then(() => setItem(key, value));
    void app.logbook.signIn();
    await app.clock.advance(500);
    void app.logbook.setServerUrl(OTHER_SERVER_URL);
    await app.clock.advance(10_000);

    expect(app.logbook.getState()).toMatchObject({ serverUrl: OTHER_SERVER_URL, identity: null });
  });
});

describe('earlier workouts', () => {
  beforeEach(async () => {
    await app.storeWorkouts(detail);
    await signIn();
  });

  it('are not uploaded until the user answers', async () => {
    expect(await getLogbookAccount(app.database)).toMatchObject({ hasUploadQuestion: true });
    expect(await app.getSyncState(detail)).toBe('local');
  });

  it('are uploaded if the user agrees', async () => {
    await app.runAction(app.logbook.uploadLocalWorkouts());

    expect(app.server.getResults().listDetails()).toEqual([detail]);
  });

  it('stay on the phone if the user declines, even after a rename and Sync now', async () => {
    await app.runAction(app.logbook.declineUpload());
    await app.renameWorkout(detail, 'Private');
    await app.runAction(app.logbook.syncQueue());

    expect(app.server.getResults().listDetails()).toEqual([]);
  });
});

describe('with a synced workout', () => {
  beforeEach(async () => {
    await signIn();
    await app.storeWorkouts(detail);
  });

  it('signing out revokes the tokens', async () => {
    await app.runAction(app.logbook.signOut());

    expect(app.server.countRequests('revokeToken')).toBe(1);
  });

  it('signing out removes the tokens', async () => {
    await app.runAction(app.logbook.signOut());

    expect(await readStoredCredentials()).toBeNull();
  });

  it('signing out works offline, and keeps the workout without its remote id', async () => {
    await app.setOnline(false);
    await app.runAction(app.logbook.signOut());

    expect(await getStoredWorkout()).toMatchObject(UNLINKED);
  });

  it('an upload that finishes after signing out stores no remote id', async () => {
    app.server.switches.delayMs = 1000;
    await app.runAction(app.logbook.syncWorkout(detail.workout.id));
    await app.logbook.signOut();
    await app.clock.advance(10_000);

    expect(await getStoredWorkout()).toMatchObject(UNLINKED);
  });

  it('signing in again links the workout without uploading it', async () => {
    await app.runAction(app.logbook.signOut());
    app.server.requests.length = 0;
    await signIn();

    expect(await app.getSyncState(detail)).toBe('synced');
    expect(app.server.countRequests('findResults')).toBe(0);
  });

  it('another account takes over neither remote ids nor the queue', async () => {
    app.server.switches.isUnauthorized = true;
    await app.storeWorkouts(...buildDailyDetails(1));
    app.server.switches.isUnauthorized = false;
    app.server.userId = 2;
    await signIn();

    expect(await getStoredWorkout()).toMatchObject(UNLINKED);
    expect(app.server.getResults().listDetails()).toEqual([]);
  });

  it('another account with the same id, on a rebuilt server, takes over no remote id', async () => {
    app.server.client.getProfile = async () => ({ id: 1, email: 'other@example.org' });
    app.server.getResults().deleteResult((await getStoredWorkout())!.remoteId!);
    await signIn();

    expect(await getStoredWorkout()).toMatchObject(UNLINKED);
  });

  it('changing the address signs out without contacting the new one', async () => {
    await app.runAction(app.logbook.setServerUrl(OTHER_SERVER_URL));
    await app.relaunch();

    expect(app.logbook.getState()).toMatchObject({ serverUrl: OTHER_SERVER_URL, identity: null });
    expect(app.clientUrls).not.toContain(OTHER_SERVER_URL);
  });

  it('saving the same address in another spelling stays signed in', async () => {
    await app.runAction(app.logbook.setServerUrl('Logbook.Example.org/'));

    expect(app.logbook.getState().identity).not.toBeNull();
  });

  it('tokens that another address issued are not sent', async () => {
    const credentials = (await readStoredCredentials())!.replace(SERVER_URL, OTHER_SERVER_URL);
    await app.services.secretStore.setItem(CREDENTIALS_KEY, credentials);
    app.server.requests.length = 0;
    await app.relaunch();

    expect(app.server.requests).toEqual([]);
  });

  it('an unreadable keystore asks for a sign-in', async () => {
    app.services.secretStore.getItem = () => Promise.reject(new Error('Key invalidated'));
    await app.relaunch();

    expect(app.logbook.getState().isSignInExpired).toBe(true);
  });
});
