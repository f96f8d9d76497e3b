import { groupBy } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { normalizeName } from '../../../utils/text';
import { formatOutcome } from '../../games/gameOutcome';
import {
  createGameIndex,
  fitsFixture,
  hasSameScore,
  isMisspelling,
  normalizeGameId,
} from './createGameIndex';

export function describeGame({ date, opponent }) {
  return `${opponent} on ${formatDate(date)}`;
}

/** Joins the games that share an ID, a date and an opponent, unless their scores differ. */
function joinRepeatedGames(games, reader) {
  const getKey = ({ gameId, fields }) =>
    `${normalizeGameId(gameId)}\n${fields.date}\n${normalizeName(fields.opponent)}`;
  return [...groupBy(games, getKey).values()].flatMap(fixtureGames => {
    const distinctGames = [];
    for (const game of fixtureGames) {
      const isSameGame = ({ fields }) =>
        [fields.result, game.fields.result].includes('') || hasSameScore(fields, game.fields);
      const earlierGame = distinctGames.findLast(other => game.gameId !== '' || isSameGame(other));
      if (!earlierGame) {
        distinctGames.push({ ...game, rows: [...game.rows] });
      } else if (reader.hasField('player') && isSameGame(earlierGame)) {
        earlierGame.rows.push(...game.rows);
        earlierGame.fields = earlierGame.fields.result === '' ? game.fields : earlierGame.fields;
      } else if (game.gameId === '') {
        reader.reportField(
          game,
          'opponent',
          `Row ${earlierGame.number} has the same date, opponent and result. Remove one, or give each a Game ID`,
        );
      } else {
        reader.reportField(game, 'gameId', `Row ${earlierGame.number} has the same Game ID`);
      }
    }
    return distinctGames;
  });
}

/** A typo on one line would split a game in two, so it is reported on the line that has it. */
function reportMisspelledOpponents(games, reader) {
  for (const dayGames of groupBy(
    games,
    ({ fields }) => `${fields.date} ${formatOutcome(fields)}`,
  ).values()) {
    const [mainGame, ...otherGames] = dayGames.sort(
      (left, right) => right.rows.length - left.rows.length,
    );
    for (const game of otherGames.filter(({ fields }) => isMisspelling(mainGame.fields, fields))) {
      const message = `Row ${mainGame.number} has this day and result against ${mainGame.fields.opponent}. Use one spelling, or give each a Game ID`;
      reader.reportField(game, 'opponent', message);
    }
  }
}

/** The games of a doubleheader share players. Lines that share none have a mistyped score. */
function reportConflictingScores(games, reader) {
  const listNames = game => game.rows.map(row => normalizeName(reader.getText(row, 'player')));
  const getKey = ({ fields }) => `${fields.date} ${normalizeName(fields.opponent)}`;
  for (const fixtureGames of groupBy(games, getKey).values()) {
    const [mainGame, ...otherGames] = fixtureGames.sort(
      (left, right) => right.rows.length - left.rows.length,
    );
    const mainNames = otherGames.length > 0 ? listNames(mainGame) : [];
    for (const game of otherGames.filter(
      other => !listNames(other).some(name => mainNames.includes(name)),
    )) {
      const message = `Row ${mainGame.number} has this game as ${formatOutcome(mainGame.fields)}. Use one result, or give each game a Game ID`;
      reader.reportField(game, 'ourScore', message);
    }
  }
}

function explainMissingGame({ gameId, fields }, index) {
  const [sameDayGame] = index.listByDate(fields.date);
  if (sameDayGame && fields.opponent !== '') {
    return [
      'opponent',
      `That day’s game is against ${sameDayGame.versions[0].opponent}. Use that name, or add this game’s result`,
    ];
  }
  return [
    gameId === '' ? 'date' : 'gameId',
    gameId === '' && fields.date === ''
      ? 'Enter the date or Game ID of the game'
      : 'This league has no such game. Add its opponent and result, or record it first',
  ];
}

