import { selectLeague } from '../../leagues/leaguesRepository';
import { buildGameScope, limitScopeToPlayers } from '../gameScope';
import { selectScopePlayers } from '../participantsRepository';
import { listBoardStatIds, listDifferenceStats } from './boardKinds';
import { buildLeaderboards, listRatioRates } from './buildBoards';
import {
  selectGameCounts,
  selectRateTotals,
  selectScoringGameCounts,
} from './countedGamesRepository';
import { selectDifferenceTotals, selectStatTotals } from './statTotalsRepository';

/** Returns a Map from the `keyName` field of each of `items` to the result of `selectValue`. */
async function selectEach(items, keyName, selectValue) {
  const values = await Promise.all(items.map(selectValue));
  return new Map(items.map((item, index) => [item[keyName], values[index]]));
}

async function selectAggregates(queryContext) {
  const { league } = queryContext;
  // A rate can need a derived stat that is not enabled.
  const rateStatIds = league.rates.flatMap(rate => listBoardStatIds({ rate }));
  const stats = league.stats.filter(stat => stat.isEnabled || rateStatIds.includes(stat.id));
  const context = {
    ...queryContext,
    ...(await selectStatTotals(queryContext, stats)),
    lineCountsBySql: new Map(),
  };
  const scoringStatIds = league.enabledStats.filter(stat => stat.isScoring).map(stat => stat.id);
  return {
    totalsByStatId: context.totalsByStatId,
    totalsByDifferenceKey: await selectEach(listDifferenceStats(league), 'key', stat =>
      selectDifferenceTotals(context, stat),
    ),
    totalsByRateKey: await selectEach(listRatioRates(league), 'key', rate =>
      selectRateTotals(context, rate),
    ),
    gameCountsByRoleKey: await selectEach(league.roles, 'key', role =>
      selectGameCounts(context, [role.statIds]),
    ),
    scoringGameCounts:
      scoringStatIds.length > 0 ? await selectScoringGameCounts(context, scoringStatIds) : null,
  };
}

/**
 * Returns the result of buildLeaderboards for all of a league's games or the latest
 * `recentGameCount`, or null for a missing league.
 */
export async function selectLeaderboards(services, { leagueId, recentGameCount }) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return null;
  }
  const gameScope = buildGameScope(leagueId, recentGameCount);
  const players = await selectScopePlayers(services, gameScope);
  const playerIds = players.map(player => player.id);
  // Over all games, reading each stat's whole range is faster than seeking each player in it.
  const scope = recentGameCount ? limitScopeToPlayers(gameScope, playerIds) : gameScope;
  const aggregates = await selectAggregates({
    database: services.database,
    league,
    scope,
    players,
  });
  return buildLeaderboards(league, players, aggregates);
}
