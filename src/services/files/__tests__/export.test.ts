import FitParser from 'fit-file-parser';
import Papa from 'papaparse';
import { buildDetail, buildSample, buildSplit, buildWorkout } from '../../../../test/builders';
import {
  exportWorkout,
  FileTestPhone,
  parseWorkout,
} from '../../../../test/harnesses/FileTestPhone';
import { generateDetail, generatePlanWorkout } from '../../../../test/summaryScenarios';
import type { WorkoutDetail } from '../../../domain/workout';
import { EXPORT_FORMATS } from '../export/outgoingFiles';

const START = '2026-07-15T17:15:00.000Z';

/** 2000 m in 6:32.9, with strokes from 2 s to 392.6 s and 1998.5 m. */
const RACE: WorkoutDetail = {
  workout: buildWorkout({ startedAt: START, utcOffsetMinutes: -420, totalTimeTenths: 3929 }),
  splits: [buildSplit({ timeTenths: 3929, distanceM: 2000 })],
  samples: [
    buildSample({ elapsedTenths: 20, distanceDm: 85, isStroke: true, hr: 140 }),
    buildSample({ elapsedTenths: 30, distanceDm: 140 }),
    buildSample({ elapsedTenths: 3926, distanceDm: 19_985, isStroke: true }),
  ],
};

const WITHOUT_REST_SAMPLES: WorkoutDetail = {
  workout: buildWorkout({
    structure: 'intervals',
    distanceM: 1000,
    totalTimeTenths: 2400,
    restTimeTenths: 600,
    restDistanceM: 40,
  }),
  splits: [
    buildSplit({ index: 0 }),
    buildSplit({ index: 1, isRest: true, timeTenths: 600, distanceM: 40 }),
    buildSplit({ index: 2 }),
  ],
  samples: [buildSample({ elapsedTenths: 100, distanceDm: 416, isStroke: true })],
};

