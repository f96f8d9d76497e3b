import fc from 'fast-check';
import { computePercentileScore } from '../../src/statistics/percentileScore';

const HIGHER_MEMBER = { higherIsBetter: true, isMember: true };
const LOWER_MEMBER = { higherIsBetter: false, isMember: true };
const HIGHER_NON_MEMBER = { higherIsBetter: true, isMember: false };
const LOWER_NON_MEMBER = { higherIsBetter: false, isMember: false };

const valueArbitrary = fc.integer({ min: 0, max: 40 }).map(integer => integer / 8);
const valuesArbitrary = fc.array(valueArbitrary, { minLength: 1, maxLength: 30 });

function scoreMembers(values, options) {
  return values.map(value => computePercentileScore(value, values, options));
}

describe('with 3 or more values', () => {
  test('five sprinters score from 10 for the fastest to 0 for the slowest', () => {
    expect(scoreMembers([3, 3.1, 3.2, 3.3, 3.4], LOWER_MEMBER)).toEqual([10, 7.5, 5, 2.5, 0]);
  });

  test('equal values all score 5', () => {
    expect(scoreMembers([7, 7, 7, 7, 7], HIGHER_MEMBER)).toEqual([5, 5, 5, 5, 5]);
  });

  test('a tie counts as half', () => {
    expect(scoreMembers([1, 2, 2], HIGHER_MEMBER)).toEqual([0, 7.5, 7.5]);
  });

  test('a non-member is compared with every value', () => {
    expect(computePercentileScore(2, [1, 2, 3, 4], HIGHER_NON_MEMBER)).toBe(3.8);
  });

  test('5.75 rounds up to 5.8', () => {
    const values = Array.from({ length: 41 }, (_, index) => index);
    expect(computePercentileScore(23, values, HIGHER_MEMBER)).toBe(5.8);
  });
});

describe('with fewer than 3 values', () => {
  test.each([
    [10, 0],
    [12.5, 2.5],
    [20, 10],
    [5, 0],
    [25, 10],
  ])('%s between 10 and 20 scores %s', (value, expectedScore) => {
    expect(computePercentileScore(value, [10, 20], HIGHER_NON_MEMBER)).toBe(expectedScore);
  });

  test('the scale is inverted when lower is better', () => {
    expect(computePercentileScore(12.5, [10, 20], LOWER_NON_MEMBER)).toBe(7.5);
  });

  test('a half rounds up despite floating-point error', () => {
    expect(computePercentileScore(4.35, [4.3, 4.7], HIGHER_NON_MEMBER)).toBe(1.3);
  });

  test.each([
    [9, 10],
    [10, 5],
    [11, 0],
  ])('a time of %s against a single time of 10 scores %s', (value, expectedScore) => {
    expect(computePercentileScore(value, [10], LOWER_NON_MEMBER)).toBe(expectedScore);
  });

  test('there is no score without a value', () => {
    expect(computePercentileScore(10, [], HIGHER_NON_MEMBER)).toBeNull();
  });
});

test('a score is always between 0 and 10', () => {
  fc.assert(
    fc.property(valueArbitrary, valuesArbitrary, (value, values) => {
      const score = computePercentileScore(value, values, HIGHER_NON_MEMBER);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(10);
    }),
  );
});

test('a better member never scores lower', () => {
  fc.assert(
    fc.property(valuesArbitrary, values => {
      const scores = scoreMembers(values.toSorted(compareNumbers), HIGHER_MEMBER);
      expect(scores).toEqual(scores.toSorted(compareNumbers));
    }),
  );
});

test('mirroring the values and the direction keeps every score', () => {
  fc.assert(
    fc.property(valuesArbitrary, values => {
      const mirroredValues = values.map(value => 100 - value);
      expect(scoreMembers(mirroredValues, LOWER_MEMBER)).toEqual(
        scoreMembers(values, HIGHER_MEMBER),
      );
    }),
  );
});

function compareNumbers(left, right) {
  return left - right;
}
