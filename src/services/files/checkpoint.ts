import { waitFor, type Clock } from '../platform/Clock';

const MAX_BLOCKING_MS = 50;
/** Each report renders the screen, which takes time from the task. */
const MIN_REPORT_INTERVAL_MS = 250;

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
  let lastReportMs = -Infinity;
  let latestFraction = 0;
  return async (fraction = latestFraction) => {
    latestFraction = fraction;
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastYieldMs >= MAX_BLOCKING_MS) {
      if (nowMs - lastReportMs >= MIN_REPORT_INTERVAL_MS) {
        lastReportMs = nowMs;
        onProgress?.(fraction);
      }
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

/** Like `[...items]`, with a checkpoint after each item that a generator computes. */
export async function collectWithCheckpoints<Item>(
  items: Iterable<Item>,
  checkpoint: Checkpoint,
): Promise<Item[]> {
  const collected: Item[] = [];
  for (const item of items) {
    collected.push(item);
    await checkpoint();
  }
  return collected;
}
