import type { Interval } from '../../../src/domain/exercise';
import {
  buildIntervalFrames,
  buildPieceFrame,
} from '../../../src/services/monitor/pm5/commandFrames';
import { createFrameAssembler } from '../../../src/services/monitor/pm5/csafe';
import { createCommandInterpreter, parseCommands } from '../commandParser';
import { MACHINE_PROFILES } from '../machines';

const STEP: Interval = { type: 'distance', value: 500, restSec: 240, targetPace500Tenths: 1185 };

function interpretFrames(frames: Uint8Array[]) {
  const interpret = createCommandInterpreter();
  return frames
    .flatMap(createFrameAssembler())
    .map(contents => interpret(parseCommands(contents) ?? [], MACHINE_PROFILES.rower));
}

describe('the simulated command parser', () => {
  it('loads the intervals of several frames', () => {
    const steps = Array(6).fill(STEP);

    expect(interpretFrames(buildIntervalFrames(steps, 'rower'))).toMatchObject([
      { type: 'accepted' },
      { type: 'load', program: { steps } },
    ]);
  });

  it.each([
    ['51 intervals', buildIntervalFrames(Array(51).fill(STEP), 'rower')],
    ['a rest of 596 s', buildIntervalFrames([{ ...STEP, restSec: 596 }], 'rower')],
    ['a piece of 99 m', [buildPieceFrame({ type: 'distance', value: 99 }, 100)]],
    ['85 splits', [buildPieceFrame({ type: 'distance', value: 42_195 }, 500)]],
    ['a split above the distance', [buildPieceFrame({ type: 'distance', value: 100 }, 500)]],
  ])('rejects %s', (_name, frames) => {
    expect(interpretFrames(frames).at(-1)).toEqual({ type: 'rejected' });
  });

  it('refuses a frame above 120 bytes', () => {
    expect(parseCommands([0x76, 117, ...Array(39).fill([0x14, 1, 1]).flat()])).toBeNull();
  });
});
