import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPickedFile } from '../../../../dev/node/memoryFiles';
import { buildDetail } from '../../../../test/builders';
import { buildSeasonCsv } from '../../../../test/fileBuilders';
import { FileTestPhone, IDLE_CHECKPOINT } from '../../../../test/harnesses/FileTestPhone';
import { buildIntervalPlan } from '../../../../test/planBuilders';
import { generateGhostRace, generatePlanWorkout } from '../../../../test/summaryScenarios';
import { getBestEffort } from '../../../db/efforts';
import { listPlans, savePlan } from '../../../db/plans';
import { updateWorkoutText } from '../../../db/workouts';
import { DEFAULT_LAYOUTS } from '../../../domain/layouts';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import type { WorkoutDetail } from '../../../domain/workout';
import { readBackup } from '../backup/readBackup';
import { createBackupFile } from '../backup/writeBackup';

const FIXTURE = readFileSync(join(__dirname, '../../../../test/fixtures/backup-v1.jsonl'), 'utf8');
const LATER = '2030-01-01T00:00:00.000Z';

async function saveBackupOf(workouts: WorkoutDetail[]) {
  return (await FileTestPhone.create(workouts)).saveBackup();
}

describe('backup, then restore on an empty phone,', () => {
  it('keeps every workout with its splits and samples', async () => {
    const source = await FileTestPhone.create([
      generatePlanWorkout('2026-07-01T08:00:00Z', 1180),
      generateGhostRace('2026-07-02T08:00:00Z', 4750),
      buildDetail({ kind: 'demo', state: 'interrupted', note: 'Très\n"dur" 🚣\u2028' }),
    ]);
    await source.importFile(buildSeasonCsv([{}, {}]));
    const target = await FileTestPhone.create();

    await target.restoreBackup(await source.saveBackup());

    expect(await target.listDetails()).toEqual(await source.listDetails());
  });

  it('keeps the plans', async () => {
    const source = await FileTestPhone.create();
    await savePlan(source.database, { id: randomUUID(), content: buildIntervalPlan() }, LATER);
    const target = await FileTestPhone.create();

    await target.restoreBackup(await source.saveBackup());

    expect(await listPlans(target.database)).toEqual(await listPlans(source.database));
  });

  it('computes the personal bests again', async () => {
    const target = await FileTestPhone.create();

    await target.restoreBackup(await saveBackupOf([buildDetail()]));

    expect(await getBestEffort(target.database, 'rower', '2000m')).toMatchObject({
      timeTenths: 4800,
    });
  });
});

