export const preferenceTables = [
  `CREATE TABLE Preference (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT`,
];
