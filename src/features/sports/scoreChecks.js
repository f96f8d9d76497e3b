import { formatNumber } from '../../utils/numberFormatting';
import { joinNames } from '../../utils/text';
import { sumTerms, addDerivedValues } from './lineValues';

function findScoreViolation({ field, scoreLabel, score, terms }, league, lines) {
  const total = lines.reduce((sum, line) => sum + (sumTerms(terms, line) ?? 0), 0);
  if (typeof score !== 'number' || total <= score) {
    return [];
  }
  const stats = league.stats.filter(
    stat => terms.some(term => term.statId === stat.id) && lines.some(line => line[stat.id] > 0),
  );
  const namesText = joinNames(
    stats.map(stat => `${stat.name.toLowerCase()}${stat.isEnabled ? '' : ' (hidden)'}`),
  );
  return [
    {
      field,
      statIds: stats.map(stat => stat.id),
      message: `The players’ ${namesText} make ${formatNumber(total)}, more than ${scoreLabel} of ${score}`,
    },
  ];
}

/** Returns the `terms` whose sum over a game's lines cannot exceed the game's `field`. */
export function listScoreLimits(league) {
  const scoredTerms = league.stats
    .filter(stat => stat.pointValue > 0)
    .map(stat => ({ statId: stat.id, weight: stat.pointValue }));
  const concededTerms = league.concededStatId ? [{ statId: league.concededStatId, weight: 1 }] : [];
  return [
    { field: 'ourScore', scoreLabel: 'our score', terms: scoredTerms },
    { field: 'theirScore', scoreLabel: 'their score', terms: concededTerms },
  ];
}

/**
 * Returns `{field, statIds, message}` when the `lines` of a game account for more than its
 * `ourScore`, or concede more than its `theirScore`. A blank score is not checked.
 */
export function findScoreViolations(league, lines, game) {
  const completeLines = lines.map(line => addDerivedValues(league, line));
  return listScoreLimits(league).flatMap(limit =>
    findScoreViolation({ ...limit, score: game[limit.field] }, league, completeLines),
  );
}
