import { normalizeName } from '../../utils/text';
import { selectPlayer } from '../players/playersRepository';
import { IS_ACTIVE_MEMBER } from '../players/playerStatus';
import { selectGroups } from './groupsRepository';
import {
  describePopulation,
  findUnavailableReason,
  listPopulations,
  POPULATION_KINDS,
} from './populations';

// Each statement yields an `id` column, and its parameter is the population's league or group.
const MEMBER_SQL_BY_KIND = {
  roster: 'SELECT playerId AS id FROM RosterEntry WHERE leagueId = ?',
  activeRoster: `SELECT Player.id FROM RosterEntry JOIN Player ON Player.id = playerId
                 WHERE leagueId = ? AND ${IS_ACTIVE_MEMBER}`,
  sport: `SELECT DISTINCT playerId AS id FROM RosterEntry WHERE leagueId IN
            (SELECT id FROM League WHERE sportId = (SELECT sportId FROM League WHERE id = ?))`,
  all: 'SELECT id FROM Player',
  group: 'SELECT playerId AS id FROM GroupMember WHERE groupId = ?',
};

/** Positions are compared in JavaScript because SQLite folds the case of ASCII letters only. */
async function selectPositionMemberIds(database, positions) {
  const positionKeys = new Set(positions.map(normalizeName));
  const rows = await database.selectRows(
    `SELECT position.value AS position, json_group_array(Player.id) AS ids
     FROM Player, json_each(Player.positions) AS position GROUP BY position.value`,
  );
  const memberIds = rows
    .filter(row => positionKeys.has(normalizeName(row.position)))
    .flatMap(row => JSON.parse(row.ids));
  return [...new Set(memberIds)];
}

async function selectMemberIds(database, { kind, leagueId, groupId }, player) {
  if (kind === 'position') {
    return selectPositionMemberIds(database, player.positions);
  }
  const [{ ids }] = await database.selectRows(
    `SELECT json_group_array(id) AS ids FROM (${MEMBER_SQL_BY_KIND[kind]})`,
    kind === 'all' ? [] : [kind === 'group' ? groupId : leagueId],
  );
  return JSON.parse(ids);
}

/** Orders by the player's last game in each league, then by the newest league. */
function selectLeaguesByLastGame(database, playerId) {
  return database.selectRows(
    `SELECT League.id, League.name, League.season, League.sportId, Sport.name AS sportName
     FROM RosterEntry
     JOIN League ON League.id = RosterEntry.leagueId
     JOIN Sport ON Sport.id = League.sportId
     WHERE RosterEntry.playerId = ?
     ORDER BY (
       SELECT max(Game.date) FROM Attendance JOIN Game ON Game.id = Attendance.gameId
       WHERE Attendance.leagueId = League.id AND Attendance.playerId = RosterEntry.playerId
     ) DESC NULLS LAST, League.id DESC`,
    [playerId],
  );
}

/** Returns `{player, leagues, groups}`, or null when there is no player `playerId`. */
export async function selectPopulationContext(services, playerId) {
  const [player, leagues, groups] = await Promise.all([
    selectPlayer(services, playerId),
    selectLeaguesByLastGame(services.database, playerId),
    selectGroups(services),
  ]);
  return player && { player, leagues, groups };
}

/** Returns `population` with its `key`, `title`, `detail` and `memberIds`. */
export async function selectPopulation({ database }, population, context) {
  return {
    ...population,
    ...describePopulation(population, context),
    memberIds: await selectMemberIds(database, population, context.player),
  };
}

/**
 * Returns every population that player `playerId` can be compared against (see selectPopulation).
 * A kind that cannot apply appears once, as `{kind, key, title, unavailableReason}`.
 */
export async function selectPopulationOptions(services, playerId) {
  const context = await selectPopulationContext(services, playerId);
  if (context === null) {
    return null;
  }
  const options = [];
  for (const [kind, { title }] of Object.entries(POPULATION_KINDS)) {
    const unavailableReason = findUnavailableReason(kind, context);
    if (unavailableReason !== null) {
      options.push({ kind, key: kind, title, unavailableReason });
      continue;
    }
    for (const population of listPopulations(kind, context)) {
      options.push(await selectPopulation(services, population, context));
    }
  }
  return options;
}
