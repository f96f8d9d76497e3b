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
];
