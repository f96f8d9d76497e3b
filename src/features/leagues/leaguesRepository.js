import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { UserFacingError } from '../../utils/UserFacingError';
import { resolveSportModel } from '../sports/resolveSportModel';
import { parseSportRow, selectSportStats } from '../sports/sportsRepository';
import {
  assertStatsAreDeletable,
  assertStatsAreDistinct,
  assertValueTypesAreKept,
  selectRecordedStatIds,
} from '../sports/statGuards';
import {
  buildStatDeleteCommand,
  buildStatInsertCommand,
  parseStatRow,
  STAT_COLUMNS,
} from '../sports/statRows';
import { buildRosterCopyCommand } from './rosterRepository';

const LEAGUE_QUERY = `
  SELECT League.id, League.name, season, teamName, teamColor, createdAt,
    sportId, Sport.key AS sportKey, Sport.name AS sportName, isCustom, scoreUnit
  FROM League JOIN Sport ON Sport.id = sportId`;

const LEAGUE_STATS_QUERY = `
  SELECT ${STAT_COLUMNS}, statId IS NOT NULL AS isEnabled, untrackedUntil
  FROM StatDef LEFT JOIN (SELECT statId, untrackedUntil FROM EnabledStat WHERE leagueId = ?1)
    ON statId = id
  WHERE sportId = (SELECT sportId FROM League WHERE id = ?1) OR leagueId = ?1
  ORDER BY leagueId IS NOT NULL, sortOrder, id`;

function parseLeagueRow(row) {
  const { id, name, season, teamName, teamColor, createdAt, ...sportColumns } = row;
  const { sportId, sportKey, sportName, ...sport } = sportColumns;
  return {
    id,
    name,
    season,
    teamName,
    teamColor,
    createdAt,
    sport: parseSportRow({ ...sport, id: sportId, key: sportKey, name: sportName }),
  };
}

/** Returns every league, the most recently created first. */
export async function selectLeagues({ database }) {
  const rows = await database.selectRows(`${LEAGUE_QUERY} ORDER BY League.id DESC`);
  return rows.map(parseLeagueRow);
}

/** Returns the league with its sport's stats followed by its own, and how they relate. */
export async function selectLeague({ database }, leagueId) {
  const [[leagueRow], statRows] = await Promise.all([
    database.selectRows(`${LEAGUE_QUERY} WHERE League.id = ?`, [leagueId]),
    database.selectRows(LEAGUE_STATS_QUERY, [leagueId]),
  ]);
  if (!leagueRow) {
    return null;
  }
  const stats = statRows.map(row => ({
    ...parseStatRow(row),
    isEnabled: Boolean(row.isEnabled),
    untrackedUntil: row.untrackedUntil,
  }));
  const enabledStats = stats.filter(stat => stat.isEnabled);
  const model = resolveSportModel(leagueRow.sportKey, stats);
  return { ...parseLeagueRow(leagueRow), stats, enabledStats, ...model };
}

/** Inserts `league`. If its id exists, it is updated and keeps its `createdAt` and `previousLeagueId`. */
export function buildLeagueUpsertCommand(league) {
  return buildInsertCommand(
    'League',
    ['id', 'name', 'season', 'teamName', 'teamColor', 'sportId', 'previousLeagueId', 'createdAt'],
    [league],
    `ON CONFLICT (id) DO UPDATE
      SET name = excluded.name, season = excluded.season, teamName = excluded.teamName,
        teamColor = excluded.teamColor, sportId = excluded.sportId`,
  );
}

/**
 * Enables `statIds` in the league, ignoring those that are already enabled. A stat with no value yet
 * gets an `untrackedUntil`: the date of the last game with stats, before `trackedFromDate` if given.
 */
export function buildEnabledStatInsertCommand(leagueId, statIds, trackedFromDate = null) {
  return {
    sql: `INSERT INTO EnabledStat (leagueId, statId, untrackedUntil)
      SELECT League.id, stat.value, (
        SELECT MAX(date) FROM Game
        WHERE leagueId = League.id AND IFNULL(date < ?, true)
          AND EXISTS (SELECT 1 FROM StatEntry WHERE gameId = Game.id)
          AND NOT EXISTS (SELECT 1 FROM StatEntry WHERE statId = stat.value AND leagueId = League.id))
      FROM League, json_each(?) AS stat WHERE League.id = ? ON CONFLICT DO NOTHING`,
    params: [trackedFromDate, JSON.stringify(statIds), leagueId],
  };
}

