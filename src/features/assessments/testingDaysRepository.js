// A testing day is the results of one squad on one date; see groupSquads. A `day` argument is
// `{date, playerIds}`, and means the squads that include any of `playerIds`. Without `playerIds` it
// means every squad of `date`.
import { indexById } from '../../utils/collections';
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

async function selectSquads({ database }, date) {
  const rows = await database.selectRows(
    `SELECT json_group_array(DISTINCT playerId) AS playerIds FROM AssessmentResult WHERE date = ?
    GROUP BY batchId ORDER BY min(id)`,
    [date],
  );
  return groupSquads(rows.map(row => JSON.parse(row.playerIds)));
}

/** Returns the id of everyone tested on `day`. */
export async function selectDayPlayerIds(services, { date, playerIds }) {
  const squads = await selectSquads(services, date);
  return squads.filter(squad => !playerIds || squad.some(id => playerIds.includes(id))).flat();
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

async function selectSquadSummary(services, date, playerIds) {
  const { database } = services;
  const typeRows = await database.selectRows(
    `SELECT typeId, count(*) AS resultCount FROM AssessmentResult WHERE ${IS_DAY_RESULT}
    GROUP BY typeId ORDER BY min(id)`,
    [date, JSON.stringify(playerIds)],
  );
  const players = await database.selectRows(
    'SELECT id, name, active FROM Player WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id',
    [JSON.stringify(playerIds)],
  );
  const typeById = indexById(await selectTypeDefinitions(services));
  return {
    date,
    playerIds,
    teamName: await selectTeamName(services, playerIds),
    resultCount: typeRows.reduce((sum, row) => sum + row.resultCount, 0),
    players: players.map(player => ({ ...player, active: player.active === 1 })),
    types: typeRows.map(row => typeById.get(row.typeId)),
  };
}

/**
 * Returns `{date, playerIds, teamName, resultCount, players, types}`, or null when `day` has no
 * result. `players` are `{id, name, active}`, and `types` are in the order in which they were entered.
 */
export async function selectTestingDay(services, day) {
  const playerIds = await selectDayPlayerIds(services, day);
  return playerIds.length > 0 ? selectSquadSummary(services, day.date, playerIds) : null;
}

/** Returns the result of selectTestingDay for each squad of `date`. */
export async function selectTestingDays(services, date) {
  const squads = await selectSquads(services, date);
  return Promise.all(squads.map(playerIds => selectSquadSummary(services, date, playerIds)));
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
