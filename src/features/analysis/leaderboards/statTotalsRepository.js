import { buildTermSumsSql, buildStoredValuesSql, buildValuesSql } from '../lineSql';
import { hasBestColumn } from './boardKinds';

// Totals are a Map from a player's id to `{total, recordedCount, best}`, for the players with a
// value. `best` is absent where no board shows it.

async function selectTotals(database, valuesSql, stat) {
  const bestSql = hasBestColumn(stat)
    ? `, ${stat.higherIsBetter ? 'MAX' : 'MIN'}(value) AS best`
    : '';
  const rows = await database.selectRows(
    `SELECT playerId, SUM(value) AS total, COUNT(*) AS recordedCount ${bestSql}
     FROM (${valuesSql}) GROUP BY playerId`,
  );
  return new Map(rows.map(row => [row.playerId, row]));
}

/** True when each of `players` has a value in every game, so that no line needs to be examined. */
export function hasNoBlanks(totals, players) {
  return players.every(player => totals.get(player.id)?.recordedCount === player.gameCount);
}

/**
 * Returns `totalsByStatId` for `stats`, derived values included, and `league` without the derived
 * stats that have no blank, so that later queries do not read their inputs.
 */
export async function selectStatTotals({ database, league, scope, players }, stats) {
  const storedTotals = await Promise.all(
    stats.map(stat => selectTotals(database, buildStoredValuesSql(scope, stat.id), stat)),
  );
  const totalsByStatId = new Map(stats.map((stat, index) => [stat.id, storedTotals[index]]));
  const derivedStats = league.derivedStats.filter(
    ({ statId }) => !hasNoBlanks(totalsByStatId.get(statId) ?? new Map(), players),
  );
  for (const stat of stats.filter(({ id }) => derivedStats.some(({ statId }) => statId === id))) {
    const valuesSql = buildValuesSql({ league, scope }, stat.id);
    totalsByStatId.set(stat.id, await selectTotals(database, valuesSql, stat));
  }
  return { totalsByStatId, league: { ...league, derivedStats } };
}

/** Returns the totals of one of the league's `differences`, given as a stat with its `terms`. */
export function selectDifferenceTotals({ database, scope }, stat) {
  return selectTotals(database, buildTermSumsSql(scope, stat.terms), stat);
}
