import { runUnlogged } from '../../database/changeLog';
import { synchronizeBuiltInTypes } from '../assessments/synchronizeBuiltInTypes';
import { synchronizeBuiltInSports } from '../sports/synchronizeBuiltInSports';

/** Updates the rows that come with the app. They are no change that the user needs to back up. */
export function synchronizeBuiltInRows(services) {
  return runUnlogged(services.database, async () => {
    await synchronizeBuiltInSports(services);
    await synchronizeBuiltInTypes(services);
  });
}
