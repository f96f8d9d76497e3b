import { describeSecondLook, findSecondLooks } from '../../src/utils/secondLooks';

function createTime(notation, min, max) {
  return { valueType: 'duration', higherIsBetter: false, notation, plausibleRange: { min, max } };
}

const DEFINITIONS = {
  freestyle: createTime('seconds', 18, 300),
  mile: createTime('minutes', 220, 1500),
  triathlon: createTime('hours', 3000, 61200),
  plank: { valueType: 'duration', higherIsBetter: true, notation: 'seconds' },
  customTime: { valueType: 'duration', higherIsBetter: false },
  sprint: { id: 1, valueType: 'measurement', higherIsBetter: false, unit: 's' },
  pullUps: { id: 2, valueType: 'measurement', higherIsBetter: true, unit: 'reps' },
  strokes: {
    valueType: 'measurement',
    higherIsBetter: false,
    plausibleRange: { min: 55, max: 200 },
  },
  checkout: {
    valueType: 'measurement',
    higherIsBetter: true,
    plausibleRange: { min: 2, max: 170 },
  },
  bowled: { valueType: 'count', notation: 'overs', plausibleRange: { min: 0, max: 240 } },
  goals: { valueType: 'count', higherIsBetter: true },
  cards: { valueType: 'count', higherIsBetter: false },
};

function findLook(key, value, previousValue, options) {
  return findSecondLooks([{ definition: DEFINITIONS[key], value, previousValue }], options)[0];
}

function createFirstResults(values, properties) {
  return values.map(value => ({ definition: DEFINITIONS.sprint, value, ...properties }));
}

function findFlaggedValues(entries) {
  return findSecondLooks(entries).map(look => look.value);
}

test.each([
  ['freestyle', 2845, null, 'range', 28.45],
  ['freestyle', 28 * 60 + 45, null, 'range', 28.45],
  ['freestyle', 1.05, null, 'range', 65],
  ['freestyle', 0, null, 'zero', null],
  ['mile', 630 * 60, null, 'range', 390],
  ['mile', 390 * 60, 400, 'range', 390],
  ['triathlon', 135.3, null, 'range', 8130],
  ['plank', 1.3, 85, 'previous', 90],
  ['customTime', 45 * 60, 50, 'previous', 45],
  ['sprint', 0.33, 3.3, 'previous', 3.3],
  ['sprint', 0, null, 'zero', null],
  ['strokes', 0, 82, 'zero', null],
  ['strokes', 820, null, 'range', 82],
  ['bowled', 45 * 6, null, 'range', 45],
  ['pullUps', 120, 11, 'previous', 12],
])('%s of %p after %p is flagged for %p with the fix %p', (key, value, previous, reason, fix) => {
  expect(findLook(key, value, previous)).toMatchObject({ reason, suggestedValue: fix });
});

test.each([
  ['goals', 4, 1],
  ['goals', 40, 1],
  ['cards', 0, 1],
  ['checkout', 120, 4],
  ['strokes', 104, 82],
  ['freestyle', 26.1, 41],
])('in a game, %s of %p after %p is ordinary', (key, value, previousValue) => {
  expect(findLook(key, value, previousValue, { isGame: true })).toBeUndefined();
});

test('4 pull-ups after 1 are ordinary', () => {
  expect(findLook('pullUps', 4, 1)).toBeUndefined();
});

test.each([
  ['a missing decimal point is flagged', [3.1, 3.3, 34, 3.2, 3.5], [34]],
  ['a misplaced decimal point is flagged', [3.1, 3.3, 0.34, 3.2, 3.5], [0.34]],
  ['a wide spread is ordinary', [2, 4, 6, 9, 20], []],
  ['four values are too few to compare', [3.1, 3.3, 34, 3.2], []],
])('among first results, %s', (_description, values, expectedValues) => {
  expect(findFlaggedValues(createFirstResults(values))).toEqual(expectedValues);
});

test.each([
  ['definition', { definition: DEFINITIONS.pullUps }],
  ['group', { groupKey: '2026-09-21' }],
])('a median covers one %s', (_name, properties) => {
  const entries = [...createFirstResults([3, 3, 3, 3, 3]), ...createFirstResults([50], properties)];
  expect(findFlaggedValues(entries)).toEqual([]);
});

test("a player's previous value takes precedence over the median", () => {
  const entries = [
    ...createFirstResults([3, 3, 3, 3, 3]),
    ...createFirstResults([25], { previousValue: 24 }),
  ];
  expect(findFlaggedValues(entries)).toEqual([]);
});

test('the description has the value in words, the reason and the fix', () => {
  expect(describeSecondLook(findLook('mile', 630 * 60, null))).toBe(
    'This reads as 10 hours 30 minutes. It’s rarely over 25 minutes. Did you mean 6:30?',
  );
});

describe('after a 9-hole round of 46 was kept', () => {
  test('a similar round needs no second look', () => {
    expect(findLook('strokes', 51, 46, { isGame: true })).toBeUndefined();
  });

  test('a round of 5 still gets one', () => {
    expect(findLook('strokes', 5, 46, { isGame: true }).reason).toBe('range');
  });
});
