// Synthesises the cues into assets/sounds/. Usage: npx tsx dev/scripts/generateSounds.ts
import { writeFileSync } from 'node:fs';
import { SOUND_NAMES, type SoundName } from '../../src/services/platform/feedback';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;
const ATTACK_MS = 6;
const RELEASE_MS = 45;
/** Bluetooth earphones drop the start of a sound while their link leaves standby. */
const LEADING_SILENCE_MS = 60;

type Tone = [frequencyHz: number, durationMs: number];

// The pitches lie above most of a flywheel's noise, where phone speakers are also loudest.
const TONES: Record<SoundName, Tone[]> = {
  zone_up: [
    [880, 120],
    [1319, 200],
  ],
  zone_down: [
    [1319, 120],
    [880, 200],
  ],
  countdown: [[1568, 130]],
  step: [[1047, 520]],
  finish: [
    [1047, 150],
    [1319, 150],
    [1568, 150],
    [2093, 480],
  ],
};

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

function synthesizeTone([frequencyHz, durationMs]: Tone): number[] {
  return Array.from({ length: countSamples(durationMs) }, (_, index) => {
    const timeMs = (index * 1000) / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeMs / ATTACK_MS, (durationMs - timeMs) / RELEASE_MS);
    const phase = (2 * Math.PI * frequencyHz * timeMs) / 1000;
    return envelope * (0.85 * Math.sin(phase) + 0.15 * Math.sin(2 * phase));
  });
}

/** Encodes samples in the range -1 to 1 as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(
      Math.round(sample * PEAK_AMPLITUDE),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return wav;
}

for (const name of SOUND_NAMES) {
  const silence = new Array<number>(countSamples(LEADING_SILENCE_MS)).fill(0);
  const samples = silence.concat(TONES[name].flatMap(synthesizeTone));
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(samples));
}
