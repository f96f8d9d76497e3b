import { prepareDatabase } from '../../src/app/prepareDatabase';
import { MIGRATIONS } from '../../src/database/migrations';
import { runMigrations } from '../../src/database/runMigrations';
import { buildBackupFile } from '../../src/features/backup/backupRepository';
import {
  restoreBackup,
  selectRestorePoints,
  undoRestore,
} from '../../src/features/backup/restoreRepository';
import { createDatabase } from '../../src/services/native/createDatabase';
import { dumpUserTables } from '../builders/backupBuilders';
import { resetFakeNitroSqlite } from '../fakes/libraries/fakeNitroSqlite';
import { resetFakeReactNativeFs } from '../fakes/libraries/fakeReactNativeFs';
import { createUnopenedServices } from '../support/createTestServices';
import { readFixture } from '../support/openFixture';

jest.mock('react-native-fs', () => require('../fakes/libraries/fakeReactNativeFs'));
jest.mock('react-native-nitro-sqlite', () => require('../fakes/libraries/fakeNitroSqlite'));

// The fixture's games end at 8, because this one was deleted.
const DELETED_GAME_ID = 9;

let services;
let backupText;

/** Each applies `migrations` to the data of `backupText`, which is also the current data. */
const UPGRADE_BY_SOURCE = {
  database: migrations => runMigrations(services.database, migrations),
  async backup(migrations) {
    await emptyDatabase(migrations);
    await restoreBackup(services, backupText, migrations);
  },
  async 'restore point'(migrations) {
    await emptyDatabase(migrations);
    const [{ id }] = await selectRestorePoints(services);
    await undoRestore(services, id, migrations);
  },
};

/** Moves the data to a restore point, forgets its ids, and applies `migrations` to what is left. */
async function emptyDatabase(migrations) {
  const emptyServices = createUnopenedServices();
  await prepareDatabase(emptyServices);
  await restoreBackup(services, (await buildBackupFile(emptyServices)).content);
  await services.database.executeTransaction([{ sql: 'DELETE FROM sqlite_sequence' }]);
  await runMigrations(services.database, migrations);
}

/** SQLite's documented way to change a table: create, copy, drop and rename. */
async function buildGameRebuild(copyFilter = '') {
  const [{ sql }] = await services.database.selectRows(
    "SELECT sql FROM sqlite_master WHERE name = 'Game'",
  );
  return [
    sql.replace('Game', 'NewGame'),
    `INSERT INTO NewGame SELECT * FROM Game ${copyFilter}`,
    'DROP TABLE Game',
    'ALTER TABLE NewGame RENAME TO Game',
  ];
}

async function dumpRecords() {
  const { Preference, SchemaVersion, ...tables } = await dumpUserTables(services);
  return tables;
}

describe.each([
  ['phone', () => ({ ...createUnopenedServices(), database: createDatabase() })],
  ['sql.js', createUnopenedServices],
])('on the %s database', (_adapter, createServices) => {
  beforeEach(async () => {
    resetFakeReactNativeFs();
    await resetFakeNitroSqlite();
    services = createServices();
    await prepareDatabase(services);
    await restoreBackup(services, readFixture('version1-full.json').toString());
    backupText = (await buildBackupFile(services)).content;
  });

  describe.each(Object.entries(UPGRADE_BY_SOURCE))('upgrading a %s', (_source, upgradeData) => {
    test('through a rebuild of Game keeps every row', async () => {
      const tables = await dumpRecords();

      await upgradeData([...MIGRATIONS, await buildGameRebuild()]);

      expect(await dumpRecords()).toEqual(tables);
    });

    test('through a rebuild of Game does not reuse a deleted id', async () => {
      const insertGame = `INSERT INTO Game
          (leagueId, opponent, date, venue, result, notes, revision, updatedAt)
        SELECT leagueId, 'New', date, '', 'W', '', 1, updatedAt FROM Game WHERE id = 1`;

      await upgradeData([...MIGRATIONS, [...(await buildGameRebuild()), insertGame]]);

      expect((await dumpRecords()).Game.at(-1).id).toBe(DELETED_GAME_ID + 1);
    });

    test('fails when a rebuild leaves rows without their game', async () => {
      const upgrade = upgradeData([...MIGRATIONS, await buildGameRebuild('WHERE id <> 1')]);

      await expect(upgrade).rejects.toMatchObject({
        cause: { message: expect.stringContaining('foreignKeysResolve') },
      });
    });

    test('keeps a view', async () => {
      await upgradeData([
        ...MIGRATIONS,
        ["CREATE VIEW Win AS SELECT * FROM Game WHERE result = 'W'"],
      ]);

      expect(await services.database.selectRows('SELECT id FROM Win')).toHaveLength(5);
    });
  });

  test('a backup restores any text in a column whose name ends in At', async () => {
    const migrations = [...MIGRATIONS, ["ALTER TABLE Game ADD playedAt TEXT DEFAULT 'home'"]];
    await runMigrations(services.database, migrations);

    await restoreBackup(services, (await buildBackupFile(services)).content, migrations);

    expect((await dumpRecords()).Game[0].playedAt).toBe('home');
  });
});
