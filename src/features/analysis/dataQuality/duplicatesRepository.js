import { selectRoster } from '../../leagues/rosterRepository';
import { createSimilarPlayerFinder } from '../../players/similarPlayers';

/**
 * Returns the pairs of a league's players who have equal or similar names and never attended one
 * game. Each is `{key, kept, removed}`, where `kept` is the player with more games in the league.
 */
export async function selectLikelyDuplicates(services, leagueId) {
  const roster = await selectRoster(services, leagueId);
  const listSimilarPlayers = createSimilarPlayerFinder(roster);
  const pairs = roster.flatMap(player =>
    listSimilarPlayers(player)
      .filter(other => other.id > player.id)
      .map(other => [player, other]),
  );
  const rows = await services.database.selectRows(
    `SELECT pair.key AS pairIndex FROM json_each(?) AS pair WHERE NOT EXISTS (
      SELECT 1 FROM Attendance AS own JOIN Attendance AS other USING (leagueId, gameId)
      WHERE own.playerId = pair.value ->> 0 AND other.playerId = pair.value ->> 1)`,
    [JSON.stringify(pairs.map(pair => pair.map(player => player.id)))],
  );
  return rows.map(({ pairIndex }) => {
    const [older, newer] = pairs[pairIndex];
    const [kept, removed] = newer.gameCount > older.gameCount ? [newer, older] : [older, newer];
    return { key: `${older.id}:${newer.id}`, kept, removed };
  });
}
