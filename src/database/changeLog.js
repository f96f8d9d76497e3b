import { selectTableLayouts } from './selectTableLayouts';

// ChangedRecord has one row for each record that was added, edited or deleted since the last
// backup. Triggers generated from the schema fill it, so a new table needs no code here.

export const CHANGE_LOG_TABLE_NAME = 'ChangedRecord';

/** An SQL expression that rises with each logged change and never falls. */
export const CHANGE_NUMBER_SQL = `ifnull(
  (SELECT seq FROM sqlite_sequence WHERE name = 'ChangedRecord'), 0)`;

const UNLOGGED_TABLE_NAMES = [
  CHANGE_LOG_TABLE_NAME,
  'Draft',
  'Preference',
  // Each write to these also writes their game or result, so triggers would only add time.
  'Attendance',
  'GameRevision',
  'ResultCorrection',
  'RevisionAttendee',
  'StatEntry',
];

/** A row without an id is part of the record that the first of these columns references. */
const OWNER_TABLE_BY_COLUMN = {
  gameId: 'Game',
  leagueId: 'League',
  groupId: 'CustomGroup',
  playerId: 'Player',
};

const ROW_ALIAS_BY_EVENT = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };
const TRIGGER_PREFIX = 'LogChange';

/** Builds one command per event. A table with no id and no owner counts as one record. */
function buildTableTriggers({ name: tableName, columns }) {
  const tableByColumn = { id: tableName, ...OWNER_TABLE_BY_COLUMN };
  const idColumn = Object.keys(tableByColumn).find(column => columns.includes(column));
  const recordTable = idColumn ? tableByColumn[idColumn] : tableName;

  return Object.entries(ROW_ALIAS_BY_EVENT).map(([event, rowAlias]) => {
    const name = `${TRIGGER_PREFIX}_${tableName}_${event}`;
    const recordId = idColumn ? `ifnull(${rowAlias}.${idColumn}, 0)` : '0';
    // ON CONFLICT is not used, because the triggering statement's conflict clause overrides it.
    const sql = `CREATE TRIGGER ${name} AFTER ${event} ON "${tableName}" BEGIN
      DELETE FROM ChangedRecord WHERE tableName = '${recordTable}' AND recordId = ${recordId};
      INSERT INTO ChangedRecord (tableName, recordId) VALUES ('${recordTable}', ${recordId});
    END`;
    return { sql };
  });
}

/** Builds the commands that create the triggers of the tables in `tableLayouts`. */
export function buildChangeTriggerCommands(tableLayouts) {
  return tableLayouts
    .filter(({ name }) => !UNLOGGED_TABLE_NAMES.includes(name))
    .flatMap(buildTableTriggers);
}

function joinStatements(commands) {
  return commands
    .map(({ sql }) => sql)
    .sort()
    .join();
}

/** Recreates the triggers when they do not match the schema, as after a migration. */
export async function synchronizeChangeTriggers(database) {
  const storedTriggers = await database.selectRows(
    `SELECT name, sql FROM sqlite_master WHERE type = 'trigger' AND name GLOB '${TRIGGER_PREFIX}_*'`,
  );
  const createCommands = buildChangeTriggerCommands(await selectTableLayouts(database));
  if (joinStatements(storedTriggers) !== joinStatements(createCommands)) {
    await database.executeTransaction([
      ...storedTriggers.map(({ name }) => ({ sql: `DROP TRIGGER ${name}` })),
      ...createCommands,
    ]);
  }
}

export async function selectChangeNumber(database) {
  const [{ changeNumber }] = await database.selectRows(
    `SELECT ${CHANGE_NUMBER_SQL} AS changeNumber`,
  );
  return changeNumber;
}

/** Awaits `write()`, and removes its changes from the log. No other write may run meanwhile. */
export async function runUnlogged(database, write) {
  const changeNumber = await selectChangeNumber(database);
  await write();
  if ((await selectChangeNumber(database)) > changeNumber) {
    await database.executeTransaction([
      { sql: 'DELETE FROM ChangedRecord WHERE id > ?', params: [changeNumber] },
    ]);
  }
}
