import fc from 'fast-check';
import { assignRanks } from '../../src/statistics/ranking';

function rankDescending(values) {
  const items = values.map((value, inputIndex) => ({ value, inputIndex }));
  return assignRanks(items, (left, right) => right.value - left.value);
}

test('tied items share a rank and the next rank is skipped', () => {
  expect(rankDescending([5, 9, 5, 1]).map(item => item.rank)).toEqual([1, 2, 2, 4]);
});

test('tied items keep their input order', () => {
  expect(rankDescending([5, 9, 5]).map(item => item.inputIndex)).toEqual([1, 0, 2]);
});

test('a rank is one more than the number of better items', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), values =>
      rankDescending(values).every(
        item => item.rank === values.filter(value => value > item.value).length + 1,
      ),
    ),
  );
});
