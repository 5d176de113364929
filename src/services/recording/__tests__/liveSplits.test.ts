import { sum } from 'd3-array';
import {
  createRecordingHarness,
  listWorkSplits,
} from '../../../../test/harnesses/recordingHarness';

test('Live lists splits at the chosen step, also when the step changes in mid-workout', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing();
  await harness.advanceSeconds(70);
  harness.live.setSplitStep({ type: 'time', value: 30 });

  expect(listWorkSplits(harness.live.getState())).toEqual([
    [300, 120],
    [300, 120],
  ]);
  expect(harness.live.getState().currentSplit).toMatchObject({ index: 2, distanceM: 40 });
});

test("Live's splits add up to its distance between two samples", async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 100 });
  harness.live.setSplitStep({ type: 'distance', value: 100 });
  await harness.startRowing();
  await harness.advanceSeconds(24);

  for (let packetIndex = 0; packetIndex < 20; packetIndex++) {
    await harness.advanceSeconds(0.1);
    const { splits, currentSplit, metrics } = harness.live.getState();
    expect(sum([...splits, currentSplit], split => split?.distanceM)).toBe(metrics.distanceM);
  }
});

test("Live's split in progress does not run ahead of its distance after a stroke", async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 1000 });
  await harness.startRowing();
  await harness.advanceSeconds(10);

  for (let stepIndex = 0; stepIndex < 60; stepIndex++) {
    await harness.advanceSeconds(0.1);
    const { currentSplit, metrics } = harness.live.getState();
    expect(currentSplit.distanceM).toBe(metrics.distanceM);
  }
});

test("Live's completed splits keep their identity during the next split", async () => {
  const harness = await createRecordingHarness({ statusIntervalMs: 100 });
  harness.live.setSplitStep({ type: 'distance', value: 100 });
  await harness.startRowing();
  await harness.advanceSeconds(27);
  const { splits } = harness.live.getState();
  await harness.advanceSeconds(1.5);

  expect(harness.live.getState().splits).toBe(splits);
});
