export const playerTables = [
  // positions is a JSON array of strings.
  `CREATE TABLE Player (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> ''),
    positions TEXT NOT NULL CHECK (json_type(positions) = 'array'),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
];
