import { groupBy } from '../../utils/collections';
import { normalizeName } from '../../utils/text';

/** Removes the positions that repeat an earlier one, ignoring letter case. */
export function listDistinctPositions(positions) {
  const spellingsByKey = groupBy(new Set(positions), normalizeName);
  return [...spellingsByKey.values()].map(spellings => spellings[0]);
}

export function formatPositions(player) {
  return player.positions.join(', ');
}
