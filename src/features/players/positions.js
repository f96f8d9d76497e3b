import { groupBy } from '../../utils/collections';
import { cleanName, normalizeName } from '../../utils/text';

const POSITION_SEPARATOR_PATTERN = /[,;]/;

/** Removes the positions that repeat an earlier one, ignoring letter case. */
export function listDistinctPositions(positions) {
  const spellingsByKey = groupBy(new Set(positions), normalizeName);
  return [...spellingsByKey.values()].map(spellings => spellings[0]);
}

/** Returns `positions` followed by the new ones among the comma-separated `positionText`. */
export function addTypedPositions(positions, positionText) {
  const typedPositions = positionText
    .split(POSITION_SEPARATOR_PATTERN)
    .map(cleanName)
    .filter(Boolean);
  return listDistinctPositions([...positions, ...typedPositions]);
}

export function formatPositions(player) {
  return player.positions.join(', ');
}
