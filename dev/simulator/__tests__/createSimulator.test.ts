import { createConnectedHarness } from '../../../test/harnesses/monitorHarness';
import type { WorkoutSetup } from '../program';
import type { SimulatorSettings } from '../settings';

const EXACT_PACE = { paceSec: 120, isPaceExact: true };
const PIECE_500_M: WorkoutSetup = { type: 'piece', goal: { type: 'distance', value: 500 } };
const TWO_INTERVALS: WorkoutSetup = {
  type: 'variableIntervals',
  intervals: [
    { type: 'distance', value: 250, restSec: 30 },
    { type: 'time', value: 60 },
  ],
};

async function rowFor(
  durationSec: number,
  setup: WorkoutSetup | null,
  settings: Partial<SimulatorSettings> = EXACT_PACE,
) {
  const harness = await createConnectedHarness(settings);
  if (setup) {
    harness.simulator.setUpWorkout(setup);
  }
  harness.simulator.startRowing();
  await harness.clock.advance(durationSec * 1000);
  return harness;
}

describe('the simulator', () => {
  it.each([
    ['rower', 'rower', 0, 1200],
    ['dynamicRower', 'rower', 8, 1200],
    ['ski', 'ski', 128, 1200],
    ['bike', 'bike', 192, 600],
  ] as const)('reports a %s at 203 W', async (model, type, modelCode, pace500Tenths) => {
    const { getLastStatus, listEvents } = await rowFor(10, null, { ...EXACT_PACE, model });

    expect(getLastStatus()).toMatchObject({
      machine: { type, modelCode },
      readings: { pace500Tenths },
    });
    expect(listEvents('stroke')[0].stroke.watts).toBeCloseTo(202.5, -0.1);
  });

  it('finishes a piece with its splits and summary', async () => {
    const { getLastStatus, listEvents } = await rowFor(125, PIECE_500_M);

    expect(getLastStatus()).toMatchObject({ phase: 'finished', distanceDm: 5000 });
    expect(listEvents('split').map(({ split }) => split.timeTenths)).toEqual(Array(5).fill(240));
    expect(listEvents('summary')).toMatchObject([
      { summary: { totalTimeTenths: 1200, distanceM: 500, avgPace500Tenths: 1200 } },
    ]);
  });

  it('gives an interval result in the status at the start of the rest', async () => {
    const { getLastStatus, listEvents } = await rowFor(62, TWO_INTERVALS);

    expect(getLastStatus()).toMatchObject({
      phase: 'rest',
      progress: { intervalCount: 1, lastSplitTimeTenths: 600 },
    });
    expect(listEvents('split')).toEqual([]);
  });

  it('rows each interval at its own pace', async () => {
    const settings = { isPaceExact: true, intervalPacesSec: [110, 125], restPaceSec: 250 };
    const { listEvents } = await rowFor(150, TWO_INTERVALS, settings);

    expect(listEvents('split').map(({ split }) => split)).toEqual([
      { index: 0, timeTenths: 550, distanceM: 250, restTimeTenths: 300, restDistanceM: 60 },
      { index: 1, timeTenths: 600, distanceM: 240, restTimeTenths: 0, restDistanceM: 0 },
    ]);
  });

  it('omits a partial later interval from the summary', async () => {
    const { simulator, clock, listEvents } = await rowFor(110, TWO_INTERVALS);

    simulator.pressMenu();
    await clock.advance(3_000);

    expect(listEvents('summary')).toMatchObject([{ summary: { distanceM: 250 } }]);
  });

  it('freezes the clock and holds the pace when Just Row is paused', async () => {
    const { simulator, clock, getLastStatus } = await rowFor(30, null);

    simulator.stopRowing();
    await clock.advance(20_000);

    expect(getLastStatus()).toMatchObject({
      elapsedTenths: 300,
      readings: { pace500Tenths: 1200 },
    });
  });

  it('keeps the clock running when a programmed piece is paused', async () => {
    const { simulator, clock, getLastStatus } = await rowFor(30, PIECE_500_M);

    simulator.stopRowing();
    await clock.advance(20_000);

    expect(getLastStatus()).toMatchObject({ elapsedTenths: 500, distanceDm: 1250 });
  });

  it('sends a force curve that peaks at the peak force of its stroke', async () => {
    const { listEvents } = await rowFor(1, null);

    const peakForceN = listEvents('stroke')[0].stroke.drive?.peakForceN ?? 0;
    expect(Math.max(...listEvents('forceCurve')[0].forcesN) / peakForceN).toBeCloseTo(1, 1);
  });

  it('raises the heart rate with the effort', async () => {
    const { getLastStatus } = await rowFor(120, null, {});

    expect(getLastStatus().readings?.hr).toBeGreaterThan(140);
    expect(getLastStatus().readings?.hr).toBeLessThan(170);
  });
});
