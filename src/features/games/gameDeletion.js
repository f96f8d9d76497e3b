import { buildInsertCommand } from '../../database/buildInsertCommand';
import { UserFacingError } from '../../utils/UserFacingError';
import { buildRosterInsertCommand } from '../leagues/rosterRepository';
import { MISSING_GAME_MESSAGE, selectGame } from './gamesRepository';

// The tables whose rows the deletion of a game cascades to.
const DEPENDENT_TABLES = ['Attendance', 'StatEntry', 'GameRevision', 'RevisionAttendee', 'Draft'];

/**
 * Returns a text that identifies the league, players and stats that a game's rows reference. Ids
 * alone do not: a restored backup can use them for other records.
 */
async function selectReferences(database, { Game: [game], RevisionAttendee, StatEntry }) {
  const rows = await database.selectRows(
    `SELECT 'League ' || createdAt || sportId AS identity FROM League WHERE id = ?
    UNION SELECT 'Player ' || createdAt || id FROM Player
      WHERE id IN (SELECT value FROM json_each(?))
    UNION SELECT 'StatDef ' || key || valueType FROM StatDef
      WHERE id IN (SELECT value FROM json_each(?))
    ORDER BY identity`,
    [
      game.leagueId,
      JSON.stringify(RevisionAttendee.map(row => row.playerId)),
      JSON.stringify(StatEntry.map(row => row.statId)),
    ],
  );
  return rows.map(row => row.identity).join();
}

/** Deletes a game and returns the argument of restoreDeletedGame. */
export async function deleteGame({ database }, gameId) {
  const rowsByTable = {
    Game: await database.selectRows('SELECT * FROM Game WHERE id = ?', [gameId]),
  };
  if (rowsByTable.Game.length === 0) {
    throw new UserFacingError(MISSING_GAME_MESSAGE);
  }
  for (const tableName of DEPENDENT_TABLES) {
    const sql = `SELECT * FROM ${tableName} WHERE gameId = ?`;
    rowsByTable[tableName] = await database.selectRows(sql, [gameId]);
  }
  const references = await selectReferences(database, rowsByTable);
  await database.executeTransaction([{ sql: 'DELETE FROM Game WHERE id = ?', params: [gameId] }]);
  return { rowsByTable, references };
}

/** Undoes deleteGame. Game ids are never reused, so the rows keep their keys. */
export async function restoreDeletedGame(services, { rowsByTable, references }) {
  const { database } = services;
  if (await selectGame(services, rowsByTable.Game[0].id)) {
    throw new UserFacingError('Your data has been restored since this game was deleted.');
  }
  if ((await selectReferences(database, rowsByTable)) !== references) {
    throw new UserFacingError(
      'This game can’t be brought back: its league, a player or a stat has since been deleted, merged or replaced.',
    );
  }
  await database.executeTransaction([
    ...Object.entries(rowsByTable)
      .filter(([, rows]) => rows.length > 0)
      .map(([tableName, rows]) => buildInsertCommand(tableName, Object.keys(rows[0]), rows)),
    buildRosterInsertCommand(rowsByTable.Attendance),
  ]);
}
