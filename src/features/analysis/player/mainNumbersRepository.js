import { selectLeague } from '../../leagues/leaguesRepository';
import { listCreditStats, pickKeyStats } from '../../sports/keyStats';
import { buildGameScope, limitScopeToPlayers } from '../gameScope';
import { getDefaultColumn } from '../leaderboards/boardColumns';
import { buildLeaderboards } from '../leaderboards/buildBoards';
import { selectStatTotals } from '../leaderboards/statTotalsRepository';

const MAIN_NUMBER_COUNT = 3;

const QUALIFIERS_BY_COLUMN_KEY = { average: 'Average', best: 'Best' };

function describeBoard(board) {
  const column = getDefaultColumn(board);
  const qualifier = QUALIFIERS_BY_COLUMN_KEY[column.key];
  return {
    label: qualifier ? `${qualifier} ${board.name.toLowerCase()}` : board.name,
    value: column.formatValue(board.rows[0]),
  };
}

/**
 * Returns up to three `{label, value}` of one player in one league: the figure by which each of
 * their key stats is ranked. `player` is `{id, gameCount}`.
 */
export async function selectMainNumbers(services, { leagueId, player }) {
  const league = await selectLeague(services, leagueId);
  const scope = limitScopeToPlayers(buildGameScope(leagueId), [player.id]);
  const creditStats = listCreditStats(league);
  const { totalsByStatId } = await selectStatTotals(
    { database: services.database, league, scope, players: [player] },
    creditStats,
  );
  const recordedStats = creditStats.filter(
    stat => totalsByStatId.get(stat.id).get(player.id)?.total > 0,
  );
  const { boards } = buildLeaderboards(
    {
      ...league,
      enabledStats: pickKeyStats(recordedStats, MAIN_NUMBER_COUNT),
      differences: [],
      rates: [],
    },
    [player],
    {
      totalsByStatId,
      aggregatesByRoleCountKey: new Map(),
      gameCountsByRoleKey: new Map(),
      scoringGameCounts: null,
    },
  );
  return boards.map(describeBoard);
}
