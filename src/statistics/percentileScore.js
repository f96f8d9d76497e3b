export const MAX_RADAR_SCORE = 10;

/** A population with fewer values is scored linearly instead of by percentile rank. */
export const MIN_PERCENTILE_VALUE_COUNT = 3;

/** Scales a fraction to 0–10, rounded half up to 0.1. Integer operands keep the halves exact. */
function scaleToScore(numerator, denominator) {
  return Math.round((numerator * MAX_RADAR_SCORE * 10) / denominator) / 10;
}

function convertToThousandths(value) {
  return Math.round(value * 1000);
}

function computeLinearScore(value, populationValues, higherIsBetter) {
  const minimum = Math.min(...populationValues);
  const maximum = Math.max(...populationValues);
  const range = convertToThousandths(maximum - minimum);
  const marginOverWorst = convertToThousandths(higherIsBetter ? value - minimum : maximum - value);
  if (range === 0) {
    return scaleToScore(Math.sign(marginOverWorst) + 1, 2);
  }
  return scaleToScore(Math.min(Math.max(marginOverWorst, 0), range), range);
}

/**
 * Compares `value` with the other values of a population. When `isMember` is true,
 * `populationValues` contains `value`, and that one occurrence is not counted.
 */
export function countOutcomes(value, populationValues, { higherIsBetter, isMember }) {
  let lowerCount = 0;
  let higherCount = 0;
  for (const populationValue of populationValues) {
    if (populationValue < value) {
      lowerCount += 1;
    } else if (populationValue > value) {
      higherCount += 1;
    }
  }
  const otherCount = populationValues.length - (isMember ? 1 : 0);
  return {
    otherCount,
    betterCount: higherIsBetter ? higherCount : lowerCount,
    worseCount: higherIsBetter ? lowerCount : higherCount,
    tiedCount: otherCount - lowerCount - higherCount,
  };
}

/**
 * Returns the 0–10 radar score of `value`, or null when `populationValues` is empty.
 *
 * With 3 or more values it is the percentile rank among the other values, where a tie counts as
 * half: five distinct values score 10, 7.5, 5, 2.5 and 0. With 1 or 2 values it is linear between
 * the minimum and the maximum, and when those are equal it is 0, 5 or 10.
 */
export function computePercentileScore(value, populationValues, { higherIsBetter, isMember }) {
  if (populationValues.length === 0) {
    return null;
  }
  if (populationValues.length < MIN_PERCENTILE_VALUE_COUNT) {
    return computeLinearScore(value, populationValues, higherIsBetter);
  }
  const { otherCount, worseCount, tiedCount } = countOutcomes(value, populationValues, {
    higherIsBetter,
    isMember,
  });
  return scaleToScore(2 * worseCount + tiedCount, 2 * otherCount);
}
