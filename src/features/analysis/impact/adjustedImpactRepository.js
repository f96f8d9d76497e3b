import { OLDEST_FIRST_SQL } from '../../games/gameOrder';
import { selectLeague } from '../../leagues/leaguesRepository';
import { computeAdjustedImpact } from './computeAdjustedImpact';

/** Returns the league's games other than forfeits, oldest first, each with its `attendeeIds`. */
export async function selectPlayedGames({ database }, leagueId) {
  const rows = await database.selectRows(
    `SELECT id, opponent, ourScore, theirScore, result,
       (SELECT json_group_array(playerId) FROM Attendance WHERE gameId = Game.id) AS attendeeIds
     FROM Game WHERE leagueId = ? AND NOT isForfeit ORDER BY ${OLDEST_FIRST_SQL}`,
    [leagueId],
  );
  return rows.map(row => ({ ...row, attendeeIds: JSON.parse(row.attendeeIds) }));
}

function countEarlierGames(games) {
  const countsByPlayerId = {};
  games.forEach(({ attendeeIds }, index) => {
    for (const playerId of attendeeIds) {
      countsByPlayerId[playerId] ??= index;
    }
  });
  return countsByPlayerId;
}

/**
 * Returns the result of computeAdjustedImpact, or null for a missing league. It also has the facts
 * that qualify a claim: `unattendedGameIds`, and `earlierGameCountsByPlayerId`, the number of games
 * before each player's first.
 */
export async function selectAdjustedImpact(services, leagueId) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return null;
  }
  const games = await selectPlayedGames(services, leagueId);
  return {
    ...computeAdjustedImpact(games, league.sport),
    unattendedGameIds: games.filter(game => game.attendeeIds.length === 0).map(game => game.id),
    earlierGameCountsByPlayerId: countEarlierGames(games),
  };
}
