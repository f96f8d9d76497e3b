import { prepareDatabase } from '../../src/app/prepareDatabase';
import { createFakeCapture } from '../fakes/createFakeCapture';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeDatabase, INJECTED_FAILURE } from '../fakes/createFakeDatabase';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeShare } from '../fakes/createFakeShare';
import { FakeDatePicker } from '../fakes/FakeDatePicker';

function logUnexpectedError(error) {
  if (!error.message.includes(INJECTED_FAILURE)) {
    console.error(error);
  }
}

/** Fake services whose database, starting from `bytes`, has not been opened. */
export function createUnopenedServices(bytes) {
  return {
    appearance: { setColorScheme() {} },
    capture: createFakeCapture(),
    clock: createFakeClock(),
    database: createFakeDatabase(bytes),
    DatePicker: FakeDatePicker,
    fileSystem: createFakeFileSystem(),
    logError: logUnexpectedError,
    share: createFakeShare(),
  };
}

let freshDatabaseBytes;

/** Fake services whose database is that of a fresh install. */
export async function createTestServices() {
  const services = createUnopenedServices(freshDatabaseBytes?.slice());
  await prepareDatabase(services);
  freshDatabaseBytes ??= services.database.exportBytes();
  return services;
}
