import { buildInsertCommand } from '../../database/buildInsertCommand';
import { joinDetails } from '../../utils/text';
import { formatShirtNumber } from '../players/displayNames';
import { isConflict, pickValue } from '../players/mergeValues';

/**
 * Returns the removed player's roster entries as `{key, leagueId, leagueName, shirtNumber,
 * keptNumber, active, isGuest}`. The last two already combine both players' entries.
 */
export async function selectMovedEntries(database, { keptId, removedId }) {
  const rows = await database.selectRows(
    `SELECT removed.leagueId, name, season, removed.shirtNumber, kept.shirtNumber AS keptNumber,
      removed.active OR kept.active IS TRUE AS active,
      removed.isGuest AND kept.isGuest IS NOT FALSE AS isGuest
    FROM RosterEntry AS removed JOIN League ON League.id = removed.leagueId
    LEFT JOIN RosterEntry AS kept ON kept.leagueId = removed.leagueId AND kept.playerId = ?
    WHERE removed.playerId = ?`,
    [keptId, removedId],
  );
  return rows.map(({ name, season, ...entry }) => ({
    ...entry,
    key: `shirtNumber:${entry.leagueId}`,
    leagueName: joinDetails(name, season),
  }));
}

export function listNumberConflicts(entries) {
  return entries
    .filter(entry => isConflict(entry.keptNumber, entry.shirtNumber))
    .map(entry => ({
      key: entry.key,
      title: 'Shirt number',
      detail: entry.leagueName,
      keptText: formatShirtNumber({ shirtNumber: entry.keptNumber }),
      removedText: formatShirtNumber(entry),
    }));
}

export function buildRosterMergeCommand(entries, merge) {
  return buildInsertCommand(
    'RosterEntry',
    ['leagueId', 'playerId', 'active', 'isGuest', 'shirtNumber'],
    entries.map(entry => ({
      ...entry,
      playerId: merge.keptId,
      shirtNumber: pickValue(merge, entry.key, entry.keptNumber, entry.shirtNumber),
    })),
    `ON CONFLICT DO UPDATE
      SET active = excluded.active, isGuest = excluded.isGuest, shirtNumber = excluded.shirtNumber`,
  );
}
