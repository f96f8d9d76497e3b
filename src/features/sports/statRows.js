import { buildInsertCommand } from '../../database/buildInsertCommand';

const EDITABLE_COLUMNS = [
  'code',
  'name',
  'valueType',
  'notation',
  'higherIsBetter',
  'recommended',
  'isScoring',
  'sortOrder',
];

const UPDATE_ON_CONFLICT = `ON CONFLICT (id) DO UPDATE SET
  ${EDITABLE_COLUMNS.map(column => `${column} = excluded.${column}`).join(', ')}`;

/** The select list that parseStatRow expects. */
export const STAT_COLUMNS =
  'id, key, code, name, valueType, notation, higherIsBetter, recommended, isScoring, leagueId';

export function parseStatRow(row) {
  return {
    id: row.id,
    key: row.key,
    code: row.code,
    name: row.name,
    valueType: row.valueType,
    notation: row.notation,
    higherIsBetter: Boolean(row.higherIsBetter),
    recommended: Boolean(row.recommended),
    isScoring: Boolean(row.isScoring),
    leagueId: row.leagueId,
  };
}

/**
 * Inserts `stats`, each with an `id` and either a `sportId` or a `leagueId`. A stat whose id exists
 * is updated and keeps its key and owner. Stats of equal `sortOrder` are ordered by id.
 */
export function buildStatInsertCommand(stats) {
  const rows = stats.map(stat => ({
    ...stat,
    key: stat.key ?? `custom.${stat.id}`,
    sportId: stat.sportId ?? null,
    leagueId: stat.leagueId ?? null,
    notation: stat.notation ?? null,
    recommended: stat.recommended ?? false,
    sortOrder: stat.sortOrder ?? 0,
  }));
  const columns = ['id', 'key', 'sportId', 'leagueId', ...EDITABLE_COLUMNS];
  return buildInsertCommand('StatDef', columns, rows, UPDATE_ON_CONFLICT);
}

export function buildStatDeleteCommand(stats) {
  return { sql: 'DELETE FROM StatDef WHERE id = ?', paramRows: stats.map(stat => [stat.id]) };
}
