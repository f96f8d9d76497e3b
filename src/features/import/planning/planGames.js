import { formatGameId } from '../../export/exportedIds';
import { createGameIndex, normalizeGameId } from './createGameIndex';
import { matchGameRows } from './matchGameRows';
import { matchPlayers } from './matchPlayers';
import { readGameRows } from './readGameRows';
import { reviseGame } from './reviseGame';

function listAttendeeIds({ row, attendees }, players, reader) {
  const attendeeIds = attendees.map(reference => players.getPlayer(reference).id);
  const repeatedAttendee = attendees.find(
    (_reference, index) => attendeeIds.indexOf(attendeeIds[index]) !== index,
  );
  if (repeatedAttendee) {
    reader.reportField(row, 'attendees', `${repeatedAttendee.name} is listed twice`);
  }
  return attendeeIds;
}

/** A game that was matched by date and opponent adopts the file's Game ID, for its stats file. */
function needsSourceId(game, gameId, league) {
  return (
    gameId !== '' &&
    game.sourceId === null &&
    normalizeGameId(gameId) !== normalizeGameId(formatGameId(game, league))
  );
}

export function planGames({ rows, formats, reader, context, choices, clock }) {
  const { league, nextIds } = context;
  const gameRows = readGameRows(rows, reader, {
    league,
    clock,
    scoreOrder: formats.scoreOrder?.value,
  });
  const gameByRow = matchGameRows(gameRows, createGameIndex(context.games, league), reader);
  const players = matchPlayers(
    gameRows.flatMap(({ attendees }) => attendees),
    context,
    choices.players,
  );
  const newGames = [];
  const revisedGames = [];
  const sourceIds = [];

  for (const gameRow of gameRows) {
    const { gameId, fields } = gameRow;
    const attendeeIds = listAttendeeIds(gameRow, players, reader);
    const storedGame = gameByRow.get(gameRow);
    if (!storedGame) {
      const id = nextIds.game + newGames.length;
      const sourceId = gameId || null;
      newGames.push({ ...fields, id, leagueId: league.id, sourceId, attendeeIds, statValues: [] });
      continue;
    }
    revisedGames.push(reviseGame(storedGame, { fields, attendeeIds }));
    if (needsSourceId(storedGame, gameId, league)) {
      sourceIds.push({ id: storedGame.id, sourceId: gameId });
    }
  }

  return {
    players,
    newGames,
    revisedGames: revisedGames.filter(Boolean),
    sourceIds,
    unchangedCount: revisedGames.filter(game => game === null).length,
  };
}
