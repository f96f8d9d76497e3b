// A testing day is a date with all of its results.
import { indexById } from '../../utils/collections';
import { selectTypeDefinitions } from './assessmentTypesRepository';

/** Returns the date of every testing day, newest first. */
export async function selectTestingDates({ database }) {
  const rows = await database.selectRows(
    'SELECT DISTINCT date FROM AssessmentResult ORDER BY date DESC',
  );
  return rows.map(row => row.date);
}

/**
 * Returns `{date, resultCount, players, types}`, or null when `date` has no result. `players` are
 * `{id, name, active}`, and `types` are in the order in which they were entered.
 */
export async function selectTestingDay(services, date) {
  const { database } = services;
  const typeRows = await database.selectRows(
    `SELECT typeId, count(*) AS resultCount FROM AssessmentResult WHERE date = ?
    GROUP BY typeId ORDER BY min(id)`,
    [date],
  );
  if (typeRows.length === 0) {
    return null;
  }
  const players = await database.selectRows(
    `SELECT id, name, active FROM Player
    WHERE id IN (SELECT playerId FROM AssessmentResult WHERE date = ?) ORDER BY id`,
    [date],
  );
  const typeById = indexById(await selectTypeDefinitions(services));
  return {
    date,
    resultCount: typeRows.reduce((sum, row) => sum + row.resultCount, 0),
    players: players.map(player => ({ ...player, active: player.active === 1 })),
    types: typeRows.map(row => typeById.get(row.typeId)),
  };
}

/** Returns `{id, playerId, typeId, value, batchId}` for each result of `date`, in the order saved. */
export function selectDayResults({ database }, date) {
  return database.selectRows(
    'SELECT id, playerId, typeId, value, batchId FROM AssessmentResult WHERE date = ? ORDER BY id',
    [date],
  );
}

export async function deleteTestingDay({ database }, date) {
  await database.executeTransaction([
    { sql: 'DELETE FROM AssessmentResult WHERE date = ?', params: [date] },
  ]);
}
