import { indexById } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatSigned, formatValue } from '../../../utils/numberFormatting';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatScore } from '../../games/gameOutcome';
import { findTeamRecords } from './findTeamRecords';

// A summary is `{key, name, valueText, playersText, detail, holders}`. Each holder is `{game,
// player}`, oldest first. The team's records have neither a `playersText` nor a `player`.

function formatRecordValue({ stats, values, separator }) {
  return stats
    .map((stat, index) => {
      const formatSize = value => formatValue(value, stat);
      return stat.isDifference
        ? formatSigned(values[index], formatSize)
        : formatSize(values[index]);
    })
    .join(separator);
}

/** "Runs" is the best game of runs. A lower-is-better count says that it is the fewest. */
function formatRecordName({ name, stats: [stat, ...laterStats] }) {
  const isFewest = laterStats.length === 0 && stat.valueType === 'count' && !stat.higherIsBetter;
  return isFewest ? `Fewest ${name.toLowerCase()}` : name;
}

function formatHolderNames(holders) {
  const playerCount = new Set(holders.map(holder => holder.player)).size;
  return playerCount === 1 ? holders[0].player.displayName : `Shared by ${playerCount}`;
}

function describeHolders(holders) {
  const gameCount = new Set(holders.map(holder => holder.game.id)).size;
  const [{ game }] = holders;
  return gameCount === 1
    ? joinDetails(`vs ${game.opponent}`, formatDate(game.date))
    : `In ${formatCount(gameCount, 'game')}, first on ${formatDate(game.date)}`;
}

/** Summarizes the `records` of selectRecords, whose holders are among `players` and `games`. */
export function summarizePlayerRecords(records, players, games) {
  const playersById = indexById(players);
  const gamesById = indexById(games);
  return records.flatMap(record => {
    // After a write the three lists reload separately, so a holder can be missing from one.
    const holders = record.holders
      .map(({ playerId, gameId }) => ({
        player: playersById.get(playerId),
        game: gamesById.get(gameId),
      }))
      .filter(({ player, game }) => player && game);
    return holders.length === 0
      ? []
      : {
          key: record.key,
          name: formatRecordName(record),
          valueText: formatRecordValue(record),
          playersText: formatHolderNames(holders),
          detail: describeHolders(holders),
          holders,
        };
  });
}

/** Summarizes the biggest win and loss in `games`, given newest first. */
export function summarizeTeamRecords(games) {
  return findTeamRecords(games).map(record => {
    const holders = record.games.map(game => ({ game }));
    return {
      key: record.key,
      name: record.name,
      valueText: formatScore(record.games[0]),
      detail: describeHolders(holders),
      holders,
    };
  });
}
