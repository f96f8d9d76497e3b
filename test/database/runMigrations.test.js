import { MIGRATIONS } from '../../src/database/migrations';
import { MigrationError, NewerSchemaError, runMigrations } from '../../src/database/runMigrations';
import { createTestServices } from '../support/createTestServices';
import { dumpTables } from '../support/dumpTables';

const ADD_COLUMN = "ALTER TABLE Player ADD COLUMN nickname TEXT NOT NULL DEFAULT ''";

test('a fresh install has the current schema version', async () => {
  const services = await createTestServices();

  expect((await dumpTables(services)).SchemaVersion).toEqual([{ version: MIGRATIONS.length }]);
});

test('only the pending migrations run', async () => {
  const services = await createTestServices();

  await runMigrations(services.database, [...MIGRATIONS, [ADD_COLUMN]]);

  expect((await dumpTables(services)).SchemaVersion).toEqual([{ version: MIGRATIONS.length + 1 }]);
});

test('a failed migration also rolls back the migrations before it', async () => {
  const services = await createTestServices();
  const tablesBefore = await dumpTables(services);
  const migrations = [...MIGRATIONS, ['DROP TABLE Draft'], ['DROP TABLE Missing']];

  await expect(runMigrations(services.database, migrations)).rejects.toThrow(MigrationError);

  expect(await dumpTables(services)).toEqual(tablesBefore);
});

test('a database from a newer app version is refused', async () => {
  const { database } = await createTestServices();
  await runMigrations(database, [...MIGRATIONS, [ADD_COLUMN]]);

  await expect(runMigrations(database)).rejects.toThrow(NewerSchemaError);
});
