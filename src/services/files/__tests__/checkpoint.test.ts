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

it('a checkpoint rejects once the task is cancelled', async () => {
  const controller = new AbortController();
  const checkpoint = createCheckpoint(createManualClock(), { signal: controller.signal });

  controller.abort();

  await expect(checkpoint()).rejects.toBeInstanceOf(CancellationError);
});
