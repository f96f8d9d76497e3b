// SQLite functions that sql.js has and the phone's build lacks.
const UNAVAILABLE_FUNCTION_PATTERN = /\b(ceil|floor|median|pow|power|sqrt|stdev|variance)\s*\(/i;

function convertParameter(value, index) {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  if (value === null || typeof value === 'string' || Number.isFinite(value)) {
    return value;
  }
  throw new TypeError(`Parameter ${index} cannot be bound: ${value}`);
}

/** Rejects SQL that the phone's library would truncate or refuse. */
function prepareStatement(connection, sql) {
  if (UNAVAILABLE_FUNCTION_PATTERN.test(sql)) {
    throw new Error(`sql calls a function that is unavailable on the phone: ${sql}`);
  }
  const statement = connection.prepare(sql);
  if (statement.getSQL().trim() !== sql.trim()) {
    statement.free();
    throw new Error(`sql contains more than one statement: ${sql}`);
  }
  return statement;
}

function executeCommand(connection, { sql, params = [], paramRows = [params] }) {
  const statement = prepareStatement(connection, sql);
  try {
    for (const paramRow of paramRows) {
      statement.run(paramRow.map(convertParameter));
    }
  } finally {
    statement.free();
  }
}

function readRows(statement) {
  const columnNames = statement.getColumnNames();
  const rows = [];
  while (statement.step()) {
    const values = statement.get();
    const row = {};
    for (let index = 0; index < values.length; index += 1) {
      row[columnNames[index]] = values[index];
    }
    rows.push(row);
  }
  return rows;
}

/**
 * The `database` service on sql.js, for the preview, tests, report and benchmarks.
 *
 * @param loadSqlJs Resolves to the initialized sql.js module.
 * @param loadBytes Resolves to the database file to open, or to undefined for a new one.
 * @param onCommit Awaited after each committed transaction.
 */
export function createSqlJsDatabase({ loadSqlJs, loadBytes, onCommit }) {
  let connection = null;

  function enableForeignKeys() {
    connection.run('PRAGMA foreign_keys = ON');
  }

  return {
    async openDatabase() {
      if (connection === null) {
        const { Database } = await loadSqlJs();
        connection = new Database(await loadBytes?.());
        enableForeignKeys();
      }
    },

    async selectRows(sql, params = []) {
      const statement = prepareStatement(connection, sql);
      try {
        statement.bind(params.map(convertParameter));
        return readRows(statement);
      } finally {
        statement.free();
      }
    },

    async executeTransaction(commands) {
      connection.run('BEGIN');
      try {
        commands.forEach(command => executeCommand(connection, command));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await onCommit?.();
    },

    closeDatabase() {
      connection.close();
      connection = null;
    },

    exportBytes() {
      // export() reopens the connection, which resets its pragmas.
      const bytes = connection.export();
      enableForeignKeys();
      return bytes;
    },
  };
}
