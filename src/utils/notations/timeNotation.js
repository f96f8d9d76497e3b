import { roundHalfUp } from '../rounding';
import {
  formatDecimal,
  formatQuantity,
  listDecimalShifts,
  MAX_DECIMAL_COUNT,
  parseDecimal,
} from './decimalNotation';

// A time is stored in seconds. Its text has up to three whole fields (hours, minutes, seconds) and
// a fraction. With colons the text itself says how many are whole; without, the notation does.

const PAD_TIME_PATTERN = /^\d*([.,]\d*){0,3}$/;
const COLON_TIME_PATTERN = /^(\d*:){1,2}\d*([.,]\d*)?$/;
const HOURS_PER_DAY = 24;

function splitSeconds(totalSeconds, decimalCount = MAX_DECIMAL_COUNT) {
  const roundedSeconds = roundHalfUp(totalSeconds, decimalCount);
  return {
    hours: Math.floor(roundedSeconds / 3600),
    minutes: Math.floor(roundedSeconds / 60) % 60,
    seconds: roundHalfUp(roundedSeconds % 60, decimalCount),
  };
}

function padField(text) {
  return text.replace(/^\d(?!\d)/, '0$&');
}

function formatTime(totalSeconds, minFieldCount, decimalCount) {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds, decimalCount);
  const fields = [String(hours), String(minutes), formatDecimal(seconds, decimalCount)];
  while (fields.length > minFieldCount && fields[0] === '0') {
    fields.shift();
  }
  return [fields[0], ...fields.slice(1).map(padField)].join(':');
}

function describeTime(totalSeconds) {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const parts = [
    hours > 0 && formatQuantity(hours, 'hour'),
    minutes > 0 && formatQuantity(minutes, 'minute'),
    (seconds > 0 || hours + minutes === 0) && formatQuantity(seconds, 'second'),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Adds up `wholeFields`, whose last is the seconds, and the digits of a fraction of a second. */
function sumFields(wholeFields, fractionDigits = '') {
  const [seconds, minutes = 0, hours = 0] = wholeFields.map(Number).reverse();
  if (hours > 0 && minutes >= 60) {
    return { error: 'Minutes must be under 60' };
  }
  if (hours + minutes > 0 && seconds >= 60) {
    return { error: 'Seconds must be under 60' };
  }
  const fraction = parseDecimal(`0.${fractionDigits}`);
  if (fraction.error) {
    return fraction;
  }
  const value = hours * 3600 + minutes * 60 + seconds + fraction.value;
  return { value: roundHalfUp(value, MAX_DECIMAL_COUNT) };
}

function createHoursError([first, second = '']) {
  const [firstText, secondText] = [first || '0', second.padStart(2, '0')];
  return {
    error:
      `Type ${firstText}.${secondText}.00 for hours, ` +
      `or 0.${padField(firstText)}.${secondText} for minutes`,
    isIncomplete: true,
  };
}

function parseColonTime(text, fieldCount) {
  const [wholeText, fractionDigits] = text.split(/[.,]/);
  const fields = wholeText.split(':');
  // "2:15" can be hours and minutes, which "45:30" and "2:15.4" cannot.
  const canBeHours = fields[0] > 0 && fields[0] < HOURS_PER_DAY && fractionDigits === undefined;
  return fieldCount === 3 && fields.length === 2 && canBeHours
    ? createHoursError(fields)
    : sumFields(fields, fractionDigits);
}

/** After a point, "5" can mean 05, 50 or a half, so each later whole field needs two digits. */
function findFieldError(wholeFields) {
  const index = wholeFields.findIndex((field, i) => i > 0 && !/^(0?|\d\d)$/.test(field));
  if (index === -1) {
    return null;
  }
  const unit = index === wholeFields.length - 1 ? 'seconds' : 'minutes';
  const isIncomplete = wholeFields[index].length === 1;
  const example = wholeFields.with(index, isIncomplete ? `0${wholeFields[index]}` : '30').join('.');
  return { error: `Use two digits for the ${unit}, like ${example}`, isIncomplete };
}

function parsePadTime(text, fieldCount) {
  const fields = text.split(/[.,]/);
  if (fieldCount === 3 && fields.length < 3 && fields.some(Number)) {
    return createHoursError(fields);
  }
  // Fields beyond the notation's own extend it to the left: "1.05.32" in seconds is 1:05.32.
  const wholeCount = Math.max(fieldCount, fields.length - 1);
  const wholeFields = Array.from({ length: wholeCount }, (_field, index) => fields[index] ?? '');
  return findFieldError(wholeFields) ?? sumFields(wholeFields, fields[wholeCount]);
}

/** Returns the times that have all of `digitPairs` as their fields, on each scale. */
function listScaledTimes(digitPairs) {
  const fields = [...digitPairs, '', '', ''];
  return [1, 2, 3]
    .filter(wholeCount => !fields.slice(wholeCount + 1).some(Number))
    .map(wholeCount => sumFields(fields.slice(0, wholeCount), fields[wholeCount]).value)
    .filter(time => time !== undefined);
}

/** Returns what a time means if its separators were missed, or if it was typed on another scale. */
function listTimeAlternatives(totalSeconds, fieldCount) {
  const leadingField = totalSeconds / 60 ** (fieldCount - 1);
  const unseparatedPairs = String(leadingField).split(/(?=(?:\d\d)+$)/);
  return [
    ...(Number.isInteger(leadingField) ? listScaledTimes(unseparatedPairs) : []),
    ...listScaledTimes(formatTime(totalSeconds, 1, 2).split(/[:.]/)),
    ...(fieldCount === 1 ? listDecimalShifts(totalSeconds) : [roundHalfUp(leadingField, 2)]),
  ];
}

/** `fieldCount` is the number of whole fields: 1 for seconds, 2 for minutes and 3 for hours. */
export function createTimeNotation({ fieldCount, hint }) {
  function parseTime(text, options) {
    if (fieldCount === 1 && /^\d*[.,]?\d+$/.test(text)) {
      return parseDecimal(text, options);
    }
    const compactText = text.replace(/\s*:\s*/g, ':');
    if (COLON_TIME_PATTERN.test(compactText)) {
      return /\d/.test(text) ? parseColonTime(compactText, fieldCount) : { value: null };
    }
    const isPadTime = PAD_TIME_PATTERN.test(text) && /\d/.test(text);
    return isPadTime ? parsePadTime(text, fieldCount) : { error: hint };
  }

  return {
    hint,
    meanDecimalCount: fieldCount === 1 ? 2 : 1,
    parse: parseTime,
    format: (value, decimalCount) => formatTime(value, fieldCount, decimalCount),
    formatDifference: (value, decimalCount) =>
      formatTime(value, Math.min(fieldCount, 2), decimalCount),
    describeValue: describeTime,
    listAlternatives: value => listTimeAlternatives(value, fieldCount),
  };
}
