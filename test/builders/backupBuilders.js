import { buildBackupFile, recordBackup } from '../../src/features/backup/backupRepository';
import { createTestServices } from '../support/createTestServices';
import { dumpTables } from '../support/dumpTables';
import { populateDatabase } from './populateDatabase';

/** Makes and records a backup, as the Backup screen does, and returns its text. */
export async function createBackupText(services) {
  const file = await buildBackupFile(services);
  await recordBackup(services, file);
  return file.content;
}

/** Returns the backup text of another phone that was filled by populateDatabase. */
export async function createPopulatedBackupText(values) {
  const services = await createTestServices();
  await populateDatabase(services, values);
  return createBackupText(services);
}

/** Returns every table except the one that holds replaced data. */
export async function dumpUserTables(services) {
  const { RestorePoint, ...tables } = await dumpTables(services);
  return tables;
}
