import { groupBy } from '../../../utils/collections';
import { selectLeague } from '../../leagues/leaguesRepository';
import { buildGameScope } from '../gameScope';
import { selectParticipants } from '../participantsRepository';
import { buildRateBoard, buildStatBoard, withScoringLikelihood } from './buildBoards';

function buildPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

function selectStatTotals(database, scope, statIds) {
  return database.selectRows(
    `SELECT statId, playerId, SUM(value) AS total, COUNT(*) AS recordedCount
     FROM ${scope.statEntryTable}
     WHERE ${scope.condition} AND statId IN (${buildPlaceholders(statIds)})
     GROUP BY statId, playerId`,
    [...scope.params, ...statIds],
  );
}

/**
 * Builds a query for the attendances that have no value of at least `minimumValue` in any of
 * `statIds`. With the ORDER BY, SQLite merges the primary key ranges instead of seeking each row.
 */
function buildMissingValueQuery(scope, statIds, minimumValue) {
  const exceptClause = `EXCEPT SELECT playerId, gameId FROM ${scope.statEntryTable}
    WHERE ${scope.condition} AND statId = ? AND value >= ?`;
  return {
    sql: `SELECT playerId, gameId FROM Attendance WHERE ${scope.condition}
      ${statIds.map(() => exceptClause).join(' ')}
      ORDER BY playerId, gameId`,
    params: [...scope.params, ...statIds.flatMap(id => [...scope.params, id, minimumValue])],
  };
}

function selectScorelessGameCounts(database, scope, scoringStatIds) {
  const { sql, params } = buildMissingValueQuery(scope, scoringStatIds, 1);
  return database.selectRows(
    `SELECT playerId, COUNT(*) AS gameCount FROM (${sql}) GROUP BY playerId`,
    params,
  );
}

/** Counts each player's games that do not qualify for a rate, and sums their numerator values. */
function selectRateExclusions(database, scope, { numeratorStatIds, qualifyingStatIds }) {
  const { sql, params } = buildMissingValueQuery(scope, qualifyingStatIds, 0);
  return database.selectRows(
    `SELECT playerId, COUNT(*) AS gameCount, TOTAL((
       SELECT SUM(value) FROM StatEntry
       WHERE leagueId = ? AND statId IN (${buildPlaceholders(numeratorStatIds)})
         AND playerId = Excluded.playerId AND gameId = Excluded.gameId
     )) AS numerator
     FROM (${sql}) AS Excluded
     GROUP BY playerId`,
    [scope.leagueId, ...numeratorStatIds, ...params],
  );
}

/** True when a qualifying stat has no blank at all, so that no game needs to be examined. */
function doesEveryGameQualify(rate, statBoards) {
  return statBoards.some(
    ({ stat, rows }) =>
      rate.qualifyingStatIds.includes(stat.id) &&
      rows.every(row => row.recordedCount === row.player.gameCount),
  );
}

/**
 * Returns `{players, boards}` for all of a league's games or the latest `recentGameCount`, or null
 * for a missing league. Each enabled stat and rate has a board, with one unranked row per player.
 */
export async function selectLeaderboards(services, { leagueId, recentGameCount }) {
  const { database } = services;
  const league = await selectLeague(services, leagueId);
  if (league === null) {
    return null;
  }
  const scope = buildGameScope(leagueId, recentGameCount);
  const scoringStatIds = league.enabledStats.filter(stat => stat.isScoring).map(stat => stat.id);
  const players = withScoringLikelihood(
    await selectParticipants(services, scope),
    scoringStatIds.length > 0
      ? await selectScorelessGameCounts(database, scope, scoringStatIds)
      : null,
  );
  const enabledStatIds = league.enabledStats.map(stat => stat.id);
  const totalsByStatId = groupBy(
    await selectStatTotals(database, scope, enabledStatIds),
    row => row.statId,
  );
  const statBoards = league.enabledStats.map(stat =>
    buildStatBoard(stat, players, totalsByStatId.get(stat.id) ?? []),
  );
  const rateBoards = await Promise.all(
    league.rates.map(async rate => {
      const exclusions = doesEveryGameQualify(rate, statBoards)
        ? []
        : await selectRateExclusions(database, scope, rate);
      return buildRateBoard(rate, players, statBoards, exclusions);
    }),
  );
  return { players, boards: [...statBoards, ...rateBoards] };
}
