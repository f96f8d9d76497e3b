import { groupBy } from '../../../utils/collections';
import { addCalendarDays, formatDate } from '../../../utils/dates';
import { isSameName, normalizeName } from '../../../utils/text';
import { formatGameId } from '../../export/exportedIds';
import { formatOutcome } from '../../games/gameOutcome';

const EXPORTED_GAME_ID_PATTERN = /^g\d+-[0-9a-z]{8,}$/;

/** Returns a key that survives a spreadsheet, which rewrites "007" as "7" or "7.0". */
export function normalizeGameId(gameIdText) {
  return gameIdText.toLowerCase().replace(/^0*([1-9]\d*|0)(?:[.,]0+)?$/, '$1');
}

export function describeGame({ date, opponent }) {
  return `${opponent} on ${formatDate(date)}`;
}

function hasSameScore(left, right) {
  return ['ourScore', 'theirScore', 'result'].every(field => left[field] === right[field]);
}

/** A blank date or opponent in `fields` fits any. */
function fitsFixture(version, { date, opponent }) {
  return (
    (date === '' || version.date === date) &&
    (opponent === '' || isSameName(version.opponent, opponent))
  );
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

function createGameIndex(storedGames, league) {
  const indexGames = listKeys => {
    const entries = storedGames.flatMap(game =>
      [...new Set(listKeys(game))].map(key => ({ key, game })),
    );
    const entriesByKey = groupBy(entries, entry => entry.key);
    return key => (entriesByKey.get(key) ?? []).map(entry => entry.game);
  };
  // A row id is never a key: a file's "12" has nothing to do with the game whose id is 12.
  const listById = indexGames(game =>
    [game, { id: game.id }].map(ids => normalizeGameId(formatGameId(ids, league))),
  );
  const listByDate = indexGames(game => game.versions.map(version => version.date));

  /** Prefers the games that fit now to those that fitted before a correction. */
  function listByFixture(fields) {
    const games = listByDate(fields.date).filter(game =>
      game.versions.some(version => fitsFixture(version, fields)),
    );
    const currentGames = games.filter(game => fitsFixture(game.versions[0], fields));
    return currentGames.length > 0 ? currentGames : games;
  }

  /** A team's numbers restart, so only the app's own ID identifies a game on another date. */
  function listIdentified({ gameId, fields }) {
    const idKey = normalizeGameId(gameId);
    const fixtureGames = listByFixture(fields);
    return listById(idKey).filter(game => {
      const fits = changes =>
        game.versions.some(version => fitsFixture(version, { ...fields, ...changes }));
      const isCorrected =
        (fields.date !== '' && fits({ opponent: '' })) ||
        (EXPORTED_GAME_ID_PATTERN.test(idKey) && fits({ date: '' }));
      return fits({}) || (fixtureGames.length === 0 && isCorrected);
    });
  }

  /** Returns the games with the same opponent and score, a day apart or under the same ID. */
  function listNearMatches({ gameId, fields }) {
    const nearbyGames = [0, -1, 1].flatMap(dayCount =>
      listByDate(addCalendarDays(fields.date, dayCount)),
    );
    return [...nearbyGames, ...listById(normalizeGameId(gameId))].filter(
      ({ versions: [current] }) =>
        isSameName(current.opponent, fields.opponent) && hasSameScore(current, fields),
    );
  }

  return { listByDate, listByFixture, listIdentified, listNearMatches };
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

function askAboutNearMatch(game, storedGame, ask) {
  const [current] = storedGame.versions;
  const answer = ask({
    key: `nearMatch ${game.number}`,
    text: `Is row ${game.number}, vs ${describeGame(game.fields)}, the game that you have on ${formatDate(current.date)} (${formatOutcome(current)})?`,
    options: [
      { value: 'same', title: 'The same game', detail: 'It takes the date in this row' },
      { value: 'different', title: 'Another game' },
    ],
  });
  return answer === 'same';
}

/**
 * Returns the distinct games of a file, each with the `storedGame` that it describes, if any. Games
 * that cannot be told from stored ones, or that refer to none and have no result, are reported.
 */
export async function matchGames(fileGames, storedGames, { context, reader, ask, forEachRow }) {
  const index = createGameIndex(storedGames, context.league);
  const games = joinRepeatedGames(fileGames, reader).sort(
    (left, right) => left.number - right.number,
  );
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

  /** Runs `match` on each game that is still open, so that surer matches take their games first. */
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
    const rivals =
      openGamesByDate
        .get(fields.date)
        ?.filter(other => other !== game && fitsFixture(other.fields, fields)) ?? [];
    if (candidates.length === 1 && rivals.length === 0) {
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
    if (nearMatch && askAboutNearMatch(game, nearMatch, ask)) {
      pairGames(game, nearMatch);
    }
  });
  return games.filter(game => !game.isDropped);
}
