import { roundHalfUp } from '../rounding';

export const MAX_DECIMAL_COUNT = 3;

const DEVICE_DECIMAL_SEPARATOR = new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function describeMalformedNumber(text) {
  if (/^[-−]\s*[\d.,]+$/.test(text)) {
    return 'Use zero or more';
  }
  return /^[\d.,]{2,}$/.test(text) ? 'Use only one decimal point' : 'Enter a number, like 4 or 4.5';
}

/** Parses non-blank `text` with a decimal point or comma into `{value}` or `{error}`. */
export function parseDecimal(text, { decimalSeparator = DEVICE_DECIMAL_SEPARATOR } = {}) {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match || !/\d/.test(text)) {
    return { error: describeMalformedNumber(text) };
  }
  const [, integerDigits, fractionDigits = ''] = match;
  const value = Number(`0${integerDigits}.${fractionDigits}0`);
  if (decimalSeparator !== ',' && THOUSANDS_COMMA_PATTERN.test(text)) {
    return { error: `Did you mean ${integerDigits}${fractionDigits} or ${value}?` };
  }
  if (/[1-9]/.test(fractionDigits.slice(MAX_DECIMAL_COUNT))) {
    return { error: `Use at most ${MAX_DECIMAL_COUNT} decimals` };
  }
  return { value };
}

/** Formats with up to 3 decimals, or with exactly `decimalCount`. */
export function formatDecimal(value, decimalCount) {
  return decimalCount === undefined
    ? String(roundHalfUp(value, MAX_DECIMAL_COUNT))
    : roundHalfUp(value, decimalCount).toFixed(decimalCount);
}

/** Returns "1 ball" or "3.4 balls". */
export function formatQuantity(value, unit) {
  const valueText = formatDecimal(value);
  return `${valueText} ${unit}${valueText === '1' ? '' : 's'}`;
}

const DECIMAL_SHIFTS = [10, 0.1, 100, 0.01, 1000, 0.001];

/** Returns `value` with its decimal point moved by up to three digits. */
export function listDecimalShifts(value) {
  return DECIMAL_SHIFTS.map(factor => roundHalfUp(value * factor, MAX_DECIMAL_COUNT));
}

export const DECIMAL_NOTATION = {
  hint: null,
  meanDecimalCount: 2,
  parse: parseDecimal,
  format: formatDecimal,
  formatDifference: formatDecimal,
  describeValue: (value, unit) => [formatDecimal(value), unit].filter(Boolean).join(' '),
  listAlternatives: listDecimalShifts,
};
