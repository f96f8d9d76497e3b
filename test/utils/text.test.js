import {
  cleanName,
  filterByName,
  getInitials,
  isSameName,
  normalizeName,
} from '../../src/utils/text';

test.each([
  ['Maya Okafor', 'MO'],
  ['Mary Jane van Dyke', 'MD'],
  ["Rory 'Busta'", 'RB'],
  ['Cher', 'C'],
  ['🏀', '🏀'],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['zoe', 'Zoë Müller'],
  ['SOREN', 'Søren Berg'],
  ["o'neil", 'Pat O’Neil'],
])('searching for %p finds %p', (searchText, name) => {
  expect(filterByName([{ name }, { name: 'Theo' }], searchText)).toEqual([{ name }]);
});

test('names that differ by case and spacing have the same key', () => {
  expect(normalizeName(' Red  LION ')).toBe(normalizeName('red lion'));
});

test.each([
  ["O'Brien", 'O’Brien'],
  ['Anne-Marie', 'Anne – Marie'],
  ['Maya', '\u2060 \u2060Maya\u200b'],
  ['Zo\u00eb', 'Zoe\u0308'],
  ['علی\u200cرضا', 'علیرضا'],
  ['Red ❤\ufe0f', 'Red ❤'],
])('%p and %p are the same name', (left, right) => {
  expect(isSameName(left, right)).toBe(true);
});

test.each([
  ['Zoë', 'Zoe'],
  ['Ann A Lee', 'Anna Lee'],
  ['🏴󠁧󠁢󠁥󠁮󠁧󠁿', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'],
])('%p and %p are different names', (left, right) => {
  expect(isSameName(left, right)).toBe(false);
});

test.each(['علی\u200cرضا', 'ශ්\u200dරී', 'അവന്\u200d', '👩\u200d👩\u200d👧', '❤\ufe0f', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'])(
  'cleaning keeps the characters that shape %p',
  name => {
    expect(cleanName(name)).toBe(name);
  },
);

test.each([
  ['\u2060 \u2060Maya \u200eOkafor\u00ad', 'Maya Okafor'],
  ['\u200b', ''],
  ['\u200d \ufe0f', ''],
])('cleaning %p gives %p', (name, expectedName) => {
  expect(cleanName(name)).toBe(expectedName);
});
