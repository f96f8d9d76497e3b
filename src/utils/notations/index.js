import { DECIMAL_NOTATION } from './decimalNotation';
import { createLevelNotation, createUniformNotation } from './groupedNotation';
import { createTimeNotation } from './timeNotation';

// The 20 m multistage fitness test. Stored results are totals of these, so they must not change.
const BEEP_TEST_SHUTTLE_COUNTS = [
  7, 8, 8, 9, 9, 10, 10, 11, 11, 11, 12, 12, 13, 13, 13, 14, 14, 15, 15, 16, 16,
];

/**
 * Each notation has:
 * - `hint`: how to type a value, in the user's words.
 * - `meanDecimalCount`: the decimals of the stored unit that a displayed mean keeps.
 * - `parse(text, options)`: trimmed, non-blank text to `{value}` or `{error, isIncomplete}`.
 * - `format(value, decimalCount)`, whose result `parse` reads back.
 * - `formatDifference(value, decimalCount)` and `describeValue(value, unit)`.
 * - `listAlternatives(value)`: the values that a user who typed `value` may have meant, likeliest first.
 */
const NOTATIONS = {
  seconds: createTimeNotation({ fieldCount: 1, hint: 'Type seconds, like 28.45' }),
  minutes: createTimeNotation({ fieldCount: 2, hint: 'Type 6.30 for 6:30' }),
  hours: createTimeNotation({ fieldCount: 3, hint: 'Type 2.15.30 for 2:15:30' }),
  overs: createUniformNotation({
    groupUnit: 'over',
    groupSize: 6,
    unit: 'ball',
    hint: 'Type overs, like 7.3',
  }),
  innings: createUniformNotation({
    groupUnit: 'inning',
    groupSize: 3,
    unit: 'out',
    hint: 'Type innings, like 5.1',
  }),
  levelShuttle: createLevelNotation({
    shuttleCounts: BEEP_TEST_SHUTTLE_COUNTS,
    hint: 'Type level and shuttle, like 9.10',
  }),
};

/** Returns the notation of a stat or assessment type. A duration without one is in minutes. */
export function getNotation({ notation, valueType }) {
  return NOTATIONS[notation] ?? (valueType === 'duration' ? NOTATIONS.minutes : DECIMAL_NOTATION);
}
