import { findProportionErrors } from '../../../src/features/games/editor/findProportionErrors';
import { getCellKey } from '../../../src/utils/gridTexts';

const PLAYER_ID = 7;
const [HITS, AT_BATS, WALKS] = [1, 2, 3];
const ENABLED_STATS = [
  { id: HITS, name: 'Hits' },
  { id: AT_BATS, name: 'At bats' },
  { id: WALKS, name: 'Walks' },
];
const AVERAGE = { isProportion: true, numeratorStatIds: [HITS], denominatorStatIds: [AT_BATS] };
const ON_BASE = {
  isProportion: true,
  numeratorStatIds: [WALKS, HITS],
  denominatorStatIds: [WALKS, AT_BATS],
};
const EXPECTED_ERRORS = { [getCellKey(PLAYER_ID, HITS)]: 'Hits can’t be more than At bats' };

function findErrors(rate, textsByStatId) {
  const texts = Object.fromEntries(
    Object.entries(textsByStatId).map(([statId, text]) => [getCellKey(PLAYER_ID, statId), text]),
  );
  return findProportionErrors(texts, [PLAYER_ID], { rates: [rate], enabledStats: ENABLED_STATS });
}

test('more successes than attempts marks the successes', () => {
  expect(findErrors(AVERAGE, { [HITS]: '1', [AT_BATS]: '0' })).toEqual(EXPECTED_ERRORS);
});

test('as many successes as attempts is valid', () => {
  expect(findErrors(AVERAGE, { [HITS]: '3', [AT_BATS]: '3' })).toEqual({});
});

test('successes without recorded attempts are valid', () => {
  expect(findErrors(AVERAGE, { [HITS]: '3' })).toEqual({});
});

test('a rate that is not a proportion can exceed 1', () => {
  const rate = { ...AVERAGE, isProportion: false };

  expect(findErrors(rate, { [HITS]: '4', [AT_BATS]: '1' })).toEqual({});
});

test('a stat on both sides of the rate is not blamed', () => {
  const texts = { [HITS]: '2', [AT_BATS]: '1', [WALKS]: '1' };

  expect(findErrors(ON_BASE, texts)).toEqual(EXPECTED_ERRORS);
});
