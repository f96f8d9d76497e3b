export const backupTables = [
  // One row per restore: a backup of the data that it replaced. summary is a JSON object of counts.
  `CREATE TABLE RestorePoint (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    replacedAt TEXT NOT NULL,
    summary TEXT NOT NULL CHECK (json_valid(summary)),
    backupText TEXT NOT NULL
  ) STRICT`,
];
