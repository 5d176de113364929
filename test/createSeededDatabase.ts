import { createMigratedDatabase, type NodeDatabase } from '../dev/node/nodeDatabase';
import { buildInsertDetail } from '../src/db/workoutDetails';
import type { WorkoutDetail } from '../src/domain/workout';

export async function createSeededDatabase(...details: WorkoutDetail[]): Promise<NodeDatabase> {
  const database = await createMigratedDatabase();
  await database.executeBatch(details.flatMap(buildInsertDetail));
  return database;
}