describe('a backup', () => {
  it('has no remote id or sync state', async () => {
    const phone = await FileTestPhone.create([buildDetail()]);
    await phone.database.executeBatch([
      { sql: "UPDATE workouts SET sync_state = 'synced', remote_id = 'remote-1'" },
    ]);

    expect((await phone.saveBackup()).toString()).not.toMatch(/synced|remote/);
  });

  it('is written in chunks whose size does not grow with the history', async () => {
    const phone = await FileTestPhone.create(Array.from({ length: 30 }, () => buildDetail()));
    const file = createBackupFile({
      ...phone,
      settings: DEFAULT_SETTINGS,
      layouts: DEFAULT_LAYOUTS,
    });
    const lengths: number[] = [];

    await file.write(async chunk => {
      lengths.push(chunk.length);
    });

    expect(lengths.length).toBeGreaterThan(5);
    expect(Math.max(...lengths)).toBeLessThan(400_000);
  });

  it('of version 1 is read whole', async () => {
    const details: WorkoutDetail[] = [];
    const [headerLine, ...otherLines] = FIXTURE.trim().split('\n');

    const header = await readBackup(createPickedFile('v1', FIXTURE), IDLE_CHECKPOINT, detail => {
      details.push(detail);
    });

    expect(header).toMatchObject(JSON.parse(headerLine));
    expect(details).toMatchObject(otherLines.slice(0, -1).map(line => JSON.parse(line)));
  });

  it.each([
    ['damagedBackup', 'no last line', FIXTURE.replace(/{"workoutCount.*/, '')],
    ['damagedBackup', 'a missing workout', FIXTURE.replace(/{"workout":.*\n/, '')],
    ['damagedBackup', 'an impossible value', FIXTURE.replace('"distanceM":2000', '"distanceM":-1')],
    ['damagedBackup', 'an upper-case UUID', FIXTURE.replace(/("workout":{"id":")./, '$1A')],
    ['newerBackup', 'a later version', FIXTURE.replace('"version":1', '"version":2')],
    ['notBackup', 'other content', buildSeasonCsv([{}])],
  ])('is refused with %s for %s, and changes nothing', async (code, _fault, content) => {
    const phone = await FileTestPhone.create();

    await expect(phone.restoreBackup(content)).rejects.toMatchObject({ code });
    expect(await phone.listDetails()).toEqual([]);
  });
});

describe('restoring onto a phone with workouts', () => {
  it('adds nothing the second time', async () => {
    const phone = await FileTestPhone.create();
    await phone.restoreBackup(FIXTURE);

    expect(await phone.restoreBackup(FIXTURE)).toEqual({ add: 0, enrich: 0, skip: 2 });
  });

  describe('whose later version lacks the samples', () => {
    const detail = buildDetail({ source: 'seasonCsv' });
    const later = { workout: { ...detail.workout, name: 'After', updatedAt: LATER } };

    async function restoreSamples() {
      const phone = await FileTestPhone.create([{ ...later, splits: [], samples: [] }]);
      await phone.restoreBackup(await saveBackupOf([detail]));
      return (await phone.listDetails())[0];
    }

    it('adds the samples and keeps the later name', async () => {
      expect(await restoreSamples()).toMatchObject({
        workout: { name: 'After' },
        samples: detail.samples,
      });
    });

    it('advances updatedAt, so that the samples are uploaded', async () => {
      expect(Date.parse((await restoreSamples()).workout.updatedAt)).toBeGreaterThan(
        Date.parse(LATER),
      );
    });
  });

  it('keeps a name that was changed after the backup', async () => {
    const detail = buildDetail({ name: 'Before' });
    const phone = await FileTestPhone.create([detail]);
    const backup = await phone.saveBackup();
    await updateWorkoutText(phone.database, detail.workout.id, { name: 'After' }, LATER);

    await phone.restoreBackup(backup);

    expect(await phone.listDetails()).toMatchObject([{ workout: { name: 'After' } }]);
  });

  it('takes a name that is newer in the backup', async () => {
    const detail = buildDetail({ name: 'Before' });
    const renamed = { ...detail, workout: { ...detail.workout, name: 'After', updatedAt: LATER } };
    const phone = await FileTestPhone.create([detail]);

    await phone.restoreBackup(await saveBackupOf([renamed]));

    expect(await phone.listDetails()).toEqual([renamed]);
  });

  it('replaces a season row by the recording of the same workout', async () => {
    const phone = await FileTestPhone.create();
    await phone.importFile(buildSeasonCsv([{}]));
    const recording = buildDetail({
      startedAt: '2024-04-30T06:23:40.000Z',
      distanceM: 5000,
      totalTimeTenths: 12_483,
    });

    await phone.restoreBackup(await saveBackupOf([recording]));

    expect(await phone.listDetails()).toMatchObject([{ samples: recording.samples }]);
  });

  it('restores a deleted workout whose data equals that of a stored one', async () => {
    const equalWorkouts = [buildDetail(), buildDetail()];
    const phone = await FileTestPhone.create([equalWorkouts[0]]);

    await phone.restoreBackup(await saveBackupOf(equalWorkouts));

    expect(await phone.listDetails()).toHaveLength(2);
  });

  it('keeps equal workouts distinct when hundreds of workouts lie between them in the backup', async () => {
    const equalWorkouts = Array.from({ length: 250 }, () =>
      buildDetail({ totalTimeTenths: 240, distanceM: 100 }),
    );
    const phone = await FileTestPhone.create([equalWorkouts.at(-1)]);

    const counts = await phone.restoreBackup(await saveBackupOf(equalWorkouts));

    expect(counts).toEqual({ add: 249, enrich: 0, skip: 1 });
  });
});
