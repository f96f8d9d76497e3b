export function isBetter(value, otherValue, type) {
  return type.higherIsBetter ? value > otherValue : value < otherValue;
}

/** Returns the earliest of the best results. `results` must be non-empty and chronological. */
function findBestResult(results, type) {
  return results.reduce((best, result) =>
    isBetter(result.value, best.value, type) ? result : best,
  );
}

/**
 * Summarizes the non-empty, chronological `results` of one player and type. `isNewBest` is true
 * when the latest result is strictly better than every earlier one.
 */
export function summarizeResults(results, type) {
  const best = findBestResult(results, type);
  const latest = results.at(-1);
  return {
    typeId: type.id,
    type,
    value: best.value,
    date: best.date,
    resultId: best.id,
    isNewBest: results.length > 1 && best === latest,
    results,
  };
}
