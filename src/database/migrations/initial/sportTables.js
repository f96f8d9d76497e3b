export const sportTables = [
  // key is the stable string identifier. scoreUnit is NULL for a sport without a score.
  `CREATE TABLE Sport (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    isCustom INTEGER NOT NULL CHECK (isCustom IN (0, 1)),
    scoreUnit TEXT
  ) STRICT`,

  // A stat belongs either to a sport or to the one league in which it was added.
  `CREATE TABLE StatDef (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    sportId INTEGER REFERENCES Sport ON DELETE CASCADE,
    leagueId INTEGER REFERENCES League ON DELETE CASCADE,
    code TEXT NOT NULL CHECK (code <> ''),
    name TEXT NOT NULL CHECK (name <> ''),
    valueType TEXT NOT NULL CHECK (valueType IN ('count', 'measurement', 'duration')),
    higherIsBetter INTEGER NOT NULL CHECK (higherIsBetter IN (0, 1)),
    recommended INTEGER NOT NULL CHECK (recommended IN (0, 1)),
    isScoring INTEGER NOT NULL CHECK (isScoring IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    CHECK ((sportId IS NULL) <> (leagueId IS NULL))
  ) STRICT`,
  'CREATE INDEX StatDefBySport ON StatDef (sportId)',
  'CREATE INDEX StatDefByLeague ON StatDef (leagueId)',
];
