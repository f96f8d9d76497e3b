import { runUnlogged } from '../../database/changeLog';
import { synchronizeBuiltInTypes } from '../assessments/synchronizeBuiltInTypes';
import { synchronizeBuiltInSports } from '../sports/synchronizeBuiltInSports';

/** Updates the rows that come with the app. These writes are not logged as changes to back up. */
export function synchronizeBuiltInRows(services) {
  return runUnlogged(services.database, async () => {
    await synchronizeBuiltInSports(services);
    await synchronizeBuiltInTypes(services);
  });
}
