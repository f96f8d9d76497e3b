import { shallowEqual } from 'react-redux';
import { buildLines } from './gameLines';
import { completeOutcome } from './gameOutcome';
import { pickGameFields } from './gameSnapshot';

function getFields(game) {
  return { ...pickGameFields(game), ...completeOutcome(game) };
}

/** Returns whether two games have the same fields, attendees and values. */
export function areGamesEqual(left, right) {
  const leftLines = buildLines(left);
  const rightLines = buildLines(right);
  return (
    shallowEqual(getFields(left), getFields(right)) &&
    leftLines.size === rightLines.size &&
    [...leftLines].every(([playerId, line]) => shallowEqual(line, rightLines.get(playerId)))
  );
}
