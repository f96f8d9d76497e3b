import { formatDate } from '../../utils/dates';
import { formatValue } from '../../utils/numberFormatting';
import { joinDetails } from '../../utils/text';
import {
  createSnapshotReader,
  findMergedAttendees,
  getGameConflictKey,
  listValueConflicts,
} from '../games/snapshotReader';

/**
 * Returns one conflict for each game and stat in which any revision gives the two players different
 * values. It shows the values of the latest such revision.
 */
export async function selectGameConflicts(database, merge) {
  const readSnapshot = await createSnapshotReader(database);
  const revisions = await database.selectRows(
    `SELECT gameId, snapshot, GameRevision.revision = Game.revision AS isCurrent
    FROM GameRevision JOIN Game ON Game.id = gameId WHERE gameId IN (
      SELECT gameId FROM RevisionAttendee WHERE playerId IN (?, ?) GROUP BY gameId HAVING count(*) = 2)
    ORDER BY gameId, GameRevision.revision`,
    [merge.keptId, merge.removedId],
  );
  const conflicts = revisions.flatMap(({ gameId, isCurrent, snapshot: json }) => {
    const snapshot = readSnapshot({ gameId, snapshot: json });
    const attendees = findMergedAttendees(snapshot, merge);
    const valueConflicts = attendees.every(Boolean) ? listValueConflicts(snapshot, attendees) : [];
    return valueConflicts.map(({ stat, entries: [keptEntry, removedEntry] }) => ({
      key: getGameConflictKey(gameId, stat.id),
      gameId,
      statId: stat.id,
      title: stat.name,
      detail: joinDetails(
        `vs ${snapshot.opponent}`,
        formatDate(snapshot.date),
        !isCurrent && 'earlier revision',
      ),
      keptText: formatValue(keptEntry.value, stat),
      removedText: formatValue(removedEntry.value, stat),
    }));
  });
  return [...new Map(conflicts.map(conflict => [conflict.key, conflict])).values()];
}

/** Builds the command that makes the removed player's revisions read as the kept one's. */
export function buildMergeRecordCommand({ keptId, removedId, choices }) {
  return {
    sql: 'INSERT INTO PlayerMerge (playerId, keptId, removedId, choices) VALUES (?, ?, ?, ?)',
    params: [keptId, keptId, removedId, JSON.stringify(choices)],
  };
}

/** Builds the commands that move the removed player's Attendance and StatEntry rows. */
export function buildAttendanceMergeCommands(gameConflicts, { keptId, removedId, choices }) {
  const replacedCells = gameConflicts.filter(({ key }) => choices[key] === removedId);
  return [
    {
      sql: `INSERT OR IGNORE INTO Attendance (leagueId, playerId, gameId)
        SELECT leagueId, ?, gameId FROM Attendance WHERE playerId = ?`,
      params: [keptId, removedId],
    },
    {
      sql: `UPDATE OR REPLACE StatEntry SET playerId = ? WHERE playerId = ? AND gameId = ? AND statId = ?`,
      paramRows: replacedCells.map(({ gameId, statId }) => [keptId, removedId, gameId, statId]),
    },
    // Naming every column of the primary key moves the values in index order, which is faster.
    {
      sql: `UPDATE OR IGNORE StatEntry SET playerId = ? WHERE statId IN (SELECT id FROM StatDef)
        AND leagueId IN (SELECT leagueId FROM Attendance WHERE playerId = ?) AND playerId = ?`,
      params: [keptId, removedId, removedId],
    },
    // This cascades to the values that the kept player's have superseded.
    { sql: 'DELETE FROM Attendance WHERE playerId = ?', params: [removedId] },
  ];
}
