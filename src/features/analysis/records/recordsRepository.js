import { OLDEST_FIRST_SQL } from '../../games/gameOrder';
import { selectLeague } from '../../leagues/leaguesRepository';
import { buildGameScope, excludeGames, limitScopeToPlayers } from '../gameScope';
import {
  BoardKind,
  getStatBoardKind,
  isFaultCount,
  listDifferenceStats,
} from '../leaderboards/boardKinds';
import {
  buildStoredLinesSql,
  buildStoredValuesSql,
  buildTermSumsSql,
  buildValueSql,
  buildValuesSql,
} from '../lineSql';
import { selectUntrackedGames } from '../untrackedGamesRepository';

// Zero is a record only if at most this many players have had it, as with a keeper's clean sheet.
const MAX_ZERO_RECORD_PLAYER_COUNT = 3;

function isNoteworthy(bestRows, { higherIsBetter }) {
  if (bestRows.length === 0) {
    return false;
  }
  const playerCount = new Set(bestRows.map(row => row.playerId)).size;
  return bestRows[0].value > 0 || (!higherIsBetter && playerCount <= MAX_ZERO_RECORD_PLAYER_COUNT);
}

/** A query for the value of a role's count in each line of that role. A blank there is a zero. */
function buildRoleValuesSql(scope, league, stat) {
  const role = league.roles.find(({ key }) => key === stat.roleKey);
  return `SELECT playerId, gameId, IFNULL(${buildValueSql(league, stat.id)}, 0) AS value
    FROM (${buildStoredLinesSql(scope, role.statIds)}) AS Line`;
}

function buildRecordValuesSql(scope, league, stat) {
  if (stat.isDifference) {
    return buildTermSumsSql(scope, stat.terms);
  }
  return getStatBoardKind(stat) === BoardKind.ROLE_COUNT
    ? buildRoleValuesSql(scope, league, stat)
    : buildValuesSql({ league, scope }, stat.id);
}

/** Returns the `{playerId, gameId, value}` of `valuesSql` with the best value, oldest first. */
function selectBestValues({ database, scope }, valuesSql, stat) {
  // Reading stored values twice is faster than copying them, but computing them twice is not.
  const isStored = valuesSql === buildStoredValuesSql(scope, stat.id);
  return database.selectRows(
    `WITH Candidate AS ${isStored ? 'NOT' : ''} MATERIALIZED (${valuesSql})
     SELECT playerId, gameId, value FROM Candidate CROSS JOIN Game ON Game.id = gameId
     WHERE value = (SELECT ${stat.higherIsBetter ? 'MAX' : 'MIN'}(value) FROM Candidate)
     ORDER BY ${OLDEST_FIRST_SQL}, playerId`,
  );
}

/**
 * Compares `stats` in order: the first picks the lines, and each later one, in which a blank is a
 * zero, decides between those still tied.
 */
async function selectRecord(context, { key, name, separator = '' }, stats) {
  const { league } = context;
  // Where fewer is better, a blank from before the stat was tracked would win as a zero.
  const lowerBetterIds = stats.filter(stat => !stat.higherIsBetter).map(stat => stat.id);
  const untrackedGames = await selectUntrackedGames(context, lowerBetterIds);
  const scope = untrackedGames
    ? excludeGames(context.scope, untrackedGames.gameIds)
    : context.scope;
  const [firstStat, ...laterStats] = stats;
  let rows = await selectBestValues(
    context,
    buildRecordValuesSql(scope, league, firstStat),
    firstStat,
  );
  if (!isNoteworthy(rows, firstStat)) {
    return [];
  }
  const values = [rows[0].value];
  for (const stat of laterStats) {
    const tiedLines = rows.map(row => `(${league.id}, ${row.playerId}, ${row.gameId})`);
    rows = await selectBestValues(
      context,
      `WITH Line (leagueId, playerId, gameId) AS (VALUES ${tiedLines})
       SELECT playerId, gameId, IFNULL(${buildValueSql(league, stat.id)}, 0) AS value FROM Line`,
      stat,
    );
    values.push(rows[0].value);
  }
  const holders = rows.map(({ playerId, gameId }) => ({ playerId, gameId }));
  return { key, name, stats, values, separator, holders };
}

/**
 * Returns the best single game of each of the league's figures and stats, among everyone or `playerIds`, in
 * all games or the latest `recentGameCount`; null for a missing league. A record is `{key, name,
 * stats, values, separator, holders}`, with a `{playerId, gameId}` per holder, oldest first.
 * A workload has no record, and neither has a fault count, whose best is any game without one.
 */
export async function selectRecords(services, { leagueId, recentGameCount, playerIds }) {
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return null;
  }
  const gameScope = buildGameScope(leagueId, recentGameCount);
  const scope = playerIds ? limitScopeToPlayers(gameScope, playerIds) : gameScope;
  const context = { database: services.database, league, scope };
  const findStat = statId => league.stats.find(stat => stat.id === statId);
  const stats = [...league.enabledStats, ...listDifferenceStats(league)].filter(
    stat => !stat.isWorkload && !isFaultCount(stat),
  );
  const records = await Promise.all([
    ...league.figures.map(figure => selectRecord(context, figure, figure.statIds.map(findStat))),
    ...stats.map(stat => selectRecord(context, stat, [stat])),
  ]);
  return records.flat();
}
