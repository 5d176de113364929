import type { MonitorStatus } from '../../monitor/monitorEvents';
import { createWorkoutState, reduceWorkout } from '../reducer/workoutReducer';

/** Builds a status of Just Row at 4 m/s. */
function buildStatus(elapsedTenths: number, overrides: Partial<MonitorStatus> = {}): MonitorStatus {
  return {
    phase: 'work',
    structure: 'open',
    goal: null,
    isInProgrammedRest: false,
    elapsedTenths,
    distanceDm: elapsedTenths * 4,
    dragFactor: 120,
    machine: { type: 'rower', modelCode: 0 },
    readings: null,
    progress: { intervalCount: 0, calories: 0, lastSplitTimeTenths: 0, lastSplitDistanceM: 0 },
    ...overrides,
  };
}

/** Delivers `statuses` one second apart, to a workout that is at 1:00. */
function reduceStatuses(...statuses: MonitorStatus[]) {
  return statuses.reduce(
    (state, status, index) =>
      reduceWorkout(state, { type: 'status', status }, 61_000 + index * 1000),
    createWorkoutState(buildStatus(600), null),
  );
}

test('an idle status with cleared counters ends the workout and keeps its totals', () => {
  expect(reduceStatuses(buildStatus(0, { phase: 'idle' }))).toMatchObject({
    end: { cause: 'terminated' },
    current: { distanceDm: 2400 },
  });
});

test('an idle status with impossible counters does not end the workout', () => {
  expect(reduceStatuses(buildStatus(1_173_906, { phase: 'idle', progress: null })).end).toBeNull();
});

test('an end is withdrawn when the monitor goes on in the same workout', () => {
  const state = reduceStatuses(
    buildStatus(610, { phase: 'idle' }),
    buildStatus(620),
    buildStatus(630),
  );

  expect(state).toMatchObject({ end: null, current: { elapsedTenths: 630 } });
});

test('one status that jumps ahead is ignored', () => {
  expect(reduceStatuses(buildStatus(9000), buildStatus(620)).current?.elapsedTenths).toBe(620);
});

test('a jump that the following statuses confirm is accepted', () => {
  const state = reduceStatuses(...[9000, 9010, 9020, 9030].map(tenths => buildStatus(tenths)));

  expect(state.current?.elapsedTenths).toBe(9030);
});

test('a goal that is left over from another workout does not limit Just Row', () => {
  const state = reduceStatuses(buildStatus(610, { goal: { type: 'distance', value: 100 } }));

  expect(state.current?.distanceDm).toBe(2440);
});

test('the repeated summary of the previous workout is ignored', () => {
  const summary = {
    totalTimeTenths: 4800,
    distanceM: 2000,
    avgSpm: 24,
    avgPace500Tenths: 1200,
    dragFactor: 120,
  };

  expect(reduceWorkout(reduceStatuses(), { type: 'summary', summary }, 60_500).summary).toBeNull();
});
