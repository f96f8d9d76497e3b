import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { resolveRates } from '../sports/resolveRates';
import { parseSportRow } from '../sports/sportsRepository';
import { buildStatInsertCommand, parseStatRow, STAT_COLUMNS } from '../sports/statRows';

const LEAGUE_QUERY = `
  SELECT League.id, League.name, season, createdAt,
    sportId, Sport.key AS sportKey, Sport.name AS sportName, isCustom, scoreUnit
  FROM League JOIN Sport ON Sport.id = sportId`;

function parseLeagueRow({ id, name, season, createdAt, sportId, sportKey, sportName, ...sport }) {
  return {
    id,
    name,
    season,
    createdAt,
    sport: parseSportRow({ ...sport, id: sportId, key: sportKey, name: sportName }),
  };
}

/** Returns every league, the most recently created first. */
export async function selectLeagues({ database }) {
  const rows = await database.selectRows(`${LEAGUE_QUERY} ORDER BY League.id DESC`);
  return rows.map(parseLeagueRow);
}

/** Returns the league with its sport's stats followed by its own, and its available rates. */
export async function selectLeague({ database }, leagueId) {
  const [leagueRow] = await database.selectRows(`${LEAGUE_QUERY} WHERE League.id = ?`, [leagueId]);
  if (!leagueRow) {
    return null;
  }
  const statRows = await database.selectRows(
    `SELECT ${STAT_COLUMNS}, id IN (SELECT statId FROM EnabledStat WHERE leagueId = ?) AS isEnabled
    FROM StatDef WHERE sportId = ? OR leagueId = ?
    ORDER BY leagueId IS NOT NULL, sortOrder, id`,
    [leagueId, leagueRow.sportId, leagueId],
  );
  const stats = statRows.map(row => ({ ...parseStatRow(row), isEnabled: Boolean(row.isEnabled) }));
  const enabledStats = stats.filter(stat => stat.isEnabled);
  const rates = resolveRates(leagueRow.sportKey, enabledStats);
  return { ...parseLeagueRow(leagueRow), stats, enabledStats, rates };
}

/** Inserts `leagues`. A league whose id exists is updated and keeps its `createdAt`. */
export function buildLeagueInsertCommand(leagues) {
  return buildInsertCommand(
    'League',
    ['id', 'name', 'season', 'sportId', 'createdAt'],
    leagues,
    `ON CONFLICT (id) DO UPDATE
      SET name = excluded.name, season = excluded.season, sportId = excluded.sportId`,
  );
}

/** Enables `statIds` in the league, ignoring those that are already enabled. */
export function buildEnabledStatInsertCommand(leagueId, statIds) {
  const rows = statIds.map(statId => ({ leagueId, statId }));
  return buildInsertCommand('EnabledStat', ['leagueId', 'statId'], rows, 'ON CONFLICT DO NOTHING');
}

export async function saveLeague(
  { database, clock },
  { id, name, season, sportId, enabledStatIds, newStats = [] },
) {
  const generateLeagueId = await createIdGenerator(database, 'League');
  const generateStatId = await createIdGenerator(database, 'StatDef');
  const leagueId = id ?? generateLeagueId();
  const createdAt = clock.getCurrentTime().toISOString();
  const addedStats = newStats.map(stat => ({ ...stat, id: generateStatId(), leagueId }));
  await database.executeTransaction([
    buildLeagueInsertCommand([{ id: leagueId, name, season, sportId, createdAt }]),
    buildStatInsertCommand(addedStats),
    { sql: 'DELETE FROM EnabledStat WHERE leagueId = ?', params: [leagueId] },
    buildEnabledStatInsertCommand(leagueId, [
      ...enabledStatIds,
      ...addedStats.map(stat => stat.id),
    ]),
  ]);
  return leagueId;
}
