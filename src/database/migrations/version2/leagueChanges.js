export const leagueChanges = [
  "ALTER TABLE League ADD COLUMN teamName TEXT NOT NULL DEFAULT ''",
  // A key of the theme's team colours, or NULL for the default.
  'ALTER TABLE League ADD COLUMN teamColor TEXT',
  // The season from which this one was started.
  'ALTER TABLE League ADD COLUMN previousLeagueId INTEGER REFERENCES League ON DELETE SET NULL',

  // Text, so that "00" differs from "0".
  `ALTER TABLE RosterEntry ADD COLUMN shirtNumber TEXT
    CHECK (length(shirtNumber) BETWEEN 1 AND 3 AND shirtNumber NOT GLOB '*[^0-9]*')`,
  // A guest's entry is never active, so a guest is not offered for another game.
  `ALTER TABLE RosterEntry ADD COLUMN isGuest INTEGER NOT NULL DEFAULT 0
    CHECK (isGuest = 0 OR (isGuest = 1 AND active = 0))`,

  // Snapshots keep the ids of merged players; see snapshotReader.js. playerId is the player who
  // remains today, which differs from keptId once that player has been merged too.
  `CREATE TABLE PlayerMerge (
    mergeOrder INTEGER PRIMARY KEY,
    playerId INTEGER NOT NULL REFERENCES Player ON DELETE CASCADE,
    keptId INTEGER NOT NULL,
    removedId INTEGER NOT NULL,
    choices TEXT NOT NULL CHECK (json_type(choices) = 'object')
  ) STRICT`,
];
