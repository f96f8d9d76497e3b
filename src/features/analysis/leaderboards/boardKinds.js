/** The kind of a board decides which games its average covers, who has a rank, and by what. */
export const BoardKind = {
  // Averaged over the games attended. A player with only blanks ranks with the zeros.
  COUNT: 'count',
  // A lower-is-better count in a role, averaged over the games in the role.
  ROLE_COUNT: 'roleCount',
  // A measurement or duration, averaged over the games recorded.
  MEASUREMENT: 'measurement',
  // Ranked by the best single value.
  BEST: 'best',
  // A plus-minus, ranked by its total, which can be negative.
  DIFFERENCE: 'difference',
  RATE: 'rate',
};

export function getStatBoardKind(stat) {
  if (stat.isDifference) {
    return BoardKind.DIFFERENCE;
  }
  if (stat.ranksByBest) {
    return BoardKind.BEST;
  }
  if (stat.valueType !== 'count') {
    return BoardKind.MEASUREMENT;
  }
  return stat.roleKey !== null && !stat.higherIsBetter ? BoardKind.ROLE_COUNT : BoardKind.COUNT;
}

/** The best value takes the place of the total where adding the values means nothing. */
export function hasBestColumn(stat) {
  return stat.ranksByBest || !stat.hasTotal;
}

/** True for a count such as cards, which the players who never had one lead. */
export function isFaultCount(stat) {
  return getStatBoardKind(stat) === BoardKind.COUNT && !stat.higherIsBetter;
}

/** Returns the league's `differences` with the fields of a stat. They have no id. */
export function listDifferenceStats(league) {
  return league.differences.map(difference => ({
    ...difference,
    isDifference: true,
    valueType: 'count',
    notation: null,
    higherIsBetter: true,
    hasTotal: true,
    roleKey: null,
  }));
}

function listRateTerms({ addends, numeratorTerms, denominatorTerms }) {
  return [...addends.flatMap(listRateTerms), ...numeratorTerms, ...denominatorTerms];
}

/** Returns the ids of the stats from which a board's value comes, its main one first. */
export function listBoardStatIds({ stat, rate }) {
  const terms = rate ? listRateTerms(rate) : (stat.terms ?? [{ statId: stat.id }]);
  return terms.map(term => term.statId);
}
