import { prepareDatabase } from '../../src/app/prepareDatabase';
import { selectChangeNumber } from '../../src/database/changeLog';
import { MIGRATIONS } from '../../src/database/migrations';
import { MigrationError } from '../../src/database/runMigrations';
import { dumpUserTables } from '../builders/backupBuilders';
import { populateDatabase } from '../builders/populateDatabase';
import { INJECTED_FAILURE } from '../fakes/createFakeDatabase';
import { createTestServices, createUnopenedServices } from '../support/createTestServices';
import { createTestStore, listMutationNames } from '../support/createTestStore';
import { dumpTables } from '../support/dumpTables';
import { READ_ONLY_MUTATIONS, WRITE_CASES } from './writeCases';

// These replace the change log together with the data.
const DATA_REPLACEMENTS = ['restoreBackup', 'undoRestore'];

async function prepareCase(name, prepareArgument) {
  const services = await createTestServices();
  await populateDatabase(services);
  const argument = await prepareArgument(services);
  const { runMutation } = createTestStore(services);
  const transactionSpy = jest.spyOn(services.database, 'executeTransaction');
  return { services, transactionSpy, runWrite: () => runMutation(name, argument) };
}

test('every mutation has a write case or only reads', () => {
  const coveredNames = new Set([...WRITE_CASES.map(([name]) => name), ...READ_ONLY_MUTATIONS]);

  expect(new Set(listMutationNames())).toEqual(coveredNames);
});

describe.each(WRITE_CASES)('%s', (name, prepareArgument) => {
  test('changes nothing and reports the failure, whichever statement fails', async () => {
    const { services, transactionSpy, runWrite } = await prepareCase(name, prepareArgument);
    const tablesBefore = JSON.stringify(await dumpTables(services));

    let commandCount = 0;
    for (let commandIndex = 0; commandIndex <= commandCount; commandIndex += 1) {
      services.database.failWrites(commandIndex);
      const { error } = await runWrite();

      // Without a userMessage, the screen shows its "Couldn't save" text.
      expect(error).toEqual({ message: expect.stringContaining(INJECTED_FAILURE) });
      commandCount = transactionSpy.mock.lastCall[0].length;
    }

    expect(JSON.stringify(await dumpTables(services))).toBe(tablesBefore);
  });

  test('succeeds in one transaction when retried', async () => {
    const { services, transactionSpy, runWrite } = await prepareCase(name, prepareArgument);
    services.database.failWrites();
    await runWrite();
    services.database.clearFailures();
    transactionSpy.mockClear();

    const { error } = await runWrite();

    expect(error).toBeUndefined();
    expect(transactionSpy.mock.calls.filter(([commands]) => commands.length > 0)).toHaveLength(1);
  });
});

async function serializeSavedData(services) {
  const { Draft, Preference, ...savedTables } = await dumpUserTables(services);
  return JSON.stringify(savedTables);
}

test.each(WRITE_CASES.filter(([name]) => !DATA_REPLACEMENTS.includes(name)))(
  '%s either keeps the saved data or logs a change for the next backup',
  async (name, prepareArgument) => {
    const { services, runWrite } = await prepareCase(name, prepareArgument);
    const dataBefore = await serializeSavedData(services);
    const changeNumberBefore = await selectChangeNumber(services.database);

    await runWrite();

    const isDataKept = (await serializeSavedData(services)) === dataBefore;
    const isChangeLogged = (await selectChangeNumber(services.database)) > changeNumberBefore;
    expect(isDataKept || isChangeLogged).toBe(true);
  },
);

test('the first migration leaves no table behind, whichever statement fails', async () => {
  const services = createUnopenedServices();

  for (let commandIndex = 0; commandIndex <= MIGRATIONS.flat().length + 1; commandIndex += 1) {
    services.database.failWrites(commandIndex);

    await expect(prepareDatabase(services)).rejects.toThrow(MigrationError);
    expect(await dumpTables(services)).toEqual({});
  }
});
