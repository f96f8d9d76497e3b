import { joinDetails, sortByName } from '../../utils/text';
import { selectDraft } from '../drafts/draftsRepository';
import { selectPlayers } from '../players/playersRepository';
import { IS_ACTIVE_MEMBER } from '../players/playerStatus';
import { selectTypeDefinitions } from './assessmentTypesRepository';
import { BATCH_DRAFT_KEY, getReopenedDay } from './batchForm';
import { selectDayResults, selectTestingDays } from './testingDaysRepository';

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

/** Returns each group's active players. */
async function selectGroupMembers(database) {
  const rows = await database.selectRows(
    `SELECT id, name,
      (SELECT json_group_array(playerId) FROM GroupMember JOIN Player ON Player.id = playerId
        WHERE groupId = CustomGroup.id AND Player.active) AS playerIds
    FROM CustomGroup`,
  );
  return sortByName(parsePlayerSets(rows));
}

async function selectLatestTypeIds(services) {
  const [{ latestDate }] = await services.database.selectRows(
    'SELECT max(date) AS latestDate FROM AssessmentResult',
  );
  const days = latestDate ? await selectTestingDays(services, latestDate) : [];
  return days[0]?.types.map(({ id }) => id) ?? [];
}

/** Returns what a batch can be built from. Empty rosters and groups are omitted. */
export async function selectBatchOptions(services) {
  const { database } = services;
  const [players, types, rosters, groups, latestTypeIds] = await Promise.all([
    selectPlayers(services),
    selectTypeDefinitions(services),
    selectActiveRosters(database),
    selectGroupMembers(database),
    selectLatestTypeIds(services),
  ]);
  return { players, types, rosters, groups, latestTypeIds };
}

/**
 * Returns what a form can start from: the `draft` or null, the `draftDayResults` of the day that it
 * reopened, and the `dayResults` of `day`, which may be null.
 */
export async function selectBatchSources(services, day) {
  const draft = await selectDraft(services, BATCH_DRAFT_KEY);
  return {
    draft,
    draftDayResults: await selectDayResults(services, draft && getReopenedDay(draft.content)),
    dayResults: await selectDayResults(services, day),
  };
}
