import { groupBy } from '../../../utils/collections';
import { normalizeSearchText } from '../../../utils/text';
import { describeGame, normalizeGameId } from './createGameIndex';

function getFixtureKey({ fields }) {
  return `${fields.date} ${normalizeSearchText(fields.opponent)}`;
}

function hasSameOutcome(game, fields) {
  return ['ourScore', 'theirScore', 'result'].every(field => game[field] === fields[field]);
}

function reportRepeatedRows(gameRows, reader) {
  const identifiedRows = gameRows.filter(({ gameId }) => gameId !== '');
  for (const group of groupBy(identifiedRows, ({ gameId }) => normalizeGameId(gameId)).values()) {
    for (const { row } of group.slice(1)) {
      reader.reportField(row, 'gameId', `Row ${group[0].row.number} has the same Game ID`);
    }
  }
  for (const [first, ...others] of groupBy(gameRows, getFixtureKey).values()) {
    for (const { row } of others.filter(({ gameId }) => gameId === '' || first.gameId === '')) {
      reader.reportField(
        row,
        'opponent',
        `Row ${first.row.number} has the same date and opponent. Remove one, or give each a Game ID`,
      );
    }
  }
}

/** Pairs rows that share a date and opponent with the stored games that share them too. */
function matchFixture(fixtureRows, { gameIndex, gameByRow, matchedGames, reader }) {
  const listCandidates = ({ gameId, fields }) =>
    gameIndex.listCandidates({ ...fields, gameId }).filter(game => !matchedGames.has(game));

  for (const gameRow of fixtureRows) {
    const candidates = listCandidates(gameRow);
    const isOnlyPair = fixtureRows.length === 1 && candidates.length === 1;
    const games = candidates.filter(game => isOnlyPair || hasSameOutcome(game, gameRow.fields));
    if (games.length === 1) {
      gameByRow.set(gameRow, games[0]);
      matchedGames.add(games[0]);
    }
  }
  for (const gameRow of fixtureRows) {
    if (!gameByRow.has(gameRow) && listCandidates(gameRow).length > 0) {
      reader.reportField(
        gameRow.row,
        'opponent',
        `It is unclear which game against ${describeGame(gameRow.fields)} this is. Use the Game IDs from this league’s export`,
      );
    }
  }
}

/** Returns a Map from each of `gameRows` that describes a stored game to that game. */
export function matchGameRows(gameRows, gameIndex, reader) {
  reportRepeatedRows(gameRows, reader);
  const gameByRow = new Map();
  const matchedGames = new Set();
  const unmatchedRows = [];
  for (const gameRow of gameRows) {
    const { value: game, error } = gameIndex.findByGameId({ ...gameRow.fields, ...gameRow });
    if (error) {
      reader.reportField(gameRow.row, 'gameId', error);
    } else if (!game) {
      unmatchedRows.push(gameRow);
    } else if (matchedGames.has(game)) {
      reader.reportField(gameRow.row, 'gameId', 'An earlier row is the same game');
    } else {
      gameByRow.set(gameRow, game);
      matchedGames.add(game);
    }
  }
  for (const fixtureRows of groupBy(unmatchedRows, getFixtureKey).values()) {
    matchFixture(fixtureRows, { gameIndex, gameByRow, matchedGames, reader });
  }
  return gameByRow;
}
