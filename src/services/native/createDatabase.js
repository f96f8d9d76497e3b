import RNFS from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

// Changing either value in an update would open a new, empty database.
const DATABASE_NAME = 'tallyside.sqlite';
const DATABASE_LOCATION = 'database';

function openConnection() {
  const options = { name: DATABASE_NAME, location: DATABASE_LOCATION };
  try {
    return open(options);
  } catch (error) {
    if (!error.message.includes('already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_NAME);
    return open(options);
  }
}

/** The library would store NaN as NULL without an error. */
function assertFiniteNumbers(params) {
  const index = params.findIndex(value => typeof value === 'number' && !Number.isFinite(value));
  if (index !== -1) {
    throw new TypeError(`Parameter ${index} cannot be bound: ${params[index]}`);
  }
}

/**
 * The library runs a command once per row of nested `params`. Always nesting them avoids a flat
 * `params: []`, which it reads as zero rows and skips.
 */
function convertCommand({ sql, params = [], paramRows = [params] }) {
  paramRows.forEach(assertFiniteNumbers);
  return { query: sql, params: paramRows };
}

/**
 * The `database` service on react-native-nitro-sqlite. Every statement uses the asynchronous API,
 * because a synchronous call throws while another is queued.
 */
export function createDatabase() {
  let connection = null;

  async function executeBatch(commands) {
    const batch = commands.map(convertCommand).filter(({ params }) => params.length > 0);
    // The library rejects a batch that runs no statement.
    if (batch.length > 0) {
      await connection.executeBatchAsync(batch);
    }
  }

  return {
    /** Safe to call again after a success or a failure. */
    async openDatabase() {
      // The library resolves `location` against this same directory on both platforms. The flag
      // applies to iCloud; Android's exclusion is in its manifest.
      await RNFS.mkdir(`${RNFS.DocumentDirectoryPath}/${DATABASE_LOCATION}`, {
        NSURLIsExcludedFromBackupKey: true,
      });
      connection ??= openConnection();
      await connection.executeAsync('PRAGMA foreign_keys = ON');
      // Large sorts and statement journals use temporary files. This build of SQLite falls back on
      // directories such as /tmp for them, which an Android app cannot write.
      await connection.executeAsync('PRAGMA temp_store = MEMORY');
      // Up to 32 MB of pages, so that a restore or an import writes each page once.
      await connection.executeAsync('PRAGMA cache_size = -32000');
    },

    async selectRows(sql, params = []) {
      assertFiniteNumbers(params);
      const { rows } = await connection.executeAsync(sql, params);
      return rows._array;
    },

    async executeTransaction(commands, { disablesForeignKeys = false } = {}) {
      if (!disablesForeignKeys) {
        await executeBatch(commands);
        return;
      }
      // This pragma has no effect inside a transaction.
      await connection.executeAsync('PRAGMA foreign_keys = OFF');
      try {
        await executeBatch(commands);
      } finally {
        await connection.executeAsync('PRAGMA foreign_keys = ON');
      }
    },

    /** Returns the space of deleted rows to the system. */
    async compactDatabase() {
      await connection.executeAsync('VACUUM');
    },
  };
}
