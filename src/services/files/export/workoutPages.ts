import type { SqlDatabase } from '../../../db/SqlDatabase';
import { countFinishedWorkouts, listWorkouts } from '../../../db/workouts';
import type { Workout } from '../../../domain/workout';
import type { Checkpoint } from '../checkpoint';

const PAGE_LENGTH = 100;

/** Visits all finished workouts, newest first; `pageCheckpoint` takes the fraction of the page. */
export async function forEachWorkoutPage(
  database: SqlDatabase,
  checkpoint: Checkpoint,
  visit: (workouts: Workout[], pageCheckpoint: Checkpoint) => Promise<void>,
): Promise<void> {
  const totalCount = await countFinishedWorkouts(database);
  let visitedCount = 0;
  let page = await listWorkouts(database, { limit: PAGE_LENGTH });

  const pageCheckpoint: Checkpoint = (fraction = 0) =>
    checkpoint(Math.min(1, (visitedCount + fraction * page.length) / totalCount));

  while (page.length > 0) {
    await pageCheckpoint();
    await visit(page, pageCheckpoint);
    visitedCount += page.length;
    page = await listWorkouts(database, { limit: PAGE_LENGTH, after: page.at(-1) });
  }
}
