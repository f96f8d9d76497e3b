import { createLikelyMatcher } from '../../src/utils/likelyMatches';

test.each([
  ['Jon Price', 'John Price'],
  ['Jhon Price', 'John Price'],
  ['Zoe', 'Zoë'],
  ['Okafor, Maya', 'Maya Okafor'],
  ['St. Marys', 'St Mary’s'],
  ['Vandijk', 'Van Dijk'],
  ['Cristopher Andersen', 'Christopher Anderson'],
])('%p is a likely match of %p', (typedName, name) => {
  expect(createLikelyMatcher([{ name }])(typedName)).toEqual([{ name }]);
});

test.each([
  ['Dan', 'Ian'],
  ['Tom Smith', 'Sam Smith'],
  ['Sam A', 'Sam B'],
  ['Rovers U12', 'Rovers U13'],
  ['Rovers II', 'Rovers III'],
])('%p is not a likely match of %p', (typedName, name) => {
  expect(createLikelyMatcher([{ name }])(typedName)).toEqual([]);
});

test('an equal name is not a likely match', () => {
  expect(createLikelyMatcher([{ name: 'O’Brien' }])("o'brien")).toEqual([]);
});
