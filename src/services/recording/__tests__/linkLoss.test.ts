import {
  buildPiece,
  buildRepeats,
  createRecordingHarness,
  listWorkSplits,
} from '../../../../test/harnesses/recordingHarness';

async function rowFor(durationSec: number, setup?: ReturnType<typeof buildPiece>) {
  const harness = await createRecordingHarness({ intervalPacesSec: [125, 100, 150, 110, 130] });
  await harness.startRowing(setup);
  await harness.advanceSeconds(durationSec);
  return harness;
}

test('while the link is down the totals stay and the readings are missing', async () => {
  const harness = await rowFor(20);
  harness.simulator.update({ isLinkUp: false });
  await harness.advanceSeconds(1);

  expect(harness.live.getState().metrics).toMatchObject({
    distanceM: 80,
    pace500Tenths: null,
    watts: null,
    spm: null,
    hr: null,
  });
});

test('after an outage of 60 s the distance continues from the monitor', async () => {
  const harness = await rowFor(20);
  await harness.cutLink(60);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    state: 'recording',
    distanceM: 340,
  });
});

test('an outage is a gap in the samples', async () => {
  const harness = await rowFor(20);
  await harness.cutLink(60);

  const { samples } = await harness.getOnlyWorkout();
  expect(samples.filter(({ offsetTenths }) => offsetTenths > 200 && offsetTenths < 800)).toEqual(
    [],
  );
  expect(samples.at(-1)?.offsetTenths).toBe(850);
});

test('after 180 s without a link the workout is saved as interrupted', async () => {
  const harness = await rowFor(20);
  harness.simulator.update({ isLinkUp: false });
  await harness.advanceSeconds(181);

  const { workout } = await harness.getOnlyWorkout();
  expect(workout).toMatchObject({ state: 'interrupted', distanceM: 80 });
  expect(harness.live.getState().finishedWorkoutId).toBe(workout.id);
});

test.each([
  { name: 'rest', cutSec: 10, expectedM: 100 },
  { name: 'next interval', cutSec: 30, expectedM: 150 },
])('a link that returns in the $name gives the exact missed row', async ({ cutSec, expectedM }) => {
  const harness = await rowFor(20, buildRepeats(3, { type: 'distance', value: 100, restSec: 20 }));
  await harness.cutLink(cutSec);

  expect(listWorkSplits(harness.live.getState())).toEqual([[250, 100]]);
  expect(harness.live.getState().metrics.distanceM).toBe(expectedM);
});

describe('an outage across three boundaries', () => {
  async function recordWithOutage() {
    const harness = await rowFor(
      10,
      buildRepeats(5, { type: 'distance', value: 100, restSec: 10 }),
    );
    await harness.cutLink(100);
    await harness.advanceSeconds(60);
    return harness.getOnlyWorkout();
  }

  test('leaves the totals of the monitor', async () => {
    const { workout } = await recordWithOutage();

    expect(workout).toMatchObject({ totalTimeTenths: 1230, distanceM: 500, restTimeTenths: 400 });
  });

  test('gives no pace to the intervals of which no result is known', async () => {
    const { splits } = await recordWithOutage();

    const paces = splits.filter(split => !split.isRest).map(split => split.avgPace500Tenths);
    expect(paces).toEqual([null, null, 1500, 1100, 1300]);
  });
});

test('the summary gives the distance of a rest that passed before the app connected', async () => {
  const harness = await createRecordingHarness({ restPaceSec: 250 });
  harness.connection.disconnect();
  await harness.startRowing(buildRepeats(2, { type: 'distance', value: 100, restSec: 20 }));
  await harness.advanceSeconds(50);
  harness.connection.connect();
  await harness.advanceSeconds(30);

  expect((await harness.getOnlyWorkout()).workout.restDistanceM).toBe(40);
});

describe('after connecting in the third of three unequal intervals', () => {
  async function connectLate() {
    const harness = await createRecordingHarness();
    harness.connection.disconnect();
    const intervals = [100, 120, 400].map(value => ({ type: 'distance' as const, value }));
    await harness.startRowing({ type: 'variableIntervals', intervals });
    await harness.advanceSeconds(60);
    harness.connection.connect();
    await harness.advanceSeconds(10);
    return harness;
  }

  test('the distance is not above what was rowed', async () => {
    const { workout } = await (await connectLate()).getOnlyWorkout();

    expect(workout.distanceM).toBeLessThanOrEqual(280);
  });

  test('the summary gives the totals of the whole workout', async () => {
    const harness = await connectLate();
    await harness.advanceSeconds(90);

    const detail = await harness.getOnlyWorkout();
    expect(detail.workout).toMatchObject({ totalTimeTenths: 1550, distanceM: 620 });
    expect(listWorkSplits(detail)).toEqual([
      [275, 110],
      [275, 110],
      [1000, 400],
    ]);
  });
});

