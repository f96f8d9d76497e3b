import {
  buildComputedValuesSql,
  buildStoredValuesSql,
  buildValuesSql,
  getDerivedTerms,
} from '../lineSql';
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

/** Returns the totals of `stat`, its derived values included. */
export async function selectStatTotals({ database, league, scope, players }, stat) {
  const storedTotals = await selectTotals(database, buildStoredValuesSql(scope, stat.id), stat);
  return getDerivedTerms(league, stat.id).length === 0 || hasNoBlanks(storedTotals, players)
    ? storedTotals
    : selectTotals(database, buildValuesSql(scope, league, stat.id), stat);
}

/** Returns the totals of one of the league's `differences`, given as a stat with its `terms`. */
export function selectDifferenceTotals({ database, scope }, stat) {
  return selectTotals(database, buildComputedValuesSql(scope, stat.terms, []), stat);
}
