/**
 * Returns the player's `games` in the league, newest first, each with `values` keyed by stat id,
 * and `earlierGameCount`, the number of league games before the first of them.
 */
export async function selectGameLog({ database }, { leagueId, playerId }) {
  const rows = await database.selectRows(
    `SELECT Game.id, opponent, date, ourScore, theirScore, result,
       (
         SELECT json_group_object(statId, value) FROM StatEntry
         WHERE leagueId = Attendance.leagueId AND playerId = Attendance.playerId
           AND gameId = Attendance.gameId
           AND statId IN (SELECT statId FROM EnabledStat WHERE leagueId = ?)
       ) AS statValues
     FROM Attendance JOIN Game ON Game.id = gameId
     WHERE Attendance.leagueId = ? AND playerId = ?
     ORDER BY date DESC, Game.id DESC`,
    [leagueId, leagueId, playerId],
  );
  if (rows.length === 0) {
    return { games: [], earlierGameCount: 0 };
  }
  const firstGame = rows.at(-1);
  const [{ earlierGameCount }] = await database.selectRows(
    'SELECT COUNT(*) AS earlierGameCount FROM Game WHERE leagueId = ? AND (date, id) < (?, ?)',
    [leagueId, firstGame.date, firstGame.id],
  );
  const games = rows.map(({ statValues, ...game }) => ({
    ...game,
    values: JSON.parse(statValues),
  }));
  return { games, earlierGameCount };
}
