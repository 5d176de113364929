import { createMigratedDatabase, openNodeDatabase } from '../../../dev/node/nodeDatabase';
import { createFaultyDatabase } from '../../../test/faults/faultyDatabase';
import { MIGRATIONS } from '../migrations';
import { NewerSchemaError, prepareDatabase } from '../prepareDatabase';

describe('prepareDatabase', () => {
  it('changes nothing when it runs again', async () => {
    const database = await createMigratedDatabase();
    await prepareDatabase(database);
    expect(await database.executeQuery('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });

  it('rolls a failed migration back whole', async () => {
    const database = openNodeDatabase();
    await database.executeBatch([{ sql: 'CREATE TABLE samples (value)' }]);
    await expect(prepareDatabase(database)).rejects.toThrow('already exists');
    expect(await database.executeQuery('SELECT name FROM sqlite_schema')).toEqual([
      { name: 'samples' },
    ]);
  });

  it('completes the migrations after a stop at any of their statements', async () => {
    const schemaQuery = 'SELECT sql FROM sqlite_schema ORDER BY name';
    const reference = openNodeDatabase();
    await prepareDatabase(reference);
    const expectedSchema = await reference.executeQuery(schemaQuery);
    // Each migration ends with a statement that sets the version.
    const statementCount = MIGRATIONS.flat().length + MIGRATIONS.length;

    for (let stopIndex = 0; stopIndex < statementCount; stopIndex++) {
      const storage = openNodeDatabase();
      const database = createFaultyDatabase(storage);
      const stop = database.stopAfter(stopIndex);
      void prepareDatabase(database);
      await stop;
      await prepareDatabase(storage);

      expect(await storage.executeQuery(schemaQuery)).toEqual(expectedSchema);
      storage.close();
    }
  });

  it('refuses a database from a newer release', async () => {
    const database = openNodeDatabase();
    await database.executeBatch([{ sql: `PRAGMA user_version = ${MIGRATIONS.length + 1}` }]);
    await expect(prepareDatabase(database)).rejects.toThrow(NewerSchemaError);
  });
});
