export const importTables = [
  // The player that a Player ID and name in an imported file were matched with. nameKey is the
  // normalized name; it keeps apart two files that use one sourceId for different people.
  `CREATE TABLE PlayerAlias (
    sourceId TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    playerId INTEGER NOT NULL REFERENCES Player ON DELETE CASCADE,
    PRIMARY KEY (sourceId, nameKey)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX PlayerAliasByPlayer ON PlayerAlias (playerId)',
];
