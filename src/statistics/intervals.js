import { studentt } from 'jstat';
import { probit } from 'simple-statistics';

const Z_95 = 1.96;
const SIGNIFICANCE_LEVEL = 0.05;

/**
 * Returns `{estimate, lower, upper}`, the proportion and its Wilson score interval, or null when
 * `trialCount` is 0. `successCount` may be fractional.
 */
export function computeWilsonInterval({ successCount, trialCount }, zScore = Z_95) {
  if (trialCount === 0) {
    return null;
  }
  const estimate = successCount / trialCount;
  const adjustment = (zScore * zScore) / trialCount;
  const center = (estimate + adjustment / 2) / (1 + adjustment);
  const margin =
    (zScore * Math.sqrt((estimate * (1 - estimate) + adjustment / 4) / trialCount)) /
    (1 + adjustment);
  // At an estimate of 0 or 1, floating-point error would move the bound off the estimate.
  return {
    estimate,
    lower: estimate === 0 ? 0 : center - margin,
    upper: estimate === 1 ? 1 : center + margin,
  };
}

/**
 * Returns `{estimate, lower, upper}` for the first proportion minus the second, by method 10 of
 * Newcombe (1998), without continuity correction. Both samples need a positive `trialCount`.
 */
export function computeNewcombeInterval(firstSample, secondSample, zScore = Z_95) {
  const first = computeWilsonInterval(firstSample, zScore);
  const second = computeWilsonInterval(secondSample, zScore);
  const estimate = first.estimate - second.estimate;
  return {
    estimate,
    lower: estimate - Math.hypot(first.estimate - first.lower, second.upper - second.estimate),
    upper: estimate + Math.hypot(first.upper - first.estimate, second.estimate - second.lower),
  };
}

/** Returns the two-sided z-score of confidence level 1 − 0.05 ÷ `comparisonCount`. */
export function computeBonferroniZScore(comparisonCount) {
  return probit(1 - SIGNIFICANCE_LEVEL / comparisonCount / 2);
}

/** Returns the quantile of Student's t distribution that bounds a two-sided 95% interval. */
export function computeTQuantile(degreesOfFreedom) {
  return studentt.inv(1 - SIGNIFICANCE_LEVEL / 2, degreesOfFreedom);
}

export function excludesZero(interval) {
  return interval.lower > 0 || interval.upper < 0;
}
