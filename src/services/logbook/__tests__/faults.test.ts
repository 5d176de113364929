import { createRandom } from '../../../../dev/simulator/random';
import { buildDetail } from '../../../../test/builders';
import type { Fault } from '../../../../test/fakes/fakeApiClient';
import { getFaultRunCount } from '../../../../test/faults/runCount';
import {
  createSignedInHarness,
  type LogbookHarness,
} from '../../../../test/harnesses/logbookHarness';
import { countSyncStates } from '../../../db/syncQueue';
import type { WorkoutDetail } from '../../../domain/workout';
import { ApiError } from '../ApiClient';

const RUN_COUNT = getFaultRunCount(8);
const STEP_COUNT = 40;
const FAULT_RATE = 0.3;
const FAULTS: Fault[] = ['dropRequest', 'dropReply', new ApiError('server')];
const RECOVERY_TIME_MS = 660_000;

/** Runs random actions and faults; returns the UUIDs of the workouts that either phone created. */
async function runRandomSteps(app: LogbookHarness, getRandom: () => number) {
  const pickItem = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)];
  const ownDetails: WorkoutDetail[] = [];
  const workoutIds: string[] = [];

  function buildNextDetail() {
    const detail = buildDetail({
      startedAt: new Date(Date.UTC(2026, 0, 1, workoutIds.length)).toISOString(),
      totalTimeTenths: pickItem([600, 600, 600, 21_000]),
    });
    workoutIds.push(detail.workout.id);
    return detail;
  }

  function finishWorkout() {
    ownDetails.push(buildNextDetail());
    return app.storeWorkouts(ownDetails.at(-1)!);
  }

  const actions = [
    finishWorkout,
    () => app.renameWorkout(pickItem(ownDetails), `Name ${getRandom()}`),
    () => app.server.getResults().storeDetail(buildNextDetail()),
    () => app.relaunch(),
    () => app.setOnline(getRandom() < 0.7),
    () => app.server.expireAccessTokens(),
  ];
  app.server.switches.delayMs = 400;
  app.server.switches.getFault = () => (getRandom() < FAULT_RATE ? pickItem(FAULTS) : null);
  await finishWorkout();
  for (let step = 0; step < STEP_COUNT; step++) {
    await pickItem(actions)();
    await app.clock.advance(pickItem([0, 500, 900, 2000, 40_000]));
  }
  return workoutIds;
}

it.each(Array.from({ length: RUN_COUNT }, (_, index) => index + 1))(
  'ends with each workout once and complete on both sides of a lossy link (seed %i)',
  async seed => {
    const app = await createSignedInHarness();
    const workoutIds = await runRandomSteps(app, createRandom(seed));
    app.server.switches.getFault = () => null;
    await app.setOnline(true);
    await app.clock.advance(RECOVERY_TIME_MS);

    const remoteDetails = app.server
      .getResults()
      .listDetails()
      .sort((first, second) => first.workout.startedAt.localeCompare(second.workout.startedAt));
    expect(remoteDetails.map(({ workout }) => [workout.id, workout.totalTimeTenths / 10])).toEqual(
      workoutIds.map((id, index) => [id, remoteDetails[index].samples.length]),
    );
    expect(await app.listDetails()).toEqual(remoteDetails);
    expect((await countSyncStates(app.database)).synced).toBe(workoutIds.length);
  },
);
