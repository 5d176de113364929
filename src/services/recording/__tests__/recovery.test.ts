import { buildPiece, createRecordingHarness } from '../../../../test/harnesses/recordingHarness';
import { deleteWorkout, updateWorkoutText } from '../../../db/workouts';
import { getIsoTimestamp } from '../../platform/Clock';

async function rowFor(durationSec: number, setup?: ReturnType<typeof buildPiece>) {
  const harness = await createRecordingHarness({ statusIntervalMs: 1000 });
  await harness.startRowing(setup);
  await harness.advanceSeconds(durationSec);
  return harness;
}

describe('after a force quit', () => {
  async function quitAt20Seconds(setup?: ReturnType<typeof buildPiece>) {
    const harness = await rowFor(20, setup);
    harness.forceQuit();
    return harness;
  }

  test('the launch marks the workout interrupted and announces it', async () => {
    const harness = await quitAt20Seconds();
    await harness.launch();

    const { workout } = await harness.getOnlyWorkout();
    expect(workout).toMatchObject({ state: 'interrupted', totalTimeTenths: 200, distanceM: 80 });
    expect(harness.live.getState().recoveredWorkoutId).toBe(workout.id);
  });

  test('the split in progress is recovered up to the last sample', async () => {
    const harness = await quitAt20Seconds();
    await harness.launch();

    expect((await harness.getOnlyWorkout()).splits).toMatchObject([
      { timeTenths: 200, distanceM: 80 },
    ]);
  });

  test('rowing on reopens the same workout, with a gap in its samples', async () => {
    const harness = await quitAt20Seconds();
    await harness.advanceSeconds(60);
    await harness.launch();
    await harness.advanceSeconds(10);

    const { workout, samples } = await harness.getOnlyWorkout();
    expect(workout).toMatchObject({ state: 'recording', distanceM: 360 });
    expect([samples[0].offsetTenths, samples.at(-1)?.offsetTenths]).toEqual([10, 900]);
    expect(harness.live.getState().reopenedWorkoutId).toBe(workout.id);
  });

  test('a piece that stands still is neither reopened nor recorded again', async () => {
    const harness = await quitAt20Seconds();
    harness.simulator.stopRowing();
    await harness.launch();
    await harness.advanceSeconds(30);

    expect((await harness.getOnlyWorkout()).workout.state).toBe('interrupted');
  });

  test('a piece that was finished meanwhile completes the workout', async () => {
    const harness = await quitAt20Seconds(buildPiece('distance', 200));
    await harness.advanceSeconds(60);
    await harness.launch();
    await harness.advanceSeconds(10);

    expect((await harness.getOnlyWorkout()).workout).toMatchObject({
      state: 'complete',
      totalTimeTenths: 500,
      distanceM: 200,
    });
  });

  test('rowing more than 30 minutes later is a new workout', async () => {
    const harness = await quitAt20Seconds();
    harness.clock.setEpochMs(harness.clock.getEpochMs() + 31 * 60_000);
    await harness.launch();
    await harness.advanceSeconds(10);

    const states = (await harness.listWorkouts()).map(({ workout }) => workout.state);
    expect(states).toEqual(['interrupted', 'recording']);
  });

  test('a rename and a note survive the reopening and the final write', async () => {
    const harness = await quitAt20Seconds(buildPiece('distance', 200));
    await harness.launch();
    const { id } = (await harness.getOnlyWorkout()).workout;
    const text = { name: 'Tuesday', note: 'Phone died' };
    await updateWorkoutText(harness.storage, id, text, getIsoTimestamp(harness.clock));
    await harness.advanceSeconds(40);

    expect((await harness.getOnlyWorkout()).workout).toMatchObject({ ...text, state: 'complete' });
  });

  test('rowing on in a workout that was deleted stores it whole', async () => {
    const harness = await quitAt20Seconds();
    await harness.launch();
    await deleteWorkout(harness.storage, (await harness.getOnlyWorkout()).workout.id);
    await harness.advanceSeconds(10);

    const { workout, samples } = await harness.getOnlyWorkout();
    expect([workout.distanceM, samples[0].offsetTenths]).toEqual([120, 10]);
  });
});

test('a force quit between the finish and the summary leaves a complete workout', async () => {
  const harness = await rowFor(20, buildPiece('distance', 100));
  harness.link.dropCharacteristics(['0039', '003a']);
  await harness.advanceSeconds(7);
  harness.forceQuit();
  await harness.launch();

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({
    state: 'complete',
    distanceM: 100,
  });
});

describe('after the inactivity timeout', () => {
  async function stopUntilTimeout() {
    const harness = await rowFor(20);
    await harness.settings.update({ inactivityMin: 1 });
    harness.simulator.stopRowing();
    await harness.advanceSeconds(62);
    return harness;
  }

  test('the workout is saved as complete', async () => {
    const { workout } = await (await stopUntilTimeout()).getOnlyWorkout();

    expect(workout).toMatchObject({ state: 'complete', totalTimeTenths: 200, distanceM: 80 });
  });

  test('connecting and rowing on reopens it', async () => {
    const harness = await stopUntilTimeout();
    harness.connection.connect();
    await harness.advanceSeconds(5);
    harness.simulator.startRowing();
    await harness.advanceSeconds(10);

    expect((await harness.getOnlyWorkout()).workout).toMatchObject({
      state: 'recording',
      distanceM: 120,
    });
  });
});

describe('with a full disk', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  test('the athlete is told and Live keeps working', async () => {
    const harness = await rowFor(10);
    harness.database.setDiskFull(true);
    await harness.advanceSeconds(10);

    expect(harness.live.getState()).toMatchObject({
      isSaveFailing: true,
      metrics: { distanceM: 80 },
    });
  });

  test('the final write is repeated until it succeeds, and only then announced', async () => {
    const harness = await rowFor(10, buildPiece('distance', 100));
    harness.database.setDiskFull(true);
    await harness.advanceSeconds(60);
    expect(harness.live.getState()).toMatchObject({ phase: 'finished', finishedWorkoutId: null });

    harness.database.setDiskFull(false);
    await harness.advanceSeconds(1);

    const { workout } = await harness.getOnlyWorkout();
    expect(workout).toMatchObject({ state: 'complete', distanceM: 100 });
    expect(harness.live.getState()).toMatchObject({
      isSaveFailing: false,
      finishedWorkoutId: workout.id,
    });
  });

  test('two workouts in a row are both stored once space returns', async () => {
    const harness = await createRecordingHarness();
    harness.database.setDiskFull(true);
    for (const distanceM of [100, 120]) {
      await harness.startRowing(buildPiece('distance', distanceM));
      await harness.advanceSeconds(35);
    }
    harness.database.setDiskFull(false);
    await harness.advanceSeconds(1);

    expect((await harness.listWorkouts()).map(({ workout }) => workout.distanceM)).toEqual([
      100, 120,
    ]);
  });
});

test('the background service runs from the first stroke until the workout is stored', async () => {
  const harness = await createRecordingHarness();
  const { start, stop } = harness.backgroundService;
  expect(start).not.toHaveBeenCalled();

  await harness.startRowing(buildPiece('distance', 100));
  await harness.advanceSeconds(10);
  expect(start.mock.calls).toEqual([
    [expect.objectContaining({ title: 'Recording your workout' })],
  ]);
  expect(stop).not.toHaveBeenCalled();

  await harness.advanceSeconds(20);
  expect(stop).toHaveBeenCalledTimes(1);
});
