import { addDays, format } from 'date-fns';

// An "ISO date" is a local calendar date, YYYY-MM-DD. It never passes through UTC.

const MILLISECONDS_PER_DAY = 86400000;

export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local noon of `isoDate`, which exists on every daylight-saving transition day. */
export function parseIsoDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function getToday(clock) {
  return formatIsoDate(clock.getCurrentTime());
}

export function addCalendarDays(isoDate, dayCount) {
  return formatIsoDate(addDays(parseIsoDate(isoDate), dayCount));
}

export function getLatestAllowedDate(clock) {
  return addCalendarDays(getToday(clock), 1);
}

/** Returns the number of days from 1970-01-01 to `isoDate`, which no time zone affects. */
export function getDayNumber(isoDate) {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY;
}

export function countDaysBetween(earlierIsoDate, laterIsoDate) {
  return getDayNumber(laterIsoDate) - getDayNumber(earlierIsoDate);
}

/** "10 Jan 2027" */
export function formatDate(isoDate) {
  return format(parseIsoDate(isoDate), 'd MMM yyyy');
}

/** "Sun 10 Jan" */
export function formatWeekdayDate(isoDate) {
  return format(parseIsoDate(isoDate), 'EEE d MMM');
}

/** "Sun 10 Jan 2027" */
export function formatFullDate(isoDate) {
  return format(parseIsoDate(isoDate), 'EEE d MMM yyyy');
}

/** "January 2027" */
export function formatMonth(isoDate) {
  return format(parseIsoDate(isoDate), 'MMMM yyyy');
}

/** Formats an ISO 8601 instant in local time: "10 Jan 2027, 14:05". */
export function formatTimestamp(isoTimestamp) {
  return format(new Date(isoTimestamp), 'd MMM yyyy, HH:mm');
}
