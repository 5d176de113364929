import type { Split, Workout } from '../domain/workout';
import { getSplits, getSplitsByWorkout } from './splits';
import type { SqlDatabase } from './SqlDatabase';
import { getWorkout, listWorkouts, queryWorkouts, type WorkoutListOptions } from './workouts';

export interface WorkoutWithSplits {
  workout: Workout;
  splits: Split[];
}

export async function getWorkoutWithSplits(
  database: SqlDatabase,
  id: string,
): Promise<WorkoutWithSplits | null> {
  const [workout, splits] = await Promise.all([getWorkout(database, id), getSplits(database, id)]);
  return workout && { workout, splits };
}

/** Like `listWorkouts`. Only an unnamed interval workout has its splits, which its title needs. */
export async function listHistoryPage(
  database: SqlDatabase,
  options: WorkoutListOptions,
): Promise<WorkoutWithSplits[]> {
  const workouts = await listWorkouts(database, options);
  const unnamedIntervalIds = workouts
    .filter(({ name, structure }) => name === '' && structure === 'intervals')
    .map(({ id }) => id);
  const splitsByWorkout =
    unnamedIntervalIds.length > 0 ? await getSplitsByWorkout(database, unnamedIntervalIds) : null;
  return workouts.map(workout => ({ workout, splits: splitsByWorkout?.get(workout.id) ?? [] }));
}

/** Returns the last complete workout of the same plan and machine. Demo and real ones never pair. */
export async function getPreviousPlanWorkout(
  database: SqlDatabase,
  workout: Workout,
): Promise<WorkoutWithSplits | null> {
  const [previous] = await queryWorkouts(
    database,
    `WHERE plan_id = ? AND started_at < ? AND machine_type = ? AND (kind = 'demo') = ?
      AND state = 'complete' ORDER BY started_at DESC LIMIT 1`,
    [workout.planId, workout.startedAt, workout.machineType, Number(workout.kind === 'demo')],
  );
  return previous ? { workout: previous, splits: await getSplits(database, previous.id) } : null;
}
