import {
  addInputStatIds,
  buildBlankLinesSql,
  buildTermSumSql,
  buildValueSql,
  getDerivedTerms,
} from '../lineSql';
import { hasNoBlanks } from './statTotalsRepository';

// A role, a rate and scoring likelihood each count some of a player's games. These functions find
// the games to leave out, and return Maps keyed by player id. Their `context` is `{database, league,
// scope, players, totalsByStatId}`.

async function selectRowsByPlayerId(database, sql) {
  return new Map((await database.selectRows(sql)).map(row => [row.playerId, row]));
}

function mapPlayers(players, getValue) {
  return new Map(players.map(player => [player.id, getValue(player)]));
}

/**
 * Finds the lines that have no value in any stat of one of `statIdGroups`. Returns each player's
 * `gameCount` of them, and under each id of `summedStatIds` that stat's total in them.
 */
function selectExcludedTotals(context, statIdGroups, summedStatIds) {
  const { database, league, scope, players, totalsByStatId } = context;
  const isComplete = id => totalsByStatId.has(id) && hasNoBlanks(totalsByStatId.get(id), players);
  const lineQueries = statIdGroups
    .filter(statIds => !statIds.some(isComplete))
    .map(statIds => buildBlankLinesSql(scope, addInputStatIds(league, statIds)));
  if (lineQueries.length === 0) {
    return new Map();
  }
  const sumColumns = summedStatIds.map(id => `, TOTAL(${buildValueSql(league, id)}) AS "${id}"`);
  return selectRowsByPlayerId(
    database,
    `SELECT playerId, COUNT(*) AS gameCount ${sumColumns.join('')}
     FROM (${lineQueries.join(' UNION ')}) AS Line GROUP BY playerId`,
  );
}

function countRemainingGames(player, excludedTotals) {
  return player.gameCount - (excludedTotals.get(player.id)?.gameCount ?? 0);
}

/** Returns the number of games in which each player has a value in any of `statIds`. */
export async function selectGameCounts(context, statIds) {
  const excludedTotals = await selectExcludedTotals(context, [statIds], []);
  return mapPlayers(context.players, player => countRemainingGames(player, excludedTotals));
}

/**
 * Finds the players for whom a sum in `statIds` is unknown in some game: it is blank beside a
 * positive input, and cannot be derived because another input is disabled.
 */
function selectPlayersWithUnknownSums({ database, league, scope }, statIds) {
  const lineQueries = league.partialSums
    .filter(({ statId }) => statIds.includes(statId))
    .map(
      ({ statId, terms }) => `SELECT playerId FROM (${buildBlankLinesSql(scope, [statId])}) AS Line
        WHERE ${buildTermSumSql(terms)} > 0`,
    );
  return lineQueries.length === 0
    ? new Map()
    : selectRowsByPlayerId(database, lineQueries.join(' UNION '));
}

/**
 * Returns each player's `{numerator, denominator, recordedCount}` over the games that `rate` counts.
 * No game counts for a player with an unknown input, since the rest would give a biased rate.
 */
export async function selectRateTotals(context, rate) {
  const { numeratorTerms, denominatorTerms, countedStatIds, requiredStatIds } = rate;
  const statIdGroups = [countedStatIds, ...requiredStatIds.map(statId => [statId])];
  const termStatIds = new Set([...numeratorTerms, ...denominatorTerms].map(term => term.statId));
  // A stat that is in every group is blank in every excluded line.
  const summedStatIds = [...termStatIds].filter(id => !statIdGroups.every(ids => ids.includes(id)));
  const excludedTotals = await selectExcludedTotals(context, statIdGroups, summedStatIds);
  const unknownPlayers = await selectPlayersWithUnknownSums(context, [...termStatIds]);

  function sumTerms(terms, playerId) {
    return terms.reduce((sum, { statId, weight }) => {
      const total = context.totalsByStatId.get(statId).get(playerId)?.total ?? 0;
      return sum + weight * (total - (excludedTotals.get(playerId)?.[statId] ?? 0));
    }, 0);
  }

  return mapPlayers(context.players, player =>
    unknownPlayers.has(player.id)
      ? { numerator: 0, denominator: 0, recordedCount: 0 }
      : {
          numerator: sumTerms(numeratorTerms, player.id),
          denominator: sumTerms(denominatorTerms, player.id),
          recordedCount: countRemainingGames(player, excludedTotals),
        },
  );
}

/** Returns the number of games in which each player has at least 1 in any of `scoringStatIds`. */
export async function selectScoringGameCounts(
  { database, league, scope, players },
  scoringStatIds,
) {
  const derivedConditions = scoringStatIds
    .filter(statId => getDerivedTerms(league, statId).length > 0)
    .map(statId => `AND IFNULL(${buildValueSql(league, statId)}, 0) < 1`);
  const scorelessCounts = await selectRowsByPlayerId(
    database,
    `SELECT playerId, COUNT(*) AS gameCount
     FROM (${buildBlankLinesSql(scope, scoringStatIds, 1)}) AS Line
     WHERE TRUE ${derivedConditions.join(' ')} GROUP BY playerId`,
  );
  return mapPlayers(players, player => countRemainingGames(player, scorelessCounts));
}
