import { cleanName, listDistinctNames } from '../../utils/text';

const POSITION_SEPARATOR_PATTERN = /[,;]/;

/** Returns `positions` followed by the new ones among the comma-separated `positionText`. */
export function addTypedPositions(positions, positionText) {
  const typedPositions = positionText
    .split(POSITION_SEPARATOR_PATTERN)
    .map(cleanName)
    .filter(Boolean);
  return listDistinctNames([...positions, ...typedPositions]);
}

export function formatPositions(player) {
  return player.positions.join(', ');
}
