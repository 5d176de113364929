import { open } from 'react-native-nitro-sqlite';
import { openNodeDatabase } from '../../../dev/node/nodeDatabase';
import { MIGRATIONS } from '../../db/migrations';
import { prepareDatabase } from '../../db/prepareDatabase';
import { createDatabaseOpener } from '../sqliteDatabase';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const INSERT = 'INSERT INTO numbers VALUES (?)';

/** The library's connection API and restrictions, over real SQLite. */
function createFakeConnection(sqlite) {
  return {
    executeAsync: jest.fn(async (query, params) => ({
      rows: { _array: await sqlite.executeQuery(query, params) },
    })),
    executeBatchAsync: async commands => {
      if (commands.length === 0) {
        throw new Error('No SQL batch commands provided');
      }
      const executed = commands.filter(({ params }) => params?.length !== 0);
      await sqlite.executeBatch(executed.map(({ query, params }) => ({ sql: query, params })));
    },
  };
}

let sqlite;
let connection;
let openDatabase;
let database;

beforeEach(async () => {
  sqlite = openNodeDatabase();
  connection = createFakeConnection(sqlite);
  open
    .mockReset()
    .mockReturnValueOnce(connection)
    .mockImplementation(() => {
      throw new Error('Database is already open');
    });
  openDatabase = createDatabaseOpener();
  database = await openDatabase();
  await database.executeBatch([{ sql: 'CREATE TABLE numbers (value INTEGER UNIQUE) STRICT' }]);
});

afterEach(() => sqlite.close());

it('applies every migration', async () => {
  await prepareDatabase(database);
  expect(await database.executeQuery('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('selects WAL with full synchronisation', () => {
  expect(connection.executeAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
  expect(connection.executeAsync).toHaveBeenCalledWith('PRAGMA synchronous = FULL');
});

it('passes calls to the library in order, without waiting for earlier ones', async () => {
  const [, rows] = await Promise.all([
    database.executeBatch([{ sql: INSERT, params: [1] }]),
    database.executeQuery('SELECT value FROM numbers'),
    database.executeBatch([{ sql: INSERT, params: [2] }]),
  ]);
  expect(rows).toEqual([{ value: 1 }]);
});

it('sends a large batch as one transaction, which a late failure rolls back', async () => {
  const inserts = Array.from({ length: 5000 }, (_, value) => ({ sql: INSERT, params: [value] }));
  await expect(database.executeBatch([...inserts, inserts[0]])).rejects.toThrow('UNIQUE');
  expect(await database.executeQuery('SELECT value FROM numbers')).toEqual([]);
});

it('accepts an empty batch', async () => {
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

it('runs a statement whose parameter list is empty', async () => {
  await database.executeBatch([{ sql: 'INSERT INTO numbers VALUES (7)', params: [] }]);
  expect(await database.executeQuery('SELECT value FROM numbers')).toEqual([{ value: 7 }]);
});

it('reuses the connection when start-up is retried', async () => {
  const reopened = await openDatabase();
  expect(await reopened.executeQuery('SELECT value FROM numbers')).toEqual([]);
});
