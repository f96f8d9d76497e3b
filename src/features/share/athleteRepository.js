import { listHistoryEntries } from '../assessments/resultHistory';
import { selectPersonalBests } from '../assessments/resultsRepository';
import { selectPopulationContext } from '../comparison/populationsRepository';
import { selectRadar } from '../comparison/radarRepository';
import { selectLeague } from '../leagues/leaguesRepository';

/**
 * Returns the athlete card's `{radar, league, entries}`, or null for a missing player. `league` is
 * that of the radar's population, or else the player's most recent one, or null. `entries` are the
 * latest history entry of each assessment. A neutral one, such as body weight, stays private.
 */
export async function selectAthlete(services, playerId) {
  const radar = await selectRadar(services, { playerId });
  if (radar === null) {
    return null;
  }
  const { leagues } = await selectPopulationContext(services, playerId);
  const leagueId = radar.population.leagueId ?? leagues[0]?.id;
  const personalBests = await selectPersonalBests(services, playerId);
  return {
    radar,
    league: leagueId ? await selectLeague(services, leagueId) : null,
    entries: personalBests
      .filter(({ type }) => !type.isNeutral)
      .map(personalBest => listHistoryEntries(personalBest)[0]),
  };
}
