import { OLDEST_FIRST_SQL } from '../../games/gameOrder';
import { selectLeague } from '../../leagues/leaguesRepository';
import { findDataGaps } from './findDataGaps';

/** Returns the league's data gaps, as described in findDataGaps. */
export async function selectDataGaps(services, leagueId) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return [];
  }
  const rows = await services.database.selectRows(
    `SELECT id, date,
       EXISTS (SELECT 1 FROM Attendance WHERE gameId = Game.id) AS hasAttendance,
       (
         SELECT json_group_array(statId) FROM EnabledStat
         WHERE leagueId = Game.leagueId AND EXISTS (
           SELECT 1 FROM StatEntry
           WHERE gameId = Game.id AND leagueId = Game.leagueId AND statId = EnabledStat.statId
         )
       ) AS recordedStatIds
     FROM Game WHERE leagueId = ? ORDER BY ${OLDEST_FIRST_SQL}`,
    [leagueId],
  );
  const games = rows.map(row => ({
    ...row,
    hasAttendance: row.hasAttendance === 1,
    recordedStatIds: JSON.parse(row.recordedStatIds),
  }));
  return findDataGaps(games, league.enabledStats);
}
