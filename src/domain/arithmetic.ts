import { sum } from 'd3-array';

/** Returns `max` if `min` exceeds it. */
export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Divides `total` into whole numbers that add up to it, in proportion to `weights`, or equally if
 * all weights are 0.
 */
export function apportionTotal(total: number, weights: readonly number[]): number[] {
  const effectiveWeights = sum(weights) > 0 ? weights : weights.map(() => 1);
  const totalWeight = sum(effectiveWeights);
  let cumulativeWeight = 0;
  let assignedTotal = 0;
  return effectiveWeights.map(weight => {
    cumulativeWeight += weight;
    const part = Math.round((total * cumulativeWeight) / totalWeight) - assignedTotal;
    assignedTotal += part;
    return part;
  });
}
