import { RECORD_COUNTS_SQL } from '../games/gameRecord';
import { selectRoster } from '../leagues/rosterRepository';

async function selectAttendees(services, scope, countsSql) {
  const [roster, rows] = await Promise.all([
    selectRoster(services, scope.leagueId),
    services.database.selectRows(countsSql),
  ]);
  const countsByPlayerId = new Map(rows.map(({ playerId, ...counts }) => [playerId, counts]));
  return roster
    .filter(player => countsByPlayerId.has(player.id))
    .map(player => ({ ...player, ...countsByPlayerId.get(player.id) }));
}

/** Returns the roster's players who attended a game in `scope`, with their `gameCount` in it. */
export function selectScopePlayers(services, scope) {
  return selectAttendees(
    services,
    scope,
    `SELECT playerId, COUNT(*) AS gameCount FROM Attendance
     WHERE ${scope.condition} GROUP BY playerId`,
  );
}

/** Returns the same players, also with the counts of their record in those games. */
export function selectParticipants(services, scope) {
  return selectAttendees(
    services,
    scope,
    `SELECT playerId, COUNT(*) AS gameCount, ${RECORD_COUNTS_SQL}
     FROM (SELECT playerId, gameId FROM Attendance WHERE ${scope.condition})
     JOIN Game ON Game.id = gameId
     GROUP BY playerId`,
  );
}
