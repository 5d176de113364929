import { existsSync, readFileSync } from 'node:fs';
import Sound from 'react-native-sound';
import { SOUND_NAMES } from '../../services/platform/feedback';
import { createAudioPlayer } from '../audioPlayer';
import { setPlatform } from './fakePlatform';

jest.mock('react-native-sound', () => {
  class FakeSound {
    static MAIN_BUNDLE = '';
    static instances = [];
    static mixWithOthers = null;

    static setCategory(_category, mixWithOthers = false) {
      FakeSound.mixWithOthers = mixWithOthers;
    }

    constructor(path, _basePath, onLoad) {
      Object.assign(this, { path, onLoad, status: 'loading' });
      FakeSound.instances.push(this);
    }

    play(onEnd) {
      Object.assign(this, { onEnd, status: 'playing', hasAudioFocus: !FakeSound.mixWithOthers });
    }

    release() {
      this.status = 'released';
    }
  }
  return FakeSound;
});

function playCue(name, loadError = null) {
  createAudioPlayer().play(name);
  const sound = Sound.instances.at(-1);
  sound.onLoad(loadError);
  return sound;
}

beforeEach(() => {
  setPlatform('android');
  Sound.mixWithOthers = null;
});

it('lets music continue on Android by playing without audio focus', () => {
  expect(playCue('zone_up')).toMatchObject({ status: 'playing', hasAudioFocus: false });
});

it('lets music continue on iOS by keeping the mixing category of the app delegate', () => {
  setPlatform('ios');
  playCue('zone_up');
  expect(Sound.mixWithOthers).toBeNull();
  expect(readFileSync('ios/Splitline/AppDelegate.swift', 'utf8')).toContain(
    'setCategory(.playback, options: [.mixWithOthers])',
  );
});

it.each([
  ['android', 'asset:/sounds/'],
  ['ios', 'sounds/'],
])('loads each cue on %s from a file in assets/sounds', (os, prefix) => {
  setPlatform(os);
  const paths = SOUND_NAMES.map(name => playCue(name).path.replace(prefix, 'assets/sounds/'));
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

it('releases the player when the cue ends', () => {
  const sound = playCue('step');
  sound.onEnd(true);
  expect(sound.status).toBe('released');
});

it('logs a cue that fails to load instead of throwing', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  playCue('finish', 'resource not found');
  expect(warn).toHaveBeenCalledWith('Cannot load the sound finish', 'resource not found');
});
