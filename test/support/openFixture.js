import { readFileSync } from 'node:fs';
import path from 'node:path';
import { prepareDatabase } from '../../src/app/prepareDatabase';
import { restoreBackup } from '../../src/features/backup/restoreRepository';
import { createTestServices, createUnopenedServices } from './createTestServices';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

/** Returns services that hold the database or backup `fileName`, upgraded to the current format. */
export async function openFixture(fileName) {
  if (fileName.endsWith('.json')) {
    const services = await createTestServices();
    await restoreBackup(services, readFixture(fileName).toString());
    return services;
  }
  const services = createUnopenedServices(readFixture(fileName));
  await prepareDatabase(services);
  return services;
}
