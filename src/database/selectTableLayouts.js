/** These tables describe the phone and not the user's data, so no backup holds them. */
const DEVICE_TABLE_NAMES = ['SchemaVersion', 'RestorePoint', 'ImportUndo'];

/** Selects the `tableName` and `columnName` of each stored column of user data. */
export const USER_COLUMNS_SQL = `
  SELECT entry.name AS tableName, info.name AS columnName
  FROM sqlite_master AS entry, pragma_table_info(entry.name) AS info
  WHERE entry.type = 'table' AND entry.name NOT GLOB 'sqlite_*'
    AND entry.name NOT IN (${DEVICE_TABLE_NAMES.map(name => `'${name}'`).join(', ')})`;

/** Returns `[{name, columns}]` for every table of user data, read from the schema. */
export async function selectTableLayouts(database) {
  const rows = await database.selectRows(
    `SELECT tableName AS name, json_group_array(columnName) AS columns
    FROM (${USER_COLUMNS_SQL}) GROUP BY tableName ORDER BY tableName`,
  );
  return rows.map(({ name, columns }) => ({ name, columns: JSON.parse(columns) }));
}
