import { groupBy } from '../../utils/collections';
import { listCreditStats } from '../sports/keyStats';
import { createRowComparator, joinColumns } from './contributions';

/** The columns that fit beside the names without scrolling. */
export const MAX_VISIBLE_COLUMN_COUNT = 5;

/** A difference has the role of its inputs. A column without one gives undefined. */
function findRole(column, { roles, differences }) {
  const statId = differences.find(({ key }) => key === column.id)?.terms[0].statId ?? column.id;
  return roles.find(role => role.statIds.includes(statId));
}

function groupColumns(columns, league) {
  const groups = [...groupBy(columns, column => findRole(column, league))];
  if (groups.length === 1 || columns.length <= MAX_VISIBLE_COLUMN_COUNT) {
    return [{ title: 'Box score', columns }];
  }
  return groups.map(([role, roleColumns], index) => ({
    title: role?.name ?? (index === 0 ? 'Box score' : 'Other stats'),
    columns: roleColumns,
  }));
}

function hasRowValues(columns, rowIndex) {
  return columns.some(({ cells }) => cells[rowIndex].value !== null);
}

function buildTable({ title, columns }, rows, creditStats) {
  const indexes = rows
    .map((_row, index) => index)
    .filter(index => hasRowValues(columns, index))
    .sort(createRowComparator(joinColumns(creditStats, { columns })));
  return {
    title,
    rows: indexes.map(index => rows[index]),
    columns: columns.map(column => ({
      ...column,
      cells: indexes.map(index => column.cells[index]),
    })),
  };
}

/**
 * Arranges a result of buildBoxScore as `tables` of `{title, rows, columns}`: one if it fits, and
 * otherwise one per role. A table has the players with a value in it, led by the contributors.
 * `blankRows` are the players with no value at all.
 */
export function splitBoxScore({ rows, columns }, league) {
  const creditStats = listCreditStats(league);
  const groups = columns.length > 0 ? groupColumns(columns, league) : [];
  return {
    tables: groups.map(group => buildTable(group, rows, creditStats)),
    blankRows: rows.filter((_row, index) => !hasRowValues(columns, index)),
  };
}
