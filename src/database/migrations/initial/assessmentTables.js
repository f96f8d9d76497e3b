export const assessmentTables = [
  `CREATE TABLE AssessmentType (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    category TEXT NOT NULL
      CHECK (category IN ('strength', 'speed', 'power', 'agility', 'endurance', 'custom')),
    unit TEXT NOT NULL,
    valueType TEXT NOT NULL CHECK (valueType IN ('measurement', 'duration')),
    higherIsBetter INTEGER NOT NULL CHECK (higherIsBetter IN (0, 1)),
    isCustom INTEGER NOT NULL CHECK (isCustom IN (0, 1))
  ) STRICT`,

  `CREATE TABLE AssessmentResult (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    playerId INTEGER NOT NULL REFERENCES Player ON DELETE CASCADE,
    typeId INTEGER NOT NULL REFERENCES AssessmentType,
    date TEXT NOT NULL CHECK (date IS date(date)),
    value REAL NOT NULL CHECK (value >= 0),
    batchId TEXT NOT NULL
  ) STRICT`,
  // The last entry of a type and player is the latest result: latest date, then latest saved.
  `CREATE INDEX AssessmentResultByTypeAndPlayer
    ON AssessmentResult (typeId, playerId, date, id, value)`,
  'CREATE INDEX AssessmentResultByPlayerAndDate ON AssessmentResult (playerId, date)',

  `CREATE TABLE ResultCorrection (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    resultId INTEGER NOT NULL REFERENCES AssessmentResult ON DELETE CASCADE,
    previousDate TEXT NOT NULL,
    previousValue REAL NOT NULL,
    correctedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX ResultCorrectionByResult ON ResultCorrection (resultId)',
];
