import { formatCount, joinNames } from '../../../utils/text';
import { getStoredName } from '../../sports/statRows';

export const NO_SCORING_STAT_TEXT =
  'No scoring likelihood: none of this league’s stats counts as scoring.';

/** "hits + 2 × triples − errors" */
function formatTerms(terms, stats) {
  return terms
    .map(({ statId, weight }, index) => {
      const operator = weight < 0 ? '− ' : '+ ';
      const factor = Math.abs(weight) === 1 ? '' : `${Math.abs(weight)} × `;
      const name = getStoredName(stats.find(stat => stat.id === statId)).toLowerCase();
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

/** Says which games `board` leaves out because a stat was not tracked yet, or returns null. */
export function describeUntrackedGames({ untrackedGames }) {
  if (untrackedGames === null) {
    return null;
  }
  const namesText = joinNames(untrackedGames.statNames).toLowerCase();
  const gamesText = formatCount(untrackedGames.gameIds.length, 'game');
  return `Leaves out ${gamesText} from before you tracked ${namesText}.`;
}

/** The same, followed by how to include those games. */
export function explainUntrackedGames(board) {
  const text = describeUntrackedGames(board);
  return (
    text &&
    `${text} To cover the whole season, fill in the blanks from the first game on, with 0 for none.`
  );
}
