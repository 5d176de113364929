import {
  buildPiece,
  createRecordingHarness,
  listWorkSplits,
} from '../../../../test/harnesses/recordingHarness';
import { getWorkout } from '../../../db/workouts';
import { getWallClockStart } from '../../../domain/localTime';
import { computePaceTenths } from '../../../domain/pace';

test('a finished piece has the totals and the splits of the monitor', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing({
    type: 'piece',
    goal: { type: 'distance', value: 250 },
    splitSize: 100,
  });
  await harness.advanceSeconds(65);

  const detail = await harness.getOnlyWorkout();
  expect(detail.workout).toMatchObject({
    state: 'complete',
    kind: 'free',
    structure: 'distance',
    totalTimeTenths: 625,
    distanceM: 250,
    avgPace500Tenths: 1250,
    avgWatts: 179,
  });
  expect(listWorkSplits(detail)).toEqual([
    [250, 100],
    [250, 100],
    [125, 50],
  ]);
  expect(harness.live.getState()).toMatchObject({
    phase: 'idle',
    finishedWorkoutId: detail.workout.id,
  });
});

test('the series has a row for each second and one for each stroke', async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 100 });
  await harness.startRowing(buildPiece('time', 30));
  await harness.advanceSeconds(32);

  const { workout, samples } = await harness.getOnlyWorkout();
  expect(samples.filter(sample => !sample.isStroke)).toHaveLength(31);
  expect(samples.filter(sample => sample.isStroke)).toHaveLength(workout.strokeCount!);
  expect(samples.at(-1)).toMatchObject({ elapsedTenths: 300, distanceDm: 1200 });
});

test('20:00 with a third of the notifications dropped is 3682 m in Live and in storage', async () => {
  const harness = await createRecordingHarness({
    paceSec: (1200 * 500) / 3682.4,
    dropRate: 1 / 3,
    statusIntervalMs: 1000,
  });
  let finalDistanceM: number | null = null;
  harness.live.subscribe(({ phase, metrics }) => {
    finalDistanceM = phase === 'finished' ? metrics.distanceM : finalDistanceM;
  });
  await harness.startRowing(buildPiece('time', 1200));
  await harness.advanceSeconds(1215);

  const { workout, samples } = await harness.getOnlyWorkout();
  expect(finalDistanceM).toBe(3682);
  expect(workout).toMatchObject({ totalTimeTenths: 12_000, distanceM: 3682 });
  expect(samples.at(-1)).toMatchObject({ elapsedTenths: 12_000, distanceDm: 36_820 });
});

test('a piece is completed from the status when every result packet is lost', async () => {
  const harness = await createRecordingHarness();
  harness.link.dropCharacteristics(['0037', '0038', '0039', '003a']);
  await harness.startRowing(buildPiece('distance', 200));
  await harness.advanceSeconds(56);

  const detail = await harness.getOnlyWorkout();
  expect(detail.workout).toMatchObject({ state: 'complete', totalTimeTenths: 500, distanceM: 200 });
  expect(listWorkSplits(detail)).toEqual([[500, 200]]);
});

test('a split whose result packet is lost is taken from the status', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing({
    type: 'piece',
    goal: { type: 'distance', value: 400 },
    splitSize: 100,
  });
  await harness.advanceSeconds(25);
  harness.simulator.update({ paceSec: 100 });
  await harness.advanceSeconds(5);
  harness.link.dropCharacteristics(['0037', '0038']);
  await harness.advanceSeconds(17);
  harness.simulator.update({ paceSec: 150 });
  await harness.advanceSeconds(40);
  harness.link.dropCharacteristics([]);
  await harness.advanceSeconds(20);

  const { results } = harness.simulator.getErgState().workout;
  expect(listWorkSplits(await harness.getOnlyWorkout())).toEqual(
    results.map(result => [Math.round(result.timeSec * 10), result.distanceM]),
  );
});

describe('after rowing at 300 W and stopping', () => {
  async function rowAndStop() {
    const harness = await createRecordingHarness({ paceSec: 105.27 });
    await harness.startRowing();
    await harness.advanceSeconds(30);
    expect(harness.live.getState().metrics.watts).toBe(300);
    harness.simulator.stopRowing();
    await harness.advanceSeconds(7);
    return harness;
  }

  test('pace, power and rate are missing within 7 s', async () => {
    const { live } = await rowAndStop();

    expect(live.getState().metrics).toMatchObject({ pace500Tenths: null, watts: null, spm: null });
  });

  test('a stop of 2:00 adds no metres and no strokes', async () => {
    const harness = await rowAndStop();
    const { distanceM, strokeCount } = harness.live.getState().metrics;
    await harness.advanceSeconds(113);

    expect(distanceM).toBe(142);
    expect((await harness.getOnlyWorkout()).workout).toMatchObject({ distanceM, strokeCount });
  });
});

