import { readdirSync } from 'node:fs';
import path from 'node:path';
import { prepareDatabase } from '../../src/app/prepareDatabase';
import { MIGRATIONS } from '../../src/database/migrations';
import { runMigrations } from '../../src/database/runMigrations';
import { selectLastIds } from '../../src/database/schemaChanges';
import {
  restoreBackup,
  selectRestorePoints,
  undoRestore,
} from '../../src/features/backup/restoreRepository';
import { dumpUserTables } from '../builders/backupBuilders';
import { INJECTED_FAILURE } from '../fakes/createFakeDatabase';
import { createTestServices, createUnopenedServices } from '../support/createTestServices';
import { dumpTables } from '../support/dumpTables';
import { FIXTURE_DIRECTORY, openFixture, readFixture } from '../support/openFixture';
import { INTENDED_CHANGES } from './intendedChanges';

const BUILT_IN_TABLE_NAMES = ['AssessmentType', 'Sport', 'StatDef'];

const fixtures = readdirSync(FIXTURE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.sqlite'))
  .map(fileName => ({
    name: path.basename(fileName, '.sqlite'),
    version: Number(fileName.match(/\d+/)[0]),
  }));

/** Opens the fixture's database at schema `version`, without updating its built-in rows. */
async function openAtVersion(fixtureName, version) {
  const services = createUnopenedServices(readFixture(`${fixtureName}.sqlite`));
  await services.database.openDatabase();
  await runMigrations(services.database, MIGRATIONS.slice(0, version));
  return services;
}

/** Returns `rows` as sorted JSON texts of their `columns`, since no table defines a row order. */
function serializeRows(rows, columns) {
  return rows.map(row => JSON.stringify(row, columns)).sort();
}

/** Expects the same rows in each of `expectedTables`. Other tables and columns are ignored. */
function expectSameRows(tables, expectedTables) {
  for (const [name, expectedRows] of Object.entries(expectedTables)) {
    const columns = Object.keys(expectedRows[0] ?? {});
    expect({ [name]: serializeRows(tables[name], columns) }).toEqual({
      [name]: serializeRows(expectedRows, columns),
    });
  }
}

function applyIntendedChanges(tables, version) {
  const changeByTable = { ...INTENDED_CHANGES[version], SchemaVersion: () => [{ version }] };
  return Object.fromEntries(
    Object.entries(tables)
      .map(([name, rows]) => [
        name,
        name in changeByTable ? changeByTable[name](rows, tables) : rows,
      ])
      .filter(([, rows]) => rows !== null),
  );
}

/** Leaves out what opening may change: built-in rows, and the time of the last backup. */
async function dumpEnteredRows(services) {
  const tables = await dumpUserTables(services);
  const customTables = BUILT_IN_TABLE_NAMES.map(name => [
    name,
    tables[name].filter(({ key }) => key.startsWith('custom.')),
  ]);
  return {
    ...tables,
    ...Object.fromEntries(customTables),
    Preference: tables.Preference.filter(({ key }) => key !== 'lastBackupAt'),
  };
}

async function listBuiltInKeys(services) {
  const tables = await dumpTables(services);
  return BUILT_IN_TABLE_NAMES.flatMap(name => serializeRows(tables[name], ['id', 'key']));
}

/** Expects `services` to hold the rows that the migrations alone make of the fixture's database. */
async function expectMigratedRows(services, fixtureName) {
  const migratedServices = await openAtVersion(fixtureName, MIGRATIONS.length);
  expectSameRows(await dumpEnteredRows(services), await dumpEnteredRows(migratedServices));
  expect(await listBuiltInKeys(services)).toEqual(
    expect.arrayContaining(await listBuiltInKeys(migratedServices)),
  );
}

describe.each(fixtures)('$name', ({ name, version: fixtureVersion }) => {
  const laterVersions = MIGRATIONS.map((_migration, index) => index + 1).slice(fixtureVersion);

  for (const version of laterVersions) {
    test(`migration ${version} changes only the rows that intendedChanges.js declares`, async () => {
      const tablesBefore = await dumpTables(await openAtVersion(name, version - 1));

      const tablesAfter = await dumpTables(await openAtVersion(name, version));

      expectSameRows(tablesAfter, applyIntendedChanges(tablesBefore, version));
    });
  }

  describe.each([`${name}.sqlite`, `${name}.json`])('opening %s', fileName => {
    test('gives the migrated rows', async () => {
      await expectMigratedRows(await openFixture(fileName), name);
    });

    test('lowers no id counter', async () => {
      const lastIds = await selectLastIds((await openAtVersion(name, fixtureVersion)).database);

      const newLastIds = await selectLastIds((await openFixture(fileName)).database);

      const newIdByTable = new Map(newLastIds.map(lastId => [lastId.name, lastId.id]));
      const loweredIds = lastIds.filter(
        lastId =>
          lastId.name !== 'RestorePoint' && (newIdByTable.get(lastId.name) ?? 0) < lastId.id,
      );
      expect(loweredIds).toEqual([]);
    });
  });
});

// Each source resolves to its services, and to a function that upgrades the data in them.
const PREPARE_BY_SOURCE = {
  async database() {
    const services = await openAtVersion('version1-full', 1);
    return { services, upgradeData: () => prepareDatabase(services) };
  },
  async backup() {
    const services = await createTestServices();
    const text = readFixture('version1-full.json').toString();
    return { services, upgradeData: () => restoreBackup(services, text) };
  },
  async 'restore point'() {
    const services = await openFixture('version1-full.sqlite');
    await services.database.executeTransaction([{ sql: 'DELETE FROM League' }]);
    const [{ id }] = await selectRestorePoints(services);
    return { services, upgradeData: () => undoRestore(services, id) };
  },
};

async function dumpDatabase(services) {
  return {
    tables: await dumpTables(services),
    lastIds: await selectLastIds(services.database),
    schema: await services.database.selectRows('SELECT sql FROM sqlite_master ORDER BY name'),
  };
}

describe.each(Object.entries(PREPARE_BY_SOURCE))('a format 1 %s', (_source, prepareSource) => {
  test('upgrades whole when retried after a failure', async () => {
    const { services, upgradeData } = await prepareSource();
    services.database.failWrites();
    await expect(upgradeData()).rejects.toThrow(INJECTED_FAILURE);
    services.database.clearFailures();

    await upgradeData();

    await expectMigratedRows(services, 'version1-full');
  });

  test('is untouched by a failure at any statement of its upgrade', async () => {
    const { services, upgradeData } = await prepareSource();
    const databaseBefore = await dumpDatabase(services);
    const transactionSpy = jest.spyOn(services.database, 'executeTransaction');

    let commandCount = 0;
    for (let commandIndex = 0; commandIndex <= commandCount; commandIndex += 1) {
      services.database.failWrites(commandIndex);
      await expect(upgradeData()).rejects.toThrow(INJECTED_FAILURE);
      commandCount = transactionSpy.mock.lastCall[0].length;
    }

    expect(await dumpDatabase(services)).toEqual(databaseBefore);
  });
});
