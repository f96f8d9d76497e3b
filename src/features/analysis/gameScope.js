import { NEWEST_FIRST_SQL } from '../games/gameOrder';

/**
 * Returns the SQL condition that limits Attendance or StatEntry rows to a league's games: all of
 * them, or the latest `recentGameCount` that were played.
 */
export function buildGameScope(leagueId, recentGameCount) {
  const leagueCondition = `leagueId = ${Number(leagueId)}`;
  if (recentGameCount === undefined) {
    return { leagueId, condition: leagueCondition };
  }
  const recentGamesSql = `SELECT id FROM Game WHERE ${leagueCondition} AND NOT isForfeit
    ORDER BY ${NEWEST_FIRST_SQL} LIMIT ${Number(recentGameCount)}`;
  return { leagueId, condition: `${leagueCondition} AND gameId IN (${recentGamesSql})` };
}

/** Limits `scope` to `playerIds`, which also lets SQLite seek each player's recent games. */
export function limitScopeToPlayers(scope, playerIds) {
  return { ...scope, condition: `${scope.condition} AND playerId IN (${playerIds})` };
}

/** The comparison spares most rows the slower list lookup when `gameIds` are early games. */
export function excludeGames(scope, gameIds) {
  const isIncluded = `gameId > ${Math.max(...gameIds)} OR gameId NOT IN (${gameIds})`;
  return { ...scope, condition: `${scope.condition} AND (${isIncluded})` };
}

/** Returns those of `games`, given newest first, that buildGameScope covers. */
export function listScopeGames(games, recentGameCount) {
  return games.filter(game => !game.isForfeit).slice(0, recentGameCount);
}
