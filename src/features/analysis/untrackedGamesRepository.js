import { groupBy } from '../../utils/collections';
import { addInputStatIds } from './lineSql';

// A blank count usually means none. In the games from before a stat was enabled, it means unknown.

/** The games up to `untrackedUntil` that precede the first value of any of `statIds`. */
async function selectEarlierGameIds({ database, league }, untrackedUntil, statIds) {
  const games = await database.selectRows(
    `SELECT id, date, EXISTS (
       SELECT 1 FROM StatEntry INDEXED BY StatEntryByGame
       WHERE gameId = Game.id AND leagueId = Game.leagueId AND statId IN (${statIds})
     ) AS hasValue
     FROM Game WHERE leagueId = ? AND date <= ? AND NOT isForfeit ORDER BY date`,
    [league.id, untrackedUntil],
  );
  const firstDate = games.find(game => game.hasValue)?.date;
  return games.filter(game => !firstDate || game.date < firstDate).map(game => game.id);
}

/**
 * Returns `{gameIds, statNames}` for the games from before one of `statIds`, or an input of one, was
 * tracked; null if there are none. A value or a typed sum in an earlier game moves the start of
 * tracking to that game. Stats enabled together share the start, because a rare one can stay blank.
 */
export async function selectUntrackedGames(context, statIds) {
  const { league } = context;
  const inputIds = addInputStatIds(league, statIds);
  const sumIds = league.derivedStats.map(sum => sum.statId).filter(id => statIds.includes(id));
  const lateStats = league.stats.filter(
    stat => stat.untrackedUntil && inputIds.includes(stat.id) && !sumIds.includes(stat.id),
  );
  const gameIds = new Set();
  const statNames = [];
  for (const [date, stats] of groupBy(lateStats, stat => stat.untrackedUntil)) {
    const startStatIds = [...stats.map(stat => stat.id), ...sumIds];
    const earlierIds = await selectEarlierGameIds(context, date, startStatIds);
    earlierIds.forEach(id => gameIds.add(id));
    statNames.push(...(earlierIds.length > 0 ? stats.map(stat => stat.name) : []));
  }
  return gameIds.size > 0 ? { gameIds: [...gameIds], statNames } : null;
}
