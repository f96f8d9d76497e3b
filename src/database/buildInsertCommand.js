/** JSON would turn undefined and NaN into NULL without an error. */
function getCellValue(row, column) {
  const value = row[column];
  if (value === undefined || (typeof value === 'number' && !Number.isFinite(value))) {
    throw new TypeError(`Column ${column} cannot store ${value}`);
  }
  return value;
}

/**
 * Builds one INSERT that takes the properties named in `columns` from each of `rows`. SQLite reads
 * them from one JSON parameter, because the phone's library prepares a statement for each execution.
 * `tableName`, `columns` and `conflictClause` are SQL text and must never come from user input.
 */
export function buildInsertCommand(tableName, columns, rows, conflictClause = '') {
  const cellValues = columns.map((_column, index) => `value ->> ${index}`).join(', ');
  const json = JSON.stringify(rows.map(row => columns.map(column => getCellValue(row, column))));
  return {
    // Without a WHERE clause, SQLite would read ON CONFLICT as the condition of a join.
    sql: `INSERT INTO ${tableName} (${columns.join(', ')})
      SELECT ${cellValues} FROM json_each(?) WHERE true ${conflictClause}`,
    paramRows: rows.length === 0 ? [] : [[json]],
  };
}
