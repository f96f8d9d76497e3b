import { groupBy } from '../../../utils/collections';
import { memoizeByText } from '../reading/createRowReader';
import { createGameIndex, normalizeGameId } from './createGameIndex';
import { createPlayerReader } from './createPlayerReader';
import { defineStats } from './defineStats';
import { isStatColumn } from './matchColumns';
import { matchPlayers } from './matchPlayers';
import { reviseGame } from './reviseGame';

const UNKNOWN_GAME_MESSAGE = 'This league has no such game. Import or record the game first';
const AMBIGUOUS_GAME_MESSAGE =
  'More than one game fits. Add the Game ID from the games file or this league’s export';

/** Returns a function from a row to its stored game; undefined after reporting why there is none. */
function createGameReader(reader, { games, league }) {
  const gameIndex = createGameIndex(games, league);
  const unknownIdKeyByGame = new Map();

  function findGame(reference) {
    const { gameId, date } = reference;
    const identifiedGame = gameIndex.findByGameId(reference);
    if (identifiedGame.value || identifiedGame.error) {
      return { ...identifiedGame, field: 'gameId' };
    }
    const [game, otherGame] = gameIndex.listCandidates(reference);
    if (!game) {
      const isIdReported = gameId !== '' || !reader.getColumn('date');
      const error = gameId || date ? UNKNOWN_GAME_MESSAGE : 'Enter the date or Game ID of the game';
      return { error, field: isIdReported ? 'gameId' : 'date' };
    }
    // Two Game IDs that the league does not know are two games, and cannot share the one it has.
    const idKey = normalizeGameId(gameId);
    if (idKey !== '' && !unknownIdKeyByGame.has(game)) {
      unknownIdKeyByGame.set(game, idKey);
    }
    const isTaken = idKey !== '' && unknownIdKeyByGame.get(game) !== idKey;
    return otherGame || isTaken
      ? { error: AMBIGUOUS_GAME_MESSAGE, field: 'date' }
      : { value: game };
  }

  const findGameByJson = memoizeByText(json => findGame(JSON.parse(json)));

  return function readGame(row) {
    const date = reader.getText(row, 'date') === '' ? '' : reader.readDate(row);
    if (date === undefined) {
      return undefined;
    }
    const gameId = reader.getText(row, 'gameId');
    const opponent = reader.getText(row, 'opponent');
    const { value, error, field } = findGameByJson(JSON.stringify({ gameId, date, opponent }));
    if (error) {
      reader.reportField(row, field, error);
    }
    return value;
  };
}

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
