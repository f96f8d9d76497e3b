// A value has at most 3 decimals, and SQLite writes an integer as JSON faster than a real.
const SCALE = 1000;

/** An aggregate of AssessmentResult rows: a JSON array for decodeAttempts. */
export const ATTEMPTS_SQL = `json_group_array(CAST(value * ${SCALE} + 0.5 AS INTEGER))`;

export function decodeAttempts(encodedValues) {
  return encodedValues.map(encodedValue => encodedValue / SCALE);
}
