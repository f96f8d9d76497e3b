import { buildAssertionCommands } from './buildAssertionCommands';

/** Returns `[{name, id}]`: the highest id that each AUTOINCREMENT table has ever issued. */
export function selectLastIds(database) {
  return database.selectRows('SELECT name, seq AS id FROM sqlite_sequence');
}

/** Raises the AUTOINCREMENT counter of each existing table to at least its entry in `lastIds`. */
export function buildLastIdCommands(lastIds) {
  const command = {
    // sqlite_sequence has no key but its rowid.
    sql: `INSERT OR REPLACE INTO sqlite_sequence (rowid, name, seq)
      SELECT counter.rowid, entry.name, max(max(lastId.value ->> 'id'), ifnull(counter.seq, 0))
      FROM json_each(?) AS lastId
      JOIN sqlite_master AS entry ON entry.name = lastId.value ->> 'name'
      LEFT JOIN sqlite_sequence AS counter ON counter.name = entry.name
      GROUP BY entry.name`,
    params: [JSON.stringify(lastIds)],
  };
  return lastIds.length > 0 ? [command] : [];
}

/**
 * Builds the commands that apply `migrations`. Dropping a table also drops its id counter, so
 * `lastIds` is reapplied after each statement: a rebuilt table never reissues a deleted row's id.
 */
export function buildMigrationCommands(migrations, lastIds = []) {
  const lastIdCommands = buildLastIdCommands(lastIds);
  return migrations.flat().flatMap(sql => [{ sql }, ...lastIdCommands]);
}

const FOREIGN_KEY_ASSERTION = buildAssertionCommands(
  'foreignKeysResolve',
  'NOT EXISTS (SELECT 1 FROM pragma_foreign_key_check)',
);

/**
 * Runs `commands` in one transaction that fails if they leave a row without its parent row.
 * Foreign keys are off meanwhile; otherwise DROP TABLE would delete the rows of child tables.
 * With `isDryRun`, a success is rolled back too.
 */
export function executeSchemaChange(database, commands, { isDryRun = false } = {}) {
  const checkedCommands = [...commands, ...FOREIGN_KEY_ASSERTION];
  return database.executeTransaction(
    isDryRun
      ? [{ sql: 'SAVEPOINT dryRun' }, ...checkedCommands, { sql: 'ROLLBACK TO dryRun' }]
      : checkedCommands,
    { disablesForeignKeys: true },
  );
}
