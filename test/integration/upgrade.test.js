import { prepareDatabase } from '../../src/app/prepareDatabase';
import { restoreBackup } from '../../src/features/backup/restoreRepository';
import { createDatabase } from '../../src/services/native/createDatabase';
import { dumpUserTables } from '../builders/backupBuilders';
import { resetFakeNitroSqlite, storeDatabaseFile } from '../fakes/libraries/fakeNitroSqlite';
import { resetFakeReactNativeFs } from '../fakes/libraries/fakeReactNativeFs';
import { createUnopenedServices } from '../support/createTestServices';
import { openFixture, readFixture } from '../support/openFixture';

jest.mock('react-native-fs', () => require('../fakes/libraries/fakeReactNativeFs'));
jest.mock('react-native-nitro-sqlite', () => require('../fakes/libraries/fakeNitroSqlite'));

let services;

beforeEach(async () => {
  resetFakeReactNativeFs();
  await resetFakeNitroSqlite();
  services = { ...createUnopenedServices(), database: createDatabase() };
});

test('the phone’s adapter upgrades a format 1 database as the test adapter does', async () => {
  const expectedTables = await dumpUserTables(await openFixture('version1-full.sqlite'));
  storeDatabaseFile('database/tallyside.sqlite', readFixture('version1-full.sqlite'));

  await prepareDatabase(services);

  expect(await dumpUserTables(services)).toEqual(expectedTables);
});

test('the phone’s adapter restores a format 1 backup as the test adapter does', async () => {
  const expectedTables = await dumpUserTables(await openFixture('version1-full.json'));
  await prepareDatabase(services);

  await restoreBackup(services, readFixture('version1-full.json').toString());

  expect(await dumpUserTables(services)).toEqual(expectedTables);
});
