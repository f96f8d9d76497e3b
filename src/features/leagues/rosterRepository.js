import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { buildPlayerInsertCommand } from '../players/playersRepository';

const SET_ENTRY_ACTIVE = 'UPDATE RosterEntry SET active = ? WHERE leagueId = ? AND playerId = ?';

/** Returns the league's players by name. `active` requires both the player and the entry to be. */
export async function selectRoster({ database }, leagueId) {
  const rows = await database.selectRows(
    `SELECT Player.id, name, positions, Player.active AS isPlayerActive, entry.active AS isRosterActive,
      (SELECT count(*) FROM Attendance
        WHERE leagueId = entry.leagueId AND playerId = entry.playerId) AS gameCount
    FROM RosterEntry AS entry JOIN Player ON Player.id = entry.playerId
    WHERE entry.leagueId = ?`,
    [leagueId],
  );
  return sortByName(rows).map(row => ({
    ...row,
    positions: JSON.parse(row.positions),
    isPlayerActive: Boolean(row.isPlayerActive),
    isRosterActive: Boolean(row.isRosterActive),
    active: Boolean(row.isPlayerActive && row.isRosterActive),
  }));
}

/** Inserts active roster entries, leaving existing entries unchanged. */
export function buildRosterInsertCommand(entries) {
  return buildInsertCommand(
    'RosterEntry',
    ['leagueId', 'playerId', 'active'],
    entries.map(entry => ({ active: true, ...entry })),
    'ON CONFLICT DO NOTHING',
  );
}

/** Adds `playerIds` and one new player for each of `newPlayerNames`. Returns all of their ids. */
export async function addToRoster(
  { database, clock },
  { leagueId, playerIds = [], newPlayerNames = [] },
) {
  const generatePlayerId = await createIdGenerator(database, 'Player');
  const createdAt = clock.getCurrentTime().toISOString();
  const newPlayers = newPlayerNames.map(name => ({ id: generatePlayerId(), name, createdAt }));
  const addedIds = [...playerIds, ...newPlayers.map(player => player.id)];
  await database.executeTransaction([
    buildPlayerInsertCommand(newPlayers),
    buildRosterInsertCommand(addedIds.map(playerId => ({ leagueId, playerId }))),
  ]);
  return addedIds;
}

export async function setRosterActive({ database }, { leagueId, playerId, active }) {
  await database.executeTransaction([
    { sql: SET_ENTRY_ACTIVE, params: [active, leagueId, playerId] },
  ]);
}

/** Sets both active flags, for a player who was marked inactive in every league. */
export async function reactivatePlayer({ database }, { leagueId, playerId }) {
  await database.executeTransaction([
    { sql: 'UPDATE Player SET active = 1 WHERE id = ?', params: [playerId] },
    { sql: SET_ENTRY_ACTIVE, params: [true, leagueId, playerId] },
  ]);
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
