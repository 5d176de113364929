import type { Simulator } from '../../dev/simulator/createSimulator';
import { sumResults } from '../../dev/simulator/workoutState';
import type { Sample, WorkoutDetail } from '../../src/domain/workout';
import { workoutDetailSchema } from '../../src/domain/workoutSchema';

const MAX_SPEED_MPS = 22;

/** Returns the totals that the simulated monitor's summary has. */
export function getMonitorTotals(simulator: Simulator): {
  totalTimeTenths: number;
  distanceM: number;
} {
  const { timeSec, distanceM } = sumResults(simulator.getErgState().workout);
  return { totalTimeTenths: Math.round(timeSec * 10), distanceM };
}

function isOutOfOrder(sample: Sample, previous: Sample | undefined): boolean {
  const fields = ['offsetTenths', 'elapsedTenths', 'distanceDm', 'intervalIndex'] as const;
  return previous !== undefined && fields.some(field => sample[field] < previous[field]);
}

function hasImpossibleReading({ watts, spm, hr }: Pick<Sample, 'watts' | 'spm' | 'hr'>): boolean {
  return (watts ?? 0) > 3000 || (spm ?? 0) > 200 || (hr ?? 0) > 240 || hr === 0;
}

/** Fails if a closed workout has a value that no athlete can produce or no server accepts. */
export function expectPossibleValues(detail: WorkoutDetail): void {
  const { workout, splits, samples } = detail;
  expect(workoutDetailSchema.safeParse(detail).error).toBeUndefined();
  expect(workout.distanceM).toBeGreaterThan(0);
  expect(workout.distanceM).toBeLessThanOrEqual((workout.totalTimeTenths / 10) * MAX_SPEED_MPS);
  expect(workout.strokeCount ?? 0).toBeLessThanOrEqual(workout.totalTimeTenths / 3);
  expect(workout.calories ?? 0).toBeLessThanOrEqual(workout.totalTimeTenths / 10);
  expect(splits.filter(split => split.distanceM > (split.timeTenths / 10) * MAX_SPEED_MPS)).toEqual(
    [],
  );
  expect(splits.filter(split => hasImpossibleReading({ ...split, watts: split.avgWatts }))).toEqual(
    [],
  );
  expect(samples.filter(hasImpossibleReading)).toEqual([]);
  expect(samples.filter((sample, index) => isOutOfOrder(sample, samples[index - 1]))).toEqual([]);
}
