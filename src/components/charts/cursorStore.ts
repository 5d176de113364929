import { createStore, type StoreApi } from 'zustand';
import type { PlotPoint } from './series';

interface Cursor {
  x: number;
  /** Null where the series has a gap. */
  point: PlotPoint | null;
}

/**
 * Null while no finger is on the chart. Unlike component state, a store renders only its
 * subscribers, and does so before the next frame.
 */
export type CursorStore = StoreApi<Cursor | null>;

export function createCursorStore(): CursorStore {
  return createStore<Cursor | null>(() => null);
}
