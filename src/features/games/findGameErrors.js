import { findConstraintViolations } from '../sports/lineChecks';
import { findScoreViolations } from '../sports/scoreChecks';
import { buildLines } from './gameLines';

function listViolations(game, league) {
  if (game.isForfeit && game.attendeeIds.length > 0) {
    return [{ field: 'attendeeIds', message: 'Nobody plays in a forfeit, so it has no players' }];
  }
  const lines = buildLines(game);
  const lineViolations = [...lines].flatMap(([playerId, line]) =>
    findConstraintViolations(league, line).map(({ statId, message }) => ({
      field: 'statValues',
      playerId,
      statId,
      message,
    })),
  );
  return [...lineViolations, ...findScoreViolations(league, [...lines.values()], game)];
}

/**
 * Checks the parts of a game against each other, after gameSchema has checked each field. Returns
 * a list of `{field, message}`; an error of "statValues" also has its `playerId` and `statId`.
 *
 * @param game The outcome, `attendeeIds` and `statValues`, those of disabled stats included.
 * @param storedGame Optional; the revision that `game` replaces. An error that it already has with
 *   the same values is omitted, so that its other fields can be saved.
 */
export function findGameErrors(game, league, storedGame) {
  const violations = listViolations(game, league);
  if (!storedGame || violations.length === 0) {
    return violations;
  }
  // A message names the stats and their values.
  const getKey = ({ playerId, message }) => `${playerId} ${message}`;
  const storedKeys = new Set(listViolations(storedGame, league).map(getKey));
  return violations.filter(violation => !storedKeys.has(getKey(violation)));
}
