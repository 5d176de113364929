import { createMigratedDatabase, openNodeDatabase } from '../../../dev/node/nodeDatabase';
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

  it('refuses a database from a newer release', async () => {
    const database = openNodeDatabase();
    await database.executeBatch([{ sql: `PRAGMA user_version = ${MIGRATIONS.length + 1}` }]);
    await expect(prepareDatabase(database)).rejects.toThrow(NewerSchemaError);
  });
});
