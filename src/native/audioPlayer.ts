import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { AudioPlayer, SoundName } from '../services/platform/feedback';

function getSoundPath(name: SoundName): string {
  return Platform.OS === 'android' ? `asset:/sounds/${name}.wav` : `sounds/${name}.wav`;
}

export function createAudioPlayer(): AudioPlayer {
  // Mixing means that no audio focus is requested. On iOS, AppDelegate.swift sets the category.
  if (Platform.OS === 'android') {
    Sound.setCategory('Playback', true);
  }
  return {
    // One player for each cue: on iOS the library replays a retained player after a phone call.
    play: name => {
      const sound = new Sound(getSoundPath(name), Sound.MAIN_BUNDLE, error => {
        if (error) {
          console.warn(`Cannot load the sound ${name}`, error);
          return;
        }
        sound.play(() => sound.release());
      });
    },
  };
}
