import { buildSeasonCsv } from '../../../../test/fileBuilders';
import {
  FileTestPhone,
  parseContent,
  parseWorkout,
} from '../../../../test/harnesses/FileTestPhone';

const INTERVALS_ROW = {
  Description: '8x500m/0:30r row',
  'Work Time (Seconds)': '1291.9',
  'Rest Time (Seconds)': '240',
  'Work Distance': '4000',
  'Rest Distance': '208',
};

describe('a season row', () => {
  it('keeps work apart from rest', async () => {
    const { workout } = await parseWorkout(buildSeasonCsv([INTERVALS_ROW]));

    expect(workout).toMatchObject({
      structure: 'intervals',
      name: '8x500m/0:30r',
      distanceM: 4000,
      totalTimeTenths: 12_919,
      restDistanceM: 208,
      restTimeTenths: 2400,
    });
  });

  it('starts its work and rest time before the local end time in Date', async () => {
    const phone = await FileTestPhone.create();
    phone.clock.setTimeZone('America/Chicago', -300);

    await phone.importFile(buildSeasonCsv([INTERVALS_ROW]));

    const [{ workout }] = await phone.listDetails();
    expect(workout).toMatchObject({
      startedAt: '2024-04-30T11:18:28.000Z',
      utcOffsetMinutes: -300,
    });
  });

  it('dated at midnight stays on that day, without a time of day', async () => {
    const { workout } = await parseWorkout(buildSeasonCsv([{ Date: '2024-04-30 00:00:00' }]));

    expect(workout).toMatchObject({ startedAt: '2024-04-30T00:00:00.000Z', hasTimeOfDay: false });
  });

  it("from last month's ride is filed under its own date, as a bike workout", async () => {
    const ride = { 'Work Distance': '12000', 'Work Time (Seconds)': '1754.3', Type: 'BikeErg' };

    const { workout } = await parseWorkout(
      buildSeasonCsv([{ ...ride, Date: '2026-06-12 08:00:00' }]),
    );

    expect(workout).toMatchObject({
      machineType: 'bike',
      startedAt: '2026-06-12T07:30:46.000Z',
      avgWatts: 112,
    });
  });

  it.each([
    ['5,000m row', '5000', '1248.3', 'distance'],
    ['30:00 row', '7076', '1800', 'time'],
    ['21c row', '312', '61.3', 'calories'],
    ['11:14 row', '2742', '674.9', 'open'],
    ['v500m/0:00r...5 row', '2500', '600.2', 'intervals'],
  ])(
    'described as %s (%s m, %s s) has the structure %s',
    async (text, metres, seconds, expected) => {
      const row = { Description: text, 'Work Distance': metres, 'Work Time (Seconds)': seconds };

      expect((await parseWorkout(buildSeasonCsv([row]))).workout.structure).toBe(expected);
    },
  );

  it.each(['', '0', '255'])('with heart rate "%s" has no reading', async text => {
    const { workout } = await parseWorkout(buildSeasonCsv([{ 'Avg Heart Rate': text }]));

    expect(workout.avgHr).toBeNull();
  });

  it.each([
    [{ Type: 'On Water' }, 'otherMachine'],
    [{ 'Work Distance': '0' }, 'noDistance'],
    [{ 'Work Time (Seconds)': '1' }, 'implausible'],
  ])('with %j is reported as left out', async (row, reason) => {
    const { details, skippedRows } = await parseContent(buildSeasonCsv([{}, row]));

    expect(details).toHaveLength(1);
    expect(skippedRows).toEqual([{ rowNumber: 3, reason }]);
  });
});