test('pace and heart rate are missing once the monitor has sent no status for 5 s', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing();
  await harness.advanceSeconds(10);
  harness.simulator.update({ dropRate: 1 });
  await harness.advanceSeconds(6);

  expect(harness.live.getState().metrics).toMatchObject({ pace500Tenths: null, hr: null });
});

describe('with a heart rate of 255 for 60 s, 140, 0 for 10 s and 140', () => {
  async function rowWithGaps() {
    const harness = await createRecordingHarness();
    const displayedRates = [];
    await harness.startRowing();
    for (const [heartRate, durationSec] of [
      [255, 60],
      [140, 20],
      [0, 10],
      [140, 20],
    ]) {
      harness.simulator.update({ heartRate });
      await harness.advanceSeconds(durationSec);
      displayedRates.push(harness.live.getState().metrics.hr);
    }
    return { ...harness, displayedRates };
  }

  test('the gaps show no value and sound no beep', async () => {
    const { displayedRates, sounds } = await rowWithGaps();

    expect(displayedRates).toEqual([null, 140, null, 140]);
    expect(sounds).toEqual([]);
  });

  test('the gaps count towards no average, maximum or zone', async () => {
    const { workout, samples } = await (await rowWithGaps()).getOnlyWorkout();

    expect(workout).toMatchObject({ avgHr: 140, maxHr: 140, zoneSeconds: [0, 0, 0, 40, 0, 0, 0] });
    expect(new Set(samples.map(sample => sample.hr))).toEqual(new Set([null, 140]));
  });
});

test('a new maximum heart rate applies to the whole of the open workout', async () => {
  const harness = await createRecordingHarness({ heartRate: 161 });
  await harness.startRowing();
  await harness.advanceSeconds(20);
  await harness.settings.update({ maxHr: 220 });
  await harness.advanceSeconds(1);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    zoneMaxHr: 220,
    zoneSeconds: [0, 0, 0, 21, 0, 0, 0],
  });
});

test('12,000 m on the bike in 29:14.3 is 2:26.1 per 1000 m and 112 W', async () => {
  const harness = await createRecordingHarness({
    model: 'bike',
    paceSec: 1754.35 / 12,
    statusIntervalMs: 1000,
  });
  await harness.startRowing(buildPiece('distance', 12_000));
  await harness.advanceSeconds(1760);

  const { workout } = await harness.getOnlyWorkout();
  expect(workout).toMatchObject({ machineType: 'bike', totalTimeTenths: 17_543, avgWatts: 112 });
  expect(computePaceTenths(workout.totalTimeTenths, workout.distanceM, 1000)).toBe(1461);
});

test('a start at 10:15 in Los Angeles keeps that time when the phone moves to London', async () => {
  const harness = await createRecordingHarness();
  harness.clock.setTimeZone('America/Los_Angeles', -420);
  harness.clock.setEpochMs(Date.parse('2026-07-15T17:15:00Z'));
  await harness.startRowing();
  await harness.advanceSeconds(10);
  harness.clock.setTimeZone('Europe/London', 60);
  await harness.advanceSeconds(10);

  const { workout } = await harness.getOnlyWorkout();
  expect(workout).toMatchObject({
    startedAt: '2026-07-15T17:15:00.000Z',
    timeZone: 'America/Los_Angeles',
  });
  expect(getWallClockStart(workout).toISOString()).toBe('2026-07-15T10:15:00.000Z');
});

test('Live has the force curve of this stroke and of the one before', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing();
  await harness.advanceSeconds(5);
  const firstCurve = harness.live.getState().forceCurves?.current;
  while (harness.live.getState().forceCurves?.current === firstCurve) {
    await harness.advanceSeconds(0.5);
  }

  expect(firstCurve?.length).toBeGreaterThan(10);
  expect(harness.live.getState().forceCurves?.previous).toBe(firstCurve);
});

test('a demo workout has the kind demo and is never synced', async () => {
  const harness = await createRecordingHarness();
  harness.connection.startDemo('ski');
  await harness.advanceSeconds(2);
  harness.connection.startDemoRowing();
  await harness.advanceSeconds(15);

  const { workout } = await harness.getOnlyWorkout();
  expect(await getWorkout(harness.storage, workout.id)).toMatchObject({
    kind: 'demo',
    machineType: 'ski',
    syncState: 'never',
  });
});

test('a workout that is cancelled before the first stroke is not saved', async () => {
  const harness = await createRecordingHarness();
  harness.simulator.setUpWorkout(buildPiece('distance', 2000));
  await harness.advanceSeconds(5);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(10);

  expect(await harness.listWorkouts()).toEqual([]);
});

test('two pieces in a row are two workouts', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildPiece('distance', 100));
  await harness.advanceSeconds(27);
  await harness.startRowing(buildPiece('distance', 100));
  await harness.advanceSeconds(27);

  const details = await harness.listWorkouts();
  expect(details.map(listWorkSplits)).toEqual([[[250, 100]], [[250, 100]]]);
});
