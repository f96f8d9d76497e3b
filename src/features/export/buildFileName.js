import { getToday } from '../../utils/dates';
import { normalizeSearchText } from '../../utils/text';

const MAX_PART_LENGTH = 40;
const HASH_MODULUS = 36 ** 6 - 5;

function computeHash(text) {
  return [...text]
    .reduce((hash, character) => (hash * 65599 + character.codePointAt(0)) % HASH_MODULUS, 0)
    .toString(36);
}

/**
 * Android parses a path as a URI, so a file name holds only ASCII letters, digits and hyphens.
 * Text that loses other characters, or its end, gets a hash that keeps it distinct.
 */
function convertToSlug(text) {
  const searchText = normalizeSearchText(text).replaceAll("'", '');
  const slug = searchText.replace(/[^a-z0-9]+/g, '-');
  const isLossy = slug.length > MAX_PART_LENGTH || /[^ -~]/.test(searchText);
  return `${slug.slice(0, MAX_PART_LENGTH)}-${isLossy ? computeHash(text) : ''}`
    .replace(/-+/g, '-')
    .replace(/^-|-$/g, '');
}

/** Returns a name such as "tallyside-northside-rovers-2026-27-games-2027-01-11.csv". */
export function buildFileName(clock, parts, extension) {
  const slugs = parts.map(convertToSlug).filter(slug => slug !== '');
  return `${['tallyside', ...slugs, getToday(clock)].join('-')}.${extension}`;
}
