import fc from 'fast-check';
import { countDecimals, formatNumber, formatPercent } from '../../src/utils/numberFormatting';
import { roundHalfUp } from '../../src/utils/rounding';

test('a record of 11–8–1 is 58%', () => {
  expect(formatPercent((11 + 1 / 2) / 20)).toBe('58%');
});

test.each([
  [23 / 80, 3, '0.288'],
  [1.005, 2, '1.01'],
  [0.575 - 0.5, 2, '0.08'],
  [-0.125, 2, '-0.13'],
  [-0.001, 2, '0.00'],
  [0.1 + 0.2, undefined, '0.3'],
])('%p with %p decimals is %p', (value, decimalCount, expectedText) => {
  expect(formatNumber(value, decimalCount)).toBe(expectedText);
});

test('a quotient rounds as it does in integer arithmetic', () => {
  const denominators = fc.constantFrom(3, 7, 16, 40, 80, 200, 400, 2000);
  fc.assert(
    fc.property(fc.nat(1e6), denominators, (numerator, denominator) => {
      const expectedThousandths = Math.floor((numerator * 2000 + denominator) / (2 * denominator));
      expect(roundHalfUp(numerator / denominator, 3)).toBe(expectedThousandths / 1000);
    }),
    { numRuns: 5000 },
  );
});

test('a column takes the decimals of its most precise value', () => {
  expect(countDecimals([3, null, 3.05, 3.1])).toBe(2);
});
