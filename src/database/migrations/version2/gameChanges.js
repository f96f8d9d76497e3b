export const gameChanges = [
  `ALTER TABLE Game ADD COLUMN isForfeit INTEGER NOT NULL DEFAULT 0
    CHECK (isForfeit = 0 OR (isForfeit = 1 AND result <> 'D'))`,
  'ALTER TABLE Game ADD COLUMN ourShootoutScore INTEGER CHECK (ourShootoutScore >= 0)',
  `ALTER TABLE Game ADD COLUMN theirShootoutScore INTEGER
    CHECK (theirShootoutScore >= 0)
    CHECK ((ourShootoutScore IS NULL) = (theirShootoutScore IS NULL))
    CHECK (theirShootoutScore IS NULL OR (result = 'D' AND ourShootoutScore <> theirShootoutScore))`,
  // A league's games are in order of date, then dayOrder, then id.
  'ALTER TABLE Game ADD COLUMN dayOrder INTEGER NOT NULL DEFAULT 0',

  // The earlier revision whose content this one restored.
  'ALTER TABLE GameRevision ADD COLUMN restoredRevision INTEGER CHECK (restoredRevision >= 1)',

  // The format in which the content was written. Opening a draft converts it.
  'ALTER TABLE Draft ADD COLUMN format INTEGER NOT NULL DEFAULT 1',
  // An object from the id of each grid column to the notation in which its cells were typed.
  "ALTER TABLE Draft ADD COLUMN notations TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(notations))",
];