/** Returns the league with what restricts its editing: `gameCount` and `recordedStatIds`. */
export async function selectEditableLeague(services, leagueId) {
  const { database } = services;
  const league = await selectLeague(services, leagueId);
  if (!league) {
    return null;
  }
  const [{ gameCount }] = await database.selectRows(
    'SELECT count(*) AS gameCount FROM Game WHERE leagueId = ?',
    [leagueId],
  );
  return {
    ...league,
    gameCount,
    recordedStatIds: await selectRecordedStatIds(database, league.stats),
  };
}

async function assertSportIsAllowed(services, leagueId, sportId) {
  const league = await selectEditableLeague(services, leagueId);
  if (!league) {
    throw new UserFacingError('This league has been deleted.');
  }
  if (league.gameCount > 0 && league.sport.id !== sportId) {
    throw new UserFacingError('The sport can’t change once a league has games.');
  }
}

/**
 * Creates or updates a league and returns its id. `newStats`, `editedStats` and `deletedStats` are
 * changes to the league's own stats; a new one is enabled unless its `isEnabled` is false.
 * A new league takes the active players of `previousLeagueId`, with their shirt numbers. A change of
 * sport deletes the league's drafts, whose values are of the old sport's stats.
 */
export async function saveLeague(
  services,
  {
    id,
    name,
    season,
    teamName = '',
    teamColor = null,
    sportId,
    enabledStatIds,
    newStats = [],
    editedStats = [],
    deletedStats = [],
    previousLeagueId = null,
  },
) {
  const { database, clock } = services;
  if (id) {
    await assertSportIsAllowed(services, id, sportId);
  }
  await assertStatsAreDeletable(database, deletedStats);
  await assertValueTypesAreKept(services, editedStats);
  const sportStats = await selectSportStats(database, sportId);
  // An update can give the sport a stat with the name of one of the league's own. It stays disabled.
  const enabledSportStats = sportStats.filter(stat => enabledStatIds.includes(stat.id));
  const storedStats = id ? (await selectLeague(services, id)).stats : [];
  assertStatsAreDistinct([...editedStats, ...newStats], enabledSportStats, {
    otherOwnerLabel: 'This sport',
    storedStats: storedStats.filter(stat => stat.isEnabled || stat.leagueId !== null),
  });

  const generateLeagueId = await createIdGenerator(database, 'League');
  const generateStatId = await createIdGenerator(database, 'StatDef');
  const leagueId = id ?? generateLeagueId();
  const createdAt = clock.getCurrentTime().toISOString();
  const addedStats = newStats.map(stat => ({ isEnabled: true, ...stat, id: generateStatId() }));
  const enabledAddedIds = addedStats.filter(stat => stat.isEnabled).map(stat => stat.id);

  await database.executeTransaction([
    {
      sql: 'DELETE FROM Draft WHERE leagueId IN (SELECT id FROM League WHERE id = ? AND sportId <> ?)',
      params: [leagueId, sportId],
    },
    buildLeagueUpsertCommand({
      id: leagueId,
      name,
      season,
      teamName,
      teamColor,
      sportId,
      previousLeagueId,
      createdAt,
    }),
    buildStatDeleteCommand(deletedStats),
    buildStatInsertCommand([...editedStats, ...addedStats].map(stat => ({ ...stat, leagueId }))),
    {
      sql: 'DELETE FROM EnabledStat WHERE leagueId = ? AND statId NOT IN (SELECT value FROM json_each(?))',
      params: [leagueId, JSON.stringify(enabledStatIds)],
    },
    buildEnabledStatInsertCommand(leagueId, [...enabledStatIds, ...enabledAddedIds]),
    buildRosterCopyCommand(previousLeagueId, leagueId),
  ]);
  return leagueId;
}

export async function setTeamColor({ database }, { leagueId, teamColor }) {
  await database.executeTransaction([
    { sql: 'UPDATE League SET teamColor = ? WHERE id = ?', params: [teamColor, leagueId] },
  ]);
}

/** Deletes a league with its games, roster entries and own stats. Its players are kept. */
export async function deleteLeague({ database }, leagueId) {
  await database.executeTransaction([
    // Deleting the values in primary key order is faster than cascading from each game.
    {
      sql: 'DELETE FROM StatEntry WHERE statId IN (SELECT id FROM StatDef) AND leagueId = ?',
      params: [leagueId],
    },
    { sql: 'DELETE FROM League WHERE id = ?', params: [leagueId] },
  ]);
}
