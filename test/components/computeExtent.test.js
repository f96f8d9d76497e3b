import { computeExtent } from '../../src/components/charts/createScale';

test.each([
  ['a wide range is unchanged', [40, 60], 5, [40, 60]],
  ['a narrow range is widened evenly', [50, 52], 10, [46, 56]],
  ['a range near zero is not widened below it', [1, 2], 10, [0, 10]],
  ['a negative range is not widened above zero', [-2, -1], 10, [-10, -0]],
])('%s', (_name, values, minSpan, expected) => {
  expect(computeExtent(values, minSpan, 0)).toEqual(expected);
});
