import { indexById } from '../../utils/collections';
import { countDecimals } from '../../utils/numberFormatting';
import { roundValue } from '../../utils/numberParsing';
import { sortByName } from '../../utils/text';
import { computeDerivedValues, sumTerms } from '../sports/lineValues';
import { buildLines } from './gameLines';
import { convertSnapshotToGame } from './gameSnapshot';

function computeDifferences(differences, line) {
  return Object.fromEntries(differences.map(({ key, terms }) => [key, sumTerms(terms, line)]));
}

/** Returns the stats of `snapshot` and those that are only derived, in the order of `stats`. */
function listStatColumns(snapshot, { stats, derivedStats }) {
  const statsById = indexById(stats);
  const derivedColumns = derivedStats
    .map(({ statId }) => statsById.get(statId))
    .filter(stat => stat.isEnabled);
  const getOrder = ({ id }) => stats.findIndex(stat => stat.id === id);
  return [...indexById([...derivedColumns, ...snapshot.stats]).values()]
    .sort((left, right) => getOrder(left) - getOrder(right))
    .map(({ id, code, name, valueType, notation }) => ({
      id,
      code,
      name,
      valueType,
      notation,
      hasTotal: statsById.get(id)?.hasTotal ?? valueType === 'count',
    }));
}

/**
 * Returns the table of a snapshot: `rows` of `{id, name, shirtNumber}`, and `columns` that each
 * have a stat's definition, `cells` of `{value, isDerived}` in row order, their `decimalCount`,
 * and a `total` that is null where adding means nothing. A column without a value is omitted.
 *
 * @param model The league's `stats` and, to compute them, its `derivedStats` and `differences`.
 */
export function buildBoxScore(snapshot, { stats, derivedStats = [], differences = [] }) {
  const rows = sortByName(snapshot.attendees).map(({ id, name, shirtNumber }) => ({
    id,
    name,
    shirtNumber,
  }));
  const linesByPlayerId = buildLines(convertSnapshotToGame(snapshot));
  const lines = rows.map(row => linesByPlayerId.get(row.id));
  const computedLines = lines.map(line => ({
    ...computeDerivedValues({ derivedStats }, line),
    ...computeDifferences(differences, line),
  }));
  const differenceColumns = differences.map(({ key, code, name }) => ({
    id: key,
    code,
    name,
    valueType: 'count',
    isSigned: true,
  }));

  const columns = [...listStatColumns(snapshot, { stats, derivedStats }), ...differenceColumns].map(
    column => {
      const cells = lines.map((line, index) => ({
        value: line[column.id] ?? computedLines[index][column.id] ?? null,
        isDerived: !(column.id in line),
      }));
      const total = roundValue(cells.reduce((sum, cell) => sum + (cell.value ?? 0), 0));
      const decimalCount = countDecimals(cells.map(cell => cell.value));
      return { ...column, cells, decimalCount, total: column.hasTotal ? total : null };
    },
  );
  return { rows, columns: columns.filter(({ cells }) => cells.some(cell => cell.value !== null)) };
}
