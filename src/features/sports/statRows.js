import { buildInsertCommand } from '../../database/buildInsertCommand';
import { getStatTemplate } from './sportTemplates';

export const EDITABLE_COLUMNS = [
  'code',
  'name',
  'valueType',
  'notation',
  'higherIsBetter',
  'recommended',
  'isScoring',
  'ranksByBest',
  'pointValue',
  'sortOrder',
];

const UPDATE_ON_CONFLICT = `ON CONFLICT (id) DO UPDATE SET
  ${EDITABLE_COLUMNS.map(column => `${column} = excluded.${column}`).join(', ')}`;

/** The select list that parseStatRow expects. */
export const STAT_COLUMNS = `id, key, code, name, valueType, notation, higherIsBetter, recommended,
  isScoring, ranksByBest, pointValue, leagueId`;

/** Returns the stored attributes of a stat, with those that only its template declares. */
export function parseStatRow(row) {
  const template = getStatTemplate(row.key);
  return {
    id: row.id,
    key: row.key,
    code: row.code,
    name: template?.shownName ?? row.name,
    storedName: template?.shownName ? row.name : null,
    valueType: row.valueType,
    notation: row.notation,
    higherIsBetter: Boolean(row.higherIsBetter),
    recommended: Boolean(row.recommended),
    isScoring: Boolean(row.isScoring),
    ranksByBest: Boolean(row.ranksByBest),
    pointValue: row.pointValue,
    leagueId: row.leagueId,
    hasTotal: template?.hasTotal ?? (row.valueType === 'count' && !row.ranksByBest),
    isWorkload: template?.isWorkload ?? false,
    roleKey: template?.roleKey ?? null,
    plausibleRange: template?.plausibleRange ?? null,
  };
}

/** Returns the name that says a stat's stored unit, and so heads its CSV column: "Balls bowled". */
export function getStoredName(stat) {
  return stat.storedName ?? stat.name;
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
    ranksByBest: stat.ranksByBest ?? false,
    pointValue: stat.pointValue ?? null,
    recommended: stat.recommended ?? false,
    sortOrder: stat.sortOrder ?? 0,
  }));
  const columns = ['id', 'key', 'sportId', 'leagueId', ...EDITABLE_COLUMNS];
  return buildInsertCommand('StatDef', columns, rows, UPDATE_ON_CONFLICT);
}

export function buildStatDeleteCommand(stats) {
  return { sql: 'DELETE FROM StatDef WHERE id = ?', paramRows: stats.map(stat => [stat.id]) };
}
