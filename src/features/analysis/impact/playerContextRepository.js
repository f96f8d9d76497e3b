import { groupByName, sortByName } from '../../../utils/text';
import { computeRecord } from '../../games/gameRecord';
import { buildGameScope } from '../gameScope';
import { selectParticipants } from '../participantsRepository';
import { selectPlayedGames } from './adjustedImpactRepository';
import { computeImpact } from './computeImpact';

function splitRecord(games, playerId) {
  const isAttended = game => game.attendeeIds.includes(playerId);
  return {
    recordWith: computeRecord(games.filter(isAttended)),
    recordWithout: computeRecord(games.filter(game => !isAttended(game))),
  };
}

function summarizeOpponents(games, playerId) {
  const gamesByOpponent = groupByName(games, game => game.opponent);
  const opponents = [...gamesByOpponent].map(([key, opponentGames]) => ({
    key,
    name: opponentGames.at(-1).opponent,
    ...splitRecord(opponentGames, playerId),
  }));
  return sortByName(opponents);
}

function compareTeammates(players, games) {
  const recordsByPlayerId = new Map(players.map(({ id }) => [id, splitRecord(games, id)]));
  const teammates = players
    .map(player => ({ ...player, ...recordsByPlayerId.get(player.id).recordWith }))
    .filter(teammate => teammate.gameCount > 0);
  return computeImpact(computeRecord(games), teammates).map(row => ({
    ...row,
    ...recordsByPlayerId.get(row.playerId),
  }));
}

/**
 * Returns `{opponents, teammates}` for one player, each with a `recordWith` and a `recordWithout`.
 * An opponent's records are with and without the player. A teammate is an impact row over the games
 * that the player attended, and its records are with and without the teammate.
 */
export async function selectPlayerContext(services, { leagueId, playerId }) {
  const games = await selectPlayedGames(services, leagueId);
  const participants = await selectParticipants(services, buildGameScope(leagueId));
  return {
    opponents: summarizeOpponents(games, playerId),
    teammates: compareTeammates(
      participants.filter(player => player.id !== playerId),
      games.filter(game => game.attendeeIds.includes(playerId)),
    ),
  };
}
