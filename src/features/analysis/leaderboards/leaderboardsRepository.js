import { groupBy } from '../../../utils/collections';
import { buildRateBoard, buildStatBoard, withScoringLikelihood } from './buildBoards';

// Id lists are bound as one JSON array, so that each statement has fixed text.
const IN_ID_LIST = 'IN (SELECT value FROM json_each(?))';

function selectStatTotals(database, scope, stats) {
  return database.selectRows(
    `SELECT statId, playerId, SUM(value) AS total, COUNT(*) AS recordedCount
     FROM StatEntry
     WHERE ${scope.condition} AND statId ${IN_ID_LIST}
     GROUP BY statId, playerId`,
    [...scope.params, JSON.stringify(stats.map(stat => stat.id))],
  );
}

function selectScoringGameCounts(database, scope, scoringStats) {
  return database.selectRows(
    `SELECT playerId, COUNT(DISTINCT gameId) AS scoringGameCount
     FROM StatEntry
     WHERE ${scope.condition} AND statId ${IN_ID_LIST} AND value >= 1
     GROUP BY playerId`,
    [...scope.params, JSON.stringify(scoringStats.map(stat => stat.id))],
  );
}

/** A rate's qualifying stats include its denominator stats, and usually no others. */
function selectDenominators(database, scope, rate) {
  return database.selectRows(
    `SELECT playerId, TOTAL(value) FILTER (WHERE statId ${IN_ID_LIST}) AS total,
       COUNT(DISTINCT gameId) AS recordedCount
     FROM StatEntry
     WHERE ${scope.condition} AND statId ${IN_ID_LIST}
     GROUP BY playerId`,
    [
      JSON.stringify(rate.denominatorStatIds),
      ...scope.params,
      JSON.stringify(rate.qualifyingStatIds),
    ],
  );
}

/** Sums each player's numerator over the games in which a qualifying stat was recorded. */
function selectNumerators(database, scope, rate) {
  return database.selectRows(
    `SELECT playerId, SUM(value) AS total
     FROM StatEntry AS Numerator
     WHERE ${scope.condition} AND statId ${IN_ID_LIST} AND value > 0 AND EXISTS (
       SELECT 1 FROM StatEntry
       WHERE leagueId = Numerator.leagueId AND statId ${IN_ID_LIST}
         AND playerId = Numerator.playerId AND gameId = Numerator.gameId
     )
     GROUP BY playerId`,
    [
      ...scope.params,
      JSON.stringify(rate.numeratorStatIds),
      JSON.stringify(rate.qualifyingStatIds),
    ],
  );
}

async function selectRateBoard(database, scope, rate, players) {
  const numerators = await selectNumerators(database, scope, rate);
  const denominators = await selectDenominators(database, scope, rate);
  return buildRateBoard(rate, players, numerators, denominators);
}

/**
 * Returns `{players, hasScoringStat, boards}` for the games in `scope`. There is one board for each
 * enabled stat and rate of `league`, with one unranked row for each of `participants`.
 */
export async function selectLeaderboards({ database }, league, scope, participants) {
  const scoringStats = league.enabledStats.filter(stat => stat.isScoring);
  const hasScoringStat = scoringStats.length > 0;
  const players = withScoringLikelihood(
    participants,
    hasScoringStat ? await selectScoringGameCounts(database, scope, scoringStats) : null,
  );
  const totalsByStatId = groupBy(
    await selectStatTotals(database, scope, league.enabledStats),
    row => row.statId,
  );
  const statBoards = league.enabledStats.map(stat =>
    buildStatBoard(stat, players, totalsByStatId.get(stat.id) ?? []),
  );
  const rateBoards = await Promise.all(
    league.rates.map(rate => selectRateBoard(database, scope, rate, players)),
  );
  return { players, hasScoringStat, boards: [...statBoards, ...rateBoards] };
}
