import { buildDetail } from '../../../test/builders';
import { createSeededDatabase } from '../../../test/createSeededDatabase';
import { listDayVolumes, listMonthVolumes } from '../volumes';
import { buildReplaceDetail } from '../workoutDetails';
import { deleteWorkout } from '../workouts';

const REAL_ROWER = { machineType: 'rower', isDemo: false };

describe('volumes', () => {
  it('includes rest distance in a month', async () => {
    const database = await createSeededDatabase(buildDetail({ restDistanceM: 246 }), buildDetail());
    expect(await listMonthVolumes(database, REAL_ROWER)).toEqual([
      { startDate: '2026-07-01', workoutCount: 2, distanceM: 4246, timeTenths: 9600 },
    ]);
  });

  it('files a workout under the month of its own time zone', async () => {
    const database = await createSeededDatabase(
      buildDetail({ startedAt: '2026-08-01T02:00:00.000Z', utcOffsetMinutes: -420 }),
    );
    expect((await listMonthVolumes(database, REAL_ROWER))[0].startDate).toBe('2026-07-01');
  });

  it('counts a replaced workout once', async () => {
    const original = buildDetail();
    const database = await createSeededDatabase(original);
    await database.executeBatch(
      buildReplaceDetail(buildDetail({ id: original.workout.id, distanceM: 2100 })),
    );
    expect(await listMonthVolumes(database, REAL_ROWER)).toMatchObject([
      { workoutCount: 1, distanceM: 2100 },
    ]);
  });

  it('drops a month whose last workout is deleted', async () => {
    const detail = buildDetail();
    const database = await createSeededDatabase(detail);
    await deleteWorkout(database, detail.workout.id);
    expect(await listMonthVolumes(database, REAL_ROWER)).toEqual([]);
  });

  it('sums the zones of a day without its demo workouts', async () => {
    const zoneSeconds = [0, 10, 20, 30, 0, 0, 5];
    const database = await createSeededDatabase(
      buildDetail({ zoneSeconds }),
      buildDetail({ zoneSeconds }),
      buildDetail({ zoneSeconds, kind: 'demo' }),
    );
    const range = { period: 'week', count: 1, lastDate: '2026-07-15', firstWeekday: 1 };
    const [day] = await listDayVolumes(database, REAL_ROWER, range);
    expect(day.zoneSeconds).toEqual([0, 20, 40, 60, 0, 0, 10]);
  });
});
