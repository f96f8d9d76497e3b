import { groupBy } from '../../../utils/collections';
import { createGameReader } from './createGameReader';
import { createPlayerReader } from './createPlayerReader';
import { defineStats } from './defineStats';
import { isStatColumn } from './matchColumns';
import { matchPlayers } from './matchPlayers';
import { reviseGame } from './reviseGame';

/** Returns the attendees and values that `statRows`, all of one game, contribute. */
function readGameValues(statRows, { statColumns, players, reader }) {
  const rowByPlayerId = new Map();
  const statValues = [];
  for (const { row, reference } of statRows) {
    const playerId = players.getPlayer(reference).id;
    if (rowByPlayerId.has(playerId)) {
      reader.reportField(
        row,
        'player',
        `Row ${rowByPlayerId.get(playerId).number} has this player in the same game. Remove one, or give two people different Player IDs`,
      );
    }
    rowByPlayerId.set(playerId, row);
    for (const column of statColumns) {
      const value = reader.readValue(row, column, column.stat.valueType);
      if (typeof value === 'number') {
        statValues.push({ playerId, statId: column.stat.id, value });
      }
    }
  }
  return { attendeeIds: [...rowByPlayerId.keys()], statValues };
}

export function planPlayerStats(input) {
  const { rows, columns, reader, context, choices } = input;
  const { statColumns, newStats } = defineStats(columns.filter(isStatColumn), input);
  const readGame = createGameReader(reader, context);
  const readPlayer = createPlayerReader(reader);
  const statRows = rows
    .map(row => ({ row, game: readGame(row), reference: readPlayer(row) }))
    .filter(({ game, reference }) => game && reference);
  const players = matchPlayers(
    statRows.map(({ reference }) => reference),
    context,
    choices.players,
  );

  const rowsByGame = groupBy(statRows, ({ game }) => game);
  const revisedGames = [...rowsByGame]
    .map(([game, gameRows]) =>
      reviseGame(game, readGameValues(gameRows, { statColumns, players, reader })),
    )
    .filter(Boolean);
  // A hidden stat is shown again only if it receives a value, so a repeated import changes nothing.
  const statsToEnable = statColumns
    .map(column => column.stat)
    .filter(
      stat =>
        newStats.includes(stat) ||
        (!stat.isEnabled &&
          revisedGames.some(game => game.writtenValues.some(({ statId }) => statId === stat.id))),
    );

  return {
    players,
    newStats,
    statsToEnable,
    revisedGames,
    unchangedCount: rowsByGame.size - revisedGames.length,
  };
}
