import { pickValue, isConflict } from '../players/mergeValues';
import { parseSnapshot } from './gameSnapshot';

// A stored snapshot is never edited. The merges in PlayerMerge are applied when it is read.

/** The key of a merge's choice for one stat of one game; see mergeValues.js. */
export function getGameConflictKey(gameId, statId) {
  return `game:${gameId}:${statId}`;
}

/** Returns the attendees `[kept, removed]` of a merge; either is undefined if absent. */
export function findMergedAttendees({ attendees }, { keptId, removedId }) {
  return [keptId, removedId].map(playerId => attendees.find(({ id }) => id === playerId));
}

/** Returns `{stat, entries: [{name, value}]}` for each stat in which two attendees' values differ. */
export function listValueConflicts({ stats }, attendees) {
  return stats
    .map((stat, index) => ({
      stat,
      entries: attendees.map(({ name, values }) => ({ name, value: values[index] })),
    }))
    .filter(({ entries: [first, second] }) => isConflict(first.value, second.value));
}

function applyMerge(snapshot, gameId, merge) {
  const [kept, removed] = findMergedAttendees(snapshot, merge);
  if (!removed) {
    return snapshot;
  }
  const { attendees, stats, mergedValues } = snapshot;
  if (!kept) {
    const replacement = { ...removed, id: merge.keptId, name: merge.name };
    return { ...snapshot, attendees: attendees.with(attendees.indexOf(removed), replacement) };
  }
  const values = stats.map((stat, index) =>
    pickValue(
      merge,
      getGameConflictKey(gameId, stat.id),
      kept.values[index],
      removed.values[index],
    ),
  );
  return {
    ...snapshot,
    attendees: attendees
      .with(attendees.indexOf(kept), { ...kept, values })
      .filter(attendee => attendee !== removed),
    mergedValues: [...mergedValues, ...listValueConflicts(snapshot, [kept, removed])],
  };
}

/**
 * Returns `readSnapshot({gameId, snapshot})` for a GameRevision row. In its result a merged player
 * is the remaining one, and `mergedValues` (see listValueConflicts) has the values that were saved
 * where a merge chose between two.
 */
export async function createSnapshotReader(database) {
  const rows = await database.selectRows(
    `SELECT keptId, removedId, choices, name FROM PlayerMerge JOIN Player ON Player.id = playerId
      ORDER BY mergeOrder`,
  );
  const merges = rows.map(row => ({ ...row, choices: JSON.parse(row.choices) }));
  return function readSnapshot({ gameId, snapshot: json }) {
    return merges.reduce((snapshot, merge) => applyMerge(snapshot, gameId, merge), {
      ...parseSnapshot(json),
      mergedValues: [],
    });
  };
}