describe('a season file that a spreadsheet saved again', () => {
  const plain = buildSeasonCsv([{}]);

  it.each([
    ['legacy names', plain.replace('Log ID', 'ID').replace('RowErg', 'Indoor Rower')],
    ['a byte order mark and CRLF', `\ufeff${plain.replaceAll('\n', '\r\n')}`],
    ['another letter case', plain.toUpperCase()],
    ['empty rows', `${plain.replace('\n', '\n\n,,,\n')}\n\n`],
    ['decimal commas', buildSeasonCsv([{ 'Work Time (Seconds)': '1248,3' }], ';')],
    ['quoted decimal commas', buildSeasonCsv([{ 'Work Time (Seconds)': '1248,3' }])],
    [
      'a title and grouped digits',
      `My season, 2024\n\n${buildSeasonCsv([{ 'Work Time (Seconds)': '1.248,3', 'Work Distance': '5.000' }], ';')}`,
    ],
    ['the day first', buildSeasonCsv([{ Date: '30/04/2024 06:44' }])],
    ['the month first', buildSeasonCsv([{ Date: '4/30/24 6:44 AM' }])],
    ['a month name', buildSeasonCsv([{ Date: '30 Apr 2024 06:44' }])],
  ])('gives the same workout with %s', async (_change, content) => {
    expect(await parseWorkout(content)).toEqual(await parseWorkout(plain));
  });

  it.each([
    ['12:44 AM', '00:44'],
    ['12:44 PM', '12:44'],
    ['6:44:05 pm', '18:44:05'],
  ])('reads the time %s as %s', async (time, expectedTime) => {
    const parseAt = text => parseWorkout(buildSeasonCsv([{ Date: `2024-04-30 ${text}` }]));

    expect(await parseAt(time)).toEqual(await parseAt(expectedTime));
  });

  it('takes the order of day and month from any row that settles it', async () => {
    const content = buildSeasonCsv([{ Date: '01/02/2024 12:00' }, { Date: '25/01/2024 12:00' }]);

    const { details } = await parseContent(content);

    expect(details[0].workout.startedAt).toMatch(/^2024-02-01/);
  });

  it.each([
    ['ambiguousDate', { Date: '01/02/2024 12:00' }, 'Date'],
    ['invalidValue', { Date: '2024-02-30 12:00:00' }, 'Date'],
    ['invalidValue', { Date: '2024-02-03 24:00' }, 'Date'],
    ['invalidValue', { Date: '2024-02-03 12:60' }, 'Date'],
    ['invalidValue', { Date: '2024-02-03 13:00 PM' }, 'Date'],
    ['invalidValue', { 'Work Distance': '#REF!' }, 'Work Distance'],
    ['invalidValue', { 'Log ID': '1.19E+08' }, 'Log ID'],
    ['missingValue', { 'Work Time (Seconds)': '' }, 'Work Time (Seconds)'],
  ])('is refused with %s for %j', async (code, row, column) => {
    await expect(parseContent(buildSeasonCsv([row]))).rejects.toMatchObject({
      code,
      location: { rowNumber: 2, column },
    });
  });

  it('is refused if two different workouts have one id', async () => {
    const content = buildSeasonCsv([{}, { 'Log ID': '1001', 'Work Distance': '4800' }]);

    await expect(parseContent(content)).rejects.toMatchObject({ location: { rowNumber: 3 } });
  });

  it('is refused if its last row is cut off', async () => {
    await expect(parseContent(plain.slice(0, -12))).rejects.toMatchObject({ code: 'malformedRow' });
  });

  it('is refused without a machine column', async () => {
    await expect(parseContent(plain.replace('Type', 'Other'))).rejects.toMatchObject({
      code: 'missingColumn',
      location: { column: 'Type' },
    });
  });
});

it('a file of many chunks keeps every row and its quoted, multi-byte comment', async () => {
  const comment = 'Très "dur",\n漕ぐ 🚣';
  const rows = Array.from({ length: 3000 }, () => ({ Comments: comment }));

  const { details } = await parseContent(buildSeasonCsv(rows));

  expect(details.filter(({ workout }) => workout.note === comment)).toHaveLength(3000);
});