test('a summary without the final state still completes the workout', async () => {
  const harness = await rowFor(43, buildRepeats(2, { type: 'distance', value: 100 }));
  harness.link.dropCharacteristics(['0031', '0037']);
  await harness.advanceSeconds(5);
  harness.connection.disconnect();
  await harness.advanceSeconds(1);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    state: 'complete',
    totalTimeTenths: 450,
    distanceM: 200,
  });
});

test('a monitor that returns finished completes the workout with its final values', async () => {
  const harness = await rowFor(20, buildPiece('distance', 200));
  await harness.cutLink(60);
  await harness.advanceSeconds(5);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    state: 'complete',
    totalTimeTenths: 500,
    distanceM: 200,
  });
});

test('a monitor that returns in another workout closes the old one and starts a new one', async () => {
  const harness = await rowFor(20, buildPiece('distance', 2000));
  harness.simulator.update({ isLinkUp: false });
  harness.simulator.pressMenu();
  await harness.advanceSeconds(3);
  await harness.startRowing(buildPiece('distance', 500));
  await harness.cutLink(40);
  await harness.advanceSeconds(5);

  expect((await harness.listWorkouts()).map(({ workout }) => workout)).toMatchObject([
    { state: 'interrupted', distanceM: 80 },
    { state: 'recording', distanceM: 200 },
  ]);
});

test('a monitor that returns idle closes the workout as interrupted', async () => {
  const harness = await rowFor(20);
  harness.simulator.update({ isLinkUp: false });
  harness.simulator.pressMenu();
  await harness.cutLink(10);
  await harness.advanceSeconds(3);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    state: 'interrupted',
    distanceM: 80,
  });
});

test('End saves the workout and ends it on the monitor', async () => {
  const harness = await rowFor(20);
  const [workoutId] = await Promise.all([harness.live.endWorkout(), harness.advanceSeconds(3)]);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    id: workoutId,
    state: 'complete',
  });
  expect(harness.simulator.getErgState().workout.stage).toBe('waiting');
});

test('End without a workout resolves to null', async () => {
  const harness = await createRecordingHarness();

  expect(await harness.live.endWorkout()).toBeNull();
});

test('End saves the workout when the monitor does not answer', async () => {
  const harness = await rowFor(20);
  harness.simulator.update({ commandMode: 'ignore' });
  const [workoutId] = await Promise.all([harness.live.endWorkout(), harness.advanceSeconds(20)]);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    id: workoutId,
    state: 'complete',
  });
});

describe('after End while the link is down', () => {
  async function endWithoutLink() {
    const harness = await rowFor(20);
    harness.simulator.update({ isLinkUp: false });
    await harness.advanceSeconds(5);
    await harness.live.endWorkout();
    return harness;
  }

  test('the piece is not recorded again when the link returns', async () => {
    const harness = await endWithoutLink();
    await harness.cutLink(10);
    await harness.advanceSeconds(30);

    expect((await harness.getOnlyWorkout()).workout).toMatchObject({
      state: 'complete',
      distanceM: 80,
    });
  });

  test('the piece is not recorded again after a restart', async () => {
    const harness = await endWithoutLink();
    harness.forceQuit();
    harness.simulator.update({ isLinkUp: true });
    await harness.launch();
    await harness.advanceSeconds(30);

    expect(harness.connection.getState().status).toBe('connected');
    expect((await harness.getOnlyWorkout()).workout.distanceM).toBe(80);
  });

  test('the next piece is recorded', async () => {
    const harness = await endWithoutLink();
    await harness.cutLink(10);
    harness.simulator.pressMenu();
    await harness.advanceSeconds(3);
    await harness.startRowing();
    await harness.advanceSeconds(10);

    expect((await harness.listWorkouts()).map(({ workout }) => workout.distanceM)).toEqual([
      80, 40,
    ]);
  });
});
