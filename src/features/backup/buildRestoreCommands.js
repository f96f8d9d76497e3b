import { buildAssertionCommands } from '../../database/buildAssertionCommands';
import { buildChangeTriggerCommands } from '../../database/changeLog';
import { buildLastIdCommands, buildMigrationCommands } from '../../database/schemaChanges';
import { USER_COLUMNS_SQL } from '../../database/selectTableLayouts';

/** The columns that screens parse as an instant. No constraint of theirs checks that. */
export const TIMESTAMP_COLUMNS = [
  ['Draft', 'savedAt'],
  ['Game', 'updatedAt'],
  ['GameRevision', 'savedAt'],
  ['League', 'createdAt'],
  ['Player', 'createdAt'],
  ['ResultCorrection', 'correctedAt'],
];

function buildTimestampAssertion() {
  const conditions = TIMESTAMP_COLUMNS.map(
    ([tableName, column]) => `NOT EXISTS (SELECT 1 FROM ${tableName}
      WHERE ${column} IS NOT strftime('%Y-%m-%dT%H:%M:%fZ', ${column}))`,
  );
  return buildAssertionCommands('timestampsAreValid', conditions.join(' AND '));
}

/** JSON can spell a number that overflows to infinity, which `value >= 0` accepts. */
const FINITE_VALUE_ASSERTION = buildAssertionCommands(
  'valuesAreFinite',
  `NOT EXISTS (SELECT 1 FROM StatEntry WHERE value = 9e999)
    AND NOT EXISTS (SELECT 1 FROM AssessmentResult WHERE value = 9e999)`,
);

/** Asserts that `tables` lists each column of the schema once, and no other column. */
function buildLayoutAssertion(tables) {
  const columnKeys = tables.flatMap(({ name, columns }) =>
    columns.map(column => `${name}.${column}`),
  );
  return buildAssertionCommands(
    'layoutMatchesSchema',
    `(SELECT group_concat(columnKey ORDER BY columnKey) FROM (
        SELECT tableName || '.' || columnName AS columnKey FROM (${USER_COLUMNS_SQL})
        WHERE tableName <> 'KeptRestorePoint')) = ?`,
    [columnKeys.sort().join()],
  );
}

function buildTableCommands({ name, columns, rowCount }, tableIndex) {
  const columnNames = columns.map(column => `"${column}"`).join(', ');
  const cellValues = columns
    .map((_column, index) => `json_extract(cells, '$[${index}]')`)
    .join(', ');
  const insertCommand = {
    // OFFSET keeps the subquery from being inlined, which would parse a row once per cell.
    sql: `INSERT INTO "${name}" (${columnNames})
      SELECT ${cellValues} FROM (
        SELECT jsonb(value) AS cells
        FROM json_each((SELECT document FROM BackupFile), '$.tables[${tableIndex}].rows')
        WHERE type = 'array' LIMIT -1 OFFSET 0)
      WHERE json_array_length(cells) = ${columns.length}`,
  };
  // A migration may have inserted rows that the backup also holds.
  return [{ sql: `DELETE FROM "${name}"` }, ...(rowCount > 0 ? [insertCommand] : [])];
}

/** The insert commands skip a row of the wrong shape, which this assertion then finds. */
function buildRowCountAssertion(tables) {
  const conditions = tables.map(
    ({ name, rowCount }) => `(SELECT count(*) FROM "${name}") = ${rowCount}`,
  );
  return buildAssertionCommands('rowsAreComplete', conditions.join(' AND '));
}

function buildRowCommands({ json, tables }) {
  return [
    ...buildLayoutAssertion(tables),
    { sql: 'CREATE TEMP TABLE BackupFile AS SELECT jsonb(?) AS document', params: [json] },
    ...tables.flatMap(buildTableCommands),
    { sql: 'DROP TABLE BackupFile' },
    ...buildRowCountAssertion(tables),
  ];
}

/**
 * Builds the commands that replace the current tables with `backup`. They recreate the schema of
 * the backup's version, insert its rows and apply the later `migrations`, so an old backup is
 * upgraded exactly as an old database is. No id in `backup` or `currentLastIds` is reused.
 * The indexes in `droppedIndexNames` are left for the caller to create.
 */
export function buildRestoreCommands({
  backup,
  currentLastIds,
  droppedIndexNames,
  migrations,
  tableLayouts,
  viewNames,
}) {
  return [
    // The migrations create a RestorePoint table, so the real one is renamed until they have run.
    { sql: 'ALTER TABLE RestorePoint RENAME TO KeptRestorePoint' },
    ...viewNames.map(name => ({ sql: `DROP VIEW "${name}"` })),
    ...tableLayouts.map(({ name }) => ({ sql: `DROP TABLE "${name}"` })),
    { sql: 'DROP TABLE SchemaVersion' },

    ...buildMigrationCommands(migrations.slice(0, backup.schemaVersion)),
    ...droppedIndexNames.map(name => ({ sql: `DROP INDEX "${name}"` })),
    ...buildRowCommands(backup),
    ...buildLastIdCommands(backup.lastIds),
    ...buildMigrationCommands(migrations.slice(backup.schemaVersion), backup.lastIds),
    ...buildTimestampAssertion(),
    ...FINITE_VALUE_ASSERTION,

    { sql: 'DROP TABLE RestorePoint' },
    { sql: 'ALTER TABLE KeptRestorePoint RENAME TO RestorePoint' },
    ...buildLastIdCommands(currentLastIds),
    ...buildChangeTriggerCommands(tableLayouts),
    { sql: 'UPDATE SchemaVersion SET version = ?', params: [migrations.length] },
  ];
}
