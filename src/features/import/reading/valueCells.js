import { COUNT_DEFINITION, parseValue, roundValue } from '../../../utils/numberParsing';
import { collapseWhitespace, normalizeName } from '../../../utils/text';
import { parseMarkCell } from './listCells';
import { isBlankNumber } from './numberCells';

const SECONDS = { valueType: 'duration', notation: 'seconds' };
const MINUTES = { valueType: 'duration', notation: 'minutes' };

// Other spellings of one stored unit.
const UNIT_SPELLINGS = {
  cm: ['centimetres', 'centimeters'],
  ft: ['feet'],
  in: ['inch', 'inches', '"', '”'],
  kg: ['kgs', 'kilograms'],
  lb: ['lbs', 'pounds'],
  m: ['metres', 'meters'],
  min: ['mins', 'minutes'],
  reps: ['rep', 'count'],
  s: ['sec', 'secs', 'seconds', 'min:sec', 'mm:ss', 'm:ss', 'min.sec'],
  shuttles: ['level', 'levels'],
};
const UNIT_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map(spelling => [spelling, unit]),
  ),
);

const FEET_AND_INCHES_PATTERN = /^(\d+) ?(?:['’′]|ft) ?(?:(\d+(?:[.,]\d+)?) ?(?:["”″]|''|in)?)$/i;
const TRAILING_UNIT_PATTERN = /^(.*[^a-z"” ]|.+(?= )) ?([a-z]+|["”])$/i;
const MINUTES_UNIT_PATTERN = /(^|[([])(min|mm?:ss)/i;
const SHORTENED_SECONDS_PATTERN = /^\d+\.\d$/;
const NO_INNINGS_PATTERN = /^(did(n['’]t| not) bat|t?dnb|absent.*)$/i;
const NOT_OUT_PATTERN = /^(.*not ?out|n\.?o\.?|\*|ret(ired|d)?\.?( hurt| ill)?)$/i;
const DISMISSAL_PATTERN =
  /^(c|ct|b|st|ro|hw|c ?& ?b|caught|bowled|lbw|stumped|run ?out|hit wicket|ret(ired|d)?\.? out|obstruct\w*|handled|(timed )?out)\b/i;
const STORED_UNIT_PATTERN = /balls|outs|shuttles/i;

export function normalizeUnit(unit) {
  return UNIT_BY_SPELLING.get(normalizeName(unit)) ?? normalizeName(unit);
}

export function isUnit(text) {
  return UNIT_BY_SPELLING.has(text.toLowerCase());
}

/** Splits "82.5 kg" or "Squat kg" into `{text, unit}`. `7'6"` gives 90 and "in". */
export function splitUnit(cellText) {
  const [, feet, inches] = FEET_AND_INCHES_PATTERN.exec(cellText) ?? [];
  if (feet) {
    return { text: String(roundValue(12 * feet + Number(inches.replace(',', '.')))), unit: 'in' };
  }
  const [, text, unit = ''] = TRAILING_UNIT_PATTERN.exec(cellText.slice(0, 100)) ?? [];
  return isUnit(unit) ? { text, unit } : { text: cellText, unit: '' };
}

/** Rewrites how an innings ended, "c Lee b Roy" or "not out", as the times out; null if unknown. */
export function convertDismissalText(cellText, isNotOutColumn) {
  const text = collapseWhitespace(cellText);
  if (isBlankNumber(text) || NO_INNINGS_PATTERN.test(text)) {
    return '';
  }
  const mark = parseMarkCell(text);
  if (isNotOutColumn) {
    return mark.value ? '0' : '';
  }
  if (NOT_OUT_PATTERN.test(text)) {
    return '0';
  }
  if (DISMISSAL_PATTERN.test(text)) {
    return '1';
  }
  if (!mark.error) {
    return String(Number(mark.value));
  }
  return /^\d/.test(text) ? text : null;
}

/**
 * A sheet holds a time in seconds, or as it is typed: 8.30 for 8:30. A spreadsheet also turns a
 * typed 8:10 into 08:10:00. The plausible reading wins, and otherwise that of the `unit`.
 */
function parseTime(text, definition, unit) {
  const isInMinutes = MINUTES_UNIT_PATTERN.test(unit);
  const secondsReading = parseValue(text, SECONDS);
  // Under "min:sec" a point separates the seconds, whose final zero a spreadsheet drops.
  const isShortened = /m(in)?[:.]s/i.test(unit) && SHORTENED_SECONDS_PATTERN.test(text);
  const typedText = isShortened ? `${text}0` : text.replace(/^(\d+:\d\d):00$/, '$1');
  const typedReading = parseValue(typedText, isInMinutes ? MINUTES : definition);
  const readings = isInMinutes ? [typedReading, secondsReading] : [secondsReading, typedReading];
  const range = definition.plausibleRange;
  const isPlausible = ({ value }) => value >= (range.min ?? 0) && value <= (range.max ?? Infinity);
  return (range && readings.find(isPlausible)) || readings[0];
}

/**
 * Parses a normalized number cell of a stat or assessment type into `{value}` or `{error}`.
 *
 * @param unit The cell's unit, or its column's header. "Balls bowled" holds balls, "Overs" overs.
 * @param isExport Whether the app wrote the cell, and so in the stored unit.
 */
export function parseValueCell(text, definition, { unit, isExport }) {
  if (definition.valueType === 'duration') {
    return isExport ? parseValue(text, SECONDS) : parseTime(text, definition, unit);
  }
  return parseValue(text, STORED_UNIT_PATTERN.test(unit) ? COUNT_DEFINITION : definition);
}
