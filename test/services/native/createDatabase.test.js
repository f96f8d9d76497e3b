import RNFS from 'react-native-fs';
import { createNodeServices } from '../../../dev/services/createNodeServices';
import { prepareDatabase } from '../../../src/app/prepareDatabase';
import { createDatabase } from '../../../src/services/native/createDatabase';
import { createFakeClock } from '../../fakes/createFakeClock';
import {
  failNextOpen,
  listDatabasePaths,
  resetFakeNitroSqlite,
} from '../../fakes/libraries/fakeNitroSqlite';
import { directories, resetFakeReactNativeFs } from '../../fakes/libraries/fakeReactNativeFs';

jest.mock('react-native-fs', () => require('../../fakes/libraries/fakeReactNativeFs'));
jest.mock('react-native-nitro-sqlite', () => require('../../fakes/libraries/fakeNitroSqlite'));

const INSERT_ITEM = 'INSERT INTO Item (id) VALUES (?)';

async function createItemTable(database) {
  await database.openDatabase();
  await database.executeTransaction([
    { sql: 'CREATE TABLE Item (id INTEGER PRIMARY KEY, parentId INTEGER REFERENCES Item (id))' },
  ]);
  return database;
}

async function selectItemIds(database) {
  const rows = await database.selectRows('SELECT id FROM Item ORDER BY id');
  return rows.map(row => row.id);
}

beforeEach(async () => {
  resetFakeReactNativeFs();
  await resetFakeNitroSqlite();
});

describe.each([
  ['phone', createDatabase],
  ['sql.js', () => createNodeServices().database],
])('the %s database', (_name, createAdapter) => {
  let database;

  beforeEach(async () => {
    database = await createItemTable(createAdapter());
  });

  test('selects rows as an array of objects', async () => {
    const rows = await database.selectRows('SELECT ? AS name, ? AS note', ['Zoë', null]);

    expect(rows).toEqual([{ name: 'Zoë', note: null }]);
  });

  test.each([
    ['no parameters', { sql: 'INSERT INTO Item (id) VALUES (1)' }, [1]],
    ['empty params', { sql: 'INSERT INTO Item (id) VALUES (1)', params: [] }, [1]],
    ['params', { sql: INSERT_ITEM, params: [2] }, [2]],
    ['paramRows', { sql: INSERT_ITEM, paramRows: [[3], [4]] }, [3, 4]],
    ['empty paramRows', { sql: INSERT_ITEM, paramRows: [] }, []],
  ])('executes a command with %s', async (_description, command, expectedIds) => {
    await database.executeTransaction([command]);

    expect(await selectItemIds(database)).toEqual(expectedIds);
  });

  test('accepts an empty command list', async () => {
    await expect(database.executeTransaction([])).resolves.toBeUndefined();
  });

  test('rolls back every command when one fails', async () => {
    const command = { sql: INSERT_ITEM, params: [1] };

    await expect(database.executeTransaction([command, command])).rejects.toThrow('UNIQUE');
    expect(await selectItemIds(database)).toEqual([]);
  });

  test('enforces foreign keys', async () => {
    const command = { sql: 'INSERT INTO Item VALUES (1, 99)' };

    await expect(database.executeTransaction([command])).rejects.toThrow('FOREIGN KEY');
  });

  test('disables foreign keys for one transaction on request', async () => {
    const command = { sql: 'INSERT INTO Item VALUES (1, 99)' };

    await database.executeTransaction([command], { disablesForeignKeys: true });

    expect(await selectItemIds(database)).toEqual([1]);
  });

  test.each([
    ['succeeds', 'DELETE FROM Item'],
    ['fails', 'DELETE FROM Missing'],
  ])('enables foreign keys again after such a transaction %s', async (_outcome, sql) => {
    await database.executeTransaction([{ sql }], { disablesForeignKeys: true }).catch(() => {});

    expect(await database.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('keeps no free page after compacting', async () => {
    await database.executeTransaction([{ sql: 'DROP TABLE Item' }]);

    await database.compactDatabase();

    expect(await database.selectRows('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
  });

  test('binds a long text as text', async () => {
    const text = 'é'.repeat(100000);

    const rows = await database.selectRows("SELECT '?' AS mark, ? AS id, ? AS text", [1, text]);

    expect(rows).toEqual([{ mark: '?', id: 1, text }]);
  });

  test.each([NaN, Infinity, undefined])('rejects the parameter %s', async value => {
    const command = { sql: 'INSERT INTO Item VALUES (?, ?)', params: [1, value] };

    await expect(database.executeTransaction([command])).rejects.toThrow(String(value));
  });

  test('keeps its rows when opened again', async () => {
    await database.executeTransaction([{ sql: INSERT_ITEM, params: [1] }]);

    await database.openDatabase();

    expect(await selectItemIds(database)).toEqual([1]);
  });
});

describe('opening the phone database', () => {
  test('uses the path that installed copies already have', async () => {
    await createDatabase().openDatabase();

    expect(listDatabasePaths()).toEqual(['database/tallyside.sqlite']);
  });

  test('excludes its directory from iCloud backup', async () => {
    await createDatabase().openDatabase();

    expect(directories.get(`${RNFS.DocumentDirectoryPath}/database`)).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('keeps temporary storage in memory', async () => {
    const database = await createItemTable(createDatabase());

    expect(await database.selectRows('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
  });

  test('replaces the native connection that a JavaScript reload left open', async () => {
    const previousDatabase = await createItemTable(createDatabase());
    await previousDatabase.executeTransaction([{ sql: INSERT_ITEM, params: [1] }]);
    const database = createDatabase();

    await database.openDatabase();

    expect(await selectItemIds(database)).toEqual([1]);
  });

  test('succeeds on a retry after a failure', async () => {
    const database = createDatabase();
    failNextOpen(new Error('unable to open database file'));
    await expect(database.openDatabase()).rejects.toThrow('unable to open');

    await createItemTable(database);

    expect(await selectItemIds(database)).toEqual([]);
  });

  test("runs the app's migrations and stores the built-in sports", async () => {
    const database = createDatabase();

    await prepareDatabase({ database, clock: createFakeClock() });

    expect(await database.selectRows('SELECT name FROM Sport')).toContainEqual({ name: 'Soccer' });
  });
});
