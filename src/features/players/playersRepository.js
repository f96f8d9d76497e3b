import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { indexById } from '../../utils/collections';
import { formatCount, sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { addDisplayNames, listSameNameGroups } from './displayNames';
import { addTypedPositions } from './positions';

const PLAYER_COLUMNS = ['id', 'name', 'positions', 'active', 'notes', 'createdAt'];

/** Converts the `positions` and `active` columns of a Player row; other columns are unchanged. */
export function parsePlayerRow(row) {
  return { ...row, positions: JSON.parse(row.positions), active: row.active === 1 };
}

/**
 * Returns `players` with a `displayName`, for a list that spans leagues. Those who share a name are
 * described by their newest roster entry.
 */
export async function selectWithDisplayNames({ database }, players) {
  const sharedNameIds = listSameNameGroups(players).flatMap(group => group.map(({ id }) => id));
  const entries = await database.selectRows(
    `SELECT playerId AS id, max(leagueId) AS leagueId, shirtNumber, League.name AS leagueName
    FROM RosterEntry JOIN League ON League.id = leagueId
    WHERE playerId IN (SELECT value FROM json_each(?)) GROUP BY playerId`,
    [JSON.stringify(sharedNameIds)],
  );
  const entryByPlayerId = indexById(entries);
  return addDisplayNames(players, player => entryByPlayerId.get(player.id) ?? {});
}

export async function selectPlayers(services) {
  const rows = await services.database.selectRows('SELECT id, name, positions, active FROM Player');
  return selectWithDisplayNames(services, sortByName(rows.map(parsePlayerRow)));
}

/**
 * Returns the player with `resultCount`, `leagueIds`, `gameCount` and `historyGameCount`, which is
 * the number of games in any revision of which the player appears.
 */
export async function selectPlayer({ database }, playerId) {
  const [row] = await database.selectRows(
    `SELECT id, name, positions, active, notes, createdAt,
      (SELECT count(*) FROM AssessmentResult WHERE playerId = Player.id) AS resultCount,
      (SELECT count(*) FROM Attendance WHERE playerId = Player.id) AS gameCount,
      (SELECT count(*) FROM RevisionAttendee WHERE playerId = Player.id) AS historyGameCount,
      (SELECT json_group_array(leagueId) FROM RosterEntry WHERE playerId = Player.id) AS leagueIds
    FROM Player WHERE id = ?`,
    [playerId],
  );
  return row ? { ...parsePlayerRow(row), leagueIds: JSON.parse(row.leagueIds) } : null;
}

export function buildPlayerInsertCommand(players) {
  const rows = players.map(({ positions = [], active = true, notes = '', ...player }) => ({
    ...player,
    positions: JSON.stringify(positions),
    active,
    notes,
  }));
  return buildInsertCommand('Player', PLAYER_COLUMNS, rows);
}

export function buildPlayerUpdateCommand({ id, name, positions, active, notes }) {
  return {
    sql: 'UPDATE Player SET name = ?, positions = ?, active = ?, notes = ? WHERE id = ?',
    params: [name, JSON.stringify(positions), active, notes, id],
  };
}

/** Builds the commands that make `leagueIds` the player's leagues. Kept entries are unchanged. */
async function buildMembershipCommands(database, playerId, leagueIds) {
  const params = [playerId, JSON.stringify(leagueIds)];
  const isRemoved = 'playerId = ? AND leagueId NOT IN (SELECT value FROM json_each(?))';
  const [playedLeague] = await database.selectRows(
    `SELECT name FROM League WHERE id IN (SELECT leagueId FROM Attendance WHERE ${isRemoved})`,
    params,
  );
  if (playedLeague) {
    throw new UserFacingError(
      `This player has games in ${playedLeague.name}, so they stay on its roster.`,
    );
  }
  return [
    { sql: `DELETE FROM RosterEntry WHERE ${isRemoved}`, params },
    {
      sql: `INSERT OR IGNORE INTO RosterEntry (playerId, leagueId, active)
        SELECT ?, value, 1 FROM json_each(?)`,
      params,
    },
  ];
}

/** Inserts or updates a player and returns the id. Without `leagueIds`, rosters are unchanged. */
export async function savePlayer({ database, clock }, { id, leagueIds, ...fields }) {
  const playerId = id ?? (await createIdGenerator(database, 'Player'))();
  const createdAt = clock.getCurrentTime().toISOString();
  const playerCommand = id
    ? buildPlayerUpdateCommand({ ...fields, id })
    : buildPlayerInsertCommand([{ ...fields, id: playerId, createdAt }]);
  const membershipCommands = leagueIds
    ? await buildMembershipCommands(database, playerId, leagueIds)
    : [];
  await database.executeTransaction([playerCommand, ...membershipCommands]);
  return playerId;
}

/**
 * Returns the `commands` that store the players of a team sheet's `lines`, and their `playerIds`.
 * A line has a `name` for a new player or a `playerId`, and may have a `position` to add.
 */
export async function buildSheetPlayerCommands({ database, clock }, lines) {
  const generateId = await createIdGenerator(database, 'Player');
  const createdAt = clock.getCurrentTime().toISOString();
  const storedRows = await database.selectRows(
    'SELECT id, positions, active FROM Player WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(lines.map(line => line.playerId))],
  );
  const storedById = indexById(storedRows.map(parsePlayerRow));
  const players = lines.map(({ playerId, name, position = '' }) => ({
    id: playerId ?? generateId(),
    name,
    positions: addTypedPositions(storedById.get(playerId)?.positions ?? [], position),
    createdAt,
  }));
  const positionCommand = {
    sql: 'UPDATE Player SET positions = ? WHERE id = ?',
    paramRows: players
      .filter(({ id, positions }) => positions.length > storedById.get(id)?.positions.length)
      .map(({ id, positions }) => [JSON.stringify(positions), id]),
  };
  const newPlayers = players.filter((_player, index) => !lines[index].playerId);
  return {
    commands: [buildPlayerInsertCommand(newPlayers), positionCommand],
    playerIds: players.map(player => player.id),
  };
}

/** Stores the players of `lines` (see buildSheetPlayerCommands), and returns their ids. */
export async function addPlayers(services, lines) {
  const { commands, playerIds } = await buildSheetPlayerCommands(services, lines);
  await services.database.executeTransaction(commands);
  return playerIds;
}

export async function setPlayerActive({ database }, { playerId, active }) {
  await database.executeTransaction([
    { sql: 'UPDATE Player SET active = ? WHERE id = ?', params: [active, playerId] },
  ]);
}

/** Deletes a player with their results and memberships. Refuses a player with game history. */
export async function deletePlayer(services, playerId) {
  const player = await selectPlayer(services, playerId);
  if (player?.historyGameCount > 0) {
    const games = formatCount(player.historyGameCount, 'game');
    throw new UserFacingError(
      `${player.name} is on record in ${games}. Mark them inactive instead.`,
    );
  }
  await services.database.executeTransaction([
    { sql: 'DELETE FROM Player WHERE id = ?', params: [playerId] },
  ]);
}
