import { createPickedFile } from '../../../../dev/node/memoryFiles';
import { buildDetail } from '../../../../test/builders';
import {
  buildLogbookFit,
  buildLogbookTcx,
  buildSeasonCsv,
  buildStrokeCsv,
} from '../../../../test/fileBuilders';
import { FileTestPhone } from '../../../../test/harnesses/FileTestPhone';
import { getBestEffort } from '../../../db/efforts';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { CancellationError } from '../checkpoint';
import { importFiles, readFiles } from '../import/importFiles';
import { DISTINCT_WORKOUT } from '../import/importPlan';

/** One workout in each format: 5000 m in 20:48.3, which ended at 06:44 UTC. */
const PIECE = { seconds: 1248.3, metres: 5000, hr: 150 };
const START = '2024-04-30T06:23:40.000Z';
const SEASON = buildSeasonCsv([{}]);
const TCX = buildLogbookTcx(START, [PIECE]);
const FIT = buildLogbookFit(START, [PIECE]);
const STROKES = buildStrokeCsv([PIECE]);
const STROKES_NAME = 'concept2-result-1001.csv';

function buildRecording(startedAt: string) {
  return buildDetail({ startedAt, distanceM: 5000, totalTimeTenths: 12_483 });
}

async function createPhoneWith(content: string | Uint8Array, answers = {}) {
  const phone = await FileTestPhone.create();
  await phone.importFile(content, answers);
  return phone;
}

describe('importing a file again', () => {
  it.each([
    ['season', SEASON, {}],
    ['TCX', TCX, {}],
    ['FIT', FIT, {}],
    ['stroke', STROKES, { localDate: '2024-04-30' }],
  ])('adds nothing for a %s file, also in another time zone', async (_format, content, answers) => {
    const phone = await createPhoneWith(content, answers);
    const before = await phone.listDetails();
    phone.clock.setTimeZone('Asia/Tokyo', 540);

    const { plan } = await phone.importFile(content);

    expect(plan.workouts).toMatchObject([{ action: 'skip' }]);
    expect(await phone.listDetails()).toEqual(before);
  });
});

describe('distinct workouts with equal totals are all kept', () => {
  it('as season rows with the same date', async () => {
    const phone = await createPhoneWith(buildSeasonCsv([{}, {}]));

    await phone.importFile(buildSeasonCsv([{ 'Log ID': '7' }]));

    expect(await phone.listDetails()).toHaveLength(3);
  });

  it('as TCX files 90 s apart', async () => {
    const sprint = { seconds: 20, metres: 100 };
    const phone = await createPhoneWith(buildLogbookTcx('2024-04-30T06:00:00Z', [sprint]));

    await phone.importFile(buildLogbookTcx('2024-04-30T06:01:30Z', [sprint]));

    expect(await phone.listDetails()).toHaveLength(2);
  });

  it('on different machines', async () => {
    const phone = await FileTestPhone.create([buildRecording(START)]);

    await phone.importFile(buildSeasonCsv([{ Type: 'SkiErg' }]));

    expect(await phone.listDetails()).toHaveLength(2);
  });
});

describe('a workout that the app recorded', () => {
  it.each([
    ['season', SEASON],
    ['TCX', TCX],
    ['FIT', FIT],
  ])('is not changed or repeated by its %s file', async (_format, content) => {
    const recording = buildRecording('2024-04-30T06:22:30.000Z');
    const phone = await FileTestPhone.create([recording]);

    expect((await phone.importFile(content)).status).toBe('stored');
    expect(await phone.listDetails()).toEqual([recording]);
  });

  it('is recognised by its wall-clock time in a season file that is imported abroad', async () => {
    const phone = await FileTestPhone.create([buildRecording(START)]);
    phone.clock.setTimeZone('Asia/Tokyo', 540);

    const { plan } = await phone.importFile(SEASON);

    expect(plan.workouts).toMatchObject([{ action: 'skip' }]);
  });
});

describe('the user is asked', () => {
  it.each([
    ['a season row has no time of day', [{ Date: '2024-04-30 00:00:00' }]],
    ['a season row is hours off', [{ Date: '2024-04-30 11:44:00' }]],
    ['two rows fit one stored workout', [{}, { Date: '2024-04-30 06:45:00' }]],
  ])('when %s, and nothing is stored until then', async (_case, rows) => {
    const recording = buildRecording(START);
    const phone = await FileTestPhone.create([recording]);

    const { status, plan } = await phone.importFile(buildSeasonCsv(rows));

    expect(status).toBe('unanswered');
    expect(plan.workouts[0].candidates).toMatchObject([{ id: recording.workout.id }]);
    expect(await phone.listDetails()).toHaveLength(1);
  });

  it.each([
    ['the same', (storedId: string) => storedId, 1],
    ['distinct', () => DISTINCT_WORKOUT, 2],
  ])('and the answer "%s" is followed', async (_answer, getAnswer, expectedCount) => {
    const recording = buildRecording(START);
    const phone = await FileTestPhone.create([recording]);
    const content = buildSeasonCsv([{ Date: '2024-04-30 00:00:00' }]);
    const [{ detail }] = (await phone.importFile(content)).plan.workouts;

    const matches = { [detail.workout.id]: getAnswer(recording.workout.id) };

    expect((await phone.importFile(content, { matches })).status).toBe('stored');
    expect(await phone.listDetails()).toHaveLength(expectedCount);
  });
});

