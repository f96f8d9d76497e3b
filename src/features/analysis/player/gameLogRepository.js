import { NEWEST_FIRST_SQL } from '../../games/gameOrder';
import { OUTCOME_FIELDS } from '../../games/gameOutcome';

/** Returns the player's `games` in the league, newest first, each with `values` keyed by stat id. */
export async function selectGameLog({ database }, { leagueId, playerId }) {
  const rows = await database.selectRows(
    `SELECT Game.id, opponent, date, dayOrder, ${OUTCOME_FIELDS.join(', ')},
       (
         SELECT json_group_object(statId, value) FROM StatEntry
         WHERE leagueId = Attendance.leagueId AND playerId = Attendance.playerId
           AND gameId = Attendance.gameId
           AND statId IN (SELECT statId FROM EnabledStat WHERE leagueId = ?)
       ) AS statValues
     FROM Attendance JOIN Game ON Game.id = gameId
     WHERE Attendance.leagueId = ? AND playerId = ?
     ORDER BY ${NEWEST_FIRST_SQL}`,
    [leagueId, leagueId, playerId],
  );
  const games = rows.map(({ statValues, ...game }) => ({
    ...game,
    values: JSON.parse(statValues),
  }));
  return { games };
}
