import { NEWEST_FIRST_SQL } from '../games/gameOrder';

/**
 * Returns the SQL condition and parameters that limit Attendance or StatEntry rows to a league's
 * games: all of them, or the latest `recentGameCount`. `statEntryTable` names the table with the
 * index that serves the condition, since the planner would scan every game for the second form.
 */
export function buildGameScope(leagueId, recentGameCount) {
  if (recentGameCount === undefined) {
    return { leagueId, condition: 'leagueId = ?', params: [leagueId], statEntryTable: 'StatEntry' };
  }
  return {
    leagueId,
    condition: `gameId IN (SELECT id FROM Game WHERE leagueId = ? ORDER BY ${NEWEST_FIRST_SQL} LIMIT ?)`,
    params: [leagueId, recentGameCount],
    statEntryTable: 'StatEntry INDEXED BY StatEntryByGame',
  };
}
