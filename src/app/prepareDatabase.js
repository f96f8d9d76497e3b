import { synchronizeChangeTriggers } from '../database/changeLog';
import { runMigrations } from '../database/runMigrations';
import { synchronizeBuiltInRows } from '../features/backup/synchronizeBuiltInRows';

/** Opens the database and brings its schema and built-in rows up to this version of the app. */
export async function prepareDatabase(services) {
  await services.database.openDatabase();
  await runMigrations(services.database);
  await synchronizeBuiltInRows(services);
  await synchronizeChangeTriggers(services.database);
}
