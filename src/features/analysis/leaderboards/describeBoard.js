export const NO_SCORING_STAT_TEXT =
  'No scoring likelihood: none of this league’s stats counts as scoring.';

/** "hits + 2 × triples − errors" */
function formatTerms(terms, stats) {
  return terms
    .map(({ statId, weight }, index) => {
      const operator = weight < 0 ? '− ' : '+ ';
      const factor = Math.abs(weight) === 1 ? '' : `${Math.abs(weight)} × `;
      const name = stats.find(stat => stat.id === statId).name.toLowerCase();
      return `${index === 0 && weight > 0 ? '' : operator}${factor}${name}`;
    })
    .join(' ');
}

function formatOperand(terms, stats) {
  const text = formatTerms(terms, stats);
  return terms.length === 1 && terms[0].weight === 1 ? text : `(${text})`;
}

/** "6 × runs conceded ÷ balls bowled" */
function formatRateFormula({ addends, multiplier, numeratorTerms, denominatorTerms }, stats) {
  if (addends.length > 0) {
    return addends.map(addend => addend.name.toLowerCase()).join(' + ');
  }
  const factor = multiplier === 1 ? '' : `${multiplier} × `;
  return `${factor}${formatOperand(numeratorTerms, stats)} ÷ ${formatOperand(denominatorTerms, stats)}`;
}

/** Returns how a board's value is computed from other stats of `league`, or null if it is not. */
export function describeFormula({ stat, rate }, { stats, derivedStats }) {
  if (rate) {
    return `${rate.code} = ${formatRateFormula(rate, stats)}`;
  }
  if (stat.isDifference) {
    return `${stat.name} = ${formatTerms(stat.terms, stats)}`;
  }
  const derived = derivedStats.find(({ statId }) => statId === stat.id);
  return derived ? `Where blank, ${stat.code} = ${formatTerms(derived.terms, stats)}` : null;
}
