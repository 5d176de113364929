import { buildDetail } from '../../../../test/builders';
import {
  buildDailyDetails,
  createLogbookHarness,
  createSignedInHarness,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import { getLogbookAccount } from '../../../db/logbookAccount';
import { deleteWorkout } from '../../../db/workouts';
import { ApiError } from '../ApiClient';

let app: LogbookHarness;
const detail = buildDetail();

function buildRenamed(name: string, updatedAt = '2026-07-15T10:00:00.000Z') {
  return { ...detail, workout: { ...detail.workout, name, updatedAt } };
}

describe('a new phone', () => {
  const history = buildDailyDetails(10);

  async function beginSlowRestore() {
    app.server.switches.delayMs = 1000;
    void app.logbook.signIn();
    await app.clock.advance(10_500);
  }

  beforeEach(async () => {
    app = await createLogbookHarness();
    history.forEach(app.server.getResults().storeDetail);
  });

  it('gets every workout back at sign-in', async () => {
    await app.runAction(app.logbook.signIn());

    expect(await app.listDetails()).toEqual(history);
  });

  it('uploads none of the downloaded workouts', async () => {
    await app.runAction(app.logbook.signIn());

    expect(app.server.countRequests('findResults')).toBe(0);
  });

  it('waits for Restore if auto-sync is off', async () => {
    await app.settings.update({ autoSync: false });
    await app.runAction(app.logbook.signIn());
    expect(await app.listDetails()).toEqual([]);

    await app.runAction(app.logbook.startRestore());
    expect(await app.listDetails()).toEqual(history);
  });

  it('knows the total during the restore', async () => {
    await beginSlowRestore();

    expect(await getLogbookAccount(app.database)).toMatchObject({
      restoreStatus: 'running',
      restoreTotalCount: 10,
    });
  });

  it('resumes after a restart with only the missing workouts', async () => {
    await beginSlowRestore();
    expect(await app.listDetails()).toHaveLength(5);
    app.server.switches.delayMs = 0;
    app.server.requests.length = 0;
    await app.relaunch();

    expect(await app.listDetails()).toEqual(history);
    expect(app.server.countRequests('getResult')).toBe(5);
  });

  it('downloads nothing more while the restore is paused', async () => {
    await beginSlowRestore();
    await app.logbook.setRestorePaused(true);
    await app.clock.advance(60_000);
    expect(await app.listDetails()).toHaveLength(6);

    await app.logbook.setRestorePaused(false);
    await app.clock.advance(60_000);
    expect(await app.listDetails()).toEqual(history);
  });

  it('skips and counts a result that fails validation', async () => {
    app.server.getResults().storeDetail({ ...detail, samples: [{ ...detail.samples[0], hr: -1 }] });
    await app.runAction(app.logbook.signIn());

    expect(await app.listDetails()).toEqual(history);
    expect(await getLogbookAccount(app.database)).toMatchObject({ invalidResultCount: 1 });
  });

  describe('with one result whose download keeps failing', () => {
    let isFailing: boolean;

    beforeEach(async () => {
      isFailing = true;
      const failingId = app.server.getResults().storeDetail(history[0]);
      const { getResult } = app.server.client;
      app.server.client.getResult = (token, id) =>
        isFailing && id === failingId
          ? Promise.reject(new ApiError('server'))
          : getResult(token, id);
      await app.runAction(app.logbook.signIn());
      await app.clock.advance(30_000);
    });

    it('gets the other workouts', async () => {
      expect(await app.listDetails()).toEqual(history.slice(1));
    });

    it('does not report the restore as finished', async () => {
      expect(await getLogbookAccount(app.database)).toMatchObject({ restoreStatus: 'running' });
    });

    it('gets that result after a restart, once its download succeeds', async () => {
      isFailing = false;
      await app.relaunch();

      expect(await app.listDetails()).toEqual(history);
    });

    it('finishes the restore once its download succeeds', async () => {
      isFailing = false;
      await app.clock.advance(600_000);

      expect(await getLogbookAccount(app.database)).toMatchObject({ restoreStatus: 'idle' });
    });
  });

  it('links the same piece under another UUID instead of adding it', async () => {
    const imported = buildDailyDetails(1)[0];
    await app.storeWorkouts(imported);
    await app.runAction(app.logbook.signIn());

    expect(await app.listDetails()).toHaveLength(10);
    expect(await app.getSyncState(imported)).toBe('duplicate');
  });
});

describe('a signed-in phone', () => {
  beforeEach(async () => {
    app = await createSignedInHarness();
  });

  it('receives a workout from another phone', async () => {
    await app.uploadFromOtherPhone(detail);

    expect(await app.listDetails()).toEqual([detail]);
    expect(await app.getSyncState(detail)).toBe('synced');
  });

  it('receives samples that arrive after their workout', async () => {
    await app.uploadFromOtherPhone({ ...detail, samples: [] });
    await app.uploadFromOtherPhone(detail);

    expect(await app.listDetails()).toEqual([detail]);
  });

  it('catches up after being offline', async () => {
    await app.setOnline(false);
    await app.uploadFromOtherPhone(detail);
    await app.setOnline(true);

    expect(await app.listDetails()).toEqual([detail]);
  });

  it('reconnects a socket that failed', async () => {
    app.server.failNextRequest('watchChanges', 'dropRequest');
    await app.relaunch();
    await app.uploadFromOtherPhone(detail);
    await app.clock.advance(1000);

    expect(await app.listDetails()).toEqual([detail]);
  });

  it('receives a rename from another phone', async () => {
    await app.storeWorkouts(detail);
    await app.uploadFromOtherPhone(buildRenamed('From the tablet'));

    expect(await app.listDetails()).toEqual([buildRenamed('From the tablet')]);
  });

  it('keeps the later of two renames', async () => {
    await app.storeWorkouts(detail);
    await app.setOnline(false);
    await app.uploadFromOtherPhone(buildRenamed('Earlier'));
    await app.renameWorkout(detail, 'Later');
    await app.setOnline(true);

    const details = [...(await app.listDetails()), ...app.server.getResults().listDetails()];
    expect(details.map(stored => stored?.workout.name)).toEqual(['Later', 'Later']);
  });

  it('keeps and uploads its samples if another phone renamed the workout before they arrived', async () => {
    app.server.failNextRequest('uploadStrokes', 'dropRequest');
    await app.storeWorkouts(detail);
    await app.uploadFromOtherPhone({ ...buildRenamed('Renamed'), samples: [] });

    expect(await app.listDetails()).toEqual([buildRenamed('Renamed')]);
    expect(app.server.getResults().listDetails()).toEqual([buildRenamed('Renamed')]);
  });

  it('keeps a workout that was deleted on the server', async () => {
    app.server.getResults().deleteResult(await app.uploadFromOtherPhone(detail));
    await app.runAction(app.logbook.startRestore());

    expect(await app.listDetails()).toEqual([detail]);
  });

  describe('on which a synced workout was deleted', () => {
    beforeEach(async () => {
      await app.storeWorkouts(detail);
      await app.runAction(deleteWorkout(app.database, detail.workout.id));
    });

    it('leaves it in the logbook', () => {
      expect(app.server.getResults().listDetails()).toEqual([detail]);
    });

    it('does not download it when it changes', async () => {
      await app.uploadFromOtherPhone(buildRenamed('Renamed'));

      expect(await app.listDetails()).toEqual([]);
    });

    it('does not download it at the next sign-in', async () => {
      await app.runAction(app.logbook.signOut());
      await app.runAction(app.logbook.signIn());

      expect(await app.listDetails()).toEqual([]);
    });

    it('gets it back with Restore', async () => {
      await app.runAction(app.logbook.startRestore());

      expect(await app.listDetails()).toEqual([detail]);
    });
  });
});
