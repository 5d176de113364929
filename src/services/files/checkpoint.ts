import { waitFor, type Clock } from '../platform/Clock';

const MAX_BLOCKING_MS = 50;

export class CancellationError extends Error {}

/**
 * Long work awaits this between steps, with the completed fraction from 0 to 1 if that changed.
 * It lets the UI run when that is due, and rejects with `CancellationError` once cancelled.
 */
export type Checkpoint = (fraction?: number) => Promise<void>;

interface CheckpointOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export function createCheckpoint(
  clock: Clock,
  { signal, onProgress }: CheckpointOptions = {},
): Checkpoint {
  let lastYieldMs = clock.getMonotonicMs();
  let latestFraction = 0;
  return async (fraction = latestFraction) => {
    latestFraction = fraction;
    if (clock.getMonotonicMs() - lastYieldMs >= MAX_BLOCKING_MS) {
      onProgress?.(fraction);
      await waitFor(clock, 0);
      lastYieldMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) {
      throw new CancellationError('The task was cancelled');
    }
  };
}

/** Returns the checkpoint of step `stepIndex` out of `stepCount` equal steps. */
export function scopeCheckpoint(
  checkpoint: Checkpoint,
  stepIndex: number,
  stepCount: number,
): Checkpoint {
  return fraction =>
    checkpoint(fraction === undefined ? undefined : (stepIndex + fraction) / stepCount);
}

/** Calls `visit` with consecutive slices of `items`, with a checkpoint before each. */
export async function forEachSlice<Item>(
  items: readonly Item[],
  sliceLength: number,
  checkpoint: Checkpoint,
  visit: (slice: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += sliceLength) {
    await checkpoint();
    await visit(items.slice(start, start + sliceLength));
  }
}

const MAP_SLICE_LENGTH = 100;

/** Like `items.map(convert)`, with checkpoints. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachSlice(items, MAP_SLICE_LENGTH, checkpoint, slice => {
    slice.forEach(item => results.push(convert(item, results.length)));
  });
  return results;
}
