import { cleanName } from '../../../utils/text';

// A chat app copies a message as "[10/01/2027, 18:02] Dan: " or "10/01/2027, 18:02 - Dan: ".
const MESSAGE_PREFIX_PATTERN =
  /^(?:\[[^\]\n]*\d:\d\d[^\]\n]*\]|[\d/.]{6,10},? \d+:\d\d[^:\n-]{0,5} -) [^:\n]+: */gm;
const KEYCAP_NUMBER_PATTERN = /^(?:\d\ufe0f?\u20e3|🔟)+/gmu;
// A table copied from a web page often has each number on a row of its own, above the name.
const NUMBER_ROW_PATTERN = /^(#?\d{1,3}) *[\r\n]+(?=\p{L})/gmu;

const BULLET_PATTERN = /^[-–—•·]+ ?/;
const LIST_INDEX_PATTERN = /^(\d+) ?[.)](?!\d\d ?[ap]m)\s*/;
const INLINE_INDEX_PATTERN = / (?=\d+[.)] ?\p{L})/u;

// Emoji, the marks of bold, italic, struck and mentioned text, and a wicketkeeper's dagger.
const DECORATION_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}✓✗✘*~@†]|\b_|_\b/gu;
const CONTACT_PATTERN = /[^\s,;]+@[^\s,;]+\.\w+|\+?\b\d{3,5}[ -]?\d{3,4}[ -]?\d{3,4}\b/g;
const ABSENCE_PATTERN =
  /[❌❎🚫👎✗✘✖]|(^|\s)~[^~]+~|(\(| [-–—] )(out|injured|unavailable)\)?\s*$/iu;
const REMARK_PATTERN = /\((maybe|tbc|late|paid|out|injured|unavailable)\)|\s\+ ?\d\s*$/gi;

function convertKeycaps(keycaps) {
  return `${keycaps.replace('🔟', '10').replace(/\D/g, '')}. `;
}

function cleanRow(text) {
  return text
    .replace(CONTACT_PATTERN, '')
    .replace(DECORATION_PATTERN, ' ')
    .replace(REMARK_PATTERN, '')
    .split('\t')
    .map(cleanName)
    .join('\t')
    .trim()
    .replace(BULLET_PATTERN, '');
}

/** "1." and "2)" are list indexes, not shirt numbers, when they count up from 1. */
function removeListIndexes(rows) {
  const indexes = rows.flatMap(row => LIST_INDEX_PATTERN.exec(row.text)?.[1] ?? []).map(Number);
  const isCounting = indexes.every(
    (value, index) => value === 1 || value === indexes[index - 1] + 1,
  );
  return rows.map(row => ({
    ...row,
    text: isCounting ? row.text.replace(LIST_INDEX_PATTERN, '') : row.text,
    isNumbered: LIST_INDEX_PATTERN.test(row.text),
  }));
}

function readLine(line) {
  const text = cleanRow(line);
  const texts = LIST_INDEX_PATTERN.test(text) ? text.split(INLINE_INDEX_PATTERN) : [text];
  return texts.map(rowText => ({ text: rowText, isAbsent: ABSENCE_PATTERN.test(line) }));
}

/**
 * Returns the rows of pasted text as `{text, isNumbered, isAbsent}`. `text` has no list markers or
 * chat formatting. `isAbsent` is true for a row that is crossed out or marked as not playing.
 */
export function splitSheetRows(pastedText) {
  const lines = pastedText
    .replace(MESSAGE_PREFIX_PATTERN, '')
    .replace(KEYCAP_NUMBER_PATTERN, convertKeycaps)
    .replace(NUMBER_ROW_PATTERN, '$1\t')
    .split(/\r\n|[\r\n\u2028\u2029]/);
  return removeListIndexes(lines.flatMap(readLine));
}
