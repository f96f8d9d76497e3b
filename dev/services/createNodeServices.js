import initSqlJs from 'sql.js';
import { systemClock } from '../../src/services/systemClock';
import { createSqlJsDatabase } from './createSqlJsDatabase';

/** The services that the data layer needs, on an in-memory database that starts from `bytes`. */
export function createNodeServices({ bytes, clock = systemClock } = {}) {
  return {
    clock,
    database: createSqlJsDatabase({ loadSqlJs: initSqlJs, loadBytes: () => bytes }),
    logError: console.error,
  };
}
