import { formatCount } from '../../../utils/text';
import { formatEstimate, formatPoints } from '../intervalFormatting';
import { MINIMUM_MEANINGFUL_GAME_COUNT } from '../warnings';

function describeRates({ name, gameCountWith, gameCountWithout, winRateWith, winRateWithout }) {
  const withText = `The team’s win rate is ${formatEstimate(winRateWith)} in ${formatCount(gameCountWith, 'game')} with ${name}`;
  return gameCountWithout === 0
    ? `${withText}, who has not missed a game.`
    : `${withText}, and ${formatEstimate(winRateWithout)} in ${formatCount(gameCountWithout, 'game')} without.`;
}

function describeEvidence({ difference, isSignificant }) {
  if (difference === null) {
    return `A comparison needs at least ${MINIMUM_MEANINGFUL_GAME_COUNT} games with and ${MINIMUM_MEANINGFUL_GAME_COUNT} without.`;
  }
  if (isSignificant) {
    return 'That gap is unlikely to be chance, but it does not show what caused it.';
  }
  return formatPoints(difference.estimate) === '0'
    ? 'So far the results are the same either way.'
    : 'That gap could be chance.';
}

/** Explains one impact row in two sentences. */
export function describeImpact(row) {
  return `${describeRates(row)} ${describeEvidence(row)}`;
}

/** Says what, if anything, the impact rows of a league support. */
export function summarizeImpact(rows) {
  const significantCount = rows.filter(row => row.isSignificant).length;
  if (significantCount > 0) {
    const verb = significantCount === 1 ? 'stands' : 'stand';
    return `${formatCount(significantCount, 'player')} ${verb} out. Any other difference could be chance.`;
  }
  return rows.some(row => row.difference !== null)
    ? 'Nobody stands out yet: these differences could be chance.'
    : `Too early to compare. It takes ${MINIMUM_MEANINGFUL_GAME_COUNT} games with a player and ${MINIMUM_MEANINGFUL_GAME_COUNT} without.`;
}
