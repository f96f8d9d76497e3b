import { getNotation } from './notations';
import { MAX_DECIMAL_COUNT } from './notations/decimalNotation';
import { roundHalfUp } from './rounding';

const MAX_VALUE = 1000000;
const MAX_SCORE = 9999;

/** The definition of a value that belongs to no stat, such as a score. */
export const COUNT_DEFINITION = { valueType: 'count', notation: null };

/** Rounds to the 3 decimals that a stored value can have. */
export function roundValue(value) {
  return roundHalfUp(value, MAX_DECIMAL_COUNT);
}

/**
 * Parses `text` in the notation of a stat or assessment type, into its stored unit. Returns
 * `{value}`, where blank text gives null, or `{error}` with a message for the user. An error has
 * `isIncomplete` when further keystrokes can resolve it.
 */
export function parseValue(text, definition, { maximum = MAX_VALUE, decimalSeparator } = {}) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { value: null };
  }
  const notation = getNotation(definition);
  const parsed = notation.parse(trimmedText, { decimalSeparator });
  if (parsed.value > maximum) {
    const maximumText = notation.hint ? notation.format(maximum) : maximum.toLocaleString('en');
    return { error: `Use ${maximumText} or less` };
  }
  return parsed;
}

/** Parses a non-negative number with a decimal point or comma; see parseValue. */
export function parseNumber(text, { isInteger = false, ...options } = {}) {
  const parsed = parseValue(text, COUNT_DEFINITION, options);
  return isInteger && parsed.value % 1 > 0 ? { error: 'Use whole numbers only' } : parsed;
}

export function parseScore(text, options) {
  return parseNumber(text, { ...options, isInteger: true, maximum: MAX_SCORE });
}
