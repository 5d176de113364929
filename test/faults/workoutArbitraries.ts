import fc from 'fast-check';
import type { WorkoutSetup } from '../../dev/simulator/program';
import type { SimulatorSettings } from '../../dev/simulator/settings';
import type { Goal } from '../../src/domain/exercise';
import { MACHINE_MODELS } from '../../src/services/monitor/DemoMonitor';

function createGoalArbitrary(maxDistanceM: number, maxTimeSec: number): fc.Arbitrary<Goal> {
  return fc.oneof(
    fc.record({
      type: fc.constant('distance'),
      value: fc.integer({ min: 100, max: maxDistanceM }),
    }),
    fc.record({ type: fc.constant('time'), value: fc.integer({ min: 20, max: maxTimeSec }) }),
  );
}

const pieceArbitrary: fc.Arbitrary<WorkoutSetup> = createGoalArbitrary(500, 120).map(goal => ({
  type: 'piece',
  goal,
  splitSize: goal.type === 'distance' ? 100 : 20,
}));

const intervalsArbitrary: fc.Arbitrary<WorkoutSetup> = fc
  .array(fc.tuple(createGoalArbitrary(160, 40), fc.constantFrom(0, 5, 12)), {
    minLength: 2,
    maxLength: 4,
  })
  .map(steps => ({
    type: 'variableIntervals',
    intervals: steps.map(([goal, restSec]) => ({ ...goal, restSec })),
  }));

/** A short workout that ends by itself. */
export const setupArbitrary = fc.oneof(pieceArbitrary, intervalsArbitrary);

export const athleteArbitrary: fc.Arbitrary<Partial<SimulatorSettings>> = fc.record({
  model: fc.constantFrom(...MACHINE_MODELS),
  paceSec: fc.integer({ min: 100, max: 160 }),
  restPaceSec: fc.constantFrom(null, 200),
  isPaceExact: fc.constant(false),
  statusIntervalMs: fc.constantFrom(100, 500, 1000),
});
