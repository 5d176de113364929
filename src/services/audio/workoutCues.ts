import type { LiveState } from '../recording/LiveState';

export type WorkoutCue = 'countdown' | 'step' | 'finish';

export type CueInput = Pick<LiveState, 'phase' | 'workoutId' | 'guidance' | 'metrics'>;

const COUNTDOWN_SEC = 3;

/** Returns the whole seconds left of a timed step or a rest; null for any other goal. */
function getRemainingSec({ metrics: { remainder } }: CueInput): number | null {
  return remainder?.type === 'time' ? Math.ceil(remainder.value / 10) : null;
}

function isActive({ phase }: CueInput): boolean {
  return phase === 'work' || phase === 'rest';
}

/** Selects the cue for the change from `previous` to `next`. */
export function selectWorkoutCue(previous: CueInput, next: CueInput): WorkoutCue | null {
  if (!isActive(previous) || previous.workoutId !== next.workoutId) {
    return null;
  }
  if (!isActive(next)) {
    return 'finish';
  }
  const remainingSec = getRemainingSec(next);
  if (previous.phase !== next.phase || previous.guidance?.stepIndex !== next.guidance?.stepIndex) {
    // The monitor can pass through a rest of length 0; the next step has the cue then.
    return next.phase === 'rest' && remainingSec === 0 ? null : 'step';
  }
  const isCountdown =
    remainingSec !== null &&
    remainingSec >= 1 &&
    remainingSec <= COUNTDOWN_SEC &&
    remainingSec < (getRemainingSec(previous) ?? 0);
  return isCountdown ? 'countdown' : null;
}
