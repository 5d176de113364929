import { MIGRATIONS } from './migrations';
import type { SqlDatabase } from './SqlDatabase';

export class NewerSchemaError extends Error {}

/** Enables foreign keys and applies each pending migration in its own transaction. */
export async function prepareDatabase(database: SqlDatabase): Promise<void> {
  await database.executeQuery('PRAGMA foreign_keys = ON');
  const [{ user_version: storedVersion }] = await database.executeQuery<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `Database schema version ${storedVersion} is above the supported ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    const statements = [...MIGRATIONS[version - 1], `PRAGMA user_version = ${version}`];
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
}
