import { indexById } from '../../utils/collections';
import { UserFacingError } from '../../utils/UserFacingError';
import { selectDraftCells } from '../drafts/draftValuesRepository';
import { findStatByText } from './statSchema';

/**
 * Returns the ids of those `stats` that have a value in a game of any league. For a custom stat,
 * which can be changed or deleted, a value in an earlier revision counts too.
 */
export async function selectRecordedStatIds(database, stats) {
  const rows = await database.selectRows(
    `SELECT DISTINCT stat.id FROM StatDef AS stat
    JOIN League ON League.sportId = stat.sportId OR League.id = stat.leagueId
    WHERE stat.id IN (SELECT value FROM json_each(?))
      AND (EXISTS (SELECT 1 FROM StatEntry WHERE leagueId = League.id AND statId = stat.id)
        OR stat.key LIKE 'custom.%' AND EXISTS (
          SELECT 1 FROM Game
          JOIN GameRevision ON gameId = Game.id AND GameRevision.revision < Game.revision
          JOIN json_each(snapshot, '$.stats') AS recordedStat
          WHERE Game.leagueId = League.id AND Game.revision > 1
            AND recordedStat.value ->> 'id' = stat.id))`,
    [JSON.stringify(stats.map(stat => stat.id))],
  );
  return rows.map(row => row.id);
}

/** Refuses a stat of `stats` with another `valueType` than is stored, if it has a value anywhere. */
export async function assertValueTypesAreKept(services, stats) {
  const { database } = services;
  const storedStats = await database.selectRows(
    'SELECT id, name, valueType FROM StatDef WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(stats.map(stat => stat.id ?? null))],
  );
  const statsById = indexById(stats);
  const retypedStats = storedStats.filter(
    stat => stat.valueType !== statsById.get(stat.id).valueType,
  );
  const usedStatIds = [
    ...(await selectRecordedStatIds(database, retypedStats)),
    ...(await selectDraftCells(services)).map(cell => cell.statId),
  ];
  const usedStat = retypedStats.find(stat => usedStatIds.includes(stat.id));
  if (usedStat) {
    throw new UserFacingError(
      `${usedStat.name} has values, which would mean something else as another type. Add a new stat instead.`,
    );
  }
}

export async function assertStatsAreDeletable(database, stats) {
  const recordedStatIds = await selectRecordedStatIds(database, stats);
  const recordedStat = stats.find(stat => recordedStatIds.includes(stat.id));
  if (recordedStat) {
    throw new UserFacingError(`${recordedStat.name} has recorded values, so it can’t be deleted.`);
  }
}

/**
 * Refuses a stat of `stats` that shares its name or code with one of `otherStats`, unless both are
 * already in use with those texts as `storedStats`, which an app update can cause.
 */
export function assertStatsAreDistinct(stats, otherStats, { otherOwnerLabel, storedStats }) {
  const storedStatsById = indexById(storedStats);
  const isStored = (stat, field) => storedStatsById.get(stat.id)?.[field] === stat[field];
  for (const stat of stats) {
    const duplicatedField = ['name', 'code'].find(field => {
      const comparedStats = otherStats.filter(
        other => !isStored(stat, field) || !isStored(other, field),
      );
      return findStatByText(comparedStats, field, stat[field]);
    });
    if (duplicatedField) {
      throw new UserFacingError(
        `${otherOwnerLabel} already has a stat with the ${duplicatedField} “${stat[duplicatedField]}”. Change yours to save.`,
      );
    }
  }
}
