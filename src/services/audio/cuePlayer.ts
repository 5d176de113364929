import type { Clock } from '../platform/Clock';
import type { AudioPlayer, Haptics } from '../platform/feedback';
import { selectWorkoutCue, type CueInput, type WorkoutCue } from './workoutCues';
import { INITIAL_ZONE_CUE_STATE, selectZoneCue } from './zoneCues';

const HAPTIC_TYPES: Record<WorkoutCue, Parameters<Haptics['trigger']>[0]> = {
  countdown: 'light',
  step: 'medium',
  finish: 'success',
};

interface CuePlayerOptions {
  audioPlayer: AudioPlayer;
  haptics: Haptics;
  clock: Clock;
  isZoneBeepEnabled(): boolean;
}

/**
 * Returns a listener for the live state that plays its cues. It uses no timer and no component,
 * so packets drive it also while the screen is locked.
 */
export function createCuePlayer(
  options: CuePlayerOptions,
): (next: CueInput, previous: CueInput) => void {
  const { audioPlayer, haptics, clock } = options;
  let zoneState = INITIAL_ZONE_CUE_STATE;

  function playZoneCue({ phase, metrics }: CueInput): void {
    if (phase === 'idle' || phase === 'finished' || !options.isZoneBeepEnabled()) {
      zoneState = INITIAL_ZONE_CUE_STATE;
      return;
    }
    const { state, cue } = selectZoneCue(zoneState, metrics.zoneIndex, clock.getMonotonicMs());
    zoneState = state;
    if (cue !== null) {
      audioPlayer.play(cue);
    }
  }

  return (next, previous) => {
    const cue = selectWorkoutCue(previous, next);
    if (cue !== null) {
      audioPlayer.play(cue);
      haptics.trigger(HAPTIC_TYPES[cue]);
    }
    playZoneCue(next);
  };
}
