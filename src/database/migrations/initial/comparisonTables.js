export const comparisonTables = [
  `CREATE TABLE CustomGroup (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> '')
  ) STRICT`,

  `CREATE TABLE GroupMember (
    groupId INTEGER NOT NULL REFERENCES CustomGroup ON DELETE CASCADE,
    playerId INTEGER NOT NULL REFERENCES Player ON DELETE CASCADE,
    PRIMARY KEY (groupId, playerId)
  ) STRICT, WITHOUT ROWID`,

  // The row whose playerId is NULL is the default. typeIds is an ordered JSON array.
  `CREATE TABLE RadarConfig (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    playerId INTEGER REFERENCES Player ON DELETE CASCADE,
    typeIds TEXT CHECK (typeIds IS NULL OR json_type(typeIds) = 'array'),
    population TEXT
      CHECK (population IN ('roster', 'activeRoster', 'sport', 'position', 'all', 'group')),
    leagueId INTEGER REFERENCES League ON DELETE SET NULL,
    groupId INTEGER REFERENCES CustomGroup ON DELETE SET NULL
  ) STRICT`,
  'CREATE UNIQUE INDEX RadarConfigByPlayer ON RadarConfig (ifnull(playerId, 0))',
];
