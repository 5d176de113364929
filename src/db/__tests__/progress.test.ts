import { createMigratedDatabase } from '../../../dev/node/nodeDatabase';
import { buildDetail } from '../../../test/builders';
import { getBestEffort, listBestEfforts, listBestWorkoutIds, listWorkoutBests } from '../efforts';
import { listDayVolumes, listMonthVolumes } from '../volumes';
import { buildInsertDetail, buildReplaceDetail } from '../workoutDetails';
import { deleteWorkout } from '../workouts';

const REAL_ROWER = { machineType: 'rower', isDemo: false };

async function createDatabaseWith(...details) {
  const database = await createMigratedDatabase();
  await database.executeBatch(details.flatMap(buildInsertDetail));
  return database;
}

describe('personal bests', () => {
  const slower = buildDetail({ totalTimeTenths: 4800 });
  const faster = buildDetail({ totalTimeTenths: 4500, startedAt: '2026-07-20T09:00:00.000Z' });

  it('has one best for each length that was rowed', async () => {
    const bests = await listBestEfforts(await createDatabaseWith(slower, faster), REAL_ROWER);
    expect(bests.map(best => [best.lengthId, best.workoutId])).toEqual(
      ['100m', '500m', '1000m', '2000m', '1min', '4min'].map(id => [id, faster.workout.id]),
    );
  });

  it('falls back to the second best when the best is deleted', async () => {
    const database = await createDatabaseWith(slower, faster);
    await deleteWorkout(database, faster.workout.id);
    expect((await getBestEffort(database, 'rower', '2000m')).timeTenths).toBe(4800);
  });

  it('ignores a faster demo workout', async () => {
    const database = await createDatabaseWith(
      slower,
      buildDetail({ totalTimeTenths: 4000, kind: 'demo' }),
    );
    expect((await getBestEffort(database, 'rower', '2000m')).timeTenths).toBe(4800);
  });

  it('does not tag a first workout whose only bests are stretches', async () => {
    const database = await createDatabaseWith(buildDetail({ distanceM: 1900 }));
    expect(await listBestWorkoutIds(database)).toEqual([]);
  });

  it('gives the runner-up with each best of a workout', async () => {
    const bests = await listWorkoutBests(await createDatabaseWith(slower, faster), faster.workout);
    expect(bests.find(best => best.effort.lengthId === '2000m').runnerUp.timeTenths).toBe(4800);
  });
});

describe('volumes', () => {
  it('includes rest distance in a month', async () => {
    const database = await createDatabaseWith(buildDetail({ restDistanceM: 246 }), buildDetail());
    expect(await listMonthVolumes(database, REAL_ROWER)).toEqual([
      { startDate: '2026-07-01', workoutCount: 2, distanceM: 4246, timeTenths: 9600 },
    ]);
  });

  it('files a workout under the month of its own time zone', async () => {
    const database = await createDatabaseWith(
      buildDetail({ startedAt: '2026-08-01T02:00:00.000Z', utcOffsetMinutes: -420 }),
    );
    expect((await listMonthVolumes(database, REAL_ROWER))[0].startDate).toBe('2026-07-01');
  });

  it('counts a replaced workout once', async () => {
    const original = buildDetail();
    const database = await createDatabaseWith(original);
    await database.executeBatch(
      buildReplaceDetail(buildDetail({ id: original.workout.id, distanceM: 2100 })),
    );
    expect(await listMonthVolumes(database, REAL_ROWER)).toMatchObject([
      { workoutCount: 1, distanceM: 2100 },
    ]);
  });

  it('drops a month whose last workout is deleted', async () => {
    const detail = buildDetail();
    const database = await createDatabaseWith(detail);
    await deleteWorkout(database, detail.workout.id);
    expect(await listMonthVolumes(database, REAL_ROWER)).toEqual([]);
  });

  it('sums the zones of a day without its demo workouts', async () => {
    const zoneSeconds = [0, 10, 20, 30, 0, 0, 5];
    const database = await createDatabaseWith(
      buildDetail({ zoneSeconds }),
      buildDetail({ zoneSeconds }),
      buildDetail({ zoneSeconds, kind: 'demo' }),
    );
    const range = { period: 'week', count: 1, lastDate: '2026-07-15', firstWeekday: 1 };
    const [day] = await listDayVolumes(database, REAL_ROWER, range);
    expect(day.zoneSeconds).toEqual([0, 20, 40, 60, 0, 0, 10]);
  });
});
