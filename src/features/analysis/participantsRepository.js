import { sortByName } from '../../utils/text';
import { RECORD_COUNTS_SQL } from '../games/gameRecord';

/** Returns the players who attended a game in `scope`, by name, with their record in its games. */
export async function selectParticipants({ database }, scope) {
  const rows = await database.selectRows(
    `SELECT Player.id, Player.name, Player.positions,
       Player.active AND RosterEntry.active IS TRUE AS active, gameCount, winCount, lossCount, drawCount
     FROM (
       SELECT playerId, COUNT(*) AS gameCount, ${RECORD_COUNTS_SQL}
       FROM (SELECT playerId, gameId FROM Attendance WHERE ${scope.condition})
       JOIN Game ON Game.id = gameId
       GROUP BY playerId
     ) AS PlayerRecord
     JOIN Player ON Player.id = PlayerRecord.playerId
     LEFT JOIN RosterEntry ON RosterEntry.leagueId = ? AND RosterEntry.playerId = Player.id`,
    [...scope.params, scope.leagueId],
  );
  return sortByName(
    rows.map(row => ({ ...row, positions: JSON.parse(row.positions), active: row.active === 1 })),
  );
}
