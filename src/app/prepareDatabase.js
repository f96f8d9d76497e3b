import { runMigrations } from '../database/runMigrations';
import { synchronizeBuiltInTypes } from '../features/assessments/synchronizeBuiltInTypes';
import { synchronizeBuiltInSports } from '../features/sports/synchronizeBuiltInSports';

/** Opens the database and brings its schema and built-in rows up to this version of the app. */
export async function prepareDatabase(services) {
  await services.database.openDatabase();
  await runMigrations(services.database);
  await synchronizeBuiltInSports(services);
  await synchronizeBuiltInTypes(services);
}
