import { mean, sampleStandardDeviation, sumNthPowerDeviations } from 'simple-statistics';
import { computeTQuantile } from './intervals';

export const MIN_CHANGE_COUNT = 5;
const MIN_DEGREES_OF_FREEDOM = 8;

/** Returns `{estimate, lower, upper}`, the mean and its 95% t interval, or null for too few. */
export function computeMeanChange(changes) {
  if (changes.length < MIN_CHANGE_COUNT) {
    return null;
  }
  const estimate = mean(changes);
  const standardError = sampleStandardDeviation(changes) / Math.sqrt(changes.length);
  const margin = computeTQuantile(changes.length - 1) * standardError;
  return { estimate, lower: estimate - margin, upper: estimate + margin };
}

/**
 * Returns the size that the difference of two measurements exceeds by chance 5% of the time, or
 * null with too few degrees of freedom. Each of `samples` holds repeated measurements of one
 * quantity; their pooled standard deviation is the typical error.
 */
export function computeNoiseThreshold(samples) {
  let degreesOfFreedom = 0;
  let sumOfSquares = 0;
  for (const sample of samples) {
    degreesOfFreedom += sample.length - 1;
    sumOfSquares += sumNthPowerDeviations(sample, 2);
  }
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) {
    return null;
  }
  const typicalError = Math.sqrt(sumOfSquares / degreesOfFreedom);
  return computeTQuantile(degreesOfFreedom) * Math.SQRT2 * typicalError;
}
