import type { Split } from './workout';

/** Returns the work splits, without warm-up, cool-down and rests. */
export function getMainSet(splits: readonly Split[]): Split[] {
  return splits.filter(split => split.role === 'work' && !split.isRest);
}
