import { parseList } from '../../export/csvEncoding';

const CONJUNCTION_PATTERN = /,? (?:and|&) /gi;
const YES_PATTERN = /^([xyp✓✔☑✅]\ufe0f?|yes|true|1([.,]0+)?|played|present|in|sub)$/iu;
const NO_PATTERN = /^([-–—]*|[na✗✘❌]|no|false|0([.,]0+)?|out|n\/a)$/iu;
const ABSENCE_PATTERN =
  /^(d\.?n\.?[pd]\.?\b.*|did(n['’]t| not) (play|dress).*|abs(ent)?|inj(ured)?|not playing)$/i;

/** Tells whether a cell says that a player missed the game: "DNP", "did not play", "injured". */
export function isAbsenceText(text) {
  return ABSENCE_PATTERN.test(text);
}

/** Returns `{value}` with whether a cell is ticked, or `{error}`. A blank is not ticked. */
export function parseMarkCell(text) {
  const value = YES_PATTERN.test(text);
  return value || NO_PATTERN.test(text) || isAbsenceText(text)
    ? { value }
    : { error: 'Enter Y or N' };
}

/** Tells whether commas seem to separate the items. Export quotes an item that has a comma. */
function isCommaSeparated(text) {
  return text.includes(',') && !/^"|[;\n]/.test(text);
}

/** Returns the items of a cell that are separated by semicolons or line breaks, or else commas. */
export function parseListCell(text) {
  const listText = isCommaSeparated(text) ? text.replaceAll(',', ';') : text;
  return listText.split('\n').flatMap(parseList);
}

/**
 * Returns a function from a cell to `{value}` with its names, or `{error}`. "Lee, Sam" alone is one
 * player or two, so commas separate names only if one of the `columnTexts` has three.
 */
export function createNameListParser(columnTexts, isExport) {
  const isProse = !isExport && !columnTexts.some(text => text.includes(';'));
  const replaceConjunctions = (text, separator) =>
    isProse ? text.replace(CONJUNCTION_PATTERN, separator) : text;
  const areCommasAllowed =
    isProse && columnTexts.some(text => /,.*,/.test(replaceConjunctions(text, ',')));
  return function parseNameList(text) {
    if (isCommaSeparated(text) && !areCommasAllowed) {
      return { error: 'Put a semicolon after each name, not a comma' };
    }
    return { value: parseListCell(replaceConjunctions(text, isCommaSeparated(text) ? ',' : ';')) };
  };
}
