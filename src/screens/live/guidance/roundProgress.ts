import { clampValue } from '../../../domain/arithmetic';

const STEP_COUNT = 400;

/** Rounds a share to about one dp of a full-width bar, so that smaller changes render nothing. */
export function roundProgress(progress: number): number {
  return Math.round(clampValue(progress, 0, 1) * STEP_COUNT) / STEP_COUNT;
}
