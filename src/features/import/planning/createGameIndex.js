import { groupBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { normalizeSearchText } from '../../../utils/text';
import { formatGameId } from '../../export/exportedIds';

/** Returns a key that survives a spreadsheet, which rewrites "007" as "7" or "7.0". */
export function normalizeGameId(gameIdText) {
  return gameIdText.toLowerCase().replace(/^0*([1-9]\d*|0)(?:[.,]0+)?$/, '$1');
}

export function describeGame({ date, opponent }) {
  return `${opponent} on ${formatDate(date)}`;
}

/** Looks up the `games` of one league by Game ID, or by date and opponent. */
export function createGameIndex(games, league) {
  const gamesByDate = groupBy(games, game => game.date);
  // A row id is never a key: a file's "12" has nothing to do with the game whose id is 12.
  const gameByIdKey = new Map([
    ...games.map(game => [normalizeGameId(formatGameId({ id: game.id }, league)), game]),
    ...games.map(game => [normalizeGameId(formatGameId(game, league)), game]),
  ]);

  function isSameOpponent(game, opponent) {
    return normalizeSearchText(game.opponent) === normalizeSearchText(opponent);
  }

  /** A blank `opponent` matches every game on `date`. */
  function listByFixture({ date, opponent }) {
    return (gamesByDate.get(date) ?? []).filter(
      game => !opponent || isSameOpponent(game, opponent),
    );
  }

  /** A corrected date or opponent is the same game. With both changed, the ID was reused. */
  function isContradicted(game, { date, opponent }) {
    const fixtureGames = listByFixture({ date, opponent });
    if (fixtureGames.length > 0) {
      return !fixtureGames.includes(game);
    }
    return Boolean(date || opponent) && game.date !== date && !isSameOpponent(game, opponent);
  }

  /** Returns `{value}`, which is undefined for an unknown or blank `gameId`, or `{error}`. */
  function findByGameId({ gameId, date, opponent }) {
    const game = gameByIdKey.get(normalizeGameId(gameId));
    if (game && isContradicted(game, { date, opponent })) {
      return {
        error: `In this league, that ID is the game against ${describeGame(game)}. Use another ID, or none`,
      };
    }
    return { value: game };
  }

  /** Returns the games that `gameId`, which is unknown or blank, could stand for. */
  function listCandidates({ gameId, date, opponent }) {
    return listByFixture({ date, opponent }).filter(game => !gameId || game.sourceId === null);
  }

  return { findByGameId, listCandidates };
}
