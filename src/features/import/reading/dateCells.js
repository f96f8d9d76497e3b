import { isValid, parse } from 'date-fns';
import { formatIsoDate } from '../../../utils/dates';

export const DAY_FIRST = 'dayFirst';
export const MONTH_FIRST = 'monthFirst';

const MAX_DATE_LENGTH = 60;
const EARLIEST_YEAR = 1900;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s*/;
const TIME_PATTERN = /(t|,? | at )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const NUMERIC_DATE_PATTERN = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}( \d+)?$/;

const UNAMBIGUOUS_FORMATS = [
  { pattern: /^\d{4} \d\d? \d\d?$/, format: 'yyyy M d' },
  { pattern: /^\d{8}$/, format: 'yyyyMMdd' },
  { pattern: /^\d\d? [a-z]{3,} \d{4}$/, format: 'd MMMM yyyy' },
  { pattern: /^\d\d? [a-z]{3,} \d\d$/, format: 'd MMMM yy' },
  { pattern: /^[a-z]{3,} \d\d? \d{4}$/, format: 'MMMM d yyyy' },
  { pattern: /^[a-z]{3,} \d\d? \d\d$/, format: 'MMMM d yy' },
  { pattern: /^\d{4} [a-z]{3,} \d\d?$/, format: 'yyyy MMMM d' },
];

/** Reduces "Sun, 10th Jan. 2027 14:00" to "10 jan 2027". The time zone never shifts the day. */
function normalizeDateText(text) {
  return text
    .slice(0, MAX_DATE_LENGTH)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[ ,./\-–]+/g, ' ')
    .trim();
}

function findFormat(dateText, dateOrder) {
  const numericParts = NUMERIC_DATE_PATTERN.exec(dateText);
  if (!numericParts) {
    return UNAMBIGUOUS_FORMATS.find(({ pattern }) => pattern.test(dateText))?.format;
  }
  const yearFormat = 'y'.repeat(numericParts[3].length);
  return dateOrder === MONTH_FIRST ? `M d ${yearFormat}` : `d M ${yearFormat}`;
}

/**
 * Decides the order of day and month from all `texts` of a column. Returns `{value, example}`:
 * `value` is null when only the user can tell, and `example` is then a text with two readings.
 */
export function detectDateOrder(texts) {
  let dayFirstCount = 0;
  let monthFirstCount = 0;
  let example = null;
  for (const text of new Set(texts)) {
    const parts = NUMERIC_DATE_PATTERN.exec(normalizeDateText(text));
    const [first, second] = parts ? [Number(parts[1]), Number(parts[2])] : [0, 0];
    if (first > 12 && second <= 12) {
      dayFirstCount += 1;
    } else if (second > 12 && first <= 12) {
      monthFirstCount += 1;
    } else if (first !== second && first <= 12 && first * second > 0) {
      example ??= text;
    }
  }
  if (dayFirstCount + monthFirstCount === 0 && example !== null) {
    return { value: null, example };
  }
  // In a column that mixes both orders, the rows in the rarer order are then reported as invalid.
  return { value: monthFirstCount > dayFirstCount ? MONTH_FIRST : DAY_FIRST, example: null };
}

/** Returns `{value}` with an ISO date, or `{error}`. `now` gives a two-digit year its century. */
export function parseDateCell(text, { dateOrder, now }) {
  const dateText = normalizeDateText(text);
  const format = findFormat(dateText, dateOrder);
  if (!format) {
    return {
      error: SERIAL_NUMBER_PATTERN.test(dateText)
        ? 'Format this column as dates in your spreadsheet'
        : 'Enter a date with its year, like 2027-01-10 or 10 Jan 2027',
    };
  }
  const date = parse(dateText, format, now);
  if (isValid(date) && date.getFullYear() >= EARLIEST_YEAR) {
    return { value: formatIsoDate(date) };
  }
  const firstPart = dateOrder === MONTH_FIRST ? 'month' : 'day';
  return {
    error: NUMERIC_DATE_PATTERN.test(dateText)
      ? `There is no such date with the ${firstPart} first, as in the rest of this column`
      : 'There is no such date',
  };
}
