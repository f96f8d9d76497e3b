import { joinDetails, sortByName } from '../../utils/text';
import { selectPlayers } from '../players/playersRepository';
import { IS_ACTIVE_MEMBER } from '../players/playerStatus';
import { selectTypeDefinitions } from './assessmentTypesRepository';

function parsePlayerSets(rows) {
  return rows
    .map(row => ({ ...row, playerIds: JSON.parse(row.playerIds) }))
    .filter(playerSet => playerSet.playerIds.length > 0);
}

/** Returns each league's active players, newest league first. */
async function selectActiveRosters(database) {
  const rows = await database.selectRows(
    `SELECT id, name, season,
      (SELECT json_group_array(playerId) FROM RosterEntry JOIN Player ON Player.id = playerId
        WHERE leagueId = League.id AND ${IS_ACTIVE_MEMBER}) AS playerIds
    FROM League ORDER BY id DESC`,
  );
  return parsePlayerSets(rows).map(({ season, ...roster }) => ({
    ...roster,
    name: joinDetails(roster.name, season),
  }));
}

async function selectGroupMembers(database) {
  const rows = await database.selectRows(
    `SELECT id, name,
      (SELECT json_group_array(playerId) FROM GroupMember WHERE groupId = CustomGroup.id) AS playerIds
    FROM CustomGroup`,
  );
  return sortByName(parsePlayerSets(rows));
}

/** Returns the types of the batch that was saved last, in the order in which they were entered. */
async function selectLastBatchTypeIds(database) {
  // A batch's rows have consecutive ids, so the search stops at the first row of another batch.
  const rows = await database.selectRows(
    `SELECT typeId FROM AssessmentResult WHERE id > ifnull((
      SELECT id FROM AssessmentResult
      WHERE batchId <> (SELECT batchId FROM AssessmentResult ORDER BY id DESC LIMIT 1)
      ORDER BY id DESC LIMIT 1), 0)
    GROUP BY +typeId ORDER BY min(id)`,
  );
  return rows.map(row => row.typeId);
}

/** Returns what a batch can be built from. Empty rosters and groups are omitted. */
export async function selectBatchOptions(services) {
  const { database } = services;
  return {
    players: await selectPlayers(services),
    types: await selectTypeDefinitions(services),
    rosters: await selectActiveRosters(database),
    groups: await selectGroupMembers(database),
    lastBatchTypeIds: await selectLastBatchTypeIds(database),
  };
}
