import { buildDetail } from '../../../../test/builders';
import { buildSeasonCsv } from '../../../../test/fileBuilders';
import { parseWorkout } from '../../../../test/harnesses/FileTestPhone';
import {
  createSignedInHarness,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import { deleteWorkout } from '../../../db/workouts';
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
