const BEEP_TEST_ID = "(SELECT id FROM AssessmentType WHERE key = 'beepTest')";
const UNCONVERTED_TYPE_KEY = 'custom.beepTest';

// The element at index n is the number of shuttles in levels 1 to n.
const SHUTTLE_TOTALS =
  "'[0,7,15,23,32,41,51,61,72,83,94,106,118,131,144,157,171,185,200,215,231,247]'";

/**
 * Returns SQL for the total shuttles of the format 1 value in `column`, whose digits after the
 * point are the shuttle. It is NULL when the test has no such level and shuttle.
 */
function buildShuttleCountSql(column) {
  return `(SELECT total FROM (
      SELECT (${SHUTTLE_TOTALS} ->> (level - 1)) + shuttle AS total,
        ${SHUTTLE_TOTALS} ->> level AS maximum
      FROM (SELECT CAST(${column} AS INTEGER) AS level,
        CAST(substr(CAST(${column} AS TEXT), instr(CAST(${column} AS TEXT), '.') + 1) AS INTEGER)
          AS shuttle)
      WHERE level >= 1)
    WHERE total <= maximum)`;
}

const IS_BEEP_TEST_CORRECTION = `resultId IN
  (SELECT id FROM AssessmentResult WHERE typeId = ${BEEP_TEST_ID})`;

const IS_UNCONVERTIBLE_RESULT = `typeId = ${BEEP_TEST_ID}
  AND ${buildShuttleCountSql('value')} IS NULL`;

const beepTestChanges = [
  // A value that is no level and shuttle moves, unchanged, to a custom type of plain numbers.
  `INSERT INTO AssessmentType (key, name, category, unit, valueType, higherIsBetter, isCustom)
    SELECT '${UNCONVERTED_TYPE_KEY}', 'Beep test, as typed', 'endurance', '', 'measurement', 1, 1
    FROM AssessmentResult WHERE ${IS_UNCONVERTIBLE_RESULT} LIMIT 1`,
  `UPDATE AssessmentResult
    SET typeId = (SELECT id FROM AssessmentType WHERE key = '${UNCONVERTED_TYPE_KEY}')
    WHERE ${IS_UNCONVERTIBLE_RESULT}`,
  // With isPlainNumber, previousValue is shown without the notation of its type.
  `ALTER TABLE ResultCorrection ADD COLUMN
    isPlainNumber INTEGER NOT NULL DEFAULT 0 CHECK (isPlainNumber IN (0, 1))`,
  `UPDATE ResultCorrection SET
      isPlainNumber = ${buildShuttleCountSql('previousValue')} IS NULL,
      previousValue = ifnull(${buildShuttleCountSql('previousValue')}, previousValue)
    WHERE ${IS_BEEP_TEST_CORRECTION}`,
  `UPDATE AssessmentResult SET value = ${buildShuttleCountSql('value')}
    WHERE typeId = ${BEEP_TEST_ID}`,
  "UPDATE AssessmentType SET unit = 'shuttles', notation = 'levelShuttle' WHERE key = 'beepTest'",
];

// A custom type with the name, unit and category of a new built-in type becomes that type.
const bodyMeasurementChanges = [
  ['bodyWeightKg', 'body weight', 'kg'],
  ['bodyWeightLb', 'body weight', 'lb'],
  ['heightCm', 'height', 'cm'],
  ['heightIn', 'height', 'in'],
].map(
  ([key, name, unit]) =>
    `UPDATE AssessmentType SET key = '${key}', unit = '${unit}', isCustom = 0, isNeutral = 1
      WHERE category = 'custom' AND lower(name) = '${name}' AND lower(unit) = '${unit}'`,
);

export const assessmentChanges = [
  // notation is how a value is typed and shown. NULL is a plain number.
  'ALTER TABLE AssessmentType ADD COLUMN notation TEXT',
  `UPDATE AssessmentType SET notation = iif(key = 'plank', 'seconds', 'minutes')
    WHERE valueType = 'duration'`,
  // Neither direction of a neutral type is better, so its higherIsBetter has no meaning.
  `ALTER TABLE AssessmentType ADD COLUMN
    isNeutral INTEGER NOT NULL DEFAULT 0 CHECK (isNeutral IN (0, 1))`,
  'CREATE INDEX AssessmentResultByDate ON AssessmentResult (date, batchId, typeId, playerId)',
  ...beepTestChanges,
  ...bodyMeasurementChanges,
];
