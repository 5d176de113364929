import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeDatabase } from '../../../dev/node/nodeDatabase';
import expected from '../../../test/fixtures/database-v7.expected.json';
import { createManualClock } from '../../../dev/node/manualClock';
import { recoverLastLaunch } from '../../services/recording/recovery';
import { createWriteQueue } from '../../services/recording/writeQueue';
import { listBestEfforts } from '../efforts';
import { getLogbookAccount } from '../logbookAccount';
import { getLastMonitor } from '../monitors';
import { listPlans } from '../plans';
import { prepareDatabase } from '../prepareDatabase';
import { getEnrolment } from '../programme';
import { listMonthVolumes } from '../volumes';
import { getWorkoutDetail } from '../workoutDetails';
import { getWorkout } from '../workouts';

/** The fixture has one statement on each line. */
async function openFixture(fileName) {
  const text = readFileSync(join(__dirname, '../../../test/fixtures', fileName), 'utf8');
  const database = openNodeDatabase();
  await database.executeBatch(
    text
      .trim()
      .split('\n')
      .map(sql => ({ sql })),
  );
  await prepareDatabase(database);
  return database;
}

describe('a database of version 7', () => {
  it('opens whole', async () => {
    const database = await openFixture('database-v7.sql');
    const scope = { machineType: 'rower', isDemo: false };
    expect({
      details: await Promise.all(
        expected.details.map(({ workout }) => getWorkoutDetail(database, workout.id)),
      ),
      plans: await listPlans(database),
      enrolment: await getEnrolment(database),
      monitor: await getLastMonitor(database),
      account: await getLogbookAccount(database),
      bests: await listBestEfforts(database, scope),
      months: await listMonthVolumes(database, scope),
    }).toMatchObject(expected);
  });

  it('has its open recording recovered as interrupted', async () => {
    const database = await openFixture('database-v7.sql');
    const clock = createManualClock();
    const { id, distanceM } = expected.details.at(-1).workout;
    await recoverLastLaunch(
      database,
      createWriteQueue(database, clock, jest.fn()),
      clock,
      jest.fn(),
    );
    expect(await getWorkout(database, id)).toMatchObject({ state: 'interrupted', distanceM });
  });
});
