import {
  createConnectedHarness,
  type MonitorHarness,
} from '../../../../../test/harnesses/monitorHarness';
import type { Exercise, ExerciseStep } from '../../../../domain/exercise';
import { parseCapture } from '../../capture';

const STEP: ExerciseStep = {
  role: 'work',
  type: 'distance',
  value: 250,
  restSec: 240,
  targetPace500Tenths: 1200,
};
const PIECE: Exercise = {
  type: 'piece',
  planId: null,
  name: '',
  goal: { type: 'time', value: 1800 },
};

function buildIntervals(stepCount: number, step = STEP): Exercise {
  return { type: 'intervals', planId: null, name: '', steps: Array(stepCount).fill(step) };
}

/** Resolves to `loaded`, or to the reason of the failure. */
async function runProgramming({ connection, clock }: MonitorHarness, exercise: Exercise) {
  const outcome = connection.programExercise(exercise).then(
    () => 'loaded',
    error => error.reason,
  );
  await clock.advance(15_000);
  return outcome;
}

describe('programExercise', () => {
  it('loads a piece', async () => {
    const harness = await createConnectedHarness();

    expect(await runProgramming(harness, PIECE)).toBe('loaded');
    expect(harness.getLastStatus()).toMatchObject({ structure: 'time', goal: PIECE.goal });
  });

  it('loads a ghost race as a fixed distance', async () => {
    const harness = await createConnectedHarness();
    const target = { distanceM: 42_195, targetTimeTenths: 108_000 };

    await runProgramming(harness, { type: 'ghost', planId: null, name: '', target, trace: null });

    expect(harness.getLastStatus().goal).toEqual({ type: 'distance', value: 42_195 });
  });

  it.each([false, true])('loads 50 intervals (old firmware: %s)', async isOldFirmware => {
    const harness = await createConnectedHarness({ isOldFirmware });

    expect(await runProgramming(harness, buildIntervals(50))).toBe('loaded');
    expect(harness.simulator.getErgState().workout.program.steps).toHaveLength(50);
  });

  it('makes the monitor run exactly three intervals and end without a last rest', async () => {
    const harness = await createConnectedHarness({ paceSec: 120, isPaceExact: true });
    await runProgramming(harness, buildIntervals(3, { ...STEP, restSec: 10 }));

    harness.simulator.startRowing();
    await harness.clock.advance(202_000);

    expect(harness.getLastStatus()).toMatchObject({
      phase: 'finished',
      progress: { intervalCount: 3 },
    });
  });

  it('ends a running workout first', async () => {
    const harness = await createConnectedHarness();
    harness.simulator.startRowing();
    await harness.clock.advance(20_000);

    expect(await runProgramming(harness, PIECE)).toBe('loaded');
    expect(harness.listEvents('summary')).toHaveLength(1);
  });

  it('reports progress from 0 to 1', async () => {
    const { connection, clock } = await createConnectedHarness();
    const fractions: number[] = [];

    void connection.programExercise(buildIntervals(6), fraction => fractions.push(fraction));
    await clock.advance(5_000);

    expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  it.each([
    ['reject', 'rejected'],
    ['discard', 'rejected'],
    ['ignore', 'timeout'],
  ] as const)(
    'fails when the monitor is set to %s commands, as %s',
    async (commandMode, reason) => {
      const harness = await createConnectedHarness({ commandMode });

      expect(await runProgramming(harness, PIECE)).toBe(reason);
    },
  );

  it('starts again when the first attempt is acknowledged but not loaded', async () => {
    const harness = await createConnectedHarness({ commandMode: 'discard' });
    harness.clock.startTimer(() => harness.simulator.update({ commandMode: 'accept' }), 2_000);

    expect(await runProgramming(harness, PIECE)).toBe('loaded');
  });

  it('fails as linkLost when the link drops between frames', async () => {
    const harness = await createConnectedHarness();
    harness.clock.startTimer(() => harness.simulator.update({ isLinkUp: false }), 1_000);

    expect(await runProgramming(harness, buildIntervals(50))).toBe('linkLost');
  });

  it('fails as linkLost when there is no connection', async () => {
    const harness = await createConnectedHarness();
    harness.connection.disconnect();

    expect(await runProgramming(harness, PIECE)).toBe('linkLost');
  });

  it.each([
    ['51 steps', buildIntervals(51)],
    ['no steps', buildIntervals(0)],
    ['99 m', buildIntervals(1, { ...STEP, value: 99 })],
    ['19 s', buildIntervals(1, { ...STEP, type: 'time', value: 19 })],
    ['a rest of 596 s', buildIntervals(2, { ...STEP, restSec: 596 })],
  ])('sends nothing for a plan with %s', async (_name, exercise) => {
    const harness = await createConnectedHarness();

    expect(await runProgramming(harness, exercise)).toBe('rejected');
    const packets = parseCapture(harness.connection.exportCapture());
    expect(packets.filter(packet => packet.characteristic === '0021')).toEqual([]);
  });
});