describe('a stroke-level file for a workout from a season file', () => {
  it.each([
    ['TCX', TCX, 'file'],
    ['FIT', FIT, 'file'],
    ['stroke', STROKES, STROKES_NAME],
  ])('adds the samples of a %s file and keeps the totals', async (_format, content, name) => {
    const phone = await createPhoneWith(SEASON);

    await phone.importFile(content, { name });

    expect(await phone.listDetails()).toMatchObject([
      {
        workout: { distanceM: 5000, totalTimeTenths: 12_483, dragFactor: 140, avgHr: 150 },
        splits: [{ distanceM: 5000, timeTenths: 12_483 }],
        samples: { length: 416 },
      },
    ]);
  });

  it('advances updatedAt, so that the workout is uploaded again', async () => {
    const phone = await createPhoneWith(SEASON);
    const [before] = await phone.listDetails();
    phone.clock.setEpochMs(Date.parse('2020-01-01'));

    await phone.importFile(TCX);

    const [after] = await phone.listDetails();
    expect(Date.parse(after.workout.updatedAt)).toBeGreaterThan(
      Date.parse(before.workout.updatedAt),
    );
  });

  it('is offered the workouts of its date if it was renamed', async () => {
    const phone = await createPhoneWith(SEASON);

    const { plan } = await phone.importFile(STROKES, { localDate: '2024-04-30' });

    expect(plan.workouts[0].candidates).toMatchObject([{ externalId: '1001' }]);
  });

  it('gives the same totals and best when it is imported first', async () => {
    const phone = await createPhoneWith(STROKES, { name: STROKES_NAME, localDate: '2024-04-29' });

    await phone.importFile(SEASON);

    expect(await phone.listDetails()).toMatchObject([
      { workout: { distanceM: 5000, hasTimeOfDay: true }, samples: { length: 416 } },
    ]);
    expect(await getBestEffort(phone.database, 'rower', '5000m')).toMatchObject({
      timeTenths: 12_483,
    });
  });

  it('has its blocks cut into work and rest for equal intervals', async () => {
    const phone = await createPhoneWith(
      buildSeasonCsv([
        {
          Description: '2x4:00/1:00r row',
          'Work Time (Seconds)': '480',
          'Work Distance': '1960',
          'Rest Time (Seconds)': '120',
          'Rest Distance': '490',
        },
      ]),
    );
    const blocks = [
      { seconds: 300, metres: 1250 },
      { seconds: 300, metres: 1200 },
    ];

    await phone.importFile(buildStrokeCsv(blocks), { name: STROKES_NAME });

    const [{ splits, samples }] = await phone.listDetails();
    expect(splits.filter(split => !split.isRest).map(split => split.distanceM)).toEqual([
      1000, 960,
    ]);
    expect(samples.filter(sample => sample.isRest)).toHaveLength(38);
  });
});

describe('several files at once', () => {
  async function importContents(
    phone: FileTestPhone,
    contents: Record<string, string | Uint8Array>,
  ) {
    const files = Object.entries(contents).map(([name, content]) =>
      createPickedFile(name, content),
    );
    const { readable, refused } = await readFiles(files, { ...phone, zones: DEFAULT_SETTINGS });
    const answered = readable.map(({ parsed }) => ({ parsed, answers: {} }));
    return { refused, results: await importFiles(answered, phone) };
  }

  it('give one workout for all formats of it', async () => {
    const phone = await FileTestPhone.create();

    await importContents(phone, { [STROKES_NAME]: STROKES, tcx: TCX, fit: FIT, season: SEASON });

    expect(await phone.listDetails()).toMatchObject([{ samples: { length: 416 } }]);
  });

  it('are imported although one of them is refused', async () => {
    const phone = await FileTestPhone.create();

    const { refused } = await importContents(phone, { notes: 'Hello', season: SEASON });

    expect(refused).toMatchObject([{ name: 'notes' }]);
    expect(await phone.listDetails()).toHaveLength(1);
  });

  it('keep the files that were stored before a cancellation', async () => {
    const phone = await FileTestPhone.create();
    phone.checkpoint = async () => {
      if ((await phone.listDetails()).length > 0) {
        throw new CancellationError();
      }
    };
    const laterSeason = buildSeasonCsv([{ 'Log ID': '7' }, { 'Log ID': '8' }]);

    const { results } = await importContents(phone, { first: SEASON, second: laterSeason });

    expect(results.map(({ status }) => status)).toEqual(['stored', 'cancelled']);
    expect(await phone.listDetails()).toHaveLength(1);
  });
});
