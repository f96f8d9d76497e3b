import {
  addInputStatIds,
  buildStoredLinesSql,
  buildBlankWholeLinesSql,
  buildValueSql,
  buildValuesSql,
} from '../lineSql';
import { hasNoBlanks } from './statTotalsRepository';

// A role, a rate and scoring likelihood each count only some of a player's games. These functions
// return Maps keyed by player id. Their `context` is `{database, league, scope, players,
// totalsByStatId}`.

async function selectRowsByPlayerId({ database }, sql) {
  return new Map((await database.selectRows(sql)).map(row => [row.playerId, row]));
}

function mapPlayers(players, getValue) {
  return new Map(players.map(player => [player.id, getValue(player)]));
}

async function selectLineCounts(context, linesSql) {
  const rows = await selectRowsByPlayerId(
    context,
    `SELECT playerId, COUNT(*) AS lineCount FROM (${linesSql}) GROUP BY playerId`,
  );
  return mapPlayers(context.players, player => rows.get(player.id)?.lineCount ?? 0);
}

export function selectAttendedGameCounts(context) {
  return selectLineCounts(
    context,
    `SELECT playerId FROM Attendance WHERE ${context.scope.condition}`,
  );
}

/** Returns the number of games in which each player has a value in every one of `statIdGroups`. */
export function selectGameCounts(context, statIdGroups) {
  const { league, scope, players, totalsByStatId } = context;
  const isComplete = id => totalsByStatId.has(id) && hasNoBlanks(totalsByStatId.get(id), players);
  const groups = statIdGroups.filter(statIds => !statIds.some(isComplete));
  if (groups.length === 0) {
    return mapPlayers(players, player => player.gameCount);
  }
  const [firstStatId, ...otherStatIds] = groups.flat();
  if (otherStatIds.length === 0 && totalsByStatId.has(firstStatId)) {
    const totals = totalsByStatId.get(firstStatId);
    return mapPlayers(players, player => totals.get(player.id)?.recordedCount ?? 0);
  }
  const lineQueries = groups.map(statIds =>
    buildStoredLinesSql(scope, addInputStatIds(league, statIds)),
  );
  return selectLineCounts(context, lineQueries.join(' INTERSECT '));
}

/**
 * Returns each player's totals of `statIds`, under those ids, over the lines that have no value in
 * one of `statIdGroups`.
 */
function selectUncountedTotals(context, statIds, statIdGroups) {
  const { league, scope } = context;
  const lineQueries = statIdGroups.map(group =>
    buildStoredLinesSql(scope, addInputStatIds(league, statIds), addInputStatIds(league, group)),
  );
  const totalColumns = statIds.map(id => `TOTAL(${buildValueSql(league, id)}) AS "${id}"`);
  return selectRowsByPlayerId(
    context,
    `SELECT playerId, ${totalColumns} FROM (${lineQueries.join(' UNION ')}) AS Line GROUP BY playerId`,
  );
}

/** Finds the players for whom a sum in `statIds` is unknown in some game, with its `statId`. */
function selectPlayersWithUnknownSums(context, statIds) {
  const { league, scope } = context;
  const lineQueries = league.partialSums
    .filter(({ statId }) => statIds.includes(statId))
    .map(
      sum =>
        `SELECT DISTINCT playerId, ${sum.statId} AS statId FROM (${buildBlankWholeLinesSql(scope, sum)})`,
    );
  return lineQueries.length === 0
    ? new Map()
    : selectRowsByPlayerId(context, lineQueries.join(' UNION '));
}

/**
 * Returns each player's `{numerator, denominator, recordedCount}` over the games that `rate` counts.
 * `unknownStatName` names an input that is unknown in some game; the rest would give a biased rate.
 */
export async function selectRateTotals(context, rate) {
  const { league, players, totalsByStatId } = context;
  const { numeratorTerms, denominatorTerms, countedStatIds, requiredStatIds } = rate;
  const statIdGroups = [countedStatIds, ...requiredStatIds.map(statId => [statId])];
  const gameCounts = await selectGameCounts(context, statIdGroups);
  // A stat that is in every group is blank in every game that is not counted.
  const termStatIds = new Set([...numeratorTerms, ...denominatorTerms].map(term => term.statId));
  const statIds = [...termStatIds].filter(id => !statIdGroups.every(group => group.includes(id)));
  const hasUncountedGames = players.some(player => gameCounts.get(player.id) < player.gameCount);
  const uncountedTotals =
    hasUncountedGames && statIds.length > 0
      ? await selectUncountedTotals(context, statIds, statIdGroups)
      : new Map();
  const unknownPlayers = await selectPlayersWithUnknownSums(context, [...termStatIds]);

  function sumTerms(terms, playerId) {
    return terms.reduce((sum, { statId, weight }) => {
      const total = totalsByStatId.get(statId).get(playerId)?.total ?? 0;
      return sum + weight * (total - (uncountedTotals.get(playerId)?.[statId] ?? 0));
    }, 0);
  }

  return mapPlayers(players, player => {
    const unknownStatId = unknownPlayers.get(player.id)?.statId;
    return {
      numerator: sumTerms(numeratorTerms, player.id),
      denominator: sumTerms(denominatorTerms, player.id),
      recordedCount: gameCounts.get(player.id),
      unknownStatName: league.stats.find(stat => stat.id === unknownStatId)?.name ?? null,
    };
  });
}

/** Returns the number of games in which each player has at least 1 in any of `scoringStatIds`. */
export function selectScoringGameCounts(context, scoringStatIds) {
  const lineQueries = scoringStatIds.map(statId => {
    const valuesSql = buildValuesSql(context, statId);
    return `SELECT playerId, gameId FROM (${valuesSql}) WHERE value >= 1`;
  });
  return selectLineCounts(context, lineQueries.join(' UNION '));
}
