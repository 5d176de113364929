import type { WorkoutSource } from './workout';

/**
 * Returns the longest step between two sample offsets that is still continuous data; a longer
 * step is a link outage or a pause. The recorder writes a row every second, while imported files
 * have only a row per stroke.
 */
export function getMaxSampleGapTenths(source: WorkoutSource): number {
  return source === 'monitor' ? 40 : 150;
}
