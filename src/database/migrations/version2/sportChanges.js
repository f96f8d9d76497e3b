export const sportChanges = [
  // notation is how a value is typed and shown. NULL is a plain number.
  'ALTER TABLE StatDef ADD COLUMN notation TEXT',
  "UPDATE StatDef SET notation = 'minutes' WHERE valueType = 'duration'",
  `ALTER TABLE StatDef ADD COLUMN
    ranksByBest INTEGER NOT NULL DEFAULT 0 CHECK (ranksByBest IN (0, 1))`,
  // The amount that one count of a custom scoring stat adds to the team's score.
  'ALTER TABLE StatDef ADD COLUMN pointValue INTEGER CHECK (pointValue >= 0)',
  // For a stat first enabled in mid-season, the date of the last game that had stats at the time.
  'ALTER TABLE EnabledStat ADD COLUMN untrackedUntil TEXT',
];
