import { roundValue } from '../../utils/numberParsing';

// A line holds one player's values in one game, by stat id. A blank is null or absent.

export function hasValue(line, statId) {
  return typeof line[statId] === 'number';
}

/** Returns the weighted sum of `terms`, or null when all of them are blank. */
export function sumTerms(terms, line) {
  if (!terms.some(term => hasValue(line, term.statId))) {
    return null;
  }
  return roundValue(
    terms.reduce((sum, { statId, weight }) => sum + weight * (line[statId] ?? 0), 0),
  );
}

/** Returns, by stat id, the value of each derived stat that is blank in `line` and has an input. */
export function computeDerivedValues({ derivedStats }, line) {
  return Object.fromEntries(
    derivedStats
      .filter(({ statId }) => !hasValue(line, statId))
      .map(({ statId, terms }) => [statId, sumTerms(terms, line)])
      .filter(([, value]) => value !== null),
  );
}

export function addDerivedValues(league, line) {
  return { ...line, ...computeDerivedValues(league, line) };
}

/** Raises each counted whole to the sum of its parts, so that a goal is also a shot. */
export function raiseWholes(league, line) {
  const isCount = statId =>
    league.stats.some(stat => stat.id === statId && stat.valueType === 'count');
  const unmetConstraint = league.constraints.find(
    ({ parts, wholeStatId }) =>
      isCount(wholeStatId) && sumTerms(parts, line) > (line[wholeStatId] ?? 0),
  );
  if (!unmetConstraint) {
    return line;
  }
  const { parts, wholeStatId } = unmetConstraint;
  return raiseWholes(league, { ...line, [wholeStatId]: sumTerms(parts, line) });
}

/** Returns `line` with the `effects` of a play added. A derived stat that is blank stays blank. */
export function applyEffects({ derivedStats }, line, effects) {
  const isComputed = statId =>
    !hasValue(line, statId) && derivedStats.some(stat => stat.statId === statId);
  const entries = effects
    .filter(({ statId }) => !isComputed(statId))
    .map(({ statId, amount }) => [statId, roundValue((line[statId] ?? 0) + amount)]);
  return { ...line, ...Object.fromEntries(entries) };
}
