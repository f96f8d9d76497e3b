import { groupBy } from './collections';

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function compareText(left, right) {
  return collator.compare(left, right);
}

export function sortByName(items) {
  return [...items].sort((left, right) => compareText(left.name, right.name));
}

export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

// Excludes the tag characters U+E0020 to U+E007F, which distinguish the flags of England and Wales.
const INVISIBLE_PATTERN = /(?![\u{e0020}-\u{e007f}])\p{Default_Ignorable_Code_Point}/gu;
// Joiners and variation selectors shape the preceding character in Persian, Indic and emoji text.
const SHAPING_PATTERN = /[\p{Join_Control}\p{Variation_Selector}]/u;
const LEADING_INVISIBLE_PATTERN = /(^|\s)\p{Default_Ignorable_Code_Point}+/gu;
const APOSTROPHE_PATTERN = /[‘’‛ʻʼ`´′＇]/g;
const HYPHEN_PATTERN = / ?[-‐‑‒–—―−﹣－] ?/g;
// Single-spaced ASCII words. Most names match, and need none of the slow Unicode operations.
const PLAIN_NAME_PATTERN = /^\w+(?: \w+)*$/;

/** Returns `name` as it is stored: single-spaced, without invisible characters that shape nothing. */
export function cleanName(name) {
  return collapseWhitespace(
    name
      .replace(INVISIBLE_PATTERN, character => (SHAPING_PATTERN.test(character) ? character : ''))
      .replace(LEADING_INVISIBLE_PATTERN, '$1'),
  );
}

/**
 * Returns a key that is equal for names that differ only by letter case, spacing, the kind of
 * apostrophe or hyphen, or invisible characters.
 */
export function normalizeName(name) {
  if (PLAIN_NAME_PATTERN.test(name)) {
    return name.toLowerCase();
  }
  return collapseWhitespace(name.replace(INVISIBLE_PATTERN, ''))
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(HYPHEN_PATTERN, '-')
    .toLowerCase()
    .normalize('NFC');
}

export function isSameName(left, right) {
  return normalizeName(left) === normalizeName(right);
}

/** Returns a Map from each normalizeName key to the `items` that have that name. */
export function groupByName(items, getName = item => item.name) {
  return groupBy(items, item => normalizeName(getName(item)));
}

/** Returns the first spelling of each distinct name in `names`. */
export function listDistinctNames(names) {
  return [...groupBy(new Set(names), normalizeName).values()].map(([name]) => name);
}

// Letters whose stroke or ligature is not a separate mark in Unicode decomposition.
const LETTER_REPLACEMENTS = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };

/** Returns a key for substring search that also ignores accents. */
export function normalizeSearchText(text) {
  if (PLAIN_NAME_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[æđıłøœß]/g, letter => LETTER_REPLACEMENTS[letter]);
}

export function filterByName(items, searchText) {
  const searchKey = normalizeSearchText(searchText);
  return items.filter(item => normalizeSearchText(item.name).includes(searchKey));
}

/** Returns the first letters of the first and last words: "MO" for "Maya Okafor". */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase() || [...name.trim()][0];
}

/** Returns "1 game" or "3 games". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a detail line: "Soccer · 2026/27". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinNames(names, conjunction = 'and') {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first of `texts` and the count of the others: "Forward +2". Empty without texts. */
export function formatShortList([firstText = '', ...otherTexts]) {
  return otherTexts.length > 0 ? `${firstText}\u00a0+${otherTexts.length}` : firstText;
}

/**
 * Returns `items` without those named like the optional `storedItem`, for its uniqueness check. Stored
 * names can already be equal, because format 1 told more spellings apart.
 */
export function excludeSameName(items, storedItem) {
  return items.filter(item => !storedItem || !isSameName(item.name, storedItem.name));
}
