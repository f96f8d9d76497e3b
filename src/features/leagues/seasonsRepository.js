import { indexById } from '../../utils/collections';
import { isSameName } from '../../utils/text';

/**
 * Returns the ids of the seasons before league `leagueId`, newest first: those that it was started
 * from, and the older leagues of its name and sport.
 */
export async function selectEarlierSeasonIds({ database }, leagueId) {
  const leagues = await database.selectRows(
    'SELECT id, name, sportId, previousLeagueId FROM League WHERE id <= ? ORDER BY id DESC',
    [leagueId],
  );
  const league = indexById(leagues).get(leagueId);
  const seasons = league ? [league] : [];
  for (const other of leagues.filter(({ id }) => id !== leagueId)) {
    const precedes = season =>
      season.previousLeagueId === other.id ||
      (season.sportId === other.sportId && isSameName(season.name, other.name));
    if (seasons.some(precedes)) {
      seasons.push(other);
    }
  }
  return seasons.slice(1).map(season => season.id);
}
