/**
 * Builds one prepared INSERT that takes the properties named in `columns` from each of `rows`.
 * `tableName`, `columns` and `conflictClause` are SQL text and must never come from user input.
 */
export function buildInsertCommand(tableName, columns, rows, conflictClause = '') {
  const placeholders = columns.map(() => '?').join(', ');
  return {
    sql: `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders}) ${conflictClause}`,
    paramRows: rows.map(row => columns.map(column => row[column])),
  };
}
