import { getNotation } from './notations';
import { formatDecimal, MAX_DECIMAL_COUNT } from './notations/decimalNotation';
import { parseValue } from './numberParsing';
import { roundHalfUp } from './rounding';
import { capitalizeText } from './text';

// Each function that takes a value shows null as a dash. `definition` is a stat or assessment type.

export const BLANK_TEXT = '–';

/** Formats with up to 3 decimals, or with exactly `decimalCount`. */
export function formatNumber(value, decimalCount) {
  return value === null ? BLANK_TEXT : formatDecimal(value, decimalCount);
}

/** Formats in the notation of `definition`: "4.52", "6:30", "7.3". */
export function formatValue(value, definition, decimalCount) {
  return value === null ? BLANK_TEXT : getNotation(definition).format(value, decimalCount);
}

/** Returns the text of an input that holds `value`; the inverse of parseValue. */
export function formatValueInput(value, definition) {
  return value === null ? '' : formatValue(value, definition);
}

/** Formats a mean of values: "2.00", "26.25", "6:30.5", or overs to the nearest ball. */
export function formatMean(mean, definition) {
  const { meanDecimalCount } = getNotation(definition);
  return mean === null
    ? BLANK_TEXT
    : formatValue(roundHalfUp(mean, meanDecimalCount), definition, meanDecimalCount);
}

/** Formats the size of a difference between two values, without a sign: "0:12", "3 shuttles". */
export function formatDifference(difference, definition, decimalCount) {
  return difference === null
    ? BLANK_TEXT
    : getNotation(definition).formatDifference(Math.abs(difference), decimalCount);
}

/** Returns a value in words: "6 minutes 30 seconds", "7 overs and 3 balls", "82.5 kg". */
export function describeValue(value, definition) {
  return getNotation(definition).describeValue(value, definition.unit);
}

/** Returns how to type a value of `definition`, or null for a plain number. */
export function getTypingHint(definition) {
  return getNotation(definition).hint;
}

/** Returns the read-back of typed `text`: its value in words, or else how to type one. */
export function describeInput(text, definition) {
  const { value = null, error, isIncomplete } = parseValue(text, definition);
  if (value !== null) {
    return capitalizeText(describeValue(value, definition));
  }
  return isIncomplete ? error : getTypingHint(definition);
}

/**
 * Returns the least decimal count, from `minCount` to 3, at which `isFaithful` accepts the rounded
 * `value`. By default it accepts any that is not rounded to zero.
 */
export function findDecimalCount(
  value,
  minCount,
  isFaithful = rounded => rounded !== 0 || value === 0,
) {
  let decimalCount = minCount;
  while (decimalCount < MAX_DECIMAL_COUNT && !isFaithful(roundHalfUp(value, decimalCount))) {
    decimalCount += 1;
  }
  return decimalCount;
}

/** Returns the `decimalCount` that shows each of a column's `values` in full: 2 for 3 and 3.05. */
export function countDecimals(values) {
  return values.reduce((count, value) => {
    const fullValue = roundHalfUp(value ?? 0, MAX_DECIMAL_COUNT);
    return findDecimalCount(fullValue, count, rounded => rounded === fullValue);
  }, 0);
}

/** Formats `value` as "+3", "−2" or "0". One that `formatSize` rounds to zero has no sign. */
export function formatSigned(value, formatSize = formatNumber) {
  const sizeText = formatSize(value === null ? null : Math.abs(value));
  if (!/[1-9]/.test(sizeText)) {
    return sizeText;
  }
  return `${value > 0 ? '+' : '−'}${sizeText}`;
}

/** Formats a proportion: 0.575 gives "58%". */
export function formatPercent(proportion, decimalCount = 0) {
  return proportion === null ? BLANK_TEXT : `${formatDecimal(proportion * 100, decimalCount)}%`;
}

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatOrdinal(rank) {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th')}`;
}
