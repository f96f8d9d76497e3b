const MIN_KEY_STAT_COUNT = 3;

function listTermStatIds(terms) {
  return terms.map(term => term.statId);
}

/** Returns the stats that are only the attempts of a proportion, such as shots. */
function listAttemptStatIds({ rates }) {
  return rates
    .filter(rate => rate.isProportion)
    .flatMap(({ numeratorTerms, denominatorTerms }) =>
      listTermStatIds(denominatorTerms).filter(id => !listTermStatIds(numeratorTerms).includes(id)),
    );
}

/**
 * Returns the league's enabled stats that measure an achievement. This excludes workloads,
 * attempts, counts in which fewer is better, and the inputs of plus-minus.
 */
export function listCreditStats(league) {
  const excludedIds = [
    ...listAttemptStatIds(league),
    ...league.differences.flatMap(({ terms }) => listTermStatIds(terms)),
  ];
  return league.enabledStats.filter(
    stat =>
      !stat.isWorkload &&
      (stat.higherIsBetter || stat.valueType !== 'count') &&
      (stat.isScoring || !excludedIds.includes(stat.id)),
  );
}

/**
 * Picks up to `maxCount` of `stats`, in their order: the scoring stats, the events that rank by best
 * and the first stat of each role, then others until there are three.
 */
export function pickKeyStats(stats, maxCount) {
  const isFirstOfRole = stat => stats.find(({ roleKey }) => roleKey === stat.roleKey) === stat;
  const primaryStats = stats.filter(
    stat => stat.isScoring || stat.ranksByBest || isFirstOfRole(stat),
  );
  const count = Math.min(Math.max(primaryStats.length, MIN_KEY_STAT_COUNT), maxCount);
  const pickedStats = [...new Set([...primaryStats, ...stats])].slice(0, count);
  return stats.filter(stat => pickedStats.includes(stat));
}
