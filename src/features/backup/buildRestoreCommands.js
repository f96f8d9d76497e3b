/** SQLite reads the rows from one JSON parameter, which is faster than binding every cell. */
function buildTableCommands({ name, columns, rows }) {
  const columnNames = columns.map(column => `"${column}"`).join(', ');
  const cellValues = columns.map((_column, index) => `value ->> ${index}`).join(', ');
  return [
    // A migration may have inserted rows that the backup also holds.
    { sql: `DELETE FROM "${name}"` },
    {
      sql: `INSERT INTO "${name}" (${columnNames}) SELECT ${cellValues} FROM json_each(?)`,
      params: [JSON.stringify(rows)],
    },
  ];
}

/** Raises each table's AUTOINCREMENT counter to at least its entry in `lastIds`. */
function buildLastIdCommands(lastIds) {
  return [
    {
      sql: `INSERT INTO sqlite_sequence (name, seq)
        SELECT ?, 0 WHERE ? NOT IN (SELECT name FROM sqlite_sequence)`,
      paramRows: lastIds.map(({ name }) => [name, name]),
    },
    {
      sql: 'UPDATE sqlite_sequence SET seq = max(seq, ?) WHERE name = ?',
      paramRows: lastIds.map(({ name, id }) => [id, name]),
    },
  ];
}

function buildMigrationCommands(migrations) {
  return migrations.flat().map(sql => ({ sql }));
}

/**
 * Wraps `commands`, which replay every migration, so that the restore points survive them. Their
 * rows wait in another table, and the migrations find no RestorePoint, as on a new install.
 */
function preserveRestorePoints(commands) {
  return [
    { sql: 'CREATE TABLE RestorePointCopy AS SELECT * FROM RestorePoint' },
    { sql: 'DROP TABLE RestorePoint' },
    ...commands,
    { sql: 'INSERT INTO RestorePoint SELECT * FROM RestorePointCopy' },
    { sql: 'DROP TABLE RestorePointCopy' },
  ];
}

/**
 * Builds the commands that replace the current tables with `backup`. They recreate the schema of
 * the backup's version, insert its rows and apply the later `migrations`, so an old backup is
 * upgraded exactly as an old database is. No id in `backup` or `currentLastIds` is reused.
 */
export function buildRestoreCommands({ backup, currentLastIds, migrations, tableLayouts }) {
  return preserveRestorePoints([
    ...tableLayouts.toReversed().map(({ name }) => ({ sql: `DROP TABLE "${name}"` })),
    { sql: 'DROP TABLE SchemaVersion' },
    ...buildMigrationCommands(migrations.slice(0, backup.schemaVersion)),
    ...backup.tables.flatMap(buildTableCommands),
    ...buildLastIdCommands(backup.lastIds),
    ...buildMigrationCommands(migrations.slice(backup.schemaVersion)),
    ...buildLastIdCommands(currentLastIds),
    { sql: 'UPDATE SchemaVersion SET version = ?', params: [migrations.length] },
  ]);
}
