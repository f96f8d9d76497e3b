import { roundValue } from './numberParsing';

export const BLANK_TEXT = '–';

/** Formats with up to 3 decimals, or with exactly `decimalCount`. Null gives a dash. */
export function formatNumber(value, decimalCount) {
  if (value === null) {
    return BLANK_TEXT;
  }
  return decimalCount === undefined ? String(roundValue(value)) : value.toFixed(decimalCount);
}

function splitDuration(totalSeconds) {
  const milliseconds = Math.round(totalSeconds * 1000);
  const seconds = (milliseconds % 60000) / 1000;
  return {
    minutes: Math.floor(milliseconds / 60000),
    secondsText: seconds < 10 ? `0${seconds}` : String(seconds),
  };
}

/** Formats 390 as "6:30" and 3725.5 as "1:02:05.5". Null gives a dash. */
export function formatDuration(totalSeconds) {
  if (totalSeconds === null) {
    return BLANK_TEXT;
  }
  const { minutes, secondsText } = splitDuration(totalSeconds);
  if (minutes < 60) {
    return `${minutes}:${secondsText}`;
  }
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:${secondsText}`;
}

/** Formats a value of a stat or assessment type. */
export function formatValue(value, { valueType }) {
  return valueType === 'duration' ? formatDuration(value) : formatNumber(value);
}

/** Returns the text of an input that holds `value`; the inverse of parseValue. */
export function formatValueInput(value, { valueType }) {
  if (value === null) {
    return '';
  }
  if (valueType !== 'duration') {
    return formatNumber(value);
  }
  const { minutes, secondsText } = splitDuration(value);
  return `${minutes}:${secondsText}`;
}

/** Formats a proportion: 0.833 gives "83%". Null gives a dash. */
export function formatPercent(proportion) {
  return proportion === null ? BLANK_TEXT : `${Math.round(proportion * 100)}%`;
}

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatOrdinal(rank) {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th')}`;
}
