import { formatAdjustedBounds } from '../../../src/features/analysis/impact/adjustedFormatting';

test.each([
  [{ lower: -0.31, upper: 1.26 }, 'goals', '−0.3 to +1.3'],
  [{ lower: 0.03, upper: 1.26 }, 'goals', '+0.03 to +1.3'],
  [{ lower: -0.2, upper: -0.004 }, null, '−20 to −0.4'],
])('the bounds %j in %s show their side of zero', (interval, scoreUnit, expected) => {
  expect(formatAdjustedBounds(interval, scoreUnit)).toBe(expected);
});
