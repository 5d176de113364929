import type { GhostTarget, WorkoutData } from './workout';

type GhostOutcome =
  | { result: 'unfinished' }
  /** `marginTenths` is positive when the athlete was faster. */
  | { result: 'won' | 'tied' | 'lost'; marginTenths: number };

export function getGhostOutcome(
  { distanceM, totalTimeTenths }: Pick<WorkoutData, 'distanceM' | 'totalTimeTenths'>,
  ghost: GhostTarget,
): GhostOutcome {
  if (distanceM < ghost.distanceM) {
    return { result: 'unfinished' };
  }
  const marginTenths = ghost.targetTimeTenths - totalTimeTenths;
  if (marginTenths === 0) {
    return { result: 'tied', marginTenths };
  }
  return { result: marginTenths > 0 ? 'won' : 'lost', marginTenths };
}
