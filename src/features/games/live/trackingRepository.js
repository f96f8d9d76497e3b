import { buildEnabledStatInsertCommand, selectLeague } from '../../leagues/leaguesRepository';
import { listTrackedStatIds } from '../../sports/listPlays';

/** Enables the league's minutes and plus-minus stats, which tracking substitutions fills. */
export async function enableTrackedStats(services, leagueId) {
  const statIds = listTrackedStatIds(await selectLeague(services, leagueId));
  await services.database.executeTransaction([buildEnabledStatInsertCommand(leagueId, statIds)]);
}
