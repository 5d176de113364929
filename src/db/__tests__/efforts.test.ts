import { buildDetail } from '../../../test/builders';
import { createSeededDatabase } from '../../../test/createSeededDatabase';
import { getBestEffort, listBestEfforts, listBestWorkoutIds, listWorkoutBests } from '../efforts';
import { deleteWorkout } from '../workouts';

const REAL_ROWER = { machineType: 'rower', isDemo: false };

describe('personal bests', () => {
  const slower = buildDetail({ totalTimeTenths: 4800 });
  const faster = buildDetail({ totalTimeTenths: 4500, startedAt: '2026-07-20T09:00:00.000Z' });

  it('has one best for each length that was rowed', async () => {
    const bests = await listBestEfforts(await createSeededDatabase(slower, faster), REAL_ROWER);
    expect(bests.map(best => [best.lengthId, best.workoutId])).toEqual(
      ['100m', '500m', '1000m', '2000m', '1min', '4min'].map(id => [id, faster.workout.id]),
    );
  });

  it('falls back to the second best when the best is deleted', async () => {
    const database = await createSeededDatabase(slower, faster);
    await deleteWorkout(database, faster.workout.id);
    expect((await getBestEffort(database, 'rower', '2000m')).timeTenths).toBe(4800);
  });

  it('ignores a faster demo workout', async () => {
    const database = await createSeededDatabase(
      slower,
      buildDetail({ totalTimeTenths: 4000, kind: 'demo' }),
    );
    expect((await getBestEffort(database, 'rower', '2000m')).timeTenths).toBe(4800);
  });

  it('does not tag a first workout whose only bests are stretches', async () => {
    const database = await createSeededDatabase(buildDetail({ distanceM: 1900 }));
    expect(await listBestWorkoutIds(database)).toEqual([]);
  });

  it('gives the runner-up with each best of a workout', async () => {
    const bests = await listWorkoutBests(
      await createSeededDatabase(slower, faster),
      faster.workout,
    );
    expect(bests.find(best => best.effort.lengthId === '2000m').runnerUp.timeTenths).toBe(4800);
  });
});
