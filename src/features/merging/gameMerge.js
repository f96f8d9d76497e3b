import { formatDate } from '../../utils/dates';
import { formatValue } from '../../utils/numberFormatting';
import { joinDetails } from '../../utils/text';
import { isConflict, pickValue } from './mergeValues';

function getConflictKey(gameId, statId) {
  return `game:${gameId}:${statId}`;
}

function findAttendees({ attendees }, { keptId, removedId }) {
  return [keptId, removedId].map(playerId => attendees.find(({ id }) => id === playerId));
}

/** Returns `{gameId, revision, snapshot}` for the revisions that have both players, oldest first. */
export async function selectSharedRevisions(database, merge) {
  const rows = await database.selectRows(
    `SELECT gameId, revision, snapshot FROM GameRevision WHERE gameId IN (
      SELECT gameId FROM RevisionAttendee WHERE playerId IN (?, ?) GROUP BY gameId HAVING count(*) = 2)
    ORDER BY gameId, revision`,
    [merge.keptId, merge.removedId],
  );
  // Not parseSnapshot: a rewritten snapshot stays in its own format.
  return rows
    .map(row => ({ ...row, snapshot: JSON.parse(row.snapshot) }))
    .filter(({ snapshot }) => findAttendees(snapshot, merge).every(Boolean));
}

/**
 * Returns one conflict for each game and stat in which any of `sharedRevisions` gives the two
 * players different values. It shows the values of the latest such revision.
 */
export function listGameConflicts(sharedRevisions, merge) {
  const conflictByKey = new Map();
  for (const { gameId, snapshot } of sharedRevisions) {
    const [kept, removed] = findAttendees(snapshot, merge);
    snapshot.stats.forEach((stat, index) => {
      if (isConflict(kept.values[index], removed.values[index])) {
        const key = getConflictKey(gameId, stat.id);
        conflictByKey.set(key, {
          key,
          gameId,
          statId: stat.id,
          title: stat.name,
          detail: joinDetails(`vs ${snapshot.opponent}`, formatDate(snapshot.date)),
          keptText: formatValue(kept.values[index], stat),
          removedText: formatValue(removed.values[index], stat),
        });
      }
    });
  }
  return [...conflictByKey.values()];
}

/** Returns the snapshot with both players' values under the kept one. */
function combineAttendees({ gameId, snapshot }, merge) {
  const [kept, removed] = findAttendees(snapshot, merge);
  const values = snapshot.stats.map((stat, index) =>
    pickValue(merge, getConflictKey(gameId, stat.id), kept.values[index], removed.values[index]),
  );
  const attendees = snapshot.attendees
    .filter(attendee => attendee !== removed)
    .map(attendee => (attendee === kept ? { ...kept, values } : attendee));
  return { ...snapshot, attendees };
}

/** Builds the commands that replace the removed player with the kept one in every snapshot. */
export function buildRevisionMergeCommands(sharedRevisions, merge, keptName) {
  const { keptId, removedId } = merge;
  return [
    {
      sql: 'UPDATE GameRevision SET snapshot = ? WHERE gameId = ? AND revision = ?',
      paramRows: sharedRevisions.map(row => [
        JSON.stringify(combineAttendees(row, merge)),
        row.gameId,
        row.revision,
      ]),
    },
    // The other snapshots are edited inside SQLite, which is much faster than reading them.
    {
      sql: `UPDATE GameRevision SET snapshot = ifnull((
          SELECT json_set(snapshot, fullkey || '.id', ?, fullkey || '.name', ?)
          FROM json_each(snapshot, '$.attendees') WHERE value ->> 'id' = ?), snapshot)
        WHERE gameId IN (SELECT gameId FROM RevisionAttendee WHERE playerId = ?)`,
      params: [keptId, keptName, removedId, removedId],
    },
  ];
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
