import { createIdGenerator } from '../../database/createIdGenerator';
import { buildSportInsertCommand } from './sportsRepository';
import { SPORT_TEMPLATES } from './sportTemplates';
import { buildStatInsertCommand, EDITABLE_COLUMNS } from './statRows';

function isStoredAs(row, storedRow) {
  return Object.keys(row).every(column => {
    const value = row[column];
    return storedRow?.[column] === (typeof value === 'boolean' ? Number(value) : value);
  });
}

/**
 * Gives each of `expectedRows` the id of the stored row with its key, or a new id.
 * Returns all of them as `rows`, and those that are absent or differ as `changedRows`.
 */
async function compareWithTable(database, tableName, expectedRows) {
  const storedRows = await database.selectRows(`SELECT * FROM ${tableName}`);
  const storedRowsByKey = new Map(storedRows.map(row => [row.key, row]));
  const generateId = await createIdGenerator(database, tableName);

  const rows = expectedRows.map(row => ({
    ...row,
    id: storedRowsByKey.get(row.key)?.id ?? generateId(),
  }));
  const changedRows = rows.filter(row => !isStoredAs(row, storedRowsByKey.get(row.key)));
  return { rows, changedRows };
}

/**
 * Adds and updates the rows of the built-in sports and stats, matched by key. It deletes nothing,
 * and does not write when the database already matches `templates`.
 */
export async function synchronizeBuiltInSports({ database }, templates = SPORT_TEMPLATES) {
  const sports = await compareWithTable(
    database,
    'Sport',
    templates.map(({ key, name, scoreUnit }) => ({ key, name, scoreUnit, isCustom: false })),
  );
  const stats = await compareWithTable(
    database,
    'StatDef',
    templates.flatMap((template, index) =>
      template.stats.map((stat, sortOrder) => ({
        ...Object.fromEntries(EDITABLE_COLUMNS.map(column => [column, stat[column]])),
        key: stat.key,
        sortOrder,
        sportId: sports.rows[index].id,
      })),
    ),
  );

  if (sports.changedRows.length > 0 || stats.changedRows.length > 0) {
    await database.executeTransaction([
      buildSportInsertCommand(sports.changedRows),
      buildStatInsertCommand(stats.changedRows),
    ]);
  }
}
