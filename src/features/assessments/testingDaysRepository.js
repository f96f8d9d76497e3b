// A testing day is the results of one squad on one date; see groupSquads. A `day` argument is
// `{date, playerIds}`, and means the squads that include any of `playerIds`. Without `playerIds` it
// means every squad of `date`.
import { groupBy, indexById } from '../../utils/collections';
import { getTeamName } from '../leagues/teamName';
import { selectTypeDefinitions } from './assessmentTypesRepository';
import { groupSquads } from './squads';

const IS_DAY_RESULT = 'date = ? AND playerId IN (SELECT value FROM json_each(?))';

/** Returns every date with a result, newest first. */
export async function selectTestingDates({ database }) {
  const rows = await database.selectRows(
    'SELECT DISTINCT date FROM AssessmentResult ORDER BY date DESC',
  );
  return rows.map(row => row.date);
}

/** Returns `{batchId, typeId, resultCount, playerIds}` for each type of each batch, as entered. */
async function selectBatchColumns({ database }, date) {
  const rows = await database.selectRows(
    `SELECT batchId, typeId, count(*) AS resultCount,
      json_group_array(DISTINCT playerId) AS playerIds
    FROM AssessmentResult WHERE date = ? GROUP BY batchId, typeId ORDER BY min(id)`,
    [date],
  );
  return rows.map(row => ({ ...row, playerIds: JSON.parse(row.playerIds) }));
}

function listSquads(columns) {
  const batches = [...groupBy(columns, column => column.batchId).values()];
  return groupSquads(batches.map(batch => batch.flatMap(column => column.playerIds)));
}

function listDayPlayerIds(columns, { playerIds }) {
  return listSquads(columns)
    .filter(squad => !playerIds || squad.some(id => playerIds.includes(id)))
    .flat();
}

/** Returns the id of everyone tested on `day`. */
export async function selectDayPlayerIds(services, day) {
  return listDayPlayerIds(await selectBatchColumns(services, day.date), day);
}

async function selectDayParams(services, day) {
  return [day.date, JSON.stringify(await selectDayPlayerIds(services, day))];
}

/** Returns the team of the newest league whose roster has all of several `playerIds`, or null. */
async function selectTeamName({ database }, playerIds) {
  const [league] = await database.selectRows(
    `SELECT name, teamName FROM League WHERE id = (
      SELECT leagueId FROM RosterEntry WHERE playerId IN (SELECT value FROM json_each(?1))
      GROUP BY leagueId HAVING count(*) = ?2 AND ?2 > 1 ORDER BY leagueId DESC LIMIT 1)`,
    [JSON.stringify(playerIds), playerIds.length],
  );
  return league ? getTeamName(league) : null;
}

async function selectSquadSummary(services, { date, playerIds }, dateColumns) {
  // A batch lies within one squad, so any of its players identifies the squad.
  const columns = dateColumns.filter(column => playerIds.includes(column.playerIds[0]));
  const players = await services.database.selectRows(
    'SELECT id, name, active FROM Player WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id',
    [JSON.stringify(playerIds)],
  );
  const typeById = indexById(await selectTypeDefinitions(services));
  return {
    date,
    playerIds,
    teamName: await selectTeamName(services, playerIds),
    resultCount: columns.reduce((sum, column) => sum + column.resultCount, 0),
    players: players.map(player => ({ ...player, active: player.active === 1 })),
    types: [...new Set(columns.map(column => typeById.get(column.typeId)))],
  };
}

/**
 * Returns `{date, playerIds, teamName, resultCount, players, types}`, or null when `day` has no
 * result. `players` are `{id, name, active}`, and `types` are in the order in which they were entered.
 */
export async function selectTestingDay(services, day) {
  const columns = await selectBatchColumns(services, day.date);
  const playerIds = listDayPlayerIds(columns, day);
  return playerIds.length > 0 ? selectSquadSummary(services, { ...day, playerIds }, columns) : null;
}

/** Returns the result of selectTestingDay for each squad of `date`. */
export async function selectTestingDays(services, date) {
  const columns = await selectBatchColumns(services, date);
  return Promise.all(
    listSquads(columns).map(playerIds =>
      selectSquadSummary(services, { date, playerIds }, columns),
    ),
  );
}

/**
 * Returns `{id, playerId, typeId, value, batchId}` for each result of `day`, in the order saved. A
 * null `day` has none.
 */
export async function selectDayResults(services, day) {
  if (!day) {
    return [];
  }
  return services.database.selectRows(
    `SELECT id, playerId, typeId, value, batchId FROM AssessmentResult WHERE ${IS_DAY_RESULT}
    ORDER BY id`,
    await selectDayParams(services, day),
  );
}

export async function deleteTestingDay(services, day) {
  await services.database.executeTransaction([
    {
      sql: `DELETE FROM AssessmentResult WHERE ${IS_DAY_RESULT}`,
      params: await selectDayParams(services, day),
    },
  ]);
}
