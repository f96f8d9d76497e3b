/** Returns every row of every table, keyed by table name, for whole-database comparisons. */
export async function dumpTables({ database }) {
  const tables = await database.selectRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'sqlite_sequence'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.selectRows(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}
