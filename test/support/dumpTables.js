/** Returns every row of every table but the change and undo logs, keyed by table name. */
export async function dumpTables({ database }) {
  const tables = await database.selectRows(
    `SELECT name FROM sqlite_master
    WHERE type = 'table' AND name NOT IN ('sqlite_sequence', 'ChangedRecord', 'ImportUndo')`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.selectRows(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}
