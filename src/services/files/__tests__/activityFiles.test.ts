import { createManualClock } from '../../../../dev/node/manualClock';
import { buildLogbookFit, buildLogbookTcx, buildStrokeCsv } from '../../../../test/fileBuilders';
import {
  FileTestPhone,
  IDLE_CHECKPOINT,
  parseContent,
  parseWorkout,
} from '../../../../test/harnesses/FileTestPhone';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { parseFile } from '../import/parseFile';

const START = '2022-02-19T13:42:00.000Z';
const PIECE = { seconds: 120, metres: 500 };
const THREE_INTERVALS = [
  { seconds: 100, metres: 375, hr: 120 },
  { seconds: 20, metres: 2, isRest: true, hasStrokes: false },
  { seconds: 100, metres: 380, hr: 135 },
  { seconds: 20, metres: 357, isRest: true, hasStrokes: false },
  { seconds: 100, metres: 356, hr: 142 },
];

describe.each([
  ['TCX', buildLogbookTcx],
  ['FIT', buildLogbookFit],
])('a Logbook %s file', (_format, buildFile) => {
  it('has 1111 m of work, and its false 357 m rest is not counted', async () => {
    const { workout } = await parseWorkout(buildFile(START, THREE_INTERVALS));

    expect(workout).toMatchObject({
      startedAt: START,
      distanceM: 1111,
      totalTimeTenths: 3000,
      restDistanceM: 0,
      restTimeTenths: 400,
    });
  });

  it('keeps the distance of a rest with strokes', async () => {
    const rest = { seconds: 60, metres: 150, isRest: true };

    const { workout } = await parseWorkout(buildFile(START, [PIECE, rest, PIECE]));

    expect(workout.restDistanceM).toBe(150);
  });

  it("gives each split the heart rate of the split's samples", async () => {
    const { splits } = await parseWorkout(buildFile(START, THREE_INTERVALS));

    expect(splits.map(split => split.hr)).toEqual([120, null, 135, null, 142]);
  });

  it('gives samples cumulative work time and distance', async () => {
    const { samples } = await parseWorkout(buildFile(START, THREE_INTERVALS));

    expect(samples.find(sample => sample.intervalIndex === 2)).toMatchObject({
      offsetTenths: 2430,
      elapsedTenths: 2030,
      distanceDm: expect.closeTo(7656, -0.5),
    });
  });

  it('is refused if it is cut off', async () => {
    const content = buildFile(START, [PIECE]).slice(0, -40);

    await expect(parseContent(content)).rejects.toMatchObject({ code: 'damaged' });
  });
});

describe('a FIT file', () => {
  it('whose laps are all marked as rest is a continuous piece', async () => {
    const split = { ...PIECE, isRest: true };

    const { workout } = await parseWorkout(buildLogbookFit(START, [split, split, split, split]));

    expect(workout).toMatchObject({ structure: 'distance', distanceM: 2000, restTimeTenths: 0 });
  });

  it('with a wrong checksum is refused', async () => {
    const content = buildLogbookFit(START, [PIECE]);
    content[100] ^= 1;

    await expect(parseContent(content)).rejects.toMatchObject({ code: 'damaged' });
  });
});

describe('a TCX file', () => {
  const content = buildLogbookTcx(START, [PIECE]);

  it('has no stroke rate where the cadence spikes', async () => {
    const { samples } = await parseWorkout(content.replace('<Cadence>20', '<Cadence>254'));

    expect(samples.slice(0, 2).map(sample => sample.spm)).toEqual([null, 20]);
  });

  it('does not count a pause as work time', async () => {
    const paused = content.replaceAll('13:43:', '13:48:');

    const { samples } = await parseWorkout(paused);

    expect(samples.at(-1)).toMatchObject({ offsetTenths: 4170, elapsedTenths: 1200 });
  });

  it('with the sport Other leaves the choice of rower or ski to the user', async () => {
    expect((await parseContent(content)).missing).toBe('rowerOrSki');
  });

  it('with the sport Biking is a bike workout', async () => {
    const { workout } = await parseWorkout(buildLogbookTcx(START, [PIECE], 'Biking'));

    expect(workout.machineType).toBe('bike');
  });

  it.each([
    ['notErgWorkout', buildLogbookTcx(START, [PIECE], 'Running')],
    ['entityDeclaration', content.replace('?>', '?><!DOCTYPE a [<!ENTITY b "c">]>')],
    ['unknownFormat', '<gpx></gpx>'],
    ['implausibleWorkout', buildLogbookTcx(START, [{ seconds: 10, metres: 5000 }])],
  ])('is refused with %s', async (code, refusedContent) => {
    await expect(parseContent(refusedContent)).rejects.toMatchObject({ code });
  });
});

describe('a Logbook stroke file', () => {
  it('of one block has the totals of its last row, and no goal', async () => {
    const { workout } = await parseWorkout(buildStrokeCsv([PIECE]));

    expect(workout).toMatchObject({
      totalTimeTenths: 1170,
      distanceM: 487,
      structure: 'open',
      includesRest: false,
    });
  });

  it('of several blocks is labelled as including rest', async () => {
    const { workout } = await parseWorkout(buildStrokeCsv([PIECE, PIECE]));

    expect(workout).toMatchObject({ structure: 'intervals', includesRest: true });
  });

  it("is read in ErgData's six-column form", async () => {
    const content = `"Stroke Number","Time (seconds)","Distance (meters)","Pace (seconds per 500m","Stroke Rate","Heart Rate"
"1","3.9","12.0","172.1","0","80"`;

    const { samples } = await parseWorkout(content);

    expect(samples).toMatchObject([{ pace500Tenths: 1721, watts: 69, spm: null, hr: 80 }]);
  });

  it('is refused if a spreadsheet has reordered its rows', async () => {
    const [header, ...rows] = buildStrokeCsv([PIECE]).split('\n');

    await expect(parseContent([header, ...rows.reverse()].join('\n'))).rejects.toMatchObject({
      code: 'rowOrder',
    });
  });

  it('is not imported without a date', async () => {
    const phone = await FileTestPhone.create();

    expect((await phone.importFile(buildStrokeCsv([PIECE]))).status).toBe('unanswered');
    expect(await phone.listDetails()).toEqual([]);
  });

  it('from a bike states its pace per 1000 m', async () => {
    const phone = await FileTestPhone.create();

    await phone.importFile(buildStrokeCsv([PIECE]), {
      machineType: 'bike',
      localDate: '2026-03-05',
    });

    const [{ samples }] = await phone.listDetails();
    expect(samples[0].pace500Tenths).toBe(624);
  });
});

describe('any file', () => {
  it('over 50 MB is refused after reading only its head', async () => {
    const readBytes = jest.fn(async (_position, length) => new Uint8Array(length));
    const file = { name: 'large.csv', sizeBytes: 50 * 1024 * 1024 + 1, readBytes };
    const context = { clock: createManualClock(), zones: DEFAULT_SETTINGS };

    await expect(
      parseFile(file, { ...context, checkpoint: IDLE_CHECKPOINT }),
    ).rejects.toMatchObject({ code: 'tooLarge' });
    expect(readBytes.mock.calls).toEqual([[0, 512]]);
  });

  it.each([
    ['emptyFile', ''],
    ['unknownFormat', 'Name,Age\nSam,30'],
    ['notUtf8', Buffer.from('Comments\nTrès dur', 'latin1')],
    ['backupFile', '{"format":"splitline-backup","version":1}'],
  ])('is refused with %s', async (code, content) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code });
  });
});
