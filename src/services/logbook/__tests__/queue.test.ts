import { buildDetail } from '../../../../test/builders';
import {
  buildDailyDetails,
  createSignedInHarness,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import { countSyncStates, getSyncFailure } from '../../../db/syncQueue';
import { deleteWorkout } from '../../../db/workouts';
import { ApiError } from '../ApiClient';

let app: LogbookHarness;
const detail = buildDetail();

function listLookupTimesSeconds() {
  return app.server.requests
    .filter(({ method }) => method === 'findResults')
    .map(({ timeMs }) => timeMs / 1000);
}

beforeEach(async () => {
  app = await createSignedInHarness();
});

describe('without a connection', () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await app.storeWorkouts(detail);
  });

  it('keeps the workout pending and sends nothing', async () => {
    await app.clock.advance(3_600_000);

    expect(await app.getSyncState(detail)).toBe('pending');
    expect(app.server.requests).toEqual([]);
  });

  it('uploads as soon as the connection returns', async () => {
    await app.setOnline(true);

    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('resumes after a restart', async () => {
    app.server.switches.isOffline = false;
    await app.relaunch();

    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('does not upload a workout that was deleted meanwhile', async () => {
    await deleteWorkout(app.database, detail.workout.id);
    await app.setOnline(true);

    expect(app.server.getResults().listDetails()).toEqual([]);
  });
});

describe('backoff', () => {
  it('retries after 30 s, 2 min and 10 min, and then every 10 min', async () => {
    app.server.switches.getFault = method => (method === 'findResults' ? 'dropRequest' : null);
    await app.storeWorkouts(detail);
    await app.clock.advance(2_000_000);

    expect(listLookupTimesSeconds()).toEqual([0, 30, 150, 750, 1350, 1950]);
  });

  it('begins when a request times out', async () => {
    app.server.switches.delayMs = 20_000;
    await app.storeWorkouts(detail);
    await app.clock.advance(50_000);

    expect(listLookupTimesSeconds()).toEqual([0, 45]);
  });

  it('is not cut short by the writes of a recording', async () => {
    app.server.switches.isOffline = true;
    await app.storeWorkouts(detail);
    const recording = buildDetail({ state: 'recording' });
    for (let second = 0; second < 20; second++) {
      await app.storeWorkouts(recording);
      await app.clock.advance(1000);
    }

    expect(listLookupTimesSeconds()).toEqual([0]);
  });

  it('costs one request per retry, however long the queue is', async () => {
    app.server.switches.isOffline = true;
    await app.storeWorkouts(...buildDailyDetails(50));
    await app.clock.advance(30_000);

    expect(listLookupTimesSeconds()).toEqual([0, 30]);
  });

  it('lets other workouts pass one that the server fails on', async () => {
    const [older, newer] = buildDailyDetails(2);
    const { createResult } = app.server.client;
    app.server.client.createResult = (token, upload) =>
      upload.workout.id === newer.workout.id
        ? Promise.reject(new ApiError('server'))
        : createResult(token, upload);
    await app.storeWorkouts(older, newer);
    await app.clock.advance(30_000);

    expect(await countSyncStates(app.database)).toMatchObject({ synced: 1, pending: 1 });
  });
});

describe('a workout that the server rejects', () => {
  const [older, newer] = buildDailyDetails(2);

  beforeEach(async () => {
    app.server.failNextRequest('createResult', new ApiError('rejected', 'workout.name: too long'));
    await app.storeWorkouts(older, newer);
  });

  it('fails with its reason', async () => {
    expect(await getSyncFailure(app.database, newer.workout.id)).toEqual({
      reason: 'rejected',
      detail: 'workout.name: too long',
    });
  });

  it('does not block the queue', async () => {
    expect(await app.getSyncState(older)).toBe('synced');
  });

  it('is not retried by itself', async () => {
    await app.clock.advance(3_600_000);

    expect(await app.getSyncState(newer)).toBe('failed');
  });

  it('is retried on Sync now', async () => {
    await app.runAction(app.logbook.syncQueue());

    expect(await app.getSyncState(newer)).toBe('synced');
  });
});

describe('with auto-sync off', () => {
  beforeEach(async () => {
    await app.runAction(app.settings.update({ autoSync: false }));
    await app.storeWorkouts(detail);
  });

  it('sends nothing', async () => {
    await app.relaunch();

    expect(await app.getSyncState(detail)).toBe('local');
    expect(app.server.requests).toEqual([]);
  });

  it('uploads only the chosen workout on its Sync now', async () => {
    await app.storeWorkouts(...buildDailyDetails(2));
    await app.runAction(app.logbook.syncWorkout(detail.workout.id));

    expect(app.server.getResults().listDetails()).toEqual([detail]);
  });

  it('uploads the held workouts on Sync now', async () => {
    await app.runAction(app.logbook.syncQueue());

    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('uploads the held workouts when it is switched on', async () => {
    await app.runAction(app.settings.update({ autoSync: true }));

    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('no longer shows a workout as synced once it is renamed', async () => {
    await app.runAction(app.logbook.syncQueue());
    await app.renameWorkout(detail, 'Renamed');

    expect(await app.getSyncState(detail)).toBe('local');
  });
});

describe('a 401', () => {
  it('causes one refresh for the upload, the download and the socket together', async () => {
    await app.setOnline(false);
    await app.storeWorkouts(detail);
    app.server.expireAccessTokens();
    await app.setOnline(true);

    expect(app.server.countRequests('requestTokens')).toBe(1);
    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('leaves the workout pending if the refresh fails with a network error', async () => {
    app.server.expireAccessTokens();
    app.server.failNextRequest('requestTokens', 'dropReply');
    await app.storeWorkouts(detail);

    expect(await app.getSyncState(detail)).toBe('pending');
    expect(app.logbook.getState().isSignInExpired).toBe(false);
  });
});

describe('a refused refresh', () => {
  beforeEach(async () => {
    app.server.switches.isUnauthorized = true;
    await app.storeWorkouts(detail);
  });

  it('fails the workout', async () => {
    expect(await getSyncFailure(app.database, detail.workout.id)).toMatchObject({
      reason: 'signInExpired',
    });
  });

  it('asks for a sign-in', () => {
    expect(app.logbook.getState().isSignInExpired).toBe(true);
  });

  it('still asks for a sign-in after a restart', async () => {
    await app.relaunch();

    expect(app.logbook.getState().isSignInExpired).toBe(true);
  });

  it('sends nothing after a restart', async () => {
    app.server.requests.length = 0;
    await app.relaunch();

    expect(app.server.requests).toEqual([]);
  });

  it('uploads the failed workouts after a sign-in, also those that were finished meanwhile', async () => {
    await app.storeWorkouts(...buildDailyDetails(1));
    app.server.switches.isUnauthorized = false;
    await app.runAction(app.logbook.signIn());

    expect(await countSyncStates(app.database)).toMatchObject({ synced: 2, failed: 0 });
  });
});
