/**
 * Returns the SQL condition and parameters that limit Attendance or StatEntry rows to a league's
 * games: all of them, or the latest `recentGameCount`. The first form is served by the table's
 * primary key and the second by its gameId index.
 */
export function buildGameScope(leagueId, recentGameCount = null) {
  if (recentGameCount === null) {
    return { leagueId, condition: 'leagueId = ?', params: [leagueId] };
  }
  return {
    leagueId,
    condition:
      'gameId IN (SELECT id FROM Game WHERE leagueId = ? ORDER BY date DESC, id DESC LIMIT ?)',
    params: [leagueId, recentGameCount],
  };
}
