import fc from 'fast-check';
import {
  computeBonferroniZScore,
  computeNewcombeInterval,
  computeTQuantile,
  computeWilsonInterval,
} from '../../src/statistics/intervals';

const sampleArbitrary = fc
  .integer({ min: 1, max: 500 })
  .chain(trialCount =>
    fc
      .integer({ min: 0, max: trialCount * 2 })
      .map(halfSuccessCount => ({ successCount: halfSuccessCount / 2, trialCount })),
  );

describe('computeWilsonInterval', () => {
  test('matches the bounds of statsmodels for 14 successes in 22 trials', () => {
    expect(computeWilsonInterval({ successCount: 14, trialCount: 22 })).toEqual({
      estimate: 14 / 22,
      lower: expect.closeTo(0.42951349, 7),
      upper: expect.closeTo(0.80267027, 7),
    });
  });

  test('returns null without trials', () => {
    expect(computeWilsonInterval({ successCount: 0, trialCount: 0 })).toBeNull();
  });

  test('contains the estimate and stays within 0 to 1', () => {
    fc.assert(
      fc.property(sampleArbitrary, sample => {
        const { estimate, lower, upper } = computeWilsonInterval(sample);
        return lower >= 0 && lower <= estimate && estimate <= upper && upper <= 1;
      }),
    );
  });
});

describe('computeNewcombeInterval', () => {
  // The examples of Newcombe (1998), Statistics in Medicine 17:873–890, method 10.
  const UNROUNDED_Z_95 = 1.959964;
  test.each([
    [56, 70, 48, 80, 0.0524, 0.3339],
    [9, 10, 3, 10, 0.1705, 0.809],
    [6, 7, 2, 7, 0.0582, 0.8062],
    [5, 56, 0, 29, -0.0381, 0.1926],
    [0, 10, 0, 20, -0.1611, 0.2775],
    [10, 10, 0, 20, 0.6791, 1],
  ])(
    '%d/%d minus %d/%d is between %d and %d',
    (firstSuccessCount, firstTrialCount, secondSuccessCount, secondTrialCount, lower, upper) => {
      const interval = computeNewcombeInterval(
        { successCount: firstSuccessCount, trialCount: firstTrialCount },
        { successCount: secondSuccessCount, trialCount: secondTrialCount },
        UNROUNDED_Z_95,
      );

      expect(interval).toMatchObject({
        lower: expect.closeTo(lower, 4),
        upper: expect.closeTo(upper, 4),
      });
    },
  );

  test('is negated when the samples are swapped', () => {
    fc.assert(
      fc.property(sampleArbitrary, sampleArbitrary, (first, second) => {
        expect(computeNewcombeInterval(first, second).lower).toBeCloseTo(
          -computeNewcombeInterval(second, first).upper,
          12,
        );
      }),
    );
  });
});

describe('computeBonferroniZScore', () => {
  test.each([
    [1, 1.96],
    [10, 2.807],
  ])('for %d comparisons is %d', (comparisonCount, expectedZScore) => {
    expect(computeBonferroniZScore(comparisonCount)).toBeCloseTo(expectedZScore, 3);
  });
});

test.each([
  [1, 12.706],
  [4, 2.776],
  [30, 2.042],
])('the t quantile for %i degrees of freedom is the tabulated %f', (degreesOfFreedom, expected) => {
  expect(computeTQuantile(degreesOfFreedom)).toBeCloseTo(expected, 3);
});
