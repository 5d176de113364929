import { buildPiece, createRecordingHarness } from '../../../../test/harnesses/recordingHarness';
import { replayCapture } from '../replayCapture';

async function exportCaptureOf100m(durationSec: number) {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildPiece('distance', 100));
  await harness.advanceSeconds(durationSec);
  return harness.connection.exportCapture();
}

test('shared diagnostics replay to the workout that the phone recorded', async () => {
  expect(await replayCapture(await exportCaptureOf100m(27))).toMatchObject([
    { state: 'complete', totalTimeTenths: 250, distanceM: 100, splits: [{ distanceM: 100 }] },
  ]);
});

test('a capture that ends in mid-workout gives an interrupted workout', async () => {
  expect(await replayCapture(await exportCaptureOf100m(10))).toMatchObject([
    { state: 'interrupted', distanceM: 40 },
  ]);
});

test('an empty capture is rejected', async () => {
  await expect(replayCapture('\n')).rejects.toThrow('The capture has no packets');
});
