import { formatValueInput } from '../../utils/numberFormatting';
import { parseNumber, parseValue, roundValue } from '../../utils/numberParsing';

/** Reads "seconds", "minutes:seconds" or "hours:minutes:seconds", where a part can be blank. */
function parseFormat1Duration(text) {
  const parts = text.split(':').map(part => parseNumber(part, { decimalSeparator: ',' }).value);
  if (parts.includes(undefined) || parts.every(part => part === null)) {
    return null;
  }
  let seconds = 0;
  for (const part of parts) {
    if (seconds > 0 && part >= 60) {
      return null;
    }
    seconds = seconds * 60 + (part ?? 0);
  }
  return roundValue(seconds);
}

/** Returns the value that `text` had in `draft`, or null if it had none or reads the same today. */
function readTypedValue(text, definition, { format, notations }) {
  if (format > 1) {
    const { [definition.id]: notation = definition.notation } = notations;
    return notation === definition.notation
      ? null
      : parseValue(text, { ...definition, notation }).value;
  }
  if (definition.valueType === 'duration') {
    return parseFormat1Duration(text);
  }
  // Format 1 counted balls and outs one by one. A beep test was already typed as level.shuttle.
  return definition.valueType === 'count' && definition.notation ? parseNumber(text).value : null;
}

/**
 * Returns the cell `texts` of `draft` in the current notation of `definitions`, the stats or
 * assessment types of its columns, so that each keeps the value that it had when it was typed.
 * The cells of a deleted column are omitted.
 */
export function resumeCellTexts(texts, definitions, draft) {
  const definitionsById = new Map(definitions.map(item => [String(item.id), item]));
  const entries = Object.entries(texts).flatMap(([cellKey, text]) => {
    const [, columnId] = cellKey.split('_');
    const definition = definitionsById.get(columnId);
    if (!definition) {
      return [];
    }
    const value = readTypedValue(text, definition, draft) ?? null;
    return [[cellKey, value === null ? text : formatValueInput(value, definition)]];
  });
  return Object.fromEntries(entries);
}
