/**
 * Builds commands that fail their transaction with "CHECK constraint failed: <name>" unless the
 * SQL expression `condition` is true. A transaction cannot return rows for JavaScript to check.
 */
export function buildAssertionCommands(name, condition, params = []) {
  return [
    { sql: `CREATE TEMP TABLE Assertion (isTrue CONSTRAINT ${name} CHECK (isTrue IS TRUE))` },
    { sql: `INSERT INTO Assertion VALUES (${condition})`, params },
    { sql: 'DROP TABLE Assertion' },
  ];
}
