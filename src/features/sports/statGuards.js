import { UserFacingError } from '../../utils/UserFacingError';
import { findStatByText } from './statSchema';

/** Returns the ids of those `stats` that have a value in a game of any league. */
export async function selectRecordedStatIds(database, stats) {
  const rows = await database.selectRows(
    `SELECT DISTINCT stat.id FROM StatDef AS stat
    JOIN League ON League.sportId = stat.sportId OR League.id = stat.leagueId
    WHERE stat.id IN (SELECT value FROM json_each(?))
      AND EXISTS (SELECT 1 FROM StatEntry WHERE leagueId = League.id AND statId = stat.id)`,
    [JSON.stringify(stats.map(stat => stat.id))],
  );
  return rows.map(row => row.id);
}

export async function assertStatsAreDeletable(database, stats) {
  const recordedStatIds = await selectRecordedStatIds(database, stats);
  const recordedStat = stats.find(stat => recordedStatIds.includes(stat.id));
  if (recordedStat) {
    throw new UserFacingError(`${recordedStat.name} has recorded values, so it can’t be deleted.`);
  }
}

/** Refuses a stat of `stats` that shares its name or code with one of `otherStats`. */
export function assertStatsAreDistinct(stats, otherStats, otherOwnerLabel) {
  for (const stat of stats) {
    const duplicatedField = ['name', 'code'].find(field =>
      findStatByText(otherStats, field, stat[field]),
    );
    if (duplicatedField) {
      throw new UserFacingError(
        `${otherOwnerLabel} already has a stat with the ${duplicatedField} “${stat[duplicatedField]}”. Change yours to save.`,
      );
    }
  }
}
