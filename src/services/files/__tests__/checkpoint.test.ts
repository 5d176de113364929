import { createManualClock } from '../../../../dev/node/manualClock';
import { CancellationError, createCheckpoint, scopeCheckpoint } from '../checkpoint';

it('a checkpoint does not yield during the first 50 ms', async () => {
  const clock = createManualClock();
  const onProgress = jest.fn();
  const checkpoint = createCheckpoint(clock, { onProgress });
  await clock.advance(49);

  await checkpoint(0.5);

  expect(onProgress).not.toHaveBeenCalled();
});

it('after 50 ms a checkpoint reports the fraction of the whole task', async () => {
  const clock = createManualClock();
  const onProgress = jest.fn();
  const checkpoint = scopeCheckpoint(createCheckpoint(clock, { onProgress }), 1, 2);
  await clock.advance(50);

  await Promise.all([checkpoint(0.5), clock.advance(0)]);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});

it('checkpoints report progress at most every 250 ms', async () => {
  const clock = createManualClock();
  const onProgress = jest.fn();
  const checkpoint = createCheckpoint(clock, { onProgress });

  for (const fraction of [0.1, 0.2, 0.3, 0.4, 0.5, 0.6]) {
    await clock.advance(50);
    await Promise.all([checkpoint(fraction), clock.advance(0)]);
  }

  expect(onProgress.mock.calls).toEqual([[0.1], [0.6]]);
});

it('a checkpoint rejects once the task is cancelled', async () => {
  const controller = new AbortController();
  const checkpoint = createCheckpoint(createManualClock(), { signal: controller.signal });

  controller.abort();

  await expect(checkpoint()).rejects.toBeInstanceOf(CancellationError);
});
