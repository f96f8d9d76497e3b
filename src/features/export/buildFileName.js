import { getToday } from '../../utils/dates';
import { normalizeSearchText } from '../../utils/text';

const MAX_PART_LENGTH = 40;

/** Android parses a path as a URI, so a file name holds only ASCII letters, digits and hyphens. */
function convertToSlug(text) {
  return normalizeSearchText(text)
    .replaceAll("'", '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Returns a name such as "tallyside-northside-rovers-2026-27-games-2027-01-11.csv". */
export function buildFileName(clock, parts, extension) {
  const slugs = parts.map(convertToSlug).filter(slug => slug !== '');
  return `${['tallyside', ...slugs, getToday(clock)].join('-')}.${extension}`;
}
