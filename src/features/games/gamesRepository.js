import { createIdGenerator } from '../../database/createIdGenerator';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { buildDraftDeleteCommand } from '../drafts/draftsRepository';
import { selectLeague } from '../leagues/leaguesRepository';
import { buildRosterInsertCommand } from '../leagues/rosterRepository';
import { buildGameCommands } from './gameCommands';
import { NEWEST_FIRST_SQL } from './gameOrder';
import { OUTCOME_FIELDS } from './gameOutcome';
import { getGameDraftKey } from './getGameDraftKey';

export const MISSING_GAME_MESSAGE = 'This game has been deleted.';

function parseGameRow(row) {
  return { ...row, isForfeit: row.isForfeit === 1 };
}

/** Returns the league's games with their outcomes (see gameOutcome.js), newest first. */
export async function selectGames({ database }, leagueId) {
  const rows = await database.selectRows(
    `SELECT id, opponent, date, venue, ${OUTCOME_FIELDS.join(', ')} FROM Game
      WHERE leagueId = ? ORDER BY ${NEWEST_FIRST_SQL}`,
    [leagueId],
  );
  return rows.map(parseGameRow);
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
 * Builds the commands that store `game` as one revision. A draft or an earlier revision can name
 * a player or stat that has since been deleted; those are omitted. An attendee who has since left
 * the roster rejoins it.
 */
export async function buildRevisionCommands(services, game, league) {
  const players = await selectPlayerNames(services, game.attendeeIds);
  const attendeeIds = players.map(player => player.id);
  const statIds = new Set(league.stats.map(stat => stat.id));
  const statValues = game.statValues.filter(
    ({ playerId, statId, value }) =>
      value !== null && statIds.has(statId) && attendeeIds.includes(playerId),
  );
  const scores = league.sport.scoreUnit === null ? { ourScore: null, theirScore: null } : {};

  return [
    buildRosterInsertCommand(attendeeIds.map(playerId => ({ leagueId: league.id, playerId }))),
    ...buildGameCommands({
      games: [{ ...game, ...scores, leagueId: league.id, attendeeIds, statValues }],
      players,
      stats: league.stats,
      savedAt: services.clock.getCurrentTime().toISOString(),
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

/** Creates a game, or adds a revision to game `id`, and deletes its draft. Returns the id. */
export async function saveGame(services, { id: storedId, leagueId, statValues, ...fields }) {
  const { database } = services;
  const league = await selectLeague(services, leagueId);
  const storedGame = storedId ? await selectGame(services, storedId) : null;
  if (storedId && !storedGame) {
    throw new UserFacingError(MISSING_GAME_MESSAGE);
  }
  const generateId = await createIdGenerator(database, 'Game');
  const game = {
    ...fields,
    id: storedId ?? generateId(),
    revision: (storedGame?.revision ?? 0) + 1,
    statValues: mergeDisabledValues(statValues, storedGame?.statValues ?? [], league),
  };

  await database.executeTransaction([
    ...(await buildRevisionCommands(services, game, league)),
    buildDraftDeleteCommand(getGameDraftKey({ leagueId, gameId: storedId })),
  ]);
  return game.id;
}
