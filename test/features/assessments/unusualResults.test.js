import { findUnusualResults } from '../../../src/features/assessments/unusualResults';

function createFirstResults(values, typeId = 1) {
  return values.map(value => ({ typeId, value, latestValue: null }));
}

function findUnusualValues(results) {
  return findUnusualResults(results).map(result => result.value);
}

test.each([
  ['a missing decimal point is unusual', [3.1, 3.3, 34, 3.2, 3.5], [34]],
  ['a misplaced decimal point is unusual', [3.1, 3.3, 0.34, 3.2, 3.5], [0.34]],
  ['a wide spread is not unusual', [0, 0, 2, 4, 6, 9, 20], []],
  ['four values are too few to compare', [3.1, 3.3, 34, 3.2], []],
])('among first results, %s', (_description, values, expectedValues) => {
  expect(findUnusualValues(createFirstResults(values))).toEqual(expectedValues);
});

test('a first result is compared only within its type', () => {
  const results = [...createFirstResults([3, 3, 3, 3, 3]), ...createFirstResults([50], 2)];
  expect(findUnusualValues(results)).toEqual([]);
});

test("a player's latest value takes precedence over the median", () => {
  const results = [
    ...createFirstResults([3, 3, 3, 3, 3]),
    { typeId: 1, value: 25, latestValue: 24 },
  ];
  expect(findUnusualValues(results)).toEqual([]);
});
