import initSqlJs from 'sql.js';

// Replaces react-native-nitro-sqlite 9.8, including the behavior that the adapter must avoid.

const state = {};

export async function resetFakeNitroSqlite() {
  const { Database } = await initSqlJs();
  Object.assign(state, {
    Database,
    files: new Map(),
    openNames: new Set(),
    nextOpenError: null,
    isDiskFull: false,
  });
}

export function setDatabaseFull(isFull) {
  state.isDiskFull = isFull;
}

export function failNextOpen(error) {
  state.nextOpenError = error;
}

/** Stores a database file of `bytes`, as an earlier version of the app left it. */
export function storeDatabaseFile(path, bytes) {
  state.files.set(path, new state.Database(bytes));
}

/** The database files, as paths relative to the document directory. */
export function listDatabasePaths() {
  return [...state.files.keys()];
}

function convertParameter(value) {
  if (value === undefined) {
    throw new Error('Cannot convert undefined to any type in variant');
  }
  return Number.isNaN(value) ? null : value;
}

function executeStatement(database, query, params = []) {
  const statement = database.prepare(query);
  try {
    statement.bind(params.map(convertParameter));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return { rows: { _array: rows, length: rows.length, item: index => rows[index] } };
  } finally {
    statement.free();
  }
}

/** An empty `params` array counts as zero rows, so its command is skipped. */
function expandCommand({ query, params }) {
  const isNested = params !== undefined && (params.length === 0 || Array.isArray(params[0]));
  return (isNested ? params : [params]).map(paramRow => ({ query, params: paramRow }));
}

function executeBatch(database, commands) {
  const statements = commands.flatMap(expandCommand);
  if (statements.length === 0) {
    throw new Error('No SQL batch commands provided');
  }
  database.run('BEGIN EXCLUSIVE TRANSACTION');
  try {
    statements.forEach(({ query, params }) => executeStatement(database, query, params));
    if (state.isDiskFull) {
      throw new Error('database or disk is full');
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

export function open({ name, location }) {
  const { nextOpenError } = state;
  state.nextOpenError = null;
  if (nextOpenError) {
    throw nextOpenError;
  }
  if (state.openNames.has(name)) {
    throw new Error(`Database ${name} is already open.`);
  }

  // Reopening from the file's bytes resets the pragmas, as a new connection does.
  const path = `${location}/${name}`;
  const database = new state.Database(state.files.get(path)?.export());
  state.files.set(path, database);
  state.openNames.add(name);
  return {
    executeAsync: async (query, params) => executeStatement(database, query, params),
    executeBatchAsync: async commands => executeBatch(database, commands),
  };
}

export const NitroSQLite = { native: { close: name => state.openNames.delete(name) } };
