import { buildInsertCommand } from '../../database/buildInsertCommand';
import { formatDate } from '../../utils/dates';
import { formatValue } from '../../utils/numberFormatting';
import { joinDetails } from '../../utils/text';
import { isConflict, pickValue } from './mergeValues';

function getConflictKey(gameId, statId) {
  return `game:${gameId}:${statId}`;
}

/** Returns the revisions, oldest first, of the games in whose history all of `playerIds` appear. */
export async function selectPlayerRevisions(database, playerIds) {
  const rows = await database.selectRows(
    `SELECT gameId, revision, savedAt, snapshot FROM GameRevision WHERE gameId IN (
      SELECT gameId FROM RevisionAttendee WHERE playerId IN (SELECT value FROM json_each(?))
      GROUP BY gameId HAVING count(*) = ?)
    ORDER BY gameId, revision`,
    [JSON.stringify(playerIds), playerIds.length],
  );
  // Not parseSnapshot: a rewritten snapshot stays in its own format.
  return rows.map(row => ({ ...row, snapshot: JSON.parse(row.snapshot) }));
}

function findAttendees({ attendees }, { keptId, removedId }) {
  return [keptId, removedId].map(playerId => attendees.find(({ id }) => id === playerId));
}

/**
 * Returns one conflict for each game and stat in which any of `revisions` gives the two players
 * different values. It shows the values of the latest such revision.
 */
export function listGameConflicts(revisions, merge) {
  const conflictByKey = new Map();
  for (const { gameId, snapshot } of revisions) {
    const [kept, removed] = findAttendees(snapshot, merge);
    const sharedStats = kept && removed ? snapshot.stats : [];
    sharedStats.forEach((stat, index) => {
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

/** Returns the snapshot with one attendee, named `keptName`, in place of the two players. */
function mergeSnapshot({ gameId, snapshot }, merge, keptName) {
  const [kept, removed] = findAttendees(snapshot, merge);
  const values = kept
    ? snapshot.stats.map((stat, index) =>
        pickValue(
          merge,
          getConflictKey(gameId, stat.id),
          kept.values[index],
          removed.values[index],
        ),
      )
    : removed.values;
  const attendees = snapshot.attendees
    .filter(attendee => attendee !== kept)
    .map(attendee =>
      attendee === removed ? { id: merge.keptId, name: keptName, values } : attendee,
    );
  return { ...snapshot, attendees };
}

/** Builds the command that moves the removed player's part of each of `revisions`. */
export function buildRevisionMergeCommand(revisions, merge, keptName) {
  const rows = revisions
    .filter(({ snapshot }) => snapshot.attendees.some(({ id }) => id === merge.removedId))
    .map(row => ({ ...row, snapshot: JSON.stringify(mergeSnapshot(row, merge, keptName)) }));
  return buildInsertCommand(
    'GameRevision',
    ['gameId', 'revision', 'snapshot', 'savedAt'],
    rows,
    'ON CONFLICT DO UPDATE SET snapshot = excluded.snapshot',
  );
}

/** Builds the commands that move the removed player's Attendance and StatEntry rows. */
export function buildAttendanceMergeCommands(gameConflicts, { keptId, removedId, choices }) {
  const replacedCells = gameConflicts
    .filter(({ key }) => choices[key] === removedId)
    .map(({ gameId, statId }) => [gameId, statId]);
  return [
    {
      sql: `INSERT OR IGNORE INTO Attendance (leagueId, playerId, gameId)
        SELECT leagueId, ?, gameId FROM Attendance WHERE playerId = ?`,
      params: [keptId, removedId],
    },
    {
      sql: `INSERT INTO StatEntry (leagueId, statId, playerId, gameId, value)
        SELECT leagueId, statId, ?, gameId, value FROM StatEntry
        WHERE playerId = ? AND gameId IN (SELECT gameId FROM Attendance WHERE playerId = ?)
        ON CONFLICT DO UPDATE SET value = excluded.value
          WHERE (gameId, statId) IN (SELECT cell.value ->> 0, cell.value ->> 1 FROM json_each(?) AS cell)`,
      params: [keptId, removedId, removedId, JSON.stringify(replacedCells)],
    },
    // This cascades to the stat values.
    { sql: 'DELETE FROM Attendance WHERE playerId = ?', params: [removedId] },
  ];
}
