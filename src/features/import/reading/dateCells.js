import { isValid, parse } from 'date-fns';
import { addCalendarDays, formatIsoDate } from '../../../utils/dates';
import { convertFullWidthText } from './numberCells';

export const DAY_FIRST = 'dayFirst';
export const MONTH_FIRST = 'monthFirst';

const MAX_DATE_LENGTH = 60;
const EARLIEST_YEAR = 1900;
const LEAP_YEAR = 2000;
// A spreadsheet stores a date as the number of days since this one.
const SERIAL_EPOCH = '1899-12-30';
// A game that is listed out of order, by up to this many months, starts no new year.
const MAX_UNORDERED_MONTH_COUNT = 2;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s*/;
const TIME_PATTERN = /(t|,? | at )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const NUMERIC_DATE_PATTERN = /^(\d\d?) (\d\d?)(?: (\d\d|\d{4}))?$/;
const YEARLESS_PATTERN = /^(\d\d? (\d\d?|[a-z]{3,})|[a-z]{3,} \d\d?)$/;
const SERIAL_NUMBER_PATTERN = /^([2-6]\d{4})( \d+)?$/;
const EMBEDDED_DATE_PATTERN =
  /\d{1,4}[-/.]\d\d?[-/.]\d{1,4}|\d\d?(st|nd|rd|th)?[ -][a-z]{3,9}[.,]?[ -]\d{4}|[a-z]{3,9}\.? \d\d?(st|nd|rd|th)?,? \d{4}/i;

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
  return convertFullWidthText(text.slice(0, MAX_DATE_LENGTH))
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
  const yearDigits = NUMERIC_DATE_PATTERN.exec(dateText)?.[3];
  if (!yearDigits) {
    return UNAMBIGUOUS_FORMATS.find(({ pattern }) => pattern.test(dateText))?.format;
  }
  const yearFormat = 'y'.repeat(yearDigits.length);
  return dateOrder === MONTH_FIRST ? `M d ${yearFormat}` : `d M ${yearFormat}`;
}

export function lacksYear(text) {
  return YEARLESS_PATTERN.test(normalizeDateText(text));
}

/** Returns the part of a sheet's `title` that looks like a date, or blank text. */
export function findDateText(title) {
  return EMBEDDED_DATE_PATTERN.exec(title)?.[0] ?? '';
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

/**
 * Returns `{value}` with an ISO date, or `{error}`. `now` gives a two-digit year its century, and
 * `year` completes a date that has none.
 */
export function parseDateCell(text, { dateOrder, now, year }) {
  const dateText = normalizeDateText(text) + (year && lacksYear(text) ? ` ${year}` : '');
  const serialNumber = SERIAL_NUMBER_PATTERN.exec(dateText)?.[1];
  if (serialNumber) {
    return { value: addCalendarDays(SERIAL_EPOCH, Number(serialNumber)) };
  }
  const format = findFormat(dateText, dateOrder);
  if (!format) {
    return { error: 'Enter a date, like 2027-01-10 or 10 Jan 2027' };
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

/**
 * Maps each of `texts`, distinct dates without a year in the file's order, to its year. The year
 * changes where the months wrap, in whichever direction most of the dates run.
 */
export function inferYears(texts, { firstYear, ...options }) {
  const dates = texts
    .map(text => ({ text, isoDate: parseDateCell(text, { ...options, year: LEAP_YEAR }).value }))
    .filter(({ isoDate }) => isoDate);
  const getMonth = index => Number(dates[index].isoDate.split('-')[1]);
  // A step of over half a year is more likely a shorter one across the new year.
  const isForward = index =>
    dates[index].isoDate > dates[index - 1].isoDate !==
    Math.abs(getMonth(index) - getMonth(index - 1)) > 6;
  const forwardCount = dates.filter((_date, index) => index > 0 && isForward(index)).length;
  const direction = 2 * forwardCount >= dates.length - 1 ? 1 : -1;
  let year = firstYear;
  return new Map(
    dates.map(({ text }, index) => {
      const monthStep = direction * (getMonth(index) - getMonth(Math.max(index - 1, 0)));
      year += monthStep < -MAX_UNORDERED_MONTH_COUNT ? direction : 0;
      return [text, year];
    }),
  );
}
