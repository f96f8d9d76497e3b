import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { groupBy } from '../../utils/collections';
import { sortByName } from '../../utils/text';
import { UserFacingError } from '../../utils/UserFacingError';
import { getSportTemplate } from './sportTemplates';
import {
  assertStatsAreDeletable,
  assertStatsAreDistinct,
  assertValueTypesAreKept,
  selectRecordedStatIds,
} from './statGuards';
import {
  buildStatDeleteCommand,
  buildStatInsertCommand,
  parseStatRow,
  STAT_COLUMNS,
} from './statRows';

export function parseSportRow({ id, key, name, isCustom, scoreUnit }) {
  const { icon, positions, hasComparableMargins, hasTwoPartScore, shootOut } =
    getSportTemplate(key);
  return {
    id,
    key,
    name,
    isCustom: Boolean(isCustom),
    scoreUnit,
    icon,
    positions,
    hasComparableMargins,
    hasTwoPartScore,
    shootOut,
  };
}

/** Returns the built-in and custom sports by name, each with its stats in display order. */
export async function selectSports({ database }) {
  const sportRows = await database.selectRows(
    'SELECT id, key, name, isCustom, scoreUnit FROM Sport',
  );
  const statRows = await database.selectRows(
    `SELECT ${STAT_COLUMNS}, sportId FROM StatDef WHERE sportId IS NOT NULL ORDER BY sortOrder, id`,
  );
  const statRowsBySportId = groupBy(statRows, row => row.sportId);
  return sortByName(sportRows).map(row => ({
    ...parseSportRow(row),
    stats: (statRowsBySportId.get(row.id) ?? []).map(parseStatRow),
  }));
}

export async function selectSportStats(database, sportId) {
  const rows = await database.selectRows(
    `SELECT ${STAT_COLUMNS} FROM StatDef WHERE sportId = ? ORDER BY sortOrder, id`,
    [sportId],
  );
  return rows.map(parseStatRow);
}

/** Inserts `sports`. A sport whose id exists has its name and score unit updated. */
export function buildSportInsertCommand(sports) {
  return buildInsertCommand(
    'Sport',
    ['id', 'key', 'name', 'isCustom', 'scoreUnit'],
    sports,
    'ON CONFLICT (id) DO UPDATE SET name = excluded.name, scoreUnit = excluded.scoreUnit',
  );
}

/**
 * Returns a custom sport with what restricts its editing: `leagueNames`, `hasScoredGames` and
 * `recordedStatIds`. A built-in sport gives null.
 */
export async function selectCustomSport({ database }, sportId) {
  const [row] = await database.selectRows(
    `SELECT id, key, name, isCustom, scoreUnit,
      (SELECT json_group_array(name) FROM League WHERE sportId = Sport.id) AS leagueNames,
      EXISTS (SELECT 1 FROM League JOIN Game ON leagueId = League.id
        JOIN GameRevision ON gameId = Game.id
        WHERE sportId = Sport.id AND snapshot ->> 'ourScore' IS NOT NULL)
      OR EXISTS (SELECT 1 FROM League JOIN Draft ON leagueId = League.id
        WHERE sportId = Sport.id
          AND trim((content ->> 'ourScore') || (content ->> 'theirScore')) <> '') AS hasScoredGames
    FROM Sport WHERE id = ? AND isCustom`,
    [sportId],
  );
  if (!row) {
    return null;
  }
  const stats = await selectSportStats(database, sportId);
  return {
    ...parseSportRow(row),
    stats,
    leagueNames: JSON.parse(row.leagueNames),
    hasScoredGames: Boolean(row.hasScoredGames),
    recordedStatIds: await selectRecordedStatIds(database, stats),
  };
}

/** Refuses an edit that would lose data. Returns the stored stats that `stats` omits. */
async function checkSportEdit(services, { id, scoreUnit, stats }) {
  const { database } = services;
  const storedSport = await selectCustomSport(services, id);
  if (!storedSport) {
    throw new UserFacingError('This sport can’t be edited.');
  }
  if (scoreUnit === null && storedSport.hasScoredGames) {
    throw new UserFacingError('Games in this sport have scores, so it has to keep a score.');
  }
  const leagueStats = await database.selectRows(
    `SELECT StatDef.id, StatDef.name, code FROM League JOIN StatDef ON leagueId = League.id
    WHERE League.sportId = ?`,
    [id],
  );
  assertStatsAreDistinct(stats, leagueStats, {
    otherOwnerLabel: 'A league in this sport',
    storedStats: [...storedSport.stats, ...leagueStats],
  });

  const keptIds = stats.map(stat => stat.id);
  const deletedStats = storedSport.stats.filter(stat => !keptIds.includes(stat.id));
  await assertStatsAreDeletable(database, deletedStats);
  await assertValueTypesAreKept(services, stats);
  return deletedStats;
}

function buildEnableInLeaguesCommand(sportId, stats) {
  return {
    sql: 'INSERT INTO EnabledStat (leagueId, statId) SELECT id, ? FROM League WHERE sportId = ?',
    paramRows: stats.map(stat => [stat.id, sportId]),
  };
}

/**
 * Creates or updates a custom sport and returns its id. `stats` is its whole list, in order.
 * A new recommended stat is enabled in the sport's existing leagues.
 */
export async function saveCustomSport(services, { id, name, scoreUnit, stats }) {
  const { database } = services;
  const deletedStats = id ? await checkSportEdit(services, { id, scoreUnit, stats }) : [];
  const generateSportId = await createIdGenerator(database, 'Sport');
  const generateStatId = await createIdGenerator(database, 'StatDef');
  const sportId = id ?? generateSportId();
  const rows = stats.map((stat, sortOrder) => ({
    ...stat,
    id: stat.id ?? generateStatId(),
    sportId,
    sortOrder,
  }));
  const addedRows = rows.filter((_row, index) => !stats[index].id);

  await database.executeTransaction([
    buildSportInsertCommand([
      { id: sportId, key: `custom.${sportId}`, name, isCustom: true, scoreUnit },
    ]),
    buildStatDeleteCommand(deletedStats),
    buildStatInsertCommand(rows),
    buildEnableInLeaguesCommand(
      sportId,
      addedRows.filter(row => row.recommended),
    ),
  ]);
  return sportId;
}

/** Deletes a custom sport and its stats. Refuses while a league uses it. */
export async function deleteCustomSport(services, sportId) {
  const sport = await selectCustomSport(services, sportId);
  if (sport?.leagueNames.length > 0) {
    throw new UserFacingError(`${sport.leagueNames[0]} uses this sport, so it can’t be deleted.`);
  }
  await services.database.executeTransaction([
    { sql: 'DELETE FROM Sport WHERE id = ? AND isCustom', params: [sportId] },
  ]);
}
