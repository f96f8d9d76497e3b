export const leagueTables = [
  `CREATE TABLE League (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> ''),
    season TEXT NOT NULL,
    sportId INTEGER NOT NULL REFERENCES Sport,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE EnabledStat (
    leagueId INTEGER NOT NULL REFERENCES League ON DELETE CASCADE,
    statId INTEGER NOT NULL REFERENCES StatDef ON DELETE CASCADE,
    PRIMARY KEY (leagueId, statId)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE RosterEntry (
    leagueId INTEGER NOT NULL REFERENCES League ON DELETE CASCADE,
    playerId INTEGER NOT NULL REFERENCES Player ON DELETE CASCADE,
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    PRIMARY KEY (leagueId, playerId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX RosterEntryByPlayer ON RosterEntry (playerId)',
];
