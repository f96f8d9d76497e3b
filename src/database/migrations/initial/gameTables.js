export const gameTables = [
  // sourceId is the Game ID of the CSV file from which the game was imported.
  `CREATE TABLE Game (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    leagueId INTEGER NOT NULL REFERENCES League ON DELETE CASCADE,
    sourceId TEXT,
    opponent TEXT NOT NULL CHECK (opponent <> ''),
    date TEXT NOT NULL CHECK (date IS date(date)),
    venue TEXT NOT NULL,
    ourScore INTEGER CHECK (ourScore >= 0),
    theirScore INTEGER CHECK (theirScore >= 0),
    result TEXT NOT NULL CHECK (result IN ('W', 'L', 'D')),
    notes TEXT NOT NULL,
    revision INTEGER NOT NULL CHECK (revision >= 1),
    updatedAt TEXT NOT NULL,
    CHECK ((ourScore IS NULL) = (theirScore IS NULL)),
    CHECK (ourScore IS NULL OR result = CASE
      WHEN ourScore > theirScore THEN 'W' WHEN ourScore < theirScore THEN 'L' ELSE 'D' END)
  ) STRICT`,
  'CREATE INDEX GameByLeagueAndDate ON Game (leagueId, date)',

  `CREATE TABLE Attendance (
    leagueId INTEGER NOT NULL,
    playerId INTEGER NOT NULL REFERENCES Player,
    gameId INTEGER NOT NULL REFERENCES Game ON DELETE CASCADE,
    PRIMARY KEY (leagueId, playerId, gameId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX AttendanceByGame ON Attendance (gameId)',
  'CREATE INDEX AttendanceByPlayer ON Attendance (playerId)',

  // The primary key is the covering index of the leaderboard aggregates. A blank has no row.
  `CREATE TABLE StatEntry (
    leagueId INTEGER NOT NULL,
    statId INTEGER NOT NULL REFERENCES StatDef,
    playerId INTEGER NOT NULL,
    gameId INTEGER NOT NULL,
    value REAL NOT NULL CHECK (value >= 0),
    PRIMARY KEY (statId, leagueId, playerId, gameId),
    FOREIGN KEY (leagueId, playerId, gameId) REFERENCES Attendance ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX StatEntryByGame ON StatEntry (gameId, playerId)',

  // Every revision has a row, the current one included.
  `CREATE TABLE GameRevision (
    gameId INTEGER NOT NULL REFERENCES Game ON DELETE CASCADE,
    revision INTEGER NOT NULL CHECK (revision >= 1),
    snapshot TEXT NOT NULL CHECK (json_valid(snapshot)),
    savedAt TEXT NOT NULL,
    PRIMARY KEY (gameId, revision)
  ) STRICT`,

  // The players who appear in any revision of a game. The foreign key prevents their deletion.
  `CREATE TABLE RevisionAttendee (
    gameId INTEGER NOT NULL REFERENCES Game ON DELETE CASCADE,
    playerId INTEGER NOT NULL REFERENCES Player,
    PRIMARY KEY (gameId, playerId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX RevisionAttendeeByPlayer ON RevisionAttendee (playerId)',
];
