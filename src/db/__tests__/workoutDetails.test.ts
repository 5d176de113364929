import { createMigratedDatabase } from '../../../dev/node/nodeDatabase';
import { buildDetail } from '../../../test/builders';
import { buildInsertDetail, buildReplaceDetail, getWorkoutDetail } from '../workoutDetails';
import { deleteWorkout } from '../workouts';

describe('workout details', () => {
  it('reads back exactly what was stored', async () => {
    const database = await createMigratedDatabase();
    const detail = buildDetail({ ghost: { distanceM: 2000, targetTimeTenths: 4700 }, avgHr: 150 });
    await database.executeBatch(buildInsertDetail(detail));
    expect(await getWorkoutDetail(database, detail.workout.id)).toEqual(detail);
  });

  it('leaves no old samples when a workout is replaced by a shorter one', async () => {
    const database = await createMigratedDatabase();
    const original = buildDetail();
    const shorter = buildDetail({ id: original.workout.id, totalTimeTenths: 1200, distanceM: 500 });
    await database.executeBatch(buildInsertDetail(original));
    await database.executeBatch(buildReplaceDetail(shorter));
    expect(await getWorkoutDetail(database, original.workout.id)).toEqual(shorter);
  });

  it('deletes the samples with their workout', async () => {
    const database = await createMigratedDatabase();
    const detail = buildDetail();
    await database.executeBatch(buildInsertDetail(detail));
    await deleteWorkout(database, detail.workout.id);
    expect(await database.executeQuery('SELECT * FROM samples')).toEqual([]);
  });

  it('stores nothing of a batch in which a statement fails', async () => {
    const database = await createMigratedDatabase();
    const detail = buildDetail();
    const batch = [...buildInsertDetail(detail), { sql: 'INSERT INTO splits DEFAULT VALUES' }];
    await expect(database.executeBatch(batch)).rejects.toThrow('NOT NULL');
    expect(await getWorkoutDetail(database, detail.workout.id)).toBeNull();
  });
});
