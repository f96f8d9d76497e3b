import { listContributions } from '../games/contributions';
import { selectGameSummary } from '../games/gameDetailRepository';
import { computeRecord } from '../games/gameRecord';
import { selectGames } from '../games/gamesRepository';

/**
 * Returns the result card's `{league, game, contributions, record, results, isLatest}`, or null for
 * a missing game. `record` and `results`, oldest first, end with this game.
 */
export async function selectResult(services, gameId) {
  const summary = await selectGameSummary(services, gameId);
  if (summary === null) {
    return null;
  }
  const { league, snapshot, boxScore } = summary;
  const games = await selectGames(services, league.id);
  const gamesSoFar = games.slice(games.findIndex(game => game.id === gameId));
  return {
    league,
    game: snapshot,
    contributions: listContributions(boxScore, league),
    record: computeRecord(gamesSoFar),
    results: gamesSoFar.map(game => game.result).reverse(),
    isLatest: gamesSoFar.length === games.length,
  };
}
