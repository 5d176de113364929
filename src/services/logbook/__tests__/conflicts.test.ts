import { buildDetail } from '../../../../test/builders';
import { buildSeasonCsv } from '../../../../test/fileBuilders';
import { parseWorkout } from '../../../../test/harnesses/FileTestPhone';
import {
  createSignedInHarness,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import type { SqlDatabase } from '../../../db/SqlDatabase';
import { deleteWorkout, updateWorkoutText } from '../../../db/workouts';
import type { WorkoutData, WorkoutDetail } from '../../../domain/workout';

let app: LogbookHarness;

function editWorkout(detail: WorkoutDetail, changes: Partial<WorkoutData>) {
  return { ...detail, workout: { ...detail.workout, ...changes } };
}

async function expectOnBothSides({ workout, splits, samples }: WorkoutDetail) {
  const expected = [{ workout: { ...workout, updatedAt: expect.any(String) }, splits, samples }];
  expect(await app.listDetails()).toEqual(expected);
  expect(app.server.getResults().listDetails()).toEqual(expected);
}

beforeEach(async () => {
  app = await createSignedInHarness();
});

describe.each([
  ['a reopened recording', buildDetail(), { totalTimeTenths: 7200, distanceM: 3000 }],
  [
    'an import that gained samples',
    { ...buildDetail({ source: 'seasonCsv' }), splits: [], samples: [] },
    { avgHr: 150 },
  ],
])('%s keeps its data and takes the name', (_, original, changes) => {
  const updatedAt = '2026-07-15T09:20:00.000Z';
  const { id, source } = original.workout;
  const extended = buildDetail({ id, source, updatedAt, ...changes });
  const expected = editWorkout(extended, { name: 'Renamed' });

  beforeEach(async () => {
    await app.storeWorkouts(original);
    await app.setOnline(false);
  });

  it('if this phone then renames the previous version', async () => {
    app.server.getResults().storeDetail(extended);
    await app.renameWorkout(original, 'Renamed');
    await app.setOnline(true);

    await expectOnBothSides(expected);
  });

  it('if another phone then renames the previous version', async () => {
    await app.storeWorkouts(extended);
    const renamed = editWorkout(original, {
      name: 'Renamed',
      updatedAt: '2026-07-16T00:00:00.000Z',
    });
    app.server.getResults().storeDetail(renamed);
    await app.setOnline(true);

    await expectOnBothSides(expected);
  });
});

it('a rename keeps the samples of a reopened recording that arrive after it', async () => {
  const original = buildDetail();
  const { id } = original.workout;
  const updatedAt = '2026-07-15T09:20:00.000Z';
  const extended = buildDetail({ id, updatedAt, totalTimeTenths: 7200, distanceM: 3000 });
  await app.storeWorkouts(original);
  await app.uploadFromOtherPhone({ ...extended, samples: [] });
  await app.renameWorkout(original, 'Renamed');
  await app.uploadFromOtherPhone(extended);

  await expectOnBothSides(editWorkout(extended, { name: 'Renamed' }));
});

describe('in the instant before a download is written', () => {
  const original = buildDetail();
  const { id } = original.workout;

  /** Queues `write` between the download's last read and its transaction. */
  async function downloadRenameDuring(write: (database: SqlDatabase) => Promise<void>) {
    await app.storeWorkouts(original);
    const storage = await app.services.openDatabase();
    const { executeBatch } = storage;
    storage.executeBatch = async statements => {
      storage.executeBatch = executeBatch;
      await write(app.database);
      return executeBatch(statements);
    };
    await app.uploadFromOtherPhone(
      editWorkout(original, { name: 'Remote', updatedAt: '2026-07-15T10:00:00.000Z' }),
    );
  }

  it('a later rename is kept', async () => {
    await downloadRenameDuring(database =>
      updateWorkoutText(database, id, { name: 'Local' }, '2026-07-15T11:00:00.000Z'),
    );

    await expectOnBothSides(editWorkout(original, { name: 'Local' }));
  });

  it('an earlier rename is replaced', async () => {
    await downloadRenameDuring(database =>
      updateWorkoutText(database, id, { name: 'Local' }, '2026-07-15T09:30:00.000Z'),
    );

    await expectOnBothSides(editWorkout(original, { name: 'Remote' }));
  });

  it('a deletion is kept', async () => {
    await downloadRenameDuring(database => deleteWorkout(database, id));

    expect(await app.listDetails()).toEqual([]);
  });
});

describe('a deleted workout that is stored again', () => {
  async function replaceAfterDeletion(synced: WorkoutDetail, replacement: WorkoutDetail) {
    await app.storeWorkouts(synced);
    await app.runAction(deleteWorkout(app.database, synced.workout.id));
    await app.storeWorkouts(replacement);
  }

  it("from an old backup takes the logbook's later name", async () => {
    const backedUp = buildDetail();
    const renamed = editWorkout(backedUp, { name: 'Later', updatedAt: '2026-07-16T00:00:00.000Z' });
    await replaceAfterDeletion(renamed, backedUp);

    await expectOnBothSides(renamed);
  });

  it("by an import takes the logbook's note", async () => {
    const imported = await parseWorkout(buildSeasonCsv([{}]));
    const annotated = editWorkout(imported, { note: 'Hot', updatedAt: '2024-05-01T00:00:00.000Z' });
    await replaceAfterDeletion(annotated, imported);

    await expectOnBothSides(annotated);
  });

  it('by an import for another machine corrects the logbook', async () => {
    const imported = await parseWorkout(buildSeasonCsv([{}]));
    const corrected = editWorkout(imported, { machineType: 'ski' });
    await replaceAfterDeletion(imported, corrected);

    await expectOnBothSides(corrected);
  });
});