function parseCsv(content: Buffer) {
  return Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function exportFit(detail: WorkoutDetail) {
  const content = await exportWorkout(detail, 'fit');
  return new FitParser({ force: false, strict: true }).parseAsync(new Uint8Array(content).buffer);
}

async function exportTcx(detail: WorkoutDetail) {
  return (await exportWorkout(detail, 'tcx')).toString();
}

function pickTotals({ workout, splits }: WorkoutDetail) {
  const { startedAt, machineType, distanceM, totalTimeTenths, restDistanceM, restTimeTenths } =
    workout;
  return {
    totals: { startedAt, machineType, distanceM, totalTimeTenths, restDistanceM, restTimeTenths },
    isIntervals: workout.structure === 'intervals',
    splits: splits.map(split => [split.isRest, split.timeTenths, split.distanceM]),
  };
}

describe.each(EXPORT_FORMATS)('export as %s, then import,', format => {
  it.each([
    ['a race', RACE],
    ['intervals', generatePlanWorkout(START, 1180)],
    ['intervals with a link outage', WITHOUT_REST_SAMPLES],
    ['a ride', generateDetail(START, { machineType: 'bike', pace500Tenths: 620, spm: 82 })],
    ['a ski', generateDetail(START, { machineType: 'ski' })],
    [
      'intervals without rests',
      generateDetail(START, { partsM: [1000] }, { structure: 'intervals' }),
    ],
  ])('keeps the totals and splits of %s', async (_name, detail) => {
    const imported = await parseWorkout(await exportWorkout(detail, format));

    expect(pickTotals(imported)).toEqual(pickTotals(detail));
  });

  it('keeps the totals of a workout without splits and samples, and invents no samples', async () => {
    const detail = { workout: WITHOUT_REST_SAMPLES.workout, splits: [], samples: [] };

    const imported = await parseWorkout(await exportWorkout(detail, format));

    expect(pickTotals(imported).totals).toEqual(pickTotals(detail).totals);
    expect(imported.samples).toEqual([]);
  });

  it('keeps the distance after the last full split', async () => {
    const detail = { ...buildDetail(), splits: [buildSplit({ timeTenths: 1200, distanceM: 500 })] };

    const { splits } = await parseWorkout(await exportWorkout(detail, format));

    expect(splits.map(split => split.distanceM)).toEqual([500, 1500]);
  });

  it('adds nothing to the phone that exported it', async () => {
    const phone = await FileTestPhone.create([RACE]);

    const { plan } = await phone.importFile(await exportWorkout(RACE, format));

    expect(plan.workouts).toMatchObject([{ action: 'skip' }]);
  });
});

describe('TCX', () => {
  it('runs from 0 m at the start to 2000 m at the finish', async () => {
    const points = (await exportTcx(RACE)).match(/<Time>.*?<\/DistanceMeters>/g);

    expect([points?.at(0), points?.at(-1)]).toEqual([
      '<Time>2026-07-15T17:15:00Z</Time><DistanceMeters>0</DistanceMeters>',
      '<Time>2026-07-15T17:21:32.900Z</Time><DistanceMeters>2000</DistanceMeters>',
    ]);
  });

  it('has no Track in a rest without samples', async () => {
    const [, , restLap] = (await exportTcx(WITHOUT_REST_SAMPLES)).split('<Lap ');

    expect(restLap).toContain('<Intensity>Resting</Intensity>');
    expect(restLap).not.toContain('<Track>');
  });

  it('omits the heart rate of a sample without a reading', async () => {
    expect((await exportTcx(RACE)).match(/<HeartRateBpm>/g)).toHaveLength(1);
  });

  it('keeps a note with markup as text', async () => {
    const detail = { ...RACE, workout: { ...RACE.workout, note: '<&> ]]> 🚣' } };

    expect((await parseWorkout(await exportTcx(detail))).workout.note).toBe('<&> ]]> 🚣');
  });
});

describe('FIT', () => {
  it('runs from 0 m at the start to 2000 m at the finish', async () => {
    const { records } = await exportFit(RACE);

    expect([records?.at(0), records?.at(-1)]).toMatchObject([
      { timestamp: new Date(START), distance: 0 },
      { timestamp: new Date('2026-07-15T17:21:33Z'), distance: 2000 },
    ]);
  });

  it.each([
    ['rower', 'rowing', 'indoor_rowing'],
    ['ski', 'fitness_equipment', 'indoor_skiing'],
    ['bike', 'cycling', 'indoor_cycling'],
  ] as const)('states the sport of the %s', async (machineType, sport, subSport) => {
    const { sessions } = await exportFit(buildDetail({ machineType }));

    expect(sessions).toMatchObject([{ sport, sub_sport: subSport }]);
  });

  it('omits the heart rate of a sample without a reading', async () => {
    const { records } = await exportFit(RACE);

    expect(records?.map(record => record.heart_rate).filter(Boolean)).toEqual([140]);
  });

  it('carries the UTC offset', async () => {
    const { workout } = await parseWorkout(await exportWorkout(RACE, 'fit'));

    expect(workout.utcOffsetMinutes).toBe(-420);
  });
});

describe('the stroke CSV', () => {
  it('has one row per stroke', async () => {
    expect(parseCsv(await exportWorkout(RACE, 'csv'))).toMatchObject([
      { Number: '1', 'Time (seconds)': '2', 'Distance (meters)': '8.5', 'Heart Rate': '140' },
      { Number: '2', 'Time (seconds)': '392.6', 'Distance (meters)': '1998.5', 'Heart Rate': '' },
    ]);
  });

  it('has one row per sample if the monitor reported no strokes', async () => {
    const samples = RACE.samples.map(sample => ({ ...sample, isStroke: false }));

    expect(parseCsv(await exportWorkout({ ...RACE, samples }, 'csv'))).toHaveLength(3);
  });
});

describe('the history CSV', () => {
  it.each(['=1+1', '+1', '@SUM(A1)', '=1\n+1'])('keeps the name %j as text', async name => {
    const phone = await FileTestPhone.create([buildDetail({ name })]);

    expect(parseCsv(await phone.exportHistory())).toMatchObject([{ Name: `'${name}` }]);
  });

  it('has one row for each workout of a history of several pages', async () => {
    const workouts = Array.from({ length: 250 }, () => ({
      workout: buildWorkout(),
      splits: [],
      samples: [],
    }));
    const phone = await FileTestPhone.create(workouts);

    const ids = parseCsv(await phone.exportHistory()).map(row => row['Workout ID']);

    expect(ids.sort()).toEqual(workouts.map(({ workout }) => workout.id).sort());
  });

  it('is imported with its names, local times and states', async () => {
    const fields = {
      name: '=1+1',
      note: 'Très "dur",\nmais bon',
      startedAt: START,
      timeZone: 'America/Los_Angeles',
      utcOffsetMinutes: -420,
      kind: 'demo',
      state: 'interrupted',
    } as const;
    const detail = buildDetail(fields);
    const phone = await FileTestPhone.create([detail]);

    const { workout } = await parseWorkout(await phone.exportHistory());

    expect(workout).toMatchObject({ ...fields, id: detail.workout.id, distanceM: 2000 });
  });
});
