import { buildInsertCommand } from '../../database/buildInsertCommand';
import { UserFacingError } from '../../utils/UserFacingError';
import { buildRosterInsertCommand } from '../leagues/rosterRepository';
import { MISSING_GAME_MESSAGE } from './gamesRepository';

// The tables whose rows the deletion of a game cascades to.
const DEPENDENT_TABLES = ['Attendance', 'StatEntry', 'GameRevision', 'RevisionAttendee', 'Draft'];

/** Deletes a game and returns its rows, keyed by table name, for restoreDeletedGame. */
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
  await database.executeTransaction([{ sql: 'DELETE FROM Game WHERE id = ?', params: [gameId] }]);
  return rowsByTable;
}

/** Undoes deleteGame. Game ids are never reused, so the rows keep their keys. */
export async function restoreDeletedGame({ database }, rowsByTable) {
  await database.executeTransaction([
    ...Object.entries(rowsByTable)
      .filter(([, rows]) => rows.length > 0)
      .map(([tableName, rows]) => buildInsertCommand(tableName, Object.keys(rows[0]), rows)),
    buildRosterInsertCommand(rowsByTable.Attendance),
  ]);
}
