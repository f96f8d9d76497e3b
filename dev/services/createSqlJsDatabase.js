// SQLite functions that sql.js has and the phone's build lacks.
const UNAVAILABLE_FUNCTION_PATTERN = /\b(ceil|floor|median|pow|power|sqrt|stdev|variance)\s*\(/i;

const LONG_TEXT_LENGTH = 64 * 1024;
// Matches a string literal, or a placeholder and its optional number.
const PLACEHOLDER_PATTERN = /'[^']*'|(\?)(\d*)/g;

/**
 * The phone binds text natively. sql.js encodes it in JavaScript, which takes seconds for a backup,
 * so a long text is bound as bytes and cast back.
 */
function encodeLongTexts(sql, params) {
  const isLongText = value => typeof value === 'string' && value.length > LONG_TEXT_LENGTH;
  let highestNumber = 0;
  function castPlaceholder(match, placeholder, digits) {
    if (!placeholder) {
      return match;
    }
    const number = digits ? Number(digits) : highestNumber + 1;
    highestNumber = Math.max(highestNumber, number);
    return isLongText(params[number - 1]) ? `CAST(${match} AS TEXT)` : match;
  }
  return {
    sql: params.some(isLongText) ? sql.replace(PLACEHOLDER_PATTERN, castPlaceholder) : sql,
    values: params.map((value, index) =>
      isLongText(value) ? new TextEncoder().encode(value) : convertParameter(value, index),
    ),
  };
}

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
  if (sql.includes(';') && statement.getSQL().trim() !== sql.trim()) {
    statement.free();
    throw new Error(`sql contains more than one statement: ${sql}`);
  }
  return statement;
}

function executeCommand(connection, command) {
  const { sql, values } = encodeLongTexts(command.sql, command.params ?? []);
  const valueRows = command.paramRows?.map(params => params.map(convertParameter)) ?? [values];
  const statement = prepareStatement(connection, sql);
  try {
    valueRows.forEach(valueRow => statement.run(valueRow));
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

  /** Sets the same pragmas as the phone's adapter. */
  function configureConnection() {
    connection.run('PRAGMA foreign_keys = ON');
    connection.run('PRAGMA temp_store = MEMORY');
    connection.run('PRAGMA cache_size = -32000');
  }

  return {
    async openDatabase() {
      if (connection === null) {
        const { Database } = await loadSqlJs();
        connection = new Database(await loadBytes?.());
        configureConnection();
      }
    },

    async selectRows(sql, params = []) {
      const query = encodeLongTexts(sql, params);
      const statement = prepareStatement(connection, query.sql);
      try {
        statement.bind(query.values);
        return readRows(statement);
      } finally {
        statement.free();
      }
    },

    async executeTransaction(commands, { disablesForeignKeys = false } = {}) {
      if (disablesForeignKeys) {
        connection.run('PRAGMA foreign_keys = OFF');
      }
      connection.run('BEGIN');
      try {
        commands.forEach(command => executeCommand(connection, command));
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      } finally {
        if (disablesForeignKeys) {
          connection.run('PRAGMA foreign_keys = ON');
        }
      }
      await onCommit?.();
    },

    async compactDatabase() {
      connection.run('VACUUM');
      await onCommit?.();
    },

    closeDatabase() {
      connection.close();
      connection = null;
    },

    exportBytes() {
      // export() reopens the connection, which resets its pragmas.
      const bytes = connection.export();
      configureConnection();
      return bytes;
    },
  };
}
