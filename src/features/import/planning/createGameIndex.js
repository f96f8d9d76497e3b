import { groupBy } from '../../../utils/collections';
import { addCalendarDays } from '../../../utils/dates';
import { createLikelyMatcher } from '../../../utils/likelyMatches';
import { isSameName } from '../../../utils/text';
import { formatGameId } from '../../export/exportedIds';

const EXPORTED_GAME_ID_PATTERN = /^g\d+-[0-9a-z]{8,}$/;

/** Returns a key that survives a spreadsheet, which rewrites "007" as "7" or "7.0". */
export function normalizeGameId(gameIdText) {
  return gameIdText.toLowerCase().replace(/^0*([1-9]\d*|0)(?:[.,]0+)?$/, '$1');
}

export function hasSameScore(left, right) {
  return ['ourScore', 'theirScore', 'result'].every(field => left[field] === right[field]);
}

/** A blank date or opponent in `fields` fits any. */
export function fitsFixture(version, { date, opponent }) {
  return (
    (date === '' || version.date === date) &&
    (opponent === '' || isSameName(version.opponent, opponent))
  );
}

/** Tells whether two games of one day are against what is probably one opponent, spelled two ways. */
export function isMisspelling(left, right) {
  return (
    left.date === right.date &&
    createLikelyMatcher([{ name: left.opponent }])(right.opponent).length > 0
  );
}

/** Looks up the `storedGames` of `league` by the `gameId` and `fields` of a file's game. */
export function createGameIndex(storedGames, league) {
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

  /**
   * Returns the games with the same opponent and score, a day apart or under the same ID, and those
   * of that day against a likely misspelling of the opponent.
   */
  function listNearMatches({ gameId, fields }) {
    const nearbyGames = [0, -1, 1].flatMap(dayCount =>
      listByDate(addCalendarDays(fields.date, dayCount)),
    );
    return [...nearbyGames, ...listById(normalizeGameId(gameId))].filter(
      ({ versions: [current] }) =>
        (isSameName(current.opponent, fields.opponent) && hasSameScore(current, fields)) ||
        isMisspelling(current, fields),
    );
  }

  return { listByDate, listByFixture, listIdentified, listNearMatches };
}
