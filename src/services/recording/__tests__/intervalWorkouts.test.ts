import {
  buildRepeats,
  createRecordingHarness,
  listWorkSplits,
} from '../../../../test/harnesses/recordingHarness';

test('4 x 5000 m with 246 m rowed in the rests is 20,000 m in 1:21:50.2', async () => {
  const timesSec = [1241.3, 1226.4, 1223.6, 1218.9];
  const harness = await createRecordingHarness({
    intervalPacesSec: timesSec.map(timeSec => (timeSec + 0.05) / 10),
    restPaceSec: (30 * 500) / 82.1,
    statusIntervalMs: 1000,
  });
  harness.link.dropCharacteristics(['0035', '0036', '003d']);
  await harness.startRowing(buildRepeats(4, { type: 'distance', value: 5000, restSec: 30 }));
  await harness.advanceSeconds(5010);

  const detail = await harness.getOnlyWorkout();
  expect(listWorkSplits(detail)).toEqual(timesSec.map(timeSec => [Math.round(timeSec * 10), 5000]));
  expect(detail.workout).toMatchObject({
    kind: 'intervals',
    distanceM: 20_000,
    totalTimeTenths: 49_102,
    avgPace500Tenths: 1227,
    restDistanceM: 246,
    restTimeTenths: 900,
  });
}, 180_000);

test('2 x 45:00 ended in the last rest counts no rest time as work', async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 1000 });
  harness.link.dropCharacteristics(['0035', '0036', '003d']);
  await harness.startRowing({
    type: 'fixedIntervals',
    interval: { type: 'time', value: 2700, restSec: 120 },
  });
  await harness.advanceSeconds(2700 + 120 + 2700 + 60);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(6);

  const detail = await harness.getOnlyWorkout();
  expect(listWorkSplits(detail)).toEqual([
    [27_000, 10_800],
    [27_000, 10_800],
  ]);
  expect(detail.workout).toMatchObject({ state: 'complete', totalTimeTenths: 54_000 });
}, 180_000);

test('a 3:00 interval reads 805 m from the start of its rest, not its last stroke', async () => {
  const harness = await createRecordingHarness({ paceSec: (180 * 500) / 805.2 });
  await harness.startRowing(buildRepeats(2, { type: 'time', value: 180, restSec: 60 }));
  await harness.advanceSeconds(181);

  const { samples } = await harness.getOnlyWorkout();
  expect(samples.filter(sample => sample.isStroke).at(-1)?.distanceDm).toBeLessThan(8050);
  expect(harness.live.getState().guidance?.lastResult).toMatchObject({
    timeTenths: 1800,
    distanceM: 805,
  });
});

test('3 x 8:00 has three full rows although each result follows the reset or the end', async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 1000 });
  await harness.startRowing(buildRepeats(3, { type: 'time', value: 480, restSec: 10 }));
  await harness.advanceSeconds(1465);

  expect(listWorkSplits(await harness.getOnlyWorkout())).toEqual(new Array(3).fill([4800, 1920]));
});

test('intervals without a rest are told apart when every result packet is lost', async () => {
  const harness = await createRecordingHarness({ intervalPacesSec: [125, 100, 150] });
  harness.link.dropCharacteristics(['0037', '0038', '0039', '003a']);
  await harness.startRowing(buildRepeats(3, { type: 'distance', value: 100 }));
  await harness.advanceSeconds(85);

  expect(listWorkSplits(await harness.getOnlyWorkout())).toEqual([
    [250, 100],
    [200, 100],
    [300, 100],
  ]);
});

test('a stop of 30 s in interval 2 keeps the interval index and follows the monitor', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildRepeats(3, { type: 'distance', value: 100, restSec: 10 }));
  await harness.advanceSeconds(45);
  harness.simulator.stopRowing();
  await harness.advanceSeconds(30);

  expect(harness.live.getState()).toMatchObject({
    phase: 'work',
    guidance: { stepIndex: 1, stepTimeTenths: 400, stepDistanceM: 40 },
    metrics: { remainder: { type: 'distance', value: 60 } },
  });
});

test('work totals stay constant in the samples of a rest', async () => {
  const harness = await createRecordingHarness({ restPaceSec: 200 });
  await harness.startRowing(buildRepeats(2, { type: 'distance', value: 100, restSec: 10 }));
  await harness.advanceSeconds(65);

  const restSamples = (await harness.getOnlyWorkout()).samples.filter(sample => sample.isRest);
  const positions = restSamples.map(sample => `${sample.elapsedTenths} ${sample.distanceDm}`);
  expect(restSamples.length).toBeGreaterThanOrEqual(10);
  expect(new Set(positions)).toEqual(new Set(['250 1000']));
});

test('the charts mark each rest', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildRepeats(3, { type: 'time', value: 20, restSec: 10 }));
  await harness.advanceSeconds(65);

  expect(harness.live.getState().charts.rests).toEqual([
    { start: 20, end: 29 },
    { start: 50, end: 59 },
  ]);
});

test.each([
  { name: 'the first interval', durationSec: 10, expectedSplits: [[100, 40]] },
  {
    name: 'a later interval',
    durationSec: 45,
    expectedSplits: [
      [250, 100],
      [100, 40],
    ],
  },
])('a termination in $name keeps the partial interval', async ({ durationSec, expectedSplits }) => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildRepeats(3, { type: 'distance', value: 100, restSec: 10 }));
  await harness.advanceSeconds(durationSec);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(6);

  const detail = await harness.getOnlyWorkout();
  expect(listWorkSplits(detail)).toEqual(expectedSplits);
  expect(detail.workout.distanceM).toBe(durationSec === 10 ? 40 : 140);
});

test('a termination drops a partial interval without distance', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildRepeats(3, { type: 'distance', value: 100, restSec: 10 }));
  await harness.advanceSeconds(30);
  harness.simulator.stopRowing();
  await harness.advanceSeconds(15);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(6);

  const detail = await harness.getOnlyWorkout();
  expect(listWorkSplits(detail)).toEqual([[250, 100]]);
  expect(detail.workout.totalTimeTenths).toBe(250);
});

test('a rest of 5:00 does not end the workout by inactivity', async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 1000 });
  await harness.startRowing(buildRepeats(2, { type: 'distance', value: 100, restSec: 300 }));
  await harness.advanceSeconds(355);

  expect(listWorkSplits(await harness.getOnlyWorkout())).toEqual([
    [250, 100],
    [250, 100],
  ]);
});

test("a stop lowers an interval's rate as on the monitor when its result is lost", async () => {
  const harness = await createRecordingHarness();
  harness.link.dropCharacteristics(['0038']);
  await harness.startRowing(buildRepeats(2, { type: 'time', value: 240, restSec: 30 }));
  await harness.advanceSeconds(120);
  harness.simulator.stopRowing();
  await harness.advanceSeconds(125);

  const [{ strokeCount }] = harness.simulator.getErgState().workout.results;
  const { lastResult } = harness.live.getState().guidance;
  expect(Math.abs(lastResult.spm - strokeCount / 4)).toBeLessThanOrEqual(1);
});
