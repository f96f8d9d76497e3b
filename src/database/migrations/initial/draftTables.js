export const draftTables = [
  // A draft is the unvalidated content of a form. It is deleted with its league or game.
  `CREATE TABLE Draft (
    key TEXT PRIMARY KEY,
    leagueId INTEGER REFERENCES League ON DELETE CASCADE,
    gameId INTEGER REFERENCES Game ON DELETE CASCADE,
    content TEXT NOT NULL CHECK (json_valid(content)),
    savedAt TEXT NOT NULL
  ) STRICT`,
];
