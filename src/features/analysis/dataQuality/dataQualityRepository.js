import { OLDEST_FIRST_SQL } from '../../games/gameOrder';
import { selectLeague } from '../../leagues/leaguesRepository';
import { selectRoster } from '../../leagues/rosterRepository';
import { buildGameScope } from '../gameScope';
import { addInputStatIds, buildBlankLinesSql } from '../lineSql';
import { selectBlankWholeGaps } from './blankWholesRepository';
import { findGameGaps, findUnmeasuredGap, listRequiredStats } from './findDataGaps';
import { selectViolationGaps } from './violationsRepository';

/** Returns the games that were played, oldest first, with the enabled stats that have a value. */
async function selectGameCoverage(database, leagueId) {
  const rows = await database.selectRows(
    `SELECT id, date,
       EXISTS (SELECT 1 FROM Attendance WHERE gameId = Game.id) AS hasAttendance,
       (
         SELECT json_group_array(statId) FROM EnabledStat
         WHERE leagueId = Game.leagueId AND EXISTS (
           SELECT 1 FROM StatEntry
           WHERE gameId = Game.id AND leagueId = Game.leagueId AND statId = EnabledStat.statId
         )
       ) AS recordedStatIds
     FROM Game WHERE leagueId = ? AND NOT isForfeit ORDER BY ${OLDEST_FIRST_SQL}`,
    [leagueId],
  );
  return rows.map(row => ({
    ...row,
    hasAttendance: row.hasAttendance === 1,
    recordedStatIds: JSON.parse(row.recordedStatIds),
  }));
}

async function selectUnmeasuredGaps(services, { league, scope }, games) {
  const stats = listRequiredStats(league.enabledStats);
  if (stats.length === 0) {
    return [];
  }
  const statIds = addInputStatIds(
    league,
    stats.map(stat => stat.id),
  );
  const blankLines = await services.database.selectRows(buildBlankLinesSql(scope, statIds));
  const roster = await selectRoster(services, league.id);
  return [findUnmeasuredGap({ stats, blankLines, roster, games })];
}

/** Returns the league's gaps, as described in findDataGaps.js. A forfeit has none. */
export async function selectDataGaps(services, leagueId) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return [];
  }
  const context = { database: services.database, league, scope: buildGameScope(leagueId) };
  const games = await selectGameCoverage(services.database, leagueId);
  return [
    ...findGameGaps(games, league),
    ...(await selectUnmeasuredGaps(services, context, games)),
    ...(await selectBlankWholeGaps(context)),
    ...(await selectViolationGaps(context)),
  ].filter(gap => gap.gameIds.length > 0);
}
