import { fitRidgeRegression } from '../../../statistics/ridgeRegression';
import { groupBy } from '../../../utils/collections';
import { normalizeName } from '../../../utils/text';
import { computeRecord } from '../../games/gameRecord';
import { MIN_MEANINGFUL_GAME_COUNT } from '../warnings';

// A player's estimate is pulled toward zero as if by this many further games that showed no effect.
const PLAYER_PENALTY = 16;
const OPPONENT_PENALTY = 2;

/** The time of the fit grows with the cube of the number of players. */
export const MAX_ADJUSTED_PLAYER_COUNT = 120;

export const UnavailableReason = {
  TOO_FEW_GAMES: 'tooFewGames',
  TOO_MANY_PLAYERS: 'tooManyPlayers',
  CONSTANT_OUTCOME: 'constantOutcome',
};

/** Chooses between score margins and results. `scoreUnit` is null for results. */
function chooseOutcome(attendedGames, { scoreUnit, hasComparableMargins }) {
  const scoredGames = attendedGames.filter(game => game.ourScore !== null);
  if (
    scoreUnit !== null &&
    hasComparableMargins &&
    scoredGames.length * 2 >= attendedGames.length
  ) {
    return { scoreUnit, games: scoredGames, getResponse: game => game.ourScore - game.theirScore };
  }
  return {
    scoreUnit: null,
    games: attendedGames,
    getResponse: game => computeRecord([game]).winRate,
  };
}

function findUnavailableReason({ playerIds, comparablePlayerIds, responses }) {
  if (comparablePlayerIds.length === 0) {
    return UnavailableReason.TOO_FEW_GAMES;
  }
  if (playerIds.length > MAX_ADJUSTED_PLAYER_COUNT) {
    return UnavailableReason.TOO_MANY_PLAYERS;
  }
  return new Set(responses).size === 1 ? UnavailableReason.CONSTANT_OUTCOME : null;
}

/**
 * Estimates each player's effect with opponents and teammates held fixed; see docs/statistics.md.
 * Each of `playedGames` is `{opponent, ourScore, theirScore, result, attendeeIds}`.
 *
 * Returns `{scoreUnit, gameCount, unavailableReason, intervalsByPlayerId}`. An interval is in
 * `scoreUnit` a game or, when that is null, a difference of win rates.
 */
export function computeAdjustedImpact(playedGames, sport) {
  const attendedGames = playedGames.filter(game => game.attendeeIds.length > 0);
  const { scoreUnit, games, getResponse } = chooseOutcome(attendedGames, sport);
  const responses = games.map(getResponse);
  const attendancesByPlayerId = groupBy(
    games.flatMap(game => game.attendeeIds),
    playerId => playerId,
  );
  const playerIds = [...attendancesByPlayerId.keys()];
  const comparablePlayerIds = playerIds.filter(playerId => {
    const gameCountWith = attendancesByPlayerId.get(playerId).length;
    return Math.min(gameCountWith, games.length - gameCountWith) >= MIN_MEANINGFUL_GAME_COUNT;
  });
  const unavailableReason = findUnavailableReason({ playerIds, comparablePlayerIds, responses });
  const summary = { scoreUnit, gameCount: games.length, unavailableReason };
  if (unavailableReason !== null) {
    return { ...summary, intervalsByPlayerId: {} };
  }

  const indexByPlayerId = new Map(playerIds.map((playerId, index) => [playerId, index]));
  const intervals = fitRidgeRegression({
    observations: games.map((game, index) => ({
      response: responses[index],
      indicatorIndexes: game.attendeeIds.map(playerId => indexByPlayerId.get(playerId)),
      groupKey: normalizeName(game.opponent),
    })),
    indicatorCount: playerIds.length,
    indicatorPenalty: PLAYER_PENALTY,
    groupPenalty: OPPONENT_PENALTY,
  });
  return {
    ...summary,
    intervalsByPlayerId: Object.fromEntries(
      comparablePlayerIds.map(playerId => [playerId, intervals[indexByPlayerId.get(playerId)]]),
    ),
  };
}
