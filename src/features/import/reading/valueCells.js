import { COUNT_DEFINITION, parseValue, roundValue } from '../../../utils/numberParsing';
import { normalizeName } from '../../../utils/text';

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
const STORED_UNIT_PATTERN = /balls|outs|shuttles/i;

export function normalizeUnit(unit) {
  return UNIT_BY_SPELLING.get(normalizeName(unit)) ?? normalizeName(unit);
}

/** Splits "82.5 kg" or "Squat kg" into `{text, unit}`. `7'6"` gives 90 and "in". */
export function splitUnit(cellText) {
  const [, feet, inches] = FEET_AND_INCHES_PATTERN.exec(cellText) ?? [];
  if (feet) {
    return { text: String(roundValue(12 * feet + Number(inches.replace(',', '.')))), unit: 'in' };
  }
  const [, text, unit = ''] = TRAILING_UNIT_PATTERN.exec(cellText.slice(0, 100)) ?? [];
  return UNIT_BY_SPELLING.has(unit.toLowerCase()) ? { text, unit } : { text: cellText, unit: '' };
}

/**
 * A sheet holds a time in seconds, or as it is typed: 8.30 for 8:30. A spreadsheet also turns a
 * typed 8:10 into 08:10:00. The plausible reading wins, and otherwise that of the `unit`.
 */
function parseTime(text, definition, unit) {
  const isInMinutes = MINUTES_UNIT_PATTERN.test(unit);
  const secondsReading = parseValue(text, SECONDS);
  const typedText = text.replace(/^(\d+:\d\d):00$/, '$1');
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
