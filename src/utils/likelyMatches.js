import { distance } from 'fastest-levenshtein';
import { normalizeName, normalizeSearchText } from './text';

// Below these lengths, one or two edits more often give another name: Dan and Ian.
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 14;

// A number, an initial or a Roman numeral is there to tell two names apart: Rovers U12, Sam B.
const DISCRIMINATOR_PATTERN = /\d|^[a-z]$|^[iv]+$/;

function parseSpelling(name) {
  const words = normalizeSearchText(name)
    .replaceAll("'", '')
    .split(/[\s.,()-]+/)
    .filter(Boolean);
  return {
    key: normalizeName(name),
    letters: words.join(''),
    sortedWords: [...words].sort().join(' '),
    discriminators: words.filter(word => DISCRIMINATOR_PATTERN.test(word)).join(' '),
  };
}

function sortLetters(letters) {
  return [...letters].sort().join('');
}

function isLikelyTypo(left, right) {
  const length = Math.max(left.length, right.length);
  if (length < MIN_LENGTH_FOR_ONE_EDIT || Math.abs(left.length - right.length) > 2) {
    return false;
  }
  const editCount = distance(left, right);
  // Two transposed letters count as two edits.
  return editCount === 2
    ? length >= MIN_LENGTH_FOR_TWO_EDITS || sortLetters(left) === sortLetters(right)
    : editCount < 2;
}

function isLikelyMatch(left, right) {
  return (
    left.key !== right.key &&
    (left.letters === right.letters ||
      left.sortedWords === right.sortedWords ||
      (left.discriminators === right.discriminators && isLikelyTypo(left.letters, right.letters)))
  );
}

/**
 * Returns `listLikelyMatches(name)`: those of `items` whose `name` differs from it only by accents,
 * punctuation, word order or a likely typo. An equal name (see normalizeName) is not included.
 */
export function createLikelyMatcher(items) {
  const spellings = items.map(item => parseSpelling(item.name));
  return function listLikelyMatches(name) {
    const spelling = parseSpelling(name);
    return items.filter((_item, index) => isLikelyMatch(spelling, spellings[index]));
  };
}
