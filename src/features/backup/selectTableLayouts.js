/** These tables describe the phone and not the user's data, so no backup holds them. */
export const DEVICE_TABLE_NAMES = ['SchemaVersion', 'RestorePoint'];

/** Orders `tables` so that each one follows the tables that its foreign keys reference. */
function sortParentsFirst(tables) {
  const visitedNames = new Set();
  const sortedTables = [];
  function visitTable(table) {
    if (!visitedNames.has(table.name)) {
      visitedNames.add(table.name);
      tables.filter(other => table.parentNames.includes(other.name)).forEach(visitTable);
      sortedTables.push(table);
    }
  }
  tables.forEach(visitTable);
  return sortedTables;
}

/** Returns `[{name, columns}]` for every table of user data, read from the schema, parents first. */
export async function selectTableLayouts({ database }) {
  const rows = await database.selectRows(
    `SELECT
      entry.name AS name,
      (SELECT json_group_array(name) FROM pragma_table_info(entry.name)) AS columns,
      (SELECT json_group_array("table") FROM pragma_foreign_key_list(entry.name)) AS parentNames
    FROM sqlite_master AS entry
    WHERE entry.type = 'table' AND entry.name NOT GLOB 'sqlite_*'
    ORDER BY entry.name`,
  );
  const tables = rows
    .filter(row => !DEVICE_TABLE_NAMES.includes(row.name))
    .map(row => ({
      name: row.name,
      columns: JSON.parse(row.columns),
      parentNames: JSON.parse(row.parentNames),
    }));
  return sortParentsFirst(tables).map(({ name, columns }) => ({ name, columns }));
}
