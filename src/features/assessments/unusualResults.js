import { median } from 'simple-statistics';
import { groupBy } from '../../utils/collections';

const MAX_RATIO_TO_LATEST = 2;
// Wide enough for a mixed squad, and narrow enough to detect a missing decimal point.
const MAX_RATIO_TO_MEDIAN = 5;
const MIN_MEDIAN_VALUE_COUNT = 5;

function exceedsRatio(value, referenceValue, maxRatio) {
  return value < referenceValue / maxRatio || value > referenceValue * maxRatio;
}

/** Returns a Map from type id to the median of its non-zero values, or null if those are too few. */
function computeMedians(results) {
  const resultsByTypeId = groupBy(results, result => result.typeId);
  return new Map(
    [...resultsByTypeId].map(([typeId, typeResults]) => {
      const values = typeResults.map(result => result.value).filter(value => value > 0);
      return [typeId, values.length >= MIN_MEDIAN_VALUE_COUNT ? median(values) : null];
    }),
  );
}

function isUnusual({ value, latestValue, medianValue }) {
  if (latestValue !== null) {
    return exceedsRatio(value, latestValue, MAX_RATIO_TO_LATEST);
  }
  return medianValue !== null && value > 0 && exceedsRatio(value, medianValue, MAX_RATIO_TO_MEDIAN);
}

/**
 * Returns the `results` of a batch that are probably mistyped: far from the player's `latestValue`
 * or, when that is null, far from the batch's `medianValue` for the type, which is added to each.
 */
export function findUnusualResults(results) {
  const medianByTypeId = computeMedians(results);
  return results
    .map(result => ({ ...result, medianValue: medianByTypeId.get(result.typeId) }))
    .filter(isUnusual);
}
