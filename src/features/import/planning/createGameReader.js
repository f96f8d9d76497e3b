import { memoizeByText } from '../reading/createRowReader';
import { createGameIndex, normalizeGameId } from './createGameIndex';

const UNKNOWN_GAME_MESSAGE = 'This league has no such game. Import or record the game first';
const AMBIGUOUS_GAME_MESSAGE =
  'More than one game fits. Add the Game ID from the games file or this league’s export';

/** Returns a function from a row to its stored game; undefined after reporting why there is none. */
export function createGameReader(reader, { games, league }) {
  const gameIndex = createGameIndex(games, league);
  const unknownIdKeyByGame = new Map();

  function explainMissingGame({ gameId, date }) {
    const [sameDayGame] = gameIndex.listCandidates({ gameId, date });
    if (sameDayGame) {
      const error = `That day’s game is against ${sameDayGame.opponent}. Use that name, or add this game first`;
      return { error, field: 'opponent' };
    }
    const isIdReported = gameId !== '' || !reader.getColumn('date');
    const error = gameId || date ? UNKNOWN_GAME_MESSAGE : 'Enter the date or Game ID of the game';
    return { error, field: isIdReported ? 'gameId' : 'date' };
  }

  function findGame(reference) {
    const identifiedGame = gameIndex.findByGameId(reference);
    if (identifiedGame.value || identifiedGame.error) {
      return { ...identifiedGame, field: 'gameId' };
    }
    const [game, otherGame] = gameIndex.listCandidates(reference);
    if (!game) {
      return explainMissingGame(reference);
    }
    // Two Game IDs that the league does not know are two games, and cannot share the one it has.
    const idKey = normalizeGameId(reference.gameId);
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
