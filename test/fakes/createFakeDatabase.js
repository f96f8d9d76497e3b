import { createNodeServices } from '../../dev/services/createNodeServices';

export const INJECTED_FAILURE = 'injected_failure';

const FAILING_COMMAND = { sql: `INSERT INTO ${INJECTED_FAILURE} VALUES (1)` };

/** In-memory SQLite, starting from `bytes`, whose reads and writes can be made to fail. */
export function createFakeDatabase(bytes) {
  const { database } = createNodeServices({ bytes });
  let writeFailureIndex = null;
  let isReadFailing = false;

  return {
    ...database,

    /** Makes transactions fail after `commandIndex` commands; by default, after the last one. */
    failWrites(commandIndex = Infinity) {
      writeFailureIndex = commandIndex;
    },

    failReads() {
      isReadFailing = true;
    },

    clearFailures() {
      writeFailureIndex = null;
      isReadFailing = false;
    },

    selectRows(sql, params) {
      return database.selectRows(isReadFailing ? `SELECT * FROM ${INJECTED_FAILURE}` : sql, params);
    },

    executeTransaction(commands, options) {
      return database.executeTransaction(
        writeFailureIndex === null
          ? commands
          : commands.toSpliced(writeFailureIndex, 0, FAILING_COMMAND),
        options,
      );
    },
  };
}
