import { createIdGenerator } from '../../database/createIdGenerator';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { buildDraftDeleteCommand } from '../drafts/draftsRepository';
import { selectLeague } from '../leagues/leaguesRepository';
import { buildRosterInsertCommand } from '../leagues/rosterRepository';
import { areGamesEqual } from './areGamesEqual';
import { buildGameCommands } from './gameCommands';
import { getGameDraftKey } from './gameDrafts';
import { buildDayOrderCommand, NEWEST_FIRST_SQL } from './gameOrder';
import { OUTCOME_FIELDS } from './gameOutcome';

export const MISSING_GAME_MESSAGE = 'This game has been deleted.';

function parseGameRow(row) {
  return { ...row, isForfeit: row.isForfeit === 1 };
}

async function selectGameRows(database, condition, params) {
  const rows = await database.selectRows(
    `SELECT id, opponent, date, venue, ${OUTCOME_FIELDS.join(', ')} FROM Game
      WHERE ${condition} ORDER BY ${NEWEST_FIRST_SQL}`,
    params,
  );
  return rows.map(parseGameRow);
}

/** Returns the league's games with their outcomes (see gameOutcome.js), newest first. */
export function selectGames({ database }, leagueId) {
  return selectGameRows(database, 'leagueId = ?', [leagueId]);
}

/** Returns those of selectGames that were played on `date`, first to last. */
export async function selectDayGames({ database }, { leagueId, date }) {
  return (await selectGameRows(database, 'leagueId = ? AND date = ?', [leagueId, date])).reverse();
}

/**
 * Returns the Game row with `attendees` ({id, name}, by name), `attendeeIds` and `statValues`
 * ({playerId, statId, value}, disabled stats included), or null.
 */
export async function selectGame({ database }, gameId) {
  const [game] = await database.selectRows('SELECT * FROM Game WHERE id = ?', [gameId]);
  if (!game) {
    return null;
  }
  const attendees = sortByName(
    await database.selectRows(
      'SELECT id, name FROM Attendance JOIN Player ON id = playerId WHERE gameId = ?',
      [gameId],
    ),
  );
  const statValues = await database.selectRows(
    'SELECT playerId, statId, value FROM StatEntry WHERE gameId = ?',
    [gameId],
  );
  return {
    ...parseGameRow(game),
    attendees,
    attendeeIds: attendees.map(player => player.id),
    statValues,
  };
}

/** Returns the `{id, name}` of those of `playerIds` that exist. */
export function selectPlayerNames({ database }, playerIds) {
  return database.selectRows(
    'SELECT id, name FROM Player WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(playerIds)],
  );
}

/**
 * Returns `game` as it can be stored in `league`, with the names of its `attendees`. A draft or an
 * earlier revision can name a player or stat that has since been deleted; those are omitted.
 */
export async function resolveGame(services, game, league) {
  const attendees = await selectPlayerNames(services, game.attendeeIds);
  const attendeeIds = attendees.map(player => player.id);
  const statIds = new Set(league.stats.map(stat => stat.id));
  const statValues = game.statValues.filter(
    ({ playerId, statId, value }) =>
      value !== null && statIds.has(statId) && attendeeIds.includes(playerId),
  );
  const scores = league.sport.scoreUnit === null ? { ourScore: null, theirScore: null } : {};
  return { ...game, ...scores, leagueId: league.id, attendees, attendeeIds, statValues };
}

/**
 * Builds the commands that store `game`, from resolveGame, as one revision. An attendee who has
 * since left the roster rejoins it.
 */
export function buildRevisionCommands({ clock }, game, league) {
  return [
    buildRosterInsertCommand(game.attendeeIds.map(playerId => ({ leagueId: league.id, playerId }))),
    ...buildGameCommands({
      games: [game],
      players: game.attendees,
      stats: league.stats,
      savedAt: clock.getCurrentTime().toISOString(),
    }),
  ];
}

/** Adds to `statValues` the stored values of disabled stats, except where it has its own. */
function mergeDisabledValues(statValues, storedValues, league) {
  const enabledStatIds = new Set(league.enabledStats.map(stat => stat.id));
  const givenKeys = new Set(statValues.map(entry => `${entry.playerId}:${entry.statId}`));
  const retainedValues = storedValues.filter(
    ({ playerId, statId }) =>
      !enabledStatIds.has(statId) && !givenKeys.has(`${playerId}:${statId}`),
  );
  return [...statValues, ...retainedValues];
}

/** Returns game `gameId` for an edit, which is refused unless it is still at `baseRevision`. */
export async function selectGameToRevise(services, gameId, baseRevision) {
  const game = await selectGame(services, gameId);
  if (!game) {
    throw new UserFacingError(MISSING_GAME_MESSAGE);
  }
  if (baseRevision !== undefined && baseRevision !== game.revision) {
    throw new UserFacingError('This game has just changed. Save again to add your changes to it.');
  }
  return game;
}

/**
 * Creates a game, or adds a revision to game `id` if anything changed, and deletes its draft.
 * `baseRevision` is the revision that the edit was made on. Returns the id.
 */
export async function saveGame(services, { id, baseRevision, leagueId, statValues, ...fields }) {
  const { database } = services;
  const league = await selectLeague(services, leagueId);
  const storedGame = id ? await selectGameToRevise(services, id, baseRevision) : null;
  const generateId = await createIdGenerator(database, 'Game');
  const revision = {
    ...fields,
    id: id ?? generateId(),
    revision: (storedGame?.revision ?? 0) + 1,
    statValues: mergeDisabledValues(statValues, storedGame?.statValues ?? [], league),
  };
  const game = await resolveGame(services, revision, league);
  const isChanged = !storedGame || !areGamesEqual(game, storedGame);

  await database.executeTransaction([
    ...(isChanged ? buildRevisionCommands(services, game, league) : []),
    buildDraftDeleteCommand(getGameDraftKey({ leagueId, gameId: id })),
  ]);
  return game.id;
}

/** Puts `gameIds`, all of a league's games of one date, in order from first to last. */
export async function orderGames({ database }, gameIds) {
  await database.executeTransaction([buildDayOrderCommand(gameIds)]);
}
