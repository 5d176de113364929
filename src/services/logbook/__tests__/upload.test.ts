import { buildDetail } from '../../../../test/builders';
import {
  createSignedInHarness,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import { getWorkout } from '../../../db/workouts';
import type { WorkoutData } from '../../../domain/workout';

let app: LogbookHarness;
const detail = buildDetail();
const listRemoteDetails = () => app.server.getResults().listDetails();

beforeEach(async () => {
  app = await createSignedInHarness();
});

describe('a finished workout', () => {
  it('reaches the logbook with its splits and samples', async () => {
    await app.storeWorkouts(detail);

    expect(listRemoteDetails()).toEqual([detail]);
    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('is not downloaded back', async () => {
    await app.storeWorkouts(detail);

    expect(app.server.countRequests('getResult')).toBe(0);
  });

  it('sends a long series in parts', async () => {
    const longDetail = buildDetail({ totalTimeTenths: 45_000, distanceM: 18_000 });
    await app.storeWorkouts(longDetail);

    expect(app.server.countRequests('uploadStrokes')).toBe(3);
    expect(listRemoteDetails()).toEqual([longDetail]);
  });

  it('is uploaded if it was interrupted', async () => {
    await app.storeWorkouts(buildDetail({ state: 'interrupted' }));

    expect(listRemoteDetails()).toHaveLength(1);
  });

  it('is uploaded when its recording ends, and not before', async () => {
    await app.storeWorkouts({ ...detail, workout: { ...detail.workout, state: 'recording' } });
    expect(app.server.requests).toEqual([]);

    await app.storeWorkouts(detail);
    expect(listRemoteDetails()).toEqual([detail]);
  });
});

it('never sends a demo workout, even on request', async () => {
  const demo = buildDetail({ kind: 'demo' });
  await app.storeWorkouts(demo);
  await app.runAction(app.logbook.syncWorkout(demo.workout.id));
  await app.runAction(app.logbook.uploadLocalWorkouts());

  expect(listRemoteDetails()).toEqual([]);
  expect(await app.getSyncState(demo)).toBe('never');
});

describe('the UUID as the idempotency key', () => {
  it.each([
    ['the reply to the creation is lost', 'createResult', 'dropReply'],
    ['the stroke upload fails', 'uploadStrokes', 'dropRequest'],
    ['the reply to the stroke upload is lost', 'uploadStrokes', 'dropReply'],
  ] as const)('gives one complete, synced result when %s', async (_, method, fault) => {
    app.server.failNextRequest(method, fault);
    await app.storeWorkouts(detail);
    expect(await app.getSyncState(detail)).toBe('pending');

    await app.clock.advance(30_000);
    expect(listRemoteDetails()).toEqual([detail]);
    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('marks an unchanged, synced workout as a duplicate on Sync now', async () => {
    await app.storeWorkouts(detail);
    await app.runAction(app.logbook.syncWorkout(detail.workout.id));

    expect(await app.getSyncState(detail)).toBe('duplicate');
    expect(listRemoteDetails()).toHaveLength(1);
  });

  it('uploads a workout again on Sync now if it was deleted on the server', async () => {
    await app.storeWorkouts(detail);
    const stored = await getWorkout(app.database, detail.workout.id);
    app.server.getResults().deleteResult(stored!.remoteId!);
    await app.runAction(app.logbook.syncWorkout(detail.workout.id));

    expect(listRemoteDetails()).toEqual([detail]);
    expect(await app.getSyncState(detail)).toBe('synced');
  });
});

describe('a lookup match with another UUID', () => {
  it('makes the workout a duplicate that is linked to the match', async () => {
    const results = app.server.getResults();
    const remoteId = results.storeDetail(buildDetail());
    app.server.switches.matchingRecord = results.getResult(remoteId);
    results.deleteResult(remoteId);
    await app.storeWorkouts(detail);

    expect(await getWorkout(app.database, detail.workout.id)).toMatchObject({
      syncState: 'duplicate',
      remoteId,
    });
    expect(app.server.countRequests('createResult')).toBe(0);
  });

  it('is not edited when the duplicate is renamed', async () => {
    const original = buildDetail({ name: 'Original' });
    await app.storeWorkouts(original);
    await app.storeWorkouts(detail);
    await app.renameWorkout(detail, 'Copy');

    expect(listRemoteDetails()).toEqual([original]);
  });

  it.each<[string, Partial<WorkoutData>, string]>([
    ['60 s later', { startedAt: '2026-07-15T09:01:00.000Z' }, 'duplicate'],
    ['61 s later', { startedAt: '2026-07-15T09:01:01.000Z' }, 'synced'],
    [
      'with only a date',
      { startedAt: '2026-07-15T00:00:00.000Z', hasTimeOfDay: false },
      'duplicate',
    ],
    ['1 m and 1 s longer', { distanceM: 2001, totalTimeTenths: 4810 }, 'duplicate'],
    ['2 m longer', { distanceM: 2002 }, 'synced'],
    ['on another machine', { machineType: 'ski' }, 'synced'],
  ])('decides on an equal piece %s', async (_, overrides, expectedState) => {
    const other = buildDetail(overrides);
    await app.storeWorkouts(detail);
    await app.storeWorkouts(other);

    expect(await app.getSyncState(other)).toBe(expectedState);
  });

  it('uploads both 30:00 pieces of 7076 m and 7077 m that are six hours apart', async () => {
    const totalTimeTenths = 18_000;
    await app.storeWorkouts(
      buildDetail({ totalTimeTenths, distanceM: 7076, startedAt: '2026-07-15T07:00:00.000Z' }),
      buildDetail({ totalTimeTenths, distanceM: 7077, startedAt: '2026-07-15T13:00:00.000Z' }),
    );

    expect(listRemoteDetails()).toHaveLength(2);
  });
});

describe('a changed workout', () => {
  it('is uploaded again after a rename', async () => {
    await app.storeWorkouts(detail);
    await app.renameWorkout(detail, 'Morning row');

    expect(listRemoteDetails().map(({ workout }) => workout.name)).toEqual(['Morning row']);
    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('does not send its samples again after a rename', async () => {
    await app.storeWorkouts(detail);
    await app.renameWorkout(detail, 'Morning row');

    expect(app.server.countRequests('uploadStrokes')).toBe(1);
  });

  it('is linked without an upload at a sign-in that follows a rename', async () => {
    await app.storeWorkouts(detail);
    await app.renameWorkout(detail, 'Morning row');
    await app.runAction(app.logbook.signOut());
    await app.runAction(app.logbook.signIn());

    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('is uploaded again under its UUID after it was reopened', async () => {
    const { id } = detail.workout;
    const updatedAt = '2026-07-15T09:20:00.000Z';
    const longer = buildDetail({ id, updatedAt, totalTimeTenths: 7200, distanceM: 3000 });
    await app.storeWorkouts(detail);
    await app.storeWorkouts({ ...detail, workout: { ...detail.workout, state: 'recording' } });
    await app.storeWorkouts(longer);

    expect(listRemoteDetails()).toEqual([longer]);
  });

  it('is uploaded again after an import added samples', async () => {
    const detailed = buildDetail({ id: detail.workout.id, updatedAt: '2026-07-16T00:00:00.000Z' });
    await app.storeWorkouts({ ...detail, samples: [] });
    await app.storeWorkouts(detailed);

    expect(listRemoteDetails()).toEqual([detailed]);
  });

  it('is uploaded again after an import changed its samples but not their number', async () => {
    const imported = buildDetail({ source: 'strokeCsv' });
    const updatedAt = '2026-07-16T00:00:00.000Z';
    const realigned = buildDetail({ ...imported.workout, updatedAt, distanceM: 2005 });
    await app.storeWorkouts(imported);
    await app.storeWorkouts(realigned);

    expect(listRemoteDetails()).toEqual([realigned]);
  });

  it('keeps a rename that was made during its upload', async () => {
    app.server.switches.delayMs = 1000;
    await app.storeWorkouts(detail);
    await app.renameWorkout(detail, 'Renamed in flight');
    await app.clock.advance(10_000);

    expect(listRemoteDetails()[0].workout.name).toBe('Renamed in flight');
  });
});
