import { selectLeague } from '../../leagues/leaguesRepository';
import { buildGameScope, excludeGames, limitScopeToPlayers } from '../gameScope';
import { selectScopePlayers } from '../participantsRepository';
import { selectUntrackedGames } from '../untrackedGamesRepository';
import { BoardKind, getStatBoardKind, listBoardStatIds, listDifferenceStats } from './boardKinds';
import { buildLeaderboards, listRatios } from './buildBoards';
import {
  selectAttendedGameCounts,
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

/** Returns a `database` that runs each distinct query once, since many boards need the same ones. */
function createCachedReader(database) {
  const rowsByQuery = new Map();
  return {
    selectRows(sql, params) {
      const query = `${sql} ${params}`;
      if (!rowsByQuery.has(query)) {
        rowsByQuery.set(query, database.selectRows(sql, params));
      }
      return rowsByQuery.get(query);
    },
  };
}

/** Returns the `context` of countedGamesRepository, with the totals of `stats`. */
async function selectTotalsContext(queryContext, stats) {
  return { ...queryContext, ...(await selectStatTotals(queryContext, stats)) };
}

async function selectAggregates(queryContext) {
  const { league } = queryContext;
  // A rate can need a derived stat that is not enabled.
  const rateStatIds = league.rates.flatMap(rate => listBoardStatIds({ rate }));
  const stats = league.stats.filter(stat => stat.isEnabled || rateStatIds.includes(stat.id));
  const context = await selectTotalsContext(queryContext, stats);
  const scoringStatIds = league.enabledStats.filter(stat => stat.isScoring).map(stat => stat.id);
  const roleCountStats = league.enabledStats.filter(
    stat => getStatBoardKind(stat) === BoardKind.ROLE_COUNT,
  );

  /** Returns the board's `untrackedGames`, and the `context` of the other games. */
  async function selectTracking(statIds) {
    const untrackedGames = await selectUntrackedGames(queryContext, statIds);
    if (untrackedGames === null) {
      return { untrackedGames, context };
    }
    const scope = excludeGames(queryContext.scope, untrackedGames.gameIds);
    const gameCounts = await selectAttendedGameCounts({ ...context, scope });
    const players = context.players.map(({ id }) => ({ id, gameCount: gameCounts.get(id) }));
    const boardStats = stats.filter(stat => statIds.includes(stat.id));
    return {
      untrackedGames,
      context: await selectTotalsContext({ ...queryContext, scope, players }, boardStats),
    };
  }

  async function selectRateAggregate(rate) {
    const tracking = await selectTracking(listBoardStatIds({ rate }));
    const ratioTotals = listRatios(rate).map(ratio => selectRateTotals(tracking.context, ratio));
    return { untrackedGames: tracking.untrackedGames, ratioTotals: await Promise.all(ratioTotals) };
  }

  async function selectRoleCountAggregate(stat) {
    const tracking = await selectTracking([stat.id]);
    const role = league.roles.find(({ key }) => key === stat.roleKey);
    return {
      untrackedGames: tracking.untrackedGames,
      gameCounts: await selectGameCounts(tracking.context, [role.statIds]),
    };
  }

  return {
    totalsByStatId: context.totalsByStatId,
    totalsByDifferenceKey: await selectEach(listDifferenceStats(league), 'key', stat =>
      selectDifferenceTotals(context, stat),
    ),
    aggregatesByRateKey: await selectEach(league.rates, 'key', selectRateAggregate),
    aggregatesByRoleCountKey: await selectEach(roleCountStats, 'key', selectRoleCountAggregate),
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
    database: createCachedReader(services.database),
    league,
    scope,
    players,
  });
  return buildLeaderboards(league, players, aggregates);
}
