import { buildInsertCommand } from '../../database/buildInsertCommand';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { addDisplayNames } from '../players/displayNames';
import { buildSheetPlayerCommands, parsePlayerRow } from '../players/playersRepository';
import { IS_ACTIVE_MEMBER } from '../players/playerStatus';

// Switching a guest on or off makes them a member of the roster.
const SET_ENTRY_ACTIVE =
  'UPDATE RosterEntry SET active = ?, isGuest = 0 WHERE leagueId = ? AND playerId = ?';

/** Returns the league's players by name, guests included, each with a `displayName`. */
export async function selectRoster({ database }, leagueId) {
  const rows = await database.selectRows(
    `SELECT Player.id, name, positions, shirtNumber, isGuest, ${IS_ACTIVE_MEMBER} AS active,
      Player.active AS isPlayerActive, RosterEntry.active AS isRosterActive,
      (SELECT count(*) FROM Attendance
        WHERE leagueId = RosterEntry.leagueId AND playerId = Player.id) AS gameCount
    FROM RosterEntry JOIN Player ON Player.id = RosterEntry.playerId
    WHERE RosterEntry.leagueId = ?`,
    [leagueId],
  );
  const players = sortByName(rows).map(row => ({
    ...parsePlayerRow(row),
    isGuest: Boolean(row.isGuest),
    isPlayerActive: Boolean(row.isPlayerActive),
    isRosterActive: Boolean(row.isRosterActive),
  }));
  return addDisplayNames(players);
}

/**
 * Inserts `entries` of `{leagueId, playerId, shirtNumber?, isGuest?}`. An existing entry changes
 * only by taking a given `shirtNumber`.
 */
export function buildRosterInsertCommand(entries) {
  return buildInsertCommand(
    'RosterEntry',
    ['leagueId', 'playerId', 'active', 'shirtNumber', 'isGuest'],
    entries.map(({ shirtNumber = null, isGuest = false, ...entry }) => ({
      active: !isGuest,
      ...entry,
      shirtNumber,
      isGuest,
    })),
    'ON CONFLICT DO UPDATE SET shirtNumber = excluded.shirtNumber WHERE excluded.shirtNumber NOT NULL',
  );
}

/** Copies the active entries of league `sourceId`, with their numbers, to league `targetId`. */
export function buildRosterCopyCommand(sourceId, targetId) {
  return {
    sql: `INSERT INTO RosterEntry (leagueId, playerId, active, shirtNumber)
      SELECT ?, playerId, 1, shirtNumber FROM RosterEntry JOIN Player ON Player.id = playerId
      WHERE leagueId = ? AND ${IS_ACTIVE_MEMBER}`,
    params: [targetId, sourceId],
  };
}

/** Sets both active flags of each of `playerIds`. */
function buildReactivationCommands(leagueId, playerIds) {
  return [
    { sql: 'UPDATE Player SET active = 1 WHERE id = ?', paramRows: playerIds.map(id => [id]) },
    { sql: SET_ENTRY_ACTIVE, paramRows: playerIds.map(id => [true, leagueId, id]) },
  ];
}

/**
 * Adds `playerIds` and the players of a team sheet's `lines` (see buildSheetPlayerCommands), each
 * with an optional `shirtNumber`, and returns all of their ids. With `isGuest`, those who are new to
 * the roster are guests. Those of `reactivatedIds` become active.
 */
export async function addToRoster(
  services,
  { leagueId, playerIds = [], lines = [], isGuest = false, reactivatedIds = [] },
) {
  const sheet = await buildSheetPlayerCommands(services, lines);
  const entries = [
    ...playerIds.map(playerId => ({ playerId })),
    ...lines.map((line, index) => ({
      playerId: sheet.playerIds[index],
      shirtNumber: line.shirtNumber || null,
    })),
  ];
  await services.database.executeTransaction([
    ...sheet.commands,
    buildRosterInsertCommand(entries.map(entry => ({ ...entry, leagueId, isGuest }))),
    ...buildReactivationCommands(leagueId, reactivatedIds),
  ]);
  return [...new Set(entries.map(entry => entry.playerId))];
}

/** `shirtNumber` is text of up to 3 digits, or null for none. */
export async function setShirtNumber({ database }, { leagueId, playerId, shirtNumber }) {
  await database.executeTransaction([
    {
      sql: 'UPDATE RosterEntry SET shirtNumber = ? WHERE leagueId = ? AND playerId = ?',
      params: [shirtNumber, leagueId, playerId],
    },
  ]);
}

export async function setRosterActive({ database }, { leagueId, playerId, active }) {
  await database.executeTransaction([
    { sql: SET_ENTRY_ACTIVE, params: [active, leagueId, playerId] },
  ]);
}

/** Sets both active flags, for a player who was marked inactive in every league. */
export async function reactivatePlayer({ database }, { leagueId, playerId }) {
  await database.executeTransaction(buildReactivationCommands(leagueId, [playerId]));
}

/** Deletes the roster entry, not the player. Refuses when the player has a game in the league. */
export async function removeFromRoster({ database }, { leagueId, playerId }) {
  const params = [leagueId, playerId];
  const attendanceRows = await database.selectRows(
    'SELECT gameId FROM Attendance WHERE leagueId = ? AND playerId = ? LIMIT 1',
    params,
  );
  if (attendanceRows.length > 0) {
    throw new UserFacingError('This player has games in this league. Make them inactive instead.');
  }
  await database.executeTransaction([
    { sql: 'DELETE FROM RosterEntry WHERE leagueId = ? AND playerId = ?', params },
  ]);
}
