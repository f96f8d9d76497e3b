import { groupBy } from '../../utils/collections';
import { MAX_NAME_LENGTH } from '../../utils/fieldSchemas';
import { normalizeName } from '../../utils/text';
import { playerNameSchema } from '../players/playerSchema';

const MAX_NAME_COUNT = 200;

const LIST_MARKER_PATTERN = /^\s*(?:\d+\s*[.)]|[-–*•])/;
const SHIRT_NUMBER_PATTERN = /^\s*#?\d{1,3}[\s:–-]+/;
const TRAILING_SEPARATOR_PATTERN = /[,;]\s*$/;

/** Commas separate names only on a single line, so a column of "Okafor, Maya" stays intact. */
function splitItems(text) {
  const lines = text.trim().split(/[\r\n]+/);
  return lines.length > 1 ? lines : lines[0].split(/[,;]/);
}

/** A leading number is a shirt number only when each of several items has one. */
function removeShirtNumbers(items) {
  const isNumbered = items.length > 1 && items.every(item => SHIRT_NUMBER_PATTERN.test(item));
  return isNumbered ? items.map(item => item.replace(SHIRT_NUMBER_PATTERN, '')) : items;
}

/**
 * Parses typed or pasted player names, without list markers, shirt numbers and blanks.
 * Returns `{names}`, or `{error}` with a message for the user.
 */
export function parseNameList(text) {
  const listedNames = removeShirtNumbers(splitItems(text))
    .map(item => item.replace(LIST_MARKER_PATTERN, '').replace(TRAILING_SEPARATOR_PATTERN, ''))
    .filter(item => item.trim() !== '');
  if (listedNames.length > MAX_NAME_COUNT) {
    return { error: `Add at most ${MAX_NAME_COUNT} names at a time` };
  }

  const names = listedNames.map(name => playerNameSchema.cast(name)).filter(Boolean);
  const repeatedNames = [...groupBy(names, normalizeName).values()].find(group => group.length > 1);
  if (repeatedNames) {
    return { error: `${repeatedNames[0]} is listed twice. Remove one, or add an initial` };
  }
  const longName = names.find(name => !playerNameSchema.isValidSync(name));
  if (longName) {
    const prefix = [...longName].slice(0, 20).join('');
    return {
      error: `“${prefix}…” is over ${MAX_NAME_LENGTH} characters. Put each name on its own line`,
    };
  }
  return { names };
}
