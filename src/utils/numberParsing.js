const MAX_VALUE = 1000000;
const MAX_SCORE = 9999;
const MAX_DECIMAL_COUNT = 3;

const DEVICE_DECIMAL_SEPARATOR = new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Rounds to the 3 decimals that a stored value can have. */
export function roundValue(value) {
  return Math.round(value * 1000) / 1000;
}

function describeMalformedNumber(text) {
  if (/^[-−]\s*[\d.,]+$/.test(text)) {
    return 'Use zero or more';
  }
  return /^[\d.,]{2,}$/.test(text) ? 'Use only one decimal point' : 'Enter a number, like 4 or 4.5';
}

function checkMaximum(value, maximum) {
  return value > maximum ? { error: `Use ${maximum.toLocaleString('en')} or less` } : { value };
}

/**
 * Parses a non-negative number with a decimal point or comma.
 * Returns `{value}`, where blank text gives null, or `{error}` with a message for the user.
 */
export function parseNumber(
  text,
  { isInteger = false, maximum = MAX_VALUE, decimalSeparator = DEVICE_DECIMAL_SEPARATOR } = {},
) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { value: null };
  }
  const match = DECIMAL_PATTERN.exec(trimmedText);
  if (!match || !/\d/.test(trimmedText)) {
    return { error: describeMalformedNumber(trimmedText) };
  }

  const [, integerDigits, fractionDigits = ''] = match;
  const value = Number(`0${integerDigits}.${fractionDigits}0`);
  if (decimalSeparator !== ',' && THOUSANDS_COMMA_PATTERN.test(trimmedText)) {
    return { error: `Did you mean ${integerDigits}${fractionDigits} or ${value}?` };
  }
  if (isInteger && value % 1 > 0) {
    return { error: 'Use whole numbers only' };
  }
  if (/[1-9]/.test(fractionDigits.slice(MAX_DECIMAL_COUNT))) {
    return { error: `Use at most ${MAX_DECIMAL_COUNT} decimals` };
  }
  return checkMaximum(value, maximum);
}

export function parseScore(text, options) {
  return parseNumber(text, { ...options, isInteger: true, maximum: MAX_SCORE });
}

/** Parses "seconds", "minutes:seconds" or "hours:minutes:seconds" into seconds; see parseNumber. */
export function parseDuration(text, options) {
  const parts = text.split(':');
  if (parts.length === 1) {
    return parseNumber(text, options);
  }
  const wholeParts = parts.slice(0, -1).map(part => part.trim());
  if (parts.length > 3 || wholeParts.some(part => !/^\d*$/.test(part))) {
    return { error: 'Enter whole minutes, then seconds, like 6:30' };
  }
  const seconds = parseNumber(parts.at(-1), { decimalSeparator: ',' });
  if (seconds.error) {
    return seconds;
  }
  if (seconds.value === null && wholeParts.join('') === '') {
    return { value: null };
  }

  const [minutes, hours = 0] = wholeParts.map(Number).reverse();
  if (hours > 0 && minutes >= 60) {
    return { error: 'Minutes must be under 60' };
  }
  const totalMinutes = hours * 60 + minutes;
  if (totalMinutes > 0 && seconds.value >= 60) {
    return { error: 'Seconds must be under 60' };
  }
  return checkMaximum(roundValue(totalMinutes * 60 + (seconds.value ?? 0)), MAX_VALUE);
}

/** The definition of a value that belongs to no stat, such as a score. */
export const COUNT_DEFINITION = { valueType: 'count', notation: null };

/** Parses a stat or assessment value of `valueType` "count", "measurement" or "duration". */
export function parseValue(text, { valueType }, options) {
  return valueType === 'duration' ? parseDuration(text, options) : parseNumber(text, options);
}
