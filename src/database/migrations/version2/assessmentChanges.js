export const assessmentChanges = [
  // notation is how a value is typed and shown. NULL is a plain number.
  'ALTER TABLE AssessmentType ADD COLUMN notation TEXT',
  "UPDATE AssessmentType SET notation = 'minutes' WHERE valueType = 'duration'",
  // Neither direction of a neutral type is better, so its higherIsBetter has no meaning.
  `ALTER TABLE AssessmentType ADD COLUMN
    isNeutral INTEGER NOT NULL DEFAULT 0 CHECK (isNeutral IN (0, 1))`,
];
