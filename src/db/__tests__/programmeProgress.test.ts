import { createMigratedDatabase, type NodeDatabase } from '../../../dev/node/nodeDatabase';
import { buildSplit, buildWorkout } from '../../../test/builders';
import { buildInterval, buildIntervalPlan } from '../../../test/planBuilders';
import { PROGRAMMES } from '../../data/programmes';
import { repeatInterval } from '../../domain/plan';
import { plansBackupSchema } from '../../domain/planSchema';
import type { WorkoutData } from '../../domain/workout';
import { deletePlan, getPlan, listPlans, savePlan } from '../plans';
import { buildMergePlansBackup, readPlansBackup } from '../plansBackup';
import { getEnrolment, restartProgramme, saveEnrolment } from '../programme';
import { getProgrammeProgress } from '../programmeProgress';
import { buildInsertDetail } from '../workoutDetails';
import { getWorkout } from '../workouts';

const PLAN_ID = '5f0c1c1e-6d0b-4a53-9d53-0a4c7f6f3a11';
const SAVED_AT = '2026-07-15T08:00:00.000Z';
const LATER = '2026-07-16T08:00:00.000Z';

let database: NodeDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
  await savePlan(
    database,
    { id: PLAN_ID, content: buildIntervalPlan(), sessionId: 'beginner-1-2' },
    SAVED_AT,
  );
});

afterEach(() => database.close());

async function storeWorkout(intervalCount: number, overrides: Partial<WorkoutData> = {}) {
  const workout = buildWorkout({ kind: 'intervals', planId: PLAN_ID, ...overrides });
  const splits = [
    buildSplit({ role: 'warmup', distanceM: 2000 }),
    ...Array.from({ length: intervalCount }, (_, index) => buildSplit({ index: index + 1 })),
  ];
  await database.executeBatch(buildInsertDetail({ workout, splits, samples: [] }));
  return workout.id;
}

function editPlan(repeatCount: number) {
  const content = buildIntervalPlan({ intervals: repeatInterval(buildInterval(), repeatCount) });
  return savePlan(database, { id: PLAN_ID, content }, LATER);
}

function getProgress(isDemo = false) {
  return getProgrammeProgress(database, PROGRAMMES.beginner, { time2000Tenths: null, isDemo });
}

async function getLinkedWorkoutId(isDemo = false) {
  return (await getProgress(isDemo)).sessions[1].workout?.id ?? null;
}

describe('a programme session', () => {
  it('links the workout that finished its plan', async () => {
    const workoutId = await storeWorkout(4);
    expect(await getLinkedWorkoutId()).toBe(workoutId);
  });

  it('is followed by the next one even if an earlier one was skipped', async () => {
    await storeWorkout(4);
    expect((await getProgress()).next?.session.id).toBe('beginner-1-3');
  });

  it('is not done by a workout that was ended early', async () => {
    await storeWorkout(3);
    expect(await getLinkedWorkoutId()).toBeNull();
  });

  it('is not done by an interrupted workout', async () => {
    await storeWorkout(4, { state: 'interrupted' });
    expect(await getLinkedWorkoutId()).toBeNull();
  });

  it('is done by a demo workout only in demo mode', async () => {
    const workoutId = await storeWorkout(4, { kind: 'demo' });
    expect([await getLinkedWorkoutId(false), await getLinkedWorkoutId(true)]).toEqual([
      null,
      workoutId,
    ]);
  });

  it('is done by finishing a plan that the athlete shortened', async () => {
    await editPlan(2);
    const workoutId = await storeWorkout(2);
    expect(await getLinkedWorkoutId()).toBe(workoutId);
  });

  it('stays done when its plan is lengthened afterwards', async () => {
    const workoutId = await storeWorkout(4);
    await editPlan(8);
    expect(await getLinkedWorkoutId()).toBe(workoutId);
  });

  it('stays done when its plan is deleted', async () => {
    const workoutId = await storeWorkout(4);
    await deletePlan(database, PLAN_ID);
    expect(await getLinkedWorkoutId()).toBe(workoutId);
  });

  it('is open again after a restart', async () => {
    await storeWorkout(4);
    await restartProgramme(database, 'beginner');
    expect(await getLinkedWorkoutId()).toBeNull();
  });

  it('stays done when the other programme is restarted', async () => {
    const workoutId = await storeWorkout(4);
    await restartProgramme(database, 'faster2000');
    expect(await getLinkedWorkoutId()).toBe(workoutId);
  });
});

it('deleting a plan leaves its workouts intact', async () => {
  const workoutId = await storeWorkout(4);
  const expected = await getWorkout(database, workoutId);
  await deletePlan(database, PLAN_ID);
  expect(await getWorkout(database, workoutId)).toEqual(expected);
});

describe('merging a backup', () => {
  it('restores plans and programme into an empty database', async () => {
    await saveEnrolment(database, { programmeId: 'beginner', time2000Tenths: 4800 });
    const expected = await readPlansBackup(database);
    const emptyDatabase = await createMigratedDatabase();
    const backup = plansBackupSchema.parse(JSON.parse(JSON.stringify(expected)));
    await emptyDatabase.executeBatch(buildMergePlansBackup(backup));
    expect(await readPlansBackup(emptyDatabase)).toEqual(expected);
    emptyDatabase.close();
  });

  it('does not duplicate a plan', async () => {
    await database.executeBatch(buildMergePlansBackup(await readPlansBackup(database)));
    expect(await listPlans(database)).toHaveLength(1);
  });

  it('keeps a plan that was edited after the backup', async () => {
    const backup = await readPlansBackup(database);
    await editPlan(8);
    await database.executeBatch(buildMergePlansBackup(backup));
    expect(await getPlan(database, PLAN_ID)).toHaveProperty('content.intervals.length', 8);
  });

  it("keeps the phone's choice of programme", async () => {
    await saveEnrolment(database, { programmeId: 'faster2000', time2000Tenths: null });
    const enrolment = { programmeId: 'beginner', time2000Tenths: 4800 } as const;
    await database.executeBatch(buildMergePlansBackup({ plans: [], enrolment, sessionLinks: [] }));
    expect((await getEnrolment(database))?.programmeId).toBe('faster2000');
  });
});
