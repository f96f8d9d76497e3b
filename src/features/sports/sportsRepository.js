import { buildInsertCommand } from '../../database/buildInsertCommand';
import { createIdGenerator } from '../../database/createIdGenerator';
import { groupBy } from '../../utils/collections';
import { sortByName } from '../../utils/text';
import { getSportTemplate } from './sportTemplates';
import { buildStatInsertCommand, parseStatRow, STAT_COLUMNS } from './statRows';

export { buildStatInsertCommand };

export function parseSportRow({ id, key, name, isCustom, scoreUnit }) {
  const { icon, positions } = getSportTemplate(key);
  return { id, key, name, isCustom: Boolean(isCustom), scoreUnit, icon, positions };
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

/** Inserts `sports`. A sport whose id exists has its name and score unit updated. */
export function buildSportInsertCommand(sports) {
  return buildInsertCommand(
    'Sport',
    ['id', 'key', 'name', 'isCustom', 'scoreUnit'],
    sports,
    'ON CONFLICT (id) DO UPDATE SET name = excluded.name, scoreUnit = excluded.scoreUnit',
  );
}

export async function saveCustomSport({ database }, { id, name, scoreUnit, stats }) {
  const generateSportId = await createIdGenerator(database, 'Sport');
  const generateStatId = await createIdGenerator(database, 'StatDef');
  const sportId = id ?? generateSportId();
  await database.executeTransaction([
    buildSportInsertCommand([
      { id: sportId, key: `custom.${sportId}`, name, isCustom: true, scoreUnit },
    ]),
    buildStatInsertCommand(
      stats.map((stat, sortOrder) => ({
        ...stat,
        id: stat.id ?? generateStatId(),
        sportId,
        sortOrder,
      })),
    ),
  ]);
  return sportId;
}