function askAboutNearMatch(game, storedGame, askQuestion) {
  const [current] = storedGame.versions;
  const answer = askQuestion({
    key: `nearMatch ${game.number}`,
    text: `Is row ${game.number}, vs ${describeGame(game.fields)}, your game vs ${describeGame(current)} (${formatOutcome(current)})?`,
    options: [
      { value: 'same', title: 'The same game', detail: 'It takes this row’s date and spelling' },
      { value: 'different', title: 'Another game' },
    ],
  });
  return answer === 'same';
}

/**
 * Returns the distinct games of a file, each with the `storedGame` that it describes, if any. Games
 * that cannot be told from stored ones, or that refer to none and have no result, are reported.
 */
export async function matchGames(
  fileGames,
  storedGames,
  { context, reader, askQuestion, forEachRow },
) {
  const index = createGameIndex(storedGames, context.league);
  const games = joinRepeatedGames(fileGames, reader).sort(
    (left, right) => left.number - right.number,
  );
  const unnumberedGames = games.filter(game => game.gameId === '' && game.fields.result !== '');
  reportMisspelledOpponents(unnumberedGames, reader);
  if (reader.hasField('player')) {
    reportConflictingScores(unnumberedGames, reader);
  }
  const gameByStoredGame = new Map();
  const isTaken = storedGame => gameByStoredGame.has(storedGame);
  const listCandidates = ({ gameId, fields }) =>
    index.listByFixture(fields).filter(storedGame => gameId === '' || storedGame.sourceId === null);

  function pairGames(game, storedGame) {
    const earlierGame = gameByStoredGame.get(storedGame);
    game.storedGame = storedGame;
    game.isDropped = Boolean(earlierGame);
    if (!earlierGame) {
      gameByStoredGame.set(storedGame, game);
    } else if (
      game.fields.result === '' &&
      (game.gameId === '' || index.listIdentified(game).length > 0)
    ) {
      earlierGame.rows.push(...game.rows);
    } else {
      reader.reportField(
        game,
        game.gameId === '' ? 'opponent' : 'gameId',
        `Row ${earlierGame.number} is the same game`,
      );
    }
  }

  function dropGame(game, field, message) {
    game.isDropped = true;
    reader.reportField(game, field, message);
  }

  /** Runs `match` on each game that is still open, so that stricter rules match first. */
  const matchOpenGames = match =>
    forEachRow(
      games.filter(game => !game.storedGame && !game.isDropped),
      match,
    );
  const pairIfSingle = (game, candidates) =>
    candidates.length === 1 && pairGames(game, candidates[0]);

  await matchOpenGames(game => pairIfSingle(game, index.listIdentified(game)));
  await matchOpenGames(game => {
    const hasScore = ({ versions }) => versions.some(version => hasSameScore(version, game.fields));
    pairIfSingle(
      game,
      listCandidates(game).filter(other => !isTaken(other) && hasScore(other)),
    );
  });
  const openGames = games.filter(game => !game.storedGame && game.fields.result !== '');
  const openGamesByDate = groupBy(openGames, game => game.fields.date);
  await matchOpenGames(game => {
    const { fields } = game;
    const candidates =
      fields.result === ''
        ? [...index.listIdentified(game), ...listCandidates(game)]
        : listCandidates(game).filter(other => !isTaken(other));
    const competingGames =
      openGamesByDate
        .get(fields.date)
        ?.filter(other => other !== game && fitsFixture(other.fields, fields)) ?? [];
    if (candidates.length === 1 && competingGames.length === 0) {
      pairGames(game, candidates[0]);
    } else if (candidates.length > 0) {
      dropGame(
        game,
        game.gameId === '' ? 'date' : 'gameId',
        'More than one game fits. Add its date and score, or the Game ID from this league’s export',
      );
    } else if (fields.result === '') {
      dropGame(game, ...explainMissingGame(game, index));
    }
  });
  await matchOpenGames(game => {
    const nearMatch =
      storedGames.length > 0 && index.listNearMatches(game).find(other => !isTaken(other));
    if (nearMatch && askAboutNearMatch(game, nearMatch, askQuestion)) {
      pairGames(game, nearMatch);
    }
  });
  return games.filter(game => !game.isDropped);
}
