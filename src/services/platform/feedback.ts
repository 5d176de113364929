export const SOUND_NAMES = ['zone_up', 'zone_down', 'countdown', 'step', 'finish'] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export interface AudioPlayer {
  /** Plays a bundled sound over the user's music. */
  play(name: SoundName): void;
}

export interface Haptics {
  trigger(type: 'light' | 'medium' | 'success'): void;
}
