import { filterByName, getInitials, normalizeName } from '../../src/utils/text';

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
