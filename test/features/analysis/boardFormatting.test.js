import { formatPoints } from '../../../src/features/analysis/intervalFormatting';
import { formatRate } from '../../../src/features/analysis/leaderboards/boardFormatting';

test.each([
  [0.4789, 'percent', '47.9%'],
  [0.3125, 'average3', '.313'],
  [23 / 80, 'average3', '.288'],
  [-0.125, 'average3', '−.125'],
  [1.25, 'average3', '1.250'],
  [6, 'decimal2', '6.00'],
  [null, 'percent', '–'],
])('the rate %p in the format %s is %s', (value, format, expectedText) => {
  expect(formatRate(value, { format })).toBe(expectedText);
});

test.each([
  [0.345, '+35'],
  [-0.02, '−2'],
  [-0.004, '0'],
])('the difference %p is %s points', (difference, expectedText) => {
  expect(formatPoints(difference)).toBe(expectedText);
});
