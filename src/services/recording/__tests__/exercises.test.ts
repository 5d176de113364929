import {
  buildPiece,
  createRecordingHarness,
  listWorkSplits,
} from '../../../../test/harnesses/recordingHarness';
import { buildInterval } from '../../../../test/planBuilders';
import type { ExerciseStep, GhostExercise, IntervalExercise } from '../../../domain/exercise';

function buildStep(overrides: Partial<ExerciseStep> = {}): ExerciseStep {
  const interval = buildInterval({ value: 100, restSec: 10, targetPace500Tenths: 1200 });
  return { ...interval, role: 'work', ...overrides };
}

const PLAN: IntervalExercise = {
  type: 'intervals',
  planId: 'plan-1',
  name: 'Short sprints',
  steps: [
    buildStep({ role: 'warmup', type: 'time', value: 20, restSec: 0, targetPace500Tenths: null }),
    buildStep(),
    buildStep(),
    buildStep({ restSec: 0 }),
  ],
};

const RACE: GhostExercise = {
  type: 'ghost',
  planId: null,
  name: '',
  target: { distanceM: 1000, targetTimeTenths: 2400 },
  trace: null,
};

async function startPlan() {
  const harness = await createRecordingHarness({ intervalPacesSec: [125, 120, 125, 100] });
  await harness.loadExercise(PLAN);
  await harness.startRowing();
  return harness;
}

test('a plan of three equal intervals runs exactly three and ends', async () => {
  const harness = await createRecordingHarness();
  await harness.loadExercise({ ...PLAN, steps: PLAN.steps.slice(1) });
  await harness.startRowing();
  await harness.advanceSeconds(150);

  const detail = await harness.getOnlyWorkout();
  expect(listWorkSplits(detail)).toEqual(new Array(3).fill([250, 100]));
  expect(detail.workout).toMatchObject({ state: 'complete', name: PLAN.name, planId: 'plan-1' });
});

test('each saved row has its role and target, and an equal time meets the target', async () => {
  const harness = await startPlan();
  await harness.advanceSeconds(115);

  const { splits } = await harness.getOnlyWorkout();
  expect(
    splits.map(split => [split.role, split.isRest, split.targetValue, split.isTargetMet]),
  ).toEqual([
    ['warmup', false, null, null],
    ['work', false, 240, true],
    ['work', true, null, null],
    ['work', false, 240, false],
    ['work', true, null, null],
    ['work', false, 240, true],
  ]);
});

test('an interval that is left unfinished is neutral', async () => {
  const harness = await startPlan();
  await harness.advanceSeconds(30);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(6);

  const { splits } = await harness.getOnlyWorkout();
  expect(splits[1]).toMatchObject({ targetValue: 240, isTargetMet: null });
});

test('guidance shows the first step before the first stroke', async () => {
  const harness = await createRecordingHarness();
  await harness.loadExercise(PLAN);

  expect(harness.live.getState()).toMatchObject({
    phase: 'idle',
    exercise: PLAN,
    guidance: { step: { role: 'warmup' }, nextStep: { workNumber: 1 }, workStepCount: 3 },
    metrics: { remainder: { type: 'time', value: 200 }, distanceM: null },
  });
});

test('guidance in a rest has the countdown, the last result and the next step', async () => {
  const harness = await startPlan();
  await harness.advanceSeconds(48);

  expect(harness.live.getState()).toMatchObject({
    phase: 'rest',
    guidance: {
      stepIndex: 1,
      restRemainingTenths: 60,
      lastResult: { timeTenths: 240, isTargetMet: true },
      nextStep: { workNumber: 2, targetPace500Tenths: 1200 },
    },
  });
});

test('the target status follows the average pace of the interval, not the current pace', async () => {
  const harness = await startPlan();
  await harness.advanceSeconds(70);
  harness.simulator.update({ intervalPacesSec: [125, 120, 115] });
  await harness.advanceSeconds(2);

  expect(harness.live.getState()).toMatchObject({
    metrics: { pace500Tenths: 1150 },
    guidance: { stepIndex: 2, isOnTarget: false },
  });
});

test('at 120 s of 1000 m in 4:00 the ghost is at 500 m', async () => {
  const harness = await createRecordingHarness();
  await harness.loadExercise(RACE);
  await harness.startRowing();
  await harness.advanceSeconds(120);

  const { workout, samples } = await harness.getOnlyWorkout();
  expect(harness.live.getState().ghost).toMatchObject({
    ghostDistanceM: 500,
    gapM: -20,
    gapSec: -4.8,
  });
  expect(workout).toMatchObject({ kind: 'ghost', ghost: RACE.target });
  expect(samples.at(-1)?.ghostGapDm).toBe(-200);
});

test('an exercise that was cancelled on the monitor does not apply to an equal piece', async () => {
  const harness = await createRecordingHarness();
  await harness.loadExercise(RACE);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(2);
  await harness.startRowing(buildPiece('distance', 1000));
  await harness.advanceSeconds(10);

  expect((await harness.getOnlyWorkout()).workout).toMatchObject({ kind: 'free', ghost: null });
});

test('an exercise is withdrawn when a later interval on the monitor differs from it', async () => {
  const harness = await createRecordingHarness();
  await harness.loadExercise(PLAN);
  await harness.startRowing({ type: 'fixedIntervals', interval: { type: 'time', value: 20 } });
  await harness.advanceSeconds(25);

  const { workout, splits } = await harness.getOnlyWorkout();
  expect(workout).toMatchObject({ name: '', planId: null });
  expect(splits[0].role).toBe('work');
});

test('the plan continues after a force quit', async () => {
  const harness = await startPlan();
  await harness.advanceSeconds(30);
  harness.forceQuit();
  await harness.launch();
  await harness.advanceSeconds(5);

  expect(harness.live.getState()).toMatchObject({ exercise: PLAN, guidance: { stepIndex: 1 } });
});

test('the goals of the plan give the rows of intervals that an outage hid', async () => {
  const harness = await startPlan();
  await harness.advanceSeconds(10);
  await harness.cutLink(80);
  await harness.advanceSeconds(20);

  expect(listWorkSplits(await harness.getOnlyWorkout())).toEqual([
    [200, 80],
    [240, 100],
    [250, 100],
    [200, 100],
  ]);
});

test.each([
  ['distance', 500],
  ['time', 120],
] as const)('a %s piece that is ended early keeps its goal', async (type, value) => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildPiece(type, value));
  await harness.advanceSeconds(30);
  harness.simulator.pressMenu();
  await harness.advanceSeconds(10);

  const { workout } = await harness.getOnlyWorkout();
  expect(workout).toMatchObject({ state: 'complete', unreachedGoal: { type, value } });
});

test('a finished piece has no unreached goal', async () => {
  const harness = await createRecordingHarness();
  await harness.startRowing(buildPiece('distance', 100));
  await harness.advanceSeconds(40);

  expect((await harness.getOnlyWorkout()).workout.unreachedGoal).toBeNull();
});
